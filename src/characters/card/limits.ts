import { AppError, BYTES_PER_MEGABYTE } from '../../core';
import type { FileSizeLimit } from '../../imageFiles';

const MAX_FILE_MEGABYTES = 20;
const MAX_JSON_MEGABYTES = 10;

export const MAX_JSON_BYTE_COUNT = MAX_JSON_MEGABYTES * BYTES_PER_MEGABYTE;

export const cardFileSizeLimit: FileSizeLimit = {
  maxByteCount: MAX_FILE_MEGABYTES * BYTES_PER_MEGABYTE,
  createError: byteCount =>
    new AppError('card_too_large', `file byteCount is ${byteCount}`, {
      maxMegabytes: MAX_FILE_MEGABYTES,
    }),
};

export function createTextTooLargeError(byteCount: number): AppError {
  return new AppError('card_text_too_large', `card text byteCount is at least ${byteCount}`, {
    maxMegabytes: MAX_JSON_MEGABYTES,
  });
}
