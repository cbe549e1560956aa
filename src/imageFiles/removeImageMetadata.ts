import { readImageInfo } from './imageFormat';
import { removeJpegMetadata } from './jpeg';
import { removePngMetadata } from './png';
import { removeWebpMetadata } from './webp';

/**
 * Removes EXIF, XMP and text, which can hold a location, from a JPEG, PNG or WebP without decoding
 * its pixels. Returns any other file unchanged.
 */
export function removeImageMetadata(bytes: Uint8Array): Uint8Array {
  switch (readImageInfo(bytes)?.format) {
    case 'jpeg':
      return removeJpegMetadata(bytes);
    case 'png':
      return removePngMetadata(bytes);
    case 'webp':
      return removeWebpMetadata(bytes);
    default:
      return bytes;
  }
}
