import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { HERMES_COMPILER_PATH } from '../hermes/binaries';
import { PROJECT_DIRECTORY } from '../projectPaths';
import { assertReleaseSources } from './assertReleaseSources';
import { OUTPUT_DIRECTORY, runProgram, runReactNativeCommand, type PlatformName } from './commands';

async function readSourcePaths(sourceMapPath: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  // Metro lists its generated modules, such as `__prelude__`, by name instead of by path.
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'));
}

/** Bundles index.js as Xcode and Gradle do for a release, and compiles it to Hermes bytecode. */
export async function checkBundle(platformName: PlatformName): Promise<string> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platformName}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  await runReactNativeCommand([
    'bundle',
    '--entry-file=index.js',
    `--config=${path.join(__dirname, 'metro.config.js')}`,
    `--platform=${platformName}`,
    '--dev=false',
    '--minify=false',
    `--max-workers=${availableParallelism()}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourcePaths = await readSourcePaths(sourceMapPath);
  assertReleaseSources(sourcePaths);

  // Optimisation takes six times as long, and invalid syntax is rejected before it.
  await runProgram(HERMES_COMPILER_PATH, [
    '-O0',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabyteCount = (await stat(bytecodePath)).size / 1_000_000;
  return `${sourcePaths.length} modules, ${megabyteCount.toFixed(1)} MB of unoptimised bytecode`;
}
