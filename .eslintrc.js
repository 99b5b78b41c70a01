// Imports run down this list only.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['database'],
  ['services'],
  ['gifts'],
  ['constants', 'types', 'utils'],
];

const TOOLING = {
  group: ['**/dev/**', '**/test/**', '**/bench/**'],
  message: 'The app imports no tooling.',
};
const DEVICE = {
  group: ['**/services/device', '**/services/device/**'],
  message: 'Only entry points import the phone services.',
};

const restrictImports = (files, patterns) => ({
  files,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
});

const layerRules = LAYERS.map((layer, depth) => {
  const above = LAYERS.slice(0, depth).flat();
  const upward = {
    group: ['**/App', ...above.map(name => `**/../${name}`)],
    allowTypeImports: true,
    message: 'Imports run down the layers only.',
  };
  return restrictImports(
    layer.map(name => `src/${name}/**`),
    [TOOLING, DEVICE, upward],
  );
});

const OFFLINE = 'The book stays on the device: the app makes no network calls.';
const NOT_IN_HERMES = 'Hermes lacks this, or is very slow at it.';
const NETWORK = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  env: { es2022: true },
  ignorePatterns: ['build/', 'android/', 'ios/', 'test-results/', '!.*.js'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
    { files: ['*.mjs'], parserOptions: { sourceType: 'module', ecmaVersion: 2022 } },
    { files: ['dev/**', 'test/**', 'bench/**', 'scripts/**'], env: { browser: true, node: true } },
    {
      files: ['index.js', 'App.tsx', 'src/**'],
      rules: {
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'no-restricted-globals': [
          'error',
          ...NETWORK.map(name => ({ name, message: OFFLINE })),
          { name: 'crypto', message: NOT_IN_HERMES },
        ],
        'no-restricted-imports': [
          'error',
          { name: 'expo/fetch', message: OFFLINE },
          {
            name: '@dr.pogodin/react-native-fs',
            importNames: ['downloadFile', 'uploadFiles'],
            message: OFFLINE,
          },
        ],
        'no-restricted-properties': [
          'error',
          ...NETWORK.map(property => ({ property, message: OFFLINE })),
          ...['toSorted', 'toReversed', 'groupBy', 'Segmenter', 'localeCompare'].map(property => ({
            property,
            message: NOT_IN_HERMES,
          })),
        ],
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    restrictImports(['index.js'], [TOOLING]),
    restrictImports(['App.tsx'], [TOOLING, DEVICE]),
    ...layerRules,
  ],
};
