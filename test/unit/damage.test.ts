import { seededRandom } from '../../dev/sampleData';
import { isPlaceholder } from '../../src/gifts/placeholders';
import { launch, launchWith, storeWith } from '../support/app';
import { backupFile, giftsTo, household, numbered } from '../support/builders';

const pro = () => ({ billing: storeWith(true) });
const sorted = ({ books, people, records }) =>
  [books, people, records].map(entities =>
    entities
      .map(entity => JSON.stringify(entity))
      .sort()
      .join(),
  );

const DAMAGES = {
  'cut short': (storage, key) => storage.values.set(key, storage.values.get(key).slice(0, 40)),
  'other JSON': (storage, key) => storage.values.set(key, '[]'),
  unreadable: (storage, key) =>
    (storage.fault = call => call.op === 'get' && call.key === key && 'refuse'),
};

let healthy, backup;

beforeAll(async () => {
  const free = await launchWith(backupFile(household(giftsTo(numbered(250)))));
  await free.import(backupFile(household(giftsTo(numbered(2)), { id: 'merged' })));
  healthy = await free.restart(pro());
  await healthy.books.create('Parents');
  await healthy.give(['Aunt']);
  healthy.fill(['Half typed']);
  backup = await healthy.export();
  await healthy.idle();
});

async function damaged(harm) {
  const storage = healthy.storage.copy();
  harm(storage);
  return launch({ storage, ...pro() });
}
const keyOf = prefix => [...healthy.storage.values.keys()].find(key => key.startsWith(prefix));

test.each(Object.keys(DAMAGES))(
  'each value in turn, %s, costs at most its page, and a backup refills it',
  async how => {
    expect(healthy.storage.values.size).toBe(9);
    for (const key of healthy.storage.values.keys()) {
      const app = await damaged(storage => DAMAGES[how](storage, key));
      const harmed = app.storage.values.get(key);
      expect(app.state).toMatchObject({ phase: 'damaged', damage: { keys: [key] } });
      expect(app.storage.calls.filter(call => call.op !== 'get')).toEqual([]);
      const lost = { 'records.0': 200, 'records.1': 53 }[key.slice(0, -2)] ?? 0;
      expect([app.gifts.length, app.state.damage.lost.records]).toEqual([253 - lost, lost]);

      const fresh = await launchWith(await app.export(), pro());
      expect(sorted(fresh.data)).toEqual(sorted(app.data));
      await fresh.import(backup);
      expect(sorted(fresh.data)).toEqual(sorted(healthy.data));

      await app.lifecycle.setDamageAside();
      await app.import(backup);
      const next = await app.restart();
      expect([next.state.phase, ...sorted(next.data)]).toEqual(['ready', ...sorted(healthy.data)]);
      if (how !== 'unreadable' || /\.[ab]$/.test(key)) {
        expect([...next.storage.values.values()]).toContain(harmed);
      }
    }
  },
  30_000,
);

test.each(['root', 'records.0', 'people.1', 'books'])(
  'a missing %s is damage, not an empty book',
  async prefix => {
    const app = await damaged(storage => storage.values.delete(keyOf(prefix)));
    expect(app.state.phase).toBe('damaged');
  },
);

test('one bad record costs only itself', async () => {
  const key = keyOf('records.0');
  const app = await damaged(({ values }) =>
    values.set(key, values.get(key).replace('2025-12-05', '2025-02-30')),
  );
  expect(app.state.damage.lost.records).toBe(1);
  await app.lifecycle.setDamageAside();
  expect((await app.restart()).gifts).toHaveLength(252);
});

test.each([
  ['damaged', (values, key) => values.set(key, '?')],
  ['missing', (values, key) => values.delete(key)],
])('with both copies of the root %s, the pages are still found', async (_, harm) => {
  const app = await damaged(({ values }) =>
    ['root', 'root.mirror'].forEach(key => harm(values, key)),
  );
  expect(app.state.phase).toBe('damaged');
  await app.lifecycle.setDamageAside();
  expect((await app.restart()).data).toEqual(healthy.data);
});

test.each(['root', 'people.0', 'draft'])(
  'a crash while setting a damaged %s aside loses nothing more',
  async prefix => {
    for (let stop = 0; stop < 30; stop++) {
      const app = await damaged(storage => DAMAGES['cut short'](storage, keyOf(prefix)));
      const readable = sorted(app.data);
      app.storage.calls = [];
      app.storage.fault = ({ index }) => index >= stop && 'refuse';
      await app.lifecycle.setDamageAside().catch(() => {});
      expect(sorted((await app.restart()).data)).toEqual(readable);
    }
  },
);

test.each(['open', 'setDamageAside'])('a value that reads again is kept by %s', async action => {
  const app = await damaged(storage => DAMAGES.unreadable(storage, keyOf('records.0')));
  app.storage.fault = () => undefined;
  await app.lifecycle[action]();
  expect([app.state.phase, app.data]).toEqual(['ready', healthy.data]);
});

test('a placeholder that the user has named is not filled in', async () => {
  const app = await damaged(storage => DAMAGES['cut short'](storage, keyOf('people.0')));
  await app.lifecycle.setDamageAside();
  expect(app.data.people.filter(isPlaceholder)).toHaveLength(200);
  await app.people.rename('home-p0', 'Remembered');
  expect((await app.import(backup)).report).toMatchObject({ people: { added: 199 }, differing: 1 });
  expect(app.shelf.people.get('home-p0').name).toBe('Remembered');
});

test.each([
  ['newer', storage => storage.values.set('root', '{"format":2,"anything":true}')],
  ['unreachable', storage => (storage.fault = ({ op }) => op === 'get' && 'refuse')],
])('storage that is %s is left alone', async (phase, harm) => {
  const app = await damaged(harm);
  await app.lifecycle.setDamageAside();
  expect(app.state.phase).toBe(phase);
  expect(app.storage.calls.filter(call => call.op !== 'get')).toEqual([]);
});

test('one changed character anywhere leaves a book that opens and a backup that imports', async () => {
  const small = await launchWith(backupFile(household(giftsTo(['Ann', 'Ben', 'Ann']))));
  const random = seededRandom(77);
  for (const [key, text] of small.storage.values) {
    const inIds = [...text.matchAll(/home/g)].map(match => match.index);
    const anywhere = Array.from({ length: 25 }, () => Math.floor(random() * text.length));
    // A changed format number reads as a newer format, which is left alone.
    const formatDigit = text.startsWith('{"format":') ? 10 : -1;
    for (const index of [...inIds, ...anywhere].filter(at => at !== formatDigit)) {
      const storage = small.storage.copy();
      storage.values.set(key, `${text.slice(0, index)}7${text.slice(index + 1)}`);
      const app = await launch({ storage });
      await app.lifecycle.setDamageAside();
      const next = await app.restart();
      const fresh = await launchWith(await next.export(), pro());
      expect([next.state.phase, fresh.gifts.length]).toEqual(['ready', next.gifts.length]);
      if (inIds.includes(index)) {
        expect(next.gifts.map(gift => gift.bookId)).toEqual(
          Array(3).fill(next.shelf.settings.currentBookId),
        );
      }
    }
  }
});
