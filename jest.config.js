const ES_MODULE_PACKAGES = [
  '@react-native[^/]*',
  'react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'lucide-react-native',
  '@reduxjs',
  'immer',
  'react-redux',
  'uuid',
  'supercluster',
  'kdbush',
  'p-limit',
  'yocto-queue',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  modulePathIgnorePatterns: ['<rootDir>/server/target', '<rootDir>/.dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  // The first render in a test file also loads and transforms React Native's lazy modules.
  testTimeout: 120_000,
  transform: {
    '\\.mjs$': 'babel-jest',
    '\\.svg$': '<rootDir>/__tests__/support/svg-transformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
};
