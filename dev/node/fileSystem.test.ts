import { createTestStorage } from '../../test/support/createTestStorage';

test('reads a range only up to the end of the file', async () => {
  const { fileSystem } = createTestStorage();
  await fileSystem.writeBytes('a/b.bin', Uint8Array.of(1, 2, 3));

  const bytes = await fileSystem.readBytes('a/b.bin', { offset: 1, length: 8 });

  expect(bytes).toEqual(Uint8Array.of(2, 3));
});

test('rejects a path outside the data directory', async () => {
  const { fileSystem, keystore } = createTestStorage();
  await keystore.setSecret('alias', 'secret');

  await expect(fileSystem.readText('../keystore.json')).rejects.toMatchObject({
    code: 'storage_failed',
  });
});
