const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

// The app's source and node_modules are outside this Expo project.
config.watchFolders = [path.dirname(__dirname)];

module.exports = config;
