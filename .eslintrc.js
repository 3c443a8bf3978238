const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@react-native-async-storage/async-storage',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'expo',
    'expo-*',
    'react-native-app-auth',
    'react-native-blob-util',
    'react-native-config',
    'react-native-geolocation-service',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-localize',
    'react-native-maps',
    'react-native-permissions',
    'react-native-zoom-toolkit',
  ],
  message: 'Import native libraries only in a device/ directory.',
};
const DEVICE_MODULES = {
  group: ['**/device', '**/device/**'],
  message: 'Only index.js imports from a device/ directory.',
};
const DEVELOPMENT_MODULES = {
  group: [
    '**/dev/**',
    '**/e2e/**',
    '**/__tests__/**',
    'node:*',
    'react-dom',
    'react-native-web',
  ],
  message: 'App code must not import development modules.',
};

// A layer imports only the layers after it.
const LAYERS = ['components', 'store', 'services', 'models'];

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

function getUpperLayerPatterns(layer) {
  return LAYERS.slice(0, LAYERS.indexOf(layer)).map(upperLayer => ({
    group: [`**/${upperLayer}`, `**/${upperLayer}/**`],
    message: `${layer}/ must not import from ${upperLayer}/.`,
  }));
}

const APP_PATTERNS = [NATIVE_LIBRARIES, DEVICE_MODULES, DEVELOPMENT_MODULES];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server', '/android', '/ios', '*.generated.ts'],
  rules: {
    'no-void': ['error', {allowAsStatement: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      excludedFiles: ['__tests__/**', 'e2e/**', '*.test.ts'],
      plugins: ['@typescript-eslint'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          {allowExpressions: true},
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    restrictImports(
      ['App.tsx', 'stylesheets/**', 'translation/**'],
      APP_PATTERNS,
    ),
    ...LAYERS.flatMap(layer => [
      restrictImports(
        [`${layer}/**`],
        [...APP_PATTERNS, ...getUpperLayerPatterns(layer)],
      ),
      restrictImports(
        [`${layer}/device/**`],
        [DEVELOPMENT_MODULES, ...getUpperLayerPatterns(layer)],
      ),
    ]),
    {files: ['dev/**', 'e2e/**'], env: {browser: true, node: true}},
    {files: ['__tests__/**'], env: {jest: true, node: true}},
  ],
};
