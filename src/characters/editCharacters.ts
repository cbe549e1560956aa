import {
  createId,
  TEMPORARY_DIRECTORY,
  type CardSpec,
  type Character,
  type CharacterFields,
  type JsonObject,
} from '../core';
import { runFileTransaction, type FileStorage, type NewFile } from '../database';
import { characterTable, getCharacter, originalCardTable } from './characterTable';

const AVATAR_DIRECTORY = 'avatars';

export interface CharacterDraft extends CharacterFields {
  /** The character's stored avatar, or a temporary file that becomes its avatar. */
  avatarPath: string | null;
}

interface CardSource {
  spec: CardSpec;
  originalCard: JsonObject | null;
}

/** Resolves with the id of the new character. */
export async function createCharacter(
  storage: FileStorage,
  draft: CharacterDraft,
  { spec, originalCard }: CardSource = { spec: 'chara_card_v2', originalCard: null }
): Promise<string> {
  const id = createId();
  const { avatarPath, newFiles } = assignAvatarPath(draft.avatarPath);
  await runFileTransaction(storage, newFiles, async transaction => {
    const character = { ...draft, id, avatarPath, sourceSpec: spec, updatedAt: Date.now() };
    await characterTable.insert(transaction, character);
    await originalCardTable.update(transaction, id, { originalCard });
  });
  return id;
}

export async function updateCharacter(
  storage: FileStorage,
  characterId: string,
  draft: CharacterDraft
): Promise<void> {
  const { avatarPath: previousPath } = await getCharacter(storage.database, characterId);
  const keepsAvatar = draft.avatarPath === previousPath;
  const { avatarPath, newFiles } = keepsAvatar
    ? { avatarPath: previousPath, newFiles: [] }
    : assignAvatarPath(draft.avatarPath);
  await runFileTransaction(storage, newFiles, async transaction => {
    const changes = { ...draft, avatarPath, updatedAt: Date.now() };
    await characterTable.update(transaction, characterId, changes);
    if (previousPath && !keepsAvatar) await transaction.deleteAfterCommit([previousPath]);
  });
}

/** Creates a character when `characterId` is `null`. Resolves with the stored character. */
export async function saveCharacter(
  storage: FileStorage,
  characterId: string | null,
  draft: CharacterDraft
): Promise<Character> {
  if (characterId === null)
    return getCharacter(storage.database, await createCharacter(storage, draft));
  await updateCharacter(storage, characterId, draft);
  return getCharacter(storage.database, characterId);
}

/** Resolves with the id of the copy, which has its own avatar file. */
export async function duplicateCharacter(
  storage: FileStorage,
  characterId: string,
  name: string
): Promise<string> {
  const character = await getCharacter(storage.database, characterId);
  const { originalCard } = await originalCardTable.get(storage.database, characterId);
  const avatarPath = character.avatarPath && (await copyAvatar(storage, character.avatarPath));
  return createCharacter(
    storage,
    { ...character, name, avatarPath },
    { spec: character.sourceSpec, originalCard }
  );
}

function assignAvatarPath(temporaryPath: string | null): {
  avatarPath: string | null;
  newFiles: NewFile[];
} {
  if (!temporaryPath) return { avatarPath: null, newFiles: [] };
  const path = createDestinationPath(temporaryPath, AVATAR_DIRECTORY);
  return { avatarPath: path, newFiles: [{ temporaryPath, path }] };
}

async function copyAvatar({ fileSystem }: FileStorage, avatarPath: string): Promise<string> {
  const temporaryPath = createDestinationPath(avatarPath, TEMPORARY_DIRECTORY);
  await fileSystem.copyFile(avatarPath, temporaryPath);
  return temporaryPath;
}

/** Returns a new path in `directory` with the extension of `sourcePath`. */
function createDestinationPath(sourcePath: string, directory: string): string {
  return `${directory}/${createId()}${sourcePath.slice(sourcePath.lastIndexOf('.'))}`;
}
