import { readAmount } from '../input';
import { isBlank, nameKey, trimmed } from '../names';

type Column = 'name' | 'item' | 'amount';

/** One would-be person of a pasted list, still as text. */
export interface ListRow extends Partial<Record<Column, string>> {
  name: string;
  /** The text that the row came from. */
  source: string;
  flaw?: 'heading' | 'title' | 'extraColumns' | 'commas';
}

const LINE_BREAK = /\r\n|[\n\r\v\u2028\u2029]/;
const NAME_SEPARATOR = /[、､]/;
const DIGITS = '[0-9０-９]{1,4}';
const MARKER = `[-*+•‣◦·・･●○◯◎■□◆◇▪★☆※✓✔☐☑–—－＊①-⑳]\\ufe0f?|\\[[ x]\\]|[(（]${DIGITS}[)）]`;
const LEADING_MARKERS = new RegExp(`^(?:\\s*(?:${MARKER}|${DIGITS}[.．)）、:：\\s]))+`);
const ONLY_MARKER = new RegExp(`^\\s*(?:${MARKER}|${DIGITS}[.．)）]?)\\s*$`);
/** "Clarke, Emma" is a name. A comma with no space after it, or after Japanese, parts something. */
const PARTING_COMMA = /[;；]|[,，]\S|[\u3000-\uffef][,，]\s*\S/;
const QUOTED_CELL = /(^|\t)"((?:[^"\t]|"")*)"(?=\t|$)/gm;

const HEADINGS: Record<Column, RegExp> = {
  name: /^((full)?names?|recipients?|person|people|[おご御]?(名前|氏名|芳名|宛名|宛先|相手|届け先)|なまえ|[贈送]り[先主])$/,
  item: /^(items?|gifts?|お?品(物|名|目)?|商品名?|贈り物|贈答品|ギフト|内容)$/,
  amount: /^(amount|price|cost|yen|金額|価格|値段|予算|円)(\(.*\))?$/,
};
const OTHER_HEADING =
  /address|phone|tel|mail|note|memo|date|住所|郵便|〒|電話|備考|メモ|日|続柄|関係|敬称|ふりがな|フリガナ|よみ/;
const TOTAL = /^(total|sum|合計|総計|小計|計)$/;

export function splitLines(text: string): string[] {
  // A spreadsheet quotes a cell that holds a line break.
  const unquoted = text.replace(
    QUOTED_CELL,
    (_, before: string, cell: string) => before + cell.replace(/""/g, '"').replace(/[\r\n]+/g, ' '),
  );
  return unquoted.split(LINE_BREAK).filter(line => !isBlank(line));
}

const withoutMarkers = (text: string): string =>
  trimmed(trimmed(text).replace(LEADING_MARKERS, ''));

function columnsNamedBy(cells: string[]): Record<Column, number> | null {
  const keys = cells.map(nameKey);
  const find = (column: Column): number => keys.findIndex(key => HEADINGS[column].test(key));
  const [named, item, amount] = [find('name'), find('item'), find('amount')];
  // Whatever heads the column before "Item" and "Amount" heads the names.
  const name = named >= 0 ? named : Math.min(item, amount) - 1;
  // A heading in the user's own words is read by its place, unless it is plainly something else.
  const byPlace = (place: number): number =>
    [item, amount].includes(place) || OTHER_HEADING.test(keys[place] ?? '') ? -1 : place;
  return name < 0
    ? null
    : {
        name,
        item: item >= 0 ? item : byPlace(name + 1),
        amount: amount >= 0 ? amount : byPlace(name + 2),
      };
}

/** Without a heading the columns are name, item, amount, after any row number. */
function rowOfCells(cells: string[], source: string): ListRow {
  const [name = '', item, amount, ...extra] = ONLY_MARKER.test(cells[0] ?? '')
    ? cells.slice(1)
    : cells;
  const row = { source, name: withoutMarkers(name) };
  if (!extra.every(isBlank)) {
    return { ...row, flaw: 'extraColumns' };
  }
  const onlyAmount = isBlank(amount ?? '') && typeof readAmount(item ?? '').value === 'number';
  return onlyAmount ? { ...row, amount: item } : { ...row, item, amount };
}

function rowsOfNames(line: string): ListRow[] {
  return withoutMarkers(line)
    .split(NAME_SEPARATOR)
    .map(part => withoutMarkers(part).replace(/[,，]$/, ''))
    .filter(name => !isBlank(name) && !ONLY_MARKER.test(name))
    .map(name => ({ name, source: name, flaw: PARTING_COMMA.test(name) ? 'commas' : undefined }));
}

/** A line with tabs is a spreadsheet row. Any other holds names parted by 、. */
export function rowsOf(lines: readonly string[]): ListRow[] {
  // Tabs that begin every line are indentation, or empty columns.
  const indent = Math.min(...lines.map(line => line.search(/[^\t]/)));
  let columns: Record<Column, number> | null = null;
  const rows = lines.flatMap((source): ListRow[] => {
    const cells = source.slice(indent).split('\t');
    const named = columnsNamedBy(cells);
    if (named) {
      columns = cells.length > 1 ? named : columns;
      return [{ source, name: trimmed(source), flaw: 'heading' }];
    }
    if (cells.length > 1 && columns) {
      const name = withoutMarkers(cells[columns.name] ?? '');
      return [{ source, name, item: cells[columns.item], amount: cells[columns.amount] }];
    }
    return source.trimStart().includes('\t') ? [rowOfCells(cells, source)] : rowsOfNames(source);
  });
  const tableStart = rows.findIndex(row => row.flaw === 'heading' && row.name.includes('\t'));
  return rows.map((row, index) => {
    if (index < tableStart && !row.flaw) {
      return { ...row, flaw: 'title' };
    }
    return TOTAL.test(nameKey(row.name)) ? { ...row, flaw: 'heading' } : row;
  });
}
