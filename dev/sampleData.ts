import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from '../src/gifts/backup/format';
import { makeRecord, NO_RETURN } from '../src/gifts/records';
import { CATEGORIES, type Category, type GiftRecord, type Person } from '../src/gifts/schemas';
import { isSeason, seasonStart } from '../src/gifts/seasons';

const FAMILY_NAMES = (
  '佐藤 鈴木 髙橋 田中 伊藤 渡邉 山本 中村 小林 加藤 𠮷田 山田 佐々木 山口 松本 井上 木村 林 斎藤 清水 山﨑 森 池田 橋本 阿部 ' +
  '石川 山下 中島 石井 小川 前田 岡田 長谷川 藤田 後藤 近藤 村上 遠藤 青木 坂本 福田 太田 西村 藤井 金子 岡本 藤原 三浦 中野 原田 松田 竹内 小野'
).split(' ');
const GIVEN_NAMES = (
  '誠 一郎 美咲 花子 和子 太郎 清 幸子 茂 洋子 博 恵子 隆 節子 進 京子 修 久美子 勇 陽子 浩 裕子 豊 直美 健一 明美 大輔 由美 ' +
  '翔太 愛 達也 真由美 学 智子 剛 彩 昭 文子 実 光子 正 千代 稔 悦子 勝 順子 弘 典子 徹 香織'
).split(' ');
const ITEMS = [
  'ハム',
  'ビール',
  '海苔',
  'コーヒー詰め合わせ',
  'りんご',
  'そうめん',
  '和菓子',
  'タオル',
];
const AMOUNTS = [3000, 3000, 3500, 4000, 5000, 10_000];
const OTHER_OCCASIONS = CATEGORIES.filter(category => !isSeason(category));

export interface SampleSize {
  records: number;
  people: number;
  seed: number;
  /** The latest year with records. Earlier years are added until there are enough. */
  lastYear: number;
}

export function seededRandom(seed: number): () => number {
  const MODULUS = 2_147_483_647;
  let state = (seed % (MODULUS - 1)) + 1;
  return () => (state = (state * 48_271) % MODULUS) / MODULUS;
}

/** Made-up names, all different up to 2,650. */
export function sampleName(index: number): string {
  return `${FAMILY_NAMES[index % FAMILY_NAMES.length]} ${GIVEN_NAMES[index % GIVEN_NAMES.length]}`;
}

/** A made-up household's book, as a backup file. The same size and seed give the same book. */
export function sampleBackup(
  size: SampleSize,
): Backup & { format: string; version: number; exportedAt: string } {
  const random = seededRandom(size.seed);
  const pick = <T>(items: readonly T[]): T => items[Math.floor(random() * items.length)]!;
  const newId = (): string =>
    'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(random() * 16).toString(16),
    );
  const createdAt = `${size.lastYear}-01-01T00:00:00.000Z`;
  const bookId = newId();
  const people = Array.from({ length: size.people }, (_, index): Person => ({
    id: newId(),
    bookId,
    name: sampleName(index),
    archived: false,
    createdAt,
  }));

  const records: GiftRecord[] = [];
  function add(person: Person, category: Category, year: number): void {
    const date = isSeason(category)
      ? seasonStart(category, year)
      : `${year}-${pick(['03', '05', '10'])}-15`;
    const stamp = `${date}T03:00:00.000Z`;
    const details = {
      ...NO_RETURN,
      direction: isSeason(category) ? ('given' as const) : ('received' as const),
      category,
      year,
      date,
      item: pick(ITEMS),
      amount: pick(AMOUNTS),
      memo: random() < 0.1 ? '百貨店から配送' : '',
      returnDate: year < size.lastYear ? `${year}-11-10` : null,
    };
    records.push(
      makeRecord({ id: newId(), bookId, personId: person.id, createdAt: stamp }, details, stamp),
    );
  }

  for (let year = size.lastYear; records.length < size.records; year--) {
    for (let count = 0; count < 3; count++) {
      add(pick(people), pick(OTHER_OCCASIONS), year);
    }
    for (const season of ['oseibo', 'ochugen', 'onenga'] as const) {
      people.filter(() => random() < 0.85).forEach(person => add(person, season, year));
    }
  }
  return {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: createdAt,
    books: [{ id: bookId, name: '佐藤家', createdAt, sortOrder: 0 }],
    people,
    records: records.slice(0, size.records),
  };
}
