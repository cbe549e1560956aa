import { createPickedFile } from '../../dev/node/scriptedDevice';
import { importCard, listCharacters } from '../../src/characters';
import { sendMessage } from '../../src/chat';
import { createTemporaryPath } from '../../src/core';
import type { Services } from '../../src/services';
import { createCardPng, createVersion2Card } from '../fixtures/cards';
import { createPng } from '../fixtures/imageFiles';
import { seedChat } from './seedChat';
import { seedImage } from './seedImages';
import { seedKnowledgeBase } from './seedKnowledgeBase';
import { seedProvider } from './seedProvider';
import { seedToolServer } from './seedToolServer';

/** Uses each feature once, so that every table has a row and every file directory has a file. */
export async function seedEveryTable(services: Services) {
  const { chatTurns, database, fileSystem } = services;
  const seededProvider = await seedProvider(services);
  const { chatModel, imageModel } = seededProvider;
  const { server: toolServer } = await seedToolServer(services);
  const folderId = await seedKnowledgeBase(services, {
    files: [{ name: 'Lease.txt', contents: 'The deposit is returned within ten days.' }],
  });

  const contents = createCardPng(createVersion2Card({ name: 'Maren Holt' }));
  await importCard(services, createPickedFile(fileSystem, { name: 'card.png', contents }));
  const [character] = await listCharacters(database);
  const characterId = character!.id;

  const { chatId } = await seedChat(services, {
    modelId: chatModel.id,
    folderId,
    characterId,
    title: 'Deposit',
  });
  const photoPath = createTemporaryPath('.png');
  await fileSystem.writeBytes(photoPath, createPng());
  await chatTurns.runTurn(chatId, turn =>
    sendMessage(turn, { text: 'When is the deposit returned?', imagePaths: [photoPath] })
  );
  await seedImage(services, { modelId: imageModel.id });
  return { ...seededProvider, toolServer, folderId, characterId, chatId };
}
