const { transformSync } = require('esbuild');

/** A Jest transformer that converts a module to CommonJS. */
module.exports = {
  process: (source, path) =>
    transformSync(source, {
      loader: /\.(tsx?)$/.exec(path)?.[1] ?? 'jsx',
      jsx: 'automatic',
      format: 'cjs',
      supported: { 'dynamic-import': false },
    }),
};
