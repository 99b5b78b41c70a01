import type { Strings } from '../../constants/strings';
import type { Ledger } from '../ledgers';
import { nameOf, type Shelf } from '../shelf';

type Cell = string | number | null;

/** Tells Excel that the file is UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** Japanese Excel starts a formula at the full-width signs too. */
const FORMULA_START = /^[=+\-@\t\r\n＝＋－＠]/;

/** A spreadsheet would drop a phone number's first zero, and turn 1-2 into a date. */
const LIKE_A_NUMBER = /^[\s¥$(]*\d[\d\s,./:%()eE+年月日-]*$/;

function asText(typed: string | null): string | null {
  const isMistakable =
    typed && (FORMULA_START.test(typed) || LIKE_A_NUMBER.test(typed.normalize('NFKC')));
  return isMistakable ? `'${typed}` : typed;
}

function cellText(cell: Cell): string {
  const text = String(cell ?? '');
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
    asText(nameOf(people, record.personId)),
    asText(record.item),
    record.amount,
    record.date,
    asText(record.memo),
    record.returnStatus === 'none' ? null : strings.statuses[record.returnStatus],
    asText(record.returnItem),
    record.returnAmount,
    record.returnDate,
  ]);
  const lines = [headings, ...rows].map(row => `${row.map(cellText).join(',')}\r\n`);
  return BYTE_ORDER_MARK + lines.join('');
}
