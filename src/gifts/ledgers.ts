import { byId, remember } from '../utils/collections';
import { applyEdit, hasEdits, type Edit } from './change';
import { CATEGORIES, type GiftRecord, type Occasion } from './schemas';
import { sameOccasion } from './seasons';

export interface Ledger extends Occasion {
  bookId: string;
  /** In entry order. */
  records: readonly GiftRecord[];
  pending: readonly GiftRecord[];
  givenCount: number;
  /** Given amounts only. */
  total: number;
}

/** Records are held by ledger, so a change costs its own ledger and not the whole book. */
export type Ledgers = ReadonlyMap<string, Ledger>;

const keyOf = (bookId: string, { year, category }: Occasion): string =>
  `${year} ${category} ${bookId}`;
const keyOfRecord = (record: GiftRecord): string => keyOf(record.bookId, record);

/** A ledger's records mostly come in a row, so a key is made only where the ledger changes. */
function byLedger(records: readonly GiftRecord[] = []): Map<string, GiftRecord[]> {
  const groups = new Map<string, GiftRecord[]>();
  let group: GiftRecord[] = [];
  for (const record of records) {
    const first = group[0];
    if (!first || first.bookId !== record.bookId || !sameOccasion(first, record)) {
      const key = keyOfRecord(record);
      group = groups.get(key) ?? [];
      groups.set(key, group);
    }
    group.push(record);
  }
  return groups;
}

function summarise(bookId: string, { category, year }: Occasion, records: GiftRecord[]): Ledger {
  const given = records.filter(record => record.direction === 'given');
  return {
    bookId,
    category,
    year,
    records,
    pending: records.filter(record => record.returnStatus === 'pending'),
    givenCount: given.length,
    total: given.reduce((sum, record) => sum + (record.amount ?? 0), 0),
  };
}

export function editLedgers(ledgers: Ledgers, edit: Edit<GiftRecord> | undefined): Ledgers {
  if (!hasEdits(edit)) {
    return ledgers;
  }
  const puts = byLedger(edit.put);
  const removals = byLedger(edit.remove);
  const edited = new Map(ledgers);
  for (const key of new Set([...puts.keys(), ...removals.keys()])) {
    const before = ledgers.get(key)?.records;
    const put = puts.get(key) ?? [];
    const records = before
      ? [...applyEdit(byId(before), { put, remove: removals.get(key) }).values()]
      : put;
    const [first] = records;
    if (first) {
      edited.set(key, summarise(first.bookId, first, records));
    } else {
      edited.delete(key);
    }
  }
  return edited;
}

export function ledgerOf(ledgers: Ledgers, bookId: string, occasion: Occasion): Ledger {
  return ledgers.get(keyOf(bookId, occasion)) ?? summarise(bookId, occasion, []);
}

/** The book's ledgers, latest year first. */
export function ledgersOf(ledgers: Ledgers, bookId: string): Ledger[] {
  return [...ledgers.values()]
    .filter(ledger => ledger.bookId === bookId)
    .sort(
      (a, b) => b.year - a.year || CATEGORIES.indexOf(a.category) - CATEGORIES.indexOf(b.category),
    );
}

export function allRecords(ledgers: Ledgers): GiftRecord[] {
  return [...ledgers.values()].flatMap(ledger => ledger.records);
}

export function olderFirst(a: GiftRecord, b: GiftRecord): number {
  if (a.date !== b.date) {
    return a.date < b.date ? -1 : 1;
  }
  return a.createdAt === b.createdAt ? 0 : Date.parse(a.createdAt) - Date.parse(b.createdAt);
}

/** Each recipient's gift by person id, in entry order. Of two gifts, the later one. */
export const giftsGiven = remember((ledger: Ledger): ReadonlyMap<string, GiftRecord> => {
  const gifts = new Map<string, GiftRecord>();
  for (const record of ledger.records) {
    const other = gifts.get(record.personId);
    if (record.direction === 'given' && (!other || olderFirst(other, record) <= 0)) {
      gifts.set(record.personId, record);
    }
  }
  return gifts;
});

/** Oldest first. `kept` is a returned gift to leave in the place that it had. */
export function pendingReturns(
  ledgers: Ledgers,
  bookId: string,
  kept: GiftRecord | null = null,
): GiftRecord[] {
  const keptIn = kept && ledgers.get(keyOfRecord(kept));
  return ledgersOf(ledgers, bookId)
    .flatMap(ledger =>
      ledger === keptIn
        ? ledger.records.filter(record => record === kept || record.returnStatus === 'pending')
        : ledger.pending,
    )
    .sort(olderFirst);
}

export function pendingCount(ledgers: Ledgers, bookId: string): number {
  let count = 0;
  ledgers.forEach(ledger => (count += ledger.bookId === bookId ? ledger.pending.length : 0));
  return count;
}

export function recordCount(ledgers: Ledgers, bookId: string): number {
  return ledgersOf(ledgers, bookId).reduce((sum, ledger) => sum + ledger.records.length, 0);
}
