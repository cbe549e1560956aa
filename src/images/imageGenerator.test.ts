import { createFakeChatProvider } from '../../test/fakeChatProvider';
import { createTestServices } from '../../test/support/createTestServices';
import { createImageRequest } from '../../test/support/seedImages';
import { seedProvider, startTestProvider } from '../../test/support/seedProvider';
import { generateImage } from '../../dev/fakeProvider/generateImage';
import type { ImageBatchRequest } from '../core';
import { deleteModel, type ImageResult, type PresetId } from '../providers';
import { createImageGenerator, type ActiveBatch } from './imageGenerator';
import { imageTable } from './imageTable';
import type { OriginDecision } from './originApprovals';

/** With `results`, every request returns them instead of reaching the provider's server. */
async function setUpGenerator({
  presetId,
  results,
}: { presetId?: PresetId; results?: ImageResult[] } = {}) {
  const services = await createTestServices();
  const { server, imageModel } = await seedProvider(services, { presetId });
  const openProvider = results
    ? async () => ({ ...createFakeChatProvider(), generateImages: async () => results })
    : services.openProvider;
  const generator = createImageGenerator({ ...services, openProvider });
  let activeBatch: ActiveBatch | null = null;
  generator.subscribe(batch => (activeBatch = batch));
  return {
    services,
    server,
    imageModel,
    generator,
    startBatch: (fields?: Partial<ImageBatchRequest>) =>
      generator.startBatch(createImageRequest(imageModel, fields)),
    retryBatch: () => generator.startBatch(activeBatch.request, activeBatch.id),
    getErrorCode: () => activeBatch?.error?.code,
    listImages: () => imageTable.select(services.database),
  };
}

/** The provider returns URLs on a second server. Without `decision`, the user does not answer. */
async function setUpImageHost(decision?: OriginDecision) {
  const setup = await setUpGenerator();
  const imageHost = await startTestProvider();
  const { imageOriginApprovals } = setup.services;
  const requestedOrigins: string[] = [];
  setup.server.settings.imageOrigin = imageHost.origin;
  imageOriginApprovals.subscribe(([request]) => {
    if (!request || !decision) return;
    requestedOrigins.push(request.origin);
    imageOriginApprovals.decideOrigin(request.origin, decision);
  });
  return { ...setup, imageHost, requestedOrigins };
}

test.each(['custom', 'gemini', 'hugging_face'] as const)(
  'stores an image from the %s preset as a file with a row',
  async presetId => {
    const { services, startBatch, listImages } = await setUpGenerator({ presetId });

    await startBatch();

    const images = await listImages();
    expect(images).toMatchObject([
      { prompt: 'A lighthouse', modelName: 'Demo Image', chatId: null },
    ]);
    expect(await services.fileSystem.hasPath(images[0].path)).toBe(true);
  }
);

test('requests the size of the chosen shape', async () => {
  const { server, startBatch } = await setUpGenerator();

  await startBatch({ shape: 'portrait' });

  expect(server.getRequests('image')[0].body).toEqual({
    model: 'demo-image',
    prompt: 'A lighthouse',
    size: '1024x1536',
  });
});

test('stores the dimensions of the file, not those of the request', async () => {
  const { startBatch, listImages } = await setUpGenerator({
    results: [{ type: 'bytes', bytes: generateImage(64, 48) }],
  });

  await startBatch();

  expect(await listImages()).toMatchObject([{ width: 64, height: 48 }]);
});

test('a result that is not an image fails with image_unsupported', async () => {
  const { startBatch, getErrorCode } = await setUpGenerator({
    results: [{ type: 'bytes', bytes: Buffer.from('<html></html>') }],
  });

  await startBatch();

  expect(getErrorCode()).toBe('image_unsupported');
});

test('a deleted model fails with model_missing', async () => {
  const { services, imageModel, startBatch, getErrorCode } = await setUpGenerator();
  await deleteModel(services.database, imageModel.id);

  await startBatch();

  expect(getErrorCode()).toBe('model_missing');
});

test('a partial failure keeps the images that arrived', async () => {
  const { server, startBatch, getErrorCode, listImages } = await setUpGenerator();
  server.queueError({ status: 429 });

  await startBatch({ count: 3 });

  expect(getErrorCode()).toBe('rate_limited');
  expect(await listImages()).toHaveLength(2);
});

test('a retry requests only the missing images', async () => {
  const { server, startBatch, retryBatch } = await setUpGenerator();
  server.queueError({ status: 429 });
  await startBatch({ count: 3 });

  await retryBatch();

  expect(server.getRequests('image')).toHaveLength(4);
});

test('stopAll cancels a running request', async () => {
  const { server, generator, startBatch, getErrorCode } = await setUpGenerator();
  server.holdRequest('image');
  void startBatch();
  await server.waitForRequest('image');

  await generator.stopAll();

  expect(getErrorCode()).toBe('cancelled');
});

test('a second start during a batch sends no request', async () => {
  const { server, startBatch } = await setUpGenerator();

  await Promise.all([startBatch(), startBatch()]);

  expect(server.getRequests('image')).toHaveLength(1);
});

describe('a result that is a URL', () => {
  test('is downloaded from the origin of the provider without approval', async () => {
    const { startBatch, listImages } = await setUpGenerator({
      results: [{ type: 'url', url: '/files/32x16.png' }],
    });

    await startBatch();

    expect(await listImages()).toMatchObject([{ width: 32, height: 16 }]);
  });

  test('fails with image_download_failed for status 404', async () => {
    const { startBatch, getErrorCode } = await setUpGenerator({
      results: [{ type: 'url', url: '/expired.png' }],
    });

    await startBatch();

    expect(getErrorCode()).toBe('image_download_failed');
  });

  test('fails with provider_response_invalid for a protocol other than HTTP', async () => {
    const { startBatch, getErrorCode } = await setUpGenerator({
      results: [{ type: 'url', url: 'about:blank' }],
    });

    await startBatch();

    expect(getErrorCode()).toBe('provider_response_invalid');
  });

  test('is downloaded from another origin without the key', async () => {
    const { imageHost, startBatch } = await setUpImageHost('allow');

    await startBatch();

    expect(imageHost.getRequests('image_download')[0].headers).not.toHaveProperty('authorization');
  });

  test('needs one approval for all images and later batches', async () => {
    const { imageHost, requestedOrigins, startBatch } = await setUpImageHost('allow');

    await startBatch({ count: 2 });
    await startBatch();

    expect(requestedOrigins).toEqual([imageHost.origin]);
  });

  test('is not requested from a denied origin', async () => {
    const { imageHost, startBatch, getErrorCode } = await setUpImageHost('deny');

    await startBatch({ count: 2 });

    expect(getErrorCode()).toBe('image_origin_denied');
    expect(imageHost.requests).toEqual([]);
  });

  test('stops waiting for approval after stopAll', async () => {
    const { services, generator, startBatch, getErrorCode } = await setUpImageHost();
    void startBatch();
    await new Promise(resolve => services.imageOriginApprovals.subscribe(resolve));

    await generator.stopAll();

    expect(getErrorCode()).toBe('cancelled');
  });
});
