import { backupFile, giftsTo, household, numbered, person, record } from '../support/builders';
import { expect, test } from './support/fixtures';

const withLastYear = (...names) => ({ backup: backupFile(household(giftsTo(names))) });

async function startGift(phone, options) {
  await phone.open(options);
  await phone.tap('Bulk entry');
  await phone.fill('Item', 'Coffee set');
  await phone.fill('Amount', '3000');
}

test.describe('actions from Home', () => {
  test('12 typed names take 27, and the name field never loses the keyboard', async ({ phone }) => {
    await startGift(phone);
    await phone
      .field('Add name')
      .evaluate(field => field.addEventListener('blur', () => (field.dataset.left = 'yes')));
    await phone.addNames(...numbered(11));
    await phone.fill('Add name', 'Person 12');
    await expect(phone.field('Add name')).not.toHaveAttribute('data-left');
    await phone.tap('Save');
    await expect(phone.rows).toHaveCount(12);
    expect(phone.actions).toBe(27);
  });

  test('12 pasted names take 7', async ({ phone }) => {
    await startGift(phone);
    await phone.tap('Add a list');
    await phone.fill('Names', numbered(12).join('\n'));
    await phone.tap('Add 12 names');
    await phone.tap('Save');
    await expect(phone.total).toContainText('¥36,000');
    expect(phone.actions).toBe(7);
  });

  test("last year's 30 people take 2", async ({ phone }) => {
    await phone.open(withLastYear(...numbered(30)));
    await phone.tap("Start from last year's 30 people");
    await phone.tap('Save');
    await expect(phone.role('tab', '2026 (30)')).toBeVisible();
    expect(phone.actions).toBe(2);
    await phone.tap('Back');
    await expect(phone.button("Start from last year's 30 people")).toBeDisabled();
    await expect(phone.text('Everyone from last year is done')).toBeVisible();
  });
});

test('confirming a kanji conversion adds nobody, and the next Return does', async ({
  phone,
  page,
  context,
}) => {
  await startGift(phone);
  await phone.field('Add name').focus();
  const ime = await context.newCDPSession(page);
  for (const text of ['や', 'やまだ', '山田']) {
    await ime.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await ime.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    code: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await ime.send('Input.insertText', { text: '山田' });
  await expect(phone.field('Add name')).toHaveValue('山田');
  await expect(phone.role('checkbox')).toHaveCount(0);

  await page.keyboard.press('Enter');
  await expect(phone.role('checkbox', '山田, New')).toBeChecked();
  await expect(phone.field('Add name')).toHaveValue('');
  await expect(phone.role('status')).toHaveText('Added 山田');
});

test('typing searches without losing ticks, and the same name ticks its person', async ({
  phone,
}) => {
  await startGift(phone, withLastYear('ヤマダ タロウ', '佐藤 誠', '鈴木 一郎'));
  await phone.tap(phone.person('鈴木 一郎'));
  await phone.fill('Add name', 'やまだ');
  await expect(phone.role('checkbox')).toHaveText([/ヤマダ タロウ/]);
  await phone.fill('Add name', '佐藤誠');
  await phone.tap('Add');
  await expect(phone.field('Add name')).toBeFocused();
  await expect(phone.role('status')).toHaveText('佐藤 誠 was already listed, and is ticked');
  await expect(phone.app.getByRole('checkbox', { checked: true })).toHaveText([
    /佐藤 誠/,
    /鈴木 一郎/,
  ]);
});

for (const [answer, names] of [
  [/^髙橋 美咲/, [/Ann/, /髙橋 美咲/]],
  ['Add “高橋” as a new person', [/Ann/, /^高橋Coffee/]],
  ['Save without this name', [/Ann/]],
]) {
  test(`Save asks about a partly matching name: ${answer}`, async ({ phone }) => {
    await startGift(phone, withLastYear('髙橋 美咲'));
    await phone.addNames('Ann');
    await phone.fill('Add name', '高橋');
    await expect(phone.text('Did you mean')).toBeVisible();
    await phone.tap('Save');
    await phone.tap(answer);
    await expect(phone.rows).toHaveText(names);
  });
}

test('a search that ended in a tick needs no question at Save', async ({ phone }) => {
  await startGift(phone, withLastYear('山田 太郎', '山田 花子'));
  await phone.fill('Add name', '花子');
  await phone.tap(phone.person('山田 花子'));
  await expect(phone.field('Add name')).toHaveValue('');
  await phone.tap('Save');
  await expect(phone.rows).toHaveText([/山田 花子/]);
});

test('of two people with one name, the user picks', async ({ phone }) => {
  const twins = household([{ name: '佐藤 誠' }]);
  twins.people.push(person('twin', 'home', '佐藤 誠'));
  twins.records.push(record('twin-gift', twins.people[1], { item: 'Nori' }));
  await startGift(phone, { backup: backupFile(twins) });
  await phone.addNames('佐藤誠');
  await phone.tap(/Nori/);
  await expect(phone.app.getByRole('checkbox', { checked: true })).toHaveText([/Last year: Nori/]);
});

test('a new person can be corrected, given their own gift or removed before Save', async ({
  phone,
}) => {
  await startGift(phone);
  await phone.addNames('Ann', 'Bne', 'Mistake');
  await phone.tap('Edit Mistake');
  await phone.tap('Remove this name');
  await phone.tap('Edit Bne');
  await phone.fill('Name', 'Ben');
  await phone.fill('Item', 'Ham');
  await phone.fill('Amount', '５，０００円');
  await phone.tap('Done');
  await expect(phone.text('¥8,000')).toBeVisible();
  await phone.tap('Save');
  await expect(phone.rows).toHaveText([/AnnCoffee set.*¥3,000/, /BenHam.*¥5,000/]);
  await phone.tap(phone.tab('People'));
  await expect(phone.role('button')).toHaveCount(2);
});

test('a list keeps its unusable lines, and one that is too long is refused', async ({ phone }) => {
  await startGift(phone);
  await phone.tap('Add a list');
  await phone.fill('Names', numbered(2001).join('、'));
  await expect(phone.alert).toContainText('up to 2,000 lines');
  await expect(phone.button('Add 0 names')).toBeDisabled();
  await phone.fill('Names', 'Ann\tHam\t5000\nBen\tTea\t3.5');
  await phone.tap('Add 1 name');
  await expect(phone.field('Names')).toHaveValue('Ben\tTea\t3.5');
  await phone.fill('Names', 'Ben\tTea\t3500');
  await phone.tap('Add 1 name');
  await phone.tap('Save');
  await expect(phone.total).toContainText('¥8,500');
});

test('bad values get a message at their field, and nothing is lost', async ({ phone }) => {
  await startGift(phone);
  await phone.addNames('Ann', 'あ'.repeat(41));
  await expect(phone.alert).toHaveText('A name can have up to 40 characters.');
  await expect(phone.field('Add name')).toHaveValue('あ'.repeat(41));
  await phone.fill('Add name', '');
  await phone.fill('Amount', '3.5');
  await phone.tap('Save');
  await expect(phone.alert).toContainText('whole yen');
  await expect(phone.person('Ann')).toBeChecked();
});
