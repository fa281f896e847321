const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = getDefaultConfig(__dirname);
// These are compiled into the code, so what was cached under other values must not be used.
config.cacheVersion = JSON.stringify(
  Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
);

// NativeWind's own rem is 14, which would draw phones smaller than the web.
module.exports = withNativeWind(config, {
  input: './src/global.css',
  inlineRem: 16,
});
