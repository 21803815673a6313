module.exports = {
  ...require('./jest.node.config'),
  roots: ['<rootDir>/test/release'],
  testPathIgnorePatterns: [],
  verbose: true,
};
