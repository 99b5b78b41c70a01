import { buildChecklist, filterChecklist, withShownTicked } from '../../src/gifts/entry/checklist';
import { recentGifts } from '../../src/gifts/entry/gifts';
import { rosterFor } from '../../src/gifts/entry/roster';
import { draftProblems } from '../../src/gifts/entry/save';
import { launch, launchWith, OSEIBO, storeWith } from '../support/app';
import { backupFile, household, numbered } from '../support/builders';

const history = () =>
  launchWith(
    backupFile(
      household(
        [
          { name: 'Other', category: 'wedding', item: 'Vase' },
          { name: 'Ann', item: 'Later', amount: null, date: '2025-12-20', memo: 'By hand' },
          { name: 'Ann', item: 'Earlier', date: '2025-12-01' },
          { name: 'Ben', item: '' },
          { name: 'Done' },
          { name: 'Gone' },
          { name: 'Done', year: 2026, item: 'Tea' },
        ],
        { archived: ['Gone'] },
      ),
    ),
  );

function rowsOf(app, text = '') {
  return filterChecklist(buildChecklist(app.draft.added, rosterFor(app.shelf, app.draft)), text);
}
const shown = (app, text) =>
  rowsOf(app, text).map(row => row.person?.name ?? `[${row.section ?? row.kind}]`);

describe('the checklist', () => {
  test("shows the just added, last year's recipients, then everyone else", async () => {
    const app = await history();
    app.fill(['New']);
    expect(shown(app)).toEqual(['New', '[lastYear]', 'Ann', 'Ben', 'Done', '[others]', 'Other']);
    expect(shown(app, 'on')).toEqual(['Done', '[create]']);
    expect(shown(app, 'gone')).toEqual(['Gone']);
  });

  test('All skips those already given, and None keeps ticks that are not shown', async () => {
    const app = await history();
    app.fill([]);
    const roster = rosterFor(app.shelf, app.draft);
    const all = withShownTicked(app.draft, rowsOf(app), roster, true);
    expect([...all.ticked]).toEqual(['Ann', 'Ben', 'Other'].map(app.idOf));
    const fewer = withShownTicked(all, rowsOf(app, 'ben'), roster, false);
    expect([...fewer.ticked]).toEqual(['Ann', 'Other'].map(app.idOf));
  });

  test('recent gifts are distinct, the last entered first', async () => {
    const app = await history();
    await app.give(['A', 'B'], { year: 2020 });
    const items = recentGifts(app.shelf.ledgers, 'home', 'given').map(gift => gift.item);
    expect(items).toEqual(['Coffee set', 'Tea', 'Ham', 'Earlier', 'Later', 'Vase']);
  });
});

