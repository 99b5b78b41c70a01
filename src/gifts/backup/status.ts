import type { Shelf } from '../shelf';

export function changedSinceBackup({ marks }: Shelf): boolean {
  return marks.lastBackup?.edition !== marks.edition;
}

/** Home's quiet line. Once dismissed, it returns with the next change. */
export function shouldSuggestBackup(shelf: Shelf): boolean {
  const dismissed = shelf.marks.backupLineDismissedAt === shelf.marks.edition;
  return shelf.ledgers.size > 0 && changedSinceBackup(shelf) && !dismissed;
}
