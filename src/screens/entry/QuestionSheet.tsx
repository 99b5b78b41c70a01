import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PersonChoice } from '../../components/PersonChoice';
import { ConfirmSheet, Sheet } from '../../components/Sheet';
import { useStrings } from '../../hooks/store';
import { joinParts } from '../../utils/text';
import { useDraftFields } from './useDraft';
import type { EntryFlow, Question } from './useEntryFlow';

const MOST_NAMED = 8;

export function QuestionSheet({
  question,
  flow,
}: {
  question: Question;
  flow: EntryFlow;
}): ReactElement {
  const { entry, occasion } = useStrings();
  const ledger = useDraftFields('category', 'year');
  const { people } = question;
  const firstFew = people.slice(0, MOST_NAMED);

  if (question.kind === 'secondGift') {
    const names = joinParts([
      ...firstFew.map(person => person.name),
      people.length > MOST_NAMED && '…',
    ]);
    return (
      <ConfirmSheet
        title={entry.secondTitle}
        body={entry.secondBody(names, people.length, occasion(ledger))}
        confirmLabel={entry.secondConfirm}
        onConfirm={flow.saveRegardless}
        onClose={flow.closeQuestion}
      />
    );
  }
  const { name, mayBeNew, thenSave } = question;
  return (
    <Sheet title={entry.whoTitle(name)} onClose={flow.closeQuestion}>
      <View>
        {(mayBeNew ? firstFew : people).map(person => (
          <PersonChoice key={person.id} person={person} onPress={() => flow.choose(person)} />
        ))}
      </View>
      {mayBeNew && (
        <Button look="outline" label={entry.create(name)} onPress={() => flow.choose({ name })} />
      )}
      {thenSave && (
        <Button look="outline" label={entry.leaveOut} onPress={() => flow.choose(null)} />
      )}
    </Sheet>
  );
}
