import { sampleBackup } from '../../dev/sampleData';
import { launch, launchWith, storeWith } from '../support/app';
import { backupFile, giftsTo, household, numbered } from '../support/builders';
import { MemoryStorage } from '../support/memoryStorage';

const everything = app => [...app.storage.values].flat().join();

test('the first launch has one empty book, which the second launch finds again', async () => {
  const app = await launch();
  expect(app.data).toMatchObject({ books: [{ name: 'My book' }], people: [], records: [] });
  const next = await app.restart();
  expect(next.shelf).toEqual(app.shelf);
  expect(next.storage.calls.filter(call => call.op !== 'get')).toEqual([]);
});

test('a first launch that stops at any call is followed by a good one', async () => {
  for (let stop = 0; stop < (await launch()).storage.calls.length; stop++) {
    const storage = Object.assign(new MemoryStorage(), {
      fault: ({ index }) => index >= stop && 'refuse',
    });
    const next = await (await launch({ storage })).restart();
    expect([next.state.phase, next.data.books.length]).toEqual(['ready', 1]);
  }
});

describe.each(['refuse', 'lie'])('when storage answers "%s"', verdict => {
  test.each(['journal', 'people.0.a', 'records.0.a', 'root'])(
    'at %s, a bulk save leaves nothing, and then works',
    async failing => {
      const app = await launch();
      app.fill(numbered(12));
      await app.idle();
      const before = new Map(app.storage.values);
      let failures = 0;
      app.storage.fault = ({ op, key }) =>
        op === 'set' && key === failing && failures++ === 0 && verdict;
      await expect(app.entry.save()).rejects.toThrow('Storage fault');
      await app.idle();
      expect([app.names, app.gifts, app.draft.ticked.size]).toEqual([[], [], 12]);
      expect(app.storage.values).toEqual(before);
      await app.entry.save();
      expect((await app.restart()).gifts.map(gift => gift.name)).toEqual(numbered(12));
    },
  );
});

test('overlapping saves all land, in order, around one that fails', async () => {
  const app = await launch();
  await app.give(['Ann', 'Ben']);
  app.storage.fault = ({ value }) => value?.includes('Refused name') && 'refuse';
  const results = await Promise.allSettled([
    app.people.rename(app.idOf('Ann'), 'Anne'),
    app.people.rename(app.idOf('Ben'), 'Refused name'),
    app.people.archive(app.idOf('Ann'), true),
    app.give(['Cat']),
  ]);
  expect(results.map(result => result.status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
    'fulfilled',
  ]);
  expect((await app.restart()).data.people).toMatchObject([
    { name: 'Anne', archived: true },
    { name: 'Ben' },
    { name: 'Cat' },
  ]);
});

test('deleted data leaves storage', async () => {
  const app = await launch({ billing: storeWith(true) });
  await app.books.create('Secret book');
  await app.give(numbered(450, 'Secret'), { item: 'Secret item' });
  app.fill(['Secret draft']);
  await app.books.remove(app.shelf.settings.currentBookId);
  await app.idle();
  expect(everything(app)).not.toContain('Secret');
  expect([...app.storage.values.keys()].sort()).toEqual(['books.0.a', 'root', 'root.mirror']);
});

test('storage that refuses values over 1 MB holds 20,000 full-length Japanese records', async () => {
  const full = {
    direction: 'received',
    item: '𠮷'.repeat(60),
    memo: '贈'.repeat(200),
    returnItem: '髙'.repeat(60),
  };
  const backup = sampleBackup({ records: 20_000, people: 500, seed: 1, lastYear: 2025 });
  backup.records = backup.records.map(one => ({
    ...one,
    ...full,
    returnStatus: 'pending',
    returnDate: null,
  }));
  const storage = new MemoryStorage();
  storage.fault = ({ value = '' }) => Buffer.byteLength(value) > 1_000_000 && 'refuse';
  const next = await (await launchWith(backup, { storage })).restart();
  expect(next.gifts.filter(gift => gift.memo === full.memo)).toHaveLength(20_000);
}, 60_000);

test('a bulk save writes about as many bytes beside 19,999 records as beside 199', async () => {
  const bytesBeside = async records => {
    const app = await launchWith(sampleBackup({ records, people: 150, seed: 2, lastYear: 2025 }));
    app.storage.calls = [];
    await app.give(numbered(12));
    await app.idle();
    return app.storage.calls.reduce((sum, call) => sum + call.bytes, 0);
  };
  expect((await bytesBeside(19_999)) / (await bytesBeside(199))).toBeCloseTo(1, 1);
}, 60_000);

test('a ledger keeps its order across pages, moves between ledgers and restarts', async () => {
  const app = await launchWith(backupFile(household(giftsTo(numbered(450)))));
  const move = gift =>
    app.records.save({ ...gift, person: { id: gift.personId }, year: 2020 }, gift);
  await move(app.gifts[300]);
  await move(app.gifts[3]);
  await app.records.remove(app.gifts[0]);
  await app.give(['Last'], { year: 2025 });
  expect((await app.restart()).shelf).toEqual(app.shelf);
  expect(app.gifts.filter(gift => gift.year === 2020).map(gift => gift.name)).toEqual([
    'Person 301',
    'Person 4',
  ]);
});
