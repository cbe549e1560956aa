import { readdirSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import { directories, nativeModules, writeContainerFile } from '../../test/native/mocks';
import { documentPicker } from './documentPicker';
import { fileSystem } from './fileSystem';

const { RNDocumentPicker } = nativeModules;

async function pickDocument(size: number) {
  RNDocumentPicker.pick.mockResolvedValueOnce([
    { uri: 'content://files/7', name: '租约.md', size },
  ]);
  const [file] = await documentPicker.pickFiles({ allowsMultiple: false });
  return file!;
}

function mockLocalCopy(text: string) {
  const localPath = writeContainerFile(`${directories.caches}/4F1C/document`, text);
  RNDocumentPicker.keepLocalCopy.mockResolvedValueOnce([
    { status: 'success', localUri: pathToFileURL(localPath).href },
  ]);
}

test('returns the original name and size', async () => {
  expect(await pickDocument(7)).toMatchObject({ name: '租约.md', byteCount: 7 });
});

test('returns no files when the user cancels', async () => {
  RNDocumentPicker.pick.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await documentPicker.pickFiles({ allowsMultiple: true })).toEqual([]);
});

test('rejects when the picker fails', async () => {
  RNDocumentPicker.pick.mockRejectedValueOnce(new Error('No activity found'));

  await expect(documentPicker.pickFiles({ allowsMultiple: true })).rejects.toThrow('No activity');
});

test('copies a file from its percent-encoded local URI', async () => {
  const file = await pickDocument(7);
  mockLocalCopy('# Lease');

  await file.copyTo('documents/1');

  expect(await fileSystem.readText('documents/1')).toBe('# Lease');
});

test('leaves nothing in the cache directory after a copy', async () => {
  const file = await pickDocument(7);
  mockLocalCopy('# Lease');

  await file.copyTo('documents/1');

  expect(readdirSync(directories.caches)).toEqual([]);
});

test('rejects when keepLocalCopy resolves with an error status', async () => {
  const file = await pickDocument(7);
  RNDocumentPicker.keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'Offline' }]);

  await expect(file.copyTo('documents/1')).rejects.toMatchObject({
    code: 'storage_failed',
    message: 'Offline',
  });
});

test('copies an empty file, which Android reports as an error', async () => {
  const file = await pickDocument(0);
  RNDocumentPicker.keepLocalCopy.mockResolvedValueOnce([{ status: 'error', copyError: 'No data' }]);

  await file.copyTo('documents/1');

  expect(await fileSystem.getFileSize('documents/1')).toBe(0);
});
