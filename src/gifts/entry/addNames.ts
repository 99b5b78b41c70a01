import { readName, type Problem } from '../input';
import { searchNames, type Named } from '../nameSearch';
import { withOwnGifts, withTicks, type Draft } from './draft';
import type { ListEntry } from './nameList';
import { candidatesFor, type Roster } from './roster';

export type NameMeaning =
  | { kind: 'invalid'; problem: Problem }
  | { kind: 'known'; person: Named }
  /** Several people have this name, so the user picks. */
  | { kind: 'shared'; name: string; people: Named[] }
  /** `people` are those whom the name partly or nearly matches. */
  | { kind: 'new'; name: string; people: Named[] };

export function meaningOfName(draft: Draft, roster: Roster): NameMeaning {
  const { value: name, problem } = readName(draft.nameText);
  if (problem) {
    return { kind: 'invalid', problem };
  }
  const { same, partial, near } = searchNames(candidatesFor(draft.added, roster), name);
  if (same.length > 1) {
    return { kind: 'shared', name, people: same };
  }
  return same[0]
    ? { kind: 'known', person: same[0] }
    : { kind: 'new', name, people: [...partial, ...near] };
}

/** Puts people at the top of the checklist, in the order given, and ticks them. */
function withPeople(draft: Draft, people: readonly Named[], roster: Roster): Draft {
  const ids = new Set(people.map(person => person.id));
  const added = [
    ...people.map(({ id, name }) => ({ id, name })),
    ...draft.added.filter(person => !ids.has(person.id)),
  ];
  return withTicks(
    { ...draft, added },
    [...ids].filter(id => !roster.isLocked(id)),
    true,
  );
}

export function withTypedPerson(draft: Draft, person: Named, roster: Roster): Draft {
  return withPeople({ ...draft, nameText: '' }, [person], roster);
}

/** Adds a list's usable entries. The unusable ones stay in the list's field, to be corrected. */
export function withList(
  draft: Draft,
  entries: readonly ListEntry[],
  roster: Roster,
  newId: () => string,
): Draft {
  const usable = entries.flatMap(entry =>
    entry.status === 'new' || entry.status === 'known'
      ? [{ ...entry, id: entry.status === 'known' ? entry.id : newId() }]
      : [],
  );
  const unusable = entries.filter(entry => entry.status === 'unusable');
  const headings = unusable.length > 0 ? entries.filter(entry => entry.status === 'heading') : [];
  const listText = [...headings.slice(0, 1), ...unusable].map(entry => entry.source).join('\n');
  return withOwnGifts(
    withPeople({ ...draft, listText }, usable, roster),
    usable.map(({ id, gift }) => [id, { ...draft.own.get(id), ...gift }]),
  );
}
