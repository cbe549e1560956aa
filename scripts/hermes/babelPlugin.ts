import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { transformSync } from '@babel/core';
import type { Plugin } from 'esbuild';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '../projectPaths';

const cacheDirectory = path.join(CACHE_DIRECTORY, 'hermes', 'babel');

function hashTexts(...texts: string[]): string {
  return createHash('sha256').update(texts.join('\0')).digest('hex');
}

const configurationHash = hashTexts(
  ...['babel.config.js', 'package-lock.json', __filename].map(filePath =>
    readFileSync(path.resolve(PROJECT_DIRECTORY, filePath), 'utf8')
  )
);

function transformSource(source: string, filename: string): string {
  const result = transformSync(source, {
    filename,
    cwd: PROJECT_DIRECTORY,
    envName: 'production',
    sourceType: 'unambiguous',
    // Babel merges these options into the preset of babel.config.js. esbuild links the modules.
    presets: [
      [
        'module:@react-native/babel-preset',
        { disableImportExportTransform: true, enableBabelRuntime: false, compact: false },
      ],
    ],
    compact: false,
  });
  return result?.code ?? '';
}

/** Transforms every module with the app's Babel configuration, as Metro does, and caches it. */
export const babelPlugin: Plugin = {
  name: 'babel',
  setup(build) {
    mkdirSync(cacheDirectory, { recursive: true });
    build.onLoad({ filter: /\.[cm]?[jt]sx?$/ }, ({ path: filePath }) => {
      const source = readFileSync(filePath, 'utf8');
      const cachePath = path.join(cacheDirectory, hashTexts(configurationHash, filePath, source));
      if (!existsSync(cachePath)) writeFileSync(cachePath, transformSource(source, filePath));
      return { contents: readFileSync(cachePath), loader: 'js' };
    });
  },
};
