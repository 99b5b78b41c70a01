import { groupInto } from '../../utils/collections';
import { indexNames, keysOf } from '../nameSearch';
import { isPlaceholder } from '../placeholders';
import { mergeId, type Book, type Person } from '../schemas';
import { peopleOf, type Shelf } from '../shelf';
import type { Backup } from './format';
import { emptyPlacement, placeKnown, type Placement } from './placeBooks';

/** Places the people whom the device knows by id or by an earlier merge, and returns the rest. */
function placeFamiliar(shelf: Shelf, people: Person[], placement: Placement<Person>): Person[] {
  return people.filter(person => {
    const known = shelf.people.get(person.id);
    const remembered = shelf.people.get(shelf.merges.get(mergeId('person', person.id))?.into ?? '');
    if (known) {
      placeKnown(placement, known, { ...person, bookId: known.bookId });
    } else if (remembered) {
      placement.targets.set(person.id, remembered);
    }
    return !known && !remembered;
  });
}

export function placePeople(
  shelf: Shelf,
  backup: Backup,
  books: ReadonlyMap<string, Book>,
): Placement<Person> {
  const placement = emptyPlacement<Person>();
  const byBook = groupInto(backup.people, person => person.bookId);
  // Books that stay themselves go first, so that merged ones meet all of their people.
  const routes = [...books]
    .map(([fileId, { id: bookId }]) => ({ fileId, bookId, merging: fileId !== bookId }))
    .sort((a, b) => Number(a.merging) - Number(b.merging));

  for (const { fileId, bookId, merging } of routes) {
    const people = byBook.get(fileId) ?? [];
    const strangers = placeFamiliar(shelf, people, placement);
    // Two people of one book in the file never become one person.
    const taken = new Set(people.map(person => placement.targets.get(person.id)?.id));
    const residents = merging ? [...peopleOf(shelf.people, bookId), ...placement.put] : [];
    const namesakes = indexNames(
      residents.filter(one => one.bookId === bookId && !taken.has(one.id) && !isPlaceholder(one)),
      'same',
    );
    for (const person of strangers) {
      const matches = isPlaceholder(person) ? [] : (namesakes.get(keysOf(person).same) ?? []);
      // With several namesakes any choice would be a guess, so the person stays separate.
      const match = matches.length === 1 ? matches.pop() : undefined;
      const target = match ?? { ...person, bookId };
      placement.targets.set(person.id, target);
      if (match) {
        placement.merges.push({ id: mergeId('person', person.id), kind: 'person', into: match.id });
      } else {
        placement.put.push(target);
      }
    }
  }
  return placement;
}
