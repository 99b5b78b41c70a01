import { byId } from '../../utils/collections';
import type { Change, Moment } from '../change';
import { readAmount, readItem, type Problems } from '../input';
import type { Named } from '../nameSearch';
import { enlist } from '../people';
import { makeRecord, NO_RETURN } from '../records';
import type { Marks } from '../schemas';
import { isSeason } from '../seasons';
import { must, type Shelf } from '../shelf';
import type { Draft } from './draft';
import { giftsOf } from './gifts';
import { reconcile, rosterFor, type Roster } from './roster';

export type DraftProblems = Problems<'item' | 'amount' | 'name'>;

export function draftProblems(draft: Draft): DraftProblems | null {
  const problems: DraftProblems = { name: draft.ticked.size === 0 ? 'nobodyTicked' : undefined };
  if (draft.mode === 'oneItem') {
    const item = readItem(draft.item);
    const allHaveOwn =
      draft.ticked.size > 0 && [...draft.ticked].every(id => draft.own.get(id)?.item);
    problems.item = item.value === '' && !allHaveOwn ? 'itemRequired' : item.problem;
    problems.amount = readAmount(draft.amount).problem;
  }
  return Object.values(problems).some(Boolean) ? problems : null;
}

function tickedPeople(draft: Draft, roster: Roster): Named[] {
  const added = byId(draft.added);
  return [...draft.ticked].flatMap(id => roster.stored.get(id) ?? added.get(id) ?? []);
}

/** Ticked people who already have a gift in this ledger. */
export function secondGifts(draft: Draft, roster: Roster): Named[] {
  return tickedPeople(draft, roster).filter(person => roster.thisYear.has(person.id));
}

export function isSaved(marks: Marks, draft: Draft): boolean {
  return marks.savedDrafts.some(saved => saved.draftId === draft.id);
}

/** New people, their records and the draft's id, as one change. */
export function saveDraft(shelf: Shelf, typed: Draft, moment: Moment): Change {
  const roster = rosterFor(shelf, typed);
  const draft = reconcile(typed, roster);
  const { bookId } = draft;
  must(shelf.books.has(bookId) && !draftProblems(draft), 'a complete draft');
  const people = tickedPeople(draft, roster);
  const giftOf = giftsOf(draft, roster);
  const details = { ...draft, ...NO_RETURN, memo: '' };
  const records = people.map(({ id: personId }) =>
    makeRecord(
      { id: moment.newId(), bookId, personId, createdAt: moment.now },
      { ...details, ...giftOf(personId) },
      moment.now,
    ),
  );
  const otherBooks = shelf.marks.savedDrafts.filter(saved => saved.bookId !== bookId);
  return {
    people: { put: enlist(shelf, bookId, people, moment) },
    records: { put: records },
    marks: {
      savedDrafts: [...otherBooks, { bookId, draftId: draft.id }],
      remindersOffered: shelf.marks.remindersOffered || isSeason(draft.category),
    },
  };
}

/** Takes back a save, given the shelf from before it. Valid until the data next changes. */
export function undoOfSave(before: Shelf, saved: Change): Change {
  const people = saved.people?.put ?? [];
  return {
    records: { remove: saved.records?.put },
    people: {
      remove: people.filter(person => !before.people.has(person.id)),
      put: people.flatMap(person => before.people.get(person.id) ?? []),
    },
    marks: { savedDrafts: before.marks.savedDrafts },
  };
}
