import fs from 'node:fs';
import { join } from 'node:path';

import { importFile } from '../../test/support/backups';
import { createTestPlatform } from '../../test/support/createTestPlatform';
import { createTestServices } from '../../test/support/createTestServices';
import { DATABASE_FILE_NAME, SCHEMA_VERSION } from '../database';
import { countContents } from './contentCounts';

const schemaVersions = Array.from({ length: SCHEMA_VERSION }, (_, index) => index + 1);
const expectedCounts = { chats: 1, documents: 1, characters: 1, images: 1 };

/** `npx tsx test/fixtures/generateBackupFixtures.ts` writes the fixtures of the current version. */
function readFixture(schemaVersion: number, name: string): Buffer {
  return fs.readFileSync(
    join(__dirname, `../../test/fixtures/backups/schema-${schemaVersion}`, name)
  );
}

test.each(schemaVersions)('imports a backup of schema version %i', async version => {
  const file = { name: 'backup.zip', contents: readFixture(version, 'backup.zip') };

  const result = await importFile(await createTestServices(), file);

  expect(result).toMatchObject({ addedCounts: expectedCounts, namesWithoutKey: [] });
});

test.each(schemaVersions)('opens a database of schema version %i', async version => {
  const platform = createTestPlatform();
  await platform.fileSystem.writeBytes(
    DATABASE_FILE_NAME,
    readFixture(version, DATABASE_FILE_NAME)
  );

  const { database } = await createTestServices(platform);

  expect(await countContents(database)).toEqual(expectedCounts);
});
