import type { Backup } from '../gifts/backup/format';
import { planImport, type ImportPlan } from '../gifts/backup/planImport';
import { checkSize, decode, NotABackup, readBackup } from '../gifts/backup/read';
import { isUnfinished } from '../gifts/entry/draft';
import type { Shelf } from '../gifts/shelf';
import type { IncomingFile } from '../services/files';
import { createQueue } from '../utils/async';
import type { Core } from './core';
import { stage, withProgress } from './progress';

/** Every file takes one path: check, preview, one commit, report. */
export interface ImportActions {
  /** Checks a file and shows its preview, its report, or why it is refused. */
  receive(source: () => Promise<IncomingFile | null>): Promise<void>;
  pick(): Promise<void>;
  /** Commits the previewed file. If storage fails, the preview stays. */
  confirm(): Promise<void>;
  close(): void;
}

export function importActions(core: Core): ImportActions {
  const enqueue = createQueue();

  const plan = (shelf: Shelf, backup: Backup): ImportPlan =>
    planImport(shelf, backup, bookId => isUnfinished(core.get().drafts.get(bookId)));

  function preview(backup: Backup): void {
    const { change, report } = plan(core.get().shelf, backup);
    core.set({
      importing: change ? { step: 'preview', report, backup } : { step: 'report', report },
    });
  }

  // Restoring Pro from the preview changes what the import would do.
  core.state.subscribe(({ importing, shelf }, before) => {
    if (importing?.step === 'preview' && shelf !== before.shelf) {
      preview(importing.backup);
    }
  });

  const read = (file: IncomingFile): Promise<Backup> =>
    withProgress(core, 'checking', async onProgress => {
      checkSize(file.size);
      const text = await decode(await file.readBytes(), stage(onProgress, 1, 2));
      return readBackup(text, stage(onProgress, 2, 2));
    }).finally(() => file.discard());

  const receive: ImportActions['receive'] = source =>
    enqueue(async () => {
      try {
        const file = await source();
        if (file) {
          preview(await read(file));
        }
      } catch (error) {
        const refused = error instanceof NotABackup;
        core.set({
          importing: refused ? { step: 'refused', flaw: error.flaw } : { step: 'unopened' },
        });
      }
    });

  return {
    receive,
    pick: () => receive(() => core.services.files.pick()),
    confirm: () =>
      enqueue(async () => {
        const { importing } = core.get();
        if (importing?.step !== 'preview') {
          return;
        }
        let { report } = importing;
        await withProgress(core, 'importing', onProgress =>
          core.commit(
            shelf => {
              const latest = plan(shelf, importing.backup);
              report = latest.report;
              return latest.change;
            },
            { onProgress, alongside: () => ({ importing: { step: 'report', report } }) },
          ),
        );
      }),
    close: () => core.set({ importing: null }),
  };
}
