import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { CACHE_DIRECTORY, PROJECT_DIRECTORY } from '../projectPaths';

export const PLATFORM_NAMES = ['ios', 'android'] as const;

export type PlatformName = (typeof PLATFORM_NAMES)[number];

export const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, 'native');

/** Returns the standard output. Rejects with both outputs unless the exit code is 0. */
export async function runProgram(programPath: string, programArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(programPath, programArguments, {
    cwd: PROJECT_DIRECTORY,
    maxBuffer: Infinity,
  });
  return stdout;
}

export function runReactNativeCommand(commandArguments: string[]): Promise<string> {
  return runProgram(process.execPath, ['node_modules/react-native/cli.js', ...commandArguments]);
}
