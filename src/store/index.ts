import type { StoreApi } from 'zustand/vanilla';
import type { Services } from '../services';
import { ignore } from '../utils/async';
import { bookActions, type BookActions } from './books';
import { Core } from './core';
import { entryActions, type EntryActions } from './entry';
import { exportActions, type ExportActions } from './exports';
import { importActions, type ImportActions } from './imports';
import { lifecycleActions, type LifecycleActions } from './lifecycle';
import { peopleActions, type PeopleActions } from './people';
import { proActions, type ProActions } from './pro';
import { recordActions, type RecordActions } from './records';
import { reminderActions, type ReminderActions } from './reminders';
import type { State } from './state';
import { undoActions, type UndoActions } from './undo';

export interface Actions {
  lifecycle: LifecycleActions;
  entry: EntryActions;
  undo: UndoActions;
  records: RecordActions;
  people: PeopleActions;
  books: BookActions;
  exports: ExportActions;
  imports: ImportActions;
  pro: ProActions;
  reminders: ReminderActions;
}

export interface AppStore {
  state: StoreApi<State>;
  actions: Actions;
  services: Services;
  /** Call at launch and on each return to the foreground. */
  wake(): Promise<void>;
}

export function createAppStore(services: Services): AppStore {
  const core = new Core(services);
  const actions: Actions = {
    lifecycle: lifecycleActions(core),
    entry: entryActions(core),
    undo: undoActions(core),
    records: recordActions(core),
    people: peopleActions(core),
    books: bookActions(core),
    exports: exportActions(core),
    imports: importActions(core),
    pro: proActions(core),
    reminders: reminderActions(core),
  };
  // A sync that fails is made good by the next one.
  const syncReminders = (): Promise<void> => actions.reminders.sync().catch(ignore);

  core.state.subscribe(({ phase, shelf }, before) => {
    if (phase === 'ready' && before.phase !== 'ready') {
      void actions.pro.check();
      void services.files
        .clearCache()
        .then(() => services.files.onIncoming(actions.imports.receive));
    }
    if (phase === 'ready' && shelf !== before.shelf) {
      void syncReminders();
    }
  });

  async function wake(): Promise<void> {
    actions.lifecycle.refresh();
    await (core.get().phase === 'ready' ? syncReminders() : actions.lifecycle.open());
  }

  return { state: core.state, actions, services, wake };
}
