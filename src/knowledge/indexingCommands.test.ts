import { createTestDatabase } from '../../test/support/createTestDatabase';
import { indexFiles } from '../../test/support/seedKnowledgeBase';
import { createFileWithChunks, setUpKnowledgeBase } from '../../test/support/setUpKnowledgeBase';
import { deleteModel } from '../providers';
import { rebuildIndex, resumeRebuild, updateKnowledgeSettings } from './indexingCommands';
import { getKnowledgeBase } from './knowledgeSettings';

const files = [createFileWithChunks(3)];

test('preselects keyword mode when there is no embedding model', async () => {
  expect(await getKnowledgeBase(await createTestDatabase(), 'folder')).toMatchObject({
    searchMode: 'keyword',
    chunkSize: 1000,
    overlapPct: 15,
    topK: 5,
    minScore: 0.3,
  });
});

test.each([
  { chunkSize: 199 },
  { overlapPct: 51 },
  { topK: 0 },
  { minScore: 1.1 },
  { template: 'No placeholder' },
])('refuses the setting %j', async changes => {
  const { services, folderId } = await setUpKnowledgeBase();

  await expect(updateKnowledgeSettings(services, folderId, changes)).rejects.toThrow(
    Object.keys(changes)[0]
  );
});

test.each([
  [{ chunkSize: 500 }, 'needs_rebuild'],
  [{ overlapPct: 30 }, 'needs_rebuild'],
  [{ topK: 9 }, 'available'],
  [{ searchMode: 'hybrid' }, 'available'],
  [{ searchMode: 'keyword' }, 'available'],
  [{ enabled: false }, 'off'],
] as const)('after the change %j, retrieval is %s', async (changes, availability) => {
  const { services, folderId, getAvailability } = await setUpKnowledgeBase({ files });

  await updateKnowledgeSettings(services, folderId, changes);

  expect(await getAvailability()).toBe(availability);
});

test('needs no rebuild after a setting is changed back', async () => {
  const { services, folderId, getAvailability } = await setUpKnowledgeBase({ files });
  await updateKnowledgeSettings(services, folderId, { chunkSize: 500 });

  await updateKnowledgeSettings(services, folderId, { chunkSize: 1000 });

  expect(await getAvailability()).toBe('available');
});

test('needs a rebuild after the embedding model is deleted', async () => {
  const { services, embeddingModel, getAvailability } = await setUpKnowledgeBase({ files });

  await deleteModel(services.database, embeddingModel.id);

  expect(await getAvailability()).toBe('needs_rebuild');
});

test('needs a rebuild for searching by meaning once a document was added in keyword mode', async () => {
  const { services, folderId, getAvailability } = await setUpKnowledgeBase({ files });
  await updateKnowledgeSettings(services, folderId, { searchMode: 'keyword' });
  await indexFiles(services, folderId, [createFileWithChunks(1, 'Second.txt')]);

  await updateKnowledgeSettings(services, folderId, { searchMode: 'vector' });

  expect(await getAvailability()).toBe('needs_rebuild');
});

test('a rebuild applies the new chunk size', async () => {
  const { services, folderId, getDocuments } = await setUpKnowledgeBase({ files });
  await updateKnowledgeSettings(services, folderId, { chunkSize: 4000 });

  await rebuildIndex(services, folderId);
  await services.indexingQueue.waitUntilIdle();

  expect(await getDocuments()).toMatchObject([{ state: 'ready', chunkCount: 1 }]);
});

test('a rebuild makes a model of another dimension searchable', async () => {
  const { services, folderId, largeEmbeddingModel, retrieveCitations } = await setUpKnowledgeBase({
    files,
  });
  await retrieveCitations('handbook');
  await updateKnowledgeSettings(services, folderId, { embedModelId: largeEmbeddingModel.id });

  await rebuildIndex(services, folderId);
  await services.indexingQueue.waitUntilIdle();

  expect(await retrieveCitations('handbook')).toHaveLength(3);
});

describe('when a rebuild fails for one of two documents', () => {
  async function setUpFailedRebuild() {
    const context = await setUpKnowledgeBase({
      files: [...files, createFileWithChunks(2, 'Second.txt')],
    });
    context.server.queueError({ status: 401 });
    await rebuildIndex(context.services, context.folderId);
    await context.services.indexingQueue.waitUntilIdle();
    return context;
  }

  test('retrieval stays disabled', async () => {
    const { getAvailability } = await setUpFailedRebuild();

    expect(await getAvailability()).toBe('needs_rebuild');
  });

  test('resuming embeds only the failed document', async () => {
    const { services, folderId, getBatchSizes } = await setUpFailedRebuild();
    const requestCount = getBatchSizes().length;

    await resumeRebuild(services, folderId);
    await services.indexingQueue.waitUntilIdle();

    expect(getBatchSizes().slice(requestCount)).toEqual([3]);
  });
});
