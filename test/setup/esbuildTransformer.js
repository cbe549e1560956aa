const { transformSync } = require('esbuild');

/** A Jest transformer that converts an ES module to CommonJS and changes nothing else. */
module.exports = {
  process: source =>
    transformSync(source, { format: 'cjs', supported: { 'dynamic-import': false } }),
};
