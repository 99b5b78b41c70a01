import { giftsGiven, ledgerOf } from '../ledgers';
import { indexNames, keysOf, type Named } from '../nameSearch';
import type { Holdings } from '../offers';
import type { GiftRecord, Person } from '../schemas';
import { isSeason, yearBefore } from '../seasons';
import { peopleOf } from '../shelf';
import type { Draft } from './draft';

export type RosterScope = Pick<Draft, 'bookId' | 'category' | 'year' | 'direction' | 'kind'>;

/** What the book knows about the people whom a draft may name. */
export interface Roster {
  /** The book's people, archived ones included. */
  people: readonly Person[];
  stored: ReadonlyMap<string, Person>;
  lastYear: ReadonlyMap<string, GiftRecord>;
  thisYear: ReadonlyMap<string, GiftRecord>;
  /** Copy From Last Year gives nobody a second gift. */
  isLocked(personId: string): boolean;
}

export function rosterFor({ ledgers, people }: Holdings, scope: RosterScope): Roster {
  const giving = scope.direction === 'given';
  const none = new Map<string, GiftRecord>();
  const thisYear = giving ? giftsGiven(ledgerOf(ledgers, scope.bookId, scope)) : none;
  return {
    people: peopleOf(people, scope.bookId),
    stored: people,
    lastYear:
      giving && isSeason(scope.category)
        ? giftsGiven(ledgerOf(ledgers, scope.bookId, yearBefore(scope)))
        : none,
    thisYear,
    isLocked: id => scope.kind === 'copy' && thisYear.has(id),
  };
}

/** Everyone whom a typed name can mean: the draft's new people, then the book's. */
export function candidatesFor(added: Draft['added'], roster: Roster): Named[] {
  return [...added.filter(person => !roster.stored.has(person.id)), ...roster.people];
}

/**
 * Brings a draft up to date with a book that changed while it lay unfinished: someone it meant
 * to create may exist by now, and someone it ticked may be gone or, in Copy, already given.
 */
export function reconcile(draft: Draft, roster: Roster): Draft {
  if (draft.added.length === 0 && draft.ticked.size === 0) {
    return draft;
  }
  const wanted = new Set(draft.added.map(person => keysOf(person).same));
  const namesakes = indexNames(
    roster.people.filter(person => wanted.has(keysOf(person).same)),
    'same',
  );
  const current = new Map<string, Named>(
    draft.added.map(person => {
      const { id, name } =
        roster.stored.get(person.id) ?? namesakes.get(keysOf(person).same)?.[0] ?? person;
      return [person.id, { id, name }];
    }),
  );
  const idOf = (id: string): string => current.get(id)?.id ?? id;
  const ticked = [...draft.ticked].filter(id => current.has(id) || roster.stored.has(id)).map(idOf);
  return {
    ...draft,
    added: [...new Map([...current.values()].map(person => [person.id, person])).values()],
    ticked: new Set(ticked.filter(id => !roster.isLocked(id))),
    own: new Map([...draft.own].map(([id, gift]) => [idOf(id), gift])),
  };
}
