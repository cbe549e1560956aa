import { createTestServices } from '../../../test/support/createTestServices';
import { createChat } from '../../chat';
import { deriveId } from '../../core';
import type { RemoteModel } from '../chatProvider';
import { createRemoteModel } from '../remoteModel';
import { addModel, findModel, listModels, updateModel } from './modelRows';
import { saveProvider } from './providerStorage';
import { saveListedModels } from './saveListedModels';

/** Stores a provider whose list had the one model `alpha`. */
async function createListedModel() {
  const services = await createTestServices();
  const { database } = services;
  const form = { name: 'Work', baseUrl: 'https://example.com', apiKey: '', headers: [] };
  const { id: providerId } = await saveProvider(services, { presetId: 'custom' }, form);
  const saveList = (...models: RemoteModel[]) => saveListedModels(database, providerId, models);
  await saveList(createRemoteModel('alpha'));
  return { database, providerId, modelId: deriveId(providerId, 'alpha'), saveList };
}

test('updates the listed values that the user has not edited', async () => {
  const { database, modelId, saveList } = await createListedModel();
  await updateModel(database, modelId, { displayName: 'Mine', temperature: 0.2 });

  await saveList(createRemoteModel('alpha', { displayName: 'Alpha 2', contextLimit: 64_000 }));

  expect(await findModel(database, modelId)).toMatchObject({
    displayName: 'Mine',
    temperature: 0.2,
    contextLimit: 64_000,
  });
});

test('stores a model that the list repeats once', async () => {
  const { database, saveList } = await createListedModel();

  await saveList(createRemoteModel('beta'), createRemoteModel('beta'));

  expect(await listModels(database)).toMatchObject([{ remoteId: 'beta' }]);
});

test('keeps a model that was added by id', async () => {
  const { database, providerId, saveList } = await createListedModel();
  await addModel(database, providerId, ' private-model ');

  await saveList();

  expect(await listModels(database)).toMatchObject([{ remoteId: 'private-model' }]);
});

describe('a model that has left the list', () => {
  test('is deleted', async () => {
    const { database, modelId, saveList } = await createListedModel();

    await saveList();

    expect(await findModel(database, modelId)).toBeNull();
  });

  test('stays when the user has edited it', async () => {
    const { database, modelId, saveList } = await createListedModel();
    await updateModel(database, modelId, { isFavorite: true });

    await saveList();

    expect(await findModel(database, modelId)).toMatchObject({ remoteId: 'alpha' });
  });

  test('stays when a chat uses it', async () => {
    const { database, modelId, saveList } = await createListedModel();
    await createChat(database, { modelId });

    await saveList();

    expect(await findModel(database, modelId)).toMatchObject({ remoteId: 'alpha' });
  });
});
