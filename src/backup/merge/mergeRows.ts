import type { SqlExecutor } from '../../database';
import { verifyForeignKeys } from '../snapshot/verifySnapshot';
import { tableRules } from '../tableRules';
import type { TaskOptions } from '../types';
import { finishDocumentMerge, startDocumentMerge } from './mergeDocuments';
import { mergeTable } from './mergeTable';
import { assertMessagesAcyclic, breakFolderCycles, revealMergedMessages } from './repairTrees';

/** Merges the database attached as `backup`, and returns the number of added and replaced rows. */
export async function mergeRows(
  transaction: SqlExecutor,
  { signal, onProgress }: TaskOptions
): Promise<number> {
  // A row's parent can be in a later batch.
  await transaction.execute('PRAGMA defer_foreign_keys = ON');
  await clearAutoApproveOfReplacedServers(transaction);
  const indexStates = await startDocumentMerge(transaction);

  let changedRowCount = 0;
  for (const [index, rule] of tableRules.entries()) {
    onProgress?.({ step: 'merging', fraction: index / tableRules.length });
    changedRowCount += await mergeTable(transaction, rule, signal);
  }

  await restoreClearedReferences(transaction);
  await finishDocumentMerge(transaction, indexStates);
  await breakFolderCycles(transaction);
  await assertMessagesAcyclic(transaction);
  await revealMergedMessages(transaction);
  // An altered snapshot can lack its foreign keys. A violation would then fail the commit, after
  // which the phone's driver leaves the transaction open.
  await verifyForeignKeys(transaction);
  return changedRowCount;
}

/** `ON DELETE SET NULL` does not change `updatedAt`, so the imported row did not replace these. */
async function restoreClearedReferences(transaction: SqlExecutor): Promise<void> {
  for (const { name, keyColumn = 'id', clearableReference: column } of tableRules) {
    if (!column) continue;
    await transaction.execute(
      `UPDATE main.${name} AS local SET ${column} = imported.${column}
       FROM backup.${name} AS imported
       WHERE imported.${keyColumn} = local.${keyColumn} AND imported.updatedAt = local.updatedAt
         AND local.${column} IS NULL AND imported.${column} IS NOT NULL`
    );
  }
}

/** The imported row can have another URL, also in the part that only the keystore holds. */
async function clearAutoApproveOfReplacedServers(transaction: SqlExecutor): Promise<void> {
  await transaction.execute(
    `UPDATE main.tools SET autoApprove = 0 WHERE serverId IN (
       SELECT id FROM backup.toolServers AS imported JOIN main.toolServers AS local USING (id)
       WHERE imported.updatedAt > local.updatedAt
     )`
  );
}
