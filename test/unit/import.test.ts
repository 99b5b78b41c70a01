import fc from 'fast-check';
import { CATEGORIES } from '../../src/gifts/schemas';
import { incomingFile, launch, launchWith, storeWith } from '../support/app';
import { backupFile, giftsTo, household, numbered, person, record } from '../support/builders';

const mine = () => household(giftsTo(['山田 太郎', 'Ann']));
const parents = () => household(giftsTo(['山田太郎', 'Ben']), { id: 'parents', name: 'Parents' });

const gift = fc.record({
  name: fc.constantFrom('山田 太郎', '山田太郎', '\ufa19田', 'Ann', 'ann', '𠮷田'),
  category: fc.constantFrom(...CATEGORIES),
  year: fc.integer({ min: 2023, max: 2026 }),
  direction: fc.constantFrom('given', 'received'),
  item: fc.string({ unit: 'binary', maxLength: 60 }),
  amount: fc.option(fc.nat(9_999_999)),
});
const files = fc
  .array(fc.array(gift), { minLength: 1, maxLength: 3 })
  .map(books => backupFile(...books.map((gifts, index) => household(gifts, { id: `b${index}` }))));
const holds = (...args) => fc.assert(fc.asyncProperty(...args), { seed: 6, numRuns: 50 });

test('export, then import on a fresh install, gives the same data', () =>
  holds(files, async file => {
    const old = await launchWith(file, { billing: storeWith(true) });
    const fresh = await launchWith(await old.export(), { billing: storeWith(true) });
    expect((await fresh.restart()).data).toEqual(old.data);
    expect(new Set(old.data.records)).toEqual(new Set(file.records));
  }));

test('a second import changes nothing, in either tier', () =>
  holds(files, fc.boolean(), fc.boolean(), async (file, isPro, used) => {
    const app = await launch({ billing: storeWith(isPro) });
    await (used && app.give(['Ann']));
    await app.import(file);
    expect(app.gifts).toHaveLength(file.records.length + Number(used));
    const next = await app.restart();
    expect(await next.offer(file)).toMatchObject({
      step: 'report',
      report: { records: { added: 0, skipped: file.records.length }, differing: 0 },
    });
  }));

test('a preview changes nothing until it is confirmed, and confirming twice imports once', async () => {
  const app = await launch();
  expect(await app.offer(backupFile(mine()))).toMatchObject({
    step: 'preview',
    report: { records: { added: 2 } },
  });
  expect(app.gifts).toEqual([]);
  await Promise.all([app.imports.confirm(), app.imports.confirm()]);
  expect([app.gifts.length, app.state.importing.report.records.added]).toEqual([2, 2]);
});

test("a known id is skipped, the phone's version stays, and the difference is counted", async () => {
  const app = await launchWith(backupFile(mine()));
  const file = backupFile(mine());
  file.records[0].item = 'Other';
  file.people[1].name = 'Anne';
  expect((await app.import(file)).report).toMatchObject({
    records: { added: 0, skipped: 2 },
    differing: 2,
  });
  expect(app.data).toEqual(mine());
});

test('a file never changes settings or Pro', async () => {
  const settings = { isPro: true, notificationsOn: true };
  const app = await launchWith({ ...backupFile(mine()), settings, ...settings });
  expect(app.shelf.settings).toMatchObject({ isPro: false, notificationsOn: false });
});

describe.each([false, true])('with Pro %s, the starter book', isPro => {
  const start = () => launch({ billing: storeWith(isPro) });

  test("gives way to the file's first book", async () => {
    const app = await start();
    await app.import(backupFile(parents(), mine()));
    expect(app.data.books.map(book => book.id)).toEqual(isPro ? ['parents', 'home'] : ['parents']);
    expect([app.shelf.settings.currentBookId, app.names.length]).toEqual([
      'parents',
      isPro ? 4 : 3,
    ]);
  });

  test.each(['fill', 'give'])('stays after "%s"', async use => {
    const app = await start();
    await app[use](['Cat']);
    await app.import(backupFile(parents()));
    expect(app.data.books.map(book => book.name)).toEqual(
      isPro ? ['My book', 'Parents'] : ['My book'],
    );
  });
});

