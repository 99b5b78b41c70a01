import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/Field';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { tw } from '../../components/tw';
import { searchNames } from '../../gifts/nameSearch';
import type { Person } from '../../gifts/schemas';
import { peopleOf } from '../../gifts/shelf';
import { useBook, useStrings } from '../../hooks/store';
import { PersonSheets, type PersonTask } from './PersonSheets';

export function PeopleScreen(): ReactElement {
  const strings = useStrings();
  const text = strings.people;
  const book = useBook();
  const people = peopleOf(book.people, book.bookId);
  const [search, setSearch] = useState('');
  const [task, setTask] = useState<PersonTask | null>(null);
  const shown = useMemo(() => {
    const { same, partial, near } = searchNames(people, search);
    return [...same, ...partial, ...near].sort((a, b) => Number(a.archived) - Number(b.archived));
  }, [people, search]);

  const renderPerson = useCallback(
    ({ item: person }: { item: Person }) => (
      <Row
        chevron
        title={person.name}
        value={person.archived && <Badge tone="quiet" label={text.archived} />}
        onPress={() => setTask({ person, step: 'menu' })}
      />
    ),
    [text],
  );

  return (
    <Screen title={strings.tabs.People}>
      {people.length > 0 && (
        <Field
          icon="magnify"
          label={text.search}
          initialText={search}
          onChangeText={setSearch}
          style={tw`bg-band px-4 py-2`}
        />
      )}
      <List
        data={shown}
        renderItem={renderPerson}
        ListEmptyComponent={
          people.length > 0 ? (
            <EmptyState icon="magnify" title={text.noMatch} body={text.noMatchBody} />
          ) : (
            <EmptyState
              icon="account-multiple-outline"
              title={text.emptyTitle}
              body={text.emptyBody}
            />
          )
        }
      />
      {task && <PersonSheets {...task} onNext={setTask} />}
    </Screen>
  );
}
