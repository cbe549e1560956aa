import { AppError } from '../../core';
import { applyMigrations, migrations, type Database, type SqlExecutor } from '../../database';
import { listColumns, tableRules } from '../tableRules';
import { createColumnCondition } from './columnChecks';

/**
 * Throws unless `snapshot` is intact and has exactly the tables, columns, indexes and triggers of
 * `schemaVersion`. It only reads `snapshot`, so none of its triggers runs.
 */
export async function verifyStructure(
  snapshot: SqlExecutor,
  emptyDatabase: Database,
  schemaVersion: number
): Promise<void> {
  const userVersion = await snapshot.selectValue<number>('PRAGMA user_version');
  if (userVersion !== schemaVersion) {
    throw new Error(`user_version is ${userVersion}, expected ${schemaVersion}`);
  }

  await applyMigrations(emptyDatabase, migrations.slice(0, schemaVersion));
  const expectedSchema = await describeSchema(emptyDatabase);
  const actualSchema = await describeSchema(snapshot);
  for (const name of [...expectedSchema.keys(), ...actualSchema.keys()]) {
    if (actualSchema.get(name) !== expectedSchema.get(name)) {
      throw new Error(`${name} does not match schema version ${schemaVersion}`);
    }
  }

  const integrity = await snapshot.selectValue<string>('PRAGMA quick_check(1)');
  if (integrity !== 'ok') throw new Error(`quick_check failed: ${integrity}`);
}

/** Throws for a row that the app could not read. `snapshot` must have the current schema. */
export async function verifyRows(snapshot: SqlExecutor): Promise<void> {
  await verifyForeignKeys(snapshot);
  for (const rule of tableRules) {
    const columns = await listColumns(snapshot, rule.name);
    const cases = columns.map(
      column => `WHEN ${column.name} IS NOT NULL
        AND (${createColumnCondition(rule.name, column)}) IS NOT TRUE THEN '${column.name}'`
    );
    const invalidRow = await snapshot.selectFirst<{ columnName: string }>(
      `SELECT CASE
         WHEN rowid NOT BETWEEN 1 AND ${Number.MAX_SAFE_INTEGER} THEN 'rowid' ${cases.join(' ')}
       END AS columnName
       FROM ${rule.name} WHERE columnName IS NOT NULL LIMIT 1`
    );
    if (invalidRow) throw new Error(`${rule.name}.${invalidRow.columnName} has an invalid value`);
  }
}

export async function verifyForeignKeys(executor: SqlExecutor): Promise<void> {
  const violation = await executor.selectFirst<{ table: string; parent: string }>(
    'SELECT * FROM pragma_foreign_key_check LIMIT 1'
  );
  if (!violation) return;
  const { table, parent } = violation;
  throw new AppError('archive_invalid', `${table} refers to a missing row of ${parent}`);
}

/** A table is described by its columns, because its SQL text can depend on the SQLite version. */
async function describeSchema(executor: SqlExecutor): Promise<Map<string, string>> {
  const rows = await executor.selectAll<{ label: string; definition: string }>(
    `SELECT type || ' ' || name AS label,
       CASE type
         WHEN 'table' THEN (SELECT group_concat(name || ' ' || type) FROM pragma_table_info(object.name))
         WHEN 'index' THEN tbl_name
         ELSE sql
       END AS definition
     FROM sqlite_schema AS object`
  );
  return new Map(rows.map(({ label, definition }) => [label, definition]));
}
