import { AppError } from '../core';
import type { Database } from './database';

/** One SQL statement per item, because the phone's driver runs only a string's first statement. */
export type Migration = readonly string[];

/** Applies each missing migration in its own transaction. `user_version` counts the applied ones. */
export async function applyMigrations(
  database: Database,
  migrations: readonly Migration[]
): Promise<void> {
  const storedVersion = await database.selectValue<number>('PRAGMA user_version');
  if (storedVersion > migrations.length) {
    throw new AppError(
      'database_too_new',
      `user_version is ${storedVersion}, expected at most ${migrations.length}`
    );
  }
  for (const [index, statements] of migrations.entries()) {
    const version = index + 1;
    if (version <= storedVersion) continue;
    await database.runTransaction(async transaction => {
      for (const statement of statements) await transaction.execute(statement);
      await transaction.execute(`PRAGMA user_version = ${version}`);
    });
  }
}
