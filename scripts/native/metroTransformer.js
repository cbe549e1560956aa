// Metro caches per platform, so it would transform every file twice. It uses the platform only to
// inline `Platform.OS` and `Platform.select`; any other module is transformed once for both.
const { createHash } = require('node:crypto');
const { existsSync, mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const defaultTransformer = require('metro-transform-worker');

// scripts/checkNative.ts deletes this directory before each run.
const resultDirectory = path.join(__dirname, '../../.cache/native/transforms');
mkdirSync(resultDirectory, { recursive: true });

async function transform(config, projectRoot, filename, source, options) {
  const transformSource = () =>
    defaultTransformer.transform(config, projectRoot, filename, source, options);
  if (options.type !== 'module' || source.includes('Platform')) return transformSource();

  const resultName = createHash('sha256').update(filename).update(source).digest('hex');
  const resultPath = path.join(resultDirectory, `${resultName}.json`);
  if (!existsSync(resultPath)) writeFileSync(resultPath, JSON.stringify(await transformSource()));
  return JSON.parse(readFileSync(resultPath, 'utf8'));
}

module.exports = { transform, getCacheKey: defaultTransformer.getCacheKey };
