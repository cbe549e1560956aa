import { AppError } from '../../core';
import type { FileSystem } from '../../platform';

const MAX_ARCHIVE_GIGABYTES = 4;
const MAX_ARCHIVE_BYTE_COUNT = MAX_ARCHIVE_GIGABYTES * 1024 ** 3;

/** Rejects with `archive_too_large` or `archive_exceeds_free_space`. */
export async function assertArchiveFits(
  fileSystem: FileSystem,
  byteCount: number,
  copyCount = 1
): Promise<void> {
  if (byteCount > MAX_ARCHIVE_BYTE_COUNT) {
    throw new AppError(
      'archive_too_large',
      `byteCount is ${byteCount}, expected at most ${MAX_ARCHIVE_BYTE_COUNT}`,
      { maxGigabytes: MAX_ARCHIVE_GIGABYTES }
    );
  }
  const requiredByteCount = byteCount * copyCount;
  const freeByteCount = await fileSystem.getFreeByteCount();
  if (requiredByteCount > freeByteCount) {
    throw new AppError(
      'archive_exceeds_free_space',
      `requiredByteCount is ${requiredByteCount}, but freeByteCount is ${freeByteCount}`,
      { missingMegabytes: Math.ceil((requiredByteCount - freeByteCount) / 1024 ** 2) }
    );
  }
}
