import { altersBackup, applyEdit, type Change, type Moment } from './change';
import type { Book, GiftRecord, Person } from './schemas';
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

/**
 * Makes every reference hold again, so that the shelf can be shown and its backup imported.
 * Lost people and books get placeholders under their old ids. Null if nothing is broken.
 */
export function mendLinks(shelf: Shelf, names: PlaceholderNames): Change | null {
  const people = new Map<string, Person>();
  const strays: GiftRecord[] = [];
  const rehomed: GiftRecord[] = [];
  let count = [...shelf.people.values()].filter(isPlaceholder).length;
  shelf.ledgers.forEach(({ bookId, records }) => {
    for (const record of records) {
      const id = record.personId;
      const person = people.get(id) ?? shelf.people.get(id);
      if (!person) {
        const name = names.person(++count);
        people.set(id, { id, bookId, name, archived: false, createdAt: NEVER_CREATED });
      } else if (
        person.bookId !== bookId &&
        shelf.books.has(bookId) &&
        !shelf.books.has(person.bookId)
      ) {
        people.set(id, { ...person, bookId });
      } else if (person.bookId !== bookId) {
        strays.push(record);
        rehomed.push({ ...record, bookId: person.bookId });
      }
    }
  });

  const bookIds = new Set(shelf.books.keys());
  applyEdit(shelf.people, { put: [...people.values()] }).forEach(person =>
    bookIds.add(person.bookId),
  );
  const storedId = shelf.settings.currentBookId;
  const [currentBookId = storedId] = bookIds.has(storedId) ? [] : bookIds;
  const books = [...bookIds.add(currentBookId)]
    .filter(id => !shelf.books.has(id))
    .map((id, sortOrder) => ({ id, name: names.book, createdAt: NEVER_CREATED, sortOrder }));
  const change: Change = {
    books: { put: books },
    people: { put: [...people.values()] },
    records: { remove: strays, put: rehomed },
    settings: { currentBookId },
  };
  return altersBackup(change) || currentBookId !== storedId ? change : null;
}
