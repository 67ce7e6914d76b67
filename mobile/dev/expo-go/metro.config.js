const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Not the whole repository: the files that tests write under server/ overload the watcher.
config.watchFolders = [
  path.resolve(__dirname, '../..'),
  path.resolve(__dirname, '../../../node_modules'),
];

module.exports = config;
