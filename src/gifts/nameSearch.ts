import { groupInto, remember } from '../utils/collections';
import { nameKeys } from './names';

export interface Named {
  id: string;
  name: string;
}

export const keysOf = remember((person: Named) => nameKeys(person.name));

export interface Matches<T> {
  /** People with this very name. */
  same: T[];
  /** People whose name contains the text. */
  partial: T[];
  /** People whom the text may mean, spelled another way. */
  near: T[];
}

export function searchNames<T extends Named>(people: readonly T[], text: string): Matches<T> {
  const typed = nameKeys(text);
  const matches: Matches<T> = { same: [], partial: [], near: [] };
  for (const person of people) {
    const keys = keysOf(person);
    if (keys.same === typed.same) {
      matches.same.push(person);
    } else if (keys.search.includes(typed.search)) {
      matches.partial.push(person);
    } else if (keys.near.includes(typed.near)) {
      matches.near.push(person);
    }
  }
  return matches;
}

export function indexNames<T extends Named>(
  people: Iterable<T>,
  key: 'same' | 'near',
): Map<string, T[]> {
  return groupInto(people, person => keysOf(person)[key]);
}

/** Whether renaming `person` would newly give them the name of someone else. */
export function isNameTaken(people: readonly Named[], person: Named, name: string): boolean {
  const { same } = searchNames(people, name);
  return same.length > 0 && !same.some(other => other.id === person.id);
}
