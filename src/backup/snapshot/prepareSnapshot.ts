import { listUnfinishedMessages, markInterrupted, messageTable } from '../../chat';
import { createId } from '../../core';
import { createDatabase, openDatabase, type SqlExecutor } from '../../database';
import { getHost } from '../../http';
import type { DatabaseDriver } from '../../platform';
import { entryNames } from '../archive/format';
import { countContents } from '../contentCounts';
import { listSecretReferences } from '../secretReferences';
import { listReferencedPaths } from '../storedFiles';
import { verifyRows, verifyStructure } from './verifySnapshot';
import { withDatabase } from './withDatabase';

const RANDOM_ALIAS = 'lower(hex(randomblob(16)))';

/**
 * Verifies and migrates the untrusted database in `directory`, and makes its rows safe to merge.
 * The returned `secretReferences` have the aliases that the archive's secrets file uses.
 */
export async function prepareSnapshot(
  driver: DatabaseDriver,
  directory: string,
  schemaVersion: number
) {
  const snapshotPath = `${directory}/${entryNames.database}`;
  const openUnmigrated = async (path: string) => createDatabase(await driver.open(path));
  await withDatabase(await openUnmigrated(snapshotPath), async snapshot =>
    withDatabase(await openUnmigrated(`${directory}/${createId()}.db`), emptyDatabase =>
      verifyStructure(snapshot, emptyDatabase, schemaVersion)
    )
  );

  return withDatabase(await openDatabase(driver, snapshotPath), async snapshot => {
    await verifyRows(snapshot);
    const contents = {
      counts: await countContents(snapshot),
      hosts: await listHosts(snapshot),
      filePaths: await listReferencedPaths(snapshot),
      secretReferences: await listSecretReferences(snapshot),
    };
    await replaceAliases(snapshot);
    await interruptUnfinishedMessages(snapshot);
    await snapshot.execute('UPDATE tools SET autoApprove = 0');
    return contents;
  });
}

async function listHosts(snapshot: SqlExecutor): Promise<string[]> {
  const rows = await snapshot.selectAll<{ url: string }>(
    'SELECT baseUrl AS url FROM providers UNION ALL SELECT url FROM toolServers'
  );
  return [...new Set(rows.map(row => getHost(row.url)))];
}

/** With new aliases, no imported row can refer to an existing keystore entry. */
async function replaceAliases(snapshot: SqlExecutor): Promise<void> {
  const assignAlias = (column: string) =>
    `${column} = iif(${column} IS NULL, NULL, ${RANDOM_ALIAS})`;
  await snapshot.execute(
    `UPDATE providers SET ${assignAlias('urlRef')}, ${assignAlias('keyRef')}, headers = (
       SELECT json_group_array(json_set(value, '$.valueRef', ${RANDOM_ALIAS})) FROM json_each(headers)
     )`
  );
  await snapshot.execute(
    `UPDATE toolServers SET ${assignAlias('urlRef')}, ${assignAlias('authRef')}`
  );
}

/** Otherwise the next launch would resume a tool call that awaited approval on another install. */
async function interruptUnfinishedMessages(snapshot: SqlExecutor): Promise<void> {
  const messages = await listUnfinishedMessages(snapshot);
  for (const message of messages) {
    await messageTable.update(snapshot, message.id, markInterrupted(message));
  }
}
