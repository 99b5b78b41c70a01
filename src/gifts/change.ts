import type { Book, GiftRecord, Marks, Merge, Person, Settings } from './schemas';

export interface Entities {
  books: Book;
  people: Person;
  records: GiftRecord;
  merges: Merge;
}

export const COLLECTIONS = ['books', 'people', 'records', 'merges'] as const;
export type Collection = (typeof COLLECTIONS)[number];

/** Removals come first. A put replaces the entity with its id in place, or else appends. */
export interface Edit<T> {
  put?: readonly T[];
  remove?: readonly T[];
}

/** What a rule returns and the database commits, whole or not at all. */
export type Change = { [C in Collection]?: Edit<Entities[C]> } & {
  settings?: Partial<Settings>;
  marks?: Partial<Marks>;
};

/** The time and fresh ids, which the rules are handed. */
export interface Moment {
  /** An ISO timestamp. */
  now: string;
  /** The local date. */
  today: string;
  newId(): string;
}

export function hasEdits<T>(edit: Edit<T> | undefined): edit is Edit<T> {
  return Boolean(edit?.put?.length || edit?.remove?.length);
}

/** Whether a backup made before the change differs from one made after. */
export function altersBackup(change: Change): boolean {
  return hasEdits(change.books) || hasEdits(change.people) || hasEdits(change.records);
}

export function applyEdit<T extends { id: string }>(
  entities: ReadonlyMap<string, T>,
  edit: Edit<T> | undefined,
): ReadonlyMap<string, T> {
  if (!hasEdits(edit)) {
    return entities;
  }
  const edited = new Map(entities);
  edit.remove?.forEach(entity => edited.delete(entity.id));
  edit.put?.forEach(entity => edited.set(entity.id, entity));
  return edited;
}
