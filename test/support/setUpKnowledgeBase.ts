import { getRetrievalStatus, listDocuments, retrieveChunks } from '../../src/knowledge';
import { createTestServices } from './createTestServices';
import { seedKnowledgeBase, type KnowledgeBaseSeed } from './seedKnowledgeBase';
import { seedProvider } from './seedProvider';

/** Returns a file that gives one chunk per paragraph, with the settings of `setUpKnowledgeBase`. */
export function createFileWithChunks(chunkCount: number, name = 'Handbook.txt') {
  const paragraphs = Array.from(
    { length: chunkCount },
    (_, index) => `${name} ${index}. ${'Text. '.repeat(120)}`
  );
  return { name, contents: paragraphs.join('\n\n') };
}

/** Creates services with a fake provider and one indexed knowledge base. */
export async function setUpKnowledgeBase(seed: KnowledgeBaseSeed = {}) {
  const services = await createTestServices();
  const seededProvider = await seedProvider(services);
  const settings = { overlapPct: 0, ...seed.settings };
  const folderId = await seedKnowledgeBase(services, { ...seed, settings });
  return {
    ...seededProvider,
    services,
    folderId,
    getDocuments: () => listDocuments(services.database, folderId),
    getAvailability: async () =>
      (await getRetrievalStatus(services.database, folderId)).availability,
    /** Returns the number of texts in each embedding request so far. */
    getBatchSizes: () =>
      seededProvider.server
        .getRequests('embeddings')
        .map(({ body }) => (body.input as string[]).length),
    async retrieveCitations(question: string, previousQuestion?: string) {
      return (await retrieveChunks(services, { folderId, question, previousQuestion }))?.citations;
    },
  };
}
