import * as v from 'valibot';
import { canOpenBook } from '../gifts/pro';
import {
  destinationOf,
  DestinationSchema,
  planReminders,
  type Destination,
} from '../gifts/reminders';
import { switchBook } from '../gifts/books';
import { createQueue } from '../utils/async';
import type { Core } from './core';

export interface ReminderActions {
  /** Turning on asks for permission, and resolves to whether reminders are now on. */
  turn(on: boolean): Promise<boolean>;
  declineInvitation(): void;
  /** Makes the system's schedule match the records. */
  sync(): Promise<void>;
  /** Opens the book that a tapped notification is about. Null if that book cannot be opened. */
  follow(link: string): Promise<Destination | null>;
}

export function reminderActions(core: Core): ReminderActions {
  const { notifications } = core.services;
  const enqueue = createQueue();

  async function sync(): Promise<void> {
    const { shelf, notificationsDenied } = core.get();
    const { upcoming, stillDueId, stamps } = planReminders(shelf, core.services.now());
    const wanted = new Set([stillDueId, ...upcoming.map(reminder => reminder.id)]);
    for (const id of await notifications.scheduledIds()) {
      if (!wanted.has(id)) {
        await notifications.cancel(id);
      }
    }
    const text = core.strings.reminders;
    for (const reminder of upcoming) {
      await notifications.schedule({
        id: reminder.id,
        at: reminder.at,
        title: reminder.season ? text.seasonTitle[reminder.season] : text.returnsTitle,
        body: text.body(reminder.season !== null, reminder.returns),
        channelName: text.title,
        link: JSON.stringify(destinationOf(reminder)),
      });
    }
    if (shelf.settings.notificationsOn || notificationsDenied) {
      core.set({ notificationsDenied: !(await notifications.isAllowed()) });
    }
    if (stamps) {
      await core.commit(() => ({ settings: stamps }));
    }
  }

  return {
    async turn(on) {
      const notificationsOn = on && (await notifications.requestPermission());
      core.set({ invitingReminders: false, notificationsDenied: on && !notificationsOn });
      await core.commit(() => ({
        settings: { notificationsOn },
        marks: { remindersOffered: true },
      }));
      return notificationsOn;
    },
    declineInvitation: () => core.set({ invitingReminders: false }),
    sync: () => enqueue(sync),
    async follow(link) {
      const destination = v.parse(DestinationSchema, JSON.parse(link));
      const { shelf } = core.get();
      if (!canOpenBook(shelf, destination.bookId)) {
        return null;
      }
      if (destination.bookId !== shelf.settings.currentBookId) {
        await core.commit(latest => switchBook(latest, destination.bookId));
      }
      return destination;
    },
  };
}
