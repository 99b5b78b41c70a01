import * as v from 'valibot';
import { remember } from '../utils/collections';
import { localDate, splitDate } from '../utils/dates';
import type { Ledger } from './ledgers';
import { CategorySchema, IdSchema, YearSchema, type Settings } from './schemas';
import { seasonStart } from './seasons';
import type { Shelf } from './shelf';

const HOUR = 8;
/** iOS keeps at most 64 scheduled notifications. */
const MOST_SCHEDULED = 60;

export type RemindedSeason = keyof Settings['lastSeasonNotice'];

/** All reminders fall on the 1st of a month, and one notification says all that is due. */
export interface Reminder {
  id: string;
  date: string;
  at: number;
  season: RemindedSeason | null;
  returns: boolean;
  /** The book that a tap should open. */
  bookId: string;
}

export interface ReminderPlan {
  upcoming: Reminder[];
  /** Today's reminder once its time has passed: the system may still be about to show it. */
  stillDueId: string | null;
  /** The guards to store for reminders whose time has passed, or null if they are up to date. */
  stamps: Pick<Settings, 'lastSeasonNotice' | 'lastReturnNotice'> | null;
}

/** Where a tap leads: a ledger, or with no occasion Pending Returns. */
export const DestinationSchema = v.object({
  bookId: IdSchema,
  occasion: v.nullable(v.object({ category: CategorySchema, year: YearSchema })),
});
export type Destination = v.InferOutput<typeof DestinationSchema>;

export function destinationOf({ bookId, season, date }: Reminder): Destination {
  return { bookId, occasion: season && { category: season, year: splitDate(date).year } };
}

const returnDates = remember((ledger: Ledger): string[] => {
  const dates = ledger.pending.map(({ createdAt }) => {
    const created = new Date(createdAt);
    return localDate(new Date(created.getFullYear(), created.getMonth() + 1, 1));
  });
  return [...new Set(dates)];
});

/** Every reminder that the records justify, past ones included, earliest first. */
function justified({ ledgers, settings }: Shelf): Reminder[] {
  const byDate = new Map<string, Reminder>();
  const add = (date: string, bookId: string, season: RemindedSeason | null): void => {
    const { year, month } = splitDate(date);
    const at = new Date(year, month - 1, 1, HOUR).getTime();
    const known = byDate.get(date) ?? { season: null, returns: false, bookId };
    // A tap opens the season before the returns, and the current book before another.
    const leads = season === known.season ? bookId === settings.currentBookId : season !== null;
    byDate.set(date, {
      id: `reminder-${date}`,
      date,
      at,
      season: season ?? known.season,
      returns: season === null || known.returns,
      bookId: leads ? bookId : known.bookId,
    });
  };
  for (const ledger of ledgers.values()) {
    const { bookId, category, year } = ledger;
    if ((category === 'oseibo' || category === 'ochugen') && ledger.givenCount > 0) {
      add(seasonStart(category, year + 1), bookId, category);
    }
    returnDates(ledger).forEach(date => add(date, bookId, null));
  }
  return [...byDate.values()].sort((a, b) => a.at - b.at);
}

/** Drops what has fired before, which only a clock set back can bring round again. */
function unsent(reminder: Reminder, settings: Settings): Reminder[] {
  const { year } = splitDate(reminder.date);
  const season =
    reminder.season && settings.lastSeasonNotice[reminder.season] !== year ? reminder.season : null;
  const returns = reminder.returns && settings.lastReturnNotice !== reminder.date.slice(0, 7);
  return season || returns ? [{ ...reminder, season, returns }] : [];
}

function stampsFor(passed: Reminder[], settings: Settings): ReminderPlan['stamps'] {
  const lastSeasonNotice = { ...settings.lastSeasonNotice };
  let { lastReturnNotice } = settings;
  let changed = false;
  for (const { date, season, returns } of passed) {
    const { year } = splitDate(date);
    if (season && year > (lastSeasonNotice[season] ?? 0)) {
      lastSeasonNotice[season] = year;
      changed = true;
    }
    if (returns && date.slice(0, 7) > (lastReturnNotice ?? '')) {
      lastReturnNotice = date.slice(0, 7);
      changed = true;
    }
  }
  return changed ? { lastSeasonNotice, lastReturnNotice } : null;
}

/** Plans as far ahead as the records allow, since the app may stay closed for a year. */
export function planReminders(shelf: Shelf, now: Date): ReminderPlan {
  const reminders = shelf.settings.notificationsOn ? justified(shelf) : [];
  const passed = reminders.filter(({ at }) => at <= now.getTime());
  const today = localDate(now);
  return {
    upcoming: reminders
      .slice(passed.length)
      .flatMap(reminder => unsent(reminder, shelf.settings))
      .slice(0, MOST_SCHEDULED),
    stillDueId: passed.find(({ date }) => date === today)?.id ?? null,
    stamps: stampsFor(passed, shelf.settings),
  };
}
