import { COLLECTIONS, type Collection } from '../gifts/change';
import type { KeyValueStorage } from '../services/storage';
import { EMPTY_ROOT, PageSchema, type PageRef, type Root } from './format';
import { keys } from './keys';
import { parsed, readValue } from './values';

/** Deleting a book frees pages in the middle; the search ends after this many in a row. */
const LONGEST_GAP = 128;

async function probePage(
  storage: KeyValueStorage,
  name: Collection,
  number: number,
): Promise<PageRef> {
  const values = await Promise.all(
    [1, 2].map(version => readValue(storage, keys.page(name, number, version))),
  );
  const [latest] = values
    .flatMap(value => parsed(PageSchema, value.json) ?? [])
    .sort((a, b) => b.version - a.version);
  if (latest) {
    return [latest.version, latest.items.length];
  }
  return values.every(value => value.text === null) ? 'free' : 'aside';
}

/** Tells a first launch from a book that has lost both copies of its root. */
export async function hasPages(storage: KeyValueStorage): Promise<boolean> {
  const firsts = await Promise.all([
    probePage(storage, 'people', 0),
    probePage(storage, 'records', 0),
  ]);
  return firsts.some(ref => ref !== 'free');
}

/** Finds the pages by their keys when neither copy of the root can be read. Settings start anew. */
export async function rebuildRoot(storage: KeyValueStorage): Promise<Root> {
  const pages = { ...EMPTY_ROOT.pages };
  for (const name of COLLECTIONS) {
    const refs: PageRef[] = [];
    for (let gap = 0; gap < LONGEST_GAP;) {
      const ref = await probePage(storage, name, refs.length);
      refs.push(ref);
      gap = Array.isArray(ref) ? 0 : gap + 1;
    }
    pages[name] = refs.slice(0, refs.map(ref => ref !== 'free').lastIndexOf(true) + 1);
  }
  return { ...EMPTY_ROOT, pages };
}
