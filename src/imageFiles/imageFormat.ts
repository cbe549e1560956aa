import { imageDimensionsFromData } from 'image-dimensions';

import { AppError } from '../core';

/** The formats that both phone platforms display. */
const imageFormats = {
  png: { extension: '.png', mimeType: 'image/png' },
  jpeg: { extension: '.jpg', mimeType: 'image/jpeg' },
  webp: { extension: '.webp', mimeType: 'image/webp' },
  gif: { extension: '.gif', mimeType: 'image/gif' },
};

export type ImageFormat = keyof typeof imageFormats;

/** `width` and `height` are those of the stored pixels, before any EXIF rotation. */
export interface ImageInfo {
  format: ImageFormat;
  width: number;
  height: number;
}

/** Reads the file signature and header. Returns `null` for anything but a supported image. */
export function readImageInfo(bytes: Uint8Array): ImageInfo | null {
  const header = imageDimensionsFromData(bytes);
  if (!header || !isImageFormat(header.type)) return null;
  return { format: header.type, width: header.width, height: header.height };
}

function isImageFormat(type: string): type is ImageFormat {
  return type in imageFormats;
}

export function getImageExtension(format: ImageFormat): string {
  return imageFormats[format].extension;
}

/** The extension of a stored image is reliable, because it was chosen from the file signature. */
export function getImageMimeType(path: string): string {
  const format = Object.values(imageFormats).find(({ extension }) => path.endsWith(extension));
  if (!format) throw new AppError('image_unsupported', `path ${path} has no image extension`);
  return format.mimeType;
}
