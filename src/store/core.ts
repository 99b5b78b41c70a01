import { createStore, type StoreApi } from 'zustand/vanilla';
import { stringsFor, type Strings } from '../constants/strings';
import type { Committed, Database } from '../database/Database';
import { altersBackup, type Change, type Moment } from '../gifts/change';
import { EMPTY_SHELF, must, type Shelf } from '../gifts/shelf';
import type { Services } from '../services';
import type { OnProgress } from '../utils/async';
import { localDate } from '../utils/dates';
import type { State } from './state';

/** What every group of actions works with. */
export class Core {
  readonly state: StoreApi<State>;
  private opened: Database | null = null;

  constructor(readonly services: Services) {
    this.state = createStore<State>(() => ({
      phase: 'loading',
      damage: null,
      shelf: EMPTY_SHELF,
      drafts: new Map(),
      draftAtRisk: false,
      undo: null,
      today: localDate(services.now()),
      language: services.language(),
      progress: null,
      importing: null,
      proSheetOpen: false,
      invitingReminders: false,
      notificationsDenied: false,
    }));
  }

  get database(): Database {
    return must(this.opened, 'an open database');
  }

  get strings(): Strings {
    return stringsFor(this.get().language);
  }

  attach(database: Database): void {
    this.opened = database;
  }

  get(): State {
    return this.state.getState();
  }

  set(partial: Partial<State>): void {
    this.state.setState(partial);
  }

  moment(): Moment {
    const now = this.services.now();
    return { now: now.toISOString(), today: localDate(now), newId: this.services.newId };
  }

  /** The one way that data changes. The state follows only a commit that succeeded. */
  async commit(
    rule: (shelf: Shelf, moment: Moment) => Change | null,
    options: { onProgress?: OnProgress; alongside?(committed: Committed): Partial<State> } = {},
  ): Promise<boolean> {
    const { database } = this;
    const committed = await database.commit(
      shelf => rule(shelf, this.moment()),
      options.onProgress,
    );
    if (committed) {
      const { change } = committed;
      const endsUndo = altersBackup(change) || change.settings?.currentBookId !== undefined;
      this.set({
        shelf: database.shelf,
        ...(endsUndo && { undo: null }),
        ...options.alongside?.(committed),
      });
    }
    return committed !== null;
  }
}
