import { groupInto } from '../utils/collections';
import { ledgersOf, type Ledger } from './ledgers';
import { otherOffers, type Holdings, type Offer } from './offers';

export type IndexRow = { key: string; year: number } & (
  { kind: 'year' } | { kind: 'ledger'; ledger: Ledger } | { kind: 'offer'; offer: Offer }
);

/** Home's list: under each year, latest first, its ledgers and then its open offers. */
export function ledgerIndex(holdings: Holdings, bookId: string, today: string): IndexRow[] {
  const ledgers = ledgersOf(holdings.ledgers, bookId).map((ledger): IndexRow => ({
    kind: 'ledger',
    key: ledger.year + ledger.category,
    year: ledger.year,
    ledger,
  }));
  const offers = otherOffers(holdings, bookId, today).map((offer): IndexRow => ({
    kind: 'offer',
    key: offer.category,
    year: offer.year,
    offer,
  }));
  return [...groupInto([...ledgers, ...offers], row => row.year)]
    .sort(([a], [b]) => b - a)
    .flatMap(([year, rows]): IndexRow[] => [{ kind: 'year', key: String(year), year }, ...rows]);
}
