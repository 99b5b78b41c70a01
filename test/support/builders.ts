const STAMP = '2025-01-15T03:00:00.000Z';

export const book = (id, more = {}) => ({ id, name: id, createdAt: STAMP, sortOrder: 0, ...more });

export const person = (id, bookId, name, more = {}) => ({
  id,
  bookId,
  name,
  archived: false,
  createdAt: STAMP,
  ...more,
});

export const record = (id, { id: personId, bookId }, more = {}) => ({
  id,
  bookId,
  personId,
  direction: 'given',
  category: 'oseibo',
  year: 2025,
  date: `${more.year ?? 2025}-12-05`,
  item: 'Ham',
  amount: 3000,
  memo: '',
  returnStatus: more.direction === 'received' ? 'pending' : 'none',
  returnItem: null,
  returnAmount: null,
  returnDate: null,
  createdAt: STAMP,
  updatedAt: STAMP,
  ...more,
});

/** One book with its people and records, from gifts such as `{ name: 'Ann', item: 'Tea' }`. */
export function household(gifts, { id = 'home', name: bookName = 'My book', archived = [] } = {}) {
  const names = [...new Set(gifts.map(gift => gift.name))];
  const people = names.map((name, index) =>
    person(`${id}-p${index}`, id, name, { archived: archived.includes(name) }),
  );
  return {
    books: [book(id, { name: bookName })],
    people,
    records: gifts.map(({ name, ...more }, index) =>
      record(`${id}-r${index}`, people[names.indexOf(name)], more),
    ),
  };
}

export const backupFile = (...households) => ({
  format: 'gift-ledger',
  version: 1,
  exportedAt: STAMP,
  books: households.flatMap(one => one.books).map((one, sortOrder) => ({ ...one, sortOrder })),
  people: households.flatMap(one => one.people),
  records: households.flatMap(one => one.records),
});

export const giftsTo = (names, more = {}) => names.map(name => ({ name, ...more }));

export const numbered = (count, prefix = 'Person') =>
  Array.from({ length: count }, (_, index) => `${prefix} ${index + 1}`);
