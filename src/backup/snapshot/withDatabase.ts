import type { Database } from '../../database';

/** Closes `database` once `callback` has settled. */
export async function withDatabase<Result>(
  database: Database,
  callback: (database: Database) => Promise<Result>
): Promise<Result> {
  try {
    return await callback(database);
  } finally {
    await database.close();
  }
}
