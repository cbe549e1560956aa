import { createTemporaryPath } from '../core';
import type { FileStorage } from '../database';
import { convertJpegToPng, encodePng, getImageMimeType } from '../imageFiles';
import type { FileSystem, ShareSheet } from '../platform';
import { createFileName } from '../text';
import { buildCard, embedCard } from './card/buildCard';
import { getCharacter, originalCardTable } from './characterTable';

const mimeTypes = { png: 'image/png', json: 'application/json' };

const BLANK_IMAGE_SIZE = 256;
const BLANK_IMAGE_RGBA = [0x15, 0x30, 0x3f, 0xff];

export type CardFileFormat = keyof typeof mimeTypes;

/** Opens the share sheet with the character as a card file, and leaves no copy behind. */
export async function exportCard(
  { database, fileSystem, shareSheet }: FileStorage & { shareSheet: ShareSheet },
  characterId: string,
  format: CardFileFormat
): Promise<'shared' | 'dismissed'> {
  const character = await getCharacter(database, characterId);
  const { originalCard } = await originalCardTable.get(database, characterId);
  const card = buildCard(character, originalCard ?? {});
  const path = createTemporaryPath(`.${format}`);
  try {
    if (format === 'png') {
      const image = await readAvatarAsPng(fileSystem, character.avatarPath);
      await fileSystem.writeBytes(path, embedCard(image, card));
    } else {
      await fileSystem.writeText(path, JSON.stringify(card, null, 2));
    }
    const fileName = createFileName(character.name, 'character', format);
    return await shareSheet.shareFiles([{ path, fileName, mimeType: mimeTypes[format] }]);
  } finally {
    await fileSystem.deletePath(path);
  }
}

/** Returns a blank image when there is no avatar, or when it is a WebP or GIF, which has no decoder here. */
async function readAvatarAsPng(fileSystem: FileSystem, avatarPath: string | null) {
  if (!avatarPath) return createBlankPng();
  switch (getImageMimeType(avatarPath)) {
    case 'image/png':
      return fileSystem.readBytes(avatarPath);
    case 'image/jpeg':
      return convertJpegToPng(await fileSystem.readBytes(avatarPath));
    default:
      return createBlankPng();
  }
}

function createBlankPng(): Uint8Array {
  const data = new Uint8Array(BLANK_IMAGE_SIZE * BLANK_IMAGE_SIZE * 4);
  for (let offset = 0; offset < data.length; offset += 4) data.set(BLANK_IMAGE_RGBA, offset);
  return encodePng({ width: BLANK_IMAGE_SIZE, height: BLANK_IMAGE_SIZE, data });
}
