const { transformSync } = require('esbuild');

module.exports.process = (source, sourcefile, { transformerConfig }) =>
  transformSync(source, {
    sourcefile,
    loader: sourcefile.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
    format: 'cjs',
    supported: { 'dynamic-import': false },
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(transformerConfig.platform) },
  });
