import * as v from 'valibot';
import { isBlank, trimmed } from './names';
import { isNameTaken, type Named } from './nameSearch';
import {
  AmountSchema,
  BookNameSchema,
  ItemSchema,
  MemoSchema,
  PersonNameSchema,
  YearSchema,
} from './schemas';

export type Problem =
  | 'nameRequired'
  | 'nameTooLong'
  | 'nameTaken'
  | 'nameShared'
  | 'bookNameTooLong'
  | 'bookNameDiffers'
  | 'itemRequired'
  | 'itemTooLong'
  | 'memoTooLong'
  | 'amountInvalid'
  | 'yearInvalid'
  | 'nobodyTicked';

/** What a field's text means, or why it means nothing. */
export type Reading<T> =
  { value: T; problem?: undefined } | { value?: undefined; problem: Problem };

const AMOUNT_PATTERN = /^[¥\\]? ?(\d+|\d{1,3}(?:[,、]\d{3})+) ?(?:円|yen|\.?-)?$/i;
const UNITS_PATTERN = /^[¥\\]? ?(?=\d)(?:(\d+)万)?(?:(\d)千|(\d,?\d{3}))? ?円?$/;
const YEAR_PATTERN = /^(\d{4}) ?年?$/;

function check<T>(schema: v.GenericSchema<T>, value: T, problem: Problem): Reading<T> {
  return v.is(schema, value) ? { value } : { problem };
}

const digits = (text = ''): number => Number(text.replace(/\D/g, ''));
const halfWidth = (text: string): string => trimmed(text).normalize('NFKC');

export function readName(text: string): Reading<string> {
  return check(PersonNameSchema, trimmed(text), isBlank(text) ? 'nameRequired' : 'nameTooLong');
}

/** A new name for `person`, which nobody else among `people` may have. */
export function readNewName(
  text: string,
  person: Named,
  people: readonly Named[],
): Reading<string> {
  const name = readName(text);
  return !name.problem && isNameTaken(people, person, name.value) ? { problem: 'nameTaken' } : name;
}

export function readBookName(text: string): Reading<string> {
  return check(BookNameSchema, trimmed(text), isBlank(text) ? 'nameRequired' : 'bookNameTooLong');
}

export function readItem(text: string): Reading<string> {
  return check(ItemSchema, trimmed(text), 'itemTooLong');
}

export function readMemo(text: string): Reading<string> {
  return check(MemoSchema, trimmed(text), 'memoTooLong');
}

/** Reads 3000, ３，０００, ¥3,000, 3000円 and 1万5千円. Blank is no amount, which is not ¥0. */
export function readAmount(text: string): Reading<number | null> {
  const typed = halfWidth(text);
  if (typed === '') {
    return { value: null };
  }
  if (AMOUNT_PATTERN.test(typed)) {
    return check(AmountSchema, digits(typed), 'amountInvalid');
  }
  const units = UNITS_PATTERN.exec(typed);
  const amount = units && digits(units[1]) * 10_000 + digits(units[2]) * 1000 + digits(units[3]);
  return check(AmountSchema, amount ?? NaN, 'amountInvalid');
}

export function readYear(text: string): Reading<number> {
  return check(YearSchema, Number(YEAR_PATTERN.exec(halfWidth(text))?.[1]), 'yearInvalid');
}

export type Problems<K extends PropertyKey> = Partial<Record<K, Problem>>;

export type FormReading<T, K extends PropertyKey = keyof T> =
  { values: T; problems?: undefined } | { values?: undefined; problems: Problems<K> };

/** Gives every field's value, or every field's problem. */
export function readForm<T>(fields: { [K in keyof T]: Reading<T[K]> }): FormReading<T> {
  const readings = Object.entries<Reading<unknown>>(fields);
  const problems = readings.flatMap(([field, { problem }]) => (problem ? [[field, problem]] : []));
  return problems.length > 0
    ? { problems: Object.fromEntries(problems) }
    : { values: Object.fromEntries(readings.map(([field, { value }]) => [field, value])) as T };
}
