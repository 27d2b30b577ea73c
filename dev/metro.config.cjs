const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// expo-sqlite runs as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');
// Expo watches only the workspaces, and the app itself is above them.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
