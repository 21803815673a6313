const path = require('node:path');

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

function createProject(platform, preset, testPattern) {
  const { transform } = require(`${preset}/jest-preset`);
  return {
    displayName: platform,
    preset,
    rootDir: path.join(__dirname, '..'),
    testMatch: [`<rootDir>/test/app/${testPattern}`],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`node_modules/(?!(.*/node_modules/)?(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  rootDir: '..',
  projects: [
    createProject('ios', 'jest-expo', '**/*.test.js'),
    createProject('android', 'jest-expo/android', 'productionEntry.test.js'),
  ],
  testTimeout: 120_000,
};
