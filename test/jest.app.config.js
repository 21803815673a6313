const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'toastify-react-native',
  'entities',
  'rettime',
  'until-async',
  '@open-draft',
];

module.exports = {
  preset: 'jest-expo',
  rootDir: '..',
  testMatch: ['<rootDir>/test/app/**/*.test.js'],
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGES.join('|')}))`],
  testTimeout: 60_000,
};
