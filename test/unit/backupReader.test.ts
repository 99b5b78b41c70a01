import fc from 'fast-check';
import { incomingFile, launch, launchWith } from '../support/app';
import { backupFile, book, giftsTo, household } from '../support/builders';

const clean = () => backupFile(household(giftsTo(['山田', '𠮷田'])));
const text = JSON.stringify(clean());
const edited = edit => {
  const file = clean();
  edit(file);
  return file;
};
const mapObjects = change =>
  JSON.stringify(clean(), (_, value) => (value?.constructor === Object ? change(value) : value));

test.each([
  ['a byte-order mark', `\ufeff${text}`],
  ['CRLF and indentation', `${JSON.stringify(clean(), null, '\t')}\n`.replace(/\n/g, '\r\n')],
  [
    'keys in another order',
    mapObjects(value => Object.fromEntries(Object.entries(value).reverse())),
  ],
  ['unknown keys', mapObjects(value => ({ ...value, note: 1 }))],
  ['escaped characters', text.replace('山', '\\u5c71')],
  ['a lower version', edited(file => (file.version = 0))],
  ['an entity written twice', edited(file => file.records.push(file.records[0]))],
])('%s changes nothing', async (_, content) => {
  expect((await launchWith(content)).data).toEqual(household(giftsTo(['山田', '𠮷田'])));
});

const withRecord = fields => edited(file => Object.assign(file.records[1], fields));
const badValue = field => ({ kind: 'value', collection: 'records', position: 2, field });
const [head, tail] = text.split('山田');

test.each([
  ['an empty file', '', { kind: 'empty' }],
  ['plain text', 'Dear Ann,', { kind: 'notJson' }],
  ['half a file', text.slice(0, text.length / 2), { kind: 'notJson' }],
  ['other JSON', { name: 'other', version: 1 }, { kind: 'otherFormat' }],
  ['null', 'null', { kind: 'otherFormat' }],
  [
    'Shift_JIS',
    Buffer.concat([Buffer.from(head), Buffer.from('8e529363', 'hex'), Buffer.from(tail)]),
    { kind: 'encoding' },
  ],
  ['a higher version', { format: 'gift-ledger', version: 2 }, { kind: 'newer' }],
  ['no people', edited(file => delete file.people), { kind: 'part', field: 'people' }],
  ['February 30', withRecord({ date: '2025-02-30' }), badValue('date')],
  ['hour 25', withRecord({ createdAt: '2025-02-01T25:00:00Z' }), badValue('createdAt')],
  ['a fraction of a yen', withRecord({ amount: 3.5 }), badValue('amount')],
  ['too large an amount', withRecord({ amount: 10_000_000 }), badValue('amount')],
  ['too long an id', withRecord({ id: 'x'.repeat(65) }), badValue('id')],
  ['an unknown occasion', withRecord({ category: 'easter' }), badValue('category')],
  [
    'a given gift that is pending',
    withRecord({ returnStatus: 'pending' }),
    badValue('returnStatus'),
  ],
  ['a missing person', withRecord({ personId: 'nobody' }), { kind: 'reference', position: 2 }],
  [
    "a record in another book than its person's",
    { ...withRecord({ bookId: 'b' }), books: [book('home'), book('b')] },
    { kind: 'reference', position: 2 },
  ],
  [
    'a missing book',
    edited(file => (file.books = [])),
    { kind: 'reference', collection: 'people' },
  ],
  ['one id with two contents', withRecord({ id: 'home-r0' }), { kind: 'conflict', position: 2 }],
])('%s is refused with its cause, and nothing is written', async (_, content, flaw) => {
  const app = await launch();
  app.storage.calls = [];
  expect(await app.import(content)).toMatchObject({ step: 'refused', flaw });
  expect(app.storage.calls).toEqual([]);
});

test('a file over 64 MB is refused unread, and every copy is discarded', async () => {
  const app = await launch();
  const huge = { ...incomingFile(text), size: 64 * 1024 * 1024 + 1, readBytes: jest.fn() };
  const good = incomingFile(text);
  await app.imports.receive(async () => good);
  await app.imports.receive(async () => huge);
  expect(app.state.importing.flaw).toEqual({ kind: 'tooLarge' });
  expect([huge.readBytes, huge.discard, good.discard].map(call => call.mock.calls.length)).toEqual([
    0, 1, 1,
  ]);
});

test('whatever is put in any field, the file is refused whole or leaves a book that opens and exports', async () => {
  const places = ['books', 'people', 'records'].flatMap(name =>
    Object.keys(clean()[name][0]).map(field => [name, field]),
  );
  const values = fc.oneof(
    fc.jsonValue(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('__proto__', '', '\ud800', -1, 1e21, undefined),
  );
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...places), values, async ([name, field], value) => {
      const app = await launch();
      const { step } = await app.import(edited(file => (file[name][0][field] = value)));
      const next = await app.restart();
      expect([next.state.phase, next.gifts.length]).toEqual(['ready', step === 'refused' ? 0 : 2]);
      expect((await launchWith(await next.export())).data).toEqual(next.data);
    }),
    { seed: 4, numRuns: 200 },
  );
}, 30_000);

test('a file of many pieces keeps the characters that straddle them', async () => {
  const large = household(giftsTo(Array(3000).fill('山田'), { memo: '𠮷'.repeat(200) }));
  expect((await launchWith(backupFile(large))).data).toEqual(large);
});
