const { createTransformer } = require('babel-jest');
const { transformSync } = require('esbuild');

/** By file, for both platforms, which run in this one process. */
const results = new Map();

function withEsbuild(source, sourcefile, platform) {
  return transformSync(source, {
    sourcefile,
    loader: sourcefile.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
    format: 'cjs',
    supported: { 'dynamic-import': false },
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
  });
}

module.exports.createTransformer = ({ babelOptions, esbuildPattern }) => {
  const babel = createTransformer(babelOptions);
  const { platform } = babelOptions.caller;

  return {
    getCacheKey: babel.getCacheKey,
    process(source, file, options) {
      // Outside production, only this name compiles differently for iOS and Android.
      const isShared = results.get(file)?.source === source && !source.includes('EXPO_OS');
      if (!isShared) {
        const result = file.match(esbuildPattern)
          ? withEsbuild(source, file, platform)
          : babel.process(source, file, options);
        results.set(file, { source, result });
      }
      return { ...results.get(file).result };
    },
  };
};
