import { errorCodes, isErrorWithCode, pick, saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import type { Files } from '../files';
import { clearEarlierRuns, newCachePath } from './cache';
import { readBytes, toFileUri, toPath, writeText } from './disk';
import { copyIn, openInbox } from './incoming';

function nullIfCancelled(error: unknown): null {
  if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
    return null;
  }
  throw error;
}

export function createDeviceFiles(): Files {
  const inbox = openInbox();

  return {
    async write(name, mimeType, text) {
      const path = await newCachePath(name);
      await writeText(path, text);
      return { uri: toFileUri(path), name, mimeType };
    },

    readBytes: file => readBytes(toPath(file.uri)),

    async share({ uri, mimeType }) {
      const { success } = await Share.open({ url: uri, type: mimeType, failOnCancel: false });
      if (success) {
        return 'done';
      }
      return Platform.OS === 'android' ? 'unknown' : 'cancelled';
    },

    async saveToFolder({ uri, name, mimeType }) {
      const options = { sourceUris: [uri], fileName: name, mimeType, copy: true };
      const saved = await saveDocuments(options).catch(nullIfCancelled);
      if (saved?.[0].error) {
        throw new Error(saved[0].error);
      }
      return saved ? 'done' : 'cancelled';
    },

    // Every type is offered: a backup is judged by its content.
    async pick() {
      const picked = await pick().catch(nullIfCancelled);
      return picked && copyIn(picked[0].uri);
    },

    onIncoming: inbox.onIncoming,

    async clearCache() {
      await Promise.allSettled([clearEarlierRuns(), inbox.clearLeftovers()]);
    },
  };
}