describe('a book merged in the free tier', () => {
  async function merged(other = parents()) {
    const app = await launchWith(backupFile(mine()), { billing: storeWith(false) });
    await app.import(backupFile(other));
    return app;
  }

  test('is named in the preview, and joins its people to their namesakes', async () => {
    const app = await merged();
    expect(app.state.importing.report).toMatchObject({
      merging: { books: ['Parents'], into: 'My book' },
      people: { added: 1, merged: 1 },
    });
    expect(app.gifts.map(one => `${one.bookId} ${one.name}`)).toEqual([
      'home 山田 太郎',
      'home Ann',
      'home 山田 太郎',
      'home Ben',
    ]);
  });

  test('stays apart if Pro is restored from the preview', async () => {
    const app = await launchWith(backupFile(mine()), {
      billing: { ...storeWith(false), restore: async () => true },
    });
    await app.offer(backupFile(parents()));
    await app.pro.restore();
    expect(app.state.importing.report.merging).toBeNull();
    await app.imports.confirm();
    expect(app.data.books).toHaveLength(2);
  });

  test('adds nothing again after a rename and buying Pro, and a later backup finds its person', async () => {
    const first = await merged();
    await first.people.rename('home-p0', '山田（本家）');
    const app = await first.restart({ billing: storeWith(true) });
    expect((await app.offer(backupFile(parents()))).step).toBe('report');
    const later = parents();
    later.records.push(record('new', later.people[0], { year: 2026 }));
    await app.import(backupFile(later));
    expect(app.gifts.at(-1)).toMatchObject({ id: 'new', name: '山田（本家）', bookId: 'home' });
    expect([app.data.books.length, app.names.length]).toEqual([1, 3]);
  });

  test.each(['in one file', 'over two files'])(
    'never makes two of its people one, %s',
    async when => {
      const twins = parents();
      twins.people.push(person('twin', 'parents', '山田太郎'), person('ben2', 'parents', 'Ben'));
      const app = await merged(when === 'in one file' ? twins : parents());
      await app.import(backupFile(twins));
      expect(app.names).toEqual(['山田 太郎', 'Ann', 'Ben', '山田太郎', 'Ben']);
    },
  );

  test('is forgotten with the person or the book that it went into', async () => {
    const app = await merged();
    for (const one of app.gifts.filter(({ personId }) => personId === 'home-p0')) {
      await app.records.remove(one);
    }
    await app.people.remove('home-p0');
    expect([...app.shelf.merges.keys()]).toEqual(['book:parents']);
    await app.pro.buy();
    await app.books.create('New');
    await app.books.remove('home');
    await app.import(backupFile(parents()));
    expect([app.shelf.merges.size, app.data.records]).toEqual([0, parents().records]);
  });
});

test('the cache is cleared at launch, and files sent to the app take the same path', async () => {
  const app = await launch();
  expect(app.files.clearCache).toHaveBeenCalledTimes(1);
  const [[listener]] = app.files.onIncoming.mock.calls;
  await listener(async () => incomingFile(backupFile(mine())));
  expect(app.state.importing.step).toBe('preview');
  await listener(() => Promise.reject(new Error('No permission')));
  expect(app.state.importing.step).toBe('unopened');
});

test('a large import and export show rising progress', async () => {
  const app = await launch();
  const seen = { checking: new Set(), importing: new Set(), exporting: new Set() };
  app.store.state.subscribe(
    ({ progress }) => progress && seen[progress.task].add(progress.fraction),
  );
  await app.import(backupFile(household(numbered(5000).map(item => ({ name: 'Ann', item })))));
  await app.export();
  for (const fractions of Object.values(seen)) {
    expect(fractions.size).toBeGreaterThan(2);
    expect([...fractions]).toEqual([...fractions].sort());
  }
  expect(app.state.progress).toBeNull();
});
