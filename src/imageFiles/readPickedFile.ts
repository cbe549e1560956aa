import { createTemporaryPath, type AppError } from '../core';
import type { FileSystem, PickedFile } from '../platform';
import { concatenateBytes } from './bytes';

const READ_RANGE_LENGTH = 512 * 1024;

export interface FileSizeLimit {
  maxByteCount: number;
  createError: (byteCount: number) => AppError;
}

/** Reads `pickedFile` by range, so that the interface stays responsive, and leaves no copy behind. */
export async function readPickedFile(
  fileSystem: FileSystem,
  pickedFile: PickedFile,
  { maxByteCount, createError }: FileSizeLimit
): Promise<Uint8Array> {
  const reportedByteCount = pickedFile.byteCount ?? 0;
  if (reportedByteCount > maxByteCount) throw createError(reportedByteCount);

  const temporaryPath = createTemporaryPath();
  try {
    await pickedFile.copyTo(temporaryPath);
    const byteCount = await fileSystem.getFileSize(temporaryPath);
    if (byteCount > maxByteCount) throw createError(byteCount);

    const parts: Uint8Array[] = [];
    for (let offset = 0; offset < byteCount; offset += READ_RANGE_LENGTH) {
      const length = Math.min(READ_RANGE_LENGTH, byteCount - offset);
      parts.push(await fileSystem.readBytes(temporaryPath, { offset, length }));
    }
    return concatenateBytes(parts);
  } finally {
    await fileSystem.deletePath(temporaryPath);
  }
}
