/** Text limits count code points. */
export const limits = {
  id: 64,
  bookName: 30,
  personName: 40,
  item: 60,
  memo: 200,
  amount: 9_999_999,
  firstYear: 1900,
  lastYear: 2999,
  listLines: 2000,
  listCharacters: 300_000,
  backupMegabytes: 64,
  contactMessage: 2000,
} as const;
