// core/ and server/ run as native ES modules, with no build step, exactly as Node loads them.
module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.mjs'],
  // `npm run test:release` runs these: they export the phone bundles, which takes minutes.
  testPathIgnorePatterns: ['/test/release/'],
  transform: {},
  testTimeout: 30_000,
};
