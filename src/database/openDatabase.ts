import { AppError, getErrorMessage, hasErrorCode } from '../core';
import type { DatabaseDriver } from '../platform';
import { createDatabase, type Database } from './database';
import { applyMigrations } from './applyMigrations';
import { migrations } from './migrations';

export const DATABASE_FILE_NAME = 'keyfold.db';

// These settings apply per connection and are not stored in the file.
const connectionPragmas = [
  'PRAGMA foreign_keys = ON',
  'PRAGMA secure_delete = ON',
  'PRAGMA temp_store = MEMORY',
];

/** Opens and migrates `fileName`. A file that fails to open is left as it is. */
export async function openDatabase(
  driver: DatabaseDriver,
  fileName = DATABASE_FILE_NAME
): Promise<Database> {
  let database: Database | undefined;
  try {
    database = createDatabase(await driver.open(fileName));
    for (const pragma of connectionPragmas) await database.execute(pragma);
    await applyMigrations(database, migrations);
    return database;
  } catch (error) {
    await database?.close();
    if (hasErrorCode(error, 'database_too_new') || hasErrorCode(error, 'storage_full')) throw error;
    throw new AppError('database_open_failed', `${fileName}: ${getErrorMessage(error)}`);
  }
}
