import { backupOf, backupText } from '../gifts/backup/format';
import { checkSize, decode, readBackup } from '../gifts/backup/read';
import { ledgerOf, type Ledger } from '../gifts/ledgers';
import { hasPro } from '../gifts/pro';
import { ledgerCsv } from '../gifts/reports/csv';
import { ledgerHtml } from '../gifts/reports/printedLedger';
import type { Marks, Occasion } from '../gifts/schemas';
import { must, type Shelf } from '../gifts/shelf';
import type { CachedFile } from '../services/files';
import { fileStamp } from '../utils/dates';
import type { Core } from './core';
import { stage, withProgress } from './progress';

export type BackupStamp = NonNullable<Marks['lastBackup']>;
export type BackupRoute = 'share' | 'saveToFolder';

export interface ExportActions {
  /** `unknown` means that the system cannot say whether the file went anywhere. */
  backup(
    route: BackupRoute,
  ): Promise<{ outcome: 'done' | 'cancelled' | 'unknown'; stamp: BackupStamp }>;
  /** Notes that this backup is safely outside the app. */
  confirmBackup(stamp: BackupStamp): Promise<boolean>;
  dismissBackupLine(): Promise<boolean>;
  csv(occasion: Occasion): Promise<void>;
  pdf(occasion: Occasion): Promise<void>;
}

export function exportActions(core: Core): ExportActions {
  const { files, printer } = core.services;

  const writeBackup = (shelf: Shelf, now: Date): Promise<CachedFile> =>
    withProgress(core, 'exporting', async onProgress => {
      const text = await backupText(backupOf(shelf), now.toISOString(), stage(onProgress, 1, 3));
      const name = `gift-record-book-${fileStamp(now)}.json`;
      const file = await files.write(name, 'application/json', text);
      const bytes = await files.readBytes(file);
      checkSize(bytes.length);
      const readBack = await decode(bytes, stage(onProgress, 2, 3));
      must(readBack === text, 'a file that reads back as it was written');
      await readBackup(text, stage(onProgress, 3, 3));
      return file;
    });

  async function shareLedger(
    occasion: Occasion,
    write: (ledger: Ledger, shelf: Shelf, name: string) => Promise<CachedFile>,
  ): Promise<void> {
    const { shelf } = core.get();
    must(hasPro(shelf), 'Pro');
    const ledger = ledgerOf(shelf.ledgers, shelf.settings.currentBookId, occasion);
    await files.share(await write(ledger, shelf, `${occasion.category}-${occasion.year}`));
  }

  return {
    async backup(route) {
      const { shelf } = core.get();
      const now = core.services.now();
      const outcome = await files[route](await writeBackup(shelf, now));
      return { outcome, stamp: { at: now.toISOString(), edition: shelf.marks.edition } };
    },
    confirmBackup: lastBackup => core.commit(() => ({ marks: { lastBackup } })),
    dismissBackupLine: () =>
      core.commit(shelf => ({ marks: { backupLineDismissedAt: shelf.marks.edition } })),
    csv: occasion =>
      shareLedger(occasion, (ledger, shelf, name) =>
        files.write(`${name}.csv`, 'text/csv', ledgerCsv(ledger, shelf.people, core.strings)),
      ),
    pdf: occasion =>
      shareLedger(occasion, (ledger, shelf, name) =>
        printer.toPdf(ledgerHtml(ledger, shelf, core.strings), `${name}.pdf`),
      ),
  };
}
