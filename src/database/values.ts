import * as v from 'valibot';
import type { KeyValueStorage } from '../services/storage';

export interface StoredValue {
  key: string;
  /** Null if nothing is stored, undefined if storage refused the read. */
  text: string | null | undefined;
  /** Undefined unless the text is JSON. */
  json: unknown;
}

export async function readValue(storage: KeyValueStorage, key: string): Promise<StoredValue> {
  let text: StoredValue['text'];
  try {
    text = await storage.getItem(key);
    return { key, text, json: text === null ? undefined : JSON.parse(text) };
  } catch {
    return { key, text, json: undefined };
  }
}

export function parsed<T>(schema: v.GenericSchema<unknown, T>, json: unknown): T | undefined {
  const result = v.safeParse(schema, json);
  return result.success ? result.output : undefined;
}
