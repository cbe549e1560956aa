import { relaunchPlatform } from '../../test/support/createTestPlatform';
import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { isInDatabaseFile } from '../../test/support/databaseFile';
import { seedChat } from '../../test/support/seedChat';
import { chatTable } from '../chat';
import { createId, yieldToEventLoop } from '../core';
import { startPurge } from './purgeDeletedTerms';

/** Deletes the word "xylophone" from an index that takes several merge steps. */
async function deleteFromLargeIndex() {
  const services = await createTestServices();
  const messages = Array.from({ length: 100 }, () =>
    Array.from({ length: 400 }, createId).join(' ')
  );
  const { chatId } = await seedChat(services, { modelId: 'model', messages: ['xylophone'] });
  await seedChat(services, { modelId: 'model', messages });
  await chatTable.delete(services.database, chatId);
  return services;
}

async function waitUntilMerged({ database }: TestServices) {
  const countSegments = () =>
    database.selectValue<number>('SELECT count(DISTINCT segid) FROM messageSearch_idx');
  while ((await countSegments()) > 1) await yieldToEventLoop();
}

test('a purge of a large index finishes in the background', async () => {
  const services = await deleteFromLargeIndex();
  const { database } = services;

  await database.runTransaction(transaction => startPurge(database, transaction, 'messageSearch'));

  await waitUntilMerged(services);
  expect(await isInDatabaseFile(services, 'ylophone')).toBe(false);
});

test('a launch finishes a purge that a kill interrupted', async () => {
  const services = await deleteFromLargeIndex();
  await services.database.execute(
    `INSERT INTO messageSearch (messageSearch, rank) VALUES ('merge', -1)`
  );
  expect(await isInDatabaseFile(services, 'ylophone')).toBe(true);

  const relaunchedServices = await createTestServices(relaunchPlatform(services.platform));

  await waitUntilMerged(relaunchedServices);
  expect(await isInDatabaseFile(relaunchedServices, 'ylophone')).toBe(false);
});
