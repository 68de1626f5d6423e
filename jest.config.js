// These packages are published as ES modules, Flow or TypeScript, so Babel must transform them.
const untranspiledPackagePrefixes = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@notifee',
  '@react-navigation',
  '@shopify/flash-list',
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.ts'],
  // The first render of App transforms lazily required modules when the cache is empty.
  testTimeout: 120_000,
  clearMocks: true,
  testMatch: ['<rootDir>/test/app/**/*.test.tsx'],
  modulePathIgnorePatterns: ['<rootDir>/build/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${untranspiledPackagePrefixes.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
