import { byId, sameFields } from '../../utils/collections';
import { altersBackup, type Change } from '../change';
import { allRecords } from '../ledgers';
import type { GiftRecord } from '../schemas';
import { mergesInto, must, type Shelf } from '../shelf';
import type { Backup } from './format';
import { placeBooks } from './placeBooks';
import { placePeople } from './placePeople';

export interface Tally {
  added: number;
  merged: number;
  skipped: number;
}

export interface ImportReport extends Record<keyof Backup, Tally> {
  /** Skipped entities whose content differs from the device's. */
  differing: number;
  /** The free tier's merge of other books into the current one, by name. */
  merging: { books: string[]; into: string } | null;
}

export interface ImportPlan {
  /** Null when the file adds nothing. */
  change: Change | null;
  report: ImportReport;
}

function tally(all: readonly unknown[], put: unknown[], merges: unknown[] = []): Tally {
  return {
    added: put.length,
    merged: merges.length,
    skipped: all.length - put.length - merges.length,
  };
}

/** Adds what the device lacks. It changes nothing that the device has, placeholders aside. */
export function planImport(
  shelf: Shelf,
  backup: Backup,
  hasDraft: (bookId: string) => boolean,
): ImportPlan {
  const current = must(shelf.books.get(shelf.settings.currentBookId), 'the current book');
  const books = placeBooks(shelf, backup, current, hasDraft);
  const people = placePeople(shelf, backup, books.targets);

  const known = byId(allRecords(shelf.ledgers));
  const records: GiftRecord[] = [];
  let differing = books.differing + people.differing;
  for (const incoming of backup.records) {
    const { id: personId, bookId } = must(people.targets.get(incoming.personId), 'the person');
    const record = { ...incoming, bookId, personId };
    const twin = known.get(record.id);
    if (!twin) {
      records.push(record);
    } else if (!sameFields(twin, record)) {
      differing += 1;
    }
  }

  const replaced = books.replaced ? [books.replaced] : [];
  const merges = [...books.merges, ...people.merges];
  const change: Change = {
    books: { put: books.put, remove: replaced },
    people: { put: people.put },
    records: { put: records },
    merges: { put: merges, remove: mergesInto(shelf, 'book', replaced) },
    settings: books.current === current ? undefined : { currentBookId: books.current.id },
  };
  return {
    change: altersBackup(change) || merges.length > 0 ? change : null,
    report: {
      books: tally(backup.books, books.put, books.merges),
      people: tally(backup.people, people.put, people.merges),
      records: tally(backup.records, records),
      differing,
      merging:
        books.merged.length > 0
          ? { books: books.merged.map(book => book.name), into: books.current.name }
          : null,
    },
  };
}
