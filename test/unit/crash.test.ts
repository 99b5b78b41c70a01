import { seededRandom } from '../../dev/sampleData';
import { draftText } from '../../src/gifts/entry/draft';
import { launch, launchWith, storeWith } from '../support/app';
import { backupFile, giftsTo, household } from '../support/builders';
import { OTHER_ACTIONS, STEPS } from '../support/steps';

/** Each gets the index of the first failing call. */
const FAULTS = {
  crash: first => call => call.index >= first && 'refuse',
  'one refusal': first => call => call.index === first && 'refuse',
  'a write that lands but reports failure': first => call => call.index === first && 'lie',
  'that, then a crash': first => call =>
    call.index >= first && (call.index === first ? 'lie' : 'refuse'),
  'a full disk': first => call => call.index >= first && call.op === 'set' && 'refuse',
};

const draftFields = draft => Object.entries(JSON.parse(draftText(draft))).sort();
function stateOf({ data, shelf, state }) {
  const drafts = [...state.drafts.values()].map(draftFields).sort();
  return JSON.stringify([data, [...shelf.merges], shelf.settings, shelf.marks, drafts]);
}
const keysOf = app => [...app.storage.values.keys()].filter(key => !key.startsWith('draft')).sort();

/** Brings a copy of the storage to just before the step's commit, the same way every time. */
async function approach(storage, name, seed) {
  const random = seededRandom(seed * 7919);
  const pick = items => items[Math.floor(random() * items.length)];
  // So early that no reminder has passed: stamping one would be a second commit.
  const app = await launch({
    storage: storage.copy(),
    ids: `s${seed}`,
    at: '2020-01-05T10:00',
    billing: storeWith(true),
  });
  const act = await STEPS[name](app, pick, `Word${seed}`);
  await app.idle();
  app.storage.calls = [];
  return { app, act };
}

/** The model is the same step run without faults. Returns its storage and the faults injected. */
async function shake(storage, name, seed) {
  const model = await approach(storage, name, seed);
  if (!model.act) {
    return { storage, faults: 0 };
  }
  const before = { name: 'before', state: stateOf(model.app), keys: keysOf(model.app) };
  await model.act();
  await model.app.idle();
  const after = { name: 'after', state: stateOf(model.app), keys: keysOf(model.app) };
  const outcome = app => [after, before].find(({ state }) => state === stateOf(app));

  let faults = 0;
  for (let first = 0; first < model.app.storage.calls.length; first++) {
    for (const [kind, fault] of Object.entries(FAULTS)) {
      const where = `${name}, seed ${seed}, ${kind} at call ${first}`;
      const { app, act } = await approach(storage, name, seed);
      app.storage.fault = fault(first);
      const failed = await act().then(
        () => false,
        () => true,
      );
      const restarted = await app.restart({ billing: null });
      const found = outcome(restarted);
      expect([where, restarted.state.phase, keysOf(restarted)]).toEqual([
        where,
        'ready',
        found?.keys,
      ]);

      // What the screen shows as saved is saved; what failed shows no change, and works when retried.
      const shown = outcome(app);
      app.storage.fault = () => undefined;
      if (shown === after) {
        expect([where, found.name, failed && before.state !== after.state]).toEqual([
          where,
          'after',
          false,
        ]);
      } else {
        await act();
        // A retry draws new ids, so it is compared with what the screen then shows.
        const retried = await app.restart({ billing: null });
        const kept = stateOf(retried) === stateOf(app) && outcome(retried) !== before;
        expect([where, shown?.name, kept]).toEqual([where, 'before', true]);
      }
      faults += 1;
    }
  }
  return { storage: model.app.storage, faults };
}

test('every action is either in the crash test or known to commit nothing', async () => {
  const named = groups =>
    Object.entries(groups).flatMap(([group, names]) => names.map(name => `${group}.${name}`));
  const { actions } = (await launch()).store;
  const all = named(
    Object.fromEntries(Object.entries(actions).map(([group, one]) => [group, Object.keys(one)])),
  );
  const covered = new Set([
    ...Object.keys(STEPS).map(name => name.split(' ')[0]),
    ...named(OTHER_ACTIONS),
  ]);
  expect(new Set(all)).toEqual(covered);
});

test('after a fault at any call of any commit, a restart finds the state before or after', async () => {
  const names = Array.from({ length: 195 }, (_, index) => `Person ${index % 9}`);
  const gifts = [...giftsTo(names), ...giftsTo(['A', 'B', 'C'], { direction: 'received' })];
  const start = (await launchWith(backupFile(household(gifts)), { ids: 'start' })).storage;
  const random = seededRandom(20_261_201);
  const injected = Object.fromEntries(Object.keys(STEPS).map(name => [name, 0]));
  let seed = 0;
  for (let round = 0; round < 2; round++) {
    let storage = start;
    const shuffled = Object.keys(STEPS)
      .map(name => [random(), name])
      .sort(([a], [b]) => a - b);
    for (const name of ['books.create', ...shuffled.map(pair => pair[1])]) {
      const result = await shake(storage, name, ++seed);
      storage = result.storage;
      injected[name] += result.faults;
    }
  }
  expect(Object.keys(injected).filter(name => injected[name] === 0)).toEqual([]);
  expect(Object.values(injected).reduce((sum, count) => sum + count)).toBeGreaterThanOrEqual(1000);
}, 300_000);
