import { readdirSync } from 'node:fs';

import {
  dataDirectory,
  directories,
  nativeModules,
  writeContainerFile,
} from '../../test/native/mocks';
import { fileSystem } from './fileSystem';

const { ReactNativeFs } = nativeModules;

test('excludes the data directory from iCloud backups on a write', async () => {
  await fileSystem.writeText('documents/lease.txt', 'text');

  expect(ReactNativeFs.mkdir).toHaveBeenCalledWith(dataDirectory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('reads back every byte value', async () => {
  const bytes = Uint8Array.from({ length: 256 }, (_, index) => index);

  await fileSystem.writeBytes('images/new/file.bin', bytes);

  expect(await fileSystem.readBytes('images/new/file.bin')).toEqual(bytes);
});

test('writes text as UTF-8', async () => {
  await fileSystem.writeText('file.txt', '押🔑');

  expect(await fileSystem.readBase64('file.txt')).toBe('5oq88J+UkQ==');
});

test('reads text as UTF-8', async () => {
  await fileSystem.writeBase64('file.txt', '5oq88J+UkQ==');

  expect(await fileSystem.readText('file.txt')).toBe('押🔑');
});

test.each([
  { offset: 1, length: 2, expected: [11, 12] },
  { offset: 3, length: 9, expected: [13] },
  { offset: 4, length: 1, expected: [] },
  { offset: 0, length: 0, expected: [] },
])('reads $expected at offset $offset with length $length', async ({ expected, ...range }) => {
  await fileSystem.writeBytes('file.bin', new Uint8Array([10, 11, 12, 13]));

  expect([...(await fileSystem.readBytes('file.bin', range))]).toEqual(expected);
});

test.each(['copyFile', 'moveFile'] as const)('%s replaces an existing file', async method => {
  await fileSystem.writeText('source.txt', 'new');
  await fileSystem.writeText('destination.txt', 'old');

  await fileSystem[method]('source.txt', 'destination.txt');

  expect(await fileSystem.readText('destination.txt')).toBe('new');
});

test('keeps the destination when the source of a move is missing', async () => {
  await fileSystem.writeText('destination.txt', 'old');

  await expect(fileSystem.moveFile('missing.txt', 'destination.txt')).rejects.toThrow('ENOENT');

  expect(await fileSystem.readText('destination.txt')).toBe('old');
});

test('lists files and directories', async () => {
  await fileSystem.writeText('file.txt', 'abc');
  await fileSystem.createDirectory('images');

  expect(await fileSystem.listDirectory('')).toMatchObject([
    { name: 'file.txt', isDirectory: false, byteCount: 3 },
    { name: 'images', isDirectory: true },
  ]);
});

test('lists no entries for a missing directory', async () => {
  expect(await fileSystem.listDirectory('missing')).toEqual([]);
});

test('deletes a directory with its contents', async () => {
  await fileSystem.writeText('tmp/file.txt', 'abc');

  await fileSystem.deletePath('tmp');

  expect(await fileSystem.hasPath('tmp')).toBe(false);
});

test('ignores the deletion of a missing path', async () => {
  await expect(fileSystem.deletePath('missing')).resolves.toBeUndefined();
});

test('hashes a file with SHA-256', async () => {
  await fileSystem.writeText('file.txt', 'abc');

  expect(await fileSystem.hashFile('file.txt')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad'
  );
});

test('percent-encodes a file URI', () => {
  expect(fileSystem.getFileUri('images/图 #1.png')).toMatch(
    /^file:\/\/\/\S+\/data\/images\/%E5%9B%BE%20%231\.png$/
  );
});

test('rejects a path outside the data directory', async () => {
  writeContainerFile(`${directories.documents}/outside.txt`, 'text');

  await expect(fileSystem.readText('../outside.txt')).rejects.toThrow('expected a relative path');
});

test('reports storage_full for the ENOSPC message of Android', async () => {
  ReactNativeFs.writeFile.mockRejectedValueOnce(new Error('write failed: ENOSPC'));

  await expect(fileSystem.writeText('file.txt', '')).rejects.toMatchObject({
    code: 'storage_full',
  });
});

test.each([
  { freeSpace: 4096, code: 'storage_full' },
  { freeSpace: 8_000_000_000, code: 'storage_failed' },
])(
  'reports $code for a write that fails with $freeSpace bytes free',
  async ({ freeSpace, code }) => {
    ReactNativeFs.writeFile.mockRejectedValueOnce(new Error('ENOENT: no such file or directory'));
    ReactNativeFs.getFSInfo.mockResolvedValueOnce({ freeSpace });

    await expect(fileSystem.writeText('file.txt', '')).rejects.toMatchObject({ code });
  }
);

test('clearSystemCaches empties the temporary directory', async () => {
  writeContainerFile(`${directories.temporary}/app.keyfold-Inbox/lease.pdf`, 'text');

  await fileSystem.clearSystemCaches();

  expect(readdirSync(directories.temporary)).toEqual([]);
});

test("clearSystemCaches deletes only the picker's directories from the caches", async () => {
  writeContainerFile(`${directories.caches}/0F8FAD5B-D9CB-469F-A165-70867728950E/document`, 'text');
  writeContainerFile(`${directories.caches}/Snapshots/screen.ktx`, 'image');

  await fileSystem.clearSystemCaches();

  expect(readdirSync(directories.caches)).toEqual(['Snapshots']);
});
