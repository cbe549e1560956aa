import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';

import { HERMES_COMPILER_PATH } from '../hermes/binaries';
import { PROJECT_DIRECTORY } from '../projectPaths';
import { assertReleaseSources } from './assertReleaseSources';
import {
  OUTPUT_DIRECTORY,
  PLATFORM_NAMES,
  runProgram,
  runReactNativeCommand,
  type PlatformName,
} from './commands';

/** The platforms are bundled concurrently, so each gets a share of the cores. */
const WORKER_COUNT = Math.ceil(availableParallelism() / PLATFORM_NAMES.length);

async function readSourcePaths(sourceMapPath: string): Promise<string[]> {
  const { sources } = JSON.parse(await readFile(sourceMapPath, 'utf8')) as { sources: string[] };
  // Metro lists its generated modules, such as `__prelude__`, by name instead of by path.
  return sources
    .filter(source => path.isAbsolute(source))
    .map(source => path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'));
}

/** Bundles and compiles index.js with the options that Xcode and Gradle use for a release. */
export async function checkBundle(platformName: PlatformName): Promise<string> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platformName}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;

  await runReactNativeCommand([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platformName}`,
    '--dev=false',
    '--minify=false',
    `--max-workers=${WORKER_COUNT}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const sourcePaths = await readSourcePaths(sourceMapPath);
  assertReleaseSources(sourcePaths);

  await runProgram(HERMES_COMPILER_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
  const megabyteCount = (await stat(bytecodePath)).size / 1_000_000;
  return `${sourcePaths.length} modules, ${megabyteCount.toFixed(1)} MB of bytecode`;
}
