import {
  EncryptionMethods,
  ErrorCodes,
  isPasswordProtected,
  listContents,
  subscribe,
  unzip,
  unzipWithPassword,
  zip,
  zipWithPassword,
} from 'react-native-zip-archive';

import { AppError, getErrorMessage, throwIfCancelled, type ErrorCode } from '../core';
import type { ArchiveOptions, Archiver } from '../platform';
import { getAbsolutePath } from './dataDirectory';
import { prepareDestination } from './fileSystem';
import { isDiskFullError } from './storageErrors';

export const archiver: Archiver = {
  createArchive: options => runArchiveOperation(writeArchive, options, 'storage_failed'),
  extractArchive: options => runArchiveOperation(extractEntries, options, 'archive_invalid'),
  async listEntries(archivePath) {
    try {
      const entries = await listContents(getAbsolutePath(archivePath));
      return entries.map(({ path, size, isDirectory, isEncrypted }) => ({
        path,
        byteCount: size,
        isDirectory,
        isEncrypted,
      }));
    } catch (error) {
      throw new AppError('archive_invalid', getErrorMessage(error));
    }
  },
};

async function writeArchive({ archivePath, directoryPath, passphrase, signal }: ArchiveOptions) {
  // iOS stops on `signal` only when the source is an array.
  const sourcePaths = [getAbsolutePath(directoryPath)];
  const targetPath = await prepareDestination(archivePath);
  if (passphrase === null) return zip(sourcePaths, targetPath, { signal });
  const encryptionMethod = EncryptionMethods.AES_256;
  return zipWithPassword(sourcePaths, targetPath, passphrase, { encryptionMethod, signal });
}

async function extractEntries({ archivePath, directoryPath, passphrase, signal }: ArchiveOptions) {
  const sourcePath = getAbsolutePath(archivePath);
  const targetPath = getAbsolutePath(directoryPath);
  if (!(await isPasswordProtected(sourcePath))) return unzip(sourcePath, targetPath, { signal });
  if (!passphrase) throw new AppError('passphrase_wrong', 'passphrase is missing');
  return unzipWithPassword(sourcePath, targetPath, passphrase, { signal });
}

async function runArchiveOperation(
  operation: (options: ArchiveOptions) => Promise<unknown>,
  options: ArchiveOptions,
  defaultErrorCode: ErrorCode
): Promise<void> {
  // Progress events are global, but the library runs one operation at a time.
  const subscription = subscribe(({ progress }) => options.onProgress?.(progress));
  try {
    await operation(options);
  } catch (error) {
    throwIfCancelled(options.signal);
    if (error instanceof AppError) throw error;
    throw new AppError((await classifyError(error)) ?? defaultErrorCode, getErrorMessage(error));
  } finally {
    subscription.remove();
  }
}

async function classifyError(error: unknown): Promise<ErrorCode | null> {
  if ((error as { code?: string }).code === ErrorCodes.WRONG_PASSWORD) return 'passphrase_wrong';
  return (await isDiskFullError(error)) ? 'storage_full' : null;
}
