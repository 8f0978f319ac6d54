module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/e2e/*.test.ts'],
  // The first page load builds the bundle.
  testTimeout: 600_000,
};
