import type { Strings } from '../../constants/strings';
import { characterCount, joinParts } from '../../utils/text';
import { yen } from '../../utils/yen';
import type { Ledger } from '../ledgers';
import { nameOf, type Shelf } from '../shelf';

// All sizes are in em of a page 52 em wide. WebKit does not repeat a table's heading, so the pages
// are cut here, allowing one em for each character: no font that a phone falls back on is wider.
const COLUMN_WIDTHS = [3, 12, 15, 7, 7.5, 7.5];
const NAME_CHARACTERS_PER_LINE = 10;
const ITEM_CHARACTERS_PER_LINE = 13;
const LINE_HEIGHT = 1.4;
const ROW_PADDING = 0.8;
const ROWS_HEIGHT = 62;

const STYLE = `
@page { size: A4; margin: 0 }
* { box-sizing: border-box }
body { margin: 0; font: 9.5pt/${LINE_HEIGHT} sans-serif }
section { width: 52em; margin: 0 auto; padding-top: 4.5em }
section + section { page-break-before: always }
h1 { margin: 0; font-size: 1.7em }
p { margin: 0 0 0.8em; display: flex; justify-content: space-between }
table { width: 100%; table-layout: fixed; border-collapse: collapse }
th, td { padding: 0.35em 0.4em; text-align: left; vertical-align: top }
td { border-bottom: 0.5pt solid gray; overflow-wrap: anywhere }
thead th { border-bottom: 1.5pt solid }
tr > :nth-child(4), .total :last-child { text-align: right; padding-right: 1em; white-space: nowrap }
.total th { border-top: 1.5pt solid; font-size: 1.15em }`;

const escapeHtml = (text: string): string =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

const rowHtml = (tag: 'td' | 'th', cells: string[]): string =>
  `<tr>${cells.map(cell => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;

function cutPages(ledger: Ledger, shelf: Shelf, strings: Strings): string[] {
  const pages: string[] = [];
  let page = '';
  let used = 0;
  ledger.records.forEach((record, index) => {
    const name = nameOf(shelf.people, record.personId);
    const received = record.direction === 'received' && strings.directions.received;
    const item = joinParts([received, record.item]);
    const lines = Math.ceil(
      Math.max(
        characterCount(name) / NAME_CHARACTERS_PER_LINE,
        characterCount(item) / ITEM_CHARACTERS_PER_LINE,
      ),
    );
    const height = lines * LINE_HEIGHT + ROW_PADDING;
    if (used + height > ROWS_HEIGHT) {
      pages.push(page);
      page = '';
      used = 0;
    }
    const status = strings.statuses[record.returnStatus];
    page += rowHtml('td', [String(index + 1), name, item, yen(record.amount), record.date, status]);
    used += height;
  });
  return [...pages, page];
}

export function ledgerHtml(ledger: Ledger, shelf: Shelf, strings: Strings): string {
  const { fields } = strings;
  const title = escapeHtml(strings.occasion(ledger));
  const book = escapeHtml(shelf.books.get(ledger.bookId)?.name ?? '');
  const columns = COLUMN_WIDTHS.map(width => `<col style="width:${width}em">`).join('');
  const headings = ['No.', fields.name, fields.item, fields.amount, fields.date];
  const total =
    `<tr class="total"><th colspan="2">${escapeHtml(strings.ledger.total)}</th>` +
    `<th colspan="2">${yen(ledger.total)}</th></tr>`;
  const pages = cutPages(ledger, shelf, strings).map(
    (rows, index, { length }) =>
      `<section><h1>${title}</h1><p><span>${book}</span><span>${index + 1} / ${length}</span></p>` +
      `<table>${columns}<thead>${rowHtml('th', [...headings, fields.returnStatus])}</thead>` +
      `<tbody>${rows}${index === length - 1 ? total : ''}</tbody></table></section>`,
  );
  // Japanese in either language, so that names get Japanese glyphs from the system's fonts.
  return (
    `<!doctype html><html lang="ja"><head><meta charset="utf-8"><title>${title}</title>` +
    `<style>${STYLE}</style></head><body>${pages.join('')}</body></html>`
  );
}
