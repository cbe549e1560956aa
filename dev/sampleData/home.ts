import { listCharacters } from '../../src/characters';
import { createFolder, setFolderExpanded } from '../../src/folders';
import type { Services } from '../../src/services';
import { seedChat } from '../../test/support/seedChat';
import type { SampleDataContext } from '../loadSampleData';
import { sampleChats } from './home/sampleChats';

const HOUR_MS = 60 * 60 * 1000;

/** Adds nested folders, and chats in both languages. */
export async function addSampleData(
  services: Services,
  { chatModel }: Pick<SampleDataContext, 'chatModel'>
): Promise<void> {
  const { database } = services;
  const characters = await listCharacters(database);
  const folderIds = {
    api: await createFolder(database, 'API redesign', await createFolder(database, 'Work')),
    recipes: await createFolder(database, 'Recipes'),
  };
  await setFolderExpanded(database, folderIds.recipes, false);

  for (const { title, folder, characterName, ageHours, texts } of sampleChats) {
    const createdAt = Date.now() - ageHours * HOUR_MS;
    await seedChat(services, {
      modelId: chatModel.id,
      title,
      folderId: folder && folderIds[folder],
      characterId: characters.find(({ name }) => name === characterName)?.id,
      lastMessageAt: createdAt,
      messages: texts.map(content => ({ content, createdAt })),
    });
  }
}
