import { moveFile, unlink, writeFile } from '@dr.pogodin/react-native-fs';
import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';

import type { DocumentPicker, PickedFile } from '../platform';
import { getParentPath } from './dataDirectory';
import { prepareDestination } from './fileSystem';
import { fromFileUri } from './fileUri';
import { runWriteOperation } from './storageErrors';

const DEFAULT_FILE_NAME = 'document';

export const documentPicker: DocumentPicker = {
  async pickFiles({ allowsMultiple }) {
    try {
      const documents = await pick({ allowMultiSelection: allowsMultiple });
      return documents.map(toPickedFile);
    } catch (error) {
      if (isPickerDismissal(error)) return [];
      throw error;
    }
  },
};

export function isPickerDismissal(error: unknown): boolean {
  return isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED;
}

function toPickedFile(document: DocumentPickerResponse): PickedFile {
  return {
    name: document.name ?? DEFAULT_FILE_NAME,
    byteCount: document.size,
    copyTo: destinationPath =>
      runWriteOperation(async () =>
        copyDocument(document, await prepareDestination(destinationPath))
      ),
  };
}

async function copyDocument({ uri, size }: DocumentPickerResponse, absolutePath: string) {
  const [localCopy] = await keepLocalCopy({
    files: [{ uri, fileName: DEFAULT_FILE_NAME }],
    destination: 'cachesDirectory',
  });
  if (localCopy.status === 'error') {
    // Android reports the copy of an empty file as a failure.
    if (size === 0) return writeFile(absolutePath, '');
    throw new Error(localCopy.copyError);
  }

  const localPath = fromFileUri(localCopy.localUri);
  try {
    await moveFile(localPath, absolutePath);
  } finally {
    // `keepLocalCopy` creates one directory per call.
    await unlink(getParentPath(localPath));
  }
}
