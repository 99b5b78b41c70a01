import fs from 'node:fs';
import { fileURLToPath, pathToFileURL, URL } from 'node:url';
import { Linking } from 'react-native';
import { deviceServices } from '../../src/services/device';
import {
  asyncStorage,
  cacheFolder,
  fileSystem,
  localization,
  print,
  putFile,
  sandbox,
  shareSheet,
  storedValues,
} from './support/native';
import { filesInSandbox, isIos } from './support/phone';

const { storage, printer, mail } = deviceServices;
const foldersMadeAtLaunch = [...fileSystem.mkdir.mock.calls];

describe('storage', () => {
  test('sets, gets and removes, in a database whose name never changes', async () => {
    await storage.setItem('root', '𠮷田');
    expect([...storedValues.keys()]).toEqual(['gift-record-book/root']);
    expect(await storage.getItem('root')).toBe('𠮷田');
    await storage.removeItem('root');
    expect(await storage.getItem('root')).toBeNull();
  });

  test('rejects a failed write', async () => {
    asyncStorage.setValues.mockRejectedValueOnce(new Error('disk is full'));
    await expect(storage.setItem('root', '')).rejects.toThrow('disk is full');
  });

  test("is marked at launch to stay out of an iPhone's backups", () => {
    const marked = [
      `${sandbox}/Library/Application Support`,
      { NSURLIsExcludedFromBackupKey: true },
    ];
    expect(foldersMadeAtLaunch).toEqual(isIos ? [marked] : []);
  });
});

describe('print', () => {
  test('renders A4 and gives the file its name', async () => {
    const rendered = putFile(`${cacheFolder}/Print/7f3a.pdf`, '%PDF');
    print.printToFileAsync.mockResolvedValueOnce({ uri: pathToFileURL(rendered).href });
    const file = await printer.toPdf('<p>髙橋</p>', 'お歳暮 2026.pdf');

    expect(print.printToFileAsync).toHaveBeenCalledWith({
      html: '<p>髙橋</p>',
      width: 595,
      height: 842,
      textZoom: 100,
    });
    expect(file).toMatchObject({ name: 'お歳暮 2026.pdf', mimeType: 'application/pdf' });
    expect(fs.readFileSync(fileURLToPath(file.uri), 'utf8')).toBe('%PDF');
    expect(filesInSandbox()).toEqual(['お歳暮 2026.pdf']);
  });

  test('rejects when rendering fails', async () => {
    print.printToFileAsync.mockRejectedValueOnce(new Error('not rendered'));
    await expect(printer.toPdf('', 'a.pdf')).rejects.toThrow('not rendered');
  });
});

describe('mail', () => {
  const message = { subject: 'Q&A #1?', body: '100% 髙橋\n&bcc=other@example.com + more' };

  test("the user's text stays text in the link to the mail app", async () => {
    await mail.compose({ to: 'help@example.com', ...message });
    const link = new URL(jest.mocked(Linking.openURL).mock.lastCall[0]);
    expect(link.protocol + link.pathname).toBe('mailto:help@example.com');
    expect(Object.fromEntries(link.searchParams)).toEqual({
      ...message,
      body: message.body.replace('\n', '\r\n'),
    });
  });

  test('rejects when there is no mail app', async () => {
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));
    await expect(mail.compose({ to: 'help@example.com', ...message })).rejects.toThrow('Unable');
  });

  test('without an address, opens the share sheet, which may be dismissed', async () => {
    shareSheet.open.mockResolvedValueOnce({ success: false });
    await mail.compose({ to: null, ...message });
    expect(shareSheet.open.mock.lastCall[0]).toMatchObject({
      subject: message.subject,
      message: message.body,
    });
    expect(Linking.openURL).not.toHaveBeenCalled();
  });
});

test.each([
  [['ja', 'en'], 'ja'],
  [['en', 'ja'], 'en'],
  [['zh', 'ja'], 'ja'],
  [['fr', null], 'en'],
])('a phone set to %j gets %s', (codes, language) => {
  localization.getLocales.mockReturnValueOnce(codes.map(languageCode => ({ languageCode })));
  expect(deviceServices.language()).toBe(language);
});

test('each id is a new UUID', () => {
  expect(deviceServices.newId()).toMatch(/^[\da-f-]{36}$/);
  expect(deviceServices.newId()).not.toBe(deviceServices.newId());
});
