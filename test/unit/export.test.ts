import { stringsFor } from '../../src/constants/strings';
import { changedSinceBackup, shouldSuggestBackup } from '../../src/gifts/backup/status';
import { ledgerOf } from '../../src/gifts/ledgers';
import { ledgerHtml } from '../../src/gifts/reports/printedLedger';
import { launch, launchWith, storeWith } from '../support/app';
import { backupFile, giftsTo, household, numbered } from '../support/builders';

const LEDGER = { category: 'oseibo', year: 2025 };

describe('a backup', () => {
  test('has a dated name and only the fields of the format', async () => {
    const app = await launch();
    const file = JSON.parse(await app.export());
    expect(app.files.shared[0].name).toBe('gift-record-book-2026-12-05-1000.json');
    expect(file).toEqual({
      format: 'gift-ledger',
      version: 1,
      exportedAt: app.now().toISOString(),
      ...app.data,
    });
  });

  test('is not offered if it reads back differently', async () => {
    const app = await launch();
    app.files.readBytes = async file => Buffer.from(file.text.replace('My book', 'My boot'));
    await expect(app.exports.backup('share')).rejects.toThrow('reads back');
    expect([app.files.shared, app.state.progress]).toEqual([[], null]);
  });

  test('is suggested until one is confirmed, or the line dismissed, and again after a save', async () => {
    const app = await launch();
    const seen = [shouldSuggestBackup(app.shelf)];
    const after = async step => seen.push((await step) && shouldSuggestBackup(app.shelf));
    await after(app.give(['Ann']));
    await after(app.exports.dismissBackupLine());
    await after(app.give(['Ben']));
    const exported = app.exports.backup('share');
    await after(exported);
    await after(app.exports.confirmBackup((await exported).stamp));
    await after(app.reminders.turn(true));
    expect(seen).toEqual([false, true, false, true, true, false, false]);
    await app.people.archive(app.idOf('Ann'), true);
    expect(changedSinceBackup(app.shelf)).toBe(true);
  });
});

describe('CSV', () => {
  async function csvOf(gifts, language = 'en') {
    const app = await launchWith(backupFile(household(gifts)), {
      billing: storeWith(true),
      language: () => language,
    });
    await app.exports.csv(LEDGER);
    return app.files.shared[0].text;
  }

  test('has a byte-order mark, CRLF, quoting and bare amounts', async () => {
    const gifts = [
      { name: '𠮷田', item: 'Ham, "best"', amount: 12_000, memo: 'two\nlines' },
      { name: 'Ann', direction: 'received', amount: null },
    ];
    expect(await csvOf(gifts)).toBe(
      '\ufeffYear,Occasion,Given or received,Name,Item,Amount,Date,Memo,Return,Return item,Return amount,Return date\r\n' +
        '2025,Oseibo,Given,𠮷田,"Ham, ""best""",12000,2025-12-05,"two\nlines",,,,\r\n' +
        '2025,Oseibo,Received,Ann,Ham,,2025-12-05,,Pending,,,\r\n',
    );
    expect(await csvOf(gifts, 'ja')).toMatch(/^\ufeff年,用途,区分,名前,.*\r\n2025,お歳暮,贈った,/);
  });

  test.each([
    '=1+1',
    '+1',
    '-1',
    '@SUM(A1)',
    '\t=1',
    '\r=1',
    '＝1',
    '09012345678',
    '1-2',
    '１２月５日',
  ])('%j stays text', async memo => {
    expect(await csvOf([{ name: 'Ann', memo }])).toContain(`'${memo}`);
  });
});

test('the printed ledger escapes text, repeats its headings on every page and ends with the total', async () => {
  const gifts = [{ name: '<b>&', item: '<script>' }, ...giftsTo(numbered(79))];
  const { shelf } = await launchWith(backupFile(household(gifts, { name: '<img src=x>' })));
  const html = ledgerHtml(ledgerOf(shelf.ledgers, 'home', LEDGER), shelf, stringsFor('en'));
  expect(html).not.toMatch(/<(b|script|img)\b/);
  const count = text => html.split(text).length - 1;
  expect(
    ['<section>', '<th>Name</th>', '<h1>Oseibo 2025', '¥3,000', '¥240,000'].map(count),
  ).toEqual([3, 3, 3, 80, 1]);
});
