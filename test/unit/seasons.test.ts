import { ledgerIndex } from '../../src/gifts/ledgerIndex';
import { ledgerOf } from '../../src/gifts/ledgers';
import { offerFor, otherOffers } from '../../src/gifts/offers';
import { cardSeason, chooseTiming, startTiming } from '../../src/gifts/seasons';
import { localDate } from '../../src/utils/dates';
import { launch, launchWith, OSEIBO } from '../support/app';
import { backupFile, giftsTo, household, numbered } from '../support/builders';

test.each([
  ['2026-01-01', 'onenga', true],
  ['2026-01-07', 'onenga', true],
  ['2026-01-08', 'ochugen', false],
  ['2026-06-30', 'ochugen', false],
  ['2026-07-01', 'ochugen', true],
  ['2026-08-15', 'ochugen', true],
  ['2026-08-16', 'oseibo', false],
  ['2026-12-01', 'oseibo', true],
  ['2026-12-31', 'oseibo', true],
])('on %s the card shows %s, in force: %s', (today, category, inForce) => {
  expect(cardSeason(today)).toEqual({ category, year: 2026, inForce });
});

test('today follows the clock on return to the foreground', async () => {
  const app = await launch({ at: '2026-12-31T23:50' });
  app.clock.now = new Date('2027-01-01T00:10');
  await app.wake();
  expect(app.state.today).toBe('2027-01-01');
});

describe('what the user has not chosen follows what they have', () => {
  test.each([
    ['2026-11-20', [{ category: 'onenga' }], 2027, '2026-11-20'],
    ['2026-11-20', [{ category: 'onenga' }, { category: 'oseibo' }], 2026, '2026-11-20'],
    ['2026-10-20', [{ category: 'onenga' }], 2026, '2026-10-20'],
    ['2026-12-05', [{ year: 2026 }, { category: 'onenga' }], 2026, '2026-12-05'],
    ['2026-12-05', [{ year: 2020 }], 2020, '2020-12-01'],
    ['2026-12-05', [{ year: 2020 }, { category: 'ochugen' }], 2020, '2020-07-01'],
    ['2026-12-05', [{ year: 2020 }, { year: 2026 }], 2026, '2026-12-05'],
    ['2028-02-29', [{ category: 'wedding' }, { year: 2027 }], 2027, '2027-02-28'],
    ['2026-12-05', [{ date: '2026-11-30' }, { year: 2020 }], 2020, '2026-11-30'],
  ])('on %s, %j gives %s and %s', (today, choices, year, date) => {
    const start = startTiming(cardSeason(today), today);
    const timing = choices.reduce((last, choice) => chooseTiming(last, choice, today), start);
    expect(timing).toMatchObject({ year, date });
  });
});

describe("last year's offer", () => {
  test('5 people of Ochugen 2025 are offered exactly once on each of the 365 days of 2026', async () => {
    const { shelf } = await launchWith(
      backupFile(household(giftsTo(numbered(5), { category: 'ochugen' }))),
    );
    for (let day = 1; day <= 365; day++) {
      const today = localDate(new Date(2026, 0, day));
      const offers = [
        offerFor(shelf, 'home', cardSeason(today)),
        ...ledgerIndex(shelf, 'home', today).map(row => row.offer),
      ];
      expect(offers.filter(Boolean)).toMatchObject([{ category: 'ochugen', year: 2026, count: 5 }]);
    }
  });

  test('counts each recipient once, and neither archived people nor received gifts', async () => {
    const gifts = [
      ...giftsTo(['Twice', 'Twice', 'Archived', 'Done', 'Sent us one']),
      { name: 'Sender', direction: 'received' },
      { name: 'Done', year: 2026 },
      { name: 'Sent us one', year: 2026, direction: 'received' },
      { name: 'Twice', category: 'wedding' },
    ];
    const app = await launchWith(backupFile(household(gifts, { archived: ['Archived'] })));
    expect(offerFor(app.shelf, 'home', OSEIBO)).toEqual({
      ...OSEIBO,
      count: 3,
      remaining: new Set(['Twice', 'Sent us one'].map(app.idOf)),
    });
    expect(offerFor(app.shelf, 'home', { category: 'wedding', year: 2026 })).toBeNull();
    expect(ledgerOf(app.shelf.ledgers, 'home', OSEIBO).total).toBe(3000);
  });

  test("from November, the onenga offer is next year's", async () => {
    const { shelf } = await launchWith(
      backupFile(household([{ name: 'A', category: 'onenga', year: 2026 }])),
    );
    expect(otherOffers(shelf, 'home', '2026-10-31')).toEqual([]);
    expect(otherOffers(shelf, 'home', '2026-11-01')).toMatchObject([{ year: 2027, count: 1 }]);
  });
});
