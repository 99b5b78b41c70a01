import { OSEIBO } from './app';
import { backupFile, giftsTo, household, numbered } from './builders';

const inputOf = (gift, more) => ({ ...gift, person: { id: gift.personId }, ...more });

/**
 * Every store action that commits. Each step gets the app, a seeded `pick` and a fresh word; it
 * prepares what it needs and returns the action, or nothing if the data gives it nothing to do.
 */
export const STEPS = {
  'entry.save'(app, pick, word) {
    app.fill(numbered(pick([1, 12, 30]), word), { direction: pick(['given', 'received']) });
    return () => app.entry.save();
  },
  'entry.save (copy)'(app, _, word) {
    app.entry.start({ kind: 'copy', ...OSEIBO });
    app.entry.addPerson({ name: word });
    return () => app.entry.save();
  },
  async 'undo.run'(app, _, word) {
    await app.give(numbered(3, word));
    return () => app.undo.run();
  },
  async 'undo.run (return)'(app, pick) {
    const gift = pick(app.gifts.filter(one => one.returnStatus === 'pending'));
    return gift && (await app.records.markReturned(gift)) && (() => app.undo.run());
  },
  'records.save'(app, pick, word) {
    const gift = pick(app.gifts);
    return gift && (() => app.records.save(inputOf(gift, { person: { id: null, name: word } })));
  },
  'records.save (edit)'(app, pick, word) {
    const gift = pick(app.gifts);
    const more = { memo: word, year: pick([2024, 2025, 2026]) };
    return gift && (() => app.records.save(inputOf(gift, more), gift));
  },
  'records.remove'(app, pick) {
    const gift = pick(app.gifts);
    return gift && (() => app.records.remove(gift));
  },
  'records.markReturned'(app, pick) {
    const gift = pick(app.gifts.filter(one => one.returnStatus === 'pending'));
    return gift && (() => app.records.markReturned(gift));
  },
  'people.rename'(app, pick, word) {
    const person = pick(app.data.people);
    return person && (() => app.people.rename(person.id, word));
  },
  'people.archive'(app, pick) {
    const person = pick(app.data.people);
    return person && (() => app.people.archive(person.id, !person.archived));
  },
  async 'people.remove'(app, _, word) {
    await app.give([word]);
    await app.records.remove(app.gifts.find(gift => gift.name === word));
    const id = app.idOf(word);
    return () => app.people.remove(id);
  },
  'books.create': (app, _, word) => () => app.books.create(word),
  'books.rename'(app, pick, word) {
    const { id } = pick(app.data.books);
    return () => app.books.rename(id, word);
  },
  'books.open'(app, pick) {
    const book = pick(app.data.books.filter(({ id }) => id !== app.shelf.settings.currentBookId));
    return book && (() => app.books.open(book.id));
  },
  'books.remove'(app, _, word) {
    app.fill([word]);
    const id = app.shelf.settings.currentBookId;
    return app.data.books.length > 1 && (() => app.books.remove(id));
  },
  async 'imports.confirm'(app, pick, word) {
    const names = Array.from({ length: pick([5, 205]) }, (_, index) => `Person ${index % 9}`);
    await app.offer(backupFile(household(giftsTo(names, { direction: 'received' }), { id: word })));
    return () => app.imports.confirm();
  },
  async 'imports.confirm (free)'(app, pick, word) {
    app.billing.getEntitlement = async () => false;
    await app.pro.check();
    return STEPS['imports.confirm'](app, pick, word);
  },
  'exports.confirmBackup'(app) {
    const stamp = { at: app.now().toISOString(), edition: app.shelf.marks.edition };
    return () => app.exports.confirmBackup(stamp);
  },
  'exports.dismissBackupLine': app => () => app.exports.dismissBackupLine(),
  'reminders.turn'(app) {
    const on = !app.shelf.settings.notificationsOn;
    return () => app.reminders.turn(on);
  },
  async 'reminders.sync'(app, pick) {
    await app.reminders.turn(true);
    await app.idle();
    app.clock.now = new Date(pick([2026, 2027, 2028]), 11, 2);
    return () => app.reminders.sync();
  },
  'reminders.follow'(app, pick) {
    const link = JSON.stringify({ bookId: pick(app.data.books).id, occasion: null });
    return () => app.reminders.follow(link);
  },
  'pro.check'(app) {
    app.billing.getEntitlement = async () => false;
    return () => app.pro.check();
  },
  async 'pro.buy'(app) {
    await STEPS['pro.check'](app)();
    return () => app.pro.buy();
  },
  async 'pro.restore'(app) {
    await STEPS['pro.check'](app)();
    return () => app.pro.restore();
  },
};

/** Actions that commit nothing. Opening and setting damage aside have crash tests of their own. */
export const OTHER_ACTIONS = {
  lifecycle: ['open', 'setDamageAside', 'refresh'],
  entry: ['start', 'reconcileDraft', 'edit', 'addPerson', 'addList'],
  undo: ['dismiss'],
  exports: ['backup', 'csv', 'pdf'],
  imports: ['receive', 'pick', 'close'],
  pro: ['showSheet'],
  reminders: ['declineInvitation'],
};
