import { backupFile, giftsTo, household, numbered } from '../support/builders';
import { expect, test } from './support/fixtures';

const ITEMS = ['Somen', 'Jelly', 'Juice', 'Melon', 'Eel'];
const ochugen2025 = backupFile(
  household(numbered(5).map((name, index) => ({ name, category: 'ochugen', item: ITEMS[index] }))),
);
const tenRecords = backupFile(household(giftsTo(numbered(10))));
const JULY = { at: '2026-07-05T10:00', backup: ochugen2025 };
const OFFER = "Start from last year's 5 people";

async function turnOnNotifications(phone) {
  await phone.tap(phone.tab('Settings'));
  await phone.tap(phone.role('switch', 'Notifications'));
  await expect(phone.role('switch')).toBeChecked();
}

test('check 1: bulk entry', async ({ phone, page }) => {
  await phone.open();
  await phone.tap('Bulk entry');
  await phone.addNames(...numbered(12));
  await phone.fill('Item', 'Coffee set');
  await phone.fill('Amount', '¥3,000');
  await phone.tap('Save');
  const rows = numbered(12).map(name => `${name}Coffee set | Dec 5¥3,000—`);
  await expect(phone.rows).toHaveText(rows);
  await expect(phone.button('Occasion: Oseibo 2026')).toBeVisible();
  await expect(phone.total).toContainText('¥36,000');

  await page.reload();
  await phone.openLedger('Oseibo 2026');
  await expect(phone.rows).toHaveText(rows);
  await expect(phone.total).toContainText('¥36,000');
});

test('check 2: last-year offer', async ({ phone }) => {
  await phone.open(JULY);
  await expect(phone.button(OFFER)).toBeEnabled();
  for (const at of ['2026-01-03T10:00', '2026-03-01T10:00', '2026-12-31T10:00']) {
    await phone.setClock(at);
    await expect(phone.text(OFFER)).toBeVisible();
  }
});

test('check 3: copy with per-person items', async ({ phone }) => {
  await phone.open(JULY);
  await phone.tap(OFFER);
  await expect(phone.role('radio', 'Same as last year, per person')).toBeChecked();
  await phone.tap(phone.person('Person 3'));
  await phone.tap('Save');
  await expect(phone.rows).toHaveText([
    /Person 1Somen/,
    /Person 2Jelly/,
    /Person 4Melon/,
    /Person 5Eel/,
  ]);
  await expect(phone.button('Occasion: Ochugen 2026')).toBeVisible();
});

test('check 4: copy with one item', async ({ phone }) => {
  await phone.open(JULY);
  await phone.tap(OFFER);
  await phone.tap(phone.role('radio', 'One item for all'));
  await phone.fill('Item', 'Beer');
  await phone.tap('Save');
  await expect(phone.rows).toHaveText(numbered(5).map(name => `${name}Beer | Jul 5—`));
});

test('check 5: received gift', async ({ phone }) => {
  await phone.open();
  await phone.tap('Single entry');
  await phone.tap(phone.role('radio', 'Received'));
  await phone.tap(phone.role('radio', 'Wedding'));
  await phone.fill('Person', 'Ann');
  await phone.tap('Save');
  await expect(phone.tab('Returns')).toHaveAccessibleName('Returns, 1 gift awaits a return');
  await phone.tap(phone.tab('Returns'));
  await expect(phone.rows).toHaveText(['AnnWedding | Dec 5, 2026Pending']);
  await phone.tap('Pending');
  await expect(phone.text('Ann: Returned on Dec 5, 2026')).toBeVisible();
  await expect(phone.text('No returns pending')).toBeVisible();
  await phone.tap(phone.tab('Home'));
  await expect(phone.rows).toHaveText(['AnnReceived | Dec 5ReturnedDec 5']);
});

test('check 6: additive import', async ({ phone }) => {
  await phone.open({ backup: tenRecords });
  await phone.tap(phone.tab('Settings'));
  const { text } = await phone.download('Export backup');
  for (let round = 0; round < 2; round++) {
    await phone.closeToast();
    await phone.choose(text);
    await expect(phone.text('Records: 0 added, 10 skipped')).toBeVisible();
  }
  await phone.tap(phone.tab('Home'));
  await expect(phone.button('Oseibo 2025, 10 records, ¥30,000')).toBeVisible();
});

