import { limits } from '../../limits';
import type { data as english } from '../en/data';
import { records } from './common';

const ENTITIES = { books: '帳面', people: 'お相手', records: '記録' };

export const data: typeof english = {
  progress: {
    exporting: 'バックアップを作っています…',
    checking: 'ファイルを確かめています…',
    importing: '取り込んでいます…',
  },
  backup: {
    share: 'バックアップを書き出す',
    saveToFolder: 'バックアップをフォルダに保存',
    import: 'バックアップを取り込む',
    never: 'バックアップはまだありません',
    neverHint: '端末の紛失や故障に備えて作っておきましょう。',
    last: date => `前回のバックアップ：${date}`,
    changed: 'その後、記録が変わっています。',
    unchanged: 'その後の変更はありません。',
    done: 'バックアップを保存しました',
    askTitle: 'バックアップは保存できましたか？',
    askBody: '選んだ先にファイルが届いたかどうかは、このアプリからは分かりません。',
    yes: 'はい、保存しました',
    no: 'いいえ',
  },
  importing: {
    previewTitle: 'このバックアップを取り込みますか？',
    previewTally: ({ added, merged, skipped }) =>
      `新規${records(added)}、${merged ? `統合${records(merged)}、` : ''}登録済み${records(skipped)}`,
    previewNote: 'この端末にある記録は、変わることも消えることもありません。',
    merging: (books, into) =>
      `無料版の帳面は1冊です。${books.map(name => `「${name}」`).join('')}は「${into}」にまとめられ、同じ名前の方は1人になります。Proを購入済みなら、先に復元すると別の帳面のまま取り込めます。`,
    confirm: '取り込む',
    tally: ({ added, merged, skipped }) =>
      `追加${records(added)}、${merged ? `統合${records(merged)}、` : ''}登録済み${records(skipped)}`,
    collections: { records: '記録：', people: 'お相手：', books: '帳面：' },
    differing: count =>
      `登録済みのうち${records(count)}は内容が違います。この端末の内容をそのまま残します。`,
    refused: 'このファイルは記録帳のバックアップではありません',
    unopened: 'ファイルを開けませんでした',
    unopenedBody: 'この端末のフォルダに保存してから、「バックアップを取り込む」で選んでください。',
    unchanged: '記録は何も変わっていません。',
    flaws: {
      tooLarge: `${limits.backupMegabytes}MBを超えています。`,
      empty: '中身が空です。',
      encoding: 'UTF-8の文字ではありません。保存し直した場合は、元のファイルを使ってください。',
      notJson: '別の種類のファイルか、途中で切れています。',
      otherFormat: 'ほかのアプリのデータです。',
      newer: '新しいバージョンで作られています。アプリを更新してください。',
    },
    place: (collection, position) => `${position}番目の${ENTITIES[collection]}`,
    badPart: field => `「${field}」がないか、正しくありません。`,
    badValue: (place, field) => `${place}の「${field}」がないか、正しくありません。`,
    conflict: place => `${place}は、同じIDで内容が違います。`,
    reference: place => `${place}に対応するお相手か帳面がありません。`,
  },
  yourData: {
    title: 'データについて',
    summary: '保存場所と、機種変更のしかた',
    sections: [
      {
        title: '保存しているもの',
        body: '帳面、入力した名前、贈り物の記録、入力途中の内容、設定です。すべてこの端末の中だけにあります。',
      },
      {
        title: 'アカウントはありません',
        body: 'ログインは不要で、アプリは何も送信しません。記録が端末の外に出るのは、ご自身でファイルを書き出したときだけです。',
      },
      {
        title: 'アプリを削除すると記録も消えます',
        body: '控えはどこにもありません。時期が終わるたびにバックアップを作り、パソコン、USBメモリ、ご家族の端末などに保管してください。ファイルを持っている人は中身を読めます。',
      },
      {
        title: '端末のバックアップには入りません',
        body: '記録はiCloudやGoogleのバックアップに含まれないため、新しいiPhoneでは空の状態から始まります。Androidでも空になることがあります。',
      },
      {
        title: '機種変更のしかた',
        body: '1. 古い端末で「バックアップを書き出す」を押し、ファイルを新しい端末に送ります。\n2. 新しい端末にこのアプリを入れます。Proを購入済みなら、設定で「購入を復元」を押します。\n3. 「バックアップから戻す」を押して、ファイルを選びます。\n4. 古い端末を手放す前に、記録を確かめてください。',
      },
    ],
  },
  recovery: {
    loading: '帳面を開いています',
    damagedTitle: '帳面の一部を読めません',
    damagedBody:
      '何も上書きしていません。一時的な不具合のこともあるので、まずもう一度お試しください。',
    readable: what => `読めるもの：${what}`,
    lost: what => `読めないもの：${what}`,
    opened: '帳面をすべて読めました',
    stillUnreadable: 'やはり読めませんでした',
    nothingLost: '失われた記録・お相手・帳面は見つかっていません。',
    exportReadable: '読める分を書き出す',
    goOn: '読めない部分を除いて続ける',
    goOnTitle: '読めない部分を除きますか？',
    goOnBody:
      '残りの記録はいつもどおり開きます。バックアップがあれば、設定で取り込むと足りない分が戻ります。',
    goOnConfirm: '除いて続ける',
    unreachableTitle: '帳面を開けませんでした',
    unreachableBody:
      '端末の保存領域から応答がありません。記録は何も変えていません。アプリは削除せず、端末を再起動し、空き容量を確かめてからお試しください。',
    newerTitle: 'アプリを更新してください',
    newerBody:
      'この帳面は新しいバージョンで保存されています。そのまま残してあり、更新すると開けます。',
    crashTitle: '画面を表示できませんでした',
    crashBody:
      '保存済みの記録に影響はありません。バックアップを書き出してから、もう一度お試しください。',
  },
};
