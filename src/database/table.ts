import { AppError } from '../core';
import type { SqlRow, SqlValue } from '../platform';
import type { SqlExecutor } from './database';

/** How a property is stored: unchanged, as 0 or 1, or as JSON text. */
export type ColumnEncoding = 'plain' | 'boolean' | 'json';

export interface TableDefinition<Entity> {
  name: string;
  keyColumn: keyof Entity & string;
  columns: Record<keyof Entity & string, ColumnEncoding>;
}

/** Converts between an entity and its row. Queries across tables are written as SQL. */
export interface Table<Entity> {
  /** The column names qualified with the table name, for the SELECT list of a join. */
  columnList: string;
  decodeRow: (row: SqlRow) => Entity;
  /** `clauses` is the SQL after `FROM table`, such as `WHERE chatId = ? ORDER BY createdAt`. */
  select: (
    executor: SqlExecutor,
    clauses?: string,
    parameters?: readonly SqlValue[]
  ) => Promise<Entity[]>;
  find: (executor: SqlExecutor, key: string) => Promise<Entity | null>;
  /** Rejects with `not_found` when no row has `key`. */
  get: (executor: SqlExecutor, key: string) => Promise<Entity>;
  insert: (executor: SqlExecutor, entity: Entity) => Promise<void>;
  /** Can run several statements: pass a transaction to make it atomic. */
  insertAll: (executor: SqlExecutor, entities: readonly Entity[]) => Promise<void>;
  /** Skips `undefined` properties. Does nothing when no row has `key`. */
  update: (executor: SqlExecutor, key: string, changes: Partial<Entity>) => Promise<void>;
  delete: (executor: SqlExecutor, key: string) => Promise<void>;
}

const ROWS_PER_INSERT = 200;

export function defineTable<Entity>({
  name,
  keyColumn,
  columns,
}: TableDefinition<Entity>): Table<Entity> {
  type Column = keyof Entity & string;
  const columnNames = Object.keys(columns) as Column[];
  const columnList = columnNames.map(column => `${name}.${column}`).join(', ');

  function decodeRow(row: SqlRow): Entity {
    const entries = columnNames.map(column => [column, decodeValue(row[column], columns[column])]);
    return Object.fromEntries(entries) as Entity;
  }

  function encodeColumns(entity: Partial<Entity>, selectedColumns: Column[]): SqlValue[] {
    return selectedColumns.map(column => encodeValue(entity[column], columns[column]));
  }

  async function select(executor: SqlExecutor, clauses = '', parameters?: readonly SqlValue[]) {
    const rows = await executor.selectAll<SqlRow>(
      `SELECT ${columnList} FROM ${name} ${clauses}`,
      parameters
    );
    return rows.map(decodeRow);
  }

  async function find(executor: SqlExecutor, key: string) {
    const [entity] = await select(executor, `WHERE ${keyColumn} = ?`, [key]);
    return entity ?? null;
  }

  async function insertAll(executor: SqlExecutor, entities: readonly Entity[]) {
    const rowPlaceholders = `(${createPlaceholders(columnNames)})`;
    for (let start = 0; start < entities.length; start += ROWS_PER_INSERT) {
      const batch = entities.slice(start, start + ROWS_PER_INSERT);
      const values = batch.map(() => rowPlaceholders).join(', ');
      await executor.execute(
        `INSERT INTO ${name} (${columnNames.join(', ')}) VALUES ${values}`,
        batch.flatMap(entity => encodeColumns(entity, columnNames))
      );
    }
  }

  return {
    columnList,
    decodeRow,
    select,
    find,
    insertAll,
    insert: (executor, entity) => insertAll(executor, [entity]),
    async get(executor, key) {
      const entity = await find(executor, key);
      if (!entity) throw new AppError('not_found', `${name} has no row with ${keyColumn} ${key}`);
      return entity;
    },
    async update(executor, key, changes) {
      const changedColumns = columnNames.filter(column => changes[column] !== undefined);
      if (changedColumns.length === 0) return;
      const assignments = changedColumns.map(column => `${column} = ?`).join(', ');
      await executor.execute(`UPDATE ${name} SET ${assignments} WHERE ${keyColumn} = ?`, [
        ...encodeColumns(changes, changedColumns),
        key,
      ]);
    },
    async delete(executor, key) {
      await executor.execute(`DELETE FROM ${name} WHERE ${keyColumn} = ?`, [key]);
    },
  };
}

/** Returns one `?` per item of `values`, for an `IN (…)` or `VALUES (…)` list. */
export function createPlaceholders(values: readonly unknown[]): string {
  return values.map(() => '?').join(', ');
}

function encodeValue(value: unknown, encoding: ColumnEncoding): SqlValue {
  return encoding === 'json' && value !== null ? JSON.stringify(value) : (value as SqlValue);
}

function decodeValue(value: SqlValue | undefined, encoding: ColumnEncoding): unknown {
  if (encoding === 'plain' || value === null) return value;
  return encoding === 'boolean' ? value === 1 : JSON.parse(value as string);
}
