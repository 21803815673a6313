// core/ and server/ run as native ES modules, with no build step, exactly as Node loads them.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.mjs'],
  transform: {},
  testTimeout: 30_000,
};
