import type { FileSystem } from '../platform';
import type { Database, SqlExecutor } from './database';

export interface FileStorage {
  database: Database;
  fileSystem: FileSystem;
}

/** A finished file or directory at `temporaryPath` that a new row will refer to as `path`. */
export interface NewFile {
  temporaryPath: string;
  path: string;
}

export interface FileTransaction extends SqlExecutor {
  /** Deletes the files or directories at `paths` once the transaction has committed. */
  deleteAfterCommit: (paths: readonly string[]) => Promise<void>;
}

/**
 * Changes rows together with the files that they refer to. Whenever a file exists without its row,
 * `orphanedFiles` lists it, so after a failure or a kill `deleteOrphanedFiles` can remove it.
 * `newFiles` are moved into place before `callback` runs, and moved back if it fails.
 */
export async function runFileTransaction<Result>(
  storage: FileStorage,
  newFiles: readonly NewFile[],
  callback: (transaction: FileTransaction) => Promise<Result>
): Promise<Result> {
  const { database, fileSystem } = storage;
  const newPaths = newFiles.map(file => file.path);
  const movedFiles: NewFile[] = [];
  let obsoletePaths: readonly string[] = [];
  let result: Result;

  await markOrphaned(database, newPaths);
  try {
    for (const file of newFiles) {
      await fileSystem.moveFile(file.temporaryPath, file.path);
      movedFiles.push(file);
    }
    result = await database.runTransaction(async transaction => {
      await unmarkOrphaned(transaction, newPaths);
      return callback({
        ...transaction,
        deleteAfterCommit: paths => {
          obsoletePaths = [...obsoletePaths, ...paths];
          return markOrphaned(transaction, paths);
        },
      });
    });
  } catch (error) {
    await Promise.allSettled(
      movedFiles.map(file => fileSystem.moveFile(file.path, file.temporaryPath))
    );
    throw error;
  }

  // The rows are committed, so a failed deletion is not a failed change: the next launch repeats it.
  await Promise.allSettled([deleteFiles(storage, obsoletePaths)]);
  return result;
}

/** Call this only at launch: it would delete the new files of a running `runFileTransaction`. */
export async function deleteOrphanedFiles(storage: FileStorage): Promise<void> {
  const rows = await storage.database.selectAll<{ path: string }>('SELECT path FROM orphanedFiles');
  await deleteFiles(
    storage,
    rows.map(row => row.path)
  );
}

async function deleteFiles({ database, fileSystem }: FileStorage, paths: readonly string[]) {
  for (const path of paths) await fileSystem.deletePath(path);
  await unmarkOrphaned(database, paths);
}

async function markOrphaned(executor: SqlExecutor, paths: readonly string[]) {
  if (paths.length === 0) return;
  await executor.execute('INSERT OR IGNORE INTO orphanedFiles SELECT value FROM json_each(?)', [
    JSON.stringify(paths),
  ]);
}

async function unmarkOrphaned(executor: SqlExecutor, paths: readonly string[]) {
  if (paths.length === 0) return;
  await executor.execute(
    'DELETE FROM orphanedFiles WHERE path IN (SELECT value FROM json_each(?))',
    [JSON.stringify(paths)]
  );
}
