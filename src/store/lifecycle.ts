import { openDatabase, type Opened } from '../database/open';
import { createQueue } from '../utils/async';
import type { Core } from './core';

export interface LifecycleActions {
  /** Loads the book, or tries again to. */
  open(): Promise<void>;
  /** Goes on without the damaged part that the user was shown. */
  setDamageAside(): Promise<void>;
  /** Catches up with the clock and the language after time in the background. */
  refresh(): void;
}

export function lifecycleActions(core: Core): LifecycleActions {
  const enqueue = createQueue();

  function show(opened: Opened): void {
    if (opened.phase === 'ready') {
      const { database, drafts } = opened;
      core.attach(database);
      core.set({ phase: 'ready', damage: null, shelf: database.shelf, drafts });
    } else if (opened.phase === 'damaged') {
      core.set({ phase: 'damaged', damage: opened.damage, shelf: opened.readable });
    } else {
      core.set({ phase: opened.phase });
    }
  }

  const load = (then: (opened: Opened) => Promise<Opened> | Opened): Promise<void> =>
    enqueue(async () => {
      if (core.get().phase !== 'ready') {
        const opened = await openDatabase(
          core.services.storage,
          core.strings.defaultNames,
          core.moment(),
        ).catch((): Opened => ({ phase: 'unreachable' }));
        show(await then(opened));
      }
    });

  return {
    open: () => load(opened => opened),
    // Storage is read once more: a value that has come back must not be set aside.
    setDamageAside: () =>
      load(opened => {
        const shown = new Set(core.get().damage?.keys);
        const wasShown = opened.phase === 'damaged' && opened.damage.keys.every(k => shown.has(k));
        return wasShown ? opened.setAside() : opened;
      }),
    refresh: () => core.set({ today: core.moment().today, language: core.services.language() }),
  };
}
