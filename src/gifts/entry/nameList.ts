import { limits } from '../../constants/limits';
import { addToGroup } from '../../utils/collections';
import { readAmount, readForm, readItem, readName, type Problem } from '../input';
import { nameKeys } from '../names';
import { indexNames, type Named } from '../nameSearch';
import type { Gift } from '../schemas';
import { rowsOf, splitLines, type ListRow } from './listText';

export type ListProblem = Problem | 'title' | 'extraColumns' | 'commas' | 'repeatDiffers';

export type ListEntry = Pick<ListRow, 'name' | 'source'> &
  (
    | { status: 'new'; gift: Partial<Gift>; similarTo?: string }
    | { status: 'known'; gift: Partial<Gift>; id: string }
    | { status: 'repeated' }
    | { status: 'heading' }
    | { status: 'unusable'; problem: ListProblem }
  );

/** A row that names its own item but leaves its amount cell empty has no amount. */
function giftOfRow(row: ListRow, { item, amount }: Gift): Partial<Gift> {
  const hasAmount = amount !== null || (item !== '' && row.amount !== undefined);
  return { ...(item !== '' && { item }), ...(hasAmount && { amount }) };
}

export function isListTooLong(text: string): boolean {
  return text.length > limits.listCharacters || splitLines(text).length > limits.listLines;
}

/** What adding this text would do, line by line. */
export function previewList(text: string, people: readonly Named[]): ListEntry[] | 'tooLong' {
  const rows = isListTooLong(text) ? null : rowsOf(splitLines(text));
  if (!rows || rows.length > limits.listLines) {
    return 'tooLong';
  }
  const same = indexNames(people, 'same');
  const near: Map<string, { name: string }[]> = indexNames(people, 'near');
  const giftsSeen = new Map<string, string>();

  return rows.map((row): ListEntry => {
    const shown = { name: row.name, source: row.source };
    const unusable = (problem: ListProblem): ListEntry => ({
      ...shown,
      status: 'unusable',
      problem,
    });
    if (row.flaw) {
      return row.flaw === 'heading' ? { ...shown, status: 'heading' } : unusable(row.flaw);
    }
    const { values, problems } = readForm({
      name: readName(row.name),
      item: readItem(row.item ?? ''),
      amount: readAmount(row.amount ?? ''),
    });
    if (problems) {
      return unusable(problems.name ?? problems.item ?? 'amountInvalid');
    }
    const keys = nameKeys(values.name);
    const gift = giftOfRow(row, values);
    const [known, namesake] = same.get(keys.same) ?? [];
    if (namesake) {
      return unusable('nameShared');
    }
    if (giftsSeen.has(keys.same)) {
      const agrees = [giftsSeen.get(keys.same), '{}'].includes(JSON.stringify(gift));
      return agrees ? { ...shown, status: 'repeated' } : unusable('repeatDiffers');
    }
    giftsSeen.set(keys.same, JSON.stringify(gift));
    if (known) {
      return { ...shown, status: 'known', id: known.id, name: known.name, gift };
    }
    const similarTo = near.get(keys.near)?.[0]?.name;
    addToGroup(near, keys.near, shown);
    return { ...shown, status: 'new', gift, similarTo };
  });
}
