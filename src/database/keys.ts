import type { Collection } from '../gifts/change';

/** Every storage key. Storage cannot list its keys, so all of them are predictable. */
export const keys = {
  root: 'root',
  mirror: 'root.mirror',
  /** Lists the keys that the commit under way may leave behind. */
  journal: 'journal',
  /** Successive versions of a page alternate between two keys. */
  page: (collection: Collection, number: number, version: number): string =>
    `${collection}.${number}.${version % 2 === 1 ? 'a' : 'b'}`,
  draft: (bookId: string): string => `draft.${bookId}`,
  /** Keeps a damaged value whose own key has to be used again. */
  aside: (key: string): string => `aside.${key}`,
} as const;
