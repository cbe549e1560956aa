import { TEMPORARY_DIRECTORY } from '../core';
import { importPhoto } from '../imageFiles';
import type { Platform } from '../platform';

/** Small enough for a PNG export to convert a JPEG on the JavaScript thread. */
const MAX_AVATAR_DIMENSION = 512;

/** Resolves with a temporary file for `CharacterDraft.avatarPath`, or `null` when the user cancels. */
export async function pickAvatar({
  imagePicker,
  fileSystem,
}: Pick<Platform, 'imagePicker' | 'fileSystem'>): Promise<string | null> {
  const [photo] = await imagePicker.pickImages({
    source: 'library',
    maxCount: 1,
    maxDimension: MAX_AVATAR_DIMENSION,
  });
  if (!photo) return null;
  const { path } = await importPhoto(fileSystem, photo, TEMPORARY_DIRECTORY);
  return path;
}
