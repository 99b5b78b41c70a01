import { hasPro } from '../gifts/pro';
import { useActions, useAppState } from './store';

export function useHasPro(): boolean {
  return useAppState(state => hasPro(state.shelf));
}

/** Runs a Pro feature or, in the free tier, opens the purchase sheet. */
export function useProGate(): (feature: () => unknown) => void {
  const isPro = useHasPro();
  const { pro } = useActions();
  return feature => (isPro ? feature() : pro.showSheet(true));
}
