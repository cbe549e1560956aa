import { createTestStorage } from '../../test/support/createTestStorage';

async function createStorageWithArchive(passphrase: string | null) {
  const storage = createTestStorage();
  await storage.fileSystem.writeText('source/notes/第一.txt', 'first note');
  await storage.archiver.createArchive({
    archivePath: 'backup.zip',
    directoryPath: 'source',
    passphrase,
  });
  return storage;
}

const paths = { archivePath: 'backup.zip', directoryPath: 'output' };

test.each([null, 'correct passphrase'])('extracts with the passphrase %p', async passphrase => {
  const { archiver, fileSystem } = await createStorageWithArchive(passphrase);

  await archiver.extractArchive({ ...paths, passphrase });

  expect(await fileSystem.readText('output/notes/第一.txt')).toBe('first note');
});

test('lists the entries of an encrypted archive without the passphrase', async () => {
  const { archiver } = await createStorageWithArchive('correct passphrase');

  expect(await archiver.listEntries('backup.zip')).toEqual([
    { path: 'notes/第一.txt', byteCount: 10, isDirectory: false, isEncrypted: true },
  ]);
});

test.each([null, 'another passphrase'])('rejects the passphrase %p', async passphrase => {
  const { archiver } = await createStorageWithArchive('correct passphrase');

  await expect(archiver.extractArchive({ ...paths, passphrase })).rejects.toMatchObject({
    code: 'passphrase_wrong',
  });
});

test('rejects a file that is not an archive', async () => {
  const { archiver, fileSystem } = createTestStorage();
  await fileSystem.writeText('notes.txt', 'plain text');

  await expect(archiver.listEntries('notes.txt')).rejects.toMatchObject({
    code: 'archive_invalid',
  });
});

test('rejects with "cancelled" when the signal is aborted', async () => {
  const { archiver } = await createStorageWithArchive(null);

  await expect(
    archiver.extractArchive({ ...paths, passphrase: null, signal: AbortSignal.abort() })
  ).rejects.toMatchObject({ code: 'cancelled' });
});
