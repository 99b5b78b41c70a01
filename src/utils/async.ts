export type Queue = <T>(task: () => Promise<T>) => Promise<T>;

export const ignore = (): void => {};

/** Runs tasks one at a time, in order. A task that fails does not stop the next. */
export function createQueue(): Queue {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(ignore);
    return result;
  };
}

/** Lets the screen draw and answer taps. */
export function breathe(): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, 0));
}

export function orTimeout<T>(work: Promise<T>, milliseconds: number): Promise<T | 'timeout'> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => resolve('timeout'), milliseconds);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Long work awaits this between steps, with the share of it that is done. */
export type OnProgress = (fraction: number) => Promise<void> | void;
