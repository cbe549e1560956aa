import { AppError } from '../core';
import type { SqlRow, SqlValue } from '../platform';
import type { SqlExecutor } from './database';

/** How a property is stored: unchanged, as 0 or 1, or as JSON text. */
type ColumnEncoding = 'plain' | 'boolean' | 'json';

export interface TableDefinition<Entity> {
  name: string;
  keyColumn: keyof Entity & string;
  columns: Record<keyof Entity & string, ColumnEncoding>;
  /** Columns that are computed on every write and never read back. `undefined` means unchanged. */
  derivedColumns?: Record<string, (changes: Partial<Entity>) => SqlValue | undefined>;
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
  derivedColumns = {},
}: TableDefinition<Entity>): Table<Entity> {
  type Column = keyof Entity & string;
  const columnNames = Object.keys(columns) as Column[];
  const columnList = columnNames.map(column => `${name}.${column}`).join(', ');

  function decodeRow(row: SqlRow): Entity {
    const entries = columnNames.map(column => [column, decodeValue(row[column], columns[column])]);
    return Object.fromEntries(entries) as Entity;
  }

  function encodeRow(entity: Partial<Entity>): SqlRow {
    const row: SqlRow = {};
    for (const column of columnNames) {
      if (entity[column] !== undefined) row[column] = encodeValue(entity[column], columns[column]);
    }
    for (const [column, deriveValue] of Object.entries(derivedColumns)) {
      const value = deriveValue(entity);
      if (value !== undefined) row[column] = value;
    }
    return row;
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
    const writtenColumns = [...columnNames, ...Object.keys(derivedColumns)];
    const rowPlaceholders = `(${createPlaceholders(writtenColumns)})`;
    for (let start = 0; start < entities.length; start += ROWS_PER_INSERT) {
      const rows = entities.slice(start, start + ROWS_PER_INSERT).map(encodeRow);
      const values = rows.map(() => rowPlaceholders).join(', ');
      await executor.execute(
        `INSERT INTO ${name} (${writtenColumns.join(', ')}) VALUES ${values}`,
        rows.flatMap(row => writtenColumns.map(column => row[column] ?? null))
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
      const row = encodeRow(changes);
      const changedColumns = Object.keys(row);
      if (changedColumns.length === 0) return;
      const assignments = changedColumns.map(column => `${column} = ?`).join(', ');
      await executor.execute(`UPDATE ${name} SET ${assignments} WHERE ${keyColumn} = ?`, [
        ...Object.values(row),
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
