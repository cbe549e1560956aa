import { DATABASE_FILE_NAME, type Database } from '../database';
import type { Platform } from '../platform';

/** While this file exists, an erase has started and has not finished. */
const ERASED_DATABASE_FILE_NAME = 'erased.db';

type ErasableStorage = Pick<Platform, 'fileSystem' | 'keystore' | 'settingsStorage'>;

interface EraseDependencies extends ErasableStorage {
  database: Database;
  stopAllTasks: () => Promise<void>;
}

/** Closes the database, so the app must relaunch afterwards, also after a failure. */
export async function eraseAllData(dependencies: EraseDependencies): Promise<void> {
  await dependencies.stopAllTasks();
  await dependencies.database.close();
  // The rename is atomic and needs no free space. A kill before it loses nothing, and after a kill
  // later on, the next launch finishes the erase.
  await dependencies.fileSystem.moveFile(DATABASE_FILE_NAME, ERASED_DATABASE_FILE_NAME);
  await finishPendingErase(dependencies);
}

/** Call this at launch, before any stored data is read. */
export async function finishPendingErase({
  fileSystem,
  keystore,
  settingsStorage,
}: ErasableStorage): Promise<void> {
  if (!(await fileSystem.hasPath(ERASED_DATABASE_FILE_NAME))) return;
  for (const alias of await keystore.listAliases()) await keystore.deleteSecret(alias);
  for (const { name } of await fileSystem.listDirectory('')) {
    if (name !== ERASED_DATABASE_FILE_NAME) await fileSystem.deletePath(name);
  }
  await fileSystem.clearSystemCaches();
  await settingsStorage.clear();
  await fileSystem.deletePath(ERASED_DATABASE_FILE_NAME);
}
