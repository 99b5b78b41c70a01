import { backupFile, giftsTo, household, numbered } from '../support/builders';
import { expect, test } from './support/fixtures';
import { LONGEST } from './support/tour';

const backup = backupFile(household([{ name: 'Ann' }, { name: 'Ben', direction: 'received' }]));

test("a ledger's badge marks a return, Undo takes it back, and the date decides the status", async ({
  phone,
}) => {
  await phone.open({ backup });
  await phone.openLedger('Oseibo 2025');
  await phone.tap('Pending');
  await expect(phone.rows.last()).toContainText('ReturnedDec 5, 2026');
  await phone.tap('Undo');
  await expect(phone.button('Pending')).toBeVisible();
  await phone.tap(/^Ben,/, /^Return date/, 'Done', 'Save');
  await expect(phone.rows.last()).toContainText('Returned');
  await phone.tap(/^Ben,/, 'Clear return date', 'Save');
  await expect(phone.button('Pending')).toBeVisible();
  await expect(phone.total).toContainText('¥3,000');
});

test('leaving a changed record asks first', async ({ phone }) => {
  await phone.open({ backup });
  await phone.tap('Single entry', 'Ann', 'Back', 'Keep editing');
  await expect(phone.field('Person')).toHaveValue('Ann');
  await phone.tap('Back', 'Discard', 'Single entry', 'Back');
  await expect(phone.button('Bulk entry')).toBeVisible();
});

test('people are renamed, archived, restored and, without records, deleted', async ({ phone }) => {
  await phone.open({ backup });
  await phone.tap(
    /^Oseibo 2025/,
    /^Ben,/,
    'Delete',
    phone.inSheet('Delete'),
    phone.tab('People'),
    'Ann',
  );
  await expect(phone.sheet.getByRole('button')).toHaveText([/./, /Rename/, /Archive/]);
  await phone.tap('Rename');
  await phone.fill('Name', 'ｂｅｎ');
  await phone.tap('Save');
  await expect(phone.alert).toContainText('佐藤 誠（横浜）');
  await phone.fill('Name', 'Anne');
  await phone.tap(
    'Save',
    'Ben',
    'Delete',
    phone.role('dialog', 'Delete Ben?').getByText('Delete', { exact: true }),
    'Anne',
    'Archive',
    'Anne Archived',
    'Restore',
  );
  await expect(phone.role('button')).toHaveAccessibleName('Anne');
});

test('nothing of one book shows in another, and deleting one takes its name', async ({ phone }) => {
  await phone.open({ backup, billing: 'owned' });
  await phone.waitUntilStored('"isPro":true');
  await phone.tap('My book', 'New book');
  await phone.fill('Book name', 'Parents');
  await phone.tap('Save', phone.tab('Returns'));
  await expect(phone.text('No returns pending')).toBeVisible();
  await phone.tap(phone.tab('People'));
  await expect(phone.text('No people yet')).toBeVisible();
  await phone.tap(phone.tab('Home'), 'Bulk entry');
  await expect(phone.text(/Ann|Ham/)).toHaveCount(0);

  await phone.tap('Back', 'Parents', 'Manage Parents', 'Rename');
  await phone.fill('Book name', '実家');
  await phone.tap('Save', /^My book/, 'My book', 'Manage 実家', 'Delete book', 'Delete');
  await expect(phone.alert).toHaveText('This is not the name of the book.');
  await phone.fill('Book name', '実家');
  await phone.tap('Delete', 'Manage My book');
  await expect(phone.sheet).toContainText('The only book cannot be deleted');
});

test('a cancelled, failed or unanswered purchase says so and unlocks nothing', async ({
  phone,
  page,
}) => {
  await page.clock.install();
  await phone.open();
  await phone.tap('My book');
  for (const [billing, message] of Object.entries({
    cancelled: /was cancelled/,
    failed: /could not complete/,
    timeout: /has not answered/,
  })) {
    await phone.control('billing', billing);
    await phone.tap('Buy Pro');
    await page.clock.runFor(1000);
    await page.clock.fastForward('01:00');
    await expect(phone.text(message)).toBeInViewport();
  }
  await page.mouse.click(100, 250);
  await expect(phone.text('No records yet')).toBeVisible();
});

test('a banner that fails leaves no gap', async ({ phone }) => {
  await phone.open({ backup, banner: 'fails' });
  await phone.openLedger('Oseibo 2025');
  await expect(phone.text('Ad banner')).toHaveCount(0);
  const [total, tab] = await Promise.all([
    phone.total.boundingBox(),
    phone.tab('Home').boundingBox(),
  ]);
  expect(tab.y - total.y - total.height).toBeLessThan(2);
});

test('denied notifications show the way to the system settings', async ({ phone }) => {
  await phone.open({ backup, permission: 'denied' });
  await phone.tap(/^Start from/, 'Save', 'Remind me', phone.tab('Settings'));
  await expect(phone.text('Notifications are off in system settings')).toBeVisible();
  await expect(phone.button('Open system settings')).toBeVisible();
  await expect(phone.role('switch')).not.toBeChecked();
});

test('a return reminder opens Pending Returns, and Android is told about unused apps', async ({
  phone,
}) => {
  const gifts = [
    { name: 'Ann' },
    { name: 'Ben', direction: 'received', createdAt: '2026-12-03T03:00:00Z' },
  ];
  await phone.open({ backup: backupFile(household(gifts)), system: 'Android' });
  await phone.tap(/^Start from/, 'Save', 'Remind me');
  await expect(phone.text(/Pause app activity if unused/)).toBeVisible();
  await phone.setClock('2027-01-01T08:00');
  await phone.tap(phone.notifications);
  await expect(phone.role('heading', 'Pending returns')).toBeVisible();
});

test('the contact form hands over its text as typed', async ({ phone }) => {
  await phone.open();
  await phone.tap(phone.tab('Settings'));
  await expect(phone.text(/^Version \d+\.\d+\.\d+$/)).toBeVisible();
  await phone.tap('Contact', 'Continue');
  await expect(phone.alert).toHaveText('Write your message first.');
  await phone.fill('Message', '質問 & 100%');
  expect((await phone.download('Continue')).text).toMatch(/\n\n質問 & 100%$/);
});

for (const [name, gift] of Object.entries({
  short: {},
  'the longest Japanese': { name: LONGEST.name, item: LONGEST.item, amount: LONGEST.amount },
  'the widest Latin': { name: 'W'.repeat(40), item: 'W'.repeat(60), direction: 'received' },
})) {
  test(`80 rows of ${name} text print on exactly the pages that were cut`, async ({
    phone,
    context,
  }) => {
    await phone.open({
      backup: backupFile(household(giftsTo(numbered(80), gift))),
      billing: 'owned',
    });
    await phone.waitUntilStored('"isPro":true');
    await phone.tap(/^Oseibo 2025/, 'More');
    const { text: html } = await phone.download('Print PDF');
    const paper = await context.newPage();
    await paper.setContent(html);
    const pdf = (await paper.pdf({ preferCSSPageSize: true })).toString('latin1');
    expect(pdf.match(/\/Type \/Page\b/g)).toHaveLength(await paper.locator('section').count());
  });
}
