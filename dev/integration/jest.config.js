module.exports = {
  displayName: 'integration',
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/integration/**/*.test.ts'],
};
