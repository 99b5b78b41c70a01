import { readAmount, readItem, readName, readNewName, readYear } from '../../src/gifts/input';
import { searchNames } from '../../src/gifts/nameSearch';
import { yen } from '../../src/utils/yen';
import { launch } from '../support/app';

const relation = (listed, typed) => {
  const matches = searchNames([{ id: '1', name: listed }], typed);
  return Object.keys(matches).find(kind => matches[kind].length > 0) ?? 'none';
};

describe('names', () => {
  test.each([
    ['山田太郎', '山田 太郎', 'same'],
    ['山田 太郎', '山田\u3000太郎', 'same'],
    ['ヤマダ', 'ﾔﾏﾀﾞ', 'same'],
    ['emma clarke', 'Emma  Clarke', 'same'],
    ['山田太郎', '\ufeff山田\u200b太郎', 'same'],
    ['\ufa19田', '神田', 'same'],
    ['髙橋', '高橋', 'near'],
    ['斎藤', '斉藤', 'near'],
    ['𠮷田', '吉田', 'near'],
    ['山田太郎', '山田太郎様', 'near'],
    ['山田太郎', '山田太郎さん', 'near'],
    ['葛\u{e0100}城', '葛城', 'near'],
    ['佐藤 誠', '佐藤 誠（横浜）', 'near'],
    ['ヤマダ タロウ', 'やまだ', 'partial'],
    ['やまだ', 'ヤマ', 'partial'],
    ['山田太郎', '様', 'none'],
    ['山田太郎', '山田次郎', 'none'],
  ])('%s listed and %s typed: %s', (listed, typed, expected) => {
    expect(relation(listed, typed)).toBe(expected);
  });

  test('a name is stored and exported as typed, trimmed', async () => {
    const app = await launch();
    await app.give(['\u3000\ufa19田 Ａ\u200b ']);
    expect((await app.restart()).names).toEqual(['\ufa19田 Ａ']);
    expect(await app.export()).toContain('"\ufa19田 Ａ"');
  });

  test('lengths count code points, and nothing is cut', () => {
    expect(readName('𠮷'.repeat(40))).toEqual({ value: '𠮷'.repeat(40) });
    expect(readName('𠮷'.repeat(41))).toEqual({ problem: 'nameTooLong' });
    expect(readName(' \u200b')).toEqual({ problem: 'nameRequired' });
    expect(readItem('a'.repeat(61))).toEqual({ problem: 'itemTooLong' });
  });

  test("a person may respell their own name, but not take another's", () => {
    const people = [
      { id: '1', name: '佐藤誠' },
      { id: '2', name: '鈴木' },
    ];
    expect(readNewName('佐藤 誠', people[0], people)).toEqual({ value: '佐藤 誠' });
    expect(readNewName('佐藤 誠', people[1], people)).toEqual({ problem: 'nameTaken' });
  });
});

describe('amounts', () => {
  test.each([
    '3000',
    '3,000',
    '３，０００',
    '¥3,000',
    '￥3000',
    '3000円',
    ' \\3,000 ',
    '3千円',
    '¥3,000-',
  ])('%s is 3000', text => {
    expect(readAmount(text)).toEqual({ value: 3000 });
  });

  test.each([
    ['', null, ''],
    ['0', 0, '¥0'],
    ['1万円', 10_000, '¥10,000'],
    ['1万5千', 15_000, '¥15,000'],
    ['9999999', 9_999_999, '¥9,999,999'],
  ])('"%s" is %s, shown as "%s"', (text, value, shown) => {
    expect(readAmount(text)).toEqual({ value });
    expect(yen(value)).toBe(shown);
  });

  test.each([
    '3.5',
    '-1',
    'abc',
    '10000000',
    '3.000',
    '30,00',
    '1e3',
    '1万5',
    '1000万',
    '円',
    '3000 5000',
  ])('%s is refused', text => {
    expect(readAmount(text)).toEqual({ problem: 'amountInvalid' });
  });
});

test.each([
  ['2024', 2024],
  ['２０２４年', 2024],
  ['24', undefined],
  ['20244', undefined],
  ['', undefined],
])('the year "%s" is %s', (text, year) => {
  expect(readYear(text).value).toBe(year);
});
