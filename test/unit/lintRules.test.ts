import { ESLint } from 'eslint';

// The cycle rule needs files that are on disk.
const eslint = new ESLint({
  overrideConfig: { overrides: [{ files: '*', rules: { 'import/no-cycle': 'off' } }] },
});

test.each([
  ['src/store/a.ts', "fetch('x');", /no network calls/],
  ['src/screens/home/a.ts', 'export const a = new globalThis.WebSocket();', /no network calls/],
  [
    'src/services/device/a.ts',
    "export { uploadFiles } from '@dr.pogodin/react-native-fs';",
    /no network calls/,
  ],
  ['src/gifts/a.ts', '[].toSorted();', /Hermes/],
  ['src/gifts/entry/a.ts', "export * from '../../store/core';", /down the layers/],
  ['src/database/a.ts', "export * from '../store';", /down the layers/],
  ['src/components/a.ts', "export * from '../screens/home/HomeScreen';", /down the layers/],
  ['src/store/a.ts', "export * from '../services/device';", /Only entry points/],
  ['App.tsx', "export * from './dev/controls';", /no tooling/],
])(
  'ESLint refuses in %s: %s',
  async (filePath, code, message) => {
    const [{ messages }] = await eslint.lintText(code, { filePath });
    expect(messages.map(found => found.message).join()).toMatch(message);
  },
  60_000,
);
