const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

/** The Metro config of an entry point in a subdirectory of dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [path.resolve(projectRoot, '../..')];
  config.resolver.assetExts.push('wasm');
  return config;
};
