const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are outside this Expo project.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
