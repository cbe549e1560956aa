import { createEmitter, TEMPORARY_DIRECTORY, type DataChange } from './core';
import { DATABASE_FILE_NAME, deleteOrphanedFiles, openDatabase } from './database';
import type { Platform } from './platform';
import { loadSettingsStore } from './settings';
import { deleteExpiredRequests } from './usage';

/**
 * The platform, the open database and the long-running tasks. A feature function declares the
 * members that it needs as its first parameter, so callers can pass the whole object.
 */
export type Services = Awaited<ReturnType<typeof createServices>>;

export async function createServices(platform: Platform) {
  const { database: databaseDriver, httpTransport, ...device } = platform;
  await deleteLeftoverSecrets(platform);
  const settings = await loadSettingsStore(platform.settingsStorage);
  const database = await openDatabase(databaseDriver);
  const dataChanges = createEmitter<DataChange[]>();
  await platform.fileSystem.deletePath(TEMPORARY_DIRECTORY);
  await deleteOrphanedFiles({ database, fileSystem: platform.fileSystem });
  await deleteExpiredRequests(database);

  return {
    ...device,
    databaseDriver,
    database,
    settings,
    notifyDataChanged: dataChanges.emit,
    subscribeToDataChanges: dataChanges.subscribe,
  };
}

/** The iOS keychain survives an uninstall, so a fresh install can find an earlier one's secrets. */
async function deleteLeftoverSecrets({ fileSystem, keystore }: Platform): Promise<void> {
  if (await fileSystem.hasPath(DATABASE_FILE_NAME)) return;
  for (const alias of await keystore.listAliases()) await keystore.deleteSecret(alias);
}
