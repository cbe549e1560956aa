import { cloneInstall, dumpInstall, exportFile, importFile } from '../../../test/support/backups';
import type { TestServices } from '../../../test/support/createTestServices';
import { indexFiles } from '../../../test/support/seedKnowledgeBase';
import { createFileWithChunks, setUpKnowledgeBase } from '../../../test/support/setUpKnowledgeBase';
import type { KnowledgeBaseSettings } from '../../core';
import { getRetrievalStatus, rebuildIndex, updateKnowledgeSettings } from '../../knowledge';

const extraFile = { name: 'Extra.txt', contents: 'The boiler was serviced in May.' };

async function createInstalls() {
  const {
    services: source,
    folderId,
    largeEmbeddingModel,
  } = await setUpKnowledgeBase({ files: [createFileWithChunks(3)] });
  const target = await cloneInstall(source);
  return {
    source,
    target,
    folderId,
    largeEmbeddingModel,
    mergeSource: async () => importFile(target, await exportFile(source)),
    getTargetStatus: () => getRetrievalStatus(target.database, folderId),
  };
}

async function rebuildWithSettings(
  services: TestServices,
  folderId: string,
  settings: Partial<KnowledgeBaseSettings>
) {
  await updateKnowledgeSettings(services, folderId, settings);
  await rebuildIndex(services, folderId);
  await services.indexingQueue.waitUntilIdle();
}

test('combines documents that both sides indexed with the same settings', async () => {
  const { source, folderId, mergeSource, getTargetStatus } = await createInstalls();
  await indexFiles(source, folderId, [extraFile]);

  await mergeSource();

  expect(await getTargetStatus()).toMatchObject({ availability: 'available', documentCount: 2 });
});

test('keeps the local copy of a file that both sides added', async () => {
  const { source, target, folderId, mergeSource } = await createInstalls();
  await indexFiles(source, folderId, [extraFile]);
  await indexFiles(target, folderId, [extraFile]);
  const { tables, fileHashes } = await dumpInstall(target);

  await mergeSource();

  const dump = await dumpInstall(target);
  expect(dump.tables.chunks).toEqual(tables.chunks);
  expect(dump.fileHashes).toEqual(fileHashes);
});

test('takes all chunks of a document from the side that rebuilt it', async () => {
  const { source, target, folderId, mergeSource, getTargetStatus } = await createInstalls();
  await rebuildWithSettings(source, folderId, { chunkSize: 4000 });

  await mergeSource();

  expect((await dumpInstall(target)).tables.chunks).toEqual(
    (await dumpInstall(source)).tables.chunks
  );
  expect((await getTargetStatus()).availability).toBe('available');
});

test('needs a rebuild when the sides embedded their documents with different models', async () => {
  const { source, target, folderId, largeEmbeddingModel, mergeSource } = await createInstalls();
  await indexFiles(target, folderId, [extraFile]);
  await rebuildWithSettings(source, folderId, { embedModelId: largeEmbeddingModel.id });

  expect((await mergeSource()).folderNamesToRebuild).toEqual(['Flat move']);
});

test('is available again after rebuilding a mixed index', async () => {
  const { source, target, folderId, mergeSource, getTargetStatus } = await createInstalls();
  await indexFiles(source, folderId, [extraFile]);
  await rebuildWithSettings(target, folderId, { chunkSize: 4000 });
  await mergeSource();
  expect((await getTargetStatus()).availability).toBe('needs_rebuild');

  await rebuildWithSettings(target, folderId, {});

  expect(await getTargetStatus()).toMatchObject({ availability: 'available', documentCount: 2 });
});
