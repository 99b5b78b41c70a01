import type { Strings } from '../../constants/strings';
import type { ImportReport, Tally } from '../../gifts/backup/planImport';
import type { Flaw } from '../../gifts/backup/read';

type Text = Strings['importing'];

/** The lines that follow the count of records. */
export function reportLines(
  report: ImportReport,
  text: Text,
  describe: (tally: Tally) => string,
): string[] {
  return [
    text.collections.people + describe(report.people),
    text.collections.books + describe(report.books),
    ...(report.differing > 0 ? [text.differing(report.differing)] : []),
  ];
}

export function flawText(flaw: Flaw, text: Text): string {
  switch (flaw.kind) {
    case 'part':
      return text.badPart(flaw.field);
    case 'value':
      return text.badValue(text.place(flaw.collection, flaw.position), flaw.field);
    case 'conflict':
    case 'reference':
      return text[flaw.kind](text.place(flaw.collection, flaw.position));
    default:
      return text.flaws[flaw.kind];
  }
}
