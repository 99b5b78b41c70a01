import { appendFile, read, stat, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';

/** Hermes has this global; React Native's types do not declare it. */
declare const TextEncoder: new () => { encode(text: string): Uint8Array };

/**
 * Bytes cross to and from native code as base64. In pieces, a large file neither exhausts
 * Android's Java heap nor holds the JavaScript thread for long.
 */
const PIECE_BYTES = 192 * 1024;

const FILE_SCHEME = 'file://';

export function toFileUri(path: string): string {
  return FILE_SCHEME + path.split('/').map(encodeURIComponent).join('/');
}

/** The fs library drops the scheme of a file URI, but does not decode the rest. */
export function toPath(fileUri: string): string {
  return decodeURIComponent(fileUri.slice(FILE_SCHEME.length));
}

export async function readBytes(path: string): Promise<Uint8Array> {
  const { size } = await stat(path);
  const bytes = new Uint8Array(size);
  for (let at = 0; at < size; at += PIECE_BYTES) {
    bytes.set(toByteArray(await read(path, PIECE_BYTES, at, 'base64')), at);
  }
  return bytes;
}

export async function writeText(path: string, text: string): Promise<void> {
  const bytes = new TextEncoder().encode(text);
  await writeFile(path, '');
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    await appendFile(path, fromByteArray(bytes.subarray(at, at + PIECE_BYTES)), 'base64');
  }
}

/** For copies that may be gone already, and that a later launch clears otherwise. */
export function removeQuietly(path: string): Promise<void> {
  return unlink(path).catch(() => {});
}
