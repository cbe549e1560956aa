import { deleteUnusedChats } from '../../chat';
import { fullTextIndexNames, openDatabase, purgeDeletedTerms } from '../../database';
import { listSecretReferences } from '../secretReferences';
import { listStoredPaths } from '../storedFiles';
import { localTableNames } from '../tableRules';
import type { BackupDependencies } from '../types';
import { withDatabase } from './withDatabase';

/** Writes a consistent copy of the database to `path`, and returns what its rows refer to. */
export async function createSnapshot(
  { database, databaseDriver, fileSystem }: BackupDependencies,
  path: string
) {
  await database.execute('VACUUM INTO ?', [fileSystem.getAbsolutePath(path)]);
  return withDatabase(await openDatabase(databaseDriver, path), async snapshot => {
    await snapshot.runTransaction(async transaction => {
      for (const name of localTableNames) await transaction.execute(`DELETE FROM ${name}`);
      await transaction.execute('UPDATE toolServers SET sessionId = NULL');
      await deleteUnusedChats(transaction);
      for (const name of fullTextIndexNames) await purgeDeletedTerms(transaction, name);
    });
    return {
      filePaths: await listStoredPaths(snapshot, fileSystem),
      secretReferences: await listSecretReferences(snapshot),
    };
  });
}
