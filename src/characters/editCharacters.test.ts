import { createCharacterDraft } from '../../test/fixtures/cards';
import { createJpeg, createPng } from '../../test/fixtures/imageFiles';
import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { TEMPORARY_DIRECTORY } from '../core';
import { saveImageBytes } from '../imageFiles';
import { getCharacter, listCharacters } from './characterTable';
import { deleteCharacter } from './deleteCharacter';
import { createCharacter, duplicateCharacter, updateCharacter } from './editCharacters';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

async function createDraftWithAvatar(bytes = createPng()) {
  const { path } = await saveImageBytes(services.fileSystem, bytes, TEMPORARY_DIRECTORY);
  return createCharacterDraft({ avatarPath: path });
}

async function listAvatarPaths() {
  const entries = await services.fileSystem.listDirectory('avatars');
  return entries.map(entry => `avatars/${entry.name}`);
}

test('lists the newest character first', async () => {
  await createCharacter(services, createCharacterDraft({ name: 'Alder' }));
  await createCharacter(services, createCharacterDraft({ name: 'Maren' }));

  expect(await listCharacters(services.database)).toMatchObject([
    { name: 'Maren' },
    { name: 'Alder' },
  ]);
});

test.each([
  [{ creatorNotes: 'Notes', description: 'Description' }, 'Notes'],
  [{ description: 'a'.repeat(161) }, 'a'.repeat(160)],
])(
  'takes the excerpt from the creator notes, else the description (%#)',
  async (fields, excerpt) => {
    await createCharacter(services, createCharacterDraft(fields));

    expect(await listCharacters(services.database)).toMatchObject([{ excerpt }]);
  }
);

test('keeps the avatar file when another field changes', async () => {
  const characterId = await createCharacter(services, await createDraftWithAvatar());
  const character = await getCharacter(services.database, characterId);

  await updateCharacter(services, characterId, { ...character, name: 'Holt' });

  expect(await listAvatarPaths()).toEqual([character.avatarPath]);
});

test('replaces the avatar file when the avatar changes', async () => {
  const characterId = await createCharacter(services, await createDraftWithAvatar());

  await updateCharacter(services, characterId, await createDraftWithAvatar(createJpeg()));

  expect(await listAvatarPaths()).toEqual([expect.stringMatching(/\.jpg$/)]);
});

test('deletes the avatar of a deleted character but not that of its duplicate', async () => {
  const characterId = await createCharacter(services, await createDraftWithAvatar());
  const copyId = await duplicateCharacter(services, characterId, 'Maren copy');

  await deleteCharacter(services, characterId, 'Sam');

  const copy = await getCharacter(services.database, copyId);
  expect(await listAvatarPaths()).toEqual([copy.avatarPath]);
});
