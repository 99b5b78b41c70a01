import {
  deleteRecord,
  findRecord,
  saveRecord,
  withReturnDate,
  type RecordInput,
  type RecordRef,
} from '../gifts/records';
import { must } from '../gifts/shelf';
import type { Core } from './core';

export interface RecordActions {
  save(input: RecordInput, ref?: RecordRef): Promise<boolean>;
  remove(ref: RecordRef): Promise<boolean>;
  markReturned(ref: RecordRef): Promise<boolean>;
}

export function recordActions(core: Core): RecordActions {
  return {
    save: (input, ref) => core.commit((shelf, moment) => saveRecord(shelf, input, ref, moment)),
    remove: ref => core.commit(shelf => deleteRecord(shelf, ref)),
    markReturned: ref =>
      core.commit(
        (shelf, { today, now }) => {
          const record = findRecord(shelf, ref);
          return record?.returnStatus === 'pending'
            ? { records: { put: [withReturnDate(record, today, now)] } }
            : null;
        },
        {
          alongside: ({ before }) => ({
            undo: {
              kind: 'return',
              record: must(findRecord(core.database.shelf, ref), 'the record'),
              reverse: { records: { put: [must(findRecord(before, ref), 'the record')] } },
              edition: core.database.shelf.marks.edition,
            },
          }),
        },
      ),
  };
}
