import { listSecretReferences } from '../../src/backup/secretReferences';
import { listReferencedPaths } from '../../src/backup/storedFiles';
import { isUnfinished, messageTable } from '../../src/chat';
import { DATABASE_FILE_NAME, fullTextIndexNames } from '../../src/database';
import { documentTable, IS_UNFINISHED } from '../../src/knowledge/tables';
import type { Services } from '../../src/services';
import { listFilePaths } from '../support/backups';

/** What must hold after every launch, once the work that it resumed has finished. */
export async function expectConsistentInstall(services: Services): Promise<void> {
  await expectIntactDatabase(services);
  await expectNoUnfinishedRows(services);
  await expectFilesToMatchRows(services);
  await expectSecretsToMatchRows(services);
}

async function expectIntactDatabase({ database }: Services) {
  expect(await database.selectValue('PRAGMA integrity_check')).toBe('ok');
  expect(await database.selectAll('PRAGMA foreign_key_check')).toEqual([]);
  // activeLeafId has no foreign key.
  expect(
    await database.selectAll(
      'SELECT activeLeafId FROM chats WHERE activeLeafId IS NOT NULL EXCEPT SELECT id FROM messages'
    )
  ).toEqual([]);
  for (const name of fullTextIndexNames) {
    // With a rank of 1, this rejects when the index differs from its content table.
    await database.execute(`INSERT INTO ${name} (${name}, rank) VALUES ('integrity-check', 1)`);
  }
}

async function expectNoUnfinishedRows({ database }: Services) {
  expect((await messageTable.select(database)).filter(isUnfinished)).toEqual([]);
  expect(await documentTable.select(database, `WHERE ${IS_UNFINISHED}`)).toEqual([]);
}

async function expectFilesToMatchRows({ database, fileSystem }: Services) {
  const expectedPaths = [DATABASE_FILE_NAME, ...(await listReferencedPaths(database))];
  expect(listFilePaths(fileSystem.getAbsolutePath('')).sort()).toEqual(expectedPaths.sort());
}

async function expectSecretsToMatchRows({ database, keystore }: Services) {
  const expectedAliases = (await listSecretReferences(database)).map(({ alias }) => alias);
  expect((await keystore.listAliases()).sort()).toEqual(expectedAliases.sort());
}
