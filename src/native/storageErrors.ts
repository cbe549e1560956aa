import { getFSInfo } from '@dr.pogodin/react-native-fs';

import { AppError, getErrorMessage } from '../core';

/** More than the largest file that the app writes in one call. */
const LOW_SPACE_BYTE_COUNT = 100_000_000;

/** Android names the cause of a failed write. iOS does not, so there the free space decides. */
export async function isDiskFullError(error: unknown): Promise<boolean> {
  if (getErrorMessage(error).includes('ENOSPC')) return true;
  const { freeSpace } = await getFSInfo();
  return freeSpace < LOW_SPACE_BYTE_COUNT;
}

/** Rejects with `storage_failed`. */
export async function runFileOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    throw new AppError('storage_failed', getErrorMessage(error));
  }
}

/** Rejects with `storage_full` or `storage_failed`. */
export async function runWriteOperation(operation: () => Promise<unknown>): Promise<void> {
  try {
    await operation();
  } catch (error) {
    throw await toWriteError(error);
  }
}

export async function toWriteError(error: unknown): Promise<AppError> {
  const code = (await isDiskFullError(error)) ? 'storage_full' : 'storage_failed';
  return new AppError(code, getErrorMessage(error));
}
