import { backupFile, giftsTo, household } from '../support/builders';
import { expect, test } from './support/fixtures';

const backup = backupFile(
  household([...giftsTo(['Ann', 'Ben', 'Cat']), { name: 'Ben', year: 2026, item: 'Nori' }]),
);
const OFFER = "Start from last year's 3 people";

test('at 08:00 on January 1 in Tokyo, the default date is January 1', async ({ phone }) => {
  await phone.open({ at: '2027-01-01T08:00' });
  await phone.tap('Add the first gift');
  await expect(phone.button('Occasion: Onenga 2027 · Given')).toBeVisible();
  await expect(phone.button('Date: Jan 1, 2027')).toBeVisible();
});

test('a draft survives a reload into another season, and can be discarded', async ({
  phone,
  page,
}) => {
  await phone.open();
  await phone.tap('Bulk entry');
  await phone.fill('Item', 'Tea');
  await phone.addNames('Ann');
  await phone.fill('Add name', 'やま');
  await phone.waitUntilStored('やま');
  await phone.setClock('2027-07-03T10:00');
  await page.reload();
  await phone.tap('Continue unfinished entry: Oseibo 2026');
  await expect(phone.text('Unfinished entry for Oseibo 2026')).toBeVisible();
  await expect(phone.field('Item')).toHaveValue('Tea');
  await expect(phone.field('Add name')).toHaveValue('やま');
  await expect(phone.text('1 person')).toBeVisible();

  await phone.tap('Discard', phone.inSheet('Discard'));
  await expect(phone.button('Occasion: Ochugen 2027 · Given')).toBeVisible();
  await expect(phone.field('Item')).toHaveValue('');
  await expect.poll(async () => Object.keys(await phone.storage()).join()).not.toContain('draft');
});

test('Copy asks before it replaces an unfinished draft', async ({ phone }) => {
  await phone.open({ backup });
  await phone.tap('Bulk entry');
  await phone.addNames('Dan');
  await phone.tap('Back', OFFER, 'Continue that entry');
  await expect(phone.person('Dan')).toBeChecked();
  await phone.tap('Back', OFFER, 'Discard it and start anew');
  await expect(phone.app.getByRole('checkbox', { checked: true })).toHaveText([/Ann/, /Cat/]);
  await expect(phone.person('Ben')).toBeDisabled();
});

test('a failed save shows an error and keeps the form, and Save then works', async ({ phone }) => {
  await phone.open();
  await phone.tap('Bulk entry');
  await phone.fill('Item', 'Tea');
  await phone.addNames('Ann');
  await phone.control('storage', 'writes fail');
  await phone.tap('Save');
  await expect(phone.alert).toContainText('Could not save');
  await phone.control('storage', 'works');
  await phone.tap('Save');
  await expect(phone.rows).toHaveText([/AnnTea/]);
  await expect(phone.alert).toHaveCount(0);
});

test('a double tap saves once, and Undo brings the draft back', async ({ phone }) => {
  await phone.open({ backup });
  await phone.tap('Bulk entry', 'Ham · ¥3,000', 'All');
  await phone.button('Save').evaluate(button => [button.click(), button.click()]);
  await expect(phone.rows).toHaveText([/BenNori/, /AnnHam/, /CatHam/]);
  await phone.tap('Undo');
  await expect(phone.field('Amount')).toHaveValue('3,000');
  await phone.tap(phone.person('Ann'));
  await phone.tap('Save');
  await expect(phone.rows).toHaveText([/BenNori/, /CatHam/]);
  await phone.tap(phone.role('tab', '2025 (3) · 1 not yet'));
  await expect(phone.rows).toHaveText([/Ann.*Not yet/, /Ben.*Given in 2026/, /Cat.*Given in 2026/]);
});

test('Save asks before a second gift', async ({ phone }) => {
  await phone.open({ backup });
  await phone.tap(
    'Bulk entry',
    'Ham · ¥3,000',
    phone.role('checkbox', /^Ben, Already given/),
    'Save',
  );
  await expect(phone.sheet).toContainText('1 person already has a gift in Oseibo 2026: Ben');
  await phone.tap('Save a second gift');
  await expect(phone.rows).toHaveText([/BenNori/, /BenHam/]);
});

test('three years of a paper book are copied in, each dated in its own year', async ({ phone }) => {
  await phone.open({ language: 'ja' });
  await phone.tap('まとめて入力');
  await phone.tap(/^用途/);
  await phone.fill('年', '23');
  await phone.tap('完了');
  await expect(phone.alert).toContainText('西暦');
  await phone.fill('年', '２０２３');
  await phone.tap('完了');
  await phone.tap('日付: 2023年12月1日');
  await phone.fill('日付', '2023-12-10');
  await phone.tap('完了');
  await phone.fill('品物', '海苔');
  await phone.addNames('山田 太郎', '佐藤 誠');
  await phone.tap('保存');
  await expect(phone.rows).toHaveText([/山田 太郎海苔 \| 12月10日/, /佐藤 誠/]);
  for (const year of [2024, 2025]) {
    await phone.tap(/^用途/, '次の年', '完了', '昨年の2人から始める');
    await expect(phone.button(`日付: ${year}年12月1日`)).toBeVisible();
    await phone.tap('保存');
    await expect(phone.role('tab', `${year}年 (2)`)).toHaveAttribute('aria-selected', 'true');
  }
  await phone.tap('戻る');
  await expect(phone.button(/^202\d年 お歳暮, 2件/)).toHaveCount(3);
});