describe('saving', () => {
  test('needs someone, an item and a readable amount', async () => {
    const app = await launch();
    app.fill([], { item: ' ', amount: '3.5' });
    expect(draftProblems(app.draft)).toEqual({
      name: 'nobodyTicked',
      item: 'itemRequired',
      amount: 'amountInvalid',
    });
    await expect(app.entry.save()).rejects.toThrow('complete draft');
    app.fill(['Ann\tTea\t500'], { item: '' });
    expect(draftProblems(app.draft)).toBeNull();
  });

  test("Copy takes the later gift's item and amount, even if blank, and never memo or date", async () => {
    const app = await history();
    app.entry.start({ kind: 'copy', ...OSEIBO });
    app.entry.addPerson({ id: app.idOf('Done'), name: 'Done' });
    await app.entry.save();
    expect(app.gifts.filter(gift => gift.year === 2026).slice(1)).toMatchObject([
      { name: 'Ann', item: 'Later', amount: null, memo: '', date: '2026-12-05' },
      { name: 'Ben', item: '', amount: 3000 },
    ]);
  });

  test('60 condolence gifts are one save, each pending', async () => {
    const app = await launch();
    await app.give(numbered(60), { category: 'condolence', direction: 'received' });
    expect(app.gifts.map(gift => gift.returnStatus)).toEqual(Array(60).fill('pending'));
  });

  test('a double tap saves once', async () => {
    const app = await launch();
    app.fill(['Ann']);
    expect(await Promise.all([app.entry.save(), app.entry.save()])).toEqual([true, false]);
    expect(app.gifts).toHaveLength(1);
  });

  test('a draft that outlives its save is never offered again, whatever other books save', async () => {
    const app = await launch({ billing: storeWith(true) });
    app.storage.fault = ({ op }) => op === 'remove' && 'refuse';
    await app.give(['Ann']);
    await app.books.create('Second');
    await app.give(['Ben']);
    expect([...app.storage.values.keys()].filter(key => key.startsWith('draft'))).toHaveLength(2);
    expect((await app.restart()).state.drafts.size).toBe(0);
  });

  test('a new name that was stored meanwhile is not made twice, and a deleted person is dropped', async () => {
    const app = await launch();
    await app.give(['Ben']);
    await app.records.remove(app.gifts[0]);
    app.fill(['Ann\tTea\t500'], { ticked: new Set([app.idOf('Ben')]) });
    await app.people.remove(app.idOf('Ben'));
    await app.import(backupFile(household([{ name: 'ann' }])));
    await app.entry.save();
    expect(app.names).toEqual(['ann']);
    expect(app.gifts.at(-1)).toMatchObject({ name: 'ann', item: 'Tea', year: 2026 });
  });
});

describe('the draft', () => {
  test('survives a restart with its half-typed text, per book, and stores nobody', async () => {
    const app = await launch({ billing: storeWith(true) });
    const firstBook = app.shelf.settings.currentBookId;
    app.fill(['Ann\tTea\t500', 'Ben'], { nameText: 'やま', amount: '3,0' });
    const { draft } = app;
    await app.books.create('Second');
    const next = await app.restart();
    expect([next.draft, next.names]).toEqual([undefined, []]);
    await next.books.open(firstBook);
    expect(next.draft).toEqual(draft);
  });

  test('says so while it cannot be stored', async () => {
    const app = await launch();
    app.storage.fault = () => 'refuse';
    app.fill(['Ann']);
    await app.idle();
    expect(app.state.draftAtRisk).toBe(true);
    app.storage.fault = () => undefined;
    app.entry.addPerson({ name: 'Ben' });
    await app.idle();
    expect(app.state.draftAtRisk).toBe(false);
  });
});

describe('reconcileDraft', () => {
  test('keeps the same draft object when the committed data is unchanged', async () => {
    const app = await launch();
    app.fill(['Ann']);
    const originalDraft = app.draft;

    app.entry.reconcileDraft();

    expect(app.draft).toBe(originalDraft);
  });

  test('updates the name of a person who was renamed after being added', async () => {
    const app = await history();
    app.fill(['Ann']);
    const personId = app.idOf('Ann');
    await app.people.rename(personId, 'Anne');

    app.entry.reconcileDraft();

    expect(app.draft.added).toEqual([{ id: personId, name: 'Anne' }]);
  });
});

describe('Undo', () => {
  test('removes the records and the people made for them, and brings the draft back', async () => {
    const app = await history();
    const before = app.data;
    app.fill(['New', 'Ann', 'Gone']);
    const { draft } = app;
    await app.entry.save();
    expect(app.shelf.people.get(app.idOf('Gone')).archived).toBe(false);
    await app.undo.run();
    const next = await app.restart();
    expect([next.data, next.draft]).toEqual([before, draft]);
    expect(await next.entry.save()).toBe(true);
  });

  test.each([
    ['a change', app => app.people.rename(app.idOf('Ann'), 'Anne'), false],
    ['a draft', app => app.fill([]), false],
    ['a setting', app => app.reminders.turn(true), true],
  ])('after %s', async (_, step, works) => {
    const app = await launch();
    await app.give(['Ann']);
    await step(app);
    expect(await app.undo.run()).toBe(works);
    expect(app.gifts).toHaveLength(works ? 0 : 1);
  });
});
