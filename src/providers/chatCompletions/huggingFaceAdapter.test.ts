import {
  openScriptedProvider,
  openTestProvider,
  respondWithJson,
} from '../../../test/support/openTestProvider';

const size = { width: 8, height: 8 };

test('requests an image from hf-inference, outside /v1', async () => {
  const { chatProvider, imageModel, server } = await openTestProvider('hugging_face');

  await chatProvider.generateImages({
    model: { ...imageModel, remoteId: 'owner/name' },
    prompt: 'Hills',
    size,
  });

  expect(server.requests[0]?.url).toBe('/huggingface/hf-inference/models/owner/name');
});

test.each([
  [404, 'Not Found', 'model_unknown'],
  [402, 'You have no included credits', 'no_credit'],
])('reads an image error with status %i', async (status, message, code) => {
  const { chatProvider, model } = await openScriptedProvider(
    respondWithJson({ error: message }, status),
    'hugging_face'
  );

  await expect(chatProvider.generateImages({ model, prompt: 'Hills', size })).rejects.toMatchObject(
    { code, message }
  );
});
