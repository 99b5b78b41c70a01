import { amountText } from '../utils/yen';
import {
  readAmount,
  readForm,
  readItem,
  readMemo,
  readName,
  type FormReading,
  type Reading,
} from './input';
import { searchNames } from './nameSearch';
import type { RecordInput } from './records';
import type { Direction, GiftRecord, Occasion, Person } from './schemas';
import { startTiming, type Timing } from './seasons';

export type RecordField = 'person' | 'item' | 'amount' | 'memo' | 'returnItem' | 'returnAmount';

/** Single Entry's fields, as typed. */
export interface RecordForm extends Timing, Record<RecordField, string> {
  direction: Direction;
  /** The person picked from the list, which tells apart people who share a name. */
  pickedId: string | null;
  returnDate: string | null;
}

export function blankForm(occasion: Occasion, direction: Direction, today: string): RecordForm {
  return {
    ...startTiming(occasion, today),
    direction,
    person: '',
    pickedId: null,
    item: '',
    amount: '',
    memo: '',
    returnItem: '',
    returnAmount: '',
    returnDate: null,
  };
}

export function formOf(record: GiftRecord, name: string): RecordForm {
  return {
    category: record.category,
    year: record.year,
    date: record.date,
    yearChosen: true,
    dateChosen: true,
    direction: record.direction,
    person: name,
    pickedId: record.personId,
    item: record.item,
    amount: amountText(record.amount),
    memo: record.memo,
    returnItem: record.returnItem ?? '',
    returnAmount: amountText(record.returnAmount),
    returnDate: record.returnDate,
  };
}

function readPerson(form: RecordForm, people: readonly Person[]): Reading<RecordInput['person']> {
  const name = readName(form.person);
  if (name.problem) {
    return name;
  }
  const { same } = searchNames(people, name.value);
  const picked = same.find(person => person.id === form.pickedId);
  return !picked && same.length > 1
    ? { problem: 'nameShared' }
    : { value: picked ?? same[0] ?? { id: null, name: name.value } };
}

export function readRecordForm(
  form: RecordForm,
  people: readonly Person[],
): FormReading<RecordInput, RecordField> {
  const received = form.direction === 'received';
  const { values, problems } = readForm({
    person: readPerson(form, people),
    item: readItem(form.item),
    amount: readAmount(form.amount),
    memo: readMemo(form.memo),
    returnItem: readItem(received ? form.returnItem : ''),
    returnAmount: readAmount(received ? form.returnAmount : ''),
  });
  return problems
    ? { problems }
    : { values: { ...form, ...values, returnItem: values.returnItem || null } };
}
