import type { Change, Moment } from './change';
import { ledgersOf } from './ledgers';
import { renamed } from './placeholders';
import { canOpenBook, hasPro } from './pro';
import type { Book } from './schemas';
import { booksInOrder, mergesInto, must, peopleOf, type Shelf } from './shelf';

export function startShelf(name: string, moment: Moment): Change {
  const id = moment.newId();
  return {
    books: { put: [{ id, name, createdAt: moment.now, sortOrder: 0 }] },
    settings: { currentBookId: id },
    marks: { starterBookId: id },
  };
}

export function createBook(shelf: Shelf, name: string, moment: Moment): Change {
  must(hasPro(shelf), 'Pro');
  const id = moment.newId();
  const sortOrder = (booksInOrder(shelf.books).at(-1)?.sortOrder ?? 0) + 1;
  return {
    books: { put: [{ id, name, createdAt: moment.now, sortOrder }] },
    settings: { currentBookId: id },
  };
}

export function renameBook(shelf: Shelf, id: string, name: string, moment: Moment): Change {
  const book = must(shelf.books.get(id), 'the book');
  return {
    books: { put: [renamed(book, name, moment)] },
    marks: shelf.marks.starterBookId === id ? { starterBookId: null } : {},
  };
}

export function switchBook(shelf: Shelf, id: string): Change {
  must(canOpenBook(shelf, id), 'a book that can be opened');
  return { settings: { currentBookId: id } };
}

/** Removes a book and all that it holds. */
export function deleteBook(shelf: Shelf, id: string): Change {
  const book: Book = must(shelf.books.get(id), 'the book');
  const next = must(
    booksInOrder(shelf.books).find(other => other !== book),
    'another book',
  );
  const people = peopleOf(shelf.people, id);
  return {
    books: { remove: [book] },
    people: { remove: people },
    records: { remove: ledgersOf(shelf.ledgers, id).flatMap(ledger => ledger.records) },
    merges: {
      remove: [...mergesInto(shelf, 'book', [book]), ...mergesInto(shelf, 'person', people)],
    },
    settings: shelf.settings.currentBookId === id ? { currentBookId: next.id } : undefined,
    marks: { savedDrafts: shelf.marks.savedDrafts.filter(saved => saved.bookId !== id) },
  };
}
