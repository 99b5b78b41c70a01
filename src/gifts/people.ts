import type { Change, Moment } from './change';
import type { Ledgers } from './ledgers';
import { isNameTaken, type Named } from './nameSearch';
import { renamed } from './placeholders';
import type { Person } from './schemas';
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

export function hasRecords(ledgers: Ledgers, personId: string): boolean {
  return [...ledgers.values()].some(ledger =>
    ledger.records.some(record => record.personId === personId),
  );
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
  must(!hasRecords(shelf.ledgers, id), 'a person without records');
  return {
    people: { remove: [person] },
    merges: { remove: mergesInto(shelf, 'person', [person]) },
  };
}
