const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const fromRoot = (name) => path.join(__dirname, '..', name);

const config = getDefaultConfig(__dirname);
config.watchFolders = [...config.watchFolders, ...['src', 'domain', 'assets'].map(fromRoot)];

module.exports = withNativeWind(config, {
  input: fromRoot('src/global.css'),
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
