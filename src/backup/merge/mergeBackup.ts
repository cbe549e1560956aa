import { dataTypes, throwIfCancelled } from '../../core';
import { runFileTransaction, type SqlExecutor } from '../../database';
import { getRetrievalStatus } from '../../knowledge';
import type { VerifiedBackup } from '../archive/readContents';
import { countContents, subtractCounts, type ContentCounts } from '../contentCounts';
import { listReferencedPaths, listStoredPaths } from '../storedFiles';
import type { BackupDependencies, TaskOptions } from '../types';
import { mergeRows } from './mergeRows';
import { startSecretMerge, type SecretMerge } from './mergeSecrets';
import { mergeSettings } from './mergeSettings';

export interface ImportResult {
  hasChanges: boolean;
  addedCounts: ContentCounts;
  /** The providers and tool servers that show "Key missing". */
  namesWithoutKey: string[];
  folderNamesToRebuild: string[];
}

/** Merges the rows, files and secrets of `backup` atomically, and then its settings. */
export async function mergeBackup(
  dependencies: BackupDependencies,
  backup: VerifiedBackup,
  options: TaskOptions
): Promise<ImportResult> {
  const { database, fileSystem } = dependencies;
  const secretMerge = await startSecretMerge(dependencies, backup.secretsByScope);
  let result: ImportResult;

  await database.execute('ATTACH ? AS backup', [fileSystem.getAbsolutePath(backup.snapshotPath)]);
  try {
    await dependencies.stopAllTasks();
    result = await runMergeTransaction(dependencies, backup, secretMerge, options);
  } catch (error) {
    await secretMerge.deleteAddedSecrets();
    throw error;
  } finally {
    // The outcome is decided by now, and a failure of these steps must not replace it.
    await Promise.allSettled([
      database.execute('DETACH backup'),
      dependencies.indexingQueue.resume(),
    ]);
  }

  await secretMerge.deleteObsoleteSecrets();
  dependencies.vectorIndexCache.clear();
  dependencies.notifyDataChanged([...dataTypes]);
  const changedSettingCount = await mergeSettings(dependencies.settings, backup.manifest.settings);
  return { ...result, hasChanges: result.hasChanges || changedSettingCount > 0 };
}

async function runMergeTransaction(
  dependencies: BackupDependencies,
  backup: VerifiedBackup,
  secretMerge: SecretMerge,
  options: TaskOptions
): Promise<ImportResult> {
  // A stored file never changes, so the same path means the same contents.
  const localPaths = new Set(await listStoredPaths(dependencies.database, dependencies.fileSystem));
  const newFiles = backup.files.filter(file => !localPaths.has(file.path));
  const allPaths = [...localPaths, ...newFiles.map(file => file.path)];

  return runFileTransaction(dependencies, newFiles, async transaction => {
    const previousCounts = await countContents(transaction);
    const changedRowCount = await mergeRows(transaction, options);
    const { addedSecretCount, namesWithoutKey } = await secretMerge.storeSecrets(transaction);
    const referencedPaths = new Set(await listReferencedPaths(transaction));
    await transaction.deleteAfterCommit(allPaths.filter(path => !referencedPaths.has(path)));
    throwIfCancelled(options.signal);
    return {
      hasChanges: changedRowCount + addedSecretCount > 0,
      addedCounts: subtractCounts(await countContents(transaction), previousCounts),
      namesWithoutKey,
      folderNamesToRebuild: await listFolderNamesToRebuild(transaction),
    };
  });
}

async function listFolderNamesToRebuild(transaction: SqlExecutor): Promise<string[]> {
  const folders = await transaction.selectAll<{ id: string; name: string }>(
    'SELECT id, name FROM main.folders WHERE id IN (SELECT folderId FROM backup.knowledgeBases)'
  );
  const names: string[] = [];
  for (const { id, name } of folders) {
    const { availability } = await getRetrievalStatus(transaction, id);
    if (availability === 'needs_rebuild') names.push(name);
  }
  return names;
}
