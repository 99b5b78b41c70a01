import type { Core } from './core';
import { withDraft } from './entry';

export interface UndoActions {
  /** Resolves to false if there is no longer anything to take back. */
  run(): Promise<boolean>;
  dismiss(): void;
}

export function undoActions(core: Core): UndoActions {
  return {
    async run() {
      const { undo } = core.get();
      if (!undo) {
        return false;
      }
      const draft = undo.kind === 'save' ? undo.draft : null;
      if (draft) {
        // Stored first: it counts as saved, and so stays hidden, until the commit says otherwise.
        await core.database.keepDraft(draft.bookId, draft);
      }
      return core.commit(shelf => (shelf.marks.edition === undo.edition ? undo.reverse : null), {
        alongside: () => (draft ? { drafts: withDraft(core, draft.bookId, draft) } : {}),
      });
    },
    dismiss: () => core.set({ undo: null }),
  };
}
