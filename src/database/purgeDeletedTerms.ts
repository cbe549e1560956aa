import type { Database, SqlExecutor } from './database';

// FTS5 keeps the terms of deleted rows in the file until it merges the whole index. Its
// `secure-delete` option is no substitute: that leaves the terms that are keys of index pages.

export const fullTextIndexNames = ['chatSearch', 'messageSearch', 'chunkSearch'] as const;

export type FullTextIndexName = (typeof fullTextIndexNames)[number];

const PAGES_PER_STEP = 200;

/** Merges the index in one statement, whose duration grows with the size of the index. */
export async function purgeDeletedTerms(
  executor: SqlExecutor,
  indexName: FullTextIndexName
): Promise<void> {
  await executor.execute(`INSERT INTO ${indexName} (${indexName}) VALUES ('optimize')`);
}

/**
 * Merges the index in short steps, between which other statements can run. The first step, which
 * finishes a small index, shares the deletion's `transaction`, so a kill cannot separate the two.
 */
export async function startPurge(
  database: Database,
  transaction: SqlExecutor,
  indexName: FullTextIndexName
): Promise<void> {
  // A negative page count starts a merge of all segments, and a positive one continues it.
  await runMergeStep(transaction, indexName, -PAGES_PER_STEP);
  continueInBackground(database, indexName);
}

/** FTS5 stores the progress of a merge, so a launch can finish one that a kill interrupted. */
export function resumePurges(database: Database): void {
  for (const indexName of fullTextIndexNames) continueInBackground(database, indexName);
}

function continueInBackground(database: Database, indexName: FullTextIndexName): void {
  // No screen awaits this. After a failure, the next launch resumes the merge.
  void Promise.allSettled([finishMerge(database, indexName)]);
}

async function finishMerge(database: Database, indexName: FullTextIndexName): Promise<void> {
  let hasMergedPages = true;
  while (hasMergedPages) {
    hasMergedPages = await database.runTransaction(transaction =>
      runMergeStep(transaction, indexName, PAGES_PER_STEP)
    );
  }
}

/** Returns whether there was anything to merge. */
async function runMergeStep(
  transaction: SqlExecutor,
  indexName: FullTextIndexName,
  pageCount: number
) {
  const countChanges = () => transaction.selectValue<number>('SELECT total_changes()');
  const initialChangeCount = await countChanges();
  await transaction.execute(
    `INSERT INTO ${indexName} (${indexName}, rank) VALUES ('merge', ${pageCount})`
  );
  // The command itself counts as one change.
  return (await countChanges()) - initialChangeCount > 1;
}
