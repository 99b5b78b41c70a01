import { splitDate } from '../../../utils/dates';
import { withCommas } from '../../../utils/yen';
import { limits } from '../../limits';
import type { common as english } from '../en/common';

const counted =
  (counter: string) =>
  (count: number): string =>
    withCommas(count) + counter;

export const people = counted('人');
export const records = counted('件');

const categories = {
  oseibo: 'お歳暮',
  ochugen: 'お中元',
  onenga: 'お年賀',
  birth: '出産祝い',
  wedding: '結婚祝い',
  school: '入学祝い',
  recovery: '快気祝い',
  condolence: '香典',
  other: 'その他',
};

function shortDate(date: string): string {
  const { month, day } = splitDate(date);
  return `${month}月${day}日`;
}

export const common: typeof english = {
  appName: '贈答記録帳',
  categories,
  problems: {
    nameRequired: '名前を入力してください。',
    nameTooLong: `名前は${limits.personName}文字までです。`,
    nameTaken: '同じ名前の方がいます。「佐藤 誠（横浜）」のように区別してください。',
    nameShared: '同じ名前の方が複数います。一覧から選んでください。',
    bookNameTooLong: `帳面の名前は${limits.bookName}文字までです。`,
    bookNameDiffers: '帳面の名前と違います。',
    itemRequired: '品物を入力してください。',
    itemTooLong: `品物は${limits.item}文字までです。`,
    memoTooLong: `メモは${limits.memo}文字までです。`,
    amountInvalid: `金額は0〜${withCommas(limits.amount)}の整数で入力してください。`,
    yearInvalid: `${limits.firstYear}〜${limits.lastYear}の西暦で入力してください。`,
    nobodyTicked: 'お相手を1人以上選ぶか、追加してください。',
    title: '見出しより上にあるため、表題かもしれません。消すか、下に移してください。',
    extraColumns: '列が多すぎます。名前・品物・金額だけにするか、見出しの行も含めてください。',
    commas: 'カンマやセミコロンでは区切れません。改行か「、」で区切ってください。',
    repeatDiffers: '同じ名前が、違う品物や金額で上の行にあります。',
  },
  shortDate,
  date: date => `${splitDate(date).year}年${shortDate(date)}`,
  year: year => `${year}年`,
  occasion: ({ category, year }) => `${year}年 ${categories[category]}`,
  count: {
    people,
    records,
    books: count => `帳面${count}冊`,
    drafts: count => `入力途中の内容${count}件`,
  },
  directions: { given: '贈った', received: 'いただいた' },
  statuses: { none: '—', pending: 'お返し待ち', returned: 'お返し済み' },
  fields: {
    direction: '区分',
    category: '用途',
    year: '年',
    date: '日付',
    name: '名前',
    item: '品物',
    amount: '金額',
    memo: 'メモ',
    returnStatus: 'お返し',
    returnItem: 'お返しの品',
    returnAmount: 'お返しの金額',
    returnDate: 'お返しした日',
  },
  buttons: {
    back: '戻る',
    cancel: 'キャンセル',
    close: '閉じる',
    delete: '削除',
    discard: '破棄',
    dismiss: '表示を消す',
    done: '完了',
    rename: '名前を変更',
    save: '保存',
    tryAgain: 'もう一度試す',
    undo: '元に戻す',
    earlierYear: '前の年',
    laterYear: '次の年',
  },
  tabs: { Home: 'ホーム', Returns: 'お返し', People: 'お相手', Settings: '設定' },
  failures: {
    save: '保存できませんでした。記録は変わっていません。空き容量を確かめて、もう一度お試しください。',
    file: 'ファイルを作れませんでした。空き容量を確かめて、もう一度お試しください。',
    open: 'ほかのアプリを開けませんでした。もう一度お試しください。',
  },
  defaultNames: {
    starterBook: 'わが家の帳面',
    book: '復旧した帳面',
    person: count => `名前不明の方 ${count}`,
  },
};
