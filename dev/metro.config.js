const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);

// The preview's project root is dev/, and the app's source is outside it.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
