const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const fromRoot = (name) => path.join(__dirname, name);

/** One configuration for the production and the dev entry, so that both bundle alike. */
module.exports = function metroConfigFor(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [...config.watchFolders, ...['src', 'domain', 'assets'].map(fromRoot)];

  // These are compiled into the code, so what was cached under other values must not be used.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_')),
  );

  // A module runs when it is first used, so a start does not pay for all of them.
  config.transformer.getTransformOptions = async () => ({
    transform: { experimentalImportSupport: true, inlineRequires: true },
  });

  // NativeWind's own rem is 14, which would draw phones smaller than the web.
  return withNativeWind(config, {
    input: fromRoot('src/global.css'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
};
