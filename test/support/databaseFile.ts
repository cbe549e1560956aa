import { DATABASE_FILE_NAME, type FileStorage } from '../../src/database';

/** FTS5 stores a term without the prefix that it shares with the previous one, so pass a suffix. */
export async function isInDatabaseFile(
  { fileSystem }: FileStorage,
  text: string
): Promise<boolean> {
  return Buffer.from(await fileSystem.readBytes(DATABASE_FILE_NAME)).includes(text);
}

export function countRows({ database }: FileStorage, tableName: string): Promise<number> {
  return database.selectValue(`SELECT count(*) FROM ${tableName}`);
}
