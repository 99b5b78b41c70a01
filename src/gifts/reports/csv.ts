import type { Strings } from '../../constants/strings';
import type { Ledger } from '../ledgers';
import { nameOf, type Shelf } from '../shelf';

type Cell = string | number | null;

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Japanese Excel starts a formula at the full-width signs too. */
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;

function cellText(cell: Cell): string {
  if (typeof cell !== 'string') {
    return String(cell ?? '');
  }
  const text = FORMULA_START.test(cell) ? `'${cell}` : cell;
  return /[",;\t\r\n]/.test(text) ? `"${text.replace(/"/g, '""')}"` : text;
}

export function ledgerCsv(ledger: Ledger, people: Shelf['people'], strings: Strings): string {
  const { fields } = strings;
  const headings = [
    fields.year,
    fields.category,
    fields.direction,
    fields.name,
    fields.item,
    fields.amount,
    fields.date,
    fields.memo,
    fields.returnStatus,
    fields.returnItem,
    fields.returnAmount,
    fields.returnDate,
  ];
  const rows = ledger.records.map((record): Cell[] => [
    record.year,
    strings.categories[record.category],
    strings.directions[record.direction],
    nameOf(people, record.personId),
    record.item,
    record.amount,
    record.date,
    record.memo,
    record.returnStatus === 'none' ? null : strings.statuses[record.returnStatus],
    record.returnItem,
    record.returnAmount,
    record.returnDate,
  ]);
  const lines = [headings, ...rows].map(row => `${row.map(cellText).join(',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
