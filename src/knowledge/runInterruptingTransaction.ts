import { runFileTransaction, type FileTransaction } from '../database';
import type { KnowledgeDependencies } from './knowledgeDependencies';
import { notifyFolderChanged } from './notifyFolderChanged';

/** Changes a folder's rows while its indexing is paused, so that the two cannot overwrite each other. */
export function runInterruptingTransaction(
  dependencies: KnowledgeDependencies,
  folderId: string,
  callback: (transaction: FileTransaction) => Promise<void>
): Promise<void> {
  return dependencies.indexingQueue.interruptFolder(folderId, async () => {
    await runFileTransaction(dependencies, [], callback);
    notifyFolderChanged(dependencies, folderId);
  });
}
