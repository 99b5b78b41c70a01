import { withList, withTypedPerson } from '../gifts/entry/addNames';
import {
  draftText,
  isUnfinished,
  startDraft,
  type Draft,
  type EntryRequest,
} from '../gifts/entry/draft';
import { previewList } from '../gifts/entry/nameList';
import { candidatesFor, reconcile, rosterFor } from '../gifts/entry/roster';
import { isSaved, saveDraft, undoOfSave } from '../gifts/entry/save';
import type { Core } from './core';
import type { State } from './state';

/** Bulk Entry and Copy From Last Year, on the current book's draft. */
export interface EntryActions {
  /** Begins a draft, in place of any other. */
  start(request: EntryRequest): void;
  /**
   * Updates the draft's person ids and names to match the committed data. Removes from `ticked`
   * anyone who no longer exists or, in a `copy` draft, already has a gift in the ledger.
   */
  reconcileDraft(): void;
  edit(update: (draft: Draft) => Draft): void;
  /** Ticks a known person or, without an id, a new one, and clears the name field. */
  addPerson(person: { id?: string; name: string }): void;
  /** Adds the names in the draft's list field. */
  addList(): void;
  /** Resolves to false if the draft was saved already. */
  save(): Promise<boolean>;
}

export const selectDraft = (state: State): Draft | undefined =>
  state.drafts.get(state.shelf.settings.currentBookId);

export function withDraft(core: Core, bookId: string, draft: Draft | null): State['drafts'] {
  const drafts = new Map(core.get().drafts);
  if (draft) {
    drafts.set(bookId, draft);
  } else {
    drafts.delete(bookId);
  }
  return drafts;
}

export function entryActions(core: Core): EntryActions {
  function keep(bookId: string, draft: Draft | null): void {
    const report = (draftAtRisk: boolean): void => {
      if (core.get().draftAtRisk !== draftAtRisk) {
        core.set({ draftAtRisk });
      }
    };
    core.database.keepDraft(bookId, draft && isUnfinished(draft) ? draft : null).then(
      () => report(false),
      () => report(true),
    );
  }

  function replace(draft: Draft): void {
    const bookId = core.get().shelf.settings.currentBookId;
    core.set({ drafts: withDraft(core, bookId, draft), undo: null });
    keep(bookId, draft);
  }

  function edit(update: (draft: Draft) => Draft): void {
    const draft = selectDraft(core.get());
    if (draft) {
      replace({ ...update(draft), edited: true });
    }
  }

  function reconcileDraft(): void {
    const draft = selectDraft(core.get());
    if (!draft) {
      return;
    }
    const reconciledDraft = reconcile(draft, rosterFor(core.get().shelf, draft));
    // Replacing the draft with an equal one would re-render every checklist row.
    if (draftText(reconciledDraft) !== draftText(draft)) {
      replace(reconciledDraft);
    }
  }

  const { newId } = core.services;
  return {
    start: request => replace(startDraft(core.get().shelf, request, core.moment())),
    reconcileDraft,
    edit,
    addPerson: ({ id = newId(), name }) =>
      edit(draft => withTypedPerson(draft, { id, name }, rosterFor(core.get().shelf, draft))),
    addList: () =>
      edit(draft => {
        const roster = rosterFor(core.get().shelf, draft);
        const entries = previewList(draft.listText, candidatesFor(draft.added, roster));
        return entries === 'tooLong' ? draft : withList(draft, entries, roster, newId);
      }),
    async save() {
      const draft = selectDraft(core.get());
      if (!draft) {
        return false;
      }
      const saved = await core.commit(
        (shelf, moment) => (isSaved(shelf.marks, draft) ? null : saveDraft(shelf, draft, moment)),
        {
          alongside: ({ before, change }) => ({
            drafts: withDraft(core, draft.bookId, null),
            ...(change.marks?.remindersOffered !== before.marks.remindersOffered && {
              invitingReminders: true,
            }),
            undo: {
              kind: 'save',
              draft: { ...draft, edited: true },
              count: change.records?.put?.length ?? 0,
              reverse: undoOfSave(before, change),
              edition: core.database.shelf.marks.edition,
            },
          }),
        },
      );
      if (saved) {
        keep(draft.bookId, null);
      }
      return saved;
    },
  };
}
