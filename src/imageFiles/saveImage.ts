import { toUint8Array } from 'js-base64';

import { AppError, BYTES_PER_MEGABYTE, createId, getErrorMessage } from '../core';
import type { FileSystem, PickedFile } from '../platform';
import { getImageExtension, readImageInfo, type ImageInfo } from './imageFormat';
import { readPickedFile, type FileSizeLimit } from './readPickedFile';
import { removeImageMetadata } from './removeImageMetadata';

const MAX_PHOTO_MEGABYTES = 20;
const FIRST_BASE64_PREFIX_LENGTH = 4096;

const photoSizeLimit: FileSizeLimit = {
  maxByteCount: MAX_PHOTO_MEGABYTES * BYTES_PER_MEGABYTE,
  createError: byteCount =>
    new AppError('image_too_large', `byteCount is ${byteCount}`, {
      maxMegabytes: MAX_PHOTO_MEGABYTES,
    }),
};

export interface StoredImage extends ImageInfo {
  /** Relative to the data directory, with a generated name and the extension of `format`. */
  path: string;
}

/** Stores a picked photo without its metadata. Rejects with `image_unsupported` or `image_too_large`. */
export async function importPhoto(
  fileSystem: FileSystem,
  pickedFile: PickedFile,
  directory: string
): Promise<StoredImage> {
  const bytes = await readPickedFile(fileSystem, pickedFile, photoSizeLimit);
  return saveImageBytes(fileSystem, removeImageMetadata(bytes), directory);
}

/** Stores `bytes` unchanged. Rejects with `image_unsupported`. */
export async function saveImageBytes(
  fileSystem: FileSystem,
  bytes: Uint8Array,
  directory: string
): Promise<StoredImage> {
  const image = assignPath(readImageInfo(bytes), directory);
  await fileSystem.writeBytes(image.path, bytes);
  return image;
}

/** Decodes only the header in JavaScript; the OS decodes the rest. Rejects with `image_unsupported`. */
export async function saveBase64Image(
  fileSystem: FileSystem,
  base64: string,
  directory: string
): Promise<StoredImage> {
  // MIME encoders wrap lines, which would misalign the prefix that is decoded.
  const unwrappedBase64 = base64.replaceAll('\n', '').replaceAll('\r', '');
  const image = assignPath(readBase64ImageInfo(unwrappedBase64), directory);
  await fileSystem.writeBase64(image.path, unwrappedBase64);
  return image;
}

/** The prefix grows because a JPEG's dimensions follow its metadata, which has no fixed length. */
function readBase64ImageInfo(
  base64: string,
  prefixLength = FIRST_BASE64_PREFIX_LENGTH
): ImageInfo | null {
  const info = readImageInfo(decodeBase64(base64.slice(0, prefixLength)));
  if (info || prefixLength >= base64.length) return info;
  return readBase64ImageInfo(base64, prefixLength * 8);
}

function decodeBase64(base64: string): Uint8Array {
  try {
    return toUint8Array(base64);
  } catch (error) {
    throw new AppError('image_unsupported', getErrorMessage(error));
  }
}

function assignPath(info: ImageInfo | null, directory: string): StoredImage {
  if (!info)
    throw new AppError('image_unsupported', 'file signature is not PNG, JPEG, WebP or GIF');
  return { ...info, path: `${directory}/${createId()}${getImageExtension(info.format)}` };
}
