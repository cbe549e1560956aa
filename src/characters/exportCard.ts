import { shareTemporaryFile, type FileStorage } from '../database';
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
  dependencies: FileStorage & { shareSheet: ShareSheet },
  characterId: string,
  format: CardFileFormat
): Promise<'shared' | 'dismissed'> {
  const { database, fileSystem } = dependencies;
  const character = await getCharacter(database, characterId);
  const { originalCard } = await originalCardTable.get(database, characterId);
  const card = buildCard(character, originalCard ?? {});
  return shareTemporaryFile(dependencies, {
    fileName: createFileName(character.name, 'character', format),
    mimeType: mimeTypes[format],
    contents:
      format === 'png'
        ? embedCard(await readAvatarAsPng(fileSystem, character.avatarPath), card)
        : JSON.stringify(card, null, 2),
  });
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
