import { sameFields } from '../../utils/collections';
import { isPlaceholder } from '../placeholders';
import { hasPro } from '../pro';
import { mergeId, type Book, type Merge, type Person } from '../schemas';
import { peopleOf, type Shelf } from '../shelf';
import type { Backup } from './format';

/** Where a file's books, or its people, end up on this device. */
export interface Placement<T> {
  /** By id in the file. */
  targets: Map<string, T>;
  put: T[];
  merges: Merge[];
  /** Known ids whose content differs from the device's, which stays. */
  differing: number;
}

export function emptyPlacement<T>(): Placement<T> {
  return { targets: new Map(), put: [], merges: [], differing: 0 };
}

/** A known id is skipped, unless the device holds only a placeholder for it. */
export function placeKnown<T extends Book | Person>(
  placement: Placement<T>,
  known: T,
  incoming: T,
): void {
  const fills = isPlaceholder(known) && !isPlaceholder(incoming);
  placement.targets.set(known.id, fills ? incoming : known);
  if (fills) {
    placement.put.push(incoming);
  } else if (!isPlaceholder(incoming) && !sameFields(known, incoming)) {
    placement.differing += 1;
  }
}

export interface BookPlacement extends Placement<Book> {
  /** The untouched starter book, if the file's first book takes its place. */
  replaced: Book | undefined;
  current: Book;
  /** The books that this import merges into `current`. */
  merged: Book[];
}

export function placeBooks(
  shelf: Shelf,
  { books }: Backup,
  current: Book,
  hasDraft: (bookId: string) => boolean,
): BookPlacement {
  const mergedInto = (book: Book): Book | undefined =>
    shelf.books.get(shelf.merges.get(mergeId('book', book.id))?.into ?? '');
  const [first] = books;
  const starter = shelf.books.get(shelf.marks.starterBookId ?? '');
  const replaces =
    first &&
    starter &&
    !shelf.books.has(first.id) &&
    !mergedInto(first) &&
    !books.some(book => book.id === starter.id || mergedInto(book) === starter) &&
    peopleOf(shelf.people, starter.id).length === 0 &&
    !hasDraft(starter.id);
  const placement: BookPlacement = {
    ...emptyPlacement(),
    replaced: replaces ? starter : undefined,
    current: replaces && current === starter ? first : current,
    merged: [],
  };

  for (const book of books) {
    const known = shelf.books.get(book.id);
    const remembered = mergedInto(book);
    if (known) {
      placeKnown(placement, known, book);
    } else if (remembered) {
      placement.targets.set(book.id, remembered);
    } else if (hasPro(shelf) || (replaces && book === first)) {
      placement.targets.set(book.id, book);
      placement.put.push(book);
    } else {
      placement.targets.set(book.id, placement.current);
      placement.merged.push(book);
      placement.merges.push({
        id: mergeId('book', book.id),
        kind: 'book',
        into: placement.current.id,
      });
    }
  }
  return placement;
}
