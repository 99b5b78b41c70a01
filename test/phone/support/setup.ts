import fs from 'node:fs';
import { NativeModules } from 'react-native';
import {
  contentProvider,
  expoModules,
  phoneRoot,
  reactNativeModules,
  storedValues,
} from './native';

for (const [name, value] of Object.entries(reactNativeModules)) {
  Object.defineProperty(NativeModules, name, { value });
}

const core = jest.requireMock('expo-modules-core');
const { requireNativeModule } = core;
core.requireNativeModule = name => expoModules[name] ?? requireNativeModule(name);
// The same native modules answer after a test restarts the app with jest.resetModules.
jest.doMock('expo-modules-core', () => core);

beforeEach(() => {
  jest.clearAllMocks();
});

afterEach(() => {
  contentProvider.clear();
  storedValues.clear();
  fs.rmSync(phoneRoot, { recursive: true, force: true });
});
