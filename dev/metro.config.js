const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// Expo watches workspace packages only, and the app's source is in the repository root.
config.watchFolders.push(
  ...['assets', 'src', 'test'].map((directory) => path.join(__dirname, '..', directory)),
);

module.exports = config;