test('check 7: bad file', async ({ phone }) => {
  await phone.open({ backup: tenRecords });
  await phone.tap(phone.tab('Settings'));
  const before = await phone.storage();
  await phone.choose('Milk, eggs, stamps');
  await expect(phone.alert).toContainText('This file is not a ledger backup');
  expect(await phone.storage()).toEqual(before);
});

test('check 8: season notification', async ({ phone, page }) => {
  await page.clock.install();
  await phone.open({ at: '2026-12-01T07:00', backup: tenRecords });
  await turnOnNotifications(phone);
  await phone.setClock('2026-12-01T07:59');
  await page.clock.runFor(1000);
  await expect(phone.notifications).toHaveCount(0);
  await page.clock.fastForward('02:00');
  await expect(phone.notifications).toHaveText([/Oseibo season begins today/]);
  await phone.tap(phone.notifications);
  await expect(phone.button('Occasion: Oseibo 2026')).toBeVisible();

  await page.reload();
  await phone.waitUntilStored('"oseibo":2026');
  await page.clock.fastForward('08:00:00');
  await expect(phone.notifications).toHaveCount(0);
});

test('check 9: no season notification without history', async ({ phone, page }) => {
  await page.clock.install();
  await phone.open({ at: '2026-07-01T07:00', backup: tenRecords });
  await turnOnNotifications(phone);
  await page.clock.fastForward('03:00:00');
  await expect(phone.notifications).toHaveCount(0);
  // December's one arrives alone, which shows that July's silence was no accident.
  await phone.setClock('2026-12-01T09:00');
  await expect(phone.notifications).toHaveText([/Oseibo/]);
});

test('check 10: free tier limits', async ({ phone }) => {
  await phone.open({ backup: tenRecords });
  const routes = [['My book'], [/^Oseibo 2025/, 'More', 'Export CSV'], ['More', 'Print PDF']];
  for (const route of routes) {
    await phone.tap(...route);
    await expect(phone.button('Buy Pro')).toBeInViewport({ ratio: 1 });
    await phone.tap('Close');
  }
  await expect(phone.text('Ad banner')).toBeInViewport();
});

test('check 11: Pro purchase', async ({ phone }) => {
  await phone.open({ backup: tenRecords });
  await phone.openLedger('Oseibo 2025');
  await expect(phone.text('Ad banner')).toBeVisible();
  await phone.tap('More', 'Export CSV', 'Buy Pro');
  await phone.closeToast();
  await expect(phone.total).toBeVisible();
  await expect(phone.text('Ad banner')).toHaveCount(0);

  await phone.tap('More');
  const csv = await phone.download('Export CSV');
  expect(csv.name).toBe('oseibo-2025.csv');
  expect(csv.text.split('\r\n')).toEqual([
    expect.stringMatching(/^\ufeffYear,Occasion,/),
    ...numbered(10).map(name => `2025,Oseibo,Given,${name},Ham,3000,2025-12-05,,,,,`),
    '',
  ]);

  await phone.tap('Back', 'My book', 'New book');
  await phone.fill('Book name', 'Parents');
  await phone.tap('Save');
  await expect(phone.button('Parents')).toBeVisible();
  await expect(phone.text('No records yet')).toBeVisible();
});

test('check 12: offline use', async ({ phone, context }) => {
  await phone.open();
  await phone.page.waitForLoadState('networkidle');
  await context.setOffline(true);
  await phone.tap('Bulk entry');
  await phone.fill('Item', 'Tea');
  await phone.addNames('Ann', 'Ben');
  await phone.tap('Save');
  await phone.tap(/^Ann,/);
  await phone.fill('Item', 'Ham');
  await phone.tap('Save');
  await phone.tap(/^Ben,/, 'Delete', phone.inSheet('Delete'));
  await expect(phone.rows).toHaveText([/AnnHam/]);
  await phone.tap(phone.tab('Settings'));
  const { text } = await phone.download('Export backup');
  expect(JSON.parse(text).records).toMatchObject([{ item: 'Ham' }]);
});
