import fs from 'node:fs';
import { pathToFileURL } from 'node:url';
import { Platform } from 'react-native';
import { contentProvider, putFile, sandbox } from './native';

export const isIos = Platform.OS === 'ios';

/** The names of all the files that the app holds. */
export const filesInSandbox = () =>
  fs
    .readdirSync(sandbox, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => entry.name);

/** Returns the URI under which this system would offer the file to the app. */
export function offerFile(name: string, content: string) {
  if (isIos) {
    return pathToFileURL(putFile(`${sandbox}/Documents/Inbox/${name}`, content)).href;
  }
  const uri = `content://documents/document/primary%3ADownload%2F${encodeURIComponent(name)}`;
  contentProvider.set(uri, content);
  return uri;
}

let uptime = 0;

/** Returns the URL that Linking reports for a file that is opened in, or shared to, the app. */
export const sendFile = (name: string, content: string) =>
  offerFile(name, content) + (isIos ? '' : `#${++uptime}`);

export const textOf = async file => Buffer.from(await file.readBytes()).toString();

export const settle = () => new Promise(resolve => setTimeout(resolve));
