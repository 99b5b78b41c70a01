import { DOMParser } from '@xmldom/xmldom';
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import packageJson from '../../../package.json';

export const APP_ID = 'app.giftrecordbook';
export const APP_NAMES = { en: 'Gift Record Book', ja: '贈答記録帳' };

export const fromRoot = (...parts: string[]) => path.resolve(__dirname, '../../..', ...parts);
export const exists = (file: string) => fs.existsSync(fromRoot(file));
export const readBytes = (file: string) => fs.readFileSync(fromRoot(file));
export const read = (file: string) => readBytes(file).toString();

export const filesUnder = (folder: string) =>
  fs
    .readdirSync(fromRoot(folder), { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => path.join(entry.parentPath, entry.name));

export function parseXml(text: string) {
  const errorHandler = (_level, message) => {
    throw new Error(message);
  };
  return new DOMParser({ errorHandler }).parseFromString(text, 'text/xml');
}

export const elements = (parent, tag: string) => Array.from(parent.getElementsByTagName(tag));

export const attributes = (parent, tag: string, name: string) =>
  elements(parent, tag)
    .map(element => element.getAttribute(name))
    .filter(Boolean);

/** Asks the tool that the native builds ask. */
export function linkedPackages(platform: 'android' | 'ios') {
  const tool = require.resolve('expo/bin/autolinking');
  const ask = (command, target) =>
    JSON.parse(
      execFileSync(process.execPath, [tool, command, '--json', '--platform', target], {
        cwd: fromRoot(),
      }),
    );
  const names = [
    ...Object.keys(ask('react-native-config', platform).dependencies),
    ...ask('resolve', platform === 'ios' ? 'apple' : platform).modules.map(
      found => found.packageName,
    ),
  ];
  return [...new Set(['react-native', ...names])];
}

/** The app's dependencies that hold a file of native build instructions. */
export const dependenciesWith = (buildFile: RegExp) =>
  Object.keys(packageJson.dependencies).filter(name =>
    ['', 'ios', 'android']
      .map(folder => fromRoot('node_modules', name, folder))
      .some(folder => exists(folder) && fs.readdirSync(folder).some(file => buildFile.test(file))),
  );
