import { breathe, type OnProgress } from '../utils/async';
import type { Core } from './core';
import type { Progress } from './state';

/** The bar moves in steps of at least this much, so that drawing it does not slow the work. */
const SMALLEST_STEP = 0.04;

/** Shows the progress of long work, and lets the screen draw as it goes. */
export async function withProgress<T>(
  core: Core,
  task: Progress['task'],
  work: (onProgress: OnProgress) => Promise<T>,
): Promise<T> {
  let shown = 0;
  core.set({ progress: { task, fraction: shown } });
  try {
    await breathe();
    return await work(async fraction => {
      if (fraction - shown >= SMALLEST_STEP) {
        shown = fraction;
        core.set({ progress: { task, fraction } });
        await breathe();
      }
    });
  } finally {
    core.set({ progress: null });
  }
}

/** Reports one of several equal stages as its share of the whole. */
export function stage(onProgress: OnProgress, number: number, of: number): OnProgress {
  return fraction => onProgress((number - 1 + fraction) / of);
}
