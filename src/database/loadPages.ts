import type { Collection, Entities } from '../gifts/change';
import type { KeyValueStorage } from '../services/storage';
import { ENTITY_SCHEMAS, PageSchema, type PageRef } from './format';
import { keys } from './keys';
import { PagedCollection } from './PagedCollection';
import { parsed, readValue } from './values';

export interface LoadedCollection<C extends Collection> {
  /** With its damaged pages marked as set aside. */
  collection: PagedCollection<C>;
  /** The entities of the sound pages. */
  sound: Entities[C][];
  /** The entities of the damaged pages that could still be read. */
  salvaged: Entities[C][];
  damagedKeys: string[];
  lost: number;
}

export async function loadPages<C extends Collection>(
  storage: KeyValueStorage,
  name: C,
  storedRefs: readonly PageRef[],
): Promise<LoadedCollection<C>> {
  const refs = [...storedRefs];
  const salvaged: Entities[C][][] = [];
  const damagedKeys: string[] = [];
  let lost = 0;

  async function loadPage(ref: PageRef, number: number): Promise<Entities[C][]> {
    if (!Array.isArray(ref)) {
      return [];
    }
    const [version, count] = ref;
    const key = keys.page(name, number, version);
    const page = parsed(PageSchema, (await readValue(storage, key)).json);
    const valid = (page?.version === version ? page.items : [])
      .map(item => parsed(ENTITY_SCHEMAS[name], item))
      .filter(entity => entity !== undefined);
    if (valid.length === count) {
      return valid;
    }
    refs[number] = 'aside';
    salvaged[number] = valid;
    damagedKeys.push(key);
    lost += Math.max(0, count - valid.length);
    return [];
  }

  const pages = await Promise.all(storedRefs.map(loadPage));
  const none: Entities[C][] = [];
  return {
    collection: new PagedCollection(name, refs, pages),
    sound: none.concat(...pages),
    salvaged: salvaged.flatMap(page => page),
    damagedKeys,
    lost,
  };
}
