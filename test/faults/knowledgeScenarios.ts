import { deleteFolder } from '../../src/folders';
import { rebuildIndex, updateKnowledgeSettings } from '../../src/knowledge';
import type { Services } from '../../src/services';
import { countRows, isInDatabaseFile } from '../support/databaseFile';
import { queueFiles } from '../support/seedKnowledgeBase';
import type { Scenario } from './interruptEveryWrite';
import type { Seeded } from './seedFaultTests';

/** Each of the three paragraphs becomes one chunk. */
const file = {
  name: 'Rules.txt',
  contents: `${'Quiet hours start at ten. '.repeat(30)}\n\n`.repeat(3),
};

export function createIndexingScenario({ folderId, server }: Seeded): Scenario {
  // The chunks take two requests, so a fault can leave the document partly embedded.
  server.settings.maxEmbeddingInputCount = 2;
  let isConfirmed = false;
  return {
    async runOperation(services) {
      const skippedFiles = await queueFiles(services, folderId, [file]);
      for (const { error } of skippedFiles) expect(error.code).toBe('storage_full');
      isConfirmed = skippedFiles.length === 0;
      await services.indexingQueue.waitUntilIdle();
    },
    async verifyRecovery(services) {
      if (!isConfirmed) await queueFiles(services, folderId, [file]);

      expect(await readFinishedIndex(services)).toEqual([
        { name: 'Lease.txt', state: 'ready', dim: 768, chunkCount: 1 },
        { name: 'Rules.txt', state: 'ready', dim: 768, chunkCount: 3 },
      ]);
    },
  };
}

export function createRebuildScenario({ folderId, largeEmbeddingModel }: Seeded): Scenario {
  let isConfirmed = false;

  async function rebuildWithLargeModel(services: Services) {
    await updateKnowledgeSettings(services, folderId, { embedModelId: largeEmbeddingModel.id });
    await rebuildIndex(services, folderId);
  }

  return {
    async runOperation(services) {
      await rebuildWithLargeModel(services);
      isConfirmed = true;
      await services.indexingQueue.waitUntilIdle();
    },
    async verifyRecovery(services) {
      if (!isConfirmed) await rebuildWithLargeModel(services);

      expect(await readFinishedIndex(services)).toEqual([
        { name: 'Lease.txt', state: 'ready', dim: 1536, chunkCount: 1 },
      ]);
    },
  };
}

export function createFolderDeletionScenario({ folderId }: Seeded): Scenario {
  let isConfirmed = false;
  return {
    async runOperation(services) {
      await deleteFolder(services, folderId, 'delete');
      isConfirmed = true;
    },
    async verifyRecovery(services) {
      if (!isConfirmed) await deleteFolder(services, folderId, 'delete');

      for (const tableName of ['folders', 'chats', 'documents']) {
        expect(await countRows(services, tableName)).toBe(0);
      }
      // The chat's title, its messages and the document all contain "deposit".
      expect(await isInDatabaseFile(services, 'posit')).toBe(false);
    },
  };
}

/** A chunk without a vector has no `dim`, so it gives its document a second row. */
async function readFinishedIndex({ database, indexingQueue }: Services) {
  await indexingQueue.waitUntilIdle();
  return database.selectAll(
    `SELECT name, state, dim, count(*) AS chunkCount
     FROM documents LEFT JOIN chunks ON documentId = documents.id
     GROUP BY documents.id, dim ORDER BY name`
  );
}
