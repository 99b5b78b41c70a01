import { withCommas } from '../../../utils/yen';
import { limits } from '../../limits';
import { counted, people, records } from './common';

export const screens = {
  home: {
    seasons: {
      oseibo: 'Year-end gifts · Dec 1–31',
      ochugen: 'Midsummer gifts · Jul 1–Aug 15',
      onenga: 'New Year gifts · Jan 1–7',
    },
    inSeason: 'In season',
    nextSeason: 'Next',
    offer: (count: number): string => `Start from last year's ${people(count)}`,
    progress: (done: number, count: number): string =>
      `${withCommas(done)} of last year's ${withCommas(count)} done, ${withCommas(count - done)} to go`,
    allDone: 'Everyone from last year is done',
    pending: (count: number): string => `${counted('gift awaits', 'gifts await')(count)} a return`,
    ledgers: 'Ledgers',
    allReceived: 'received',
    someReceived: (count: number): string => `${withCommas(count)} received`,
    emptyTitle: 'No records yet',
    emptyBody: 'Enter a gift once and tick everyone it goes to. It all stays on this phone.',
    firstGift: 'Add the first gift',
    restore: 'Restore from a backup',
    noBackup: 'Make a backup of your latest records',
    continueDraft: (occasion: string): string => `Continue unfinished entry: ${occasion}`,
  },
  ledger: {
    title: 'Ledger',
    add: 'Add gifts',
    more: 'More',
    csv: 'Export CSV',
    pdf: 'Print PDF',
    total: 'Total given',
    totalOf: (year: number): string => `Total given in ${year}`,
    tab: (year: number, count: number): string => `${year} (${withCommas(count)})`,
    notYetCount: (count: number): string => `${withCommas(count)} not yet`,
    notYet: 'Not yet',
    givenIn: (year: number): string => `Given in ${year}`,
    emptyTitle: (occasion: string): string => `Nothing in ${occasion}`,
    emptyBody: 'Gifts saved for this occasion and year are listed here.',
    saved: (count: number): string => `Saved ${records(count)}`,
    returned: (name: string, date: string): string => `${name}: Returned on ${date}`,
    markReturned: 'Marks this gift as returned today',
  },
  returns: {
    title: 'Pending returns',
    hint: 'When you have sent a return, tap its badge.',
    emptyTitle: 'No returns pending',
    emptyBody: 'A gift that you record as received waits here until you return it.',
    add: 'Record a received gift',
  },
  people: {
    search: 'Search',
    archived: 'Archived',
    archive: 'Archive',
    restore: 'Restore',
    archiveHint:
      'Someone with records cannot be deleted. Archiving keeps their records and takes them off the checklist.',
    deleteTitle: (name: string): string => `Delete ${name}?`,
    deleteBody: 'They have no records.',
    emptyTitle: 'No people yet',
    emptyBody: 'Add names as you enter a gift, and they are listed here.',
    noMatch: 'Nobody has this name',
    noMatchBody: 'Try a part of the name.',
  },
  books: {
    title: 'Books',
    current: 'Current',
    lockedCount: (count: number): string =>
      `${counted('other book')(count)} locked until Pro is restored; backups still hold all`,
    name: 'Book name',
    create: 'New book',
    manage: (name: string): string => `Manage ${name}`,
    delete: 'Delete book',
    deleteBody: (name: string, holds: string): string =>
      `This removes the book for good, with all that it holds (${holds}). Type “${name}” to confirm.`,
    lastBook: 'The only book cannot be deleted',
  },
  settings: {
    backup: 'Backup',
    about: 'About',
    version: (version: string): string => `Version ${version}`,
  },
  reminders: {
    title: 'Reminders',
    toggle: 'Notifications',
    explanation:
      'A few a year, at 8:00: when Ochugen or Oseibo begins, and on the 1st if a return is pending.',
    denied: 'Notifications are off in system settings',
    openSettings: 'Open system settings',
    unusedHint:
      "Android stops the reminders of apps unused for a few months. In this app's settings, turn off “Pause app activity if unused”.",
    openAppSettings: 'Open app settings',
    invitation: 'Would you like a reminder when Ochugen or Oseibo comes round again?',
    accept: 'Remind me',
    decline: 'No thanks',
    turnedOn: 'Reminders are on',
    seasonTitle: { oseibo: 'Oseibo season begins today', ochugen: 'Ochugen season begins today' },
    returnsTitle: 'A return gift is due',
    body: (season: boolean, returns: boolean): string =>
      [season && "You can start from last year's list.", returns && 'Gifts still await a return.']
        .filter(Boolean)
        .join(' '),
  },
  pro: {
    name: 'Pro',
    title: 'Gift Record Book Pro',
    terms: 'One purchase, yours for good. No monthly fee.',
    benefits: [
      'Separate books, such as yours and your parents’',
      'CSV export for spreadsheets',
      'Ledgers printed as PDF',
      'No banner below the ledger',
    ],
    buy: 'Buy Pro',
    restore: 'Restore purchase',
    active: 'Pro is active',
    unavailable: 'Purchases are not available in this build.',
    outcomes: {
      waiting: 'Waiting for the store…',
      unlocked: 'Pro is active. Thank you!',
      cancelled: 'The purchase was cancelled.',
      notFound: 'The store has no Pro purchase for this store account.',
      failed: 'The store could not complete this. Check your connection and try again.',
      timeout: 'The store has not answered. If you have paid, use Restore purchase later.',
    },
  },
  contact: {
    title: 'Contact',
    message: 'Message',
    byMail:
      'Your mail app opens with this text, and you send it from there. No records are attached.',
    byShare:
      'You choose an app to pass this text to, and send it from there. No records are attached.',
    required: 'Write your message first.',
    tooLong: `A message can have up to ${withCommas(limits.contactMessage)} characters.`,
    next: 'Continue',
  },
};
