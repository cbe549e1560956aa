import type { SqlExecutor } from './database';

export type FullTextIndexName = 'chatSearch' | 'messageSearch' | 'chunkSearch';

/** FTS5 keeps the terms of deleted rows in the file until it merges the index. */
export async function purgeDeletedTerms(
  executor: SqlExecutor,
  indexName: FullTextIndexName
): Promise<void> {
  await executor.execute(`INSERT INTO ${indexName} (${indexName}) VALUES ('optimize')`);
}
