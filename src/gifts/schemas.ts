import * as v from 'valibot';
import { limits } from '../constants/limits';
import { isCalendarDate } from '../utils/dates';
import { characterCount } from '../utils/text';
import { isBlank } from './names';

/** In calendar order. */
export const SEASONS = ['onenga', 'ochugen', 'oseibo'] as const;
export const CATEGORIES = [
  'oseibo',
  'ochugen',
  'onenga',
  'birth',
  'wedding',
  'school',
  'recovery',
  'condolence',
  'other',
] as const;
export const DIRECTIONS = ['given', 'received'] as const;

export type Season = (typeof SEASONS)[number];
export type Category = (typeof CATEGORIES)[number];
export type Direction = (typeof DIRECTIONS)[number];

const TIME_PATTERN =
  /^.{10}T([01]\d|2[0-3]):[0-5]\d(:[0-5]\d(\.\d{1,9})?)?(Z|[+-][01]\d:[0-5]\d)?$/;

function fits(text: string, limit: number): boolean {
  return text.length <= limit || (text.length <= limit * 2 && characterCount(text) <= limit);
}

// One step for each field, not a pipe of several: launch runs these on every stored record.
const textWhere = (test: (text: string) => boolean): v.GenericSchema<string> =>
  v.custom<string>(value => typeof value === 'string' && test(value));
const textUpTo = (limit: number): v.GenericSchema<string> => textWhere(text => fits(text, limit));
const nameUpTo = (limit: number): v.GenericSchema<string> =>
  textWhere(text => fits(text, limit) && !isBlank(text));
const integerIn = (min: number, max: number): v.GenericSchema<number> =>
  v.custom<number>(
    value => Number.isInteger(value) && Number(value) >= min && Number(value) <= max,
  );

export const IdSchema = textWhere(text => text !== '' && fits(text, limits.id));
export const CountSchema = integerIn(0, Number.MAX_SAFE_INTEGER);
export const BookNameSchema = nameUpTo(limits.bookName);
export const PersonNameSchema = nameUpTo(limits.personName);
export const ItemSchema = textUpTo(limits.item);
export const MemoSchema = textUpTo(limits.memo);
export const AmountSchema = v.nullable(integerIn(0, limits.amount));
export const YearSchema = integerIn(limits.firstYear, limits.lastYear);
export const CategorySchema = v.picklist(CATEGORIES);
export const DirectionSchema = v.picklist(DIRECTIONS);
export const DateSchema = textWhere(isCalendarDate);
export const TimestampSchema = textWhere(
  text => TIME_PATTERN.test(text) && isCalendarDate(text.slice(0, 10)),
);

export const BookSchema = v.object({
  id: IdSchema,
  name: BookNameSchema,
  createdAt: TimestampSchema,
  sortOrder: v.pipe(v.number(), v.integer()),
});

export const PersonSchema = v.object({
  id: IdSchema,
  bookId: IdSchema,
  name: PersonNameSchema,
  archived: v.boolean(),
  createdAt: TimestampSchema,
});

const RecordFieldsSchema = v.object({
  id: IdSchema,
  bookId: IdSchema,
  personId: IdSchema,
  direction: DirectionSchema,
  category: CategorySchema,
  year: YearSchema,
  date: DateSchema,
  item: ItemSchema,
  amount: AmountSchema,
  memo: MemoSchema,
  returnStatus: v.picklist(['none', 'pending', 'returned']),
  returnItem: v.nullable(ItemSchema),
  returnAmount: AmountSchema,
  returnDate: v.nullable(DateSchema),
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export type GiftRecord = v.InferOutput<typeof RecordFieldsSchema>;
export type ReturnStatus = GiftRecord['returnStatus'];

/** The status follows from the direction and the return date, and from nothing else. */
export function returnStatusOf(record: Pick<GiftRecord, 'direction' | 'returnDate'>): ReturnStatus {
  if (record.direction === 'given') {
    return 'none';
  }
  return record.returnDate === null ? 'pending' : 'returned';
}

function hasCoherentReturn(record: GiftRecord): boolean {
  const hasReturn = (record.returnItem ?? record.returnAmount ?? record.returnDate) !== null;
  return (
    record.returnStatus === returnStatusOf(record) && !(record.direction === 'given' && hasReturn)
  );
}

export const RecordSchema = v.pipe(
  RecordFieldsSchema,
  v.forward(v.check(hasCoherentReturn), ['returnStatus']),
);

export const SettingsSchema = v.object({
  notificationsOn: v.boolean(),
  currentBookId: IdSchema,
  isPro: v.boolean(),
  lastSeasonNotice: v.object({ oseibo: v.nullable(CountSchema), ochugen: v.nullable(CountSchema) }),
  lastReturnNotice: v.nullable(textWhere(month => isCalendarDate(`${month}-01`))),
});

/** A book or person of an imported file that became one of this device's. See `mergeId`. */
export const MergeSchema = v.object({
  id: v.string(),
  kind: v.picklist(['book', 'person']),
  into: IdSchema,
});

/** What this device notes about its own data. No backup carries it. */
export const MarksSchema = v.object({
  /** The book made at first launch, until the user renames it. */
  starterBookId: v.nullable(IdSchema),
  /** For each book, the last draft that became records. */
  savedDrafts: v.array(v.object({ bookId: IdSchema, draftId: IdSchema })),
  /** Rises with every change to books, people or records. */
  edition: CountSchema,
  lastBackup: v.nullable(v.object({ at: TimestampSchema, edition: CountSchema })),
  backupLineDismissedAt: v.nullable(CountSchema),
  remindersOffered: v.boolean(),
});

export type Book = v.InferOutput<typeof BookSchema>;
export type Person = v.InferOutput<typeof PersonSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Merge = v.InferOutput<typeof MergeSchema>;
export type Marks = v.InferOutput<typeof MarksSchema>;
export type Gift = Pick<GiftRecord, 'item' | 'amount'>;

/** What picks a ledger within a book. */
export type Occasion = Pick<GiftRecord, 'category' | 'year'>;

export const mergeId = (kind: Merge['kind'], fileId: string): string => `${kind}:${fileId}`;
