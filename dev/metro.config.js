const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');
// Expo watches only npm workspaces, and the app's source is in the root package.
config.watchFolders.push(path.resolve(__dirname, '../src'));

module.exports = config;
