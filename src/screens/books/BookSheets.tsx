import type { ReactElement } from 'react';
import { MenuSheet } from '../../components/MenuSheet';
import { NameSheet } from '../../components/NameSheet';
import { readBookName } from '../../gifts/input';
import { nameKey } from '../../gifts/names';
import type { Book } from '../../gifts/schemas';
import { go } from '../../hooks/go';
import { useActions, useStrings } from '../../hooks/store';

export type BookTask =
  { step: 'create' } | { step: 'menu' | 'rename' | 'delete'; book: Book; holds: string };

interface Props {
  task: BookTask;
  isOnlyBook: boolean;
  onNext(task: BookTask | null): void;
}

export function BookSheets({ task, isOnlyBook, onNext }: Props): ReactElement {
  const { books: text, buttons } = useStrings();
  const { books } = useActions();
  const onClose = (): void => onNext(null);
  const naming = { label: text.name, read: readBookName, onClose };

  if (task.step === 'create') {
    const create = async (name: string): Promise<boolean> => {
      await books.create(name);
      go.home();
      return true;
    };
    return <NameSheet {...naming} title={text.create} submit={create} />;
  }
  const { book, holds } = task;
  switch (task.step) {
    case 'rename':
      return (
        <NameSheet
          {...naming}
          title={buttons.rename}
          initialText={book.name}
          submit={name => books.rename(book.id, name)}
        />
      );
    case 'delete':
      return (
        <NameSheet
          {...naming}
          destructive
          title={text.delete}
          body={text.deleteBody(book.name, holds)}
          read={value =>
            nameKey(value) === nameKey(book.name) ? { value } : { problem: 'bookNameDiffers' }
          }
          submit={() => books.remove(book.id)}
        />
      );
    case 'menu':
      return (
        <MenuSheet
          title={book.name}
          note={isOnlyBook && text.lastBook}
          onClose={onClose}
          items={[
            {
              icon: 'pencil-outline',
              title: buttons.rename,
              onPress: () => onNext({ ...task, step: 'rename' }),
            },
            !isOnlyBook && {
              icon: 'trash-can-outline',
              color: 'danger',
              title: text.delete,
              onPress: () => onNext({ ...task, step: 'delete' }),
            },
          ]}
        />
      );
  }
}
