import { useState } from 'react';
import type { Problems } from '../../gifts/input';
import {
  blankForm,
  formOf,
  readRecordForm,
  type RecordField,
  type RecordForm,
} from '../../gifts/recordForm';
import { findRecord, type RecordInput } from '../../gifts/records';
import type { Person } from '../../gifts/schemas';
import { chooseTiming, type TimingChoice } from '../../gifts/seasons';
import { must, nameOf, peopleOf } from '../../gifts/shelf';
import { useAppState, useToday } from '../../hooks/store';
import type { RootRoutes } from '../../types/routes';
import { sameFields } from '../../utils/collections';

export interface RecordFormState {
  form: RecordForm;
  problems: Problems<RecordField | 'year'>;
  people: readonly Person[];
  changed: boolean;
  change(fields: Partial<RecordForm>): void;
  choose(choice: TimingChoice): void;
  /** The record to save, or undefined with each field's problem shown. */
  read(hasYear: boolean): RecordInput | undefined;
}

export function useRecordForm(params: RootRoutes['Record']): RecordFormState {
  const shelf = useAppState(state => state.shelf);
  const today = useToday();
  const [initial] = useState(() => {
    if (!params.ref) {
      return blankForm(params.occasion, params.direction, today);
    }
    const record = must(findRecord(shelf, params.ref), 'the record');
    return formOf(record, nameOf(shelf.people, record.personId));
  });
  const [form, setForm] = useState(initial);
  const [problems, setProblems] = useState<RecordFormState['problems']>({});
  const people = peopleOf(shelf.people, params.ref?.bookId ?? shelf.settings.currentBookId);

  function change(fields: Partial<RecordForm>): void {
    setForm(latest => ({ ...latest, ...fields }));
    setProblems(all =>
      Object.fromEntries(Object.entries(all).filter(([field]) => !(field in fields))),
    );
  }

  return {
    form,
    problems,
    people,
    changed: !sameFields(form, initial),
    change,
    choose: choice => change(chooseTiming(form, choice, today)),
    read(hasYear) {
      const reading = readRecordForm(form, people);
      setProblems({ ...reading.problems, year: hasYear ? undefined : 'yearInvalid' });
      return hasYear ? reading.values : undefined;
    },
  };
}
