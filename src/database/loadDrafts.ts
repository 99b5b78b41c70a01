import { StoredDraftSchema, type Draft } from '../gifts/entry/draft';
import { isSaved } from '../gifts/entry/save';
import type { Shelf } from '../gifts/shelf';
import type { KeyValueStorage } from '../services/storage';
import { keys } from './keys';
import { parsed, readValue, type StoredValue } from './values';

export interface LoadedDrafts {
  /** By book id. */
  unfinished: Map<string, Draft>;
  /** Books whose stored draft is damaged, or was saved just before a crash. */
  spentBookIds: string[];
  damaged: StoredValue[];
}

export async function loadDrafts(storage: KeyValueStorage, shelf: Shelf): Promise<LoadedDrafts> {
  const loaded: LoadedDrafts = { unfinished: new Map(), spentBookIds: [], damaged: [] };
  for (const bookId of shelf.books.keys()) {
    const value = await readValue(storage, keys.draft(bookId));
    const draft = parsed(StoredDraftSchema, value.json);
    if (draft && !isSaved(shelf.marks, draft)) {
      loaded.unfinished.set(bookId, draft);
    } else if (value.text !== null) {
      loaded.spentBookIds.push(bookId);
      loaded.damaged.push(...(draft ? [] : [value]));
    }
  }
  return loaded;
}
