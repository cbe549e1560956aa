import { throwIfCancelled } from '../../core';
import type { SqlExecutor } from '../../database';
import { listColumns, tableRules, type TableRule } from '../tableRules';
import type { TaskOptions } from '../types';
import { finishDocumentMerge, startDocumentMerge } from './mergeDocuments';
import { assertMessagesAcyclic, breakFolderCycles, revealMergedMessages } from './repairTrees';

/** Merges the database attached as `backup`, and returns the number of added and replaced rows. */
export async function mergeRows(
  transaction: SqlExecutor,
  { signal, onProgress }: TaskOptions
): Promise<number> {
  await clearAutoApproveOfReplacedServers(transaction);
  const indexStates = await startDocumentMerge(transaction);

  let changedRowCount = 0;
  for (const [index, rule] of tableRules.entries()) {
    onProgress?.({ step: 'merging', fraction: index / tableRules.length });
    changedRowCount += await mergeTable(transaction, rule);
    throwIfCancelled(signal);
  }

  await restoreClearedReferences(transaction);
  await finishDocumentMerge(transaction, indexStates);
  await breakFolderCycles(transaction);
  await assertMessagesAcyclic(transaction);
  await revealMergedMessages(transaction);
  return changedRowCount;
}

async function mergeTable(transaction: SqlExecutor, rule: TableRule): Promise<number> {
  const { name, strategy, keyColumn = 'id' } = rule;
  const columnNames = (await listColumns(transaction, name)).map(column => column.name);
  const condition = strategy === 'with_document' ? `${keyColumn} IN importedDocumentIds` : 'TRUE';
  const conflictClauses = {
    newer_wins: `ON CONFLICT (${keyColumn}) DO UPDATE SET ${formatAssignments(rule, columnNames)}
      WHERE excluded.updatedAt > ${name}.updatedAt`,
    add_missing: `ON CONFLICT (${keyColumn}) DO NOTHING`,
    with_document: '',
  };
  // Lists break ties by rowid, so the rows keep their order.
  return transaction.execute(
    `INSERT INTO main.${name} (${columnNames.join(', ')})
     SELECT ${columnNames.join(', ')} FROM backup.${name} WHERE ${condition} ORDER BY rowid
     ${conflictClauses[strategy]}`
  );
}

function formatAssignments(
  { keyColumn = 'id', updateExpressions }: TableRule,
  columnNames: readonly string[]
): string {
  return columnNames
    .filter(name => name !== keyColumn)
    .map(name => `${name} = ${updateExpressions?.[name] ?? `excluded.${name}`}`)
    .join(', ');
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
