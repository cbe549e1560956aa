import { build } from 'esbuild';

import { PROJECT_DIRECTORY } from '../projectPaths';
import { babelPlugin } from './babelPlugin';
import { fileReplacementPlugin } from './fileReplacementPlugin';
import { fixturePlugin } from './fixturePlugin';

/** Bundles `entrySource`, whose imports are relative to the project, into one script. */
export async function createBundle(entrySource: string): Promise<string> {
  const { outputFiles } = await build({
    stdin: { contents: entrySource, resolveDir: PROJECT_DIRECTORY },
    bundle: true,
    write: false,
    format: 'iife',
    logLevel: 'silent',
    // Selects the same package entry points as Metro.
    platform: 'neutral',
    mainFields: ['react-native', 'browser', 'main'],
    conditions: ['react-native'],
    external: ['react-native'],
    define: { __DEV__: 'false', 'process.env.NODE_ENV': '"production"' },
    // Hermes 0.12 treats `let` as `var`, which would break esbuild's own helpers.
    supported: { 'const-and-let': false },
    plugins: [fileReplacementPlugin, fixturePlugin, babelPlugin],
  });
  return outputFiles.map(file => file.text).join('');
}
