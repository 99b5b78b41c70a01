import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, IconButton } from '../../components/Button';
import { List } from '../../components/List';
import { Row } from '../../components/Row';
import { ActionBar, Screen } from '../../components/Screen';
import { tw } from '../../components/tw';
import { recordCount } from '../../gifts/ledgers';
import type { Book } from '../../gifts/schemas';
import { booksInOrder, peopleOf } from '../../gifts/shelf';
import { go } from '../../hooks/go';
import { useActions, useAppState, useStrings } from '../../hooks/store';
import { useAttempt } from '../../hooks/useAttempt';
import { useProGate } from '../../hooks/usePro';
import { joinParts } from '../../utils/text';
import { BookSheets, type BookTask } from './BookSheets';

export function BooksScreen(): ReactElement {
  const { books: text, count } = useStrings();
  const { books } = useActions();
  const attempt = useAttempt();
  const withPro = useProGate();
  const shelf = useAppState(state => state.shelf);
  const [task, setTask] = useState<BookTask | null>(null);

  function renderBook({ item: book }: { item: Book }): ReactElement {
    const holds = joinParts([
      count.records(recordCount(shelf.ledgers, book.id)),
      count.people(peopleOf(shelf.people, book.id).length),
    ]);
    return (
      <View style={tw`flex-row border-b border-divider pr-1.5`}>
        <Row
          icon="book-outline"
          title={book.name}
          detail={holds}
          value={
            book.id === shelf.settings.currentBookId && <Badge tone="done" label={text.current} />
          }
          onPress={() => withPro(() => attempt(() => books.open(book.id).then(go.home)))}
          style={tw`flex-1 border-b-0 pr-1`}
        />
        <IconButton
          icon="dots-vertical"
          label={text.manage(book.name)}
          onPress={() => withPro(() => setTask({ step: 'menu', book, holds }))}
        />
      </View>
    );
  }

  return (
    <Screen back coversTabs title={text.title}>
      <List data={booksInOrder(shelf.books)} renderItem={renderBook} />
      <ActionBar>
        <Button
          icon="plus"
          label={text.create}
          onPress={() => withPro(() => setTask({ step: 'create' }))}
          style={tw`flex-1`}
        />
      </ActionBar>
      {task && <BookSheets task={task} isOnlyBook={shelf.books.size === 1} onNext={setTask} />}
    </Screen>
  );
}
