import { groupInto, remember } from '../utils/collections';
import { altersBackup, applyEdit, type Change } from './change';
import { editLedgers, type Ledgers } from './ledgers';
import type { Book, Marks, Merge, Person, Settings } from './schemas';

/** Every book on the device, with all that it holds. Immutable. */
export interface Shelf {
  books: ReadonlyMap<string, Book>;
  people: ReadonlyMap<string, Person>;
  ledgers: Ledgers;
  merges: ReadonlyMap<string, Merge>;
  settings: Settings;
  marks: Marks;
}

export const EMPTY_SHELF: Shelf = {
  books: new Map(),
  people: new Map(),
  ledgers: new Map(),
  merges: new Map(),
  settings: {
    notificationsOn: false,
    currentBookId: '',
    isPro: false,
    lastSeasonNotice: { oseibo: null, ochugen: null },
    lastReturnNotice: null,
  },
  marks: {
    starterBookId: null,
    savedDrafts: [],
    edition: 0,
    lastBackup: null,
    backupLineDismissedAt: null,
    remindersOffered: false,
  },
};

export function applyChange(shelf: Shelf, change: Change): Shelf {
  const edition = shelf.marks.edition + (altersBackup(change) ? 1 : 0);
  return {
    books: applyEdit(shelf.books, change.books),
    people: applyEdit(shelf.people, change.people),
    ledgers: editLedgers(shelf.ledgers, change.records),
    merges: applyEdit(shelf.merges, change.merges),
    settings: change.settings ? { ...shelf.settings, ...change.settings } : shelf.settings,
    marks: { ...shelf.marks, edition, ...change.marks },
  };
}

const peopleByBook = remember((people: Shelf['people']) =>
  groupInto(people.values(), person => person.bookId),
);
const NOBODY: readonly Person[] = [];

/** In the order in which they were added, archived people included. */
export function peopleOf(people: Shelf['people'], bookId: string): readonly Person[] {
  return peopleByBook(people).get(bookId) ?? NOBODY;
}

export const booksInOrder = remember((books: Shelf['books']): readonly Book[] =>
  [...books.values()].sort((a, b) => a.sortOrder - b.sortOrder),
);

export function nameOf(people: Shelf['people'], personId: string): string {
  return people.get(personId)?.name ?? '';
}

/** What the device remembers of merges into these books or people. */
export function mergesInto(
  shelf: Shelf,
  kind: Merge['kind'],
  targets: readonly { id: string }[],
): Merge[] {
  const ids = new Set(targets.map(target => target.id));
  return [...shelf.merges.values()].filter(merge => merge.kind === kind && ids.has(merge.into));
}

/** A rule's refusal of something that the screens do not offer, or that is no longer there. */
export function must<T>(value: T | undefined | null | false, what: string): T {
  if (value === undefined || value === null || value === false) {
    throw new Error(`Refused: needs ${what}`);
  }
  return value;
}
