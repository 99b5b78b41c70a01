import { answers, isUnfinished, type EntryKind } from '../gifts/entry/draft';
import type { Occasion } from '../gifts/schemas';
import { selectDraft } from '../store/entry';
import { go } from './go';
import { useAppStore } from './store';

/** With `anyDraft`, the user has named no season, so an unfinished draft resumes unasked. */
type OpenEntry = (kind: EntryKind, occasion: Occasion, options?: { anyDraft: boolean }) => void;

/** Opens Bulk Entry or Copy From Last Year. It never replaces an unfinished draft. */
export function useOpenEntry(): OpenEntry {
  const { state, actions } = useAppStore();
  return (kind, { category, year }, options) => {
    const request = { kind, category, year };
    const draft = selectDraft(state.getState());
    if (isUnfinished(draft)) {
      actions.entry.reconcileDraft();
      go.entry({
        request,
        opening: options?.anyDraft || answers(draft, request) ? 'resumed' : 'ask',
      });
    } else {
      actions.entry.start(request);
      go.entry({ request, opening: 'fresh' });
    }
  };
}
