import { TEMPORARY_DIRECTORY, toErrorInfo, type CardSpec, type ErrorInfo } from '../core';
import type { FileStorage } from '../database';
import { readPickedFile, saveImageBytes } from '../imageFiles';
import type { PickedFile } from '../platform';
import { cardFileSizeLimit } from './card/limits';
import type { CardWarning } from './card/parseCard';
import { readCardFile } from './card/readCardFile';
import { createCharacter } from './editCharacters';

export interface ImportedCard {
  status: 'imported';
  characterId: string;
  name: string;
  spec: CardSpec;
  lorebookEntryCount: number;
  warnings: CardWarning[];
}

export interface RejectedCard {
  status: 'rejected';
  fileName: string;
  error: ErrorInfo;
}

export type CardImportResult = ImportedCard | RejectedCard;

/** Never rejects, so that one bad file does not stop a batch. A rejected card leaves no row or file. */
export async function importCard(
  storage: FileStorage,
  pickedFile: PickedFile
): Promise<CardImportResult> {
  try {
    return await storeCard(storage, pickedFile);
  } catch (error) {
    return { status: 'rejected', fileName: pickedFile.name, error: toErrorInfo(error) };
  }
}

async function storeCard(storage: FileStorage, pickedFile: PickedFile): Promise<ImportedCard> {
  const { fileSystem } = storage;
  const card = readCardFile(await readPickedFile(fileSystem, pickedFile, cardFileSizeLimit));
  const { fields, spec, warnings, avatarPng } = card;
  const name = fields.name || removeExtension(pickedFile.name);
  const avatar = avatarPng && (await saveImageBytes(fileSystem, avatarPng, TEMPORARY_DIRECTORY));
  try {
    const draft = { ...fields, name, avatarPath: avatar?.path ?? null };
    const characterId = await createCharacter(storage, draft, card);
    const lorebookEntryCount = fields.characterBook?.entries.length ?? 0;
    return { status: 'imported', characterId, name, spec, lorebookEntryCount, warnings };
  } catch (error) {
    if (avatar) await fileSystem.deletePath(avatar.path);
    throw error;
  }
}

function removeExtension(fileName: string): string {
  return fileName.replace(/(.)\.\w+$/, '$1');
}
