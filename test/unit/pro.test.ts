import { STORE_TIMEOUT } from '../../src/store/pro';
import { launch, OSEIBO, storeWith } from '../support/app';

const never = () => new Promise(() => {});
const offline = () => Promise.reject(new Error('No store'));
const isPro = app => app.shelf.settings.isPro;

afterEach(() => jest.useRealTimers());

test.each([
  [async () => 'purchased', 'unlocked'],
  [async () => 'cancelled', 'cancelled'],
  [async () => 'failed', 'failed'],
  [offline, 'failed'],
])('a purchase, case %#', async (purchasePro, outcome) => {
  const app = await launch({ billing: { ...storeWith(false), purchasePro } });
  app.pro.showSheet(true);
  expect([await app.pro.buy(), isPro(app), app.state.proSheetOpen]).toEqual([
    outcome,
    outcome === 'unlocked',
    outcome !== 'unlocked',
  ]);
});

test('a purchase times out, and still unlocks Pro if it completes later', async () => {
  let complete;
  const app = await launch({
    billing: {
      ...storeWith(false),
      purchasePro: () => new Promise(resolve => (complete = resolve)),
    },
  });
  jest.useFakeTimers({ doNotFake: ['setImmediate'] });
  const outcome = app.pro.buy();
  jest.advanceTimersByTime(STORE_TIMEOUT);
  expect([await outcome, isPro(app)]).toEqual(['timeout', false]);
  complete('purchased');
  await app.idle();
  expect(isPro(app)).toBe(true);
});

test("launch's slow answer does not take back a purchase made meanwhile", async () => {
  let answer;
  const app = await launch({
    billing: {
      ...storeWith(false),
      getEntitlement: () => new Promise(resolve => (answer = resolve)),
    },
  });
  await app.pro.buy();
  answer(false);
  await app.idle();
  expect(isPro(app)).toBe(true);
});

test.each([{ getEntitlement: never }, { getEntitlement: offline }, null])(
  'an unreachable store keeps the cached value, case %#',
  async billing => {
    const next = await (await launch({ billing: storeWith(true) })).restart({ billing });
    expect([next.state.phase, isPro(next)]).toEqual(['ready', true]);
  },
);

test('nothing is unlocked without a purchase, or without a store', async () => {
  expect(await (await launch({ billing: storeWith(false) })).pro.restore()).toBe('notFound');
  const app = await launch();
  expect([await app.pro.buy(), isPro(app)]).toEqual(['failed', false]);
});

test('losing Pro locks the other books and deletes nothing', async () => {
  const pro = await launch({ billing: storeWith(true) });
  const first = pro.shelf.settings.currentBookId;
  await pro.give(['Ann']);
  await pro.books.create('Parents');
  const app = await pro.restart({ billing: storeWith(false) });
  await app.give(['Ben']);
  for (const locked of [
    () => app.books.open(first),
    () => app.books.create('Third'),
    () => app.exports.csv(OSEIBO),
    () => app.exports.pdf(OSEIBO),
  ]) {
    await expect(locked()).rejects.toThrow('Refused');
  }
  expect(JSON.parse(await app.export()).people).toMatchObject([{ name: 'Ann' }, { name: 'Ben' }]);
});
