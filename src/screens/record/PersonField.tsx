import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Chips } from '../../components/Chips';
import { Field } from '../../components/Field';
import { PersonChoice } from '../../components/PersonChoice';
import { isBlank } from '../../gifts/names';
import { searchNames } from '../../gifts/nameSearch';
import type { Person } from '../../gifts/schemas';
import { useStrings } from '../../hooks/store';
import type { RecordFormState } from './useRecordForm';

const MOST_SUGGESTED = 20;

/** Picks a person or names a new one. Typing narrows the suggestions. */
export function PersonField({ form, problems, people, change }: RecordFormState): ReactElement {
  const strings = useStrings();
  const [picks, setPicks] = useState(0);
  const { same, partial, near } = useMemo(
    () => searchNames(people, form.person),
    [people, form.person],
  );
  const isSettled = same.some(person => person.id === form.pickedId);
  const suggested = [...partial, ...near]
    .filter(person => !person.archived)
    .slice(0, MOST_SUGGESTED);

  function pick(person: Person): void {
    change({ person: person.name, pickedId: person.id });
    setPicks(picks + 1);
  }

  return (
    <View>
      <Field
        key={picks}
        label={strings.record.person}
        placeholder={strings.record.personHint}
        autoCapitalize="words"
        initialText={form.person}
        hint={same.length === 0 && !isBlank(form.person) ? strings.record.newPerson : undefined}
        error={problems.person && strings.problems[problems.person]}
        onChangeText={person => change({ person, pickedId: null })}
      />
      {!isSettled &&
        same.length > 1 &&
        same.map(person => (
          <PersonChoice key={person.id} person={person} onPress={() => pick(person)} />
        ))}
      {!isSettled && <Chips items={suggested} labelOf={person => person.name} onPick={pick} />}
    </View>
  );
}
