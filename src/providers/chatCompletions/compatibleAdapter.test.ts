import { openScriptedProvider, respondWithJson } from '../../../test/support/openTestProvider';

async function listModels(response: unknown) {
  const { chatProvider } = await openScriptedProvider(respondWithJson(response));
  return chatProvider.listModels();
}

async function createEmbeddings(response: unknown) {
  const { chatProvider, model } = await openScriptedProvider(respondWithJson(response));
  return chatProvider.createEmbeddings({ model, texts: ['a', 'b'], purpose: 'document' });
}

async function generateImages(response: unknown) {
  const { chatProvider, model } = await openScriptedProvider(respondWithJson(response));
  return chatProvider.generateImages({ model, prompt: 'Hills', size: { width: 8, height: 8 } });
}

describe('listModels', () => {
  test.each([
    [{}, { displayName: 'm', contextLimit: 32_768, inputPricePerMillionTokens: null }],
    [{ context_window: 8000 }, { contextLimit: 8000 }],
    [{ max_model_len: 4000 }, { contextLimit: 4000 }],
    [{ meta: { n_ctx: 512, n_ctx_train: 2048 } }, { contextLimit: 512 }],
    [{ pricing: { prompt: '0.0000008' } }, { inputPricePerMillionTokens: 0.8 }],
    [{ pricing: { prompt: '-1' } }, { inputPricePerMillionTokens: null }],
    [{ capabilities: { vision: true, function_calling: false } }, { caps: ['chat', 'vision'] }],
    [{ output_modalities: ['transcription'] }, { caps: [] }],
    [
      {
        providers: [
          { status: 'error' },
          { status: 'live', context_length: 900, pricing: { output: 2 } },
        ],
      },
      { contextLimit: 900, outputPricePerMillionTokens: 2 },
    ],
  ])('reads the metadata %j', async (metadata, expected) => {
    expect(await listModels({ data: [{ id: 'm', ...metadata }] })).toMatchObject([expected]);
  });

  test('reads a list that is a bare array', async () => {
    expect(await listModels([{ id: 'm' }])).toMatchObject([{ remoteId: 'm' }]);
  });

  test('skips an entry without an id', async () => {
    expect(await listModels({ data: [{ name: 'x' }, { id: 'm' }] })).toMatchObject([
      { remoteId: 'm' },
    ]);
  });

  test('rejects JSON that is not a model list', async () => {
    await expect(listModels({ status: 'ok' })).rejects.toMatchObject({
      code: 'provider_response_invalid',
    });
  });
});

describe('createEmbeddings', () => {
  test('orders the vectors by index', async () => {
    const data = [
      { index: 1, embedding: [2] },
      { index: 0, embedding: [1] },
    ];

    expect((await createEmbeddings({ data })).vectors).toEqual([
      Float32Array.of(1),
      Float32Array.of(2),
    ]);
  });

  test('rejects fewer vectors than texts', async () => {
    await expect(createEmbeddings({ data: [{ embedding: [1] }] })).rejects.toThrow(
      'vectors.length is 1, expected 2'
    );
  });

  test('rejects a vector with a value that is not a number', async () => {
    const data = [{ embedding: [1] }, { embedding: [null] }];

    await expect(createEmbeddings({ data })).rejects.toMatchObject({
      code: 'provider_response_invalid',
    });
  });
});

describe('generateImages', () => {
  test.each([
    [{ data: [{ b64_json: 'AAAA' }] }, { type: 'base64', base64: 'AAAA' }],
    [{ data: [{ url: 'data:image/png;base64,AAAA' }] }, { type: 'base64', base64: 'AAAA' }],
    [
      { images: [{ url: 'https://example.org/a.png' }] },
      { type: 'url', url: 'https://example.org/a.png' },
    ],
  ])('reads %j', async (response, expected) => {
    expect(await generateImages(response)).toEqual([expected]);
  });

  test('rejects a response without an image', async () => {
    await expect(generateImages({ data: [] })).rejects.toMatchObject({ code: 'no_image_returned' });
  });
});
