import { giftsGiven, ledgerOf } from './ledgers';
import { SEASONS, type Occasion } from './schemas';
import { cardSeason, isSeason, usualYear, yearBefore } from './seasons';
import type { Shelf } from './shelf';

export type Holdings = Pick<Shelf, 'ledgers' | 'people'>;

/** "Start from last year's N people", for one ledger. */
export interface Offer extends Occasion {
  /** N: last year's recipients who are not archived. */
  count: number;
  /** The ids of those among them who have had nothing this year, in last year's order. */
  remaining: ReadonlySet<string>;
}

export function offerFor(
  { ledgers, people }: Holdings,
  bookId: string,
  { category, year }: Occasion,
): Offer | null {
  if (!isSeason(category)) {
    return null;
  }
  const lastYear = giftsGiven(ledgerOf(ledgers, bookId, yearBefore({ category, year })));
  const thisYear = giftsGiven(ledgerOf(ledgers, bookId, { category, year }));
  const ids = [...lastYear.keys()].filter(id => !people.get(id)?.archived);
  const remaining = new Set(ids.filter(id => !thisYear.has(id)));
  return ids.length > 0 ? { category, year, count: ids.length, remaining } : null;
}

/** Offers for the seasons that the card is not showing and that have nothing given yet. */
export function otherOffers(holdings: Holdings, bookId: string, today: string): Offer[] {
  return SEASONS.filter(category => category !== cardSeason(today).category)
    .map(category => ({ category, year: usualYear(category, today) }))
    .filter(occasion => ledgerOf(holdings.ledgers, bookId, occasion).givenCount === 0)
    .flatMap(occasion => offerFor(holdings, bookId, occasion) ?? []);
}
