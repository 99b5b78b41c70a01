import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';
import { stringsFor, type Strings } from '../constants/strings';
import type { Holdings } from '../gifts/offers';
import { must } from '../gifts/shelf';
import type { Services } from '../services';
import type { Actions, AppStore } from '../store';
import type { State } from '../store/state';

export const StoreContext = createContext<AppStore | null>(null);

export function useAppStore(): AppStore {
  return must(useContext(StoreContext), 'a store');
}

export function useAppState<T>(select: (state: State) => T): T {
  return useStore(useAppStore().state, select);
}

export function useActions(): Actions {
  return useAppStore().actions;
}

export function useServices(): Services {
  return useAppStore().services;
}

export function useStrings(): Strings {
  return stringsFor(useAppState(state => state.language));
}

export function useToday(): string {
  return useAppState(state => state.today);
}

/** The current book's id with the data. It keeps its identity while only settings change. */
export function useBook(): Holdings & { bookId: string } {
  const ledgers = useAppState(state => state.shelf.ledgers);
  const people = useAppState(state => state.shelf.people);
  const bookId = useAppState(state => state.shelf.settings.currentBookId);
  return useMemo(() => ({ ledgers, people, bookId }), [ledgers, people, bookId]);
}
