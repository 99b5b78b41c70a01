import { expect } from '@playwright/test';
import { backupFile, giftsTo, household } from '../../support/builders';

const USUAL = { name: '佐藤 誠（横浜）', item: 'ハム', amount: 5000, book: '佐藤家' };
export const LONGEST = {
  name: '𠮷田髙橋山﨑渡邉齋藤'.repeat(4),
  item: '特選ロースハム詰合せ'.repeat(6),
  amount: 9_999_999,
  book: '横浜の実家の贈答記録'.repeat(3),
};

function sampleBook({ book, ...gift }) {
  const received = { direction: 'received', year: 2026 };
  return household(
    [
      { name: '山田 太郎', item: 'ビール', amount: 3500 },
      gift,
      ...giftsTo(['鈴木 一郎', '渡邉 花子', '中村 清', '小林 幸子'], { item: '海苔' }),
      { name: '鈴木 一郎', item: '海苔', year: 2026, date: '2026-12-02' },
      { name: '伊藤 和子', item: 'りんご', amount: 4000, ...received },
      { ...gift, ...received, category: 'wedding', date: '2026-10-18' },
      ...giftsTo(['山田 太郎', '加藤 茂'], { category: 'ochugen', year: 2026, item: 'そうめん' }),
      { name: '山田 太郎', category: 'onenga', year: 2026, item: 'タオル', amount: 1000 },
    ],
    { name: book, archived: ['加藤 茂'] },
  );
}

const starting = text => new RegExp(`^${text}`);

async function emptyScreens(phone, s, look) {
  await look('home-empty');
  for (const tab of ['Returns', 'People', 'Settings']) {
    await phone.tap(phone.tab(tab));
    await look(`${tab.toLowerCase()}-empty`);
  }
  await phone.tap(phone.tab('Home'));
  await phone.tap(s.home.firstGift);
  await look('entry-empty');
  await phone.tap(s.buttons.save);
  await look('entry-refused');
  await phone.tap(s.buttons.back);
  await phone.choose('not a backup', s.home.restore);
  await phone.alert.waitFor();
  await look('import-refused');
  await phone.closeToast();
}

async function entryScreens(phone, s, look, sample) {
  await phone.choose(
    backupFile(sampleBook(sample), household([], { id: 'other', name: '実家' })),
    s.home.restore,
  );
  await phone.button(s.importing.confirm).waitFor();
  await look('import-preview');
  await phone.tap(s.importing.confirm);
  await phone.alert.waitFor();
  await look('import-report');
  await phone.closeToast();
  await look('home');
  await phone.tap(s.home.offer(6));
  await look('copy');
  await phone.tap(s.buttons.back);

  await phone.tap(s.entry.titles.bulk);
  await phone.fill(s.fields.item, 'コーヒー');
  await phone.fill(s.fields.amount, sample === LONGEST ? '9,999,999' : '3,000');
  await phone.addNames('Emma Clarke', '髙橋 美咲');
  await phone.fill(s.entry.addName, '高橋 美咲');
  await look('entry-near');
  await phone.tap(s.buttons.save);
  await look('entry-who');
  await phone.tap(s.buttons.close);
  await phone.fill(s.entry.addName, '');
  await phone.tap(phone.person('山田 太郎'));
  await phone.tap(s.entry.edit('Emma Clarke'));
  await phone.fill(s.fields.item, '紅茶');
  await look('entry-own-gift');
  await phone.tap(s.buttons.done);
  await look('entry');
  await phone.tap(s.buttons.back);
  await phone.tap(s.home.offer(6));
  await look('entry-unfinished');
  await phone.tap(s.entry.continueDraft);
  await look('entry-resumed');
  for (const [name, button] of Object.entries({
    occasion: starting(`${s.fields.category}:`),
    date: starting(`${s.fields.date}:`),
    discard: s.buttons.discard,
  })) {
    await phone.tap(button);
    await look(`entry-${name}`);
    await phone.tap(s.buttons.close);
  }
  await phone.tap(s.list.title);
  await phone.fill(
    s.list.field,
    '1. 松本 博\n2. 山田太郎\n3. 渡辺 花子、松本博\n森 進\tハム\t三千',
  );
  await phone.button(s.list.add(3)).waitFor();
  await look('list');
  await phone.fill(s.list.field, '');
  await phone.tap(s.buttons.back);
  await phone.tap(phone.person('鈴木 一郎'));
  await phone.control('storage', 'writes fail');
  await phone.tap(s.buttons.save);
  await look('entry-second-gift');
  await phone.tap(s.entry.secondConfirm);
  await phone.alert.waitFor();
  await look('entry-failed');
  await phone.closeToast();
  await phone.control('storage', 'works');
  await phone.tap(phone.person('鈴木 一郎'));
  await phone.tap(s.buttons.save);
}

