import {
  openScriptedProvider,
  openTestProvider,
  respondWithJson,
} from '../../../test/support/openTestProvider';

test('uses the context length that a model is loaded with, not its maximum', async () => {
  const { chatProvider } = await openTestProvider('lm_studio');

  expect((await chatProvider.listModels())[0]?.contextLimit).toBe(16_384);
});

test('reads /v1/models when the native list is not exposed', async () => {
  const { chatProvider } = await openScriptedProvider((response, request) => {
    if (request.url === '/v1/models') respondWithJson({ data: [{ id: 'm' }] })(response, request);
    else response.writeHead(404).end();
  }, 'lm_studio');

  expect(await chatProvider.listModels()).toMatchObject([{ remoteId: 'm' }]);
});
