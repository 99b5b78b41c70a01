export interface Mailbox<Item> {
  /** Does nothing if `key` has been posted before. */
  post(key: string, item: Item): void;
  /** Returns a function that stops listening. */
  listen(listener: (item: Item) => void): () => void;
}

/** Holds what the system reports before the app listens, and drops what it reports twice. */
export function createMailbox<Item>(): Mailbox<Item> {
  const seen = new Set<string>();
  const waiting: Item[] = [];
  const listeners = new Set<(item: Item) => void>();

  function deliver(): void {
    if (listeners.size > 0) {
      waiting.splice(0).forEach(item => listeners.forEach(listener => listener(item)));
    }
  }

  return {
    post(key, item) {
      if (!seen.has(key)) {
        seen.add(key);
        waiting.push(item);
        deliver();
      }
    },
    listen(listener) {
      listeners.add(listener);
      deliver();
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
