import { backupFile, giftsTo, household } from '../support/builders';
import { expect, test } from './support/fixtures';

const mine = household(giftsTo(['山田 太郎', '𠮷田 花子']), { name: 'Ours' });
const parents = household(giftsTo(['山田太郎', 'Aunt']), { id: 'parents', name: 'Parents' });
const backup = backupFile(mine);
const BACKUP_LINE = 'Make a backup of your latest records';

async function move(phone, newPhone) {
  await phone.tap(phone.tab('Settings'));
  const { text } = await phone.download('Export backup');
  await newPhone.open();
  await newPhone.choose(text, 'Restore from a backup');
}

async function openWithTwoBooks(phone) {
  await phone.open({ billing: 'owned' });
  await phone.waitUntilStored('"isPro":true');
  await phone.choose(backupFile(mine, parents), 'Restore from a backup');
  await phone.tap('Import');
}

test('one book moves to a new phone', async ({ phone, newPhone }) => {
  await phone.open({ backup });
  await move(phone, newPhone);
  await newPhone.tap('Import');
  await expect(newPhone.alert).toContainText('Records: 2 added, 0 skipped');
  await newPhone.page.reload();
  await expect(newPhone.button('Ours')).toBeVisible();
  await newPhone.openLedger('Oseibo 2025');
  await expect(newPhone.rows).toHaveText([/山田 太郎/, /𠮷田 花子/]);
});

test('two books move into the free tier as one', async ({ phone, newPhone }) => {
  await openWithTwoBooks(phone);
  await move(phone, newPhone);
  await expect(newPhone.sheet).toContainText('“Parents” will be merged into “Ours”');
  await newPhone.tap('Import');
  await newPhone.openLedger('Oseibo 2025');
  await expect(newPhone.rows).toHaveText([/山田 太郎/, /𠮷田 花子/, /山田 太郎/, /Aunt/]);
});

test('restoring Pro from the preview keeps two books apart', async ({ phone, newPhone }) => {
  await openWithTwoBooks(phone);
  await move(phone, newPhone);
  await newPhone.control('billing', 'owned');
  await newPhone.tap('Restore purchase');
  await expect(newPhone.sheet).toContainText('Books: 2 new');
  await newPhone.tap('Import');
  await expect(newPhone.button(/^Oseibo 2025, 2 records/)).toBeVisible();
});

test('a file shared with the app is imported as Windows saved it, and broken ones name their cause', async ({
  phone,
}) => {
  await phone.open();
  const text = JSON.stringify(backup, null, 2);
  for (const [content, cause] of [
    ['', 'It is empty'],
    [text.slice(0, 400), 'a part of it is missing'],
    [Buffer.from('228e52936322', 'hex'), 'not UTF-8'],
    ['{"a":1}', 'another app'],
    [text.replace('"version": 1', '"version": 2'), 'update the app'],
    [text.replace('2025-12-05', '2025-13-05'), 'Record 1 has a missing or impossible “date”'],
  ]) {
    await phone.receive(content);
    await expect(phone.alert).toHaveText(new RegExp(`^This file is not a ledger backup.*${cause}`));
  }
  await phone.receive(`\ufeff${text.replace(/\n/g, '\r\n')}`);
  await phone.tap('Import');
  await expect(phone.alert).toContainText('Records: 2 added, 0 skipped');
});

test('only a confirmed backup counts, and the next save brings the line back', async ({
  phone,
}) => {
  await phone.open({ backup, system: 'Android' });
  await phone.tap(BACKUP_LINE);
  await phone.download('Export backup');
  await phone.tap('No');
  await expect(phone.text('No backup yet')).toBeVisible();
  const { name } = await phone.download('Save backup to a folder');
  expect(name).toMatch(/^gift-record-book-2026-12-05-\d{4}\.json$/);
  await expect(phone.text('Last backup: Dec 5, 2026')).toBeVisible();
  await expect(phone.text('Nothing has changed since.')).toBeVisible();
  await phone.tap(phone.tab('Home'));
  await expect(phone.button(BACKUP_LINE)).toHaveCount(0);
  await phone.tap(/^Start from/, 'Save', 'No thanks', 'Back');
  await expect(phone.button(BACKUP_LINE)).toBeVisible();
  await phone.tap('Dismiss');
  await expect(phone.button(BACKUP_LINE)).toHaveCount(0);
});

test('a damaged page opens recovery, is set aside, and is refilled from a backup', async ({
  phone,
  page,
}) => {
  await phone.open({ backup });
  const before = await phone.storage({ 'people.0.a': '{"version":1,"ite' });
  await page.reload();
  await expect(phone.text('Not readable: 2 people')).toBeVisible();
  await phone.tap('Try again');
  await expect(phone.alert).toContainText('still cannot be read');
  expect(JSON.parse((await phone.download('Export what can be read')).text).records).toHaveLength(
    2,
  );
  expect(await phone.storage()).toEqual(before);

  await phone.tap('Go on without the damaged part');
  await phone.tap('Set aside and go on');
  await phone.openLedger('Oseibo 2025');
  await expect(phone.rows).toHaveText([/Unknown person 1/, /Unknown person 2/]);
  await phone.tap(phone.tab('Settings'));
  await phone.choose(backup);
  await phone.tap('Import');
  await phone.tap(phone.tab('Home'));
  await expect(phone.rows).toHaveText([/山田 太郎/, /𠮷田 花子/]);
});

test('a crash while drawing still offers export', async ({ phone, page, faults }) => {
  await page.route(/PeopleScreen\.tsx/, route =>
    route.fulfill({
      contentType: 'text/javascript',
      body: 'export function PeopleScreen() { throw new Error("Broken screen"); }',
    }),
  );
  await phone.open({ backup });
  await phone.tap(phone.tab('People'));
  await expect(phone.text('This screen could not be shown')).toBeVisible();
  expect(JSON.parse((await phone.download('Export backup')).text).records).toEqual(mine.records);
  await phone.tap('Try again');
  await expect(phone.button('Ours')).toBeVisible();
  expect(faults.splice(0)).toEqual([expect.stringContaining('Broken screen')]);
});

test('a backup that arrives during an entry loses none of it, and closes an untouched one', async ({
  phone,
  newPhone,
}) => {
  for (const one of [phone, newPhone]) {
    await one.open();
    await one.tap('Bulk entry', 'Add a list');
  }
  await newPhone.receive(JSON.stringify(backup));
  await newPhone.tap('Import');
  await expect(newPhone.button('Ours')).toBeVisible();

  await phone.fill('Names', '山田太郎');
  await phone.receive(JSON.stringify(backup));
  await phone.tap('Import');
  await expect(phone.text('1 known')).toBeVisible();
  await phone.tap('Back');
  await expect(phone.text(/have not been added yet/)).toBeVisible();
});
