import * as v from 'valibot';
import { limits } from '../../constants/limits';
import type { OnProgress } from '../../utils/async';
import { sameFields } from '../../utils/collections';
import { BookSchema, CountSchema, PersonSchema, RecordSchema, TimestampSchema } from '../schemas';
import { BACKUP_FORMAT, BACKUP_VERSION, STEP, type Backup } from './format';

/** An entity in the file, counted from 1. */
interface Place {
  collection: keyof Backup;
  position: number;
}

export type FileFlaw = 'tooLarge' | 'empty' | 'encoding' | 'notJson' | 'otherFormat' | 'newer';

export type Flaw =
  | { kind: FileFlaw }
  | { kind: 'part'; field: string }
  | ({ kind: 'value'; field: string } & Place)
  | ({ kind: 'conflict' | 'reference' } & Place);

export class NotABackup extends Error {
  constructor(readonly flaw: Flaw) {
    super(`Not a ledger backup: ${JSON.stringify(flaw)}`);
  }
}

const DECODED_AT_ONCE = 256 * 1024;

const HeadSchema = v.object({ format: v.literal(BACKUP_FORMAT), version: v.unknown() });
const ListSchema = v.custom<unknown[]>(Array.isArray);
const BodySchema = v.object({
  version: CountSchema,
  exportedAt: TimestampSchema,
  books: ListSchema,
  people: ListSchema,
  records: ListSchema,
});

export function checkSize(bytes: number): void {
  if (bytes > limits.backupMegabytes * 1024 * 1024) {
    throw new NotABackup({ kind: 'tooLarge' });
  }
}

function orFlaw<T>(kind: FileFlaw, attempt: () => T): T {
  try {
    return attempt();
  } catch {
    throw new NotABackup({ kind });
  }
}

/** In pieces, because the phone's decoder is JavaScript and would hold up the screen. */
export async function decode(bytes: Uint8Array, onProgress: OnProgress): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let text = '';
  for (let start = 0; start < bytes.length; start += DECODED_AT_ONCE) {
    const end = start + DECODED_AT_ONCE;
    await onProgress(start / bytes.length);
    text += orFlaw('encoding', () =>
      decoder.decode(bytes.subarray(start, end), { stream: end < bytes.length }),
    );
  }
  return text;
}

function readBody(text: string): v.InferOutput<typeof BodySchema> {
  if (!/\S/.test(text)) {
    throw new NotABackup({ kind: 'empty' });
  }
  const json: unknown = orFlaw('notJson', () => JSON.parse(text));
  if (!v.is(HeadSchema, json)) {
    throw new NotABackup({ kind: 'otherFormat' });
  }
  if (typeof json.version === 'number' && json.version > BACKUP_VERSION) {
    throw new NotABackup({ kind: 'newer' });
  }
  const body = v.safeParse(BodySchema, json);
  if (!body.success) {
    throw new NotABackup({ kind: 'part', field: v.getDotPath(body.issues[0]) ?? '' });
  }
  return body.output;
}

/** Checks the whole file, and throws `NotABackup` at its first flaw. */
export async function readBackup(text: string, onProgress: OnProgress): Promise<Backup> {
  const body = readBody(text);
  const total = body.books.length + body.people.length + body.records.length;
  let done = 0;

  async function readAll<T extends { id: string }>(
    collection: keyof Backup,
    schema: v.GenericSchema<unknown, T>,
    isLinked: (entity: T) => boolean,
  ): Promise<Map<string, T>> {
    const entities = new Map<string, T>();
    let position = 0;
    for (const raw of body[collection]) {
      const place = { collection, position: ++position };
      const result = v.safeParse(schema, raw, { abortEarly: true });
      if (!result.success) {
        const field = v.getDotPath(result.issues[0]) ?? 'id';
        throw new NotABackup({ kind: 'value', field, ...place });
      }
      const twin = entities.get(result.output.id);
      if (twin && !sameFields(twin, result.output)) {
        throw new NotABackup({ kind: 'conflict', ...place });
      }
      if (!isLinked(result.output)) {
        throw new NotABackup({ kind: 'reference', ...place });
      }
      entities.set(result.output.id, result.output);
      if (++done % STEP === 0) {
        await onProgress(done / total);
      }
    }
    return entities;
  }

  const books = await readAll('books', BookSchema, () => true);
  const people = await readAll('people', PersonSchema, person => books.has(person.bookId));
  const records = await readAll(
    'records',
    RecordSchema,
    record => people.get(record.personId)?.bookId === record.bookId,
  );
  return {
    books: [...books.values()],
    people: [...people.values()],
    records: [...records.values()],
  };
}
