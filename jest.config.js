const preset = require('jest-expo/android/jest-preset');

/** Packages that publish untranspiled code or ES modules only. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@gorhom',
  '@shopify',
  '@jsamr',
  'marked',
  'github-slugger',
  'd3-',
  'internmap',
];

module.exports = {
  preset: 'jest-expo/android',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/{src,dev,test,scripts,bench}/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: [...(preset.setupFilesAfterEnv ?? []), '<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 120_000,
};
