const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

function createMetroConfig(entryDirectory) {
  const config = getDefaultConfig(entryDirectory);
  // Not the whole repository: the files that tests write under server/ overload the watcher.
  config.watchFolders = [
    path.resolve(__dirname, '..'),
    path.resolve(__dirname, '../../node_modules'),
  ];
  return config;
}

module.exports = { createMetroConfig };
