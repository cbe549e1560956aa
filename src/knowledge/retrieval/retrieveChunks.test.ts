import { createTestServices } from '../../../test/support/createTestServices';
import { measureKeywordHitRate } from '../../../test/support/measureKeywordHitRate';
import { indexFiles, seedKnowledgeBase } from '../../../test/support/seedKnowledgeBase';
import { createFileWithChunks, setUpKnowledgeBase } from '../../../test/support/setUpKnowledgeBase';
import { languages, searchModes, type DocumentCitation } from '../../core';
import { runTrialSearch } from './retrieveChunks';

const deposit = { name: 'Deposit terms.md', contents: 'The deposit is returned within ten days.' };
const pets = { name: 'Pets.txt', contents: 'Cats need written consent.' };
const files = [deposit, pets];

function getNames(citations: DocumentCitation[] | undefined) {
  return citations?.map(citation => citation.documentName);
}

describe.each(searchModes)('in %s mode', searchMode => {
  const settings = { searchMode };

  test('cites the matching passage under its original file name', async () => {
    const { retrieveCitations } = await setUpKnowledgeBase({ settings, files });

    expect(await retrieveCitations('When is the deposit returned?')).toMatchObject([
      { documentName: 'Deposit terms.md', text: 'The deposit is returned within ten days.' },
    ]);
  });

  test('does not search another folder', async () => {
    const { services, retrieveCitations } = await setUpKnowledgeBase({ settings, files: [pets] });
    await seedKnowledgeBase(services, { settings, files: [deposit] });

    expect(await retrieveCitations('When is the deposit returned?')).toEqual([]);
  });

  test('finds the subject of a follow-up in the previous question', async () => {
    const { retrieveCitations } = await setUpKnowledgeBase({
      settings: { searchMode, topK: 1 },
      files: [
        { name: 'Toaster.txt', contents: 'Toaster warranty: one year.' },
        { name: 'Kettle.txt', contents: 'The Aurora kettle has a warranty of three years.' },
      ],
    });

    const citations = await retrieveCitations('And its warranty?', 'Describe the Aurora kettle.');

    expect(getNames(citations)).toEqual(['Kettle.txt']);
  });
});

test('finds a short question on a new subject despite the previous question', async () => {
  const { retrieveCitations } = await setUpKnowledgeBase({
    files: [createFileWithChunks(8), pets],
  });

  const citations = await retrieveCitations('Cats?', 'Show the text of Handbook.txt');

  expect(getNames(citations)).toContain('Pets.txt');
});

test('returns at most topK chunks', async () => {
  const { retrieveCitations } = await setUpKnowledgeBase({
    settings: { topK: 2 },
    files: [createFileWithChunks(6)],
  });

  expect(await retrieveCitations('handbook')).toHaveLength(2);
});

test('finds a document that was added after an earlier search', async () => {
  const { services, folderId, retrieveCitations } = await setUpKnowledgeBase({ files: [deposit] });
  await retrieveCitations('cats');

  await indexFiles(services, folderId, [pets]);

  expect(getNames(await retrieveCitations('cats'))).toEqual(['Pets.txt']);
});

test.each([
  ['vector', false],
  ['hybrid', true],
] as const)(
  '%s mode finds an exact code among similar passages: %s',
  async (searchMode, isFound) => {
    const similarFiles = Array.from({ length: 8 }, (_, index) => ({
      name: `Fault ${index}.txt`,
      contents: `Boiler fault code F${index}.`,
    }));
    const codeFile = {
      name: 'Service notes.txt',
      contents:
        'Engineers visiting during winter found ZX4417 whenever frozen condensate blocked outside pipes.',
    };
    const { retrieveCitations } = await setUpKnowledgeBase({
      settings: { searchMode },
      files: [...similarFiles, codeFile],
    });

    const citations = await retrieveCitations('What is boiler fault code ZX4417?');

    expect(getNames(citations)?.includes('Service notes.txt')).toBe(isFound);
  }
);

test('does not embed the question while the knowledge base is off', async () => {
  const { retrieveCitations, getBatchSizes } = await setUpKnowledgeBase({
    settings: { enabled: false },
    files: [deposit],
  });

  expect(await retrieveCitations('deposit')).toBeUndefined();
  expect(getBatchSizes()).toEqual([1]);
});

test('finds nothing for a message without text', async () => {
  const { retrieveCitations } = await setUpKnowledgeBase({ files });

  expect(await retrieveCitations('')).toEqual([]);
});

test('shortens a question that is longer than the model accepts', async () => {
  const { server, retrieveCitations } = await setUpKnowledgeBase({ files });
  server.settings.maxEmbeddingInputLength = 1000;

  expect(getNames(await retrieveCitations('deposit '.repeat(500)))).toEqual(['Deposit terms.md']);
});

test('rejects when the question cannot be embedded', async () => {
  const { server, retrieveCitations } = await setUpKnowledgeBase({ files });
  server.queueError({ status: 429 });

  await expect(retrieveCitations('deposit')).rejects.toMatchObject({ code: 'rate_limited' });
});

test('rejects a query vector of another dimension', async () => {
  const { server, retrieveCitations } = await setUpKnowledgeBase({ files });
  server.settings.embeddingDimension = 384;

  await expect(retrieveCitations('deposit')).rejects.toMatchObject({ code: 'dimension_mismatch' });
});

test('a trial search also lists the chunks below minScore', async () => {
  const { services, folderId } = await setUpKnowledgeBase({ files });

  const result = await runTrialSearch(services, { folderId, question: 'deposit' });

  expect(result.belowMinScore).toMatchObject([{ documentName: 'Pets.txt', similarity: 0.27 }]);
});

test.each(languages)('keyword mode answers at least 80%% of the %s questions', async language => {
  expect(await measureKeywordHitRate(await createTestServices(), language)).toBeGreaterThanOrEqual(
    0.8
  );
});
