import { previewList } from '../../src/gifts/entry/nameList';
import { launch } from '../support/app';
import { numbered } from '../support/builders';

const added = text =>
  previewList(text, [])
    .filter(entry => entry.status !== 'heading')
    .map(({ name, gift, problem }) => (problem ? { problem } : { name, ...gift }));

test.each([
  '山田 太郎\n佐藤 誠',
  '\ufeff山田 太郎\r\n\r\n \u3000\r\n佐藤 誠\r\n',
  '山田 太郎、佐藤 誠、',
  '山田 太郎､ 佐藤 誠',
  '・山田 太郎\n• 佐藤 誠',
  '- 山田 太郎\n* 佐藤 誠\n---',
  '1. 山田 太郎\n２．佐藤 誠\n3.',
  '①山田 太郎\n（2）佐藤 誠',
  '1、山田 太郎\n2 佐藤 誠',
  '1.\t山田 太郎\n•\t佐藤 誠',
  '\t山田 太郎\n佐藤 誠\t\t',
  '氏名\n山田 太郎,\n佐藤 誠',
  '"山田\n太郎"\n佐藤 誠',
])('%j is two people', text => {
  expect(added(text)).toEqual([{ name: '山田 太郎' }, { name: '佐藤 誠' }]);
});

test.each(['3M Japan', '7-Eleven', 'Clarke, Emma', 'ジョン・スミス', '一ノ瀬 一', '(株)山田'])(
  '%s is one whole name',
  name => {
    expect(added(name)).toEqual([{ name }]);
  },
);

test.each([
  '山田\tハム、ビール\t3,000',
  '名前\t品物\t金額（円）\r\n山田\tハム、ビール\t￥３，０００\r\n',
  'Name\tItem\tAmount\n山田\tハム、ビール\t3000\nTotal\t\t3000',
  'お客様\t品物\t金額\n山田\tハム、ビール\t3000',
  '名前\t贈ったもの\tいくら\n山田\tハム、ビール\t3000',
  'No.\t金額\t氏名\t住所\t品名\n1\t3000\t山田\t横浜\tハム、ビール',
  '1\t山田\tハム、ビール\t3000\t\t',
  '\t山田\tハム、ビール\t3000',
])('%j is a spreadsheet row', text => {
  expect(added(text)).toEqual([{ name: '山田', item: 'ハム、ビール', amount: 3000 }]);
});

test.each([
  ['山田\t5000', { name: '山田', amount: 5000 }],
  ['山田\t\t5000', { name: '山田', amount: 5000 }],
  ['山田\tハム', { name: '山田', item: 'ハム' }],
  ['山田\tハム\t', { name: '山田', item: 'ハム', amount: null }],
  ['氏名\t住所\t電話\n山田\t横浜\t045-000-0000', { name: '山田' }],
  ['山田\tハム\t3.5', { problem: 'amountInvalid' }],
  ['山田\tハム\t3000\t横浜', { problem: 'extraColumns' }],
  ['山田,ハム,3000', { problem: 'commas' }],
  ['山田;ハム;3000', { problem: 'commas' }],
  ['お歳暮一覧\t\t\n名前\t品物\t金額', { problem: 'title' }],
  ['山田， 佐藤', { problem: 'commas' }],
  ['あ'.repeat(41), { problem: 'nameTooLong' }],
])('%j gives %j', (text, expected) => {
  expect(added(text)).toEqual([expected]);
});

test('the preview tells new, known, repeated and unusable lines apart', () => {
  const people = ['髙橋', '佐藤', '鈴木', '鈴木'].map((name, id) => ({ id: `${id}`, name }));
  const text = '高橋\n佐 藤\n山田\n山 田\n山田\tハム\t1\n鈴木\n\tハム\t3000';
  expect(previewList(text, people)).toMatchObject([
    { status: 'new', similarTo: '髙橋' },
    { status: 'known', id: '1' },
    { status: 'new' },
    { status: 'repeated' },
    { status: 'unusable', problem: 'repeatDiffers' },
    { status: 'unusable', problem: 'nameShared' },
    { status: 'unusable', problem: 'nameRequired' },
  ]);
});

test('2,000 names are taken and one more is refused', () => {
  expect(previewList(`${numbered(2000).join('\n')}\n`, [])).toHaveLength(2000);
  expect(previewList(numbered(2001).join('\n'), [])).toBe('tooLong');
  expect(previewList(numbered(2001).join('、'), [])).toBe('tooLong');
});

test('unusable lines stay in the field, under their heading', async () => {
  const app = await launch();
  app.fill(['金額\t名前', '3000\t山田', '3.5\t佐藤']);
  expect(app.draft.added).toMatchObject([{ name: '山田' }]);
  expect(app.draft.listText).toBe('金額\t名前\n3.5\t佐藤');
});
