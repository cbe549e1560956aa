import {
  createToolRound,
  openScriptedProvider,
  openTestProvider,
  respondWithJson,
} from '../../../test/support/openTestProvider';

test('sends the context limit as num_ctx', async () => {
  const { sendChat, chatModel, getChatBodies } = await openTestProvider('ollama');

  await sendChat({ model: { ...chatModel, contextLimit: 16_000 } });

  expect(getChatBodies()[0]?.options).toEqual({ num_ctx: 16_000 });
});

test('limits the default context of a large model to 8,192', async () => {
  const { chatProvider } = await openTestProvider('ollama');

  expect((await chatProvider.listModels())[0]?.contextLimit).toBe(8192);
});

test('uses the metadata in the list of a newer server', async () => {
  const models = [
    { name: 'tiny:latest', capabilities: ['completion'], details: { context_length: 2048 } },
  ];
  const { chatProvider } = await openScriptedProvider(respondWithJson({ models }), 'ollama');

  expect(await chatProvider.listModels()).toMatchObject([
    { displayName: 'tiny', caps: ['chat'], contextLimit: 2048 },
  ]);
});

test('lists a model that the server fails to describe', async () => {
  const { chatProvider } = await openScriptedProvider((response, request) => {
    if (request.url.endsWith('/api/tags'))
      respondWithJson({ models: [{ name: 'damaged' }] })(response, request);
    else response.writeHead(500).end();
  }, 'ollama');

  expect(await chatProvider.listModels()).toMatchObject([{ remoteId: 'damaged' }]);
});

test('returns thinking with a tool call and names the tool in its result', async () => {
  const { sendChat, getChatBodies } = await openTestProvider('ollama');

  await sendChat({ messages: createToolRound({ reasoning: 'Hm.' }) });

  expect(getChatBodies()[0]?.messages).toMatchObject([
    { role: 'user' },
    { thinking: 'Hm.', tool_calls: [{ function: { arguments: { city: 'Porto' } } }] },
    { role: 'tool', tool_name: 'get_weather', tool_call_id: 'call_1', content: 'Sunny' },
  ]);
});

test('answers without think when the model cannot think', async () => {
  const { sendChat, chatModel } = await openTestProvider('ollama');

  const reply = await sendChat({ model: { ...chatModel, reasoningEffort: 'high' } });

  expect(reply).toMatchObject({ rejectedParameters: ['think'], finishReason: 'stop' });
});

test('forbids the silent truncation of an embedding input', async () => {
  const { server, chatProvider, embeddingModel: model } = await openTestProvider('ollama');

  await chatProvider.createEmbeddings({ model, texts: ['rent'], purpose: 'query' });

  expect(server.requests[0]?.body.truncate).toBe(false);
});
