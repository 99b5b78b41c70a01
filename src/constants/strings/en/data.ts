import type { Backup } from '../../../gifts/backup/format';
import type { Tally } from '../../../gifts/backup/planImport';
import { withCommas } from '../../../utils/yen';
import { limits } from '../../limits';
import { counted } from './common';

const ENTITIES = { books: 'Book', people: 'Person', records: 'Record' };

export const data = {
  progress: {
    exporting: 'Making the backup…',
    checking: 'Checking the file…',
    importing: 'Importing…',
  },
  backup: {
    share: 'Export backup',
    saveToFolder: 'Save backup to a folder',
    import: 'Import backup',
    never: 'No backup yet',
    neverHint: 'Make one, in case this phone is lost or breaks.',
    last: (date: string): string => `Last backup: ${date}`,
    changed: 'Your records have changed since.',
    unchanged: 'Nothing has changed since.',
    done: 'Backup saved',
    askTitle: 'Was the backup saved?',
    askBody: 'The phone does not tell this app whether the file reached the place that you chose.',
    yes: 'Yes, it was saved',
    no: 'No',
  },
  importing: {
    previewTitle: 'Import this backup?',
    previewTally: ({ added, merged, skipped }: Tally): string =>
      `${withCommas(added)} new, ${merged ? `${withCommas(merged)} to merge, ` : ''}${withCommas(skipped)} already here`,
    previewNote: 'Nothing already on this phone is changed or removed.',
    merging: (books: string[], into: string): string =>
      `The free app keeps one book, so ${books.map(name => `“${name}”`).join(', ')} will be merged into “${into}”, and people with the same name will become one. If you bought Pro, restore it first to keep the books apart.`,
    confirm: 'Import',
    tally: ({ added, merged, skipped }: Tally): string =>
      `${withCommas(added)} added, ${merged ? `${withCommas(merged)} merged, ` : ''}${withCommas(skipped)} skipped`,
    collections: { records: 'Records: ', people: 'People: ', books: 'Books: ' },
    differing: (count: number): string =>
      `${counted('skipped entry differs', 'skipped entries differ')(count)} from this phone's version, which stays.`,
    refused: 'This file is not a ledger backup',
    unopened: 'The file could not be opened',
    unopenedBody: 'Save it to a folder on this phone, then choose it with Import backup.',
    unchanged: 'Nothing was changed.',
    flaws: {
      tooLarge: `It is larger than ${limits.backupMegabytes} MB.`,
      empty: 'It is empty.',
      encoding: 'It is not UTF-8 text. If it was saved again in an editor, use the original.',
      notJson: 'It is another kind of file, or a part of it is missing.',
      otherFormat: 'It holds data from another app.',
      newer: 'It was made by a newer version: update the app.',
    },
    place: (collection: keyof Backup, position: number): string =>
      `${ENTITIES[collection]} ${position}`,
    badPart: (field: string): string => `Its “${field}” is missing or impossible.`,
    badValue: (place: string, field: string): string =>
      `${place} has a missing or impossible “${field}”.`,
    conflict: (place: string): string => `${place} repeats an id with other content.`,
    reference: (place: string): string =>
      `${place} refers to a person or book that is missing or does not match.`,
  },
  yourData: {
    title: 'Your data',
    summary: 'Where it is, and how to move to a new phone',
    sections: [
      {
        title: 'What is stored',
        body: 'Your books, the names that you entered, your gift records, any unfinished entry and your settings. All of it is on this phone only.',
      },
      {
        title: 'There is no account',
        body: 'You never sign in, and the app uploads nothing. Records leave the phone only in a file that you export yourself.',
      },
      {
        title: 'Deleting the app deletes the book',
        body: 'Nobody else has a copy. Make a backup after each season and keep it away from this phone: on a computer, on a USB stick or with family. Anyone who has the file can read it.',
      },
      {
        title: "The phone's own backup does not hold it",
        body: 'The book is kept out of iCloud and Google backups, so a new iPhone starts empty. An Android phone may too.',
      },
      {
        title: 'Moving to a new phone',
        body: '1. On the old phone, tap Export backup and send the file to the new phone.\n2. Install this app on the new phone. If you bought Pro, tap Restore purchase in Settings.\n3. Tap Restore from a backup and choose the file.\n4. Check your ledgers before you part with the old phone.',
      },
    ],
  },
  recovery: {
    loading: 'Opening your book',
    damagedTitle: 'A part of your book cannot be read',
    damagedBody: 'Nothing has been overwritten. Try again first: the trouble may pass.',
    readable: (what: string): string => `Readable: ${what}`,
    lost: (what: string): string => `Not readable: ${what}`,
    opened: 'Your whole book was read',
    stillUnreadable: 'It still cannot be read',
    nothingLost: 'No record, person or book is known to be missing.',
    exportReadable: 'Export what can be read',
    goOn: 'Go on without the damaged part',
    goOnTitle: 'Set the damaged part aside?',
    goOnBody:
      'The rest of your book opens as usual. If you have a backup, import it in Settings to refill what is missing.',
    goOnConfirm: 'Set aside and go on',
    unreachableTitle: 'Your book could not be opened',
    unreachableBody:
      "The phone's storage did not answer, and nothing has been changed. Do not delete the app. Restart the phone, check its free space and try again.",
    newerTitle: 'Please update the app',
    newerBody:
      'This book was saved by a newer version. It has been left as it is: update the app to open it.',
    crashTitle: 'This screen could not be shown',
    crashBody: 'Your saved records are not affected. You can export a backup, then try again.',
  },
};
