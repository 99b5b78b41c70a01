import type { Change, Moment } from './change';
import { ledgerOf } from './ledgers';
import { searchNames } from './nameSearch';
import { enlist } from './people';
import { returnStatusOf, type GiftRecord } from './schemas';
import { sameOccasion } from './seasons';
import { must, peopleOf, type Shelf } from './shelf';

/** Enough to find a record without searching every ledger. */
export type RecordRef = Pick<GiftRecord, 'id' | 'bookId' | 'category' | 'year'>;

type Identity = Pick<GiftRecord, 'id' | 'bookId' | 'personId' | 'createdAt'>;
export type RecordDetails = Omit<GiftRecord, keyof Identity | 'returnStatus' | 'updatedAt'>;

export interface RecordInput extends RecordDetails {
  /** A person of the book, or with no id a new one. */
  person: { id: string | null; name: string };
}

export const NO_RETURN = { returnItem: null, returnAmount: null, returnDate: null } as const;

export function refOf({ id, bookId, category, year }: RecordRef): RecordRef {
  return { id, bookId, category, year };
}

export function findRecord(shelf: Shelf, ref: RecordRef): GiftRecord | undefined {
  return ledgerOf(shelf.ledgers, ref.bookId, ref).records.find(record => record.id === ref.id);
}

/** Every record is made here, so its return fields always agree with its direction. */
export function makeRecord(identity: Identity, details: RecordDetails, now: string): GiftRecord {
  const { returnItem, returnAmount, returnDate } =
    details.direction === 'given' ? NO_RETURN : details;
  return {
    id: identity.id,
    bookId: identity.bookId,
    personId: identity.personId,
    direction: details.direction,
    category: details.category,
    year: details.year,
    date: details.date,
    item: details.item,
    amount: details.amount,
    memo: details.memo,
    returnStatus: returnStatusOf(details),
    returnItem,
    returnAmount,
    returnDate,
    createdAt: identity.createdAt,
    updatedAt: now,
  };
}

/** Adds a record to the current book or, given `ref`, rewrites that one. */
export function saveRecord(
  shelf: Shelf,
  input: RecordInput,
  ref: RecordRef | undefined,
  moment: Moment,
): Change {
  const before = ref && must(findRecord(shelf, ref), 'the record');
  const bookId = before?.bookId ?? shelf.settings.currentBookId;
  const { name } = input.person;
  const personId =
    input.person.id ??
    searchNames(peopleOf(shelf.people, bookId), name).same[0]?.id ??
    moment.newId();
  const identity = before ?? { id: moment.newId(), bookId, createdAt: moment.now };
  const newlyNamed = before?.personId === personId ? [] : [{ id: personId, name }];
  const record = makeRecord({ ...identity, personId }, input, moment.now);
  return {
    people: { put: enlist(shelf, bookId, newlyNamed, moment) },
    records: { put: [record], remove: before && !sameOccasion(before, record) ? [before] : [] },
  };
}

export function deleteRecord(shelf: Shelf, ref: RecordRef): Change {
  return { records: { remove: [must(findRecord(shelf, ref), 'the record')] } };
}

/** A date marks a received gift as returned; null makes it pending again. */
export function withReturnDate(record: GiftRecord, date: string | null, now: string): GiftRecord {
  return makeRecord(record, { ...record, returnDate: date }, now);
}