async function ledgerScreens(phone, s, look) {
  await phone.total.waitFor();
  await look('ledger-saved');
  await phone.tap(s.buttons.dismiss);
  await phone.tap(s.reminders.decline);
  await expect(phone.button(s.reminders.decline)).toBeHidden();
  await look('ledger');
  await phone.tap(phone.role('tab', /^2025/));
  await look('ledger-last-year');
  await phone.tap(s.ledger.more);
  await look('ledger-menu');
  await phone.tap(s.ledger.csv);
  await phone.button(s.pro.buy).hover();
  await look('pro');
  await phone.tap(s.pro.buy);
  await phone.closeToast();

  await phone.tap(phone.tab('Returns'));
  await look('returns');
  await phone.tap(phone.button(s.statuses.pending).last());
  await phone.button(s.buttons.undo).waitFor();
  await look('returns-marked');
  await phone.tap(phone.rows.first().getByRole('button').first());
  await look('record');
  await phone.fill(s.fields.returnAmount, '3.5');
  await phone.tap(s.buttons.save);
  await phone.field(s.fields.memo).scrollIntoViewIfNeeded();
  await look('record-refused');
  await phone.tap(s.buttons.delete);
  await look('record-delete');
  await phone.tap(s.buttons.cancel);
  await phone.tap(s.buttons.back);
  await look('record-leave');
  await phone.tap(s.buttons.discard);
  await phone.tap(s.returns.add);
  await look('record-new');
  await phone.tap(s.buttons.back);
}

async function otherScreens(phone, s, look, sample) {
  await phone.tap(phone.tab('People'));
  await look('people');
  await phone.tap(sample.name);
  await look('person-menu');
  await phone.tap(s.buttons.rename);
  await phone.fill(s.fields.name, '山田太郎');
  await phone.tap(s.buttons.save);
  await look('person-rename');
  await phone.tap(s.buttons.close);

  await phone.control('system', 'Android');
  await phone.tap(phone.tab('Settings'));
  await phone.download(s.backup.share);
  await look('backup-question');
  await phone.tap(s.backup.yes);
  await phone.closeToast();
  await phone.tap(phone.role('switch'));
  await phone.button(s.reminders.openAppSettings).waitFor();
  await look('settings');
  for (const [name, title] of [
    ['your-data', s.yourData.title],
    ['contact', s.contact.title],
  ]) {
    await phone.tap(starting(title));
    await look(name);
    await phone.tap(s.buttons.back);
  }
  await phone.tap(s.books.title);
  await look('books');
  await phone.tap(s.books.create);
  await phone.fill(s.books.name, '実家');
  await look('book-new');
  await phone.tap(s.buttons.save);
  await phone.tap('実家');
  await phone.tap(s.books.manage(sample.book));
  await phone.tap(s.books.delete);
  await look('book-delete');
}

async function troubleScreens(phone, s, look) {
  const show = async (name, title) => {
    await phone.page.reload();
    await phone.text(title).waitFor();
    await look(name);
  };
  await phone.storage({ 'people.0.a': '{', 'people.0.b': '{' });
  await show('damaged', s.recovery.damagedTitle);
  await phone.tap(s.recovery.goOn);
  await look('damaged-go-on');
  await phone.storage({ root: '{"format":2}' });
  await show('newer', s.recovery.newerTitle);
  await phone.control('storage', 'reads fail');
  await show('unreachable', s.recovery.unreachableTitle);
}

/** From a fresh install, visits the screens and sheets and awaits `look(name)` at each. */
export async function tour(phone, { viewport, sample = USUAL, ...controls }, look) {
  await phone.page.setViewportSize(viewport);
  await phone.open(controls);
  for (const part of [emptyScreens, entryScreens, ledgerScreens, otherScreens, troubleScreens]) {
    await part(phone, phone.strings, look, sample);
  }
}

export const SETUPS = {
  'en-390': { language: 'en', viewport: { width: 390, height: 844 } },
  'ja-390': { language: 'ja', viewport: { width: 390, height: 844 } },
  'ja-320-longest': { language: 'ja', viewport: { width: 320, height: 568 }, sample: LONGEST },
  'ja-390-large-text': { language: 'ja', viewport: { width: 390, height: 844 }, textScale: '200%' },
  'en-390-large-text-longest': {
    language: 'en',
    viewport: { width: 390, height: 844 },
    textScale: '200%',
    sample: LONGEST,
  },
  'en-tablet': { language: 'en', viewport: { width: 820, height: 1180 } },
};
