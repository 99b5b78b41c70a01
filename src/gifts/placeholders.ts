import type { Change, Moment } from './change';
import type { Book, Person } from './schemas';
import type { Shelf } from './shelf';

/** A placeholder is marked by its creation time, so the mark survives a backup. */
const NEVER_CREATED = '1970-01-01T00:00:00.000Z';

export interface PlaceholderNames {
  book: string;
  person(count: number): string;
}

export function isPlaceholder(entity: Book | Person): boolean {
  return entity.createdAt === NEVER_CREATED;
}

/** A placeholder that the user has named is theirs: no import fills it in. */
export function renamed<T extends Book | Person>(entity: T, name: string, moment: Moment): T {
  return { ...entity, name, createdAt: isPlaceholder(entity) ? moment.now : entity.createdAt };
}

/** Stands in for every person and book that something refers to and the shelf lacks. */
export function standInForLost(shelf: Shelf, names: PlaceholderNames): Change {
  const people = new Map<string, Person>();
  const bookIds = new Set([shelf.settings.currentBookId]);
  let count = 0;
  shelf.people.forEach(person => {
    bookIds.add(person.bookId);
    count += isPlaceholder(person) ? 1 : 0;
  });
  shelf.ledgers.forEach(({ bookId, records }) => {
    bookIds.add(bookId);
    for (const { personId: id } of records) {
      if (!shelf.people.has(id) && !people.has(id)) {
        const name = names.person(++count);
        people.set(id, { id, bookId, name, archived: false, createdAt: NEVER_CREATED });
      }
    }
  });
  const books = [...bookIds]
    .filter(id => !shelf.books.has(id))
    .map((id, sortOrder) => ({ id, name: names.book, createdAt: NEVER_CREATED, sortOrder }));
  return { books: { put: books }, people: { put: [...people.values()] } };
}
