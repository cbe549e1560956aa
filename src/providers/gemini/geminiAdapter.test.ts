import {
  openScriptedProvider,
  openTestProvider,
  respondWithJson,
  weatherTool,
} from '../../../test/support/openTestProvider';
import { createRemoteModel } from '../remoteModel';

test('reads every page of the model list', async () => {
  const { server, chatProvider } = await openTestProvider('gemini');
  server.settings.models = Array.from({ length: 120 }, (_, index) =>
    createRemoteModel(`m${index}`)
  );

  expect(await chatProvider.listModels()).toHaveLength(120);
});

test('stops reading a model list that never ends', async () => {
  const { chatProvider } = await openScriptedProvider(
    respondWithJson({ models: [], nextPageToken: 'a' }),
    'gemini'
  );

  await expect(chatProvider.listModels()).rejects.toThrow('model list exceeds 50 pages');
});

test('combines search with tools', async () => {
  const { sendChat } = await openTestProvider('gemini');

  expect((await sendChat({ searchOn: true, tools: [weatherTool] })).finishReason).toBe(
    'tool_calls'
  );
});

test('stops asking for thoughts from a model that has none', async () => {
  const { server, sendChat, getChatBodies } = await openTestProvider('gemini');
  server.queueError({ status: 400, message: 'Thinking is not enabled for this model.' });

  await sendChat();

  expect(getChatBodies()[1]?.generationConfig).toEqual({});
});

test.each([
  [
    'gemini-embedding-001',
    'document',
    { taskType: 'RETRIEVAL_DOCUMENT', content: { parts: [{ text: 'rent' }] } },
  ],
  [
    'gemini-embedding-2',
    'query',
    { content: { parts: [{ text: 'task: search result | query: rent' }] } },
  ],
] as const)('tells %s that a text is a %s', async (remoteId, purpose, expected) => {
  const { server, chatProvider, embeddingModel } = await openTestProvider('gemini');

  await chatProvider.createEmbeddings({
    model: { ...embeddingModel, remoteId },
    texts: ['rent'],
    purpose,
  });

  expect(server.requests[0]?.body.requests).toEqual([{ model: `models/${remoteId}`, ...expected }]);
});

test.each([
  [
    { content: { parts: [{ text: 'I can only describe it.' }] }, finishReason: 'STOP' },
    'no_image_returned',
  ],
  [{ finishReason: 'IMAGE_SAFETY' }, 'content_blocked'],
])('reports the image response %j as %s', async (candidate, code) => {
  const { chatProvider, model } = await openScriptedProvider(
    respondWithJson({ candidates: [candidate] }),
    'gemini'
  );

  const result = chatProvider.generateImages({
    model,
    prompt: 'Hills',
    size: { width: 8, height: 8 },
  });

  await expect(result).rejects.toMatchObject({ code });
});
