import { copyFile, DocumentDirectoryPath, readDir, stat } from '@dr.pogodin/react-native-fs';
import { randomUUID } from 'expo-crypto';
import { AppState, Linking, Platform } from 'react-native';
import type { Files, IncomingFile } from '../files';
import { newCachePath } from './cache';
import { readBytes, removeQuietly, toPath } from './disk';
import { createMailbox } from './mailbox';

const IS_IOS = Platform.OS === 'ios';
const INCOMING_SCHEME = IS_IOS ? 'file://' : 'content://';
const IOS_SANDBOX = DocumentDirectoryPath.replace(/Documents$/, '');
const IOS_INBOX = `${DocumentDirectoryPath}/Inbox`;
/** MainActivity adds the time of arrival to each URI. */
const ANDROID_STAMP = /#\d+$/;

/** Copies a picked or received file to the cache, as `stat` is unreliable on a content URI. */
export async function copyIn(uri: string): Promise<IncomingFile> {
  const source = IS_IOS ? toPath(uri) : uri;
  const path = await newCachePath('incoming');
  try {
    await copyFile(source, path);
  } catch (error) {
    // Half a copy may be what has filled the disk.
    await removeQuietly(path);
    throw error;
  }
  // iOS hands over a copy of its own making. A file outside the sandbox is the user's original.
  if (IS_IOS && source.includes(IOS_SANDBOX)) {
    await removeQuietly(source);
  }
  const { size } = await stat(path);
  return { size, readBytes: () => readBytes(path), discard: () => removeQuietly(path) };
}

interface Inbox {
  onIncoming: Files['onIncoming'];
  clearLeftovers(): Promise<void>;
}

/** Listens from now on, so that a file sent while the book is still loading is not missed. */
export function openInbox(): Inbox {
  const mailbox = createMailbox<() => Promise<IncomingFile>>();
  const arrivals = new Set<string>();

  function post(url: string, key: string): void {
    if (url.startsWith(INCOMING_SCHEME)) {
      arrivals.add(url);
      mailbox.post(key, () => copyIn(url.replace(ANDROID_STAMP, '')));
    }
  }

  async function postLaunchFile(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url && !arrivals.has(url)) {
      post(url, url);
    }
  }

  // iOS gives a file that is sent again the same URL, so there every event counts.
  Linking.addEventListener('url', ({ url }) => post(url, IS_IOS ? randomUUID() : url));
  // Android can start a new activity in a living process, and sends no event for its file.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      postLaunchFile().catch(console.warn);
    }
  });

  return {
    onIncoming(listener) {
      postLaunchFile().catch(console.warn);
      return mailbox.listen(listener);
    },
    async clearLeftovers() {
      if (IS_IOS) {
        const files = await readDir(IOS_INBOX);
        await postLaunchFile();
        // A file that has just arrived lies among the leftovers, which can wait one launch.
        if (arrivals.size === 0) {
          await Promise.all(files.map(file => removeQuietly(file.path)));
        }
      }
    },
  };
}
