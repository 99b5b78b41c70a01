import { pendingReturns } from '../../src/gifts/ledgers';
import { blankForm, formOf, readRecordForm } from '../../src/gifts/recordForm';
import { launch, launchWith, OSEIBO, storeWith } from '../support/app';
import { backupFile, giftsTo, household } from '../support/builders';

const blank = blankForm(OSEIBO, 'received', '2026-12-05');

async function submit(app, fields, gift) {
  const form = { ...(gift ? formOf(gift, gift.name) : blank), ...fields };
  await app.records.save(readRecordForm(form, app.data.people).values, gift);
  return app.gifts.at(-1);
}

test('the return status follows the direction and the return date', async () => {
  const app = await launch();
  let gift = await submit(app, { person: 'Ann' });
  expect(gift).toMatchObject({ returnStatus: 'pending', returnItem: null, amount: null });
  gift = await submit(
    app,
    { returnDate: '2026-12-06', returnItem: 'Tea', returnAmount: '1,500' },
    gift,
  );
  expect(gift).toMatchObject({ returnStatus: 'returned', returnAmount: 1500 });
  gift = await submit(app, { returnDate: null }, gift);
  expect(gift).toMatchObject({ returnStatus: 'pending', returnItem: 'Tea' });
  gift = await submit(app, { direction: 'given', returnDate: '2026-12-06' }, gift);
  expect(gift).toMatchObject({
    returnStatus: 'none',
    returnItem: null,
    returnAmount: null,
    returnDate: null,
  });
  expect((await submit(app, { direction: 'received' }, gift)).returnStatus).toBe('pending');
  expect(app.gifts).toHaveLength(1);
});

test('a badge tap stamps today once, and can be undone', async () => {
  const app = await launch();
  const gift = await submit(app, { person: 'Ann' });
  expect(
    await Promise.all([app.records.markReturned(gift), app.records.markReturned(gift)]),
  ).toEqual([true, false]);
  expect(app.gifts).toMatchObject([{ returnStatus: 'returned', returnDate: '2026-12-05' }]);
  await app.undo.run();
  expect(app.gifts).toEqual([gift]);
});

test('pending returns are sorted by date, then by when they were entered', async () => {
  const gifts = [
    { name: 'C', date: '2026-03-01', createdAt: '2026-03-02T10:00:00Z' },
    { name: 'B', date: '2026-03-01', createdAt: '2026-03-02T18:00:00+09:00', category: 'birth' },
    { name: 'A', date: '2025-01-01' },
  ].map(gift => ({ ...gift, item: gift.name, direction: 'received' }));
  const { shelf } = await launchWith(backupFile(household(gifts)));
  expect(pendingReturns(shelf.ledgers, 'home').map(gift => gift.item)).toEqual(['A', 'B', 'C']);
});

test('a typed name finds its person and restores them; a shared one must be picked', async () => {
  const app = await launchWith(
    backupFile(household([{ name: '山田 太郎' }], { archived: ['山田 太郎'] })),
  );
  await submit(app, { person: '山田太郎' });
  expect(app.data.people).toMatchObject([{ name: '山田 太郎', archived: false }]);

  const twins = ['1', '2'].map(id => ({ id, name: 'Ann' }));
  expect(readRecordForm({ ...blank, person: 'ann' }, twins).problems).toEqual({
    person: 'nameShared',
  });
  expect(readRecordForm({ ...blank, person: 'Ann', pickedId: '2' }, twins).values.person.id).toBe(
    '2',
  );
});

test("correcting an archived person's old record leaves them archived", async () => {
  const app = await launchWith(backupFile(household([{ name: 'Ann' }], { archived: ['Ann'] })));
  await submit(app, { item: 'Tea' }, app.gifts[0]);
  expect(app.data.people).toMatchObject([{ archived: true }]);
});

test('only a person without records can be deleted', async () => {
  const app = await launch();
  await app.give(['Ann']);
  await expect(app.people.remove(app.idOf('Ann'))).rejects.toThrow('without records');
  await app.records.remove(app.gifts[0]);
  await app.people.remove(app.idOf('Ann'));
  expect(app.names).toEqual([]);
});

test('deleting the current book takes what it holds and selects the first; the last one stays', async () => {
  const app = await launchWith(backupFile(household(giftsTo(['Ann']))), {
    billing: storeWith(true),
  });
  const before = app.data;
  await app.books.create('Parents');
  await app.give(['Ann']);
  expect(app.names).toEqual(['Ann', 'Ann']);
  await app.books.remove(app.shelf.settings.currentBookId);
  expect([app.data, app.shelf.settings.currentBookId]).toEqual([before, 'home']);
  await expect(app.books.remove('home')).rejects.toThrow('another book');
});
