import fs from 'node:fs';
import { join } from 'node:path';

import {
  cloneInstall,
  dumpInstall,
  editArchive,
  editEntry,
  exportFile,
  importFile,
  PASSPHRASE,
  withKeys,
  withoutKeys,
} from '../../test/support/backups';
import { createTestServices } from '../../test/support/createTestServices';
import { seedEveryTable } from '../../test/support/seedEveryTable';
import { retrieveChunks } from '../knowledge';
import { listProviders } from '../providers';
import { listToolServers } from '../tools';
import type { ImportOptions } from './importBackup';

const oneOfEach = { chats: 1, documents: 1, characters: 1, images: 1 };

async function createSource() {
  const source = await createTestServices();
  return { source, ...(await seedEveryTable(source)) };
}

test('the round trip covers every table and file directory', async () => {
  const { tables, fileHashes } = await dumpInstall((await createSource()).source);

  expect(Object.keys(tables).filter(name => tables[name]?.length === 0)).toEqual([]);
  expect(
    Object.keys(fileHashes)
      .map(path => path.split('/')[0])
      .sort()
  ).toEqual(['avatars', 'chats', 'documents', 'images']);
});

test('reproduces every row, file and secret in a fresh install', async () => {
  const { source } = await createSource();

  const target = await cloneInstall(source);

  expect(await dumpInstall(target)).toEqual(await dumpInstall(source));
});

test.each([withKeys, withoutKeys])(
  'changes nothing the second time (includesKeys: $includesKeys)',
  async request => {
    const file = await exportFile((await createSource()).source, request);
    const target = await createTestServices();
    await importFile(target, file);
    const expectedDump = await dumpInstall(target);

    const result = await importFile(target, file);

    expect(result.hasChanges).toBe(false);
    expect(await dumpInstall(target)).toEqual(expectedDump);
  }
);

test('answers from a restored knowledge base by embedding only the question', async () => {
  const { source, server, folderId } = await createSource();
  const previousRequestCount = server.getRequests('embeddings').length;
  const target = await cloneInstall(source);

  const result = await retrieveChunks(target, {
    folderId,
    question: 'When is the deposit returned?',
  });

  expect(result?.citations).toMatchObject([{ documentName: 'Lease.txt' }]);
  expect(server.getRequests('embeddings').slice(previousRequestCount)).toMatchObject([
    { body: { input: ['When is the deposit returned?'] } },
  ]);
});

test.each(['chatSearch', 'messageSearch', 'chunkSearch'])('fills the index %s', async name => {
  const { database } = await cloneInstall((await createSource()).source);

  expect(await database.selectValue(`SELECT EXISTS (SELECT 1 FROM ${name}('deposit'))`)).toBe(1);
});

test('marks providers and tool servers restored without keys as "Key missing"', async () => {
  const { database } = await cloneInstall((await createSource()).source, withoutKeys);

  const expectedRows = [{ status: 'error', lastError: { code: 'key_missing' } }];
  expect(await listProviders(database)).toMatchObject(expectedRows);
  expect(await listToolServers(database)).toMatchObject(expectedRows);
});

test('restores an install that had lost a file', async () => {
  const { source } = await createSource();
  await source.fileSystem.deletePath('images');

  expect(await dumpInstall(await cloneInstall(source))).toEqual(await dumpInstall(source));
});

test('asks again after a wrong passphrase', async () => {
  const file = await exportFile((await createSource()).source, withKeys);
  const requestPassphrase: ImportOptions['requestPassphrase'] = jest.fn(previousError =>
    Promise.resolve(previousError ? PASSPHRASE : 'not the passphrase')
  );

  const result = await importFile(await createTestServices(), file, { requestPassphrase });

  expect(requestPassphrase).toHaveBeenLastCalledWith(
    expect.objectContaining({ code: 'passphrase_wrong' })
  );
  expect(result.addedCounts).toEqual(oneOfEach);
});

test('accepts a backup that macOS extracted and compressed again', async () => {
  const file = await editArchive(await exportFile((await createSource()).source), directory => {
    const names = fs.readdirSync(directory);
    fs.mkdirSync(join(directory, '我的 backup'));
    for (const name of names)
      fs.renameSync(join(directory, name), join(directory, '我的 backup', name));
    fs.writeFileSync(join(directory, '我的 backup/.DS_Store'), 'metadata');
    fs.mkdirSync(join(directory, '__MACOSX/我的 backup'), { recursive: true });
    fs.writeFileSync(join(directory, '__MACOSX/我的 backup/._manifest.json'), 'metadata');
  });

  expect((await importFile(await createTestServices(), file)).addedCounts).toEqual(oneOfEach);
});

test.each(['utf8', 'utf16le'] as const)(
  'accepts a manifest saved as %s with a BOM and CRLF',
  async encoding => {
    const file = await editEntry(
      await exportFile((await createSource()).source),
      'manifest.json',
      text => Buffer.from(`\uFEFF${text.replaceAll('\n', '\r\n')}`, encoding)
    );

    expect((await importFile(await createTestServices(), file)).addedCounts).toEqual(oneOfEach);
  }
);
