/** White space, and the zero-width characters that come along with copied text. */
const UNSEEN = '\\s\\u00ad\\u180e\\u200b-\\u200f\\u202a-\\u202e\\u2060-\\u2069\\ufeff';
const ANY_UNSEEN = new RegExp(`[${UNSEEN}]`, 'g');
const ANY_SEEN = new RegExp(`[^${UNSEEN}]`);
const SEEN_SPAN = new RegExp(`[^${UNSEEN}](?:[^]*[^${UNSEEN}])?`);

/** Each group is a common kanji followed by the forms that family names also use. */
const KANJI_VARIANTS =
  '高髙 崎﨑嵜碕 吉𠮷 斉斎齋齊 辺邊邉 沢澤 浜濱濵 島嶋嶌 広廣 国國 桜櫻 徳德 恵惠 富冨 柳栁 竜龍 滝瀧 ' +
  '瀬瀨 黒黑 真眞 関關 条條 峰峯 館舘 淵渕 蔵藏 栄榮 寿壽 実實 礼禮 万萬 与與 曽曾 薮藪 桧檜 槙槇 ' +
  '桑桒 松枩 土圡 野埜 杉杦 船舩 亀龜 塩鹽 会會 学學 豊豐 浅淺 稲稻 横橫 緑綠 来來 静靜 二弐 けゖ';

const COMMON_FORM = new Map(
  KANJI_VARIANTS.split(' ').flatMap(group => {
    const [common = '', ...variants] = [...group];
    return variants.map(variant => [variant, common] as const);
  }),
);
const ANY_VARIANT = new RegExp([...COMMON_FORM.keys()].join('|'), 'g');
const VARIATION_SELECTOR = /[\ufe00-\ufe0f]|\udb40[\udd00-\uddef]/g;
const NOTE_OR_PUNCTUATION = /\([^)]*\)|^(mr|mrs|ms|dr)\.|[.,・'’-]/g;
const HONORIFIC = /(様|さま|さん|殿|先生|御中|ちゃん|くん|君|氏)$/;

export function isBlank(text: string): boolean {
  return !ANY_SEEN.test(text);
}

export function trimmed(text: string): string {
  return SEEN_SPAN.exec(text)?.[0] ?? '';
}

/** Names with one key are the same name. NFKC rewrites name kanji, so a key is never stored. */
export function nameKey(name: string): string {
  return name.normalize('NFKC').toLowerCase().replace(ANY_UNSEEN, '');
}

export interface NameKeys {
  same: string;
  /** `same`, with katakana as hiragana. */
  search: string;
  /** `search` without what one writer adds and another leaves out. Only ever a suggestion. */
  near: string;
}

export function nameKeys(name: string): NameKeys {
  const same = nameKey(name);
  const search = same.replace(/[ァ-ヶ]/g, kana => String.fromCharCode(kana.charCodeAt(0) - 0x60));
  const near = search
    .replace(VARIATION_SELECTOR, '')
    .replace(ANY_VARIANT, variant => COMMON_FORM.get(variant) ?? variant)
    .replace(NOTE_OR_PUNCTUATION, '')
    .replace(HONORIFIC, '');
  return { same, search, near: near || search };
}
