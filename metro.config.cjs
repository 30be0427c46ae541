const {getDefaultConfig} = require('@react-native/metro-config');

module.exports = {
  ...getDefaultConfig(__dirname),
  // Aliases compile to absolute paths, so two clones must not share a cache.
  cacheVersion: __dirname,
};
