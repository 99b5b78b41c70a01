import type { Billing } from '../services/billing';
import { ignore, orTimeout } from '../utils/async';
import type { Core } from './core';

export const STORE_TIMEOUT = 30_000;

export type StoreOutcome = 'unlocked' | 'cancelled' | 'notFound' | 'failed' | 'timeout';

export interface ProActions {
  /** Caches the store's answer. An unreachable store leaves the cached value. */
  check(): Promise<void>;
  buy(): Promise<StoreOutcome>;
  restore(): Promise<StoreOutcome>;
  showSheet(open: boolean): void;
}

export function proActions(core: Core): ProActions {
  const { billing } = core.services;
  let unlockedThisRun = false;

  const cache = (isPro: boolean): Promise<boolean> =>
    core.commit(shelf => (shelf.settings.isPro === isPro ? null : { settings: { isPro } }));

  /** A purchase that completes after the time-out still unlocks Pro. */
  function ask(request: (store: Billing) => Promise<StoreOutcome>): Promise<StoreOutcome> {
    const answer = async (): Promise<StoreOutcome> => {
      const outcome = (await (billing && request(billing).catch(ignore))) ?? 'failed';
      if (outcome === 'unlocked') {
        unlockedThisRun = true;
        await cache(true);
        core.set({ proSheetOpen: false });
      }
      return outcome;
    };
    return orTimeout(answer(), STORE_TIMEOUT);
  }

  return {
    async check() {
      await billing
        ?.getEntitlement()
        .then(entitled => cache(entitled || unlockedThisRun))
        .catch(ignore);
    },
    buy: () =>
      ask(async store => {
        const result = await store.purchasePro();
        return result === 'purchased' ? 'unlocked' : result;
      }),
    restore: () => ask(async store => ((await store.restore()) ? 'unlocked' : 'notFound')),
    showSheet: proSheetOpen => core.set({ proSheetOpen }),
  };
}
