import fs from 'node:fs';
import { join } from 'node:path';

import type { ScriptedFile } from '../../dev/node/scriptedDevice';
import {
  dumpInstall,
  editArchive,
  editEntry,
  editSnapshot,
  exportFile,
  importFile,
  withKeys,
} from '../../test/support/backups';
import { relaunchPlatform } from '../../test/support/createTestPlatform';
import { createTestServices } from '../../test/support/createTestServices';
import { seedChat } from '../../test/support/seedChat';
import { seedEveryTable } from '../../test/support/seedEveryTable';
import { AppError, createCancellationError } from '../core';

type EditFile = (file: ScriptedFile) => ScriptedFile | Promise<ScriptedFile>;

let cachedFile: ScriptedFile | undefined;

async function exportSeededInstall() {
  const source = await createTestServices();
  await seedEveryTable(source);
  await seedChat(source, { modelId: 'model', messages: ['Long message. '.repeat(5000)] });
  return exportFile(source, withKeys);
}

async function setUpImport() {
  cachedFile ??= await exportSeededInstall();
  const target = await createTestServices();
  await seedChat(target, { modelId: 'model', messages: ['Existing message'] });
  return { file: cachedFile, target, expectedDump: await dumpInstall(target) };
}

function deleteEntry(path: string): EditFile {
  return file =>
    editArchive(file, directory => fs.rmSync(join(directory, path), { recursive: true }));
}

function runSql(sql: string): EditFile {
  return file => editSnapshot(file, sql);
}

function renameManifest(name: string): EditFile {
  return file => {
    const text = Buffer.from(file.contents).toString('latin1');
    return { ...file, contents: Buffer.from(text.replaceAll('manifest.json', name), 'latin1') };
  };
}

test.each<[string, EditFile, RegExp]>([
  ['a text file', file => ({ ...file, contents: 'Shopping list' }), /format/],
  [
    'a truncated archive',
    file => ({ ...file, contents: file.contents.slice(0, 5000) }),
    /central directory/,
  ],
  ['an entry outside the directory', renameManifest('../fest0.json'), /outside|unsafe/i],
  ['an archive of another app', deleteEntry('manifest.json'), /0 entries named manifest/],
  [
    'a manifest of another app',
    file => editEntry(file, 'manifest.json', () => '{"name":"Extension"}'),
    /keyfold-backup/,
  ],
  ['a missing database', deleteEntry('keyfold.db'), /user_version is 0/],
  ['a missing file', deleteEntry('files/documents'), /3 files, expected 4/],
  [
    'a truncated database',
    file => editArchive(file, directory => fs.truncateSync(join(directory, 'keyfold.db'), 50_000)),
    /malformed/,
  ],
  [
    'an added trigger',
    runSql('CREATE TRIGGER extra AFTER UPDATE ON tools BEGIN DELETE FROM chats; END'),
    /trigger extra/,
  ],
  ['an added view', runSql('CREATE VIEW extra AS SELECT 1'), /view extra/],
  ['a missing column', runSql('ALTER TABLE chats DROP COLUMN toolsOn'), /table chats/],
  ['a missing parent row', runSql('DELETE FROM providers'), /missing row of providers/],
  [
    'a missing parent row in a table without its foreign key',
    runSql(
      `CREATE TABLE copy (id TEXT PRIMARY KEY, parentId TEXT, name TEXT, sortOrder INTEGER,
         isExpanded INTEGER, updatedAt INTEGER);
       INSERT INTO copy SELECT id, 'missing', name, 0, 0, 0 FROM folders;
       DROP TABLE folders;
       ALTER TABLE copy RENAME TO folders;
       CREATE INDEX foldersByParent ON folders (parentId)`
    ),
    /missing row of folders/,
  ],
  ['invalid JSON', runSql(`UPDATE messages SET citations = '['`), /messages.citations/],
  [
    'a path outside the data directory',
    runSql(`UPDATE documents SET path = 'documents/../../a.txt'`),
    /outside/,
  ],
  ['a path to the database', runSql(`UPDATE messages SET images = '["keyfold.db"]'`), /outside/],
  [
    'a chat id that is a path',
    runSql(`DELETE FROM messages; UPDATE chats SET id = '..' WHERE title = 'Deposit'`),
    /chats.id/,
  ],
  ['a cycle of messages', runSql('UPDATE messages SET parentId = id'), /own ancestor/],
])('refuses %s and changes nothing', async (_description, editFile, expectedDetail) => {
  const { file, target, expectedDump } = await setUpImport();

  const result = importFile(target, await editFile(file));

  await expect(result).rejects.toThrow(expectedDetail);
  await expect(result).rejects.toMatchObject({ code: 'archive_invalid' });
  expect(await dumpInstall(target)).toEqual(expectedDump);
});

