import { throwIfCancelled } from '../../core';
import type { SqlExecutor } from '../../database';
import { listColumns, type TableRule } from '../tableRules';

/** For a table with triggers, SQLite holds all rows of an `INSERT … SELECT` in memory. */
const ROWS_PER_BATCH = 500;

/** Merges one table of the attached `backup`, and returns the number of added and replaced rows. */
export async function mergeTable(
  transaction: SqlExecutor,
  rule: TableRule,
  signal: AbortSignal | undefined
): Promise<number> {
  const columnNames = (await listColumns(transaction, rule.name)).map(column => column.name);
  const statement = createBatchStatement(rule, columnNames);
  let changedRowCount = 0;
  let previousRowId = 0;
  while (true) {
    throwIfCancelled(signal);
    const lastRowId = await transaction.selectValue<number | null>(
      `SELECT max(rowNumber) FROM (
         SELECT rowid AS rowNumber FROM backup.${rule.name} WHERE rowid > ? ORDER BY rowid LIMIT ?
       )`,
      [previousRowId, ROWS_PER_BATCH]
    );
    if (lastRowId === null) return changedRowCount;
    changedRowCount += await transaction.execute(statement, [previousRowId, lastRowId]);
    previousRowId = lastRowId;
  }
}

function createBatchStatement(rule: TableRule, columnNames: readonly string[]): string {
  const { name, strategy, keyColumn = 'id' } = rule;
  const condition = strategy === 'with_document' ? `${keyColumn} IN importedDocumentIds` : 'TRUE';
  const conflictClauses = {
    newer_wins: `ON CONFLICT (${keyColumn}) DO UPDATE SET ${formatAssignments(rule, columnNames)}
      WHERE excluded.updatedAt > ${name}.updatedAt`,
    add_missing: `ON CONFLICT (${keyColumn}) DO NOTHING`,
    with_document: '',
  };
  // Lists sort by rowid, so the rows keep their order. NOT INDEXED keeps each batch a range scan.
  return `INSERT INTO main.${name} (${columnNames.join(', ')})
    SELECT ${columnNames.join(', ')} FROM backup.${name} NOT INDEXED
    WHERE rowid > ? AND rowid <= ? AND ${condition} ORDER BY rowid
    ${conflictClauses[strategy]}`;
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
