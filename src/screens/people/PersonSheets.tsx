import type { ReactElement } from 'react';
import { MenuSheet } from '../../components/MenuSheet';
import { NameSheet } from '../../components/NameSheet';
import { ConfirmSheet } from '../../components/Sheet';
import { readNewName } from '../../gifts/input';
import { recordsOf } from '../../gifts/people';
import type { Person } from '../../gifts/schemas';
import { peopleOf } from '../../gifts/shelf';
import { useActions, useBook, useStrings } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';

export interface PersonTask {
  person: Person;
  step: 'menu' | 'rename' | 'delete';
}

export function PersonSheets({
  person,
  step,
  onNext,
}: PersonTask & { onNext(task: PersonTask | null): void }): ReactElement {
  const { people: text, buttons, fields } = useStrings();
  const { people } = useActions();
  const attempt = useAttempt();
  const book = useBook();
  const close = (): void => onNext(null);

  if (step === 'rename') {
    return (
      <NameSheet
        title={buttons.rename}
        label={fields.name}
        initialText={person.name}
        read={typed => readNewName(typed, person, peopleOf(book.people, person.bookId))}
        submit={name => people.rename(person.id, name)}
        onClose={close}
      />
    );
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        destructive
        title={text.deleteTitle(person.name)}
        body={text.deleteBody}
        confirmLabel={buttons.delete}
        onConfirm={() => attempt(() => people.remove(person.id).then(close))}
        onClose={close}
      />
    );
  }
  const hasRecords = recordsOf(book.ledgers, person.id).length > 0;
  return (
    <MenuSheet
      title={person.name}
      note={hasRecords && text.archiveHint}
      onClose={close}
      items={[
        {
          icon: 'pencil-outline',
          title: buttons.rename,
          onPress: () => onNext({ person, step: 'rename' }),
        },
        {
          icon: person.archived ? 'archive-arrow-up-outline' : 'archive-arrow-down-outline',
          title: person.archived ? text.restore : text.archive,
          onPress: () => attempt(() => people.archive(person.id, !person.archived)),
        },
        !hasRecords && {
          icon: 'trash-can-outline',
          color: 'danger',
          title: buttons.delete,
          onPress: () => onNext({ person, step: 'delete' }),
        },
      ]}
    />
  );
}
