import type { SqlExecutor } from '../../database';

// In the SQL of this module, ?1 is the id of the original chat and ?2 the id of the copy.

interface TableCopy {
  tableName: string;
  chatIdColumn: string;
  /** SQL for the columns that differ from the row `original`. */
  changedColumns: Record<string, string>;
}

const tableCopies: TableCopy[] = [
  {
    tableName: 'chats',
    chatIdColumn: 'id',
    changedColumns: {
      activeLeafId: mapMessageId('activeLeafId'),
      oldestSentMessageId: mapMessageId('oldestSentMessageId'),
    },
  },
  {
    tableName: 'messages',
    chatIdColumn: 'chatId',
    changedColumns: {
      id: deriveRowId('original'),
      parentId: mapMessageId('parentId'),
      images: mapPaths('images'),
    },
  },
  {
    tableName: 'generatedImages',
    chatIdColumn: 'chatId',
    changedColumns: { id: deriveRowId('original'), path: mapPaths('path') },
  },
];

/** Copies inside SQLite, so that no message passes through the JavaScript thread. */
export async function copyChatRows(
  transaction: SqlExecutor,
  chatId: string,
  copyId: string
): Promise<void> {
  for (const { tableName, chatIdColumn, changedColumns } of tableCopies) {
    const columns = await listCopiedColumns(transaction, tableName);
    const expressions = { ...changedColumns, [chatIdColumn]: '?2' };
    await transaction.execute(
      `INSERT INTO ${tableName} (${columns.join(', ')})
       SELECT ${columns.map(column => expressions[column] ?? column).join(', ')}
       FROM ${tableName} AS original
       WHERE rowid IN (SELECT rowid FROM ${tableName} WHERE ${chatIdColumn} = ?1) ORDER BY rowid`,
      [chatId, copyId]
    );
  }
}

async function listCopiedColumns(executor: SqlExecutor, tableName: string): Promise<string[]> {
  const columns = await executor.selectAll<{ name: string }>(
    `SELECT name FROM pragma_table_info(?) WHERE name != 'rowNumber'`,
    [tableName]
  );
  return columns.map(column => column.name);
}

/** The id of a row's copy is the new chat's UUID with the row number as its last group. */
function deriveRowId(rowAlias: string): string {
  return `printf('%.24s%012x', ?2, ${rowAlias}.rowid)`;
}

function mapMessageId(column: string): string {
  return `(SELECT ${deriveRowId('target')} FROM messages AS target WHERE target.id = original.${column})`;
}

/** A path contains the chat's id as the name of its directory. */
function mapPaths(column: string): string {
  return `replace(${column}, ?1, ?2)`;
}
