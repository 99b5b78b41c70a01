// What released versions stored and exported. These files never change; a new format adds its own.
import backup1 from '../frozen/backup-format-1.json';
import stored1 from '../frozen/stored-format-1.json';
import { launch, launchWith, storeWith } from '../support/app';
import { MemoryStorage } from '../support/memoryStorage';

const { books, people, records } = backup1;

test('stored format 1 opens whole, and can be written to', async () => {
  const app = await launch({ storage: new MemoryStorage(Object.entries(stored1)) });
  expect(app.data).toEqual({ books, people, records });
  expect(app.shelf).toMatchObject({
    settings: { notificationsOn: true, isPro: true, currentBookId: books[1].id },
    marks: { edition: 7, lastBackup: { edition: 7 } },
  });
  expect(app.shelf.merges.get('person:old-phone-p0').into).toBe(app.idOf('髙橋 美咲'));
  expect(app.draft.nameText).toBe('やま');
  await app.entry.save();
  expect((await app.restart()).gifts.slice(records.length)).toMatchObject([
    { name: '渡邉 花子', item: 'りんご', amount: 4000 },
    { name: 'Emma Clarke', item: 'Coffee set', amount: 3000 },
  ]);
});

test('backup format 1 imports whole', async () => {
  const app = await launchWith(backup1, { billing: storeWith(true) });
  expect(app.data).toEqual({ books, people, records });
  expect([app.names.length, app.gifts.length]).toEqual([5, 6]);
  expect(app.names).toContain('\ufa19田 清');
});