test.each(['formatVersion', 'schemaVersion'])('refuses a newer %s before any write', async name => {
  const { file, target, expectedDump } = await setUpImport();
  const newerFile = await editEntry(file, 'manifest.json', text =>
    JSON.stringify({ ...JSON.parse(text), [name]: 999, settings: { theme: 'dark' } })
  );

  await expect(importFile(target, newerFile)).rejects.toMatchObject({ code: 'archive_too_new' });

  expect(await dumpInstall(target)).toEqual(expectedDump);
  expect(target.settings.getSettings().theme).toBe('system');
});

test('refuses an archive that declares more than 4 GB', async () => {
  const { file, target } = await setUpImport();
  jest.spyOn(target.archiver, 'listEntries').mockResolvedValue([
    {
      path: 'manifest.json',
      byteCount: 4 * 1024 ** 3 + 1,
      isDirectory: false,
      isEncrypted: false,
    },
  ]);

  await expect(importFile(target, file)).rejects.toMatchObject({
    code: 'archive_too_large',
    values: { maxGigabytes: 4 },
  });
});

test('refuses an archive whose contents exceed the free space', async () => {
  const { file, target } = await setUpImport();
  jest.spyOn(target.fileSystem, 'getFreeByteCount').mockResolvedValue(file.contents.length);

  await expect(importFile(target, file)).rejects.toMatchObject({
    code: 'archive_exceeds_free_space',
    values: { missingMegabytes: 1 },
  });
});

test('changes nothing when the summary is declined', async () => {
  const { file, target, expectedDump } = await setUpImport();

  const result = importFile(target, file, {
    confirmImport: () => Promise.reject(createCancellationError()),
  });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(await dumpInstall(target)).toEqual(expectedDump);
});

test.each(['extracting', 'verifying', 'merging'])(
  'changes nothing after Cancel while %s',
  async cancelledStep => {
    const { file, target, expectedDump } = await setUpImport();
    const controller = new AbortController();

    const result = importFile(target, file, {
      signal: controller.signal,
      onProgress: ({ step }) => step === cancelledStep && controller.abort(),
    });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(await dumpInstall(target)).toEqual(expectedDump);
  }
);

test('changes nothing when the disk fills up during the merge', async () => {
  const { file, target, expectedDump } = await setUpImport();
  // SQLite raises a lower limit to the current size of the file.
  await target.database.execute('PRAGMA max_page_count = 1');

  await expect(importFile(target, file)).rejects.toMatchObject({ code: 'storage_full' });

  expect(await dumpInstall(target)).toEqual(expectedDump);
});

test('changes nothing when the keystore fails at the second secret', async () => {
  const { file, target, expectedDump } = await setUpImport();
  const { setSecret } = target.keystore;
  jest
    .spyOn(target.keystore, 'setSecret')
    .mockImplementationOnce(setSecret)
    .mockRejectedValueOnce(new AppError('keystore_failed', 'locked'));

  await expect(importFile(target, file)).rejects.toMatchObject({ code: 'keystore_failed' });

  expect(await dumpInstall(target)).toEqual(expectedDump);
});

test('succeeds after a failed merge', async () => {
  const { file, target } = await setUpImport();
  jest
    .spyOn(target.keystore, 'setSecret')
    .mockRejectedValueOnce(new AppError('keystore_failed', 'locked'));
  await Promise.allSettled([importFile(target, file)]);

  expect((await importFile(target, file)).addedCounts.chats).toBe(2);
});

test.each(['extracting', 'merging'])('changes nothing after a kill while %s', async killedStep => {
  const { file, target, expectedDump } = await setUpImport();

  await new Promise<void>(resolve => {
    void Promise.allSettled([
      importFile(target, file, {
        onProgress: ({ step, fraction = 0 }) => step === killedStep && fraction > 0.8 && resolve(),
      }),
    ]);
  });
  const relaunchedTarget = await createTestServices(relaunchPlatform(target.platform));

  expect(await dumpInstall(relaunchedTarget)).toEqual(expectedDump);
});

test('changes nothing after a kill between storing a secret and the commit', async () => {
  const { file, target, expectedDump } = await setUpImport();
  const { setSecret } = target.keystore;

  await new Promise<void>(resolve => {
    jest
      .spyOn(target.keystore, 'setSecret')
      .mockImplementationOnce(setSecret)
      .mockImplementationOnce(() => new Promise(() => resolve()));
    void importFile(target, file);
  });
  const relaunchedTarget = await createTestServices(relaunchPlatform(target.platform));

  expect(await dumpInstall(relaunchedTarget)).toEqual(expectedDump);
});
