// The native sides of the libraries. Their JavaScript sides run as they do on a phone.
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const phoneRoot = fs.mkdtempSync(path.join(os.tmpdir(), 'gift-record-book-'));
export const sandbox = `${phoneRoot}/app`;
export const cacheFolder = `${sandbox}/Library/Caches`;

/** What other Android apps offer under content URIs. */
export const contentProvider = new Map<string, string>();
export const storedValues = new Map<string, string>();

export function putFile(file: string, content: string | Buffer) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, content);
  return file;
}

export const fileSystem = {
  getConstants: () => ({
    CachesDirectoryPath: cacheFolder,
    DocumentDirectoryPath: `${sandbox}/Documents`,
    LibraryDirectoryPath: `${sandbox}/Library`,
  }),
  mkdir: jest.fn(async folder => fs.mkdirSync(folder, { recursive: true })),
  writeFile: async (file, base64) => fs.writeFileSync(file, base64, 'base64'),
  appendFile: jest.fn(async (file, base64) => fs.appendFileSync(file, base64, 'base64')),
  read: async (file, length, at) => fs.readFileSync(file).toString('base64', at, at + length),
  stat: async file => ({ size: fs.statSync(file).size }),
  readDir: async folder =>
    fs.readdirSync(folder).map(name => ({ name, path: `${folder}/${name}` })),
  copyFile: jest.fn(async (from, to) =>
    fs.writeFileSync(to, contentProvider.get(from) ?? fs.readFileSync(from)),
  ),
  moveFile: async (from, to) => fs.renameSync(from, to),
  unlink: jest.fn(async file => fs.rmSync(file, { recursive: true })),
};

export const asyncStorage = {
  getValues: async (database, keys) =>
    keys.map(key => ({ key, value: storedValues.get(`${database}/${key}`) ?? null })),
  setValues: jest.fn(async (database, entries) =>
    entries.forEach(({ key, value }) => storedValues.set(`${database}/${key}`, value)),
  ),
  removeValues: async (database, keys) =>
    keys.forEach(key => storedValues.delete(`${database}/${key}`)),
};

export const notifee = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  requestPermission: jest.fn(async () => ({ authorizationStatus: 1 })),
  isChannelBlocked: jest.fn(async () => false),
  getInitialNotification: jest.fn(async () => null),
  getTriggerNotificationIds: jest.fn(async () => []),
  createChannel: jest.fn(async () => {}),
  createTriggerNotification: jest.fn(async () => {}),
  cancelTriggerNotification: jest.fn(async () => {}),
  cancelAllNotificationsWithIds: jest.fn(async () => {}),
};

export const shareSheet = {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
};
export const fileDialog = { pick: jest.fn(), saveDocument: jest.fn(), writeDocuments: jest.fn() };
export const dateDialog = { open: jest.fn(), dismiss: jest.fn() };
export const print = { printToFileAsync: jest.fn() };
export const localization = { getLocales: jest.fn(() => [{ languageCode: 'en' }]) };

const gestures = {
  install: () => true,
  createGestureHandler() {},
  attachGestureHandler() {},
  updateGestureHandler() {},
  dropGestureHandler() {},
  flushOperations() {},
};

const initialWindowMetrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

export const reactNativeModules = {
  RNGestureHandlerModule: gestures,
  RNCSafeAreaContext: { getConstants: () => ({ initialWindowMetrics }) },
  ReactNativeFs: fileSystem,
  RNAsyncStorage: asyncStorage,
  NotifeeApiModule: notifee,
  RNShare: shareSheet,
  RNDocumentPicker: fileDialog,
  RNCDatePicker: dateDialog,
  RNCTimePicker: {},
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
};

export const expoModules = {
  ExpoCrypto: { randomUUID },
  ExpoLocalization: localization,
  ExpoPrint: print,
};
