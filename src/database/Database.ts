import type { Change } from '../gifts/change';
import { draftText, type Draft } from '../gifts/entry/draft';
import { applyChange, type Shelf } from '../gifts/shelf';
import type { KeyValueStorage } from '../services/storage';
import { createQueue, ignore, type OnProgress } from '../utils/async';
import { MOST_DRAFT_CHARACTERS, STORED_FORMAT, type Root } from './format';
import { keys } from './keys';
import type { Collections } from './PagedCollection';

export type Rule = (shelf: Shelf) => Change | null;

export interface Committed {
  before: Shelf;
  change: Change;
}

/** What loading found in storage. */
export interface Snapshot {
  shelf: Shelf;
  collections: Collections;
  rootText: string | null;
  /** The root's keys that may not hold `rootText`. */
  unlevel: string[];
  /** Keys that may hold something that the root does not name. */
  leftovers: string[];
}

/**
 * A commit writes new pages beside the old ones, and then the root, whose one write makes all of
 * it true. Every storage call goes through one queue.
 */
export class Database {
  private readonly enqueue = createQueue();
  private readonly waitingDrafts = new Map<string, { draft: Draft | null; done: Promise<void> }>();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly state: Snapshot,
  ) {}

  get shelf(): Shelf {
    return this.state.shelf;
  }

  /** Runs `rule` on the latest shelf. Resolves to null if the rule changes nothing. */
  commit(rule: Rule, onProgress?: OnProgress): Promise<Committed | null> {
    const committed = this.enqueue(async () => {
      const before = this.state.shelf;
      const change = rule(before);
      if (!change) {
        return null;
      }
      await this.write(change, onProgress);
      return { before, change };
    });
    void this.settle();
    return committed;
  }

  /** Waits for the work under way, then mirrors the root and removes leftovers if it can. */
  settle(): Promise<void> {
    return this.enqueue(async () => {
      await this.levelRoots();
      await this.sweep();
    }).catch(ignore);
  }

  /** Stores a book's draft, or with null removes it. Of several waiting, the last is written. */
  keepDraft(bookId: string, draft: Draft | null): Promise<void> {
    const done =
      this.waitingDrafts.get(bookId)?.done ?? this.enqueue(() => this.writeDraft(bookId));
    this.waitingDrafts.set(bookId, { draft, done });
    return done;
  }

  private async writeDraft(bookId: string): Promise<void> {
    const draft = this.waitingDrafts.get(bookId)?.draft;
    this.waitingDrafts.delete(bookId);
    const text = draft && this.shelf.books.has(bookId) ? draftText(draft) : null;
    if (text !== null && text.length > MOST_DRAFT_CHARACTERS) {
      throw new Error('The draft is too large to store');
    }
    await this.put(keys.draft(bookId), text);
  }

  private async write(change: Change, onProgress?: OnProgress): Promise<void> {
    const { state, storage } = this;
    // A lagging mirror names the very keys that this commit is about to write.
    await this.levelRoots();

    const shelf = applyChange(state.shelf, change);
    const books = state.collections.books.plan(change.books);
    const people = state.collections.people.plan(change.people);
    const records = state.collections.records.plan(change.records);
    const merges = state.collections.merges.plan(change.merges);
    const plans = [books, people, records, merges];

    const atRisk = [
      ...plans.flatMap(plan => plan.keysAtRisk),
      ...(change.books?.remove ?? []).map(book => keys.draft(book.id)),
    ];
    if (atRisk.length > 0) {
      state.leftovers = [...new Set([...state.leftovers, ...atRisk])];
      await storage.setItem(keys.journal, JSON.stringify(state.leftovers));
    }
    const writes = plans.flatMap(plan => plan.writes);
    for (const [index, { key, text }] of writes.entries()) {
      await storage.setItem(key, text());
      await onProgress?.((index + 1) / writes.length);
    }
    await this.writeRoot({
      format: STORED_FORMAT,
      pages: { books: books.refs, people: people.refs, records: records.refs, merges: merges.refs },
      settings: shelf.settings,
      marks: shelf.marks,
    });
    plans.forEach(plan => plan.adopt());
    state.shelf = shelf;
  }

  private async writeRoot(root: Root): Promise<void> {
    const text = JSON.stringify(root);
    try {
      await this.storage.setItem(keys.root, text);
    } catch (error) {
      // A write can land and still report failure, so the old root is put back.
      this.state.unlevel = [keys.root];
      await this.levelRoots().catch(ignore);
      throw error;
    }
    this.state.rootText = text;
    this.state.unlevel = [keys.mirror];
  }

  private async levelRoots(): Promise<void> {
    for (const key of this.state.unlevel) {
      // Reading first spares a write that a full disk would refuse.
      if ((await this.storage.getItem(key).catch(ignore)) !== this.state.rootText) {
        await this.put(key, this.state.rootText);
      }
    }
    this.state.unlevel = [];
  }

  /** Safe only while both copies of the root are level. */
  private async sweep(): Promise<void> {
    const { collections, leftovers, shelf } = this.state;
    if (leftovers.length === 0) {
      return;
    }
    const live = new Set([
      keys.root,
      keys.mirror,
      ...Object.values(collections).flatMap(collection => collection.liveKeys()),
      ...[...shelf.books.keys()].map(keys.draft),
    ]);
    for (const key of [...leftovers.filter(leftover => !live.has(leftover)), keys.journal]) {
      await this.storage.removeItem(key);
    }
    this.state.leftovers = [];
  }

  private put(key: string, text: string | null): Promise<void> {
    return text === null ? this.storage.removeItem(key) : this.storage.setItem(key, text);
  }
}
