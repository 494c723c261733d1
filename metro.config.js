const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// React Native's own defaults, which Expo reverses. Inline requires evaluate the module of a named
// import on its first use, and react-native-worklets depends on them to initialize. Babel's import
// transform emits less bytecode than Expo's, which defines a getter for every export.
config.transformer.getTransformOptions = async () => ({
  transform: { inlineRequires: true, experimentalImportSupport: false },
});

module.exports = config;
