import path from 'node:path';

import { PROJECT_DIRECTORY } from '../projectPaths';

const binaryDirectories: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  win32: 'win64-bin',
};

function getBinaryPath(packageDirectory: string, binaryName: string): string {
  const binaryDirectory = binaryDirectories[process.platform] ?? 'linux64-bin';
  return path.join(
    PROJECT_DIRECTORY,
    'node_modules',
    packageDirectory,
    binaryDirectory,
    binaryName
  );
}

/** Hermes 0.12, the newest VM on npm. It is older than the one that React Native embeds. */
export const HERMES_VM_PATH = getBinaryPath('hermes-engine-cli', 'hermes');

/** The compiler that Xcode and Gradle run on a release bundle. */
export const HERMES_COMPILER_PATH = getBinaryPath('hermes-compiler/hermesc', 'hermesc');
