const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { resolve } = require('node:path');

// The shared packages and the hoisted dependencies live above this folder.
const watchFolders = ['packages', 'node_modules'].map((folder) => resolve(__dirname, '../..', folder));

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders,
  cacheVersion: process.env.BACKEND_URL ?? '',
});
