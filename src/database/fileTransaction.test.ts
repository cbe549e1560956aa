import { createTestStorage } from '../../test/support/createTestStorage';
import { deleteOrphanedFiles, runFileTransaction } from './fileTransaction';
import { openDatabase } from './openDatabase';

const newFile = { temporaryPath: 'tmp/new.txt', path: 'notes/new.txt' };

async function createStorage() {
  const { database: driver, fileSystem } = createTestStorage();
  await fileSystem.writeText('tmp/new.txt', 'new');
  await fileSystem.writeText('notes/old.txt', 'old');
  const listNotes = async () =>
    (await fileSystem.listDirectory('notes')).map(({ name }) => name).sort();
  return { database: await openDatabase(driver), fileSystem, listNotes };
}

test('a committed file survives the launch clean-up', async () => {
  const storage = await createStorage();

  await runFileTransaction(storage, [newFile], async () => {});
  await deleteOrphanedFiles(storage);

  expect(await storage.listNotes()).toEqual(['new.txt', 'old.txt']);
});

test('deletes obsolete files after the commit', async () => {
  const storage = await createStorage();

  await runFileTransaction(storage, [], transaction =>
    transaction.deleteAfterCommit(['notes/old.txt'])
  );

  expect(await storage.listNotes()).toEqual([]);
});

test('a failed transaction changes no stored file', async () => {
  const storage = await createStorage();

  const change = runFileTransaction(storage, [newFile], async transaction => {
    await transaction.deleteAfterCommit(['notes/old.txt']);
    throw new Error('callback failed');
  });

  await expect(change).rejects.toThrow('callback failed');
  expect(await storage.listNotes()).toEqual(['old.txt']);
});

test('the launch clean-up repeats a deletion that failed', async () => {
  const storage = await createStorage();
  jest.spyOn(storage.fileSystem, 'deletePath').mockRejectedValueOnce(new Error('killed'));
  await runFileTransaction(storage, [], transaction =>
    transaction.deleteAfterCommit(['notes/old.txt'])
  );

  await deleteOrphanedFiles(storage);

  expect(await storage.listNotes()).toEqual([]);
});
