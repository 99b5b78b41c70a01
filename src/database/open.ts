import { startShelf } from '../gifts/books';
import type { Change, Moment } from '../gifts/change';
import type { Draft } from '../gifts/entry/draft';
import { isPlaceholder, mendLinks, type PlaceholderNames } from '../gifts/placeholders';
import { applyChange, EMPTY_SHELF, type Shelf } from '../gifts/shelf';
import type { KeyValueStorage } from '../services/storage';
import { ignore } from '../utils/async';
import { Database } from './Database';
import { keys } from './keys';
import { loadDrafts } from './loadDrafts';
import { loadPages } from './loadPages';
import { loadRoot } from './loadRoot';

export interface Damage {
  keys: string[];
  lost: { books: number; people: number; records: number; drafts: number };
}

export interface Ready {
  phase: 'ready';
  database: Database;
  drafts: ReadonlyMap<string, Draft>;
}

export interface Damaged {
  phase: 'damaged';
  damage: Damage;
  /** What can be read, with placeholders for the people and books that cannot. */
  readable: Shelf;
  /** Goes on without the damaged part. Until this is called, nothing is written. */
  setAside(): Promise<Ready>;
}

export type Opened = Ready | Damaged | { phase: 'newer' | 'unreachable' };

export async function openDatabase(
  storage: KeyValueStorage,
  names: PlaceholderNames & { starterBook: string },
  moment: Moment,
): Promise<Opened> {
  const head = await loadRoot(storage);
  if (typeof head === 'string') {
    return { phase: head };
  }
  const { pages, settings, marks } = head.root;
  const loaded = await Promise.all([
    loadPages(storage, 'books', pages.books),
    loadPages(storage, 'people', pages.people),
    loadPages(storage, 'records', pages.records),
    loadPages(storage, 'merges', pages.merges),
  ]);
  const [books, people, records, merges] = loaded;
  const currentBookId = settings.currentBookId || moment.newId();
  const database = new Database(storage, {
    rootText: head.rootText,
    unlevel: head.unlevel,
    leftovers: head.leftovers,
    collections: {
      books: books.collection,
      people: people.collection,
      records: records.collection,
      merges: merges.collection,
    },
    shelf: applyChange(EMPTY_SHELF, {
      books: { put: books.sound },
      people: { put: people.sound },
      records: { put: records.sound },
      merges: { put: merges.sound },
      settings: { ...settings, currentBookId },
      marks,
    }),
  });
  if (head.isFirstLaunch) {
    await database.commit(() => startShelf(names.starterBook, moment));
    return { phase: 'ready', database, drafts: new Map() };
  }

  const salvage: Change = {
    books: { put: books.salvaged },
    people: { put: people.salvaged },
    records: { put: records.salvaged },
    merges: { put: merges.salvaged },
  };
  const salvaged = applyChange(database.shelf, salvage);
  const mending = mendLinks(salvaged, names);
  const readable = applyChange(salvaged, mending ?? {});
  const drafts = await loadDrafts(storage, readable);
  const rewritten = [...head.damaged, ...drafts.damaged];
  const damage: Damage = {
    keys: [...rewritten.map(value => value.key), ...loaded.flatMap(one => one.damagedKeys)].sort(),
    lost: {
      books: Math.max(books.lost, mending?.books?.put?.length ?? 0),
      people: Math.max(people.lost, mending?.people?.put?.filter(isPlaceholder).length ?? 0),
      records: records.lost,
      drafts: drafts.damaged.length,
    },
  };

  function ready(): Ready {
    void database.settle();
    drafts.spentBookIds.forEach(bookId => database.keepDraft(bookId, null).catch(ignore));
    return { phase: 'ready', database, drafts: drafts.unfinished };
  }

  /** Damaged pages stay where they are, and their keys are never used again. */
  async function setAside(): Promise<Ready> {
    for (const { key, text } of rewritten) {
      if (typeof text === 'string') {
        await storage.setItem(keys.aside(key), text);
      }
    }
    await database.commit(() => salvage);
    await database.commit(() => mending);
    return ready();
  }

  const isSound = damage.keys.length === 0 && !mending;
  return isSound ? ready() : { phase: 'damaged', damage, readable, setAside };
}
