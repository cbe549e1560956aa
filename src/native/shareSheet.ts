import { copyFile, mkdir, TemporaryDirectoryPath } from '@dr.pogodin/react-native-fs';
import { saveDocuments } from '@react-native-documents/picker';
import { Platform } from 'react-native';
import Share from 'react-native-share';

import { createId } from '../core';
import type { SharedFile, ShareSheet } from '../platform';
import { getAbsolutePath } from './dataDirectory';
import { isPickerDismissal } from './documentPicker';
import { deleteIfPresent } from './fileSystem';
import { toFileUri } from './fileUri';
import { runWriteOperation, toWriteError } from './storageErrors';

export const shareSheet: ShareSheet = {
  async shareFiles(files) {
    // On Android this is the cache directory, the only private one that the library can share.
    const stagingDirectory = `${TemporaryDirectoryPath}/share-${createId()}`;
    let areCopiesInUse = false;
    try {
      const urls: string[] = [];
      for (const [index, file] of files.entries()) {
        urls.push(await stageFile(file, `${stagingDirectory}/${index}`));
      }
      const { success } = await Share.open({
        // `urls` sends ACTION_SEND_MULTIPLE on Android, which fewer apps accept.
        ...(urls.length === 1 ? { url: urls[0] } : { urls }),
        type: getCommonMimeType(files),
        failOnCancel: false,
      });
      // Android resolves when an app is chosen, before that app has read the files.
      // `clearSystemCaches` deletes them later.
      areCopiesInUse = Platform.OS === 'android';
      return success ? 'shared' : 'dismissed';
    } finally {
      if (!areCopiesInUse) await deleteIfPresent(stagingDirectory);
    }
  },
  // Android's share sheet has no target for a local file, and reports most shares as dismissed.
  saveFile: file =>
    Platform.OS === 'android' ? saveDocument(file) : shareSheet.shareFiles([file]),
};

async function saveDocument({ path, fileName, mimeType }: SharedFile) {
  try {
    const sourceUris = [toFileUri(getAbsolutePath(path))];
    const [{ error }] = await saveDocuments({ sourceUris, fileName, mimeType });
    if (error) throw new Error(error);
    return 'shared';
  } catch (error) {
    if (isPickerDismissal(error)) return 'dismissed';
    throw await toWriteError(error);
  }
}

/** Copies `file` into `directory` under its shared name, and returns the URI of the copy. */
async function stageFile(file: SharedFile, directory: string): Promise<string> {
  const copyPath = `${directory}/${file.fileName}`;
  await runWriteOperation(async () => {
    await mkdir(directory);
    await copyFile(getAbsolutePath(file.path), copyPath);
  });
  return toFileUri(copyPath);
}

function getCommonMimeType([firstFile, ...otherFiles]: SharedFile[]): string | undefined {
  const mimeType = firstFile?.mimeType;
  return otherFiles.every(file => file.mimeType === mimeType) ? mimeType : '*/*';
}
