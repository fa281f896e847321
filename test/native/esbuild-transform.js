const { transformSync } = require('esbuild');

module.exports.process = (source, sourcefile) =>
  transformSync(source, {
    sourcefile,
    loader: sourcefile.match(/\.(tsx?)$/)?.[1] ?? 'jsx',
    format: 'cjs',
    jsx: 'automatic',
  });
