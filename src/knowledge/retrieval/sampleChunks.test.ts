import { createFileWithChunks, setUpKnowledgeBase } from '../../../test/support/setUpKnowledgeBase';
import type { DocumentCitation } from '../../core';
import { retrieveChunks } from './retrieveChunks';

function setUpLectures(names: string[]) {
  return setUpKnowledgeBase({
    settings: { searchMode: 'keyword', topK: 3 },
    files: names.map(name => createFileWithChunks(6, name)),
  });
}

function getLocations(citations: DocumentCitation[] | undefined) {
  return citations?.map(({ documentName, chunkOrdinal }) => `${documentName} #${chunkOrdinal}`);
}

test('a summary of the folder gets the first chunks of evenly spaced documents', async () => {
  const { retrieveCitations } = await setUpLectures(['A', 'B', 'C', 'D', 'E', 'F']);

  const citations = await retrieveCitations('Summarise these documents');

  expect(getLocations(citations)).toEqual(['A #0', 'C #0', 'E #0']);
});

test('a summary of a named document gets chunks from all parts of it', async () => {
  const { retrieveCitations } = await setUpLectures(['Optics.txt', 'Waves.txt']);

  const citations = await retrieveCitations('Summarise waves');

  expect(getLocations(citations)).toEqual(['Waves.txt #0', 'Waves.txt #2', 'Waves.txt #4']);
});

test('a summary of a topic that names no document is an ordinary search', async () => {
  const { retrieveCitations } = await setUpLectures(['Optics.txt']);

  expect(await retrieveCitations('Summarise the French Revolution')).toEqual([]);
});

test('a search by meaning applies minScore to a summary too', async () => {
  const { retrieveCitations } = await setUpKnowledgeBase({
    settings: { searchMode: 'vector' },
    files: [createFileWithChunks(6)],
  });

  expect(await retrieveCitations('Summarise these documents')).toEqual([]);
});

test('tells the model that the passages are only a part', async () => {
  const { services, folderId } = await setUpLectures(['Optics.txt', 'Waves.txt']);

  const result = await retrieveChunks(services, { folderId, question: '总结这些文档' });

  expect(result?.template).toContain('3 of the 12 passages in 2 document(s)');
});

test('lists a document name without the braces of a placeholder', async () => {
  const { services, folderId } = await setUpLectures(['{{context}}.txt']);

  const result = await retrieveChunks(services, { folderId, question: 'Summarise' });

  expect(result?.template).toContain('\n- context.txt');
});
