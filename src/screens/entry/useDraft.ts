import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import type { Draft } from '../../gifts/entry/draft';
import { rosterFor, type Roster } from '../../gifts/entry/roster';
import { must } from '../../gifts/shelf';
import { useAppState, useAppStore, useBook } from '../../hooks/store';
import { selectDraft } from '../../store/entry';

/** Redraws only when a field of the object that `select` returns changes. */
export function useDraft<T extends object>(select: (draft: Draft) => T): T {
  return useAppState(useShallow(state => select(must(selectDraft(state), 'a draft'))));
}

export function useDraftFields<K extends keyof Draft>(...keys: K[]): Pick<Draft, K> {
  return useDraft(
    draft => Object.fromEntries(keys.map(key => [key, draft[key]])) as Pick<Draft, K>,
  );
}

/** For handlers, which need the latest draft and no redraws. */
export function useDraftGetter(): () => Draft {
  const { state } = useAppStore();
  return () => must(selectDraft(state.getState()), 'a draft');
}

export function useRoster(): Roster {
  const book = useBook();
  const scope = useDraftFields('bookId', 'category', 'year', 'direction', 'kind');
  return useMemo(() => rosterFor(book, scope), [book, scope]);
}
