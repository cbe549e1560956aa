import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import type { Platform } from '../../src/platform';
import { createNodeArchiver } from './archiver';
import { createNodeDatabaseDriver } from './databaseDriver';
import { createNodeFileSystem } from './fileSystem';
import { createNodeKeystore, createNodeSettingsStorage } from './storage';

/** The parts of `Platform` that keep data between launches. */
export type PlatformStorage = Pick<
  Platform,
  'database' | 'fileSystem' | 'archiver' | 'keystore' | 'settingsStorage'
>;

export function getDataDirectory(installDirectory: string): string {
  return join(installDirectory, 'data');
}

/**
 * Keeps one install of the app in `installDirectory`. Aborting `killSignal` is a process kill: it
 * rolls back open transactions, and no later call runs or settles.
 */
export function createNodeStorage(
  installDirectory: string,
  killSignal: AbortSignal
): PlatformStorage {
  const dataDirectory = getDataDirectory(installDirectory);
  mkdirSync(dataDirectory, { recursive: true });
  return {
    database: createNodeDatabaseDriver(dataDirectory, killSignal),
    fileSystem: createNodeFileSystem(dataDirectory, killSignal),
    archiver: createNodeArchiver(dataDirectory, killSignal),
    keystore: createNodeKeystore(join(installDirectory, 'keystore.json'), killSignal),
    settingsStorage: createNodeSettingsStorage(join(installDirectory, 'settings.json'), killSignal),
  };
}
