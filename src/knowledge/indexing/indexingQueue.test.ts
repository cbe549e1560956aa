import { relaunchPlatform } from '../../../test/support/createTestPlatform';
import { createTestServices } from '../../../test/support/createTestServices';
import { indexFiles, queueFiles, seedKnowledgeBase } from '../../../test/support/seedKnowledgeBase';
import { createFileWithChunks, setUpKnowledgeBase } from '../../../test/support/setUpKnowledgeBase';
import type { ErrorInfo } from '../../core';
import { listDocuments } from '../documentQueries';
import { cancelIndexing, retryDocument, updateKnowledgeSettings } from '../indexingCommands';
import type { IndexingQueue } from './indexingQueue';

function waitForRetry(queue: IndexingQueue): Promise<ErrorInfo> {
  return new Promise(resolve => {
    queue.subscribe(({ progress }) => progress?.retryCause && resolve(progress.retryCause));
  });
}

/** Stores the first 32 of 40 chunks, and leaves the request for the other 8 unanswered. */
async function setUpHalfEmbeddedDocument() {
  const context = await setUpKnowledgeBase();
  const { services, server, folderId } = context;
  const releaseFirstRequest = server.holdRequest('embeddings');
  server.holdRequest('embeddings');
  releaseFirstRequest();
  await queueFiles(services, folderId, [createFileWithChunks(40)]);
  await server.waitForRequest('embeddings', 1);
  return context;
}

test('reports the embedded count before each batch', async () => {
  const { services, folderId } = await setUpKnowledgeBase();
  const counts: string[] = [];
  services.indexingQueue.subscribe(({ progress }) => {
    if (progress?.step === 'embedding')
      counts.push(`${progress.completedCount}/${progress.totalCount}`);
  });

  await indexFiles(services, folderId, [createFileWithChunks(70)]);

  expect(counts).toEqual(['0/70', '32/70', '64/70']);
});

test('sends nothing while indexing in keyword mode', async () => {
  const { server, getAvailability } = await setUpKnowledgeBase({
    settings: { searchMode: 'keyword' },
    files: [createFileWithChunks(3)],
  });

  expect(await getAvailability()).toBe('available');
  expect(server.requests).toEqual([]);
});

test('stores every chunk of a document that needs more than one insert', async () => {
  const { services } = await setUpKnowledgeBase({
    settings: { searchMode: 'keyword' },
    files: [createFileWithChunks(230)],
  });

  expect(await services.database.selectValue('SELECT count(*) FROM chunks')).toBe(230);
});

test('shrinks a refused batch and repeats no completed chunk', async () => {
  const { services, server, folderId, getBatchSizes } = await setUpKnowledgeBase();
  server.settings.maxEmbeddingInputCount = 20;

  await indexFiles(services, folderId, [createFileWithChunks(50)]);

  expect(getBatchSizes()).toEqual([32, 16, 16, 16, 2]);
});

test('says that the chunk is too long when a single input is refused with 413', async () => {
  const { services, server, folderId, getDocuments } = await setUpKnowledgeBase();
  server.settings.maxEmbeddingInputLength = 500;

  await indexFiles(services, folderId, [createFileWithChunks(3)]);

  expect(await getDocuments()).toMatchObject([{ error: { code: 'chunk_too_long' } }]);
});

test('waits and tries again after a 429', async () => {
  const { services, server, folderId, getDocuments } = await setUpKnowledgeBase();
  server.queueError({ status: 429, retryAfterSeconds: 1 });

  await indexFiles(services, folderId, [createFileWithChunks(3)]);

  expect(await getDocuments()).toMatchObject([{ state: 'ready' }]);
});

test('continues by itself after an outage', async () => {
  const { services, folderId, getDocuments } = await setUpKnowledgeBase();
  const retry = waitForRetry(services.indexingQueue);
  services.platform.network.setOffline(true);
  await queueFiles(services, folderId, [createFileWithChunks(3)]);
  await retry;

  services.platform.network.setOffline(false);
  await services.indexingQueue.waitUntilIdle();

  expect(await getDocuments()).toMatchObject([{ state: 'ready' }]);
});

test('rejects vectors whose dimension differs from the stored ones', async () => {
  const { services, server, folderId, getDocuments } = await setUpKnowledgeBase({
    files: [createFileWithChunks(1)],
  });
  server.settings.embeddingDimension = 384;

  await indexFiles(services, folderId, [createFileWithChunks(1, 'Second.txt')]);

  expect((await getDocuments())[1]?.error).toMatchObject({
    code: 'dimension_mismatch',
    values: { actual: 384, expected: 768 },
  });
});

test('resumes after a kill without embedding a finished chunk again', async () => {
  const { services, folderId, getBatchSizes } = await setUpHalfEmbeddedDocument();

  const relaunched = await createTestServices(relaunchPlatform(services.platform));
  await relaunched.indexingQueue.waitUntilIdle();

  expect(getBatchSizes()).toEqual([32, 8, 8]);
  expect(await listDocuments(relaunched.database, folderId)).toMatchObject([{ state: 'ready' }]);
});

test('Cancel stops the running and the queued documents', async () => {
  const { services, folderId, getDocuments } = await setUpHalfEmbeddedDocument();
  await queueFiles(services, folderId, [createFileWithChunks(1, 'Second.txt')]);

  await cancelIndexing(services, folderId);

  expect((await getDocuments()).map(document => document.error?.code)).toEqual([
    'cancelled',
    'cancelled',
  ]);
});

test('Retry after Cancel embeds only the remaining chunks', async () => {
  const { services, folderId, getDocuments, getBatchSizes } = await setUpHalfEmbeddedDocument();
  await cancelIndexing(services, folderId);
  const [document] = await getDocuments();

  await retryDocument(services, document!.id);
  await services.indexingQueue.waitUntilIdle();

  expect(getBatchSizes()).toEqual([32, 8, 8]);
});

test('sends no more text once the embedding model is changed', async () => {
  const { services, folderId, largeEmbeddingModel, getBatchSizes } =
    await setUpHalfEmbeddedDocument();

  await updateKnowledgeSettings(services, folderId, { embedModelId: largeEmbeddingModel.id });
  await services.indexingQueue.waitUntilIdle();

  expect(getBatchSizes()).toEqual([32, 8]);
});

test('stopAll puts the running document back in the queue', async () => {
  const { services, getDocuments } = await setUpHalfEmbeddedDocument();

  await services.indexingQueue.stopAll();

  expect(await getDocuments()).toMatchObject([{ state: 'queued' }]);
});

test('a stalled folder does not delay another one', async () => {
  const { services, server } = await setUpHalfEmbeddedDocument();

  void seedKnowledgeBase(services, { files: [{ name: 'Soup.txt', contents: 'Add salt.' }] });

  expect((await server.waitForRequest('embeddings', 2)).body.input).toEqual(['Add salt.']);
});

test('indexes waiting documents as soon as an embedding model is chosen', async () => {
  const { services, folderId, embeddingModel, getAvailability } = await setUpKnowledgeBase({
    settings: { embedModelId: null },
    files: [createFileWithChunks(1)],
  });
  expect(await getAvailability()).toBe('empty');

  await updateKnowledgeSettings(services, folderId, { embedModelId: embeddingModel.id });
  await services.indexingQueue.waitUntilIdle();

  expect(await getAvailability()).toBe('available');
});
