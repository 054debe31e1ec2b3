// These packages publish ES modules or untranspiled source.
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@invertase',
  'd3-',
  'internmap',
  'expo',
  '@expo',
  'fast-check',
  'pure-rand',
  'standard-navigation',
  'uuid',
];

module.exports = {
  testTimeout: 90_000,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{src,modules,dev}/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/dev/integration/'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setupJest.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
};
