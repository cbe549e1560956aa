import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { fileURLToPath } from 'node:url';

import { directories, mockAndroid, nativeModules } from '../../test/native/mocks';
import type { SharedFile } from '../platform';
import { fileSystem } from './fileSystem';
import { shareSheet } from './shareSheet';

const { RNDocumentPicker, RNShare } = nativeModules;

async function createSharedFile(text: string): Promise<SharedFile> {
  await fileSystem.writeText(`tmp/${text}`, text);
  return { path: `tmp/${text}`, fileName: '租约 #1.md', mimeType: 'text/markdown' };
}

function readSharedFile(uri: string) {
  const path = fileURLToPath(uri);
  return { name: basename(path), text: readFileSync(path, 'utf8') };
}

test('shares each file under its fileName, even when two names are equal', async () => {
  let receivedFiles: unknown;
  RNShare.open.mockImplementationOnce(async ({ urls }) => {
    receivedFiles = urls?.map(readSharedFile);
    return { success: true };
  });

  await shareSheet.shareFiles([await createSharedFile('first'), await createSharedFile('second')]);

  expect(receivedFiles).toEqual([
    { name: '租约 #1.md', text: 'first' },
    { name: '租约 #1.md', text: 'second' },
  ]);
});

test.each([
  { success: true, expected: 'shared' },
  { success: false, expected: 'dismissed' },
])('resolves with "$expected" when success is $success', async ({ success, expected }) => {
  RNShare.open.mockResolvedValueOnce({ success });

  expect(await shareSheet.shareFiles([await createSharedFile('first')])).toBe(expected);
});

test('deletes the copies when the iOS share sheet closes', async () => {
  await shareSheet.shareFiles([await createSharedFile('first')]);

  expect(readdirSync(directories.temporary)).toEqual([]);
});

test('keeps the copy for the receiving Android app after the original is deleted', async () => {
  mockAndroid(36);
  await shareSheet.shareFiles([await createSharedFile('first')]);

  await fileSystem.deletePath('tmp');

  expect(readSharedFile(RNShare.open.mock.lastCall?.[0].url ?? '').text).toBe('first');
});

test('deletes the copies when a file is missing', async () => {
  mockAndroid(36);
  const file = await createSharedFile('first');

  await expect(shareSheet.shareFiles([file, { ...file, path: 'missing' }])).rejects.toThrow(
    'ENOENT'
  );

  expect(readdirSync(directories.temporary)).toEqual([]);
});

test('saves a file through the share sheet on iOS', async () => {
  await shareSheet.saveFile(await createSharedFile('first'));

  expect(RNShare.open).toHaveBeenCalledTimes(1);
});

describe('saving a file on Android', () => {
  beforeEach(() => {
    mockAndroid(36);
  });

  test('leaves no copy in the cache', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValueOnce([{ error: null }]);

    const outcome = await shareSheet.saveFile(await createSharedFile('first'));

    expect(outcome).toBe('shared');
    expect(readdirSync(directories.temporary)).toEqual([]);
  });

  test('resolves with "dismissed" when the dialog is closed', async () => {
    RNDocumentPicker.saveDocument.mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

    expect(await shareSheet.saveFile(await createSharedFile('first'))).toBe('dismissed');
  });

  test('rejects when nothing was written', async () => {
    RNDocumentPicker.writeDocuments.mockResolvedValueOnce([{ error: 'No data was copied' }]);

    await expect(shareSheet.saveFile(await createSharedFile('first'))).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });
});
