import type { Damage, Opened } from '../database/open';
import type { Backup } from '../gifts/backup/format';
import type { ImportReport } from '../gifts/backup/planImport';
import type { Flaw } from '../gifts/backup/read';
import type { Change } from '../gifts/change';
import type { Draft } from '../gifts/entry/draft';
import type { GiftRecord } from '../gifts/schemas';
import type { Shelf } from '../gifts/shelf';
import type { Language } from '../types/language';

/** The last step, while it can be taken back: until the data next changes or a draft begins. */
export type Undo = { reverse: Change; edition: number } & (
  { kind: 'save'; draft: Draft; count: number } | { kind: 'return'; record: GiftRecord }
);

export type ImportStep =
  | { step: 'preview'; report: ImportReport; backup: Backup }
  | { step: 'report'; report: ImportReport }
  | { step: 'refused'; flaw: Flaw }
  | { step: 'unopened' };

export interface Progress {
  task: 'exporting' | 'checking' | 'importing';
  fraction: number;
}

export interface State {
  phase: 'loading' | Opened['phase'];
  damage: Damage | null;
  /** What is committed. While the phase is `damaged`, what can be read. */
  shelf: Shelf;
  /** By book id. */
  drafts: ReadonlyMap<string, Draft>;
  /** The last attempt to store a draft failed. */
  draftAtRisk: boolean;
  undo: Undo | null;
  today: string;
  language: Language;
  progress: Progress | null;
  importing: ImportStep | null;
  proSheetOpen: boolean;
  /** The one invitation to reminders, made by the first seasonal save, is unanswered. */
  invitingReminders: boolean;
  notificationsDenied: boolean;
}
