import type { KeyValueStorage } from '../services/storage';
import type { Snapshot } from './Database';
import { EMPTY_ROOT, JournalSchema, NewerRootSchema, RootSchema, type Root } from './format';
import { keys } from './keys';
import { hasPages, rebuildRoot } from './rebuildRoot';
import { parsed, readValue, type StoredValue } from './values';

export interface LoadedRoot extends Pick<Snapshot, 'rootText' | 'unlevel' | 'leftovers'> {
  root: Root;
  isFirstLaunch: boolean;
  damaged: StoredValue[];
}

export async function loadRoot(
  storage: KeyValueStorage,
): Promise<LoadedRoot | 'newer' | 'unreachable'> {
  const [main, mirror, journal] = await Promise.all([
    readValue(storage, keys.root),
    readValue(storage, keys.mirror),
    readValue(storage, keys.journal),
  ]);
  const copies = [main, mirror].map(value => ({ ...value, root: parsed(RootSchema, value.json) }));
  if ([main, mirror, journal].every(value => value.text === undefined)) {
    return 'unreachable';
  }
  if (copies.some(copy => parsed(NewerRootSchema, copy.json))) {
    return 'newer';
  }
  const good = copies.find(copy => copy.root);
  const rootText = good?.text ?? null;
  const isFirstLaunch = copies.every(copy => copy.text === null) && !(await hasPages(storage));
  // The mirror is written after the root, so a crash can leave it missing.
  const isSound = (copy: (typeof copies)[number]): boolean =>
    isFirstLaunch || copy.root !== undefined || (copy.key === keys.mirror && copy.text === null);
  return {
    root: good?.root ?? (isFirstLaunch ? EMPTY_ROOT : await rebuildRoot(storage)),
    rootText,
    isFirstLaunch,
    damaged: copies.filter(copy => !isSound(copy)),
    unlevel: copies.filter(copy => good && copy.text !== rootText).map(copy => copy.key),
    leftovers: parsed(JournalSchema, journal.json) ?? [],
  };
}
