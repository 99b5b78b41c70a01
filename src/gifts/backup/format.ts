import type { OnProgress } from '../../utils/async';
import { chunks } from '../../utils/collections';
import { ledgersOf } from '../ledgers';
import type { Book, GiftRecord, Person } from '../schemas';
import { booksInOrder, type Shelf } from '../shelf';

export const BACKUP_FORMAT = 'gift-ledger';
export const BACKUP_VERSION = 1;
/** How many entities are written or checked between two chances for the screen to draw. */
export const STEP = 2000;

export interface Backup {
  books: readonly Book[];
  people: readonly Person[];
  records: readonly GiftRecord[];
}

export function backupOf(shelf: Shelf): Backup {
  const books = booksInOrder(shelf.books);
  const ledgers = books.flatMap(book => ledgersOf(shelf.ledgers, book.id).reverse());
  return {
    books,
    people: [...shelf.people.values()],
    records: ledgers.flatMap(ledger => ledger.records),
  };
}

/** JSON with one entity on each line, so that the file stays readable without the app. */
export async function backupText(
  backup: Backup,
  exportedAt: string,
  onProgress: OnProgress,
): Promise<string> {
  const lines = (entities: readonly object[]): string =>
    entities.map(entity => JSON.stringify(entity)).join(',\n');
  const steps = chunks(backup.records, STEP);
  const records: string[] = [];
  for (const step of steps) {
    records.push(lines(step));
    await onProgress(records.length / steps.length);
  }
  return (
    `{"format":"${BACKUP_FORMAT}","version":${BACKUP_VERSION},"exportedAt":"${exportedAt}",\n` +
    `"books":[\n${lines(backup.books)}\n],\n` +
    `"people":[\n${lines(backup.people)}\n],\n` +
    `"records":[\n${records.join(',\n')}\n]}\n`
  );
}
