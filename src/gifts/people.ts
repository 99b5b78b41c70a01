import type { Change, Moment } from './change';
import { olderFirst, type Ledgers } from './ledgers';
import { isNameTaken, type Named } from './nameSearch';
import { renamed } from './placeholders';
import type { GiftRecord, Person } from './schemas';
import { mergesInto, must, peopleOf, type Shelf } from './shelf';

/** What to store so that these people can have records: the new ones made, the archived restored. */
export function enlist(
  shelf: Shelf,
  bookId: string,
  people: readonly Named[],
  moment: Moment,
): Person[] {
  return people.flatMap(({ id, name }) => {
    const known = shelf.people.get(id);
    if (!known) {
      return [{ id, bookId, name, archived: false, createdAt: moment.now }];
    }
    return known.archived ? [{ ...known, archived: false }] : [];
  });
}

export function recordsOf(ledgers: Ledgers, personId: string): GiftRecord[] {
  return [...ledgers.values()].flatMap(ledger =>
    ledger.records.filter(record => record.personId === personId),
  );
}

/** Tells apart people who share a name. */
export function latestRecord(ledgers: Ledgers, personId: string): GiftRecord | undefined {
  return recordsOf(ledgers, personId).sort(olderFirst).at(-1);
}

export function renamePerson(shelf: Shelf, id: string, name: string, moment: Moment): Change {
  const person = must(shelf.people.get(id), 'the person');
  must(!isNameTaken(peopleOf(shelf.people, person.bookId), person, name), 'a free name');
  return { people: { put: [renamed(person, name, moment)] } };
}

export function archivePerson(shelf: Shelf, id: string, archived: boolean): Change {
  return { people: { put: [{ ...must(shelf.people.get(id), 'the person'), archived }] } };
}

export function deletePerson(shelf: Shelf, id: string): Change {
  const person = must(shelf.people.get(id), 'the person');
  must(recordsOf(shelf.ledgers, id).length === 0, 'a person without records');
  return {
    people: { remove: [person] },
    merges: { remove: mergesInto(shelf, 'person', [person]) },
  };
}
