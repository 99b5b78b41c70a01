// These packages ship only untranspiled code.
const UNTRANSPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@dr.pogodin',
  '@gorhom',
  'standard-navigation',
];

const phone = platform => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = {
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.ts'],
    },
    {
      displayName: 'native-projects',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/phone/projects/*.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
