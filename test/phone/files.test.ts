import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createDeviceFiles } from '../../src/services/device/files';
import {
  cacheFolder,
  fileDialog,
  fileSystem,
  phoneRoot,
  putFile,
  shareSheet,
} from './support/native';
import { filesInSandbox, isIos, offerFile, textOf } from './support/phone';

const files = createDeviceFiles();
const writeBackup = (text = '{}') => files.write('backup.json', 'application/json', text);
const nativeError = code => Object.assign(new Error(code), { code });

describe('writing', () => {
  test.each([
    ['an empty file', ''],
    ['a byte-order mark', '\ufeff名前,金額\r\n'],
    ['a file of many pieces', '𠮷田 髙橋様,'.repeat(50_000)],
  ])('%s is stored as UTF-8 and read back', async (_name, text) => {
    const file = await writeBackup(text);
    expect(fs.readFileSync(fileURLToPath(file.uri)).equals(Buffer.from(text))).toBe(true);
    expect(Buffer.from(text).equals(await files.readBytes(file))).toBe(true);
  });

  test("a book's name stays one file name, inside the cache", async () => {
    const file = await files.write('../実家 #1 100%?.csv', 'text/csv', 'a');
    expect(filesInSandbox()).toEqual(['.._実家 #1 100%_.csv']);
    expect(fileURLToPath(file.uri).startsWith(cacheFolder)).toBe(true);
    expect(fs.readFileSync(fileURLToPath(file.uri), 'utf8')).toBe('a');
  });

  test('a second file of the same name leaves the first alone', async () => {
    const first = await writeBackup('first');
    await writeBackup('second');
    expect(fs.readFileSync(fileURLToPath(first.uri), 'utf8')).toBe('first');
  });

  test('a full disk rejects', async () => {
    fileSystem.appendFile.mockRejectedValueOnce(nativeError('ENOSPC'));
    await expect(writeBackup()).rejects.toThrow('ENOSPC');
  });
});

describe('sharing', () => {
  test('hands over one typed file, and keeps it for the other app to read', async () => {
    shareSheet.open.mockResolvedValueOnce({ success: true });
    const file = await writeBackup();
    expect(await files.share(file)).toBe('done');
    expect(shareSheet.open.mock.calls[0][0]).toMatchObject({
      type: 'application/json',
      ...(isIos ? { urls: [file.uri] } : { url: file.uri }),
    });
    expect(filesInSandbox()).toEqual(['backup.json']);
  });

  test('believes a dismissal on iOS only', async () => {
    shareSheet.open.mockResolvedValueOnce({ success: false });
    expect(await files.share(await writeBackup())).toBe(isIos ? 'cancelled' : 'unknown');
  });

  test('rejects when the sheet fails', async () => {
    shareSheet.open.mockRejectedValueOnce(nativeError('activityError'));
    await expect(files.share(await writeBackup())).rejects.toThrow('activityError');
  });
});

describe('saving to a folder', () => {
  const dialog = isIos ? fileDialog.writeDocuments : fileDialog.saveDocument;

  test('offers a copy under its own name', async () => {
    fileDialog.writeDocuments.mockResolvedValueOnce([{ error: null }]);
    const file = await writeBackup();
    expect(await files.saveToFolder(file)).toBe('done');
    expect(dialog).toHaveBeenCalledWith({
      sourceUris: [file.uri],
      fileName: 'backup.json',
      mimeType: 'application/json',
      copy: true,
    });
  });

  test('can be cancelled', async () => {
    dialog.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
    expect(await files.saveToFolder(await writeBackup())).toBe('cancelled');
  });

  test('rejects a failure that the dialog reports in its result', async () => {
    fileDialog.writeDocuments.mockResolvedValueOnce([{ error: 'No data was copied' }]);
    await expect(files.saveToFolder(await writeBackup())).rejects.toThrow('No data was copied');
  });
});

describe('picking', () => {
  test('gives the size and bytes of a file of any type, and discards its copy', async () => {
    fileDialog.pick.mockResolvedValueOnce([{ uri: offerFile('控え 100%25.dat', '贈答') }]);
    const file = await files.pick();
    expect(fileDialog.pick.mock.calls[0][0].type).toEqual([isIos ? 'public.item' : '*/*']);
    expect(file.size).toBe(6);
    expect(await textOf(file)).toBe('贈答');

    await file.discard();
    expect(filesInSandbox()).toEqual([]);
    await expect(file.discard()).resolves.toBeUndefined();
  });

  test("leaves the user's original where it is", async () => {
    const original = putFile(`${phoneRoot}/drive/Documents/Inbox/backup.json`, '{}');
    fileDialog.pick.mockResolvedValueOnce([{ uri: pathToFileURL(original).href }]);
    await (await files.pick()).discard();
    expect(fs.readFileSync(original, 'utf8')).toBe('{}');
  });

  test('can be cancelled', async () => {
    fileDialog.pick.mockRejectedValueOnce(nativeError('OPERATION_CANCELED'));
    expect(await files.pick()).toBeNull();
  });

  test('rejects when the dialog fails', async () => {
    fileDialog.pick.mockRejectedValueOnce(nativeError('NULL_PRESENTER'));
    await expect(files.pick()).rejects.toThrow('NULL_PRESENTER');
  });

  test('removes half a copy', async () => {
    fileDialog.pick.mockResolvedValueOnce([{ uri: offerFile('film.mov', 'long') }]);
    fileSystem.copyFile.mockImplementationOnce(async (_from, to) => {
      putFile(to, 'lo');
      throw nativeError('ENOSPC');
    });
    await expect(files.pick()).rejects.toThrow('ENOSPC');
    expect(filesInSandbox()).toEqual(isIos ? ['film.mov'] : []);
  });
});

describe('clearing the cache', () => {
  test("removes what earlier runs left, and keeps this run's files", async () => {
    await jest.isolateModulesAsync(async () => {
      const earlierRun = require('../../src/services/device/files').createDeviceFiles();
      await earlierRun.write('old.csv', 'text/csv', 'a');
    });
    offerFile('unread.json', '{}');
    await writeBackup();
    expect(filesInSandbox()).toContain('old.csv');

    await files.clearCache();
    expect(filesInSandbox()).toEqual(['backup.json']);
  });

  test('resolves on a first launch, when there are no folders', async () => {
    await expect(files.clearCache()).resolves.toBeUndefined();
  });
});
