import type { ListProblem } from '../../../gifts/entry/nameList';
import type { Category, Occasion } from '../../../gifts/schemas';
import { splitDate } from '../../../utils/dates';
import { withCommas } from '../../../utils/yen';
import { limits } from '../../limits';

const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

export const counted =
  (one: string, many = `${one}s`) =>
  (count: number): string =>
    `${withCommas(count)} ${count === 1 ? one : many}`;

export const people = counted('person', 'people');
export const records = counted('record');

const categories: Record<Category, string> = {
  oseibo: 'Oseibo',
  ochugen: 'Ochugen',
  onenga: 'Onenga',
  birth: 'Birth',
  wedding: 'Wedding',
  school: 'School entry',
  recovery: 'Recovery',
  condolence: 'Condolence',
  other: 'Other',
};

const problems: Record<ListProblem, string> = {
  nameRequired: 'Enter a name.',
  nameTooLong: `A name can have up to ${limits.personName} characters.`,
  nameTaken: 'Someone else has this name. Add something to tell them apart, like 佐藤 誠（横浜）.',
  nameShared: 'Several people have this name. Choose one of them from the list.',
  bookNameTooLong: `A book name can have up to ${limits.bookName} characters.`,
  bookNameDiffers: 'This is not the name of the book.',
  itemRequired: 'Enter the item.',
  itemTooLong: `An item can have up to ${limits.item} characters.`,
  memoTooLong: `A memo can have up to ${limits.memo} characters.`,
  amountInvalid: `Enter the amount in whole yen, from 0 to ${withCommas(limits.amount)}.`,
  yearInvalid: `Enter a year from ${limits.firstYear} to ${limits.lastYear}.`,
  nobodyTicked: 'Tick or add at least one person.',
  title: 'Above the heading row, so it may be a title. Remove it, or move it below.',
  extraColumns: 'Too many columns. Copy only name, item and amount, or include the heading row.',
  commas:
    'Commas and semicolons are unclear here. Put each name on its own line, or part names with 、',
  repeatDiffers: 'This name is higher in the list with another item or amount.',
};

function shortDate(date: string): string {
  const { month, day } = splitDate(date);
  return `${MONTHS[month - 1]} ${day}`;
}

export const common = {
  appName: 'Gift Record Book',
  categories,
  problems,
  shortDate,
  date: (date: string): string => `${shortDate(date)}, ${splitDate(date).year}`,
  year: (year: number): string => String(year),
  occasion: ({ category, year }: Occasion): string => `${categories[category]} ${year}`,
  count: {
    people,
    records,
    books: counted('book'),
    drafts: counted('unfinished entry', 'unfinished entries'),
  },
  directions: { given: 'Given', received: 'Received' },
  statuses: { none: '—', pending: 'Pending', returned: 'Returned' },
  fields: {
    direction: 'Given or received',
    category: 'Occasion',
    year: 'Year',
    date: 'Date',
    name: 'Name',
    item: 'Item',
    amount: 'Amount',
    memo: 'Memo',
    returnStatus: 'Return',
    returnItem: 'Return item',
    returnAmount: 'Return amount',
    returnDate: 'Return date',
  },
  buttons: {
    back: 'Back',
    cancel: 'Cancel',
    close: 'Close',
    delete: 'Delete',
    discard: 'Discard',
    dismiss: 'Dismiss',
    done: 'Done',
    rename: 'Rename',
    save: 'Save',
    tryAgain: 'Try again',
    undo: 'Undo',
    earlierYear: 'Earlier year',
    laterYear: 'Later year',
  },
  tabs: { Home: 'Home', Returns: 'Returns', People: 'People', Settings: 'Settings' },
  failures: {
    save: 'Could not save, and nothing was changed. Check that the phone has free space, then try again.',
    file: 'Could not make the file. Check that the phone has free space, then try again.',
    open: 'Could not open the other app. Please try again.',
  },
  defaultNames: {
    starterBook: 'My book',
    book: 'Recovered book',
    person: (count: number): string => `Unknown person ${count}`,
  },
};
