const path = require('node:path');

const {getDefaultConfig} = require('expo/metro-config');

const IGNORED_DIRECTORIES = ['server/target', '.dev'];

function createDirectoryPattern(relativePath) {
  const escapedPath = path.join(__dirname, relativePath).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[\\\\/])`);
}

const config = getDefaultConfig(__dirname);
const {resolver, serializer, transformer} = config;

resolver.blockList.push(...IGNORED_DIRECTORIES.map(createDirectoryPattern));

resolver.assetExts = resolver.assetExts.filter(
  extension => extension !== 'svg',
);
resolver.sourceExts.push('svg');
transformer.babelTransformerPath =
  require.resolve('react-native-svg-transformer/expo');

// A module imported by name is evaluated at its first use. Default imports stay eager.
transformer.getTransformOptions = async () => ({
  transform: {experimentalImportSupport: true, inlineRequires: true},
});

// Expo's fetch needs ReadableStream, which only Expo's own CLI adds to a bundle.
const getDefaultPolyfills = serializer.getPolyfills;
serializer.getPolyfills = options => [
  ...getDefaultPolyfills(options),
  require.resolve('expo/virtual/streams.js'),
];

module.exports = config;
