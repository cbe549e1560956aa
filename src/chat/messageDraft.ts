import { AppError, TEMPORARY_DIRECTORY } from '../core';
import { importPhoto } from '../imageFiles';
import type { FileSystem, ImagePicker, ImagePickerOptions } from '../platform';

const MAX_IMAGES_PER_MESSAGE = 8;
const MAX_IMAGE_DIMENSION = 2048;

export interface MessageDraft {
  text: string;
  /** Newly attached photos are temporary files until the message is saved. */
  imagePaths: string[];
}

export function isDraftEmpty({ text, imagePaths }: MessageDraft): boolean {
  return text.trim() === '' && imagePaths.length === 0;
}

/** Lets the user choose photos, and returns the temporary paths of copies without metadata. */
export async function pickPhotos(
  { imagePicker, fileSystem }: { imagePicker: ImagePicker; fileSystem: FileSystem },
  source: ImagePickerOptions['source'],
  attachedCount: number
): Promise<string[]> {
  const maxCount = MAX_IMAGES_PER_MESSAGE - attachedCount;
  if (maxCount <= 0) throw createTooManyImagesError(attachedCount + 1);
  const files = await imagePicker.pickImages({
    source,
    maxCount,
    maxDimension: MAX_IMAGE_DIMENSION,
  });
  // Before Android 13, the system picker does not enforce `maxCount`.
  if (files.length > maxCount) throw createTooManyImagesError(attachedCount + files.length);
  const paths: string[] = [];
  for (const file of files)
    paths.push((await importPhoto(fileSystem, file, TEMPORARY_DIRECTORY)).path);
  return paths;
}

function createTooManyImagesError(imageCount: number): AppError {
  return new AppError(
    'too_many_images',
    `imageCount is ${imageCount}, expected at most ${MAX_IMAGES_PER_MESSAGE}`,
    { maxCount: MAX_IMAGES_PER_MESSAGE }
  );
}
