import { DeviceEventEmitter } from 'react-native';

import { dataDirectory, nativeModules } from '../../test/native/mocks';
import { archiver } from './archiver';
import { fileSystem } from './fileSystem';

const { RNZipArchive } = nativeModules;

const options = { archivePath: 'backup.zip', directoryPath: 'staging', passphrase: null };
const archivePath = `${dataDirectory}/backup.zip`;
const directoryPath = `${dataDirectory}/staging`;

test('creates an unencrypted archive without a passphrase', async () => {
  await archiver.createArchive(options);

  expect(RNZipArchive.zipFiles).toHaveBeenCalledWith([directoryPath], archivePath, -1);
});

test('encrypts with AES-256 instead of the default ZipCrypto', async () => {
  await archiver.createArchive({ ...options, passphrase: 'passphrase' });

  expect(RNZipArchive.zipFilesWithPassword).toHaveBeenCalledWith(
    [directoryPath],
    archivePath,
    'passphrase',
    'AES-256',
    -1
  );
});

test('deletes an existing archive, to which Android would append', async () => {
  await fileSystem.writeText('backup.zip', 'old');

  await archiver.createArchive(options);

  expect(await fileSystem.hasPath('backup.zip')).toBe(false);
});

test('reports progress only while its operation runs', async () => {
  const onProgress = jest.fn();
  const emitProgress = (progress: number) =>
    DeviceEventEmitter.emit('zipArchiveProgressEvent', { progress });
  RNZipArchive.zipFiles.mockImplementationOnce(async () => emitProgress(0.5));

  await archiver.createArchive({ ...options, onProgress });
  emitProgress(0.1);

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('rejects with cancelled when the signal aborts', async () => {
  const controller = new AbortController();
  RNZipArchive.zipFiles.mockImplementationOnce(() => new Promise(() => controller.abort()));

  const creation = archiver.createArchive({ ...options, signal: controller.signal });

  await expect(creation).rejects.toMatchObject({ code: 'cancelled' });
});

test('lists entries with their uncompressed size', async () => {
  RNZipArchive.listContents.mockResolvedValueOnce([
    { path: 'manifest.json', size: 90, compressedSize: 40, isDirectory: false, isEncrypted: true },
  ]);

  expect(await archiver.listEntries('backup.zip')).toEqual([
    { path: 'manifest.json', byteCount: 90, isDirectory: false, isEncrypted: true },
  ]);
});

test('rejects the listing of a file that is not an archive', async () => {
  RNZipArchive.listContents.mockRejectedValueOnce({ code: 'ERR_FILE_NOT_FOUND' });

  await expect(archiver.listEntries('backup.zip')).rejects.toMatchObject({
    code: 'archive_invalid',
  });
});

test('extracts an unencrypted archive', async () => {
  await archiver.extractArchive(options);

  expect(RNZipArchive.unzip).toHaveBeenCalledWith(archivePath, directoryPath, 'UTF-8', null);
});

test('extracts an encrypted archive with its passphrase', async () => {
  RNZipArchive.isPasswordProtected.mockResolvedValueOnce(true);

  await archiver.extractArchive({ ...options, passphrase: 'passphrase' });

  expect(RNZipArchive.unzipWithPassword).toHaveBeenCalledWith(
    archivePath,
    directoryPath,
    'passphrase',
    null
  );
});

test('rejects an encrypted archive without a passphrase', async () => {
  RNZipArchive.isPasswordProtected.mockResolvedValueOnce(true);

  await expect(archiver.extractArchive(options)).rejects.toMatchObject({
    code: 'passphrase_wrong',
  });
});

test.each([
  { code: 'ERR_WRONG_PASSWORD', message: 'Wrong Password', expectedCode: 'passphrase_wrong' },
  { code: 'ERR_CORRUPT_ARCHIVE', message: 'Invalid signature', expectedCode: 'archive_invalid' },
  { code: 'ERR_UNZIP', message: 'write failed: ENOSPC', expectedCode: 'storage_full' },
])(
  'reports $expectedCode when extraction fails with "$message"',
  async ({ expectedCode, ...error }) => {
    RNZipArchive.isPasswordProtected.mockResolvedValueOnce(true);
    RNZipArchive.unzipWithPassword.mockRejectedValueOnce(error);

    const extraction = archiver.extractArchive({ ...options, passphrase: 'passphrase' });

    await expect(extraction).rejects.toMatchObject({ code: expectedCode });
  }
);
