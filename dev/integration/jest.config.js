module.exports = {
  testTimeout: 90_000,
  rootDir: '../..',
  roots: ['<rootDir>/dev/integration'],
  testEnvironment: 'node',
  testMatch: ['<rootDir>/dev/integration/**/*.test.ts'],
  globalSetup: '<rootDir>/dev/integration/globalSetup.ts',
  globalTeardown: '<rootDir>/dev/integration/globalTeardown.ts',
  // These packages publish only ES modules.
  transformIgnorePatterns: ['node_modules/(?!fast-check|pure-rand|uuid)'],
};
