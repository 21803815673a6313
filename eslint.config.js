const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const globals = require('globals');

// Imports run from the first layer to the last, never backwards.
const LAYERS = [['app'], ['screens'], ['components', 'hooks', 'contexts'], ['services'], ['core']];
const SUPPORT_DIRECTORIES = ['config', 'constants', 'locales', 'utils', 'modules'];
const APP_DIRECTORIES = [...LAYERS.slice(0, -1).flat(), ...SUPPORT_DIRECTORIES];
const SHIPPED_PATHS = [...APP_DIRECTORIES, 'core', 'server', 'index.js', 'routes.js', 'start.js'];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: SUPPORT_DIRECTORIES, from: LAYERS.slice(0, -1).flat() },
  { target: ['core', 'server'], from: APP_DIRECTORIES },
  { target: [...APP_DIRECTORIES, 'core'], from: 'server' },
  { target: SHIPPED_PATHS, from: ['dev', 'test', 'bench', 'scripts'] },
];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'test-results/'] },
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'node:*'] }],
      'no-restricted-globals': ['error', 'URL', 'fetch', 'process', 'Buffer', 'setTimeout'],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now' }],
    },
  },
  {
    files: ['**/*.mjs', '**/*.config.js', 'server/**', 'plugins/**', 'test/**'],
    languageOptions: { globals: globals.node },
    // These two rules guard Metro's inlining of variables, which Node does not do.
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['test/**'],
    ignores: ['test/browser/**'],
    plugins: { jest: jestPlugin },
    languageOptions: { globals: globals.jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      'jest/no-disabled-tests': 'error',
      'jest/no-focused-tests': 'error',
      'jest/valid-expect': 'error',
    },
  },
]);
