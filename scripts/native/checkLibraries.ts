import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../../package.json';
import { PROJECT_DIRECTORY } from '../projectPaths';
import {
  OUTPUT_DIRECTORY,
  PLATFORM_NAMES,
  runReactNativeCommand,
  type PlatformName,
} from './commands';

interface AutolinkingConfig {
  dependencies: Record<string, { platforms: Record<PlatformName, object | null> }>;
}

interface LibraryManifest {
  codegenConfig?: { name: string };
}

function getLibraryPath(libraryName: string, fileName: string): string {
  return path.join(PROJECT_DIRECTORY, 'node_modules', libraryName, fileName);
}

const nativeLibraryNames = Object.keys(dependencies).filter(name =>
  existsSync(getLibraryPath(name, 'android/src'))
);

function readSpecName(libraryName: string): string | undefined {
  const manifestJson = readFileSync(getLibraryPath(libraryName, 'package.json'), 'utf8');
  return (JSON.parse(manifestJson) as LibraryManifest).codegenConfig?.name;
}

/** Checks that CocoaPods and Gradle will link every dependency that has native code. */
export async function checkAutolinking(): Promise<string> {
  const config = JSON.parse(await runReactNativeCommand(['config'])) as AutolinkingConfig;
  for (const platformName of PLATFORM_NAMES) {
    const unlinkedNames = nativeLibraryNames.filter(
      name => !config.dependencies[name]?.platforms[platformName]
    );
    if (unlinkedNames.length > 0) {
      throw new Error(`not autolinked on ${platformName}: ${unlinkedNames.join(', ')}`);
    }
  }
  return `${nativeLibraryNames.length} libraries`;
}

/** Checks that React Native can generate the native interfaces of every library's spec. */
export async function checkCodegen(): Promise<string> {
  const outputDirectory = path.join(OUTPUT_DIRECTORY, 'codegen');
  await runReactNativeCommand(['codegen', '--platform=all', `--outputPath=${outputDirectory}`]);

  const generatedPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  const specNames = nativeLibraryNames.flatMap(name => readSpecName(name) ?? []);
  const missingNames = specNames.filter(name => !generatedPaths.some(file => file.includes(name)));
  if (missingNames.length > 0) throw new Error(`no code generated for ${missingNames.join(', ')}`);
  return `${specNames.length} specs`;
}
