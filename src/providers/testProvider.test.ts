import { createTestServices } from '../../test/support/createTestServices';
import { startTestProvider } from '../../test/support/seedProvider';
import type { ProviderForm } from './forms/providerForm';
import type { PresetId } from './presets';
import { listProviders } from './storage/providerRows';
import { saveProvider } from './storage/providerStorage';
import { testProvider } from './testProvider';

async function createUntestedProvider(presetId: PresetId, fields: Partial<ProviderForm> = {}) {
  const services = await createTestServices();
  const server = await startTestProvider();
  const form = {
    name: 'Work',
    baseUrl: server.baseUrls[presetId],
    apiKey: server.apiKey,
    headers: [],
    ...fields,
  };
  const provider = await saveProvider(services, { presetId }, form);
  return {
    server,
    runTest: (signal?: AbortSignal) => testProvider(services, provider.id, signal),
    saveAgain: () => saveProvider(services, { providerId: provider.id }, form),
    getSummary: async () => (await listProviders(services.database))[0],
  };
}

test('stores the models and the status ok', async () => {
  const { runTest, getSummary } = await createUntestedProvider('custom');

  expect((await runTest()).modelCount).toBe(5);
  expect(await getSummary()).toMatchObject({ status: 'ok', modelCount: 5 });
});

test.each([
  ['custom', 'answers 401'],
  ['gemini', 'answers 400'],
  ['hugging_face', 'is public'],
  ['llama_cpp', 'is public'],
] as const)('rejects a wrong key on %s, whose list %s', async (presetId, _description) => {
  const { runTest, getSummary } = await createUntestedProvider(presetId, { apiKey: 'wrong-key' });

  await expect(runTest()).rejects.toMatchObject({ code: 'key_rejected' });
  expect(await getSummary()).toMatchObject({ status: 'error', modelCount: 0 });
});

test.each([
  ['custom', { model: 'demo-chat' }],
  ['lm_studio', {}],
  ['ollama', {}],
] as const)('checks the key of %s with the body %j', async (presetId, body) => {
  const { server, runTest } = await createUntestedProvider(presetId);

  await runTest();

  expect(server.getRequests('key_check').map(request => request.body)).toEqual([body]);
});

test.each([402, 404, 500])(
  'succeeds when the key check is answered with status %i',
  async status => {
    const { server, runTest } = await createUntestedProvider('custom');
    server.queueError({ type: 'key_check', status });

    expect((await runTest()).modelCount).toBe(5);
  }
);

test('succeeds with no models on a server that has chat but no list', async () => {
  const { server, runTest } = await createUntestedProvider('custom');
  server.queueError({ type: 'models', status: 404 });

  expect((await runTest()).modelCount).toBe(0);
});

test('stores the error of a base URL that has neither endpoint', async () => {
  const { server, runTest, getSummary } = await createUntestedProvider('custom');
  server.queueError({ status: 404, count: 2 });

  await expect(runTest()).rejects.toThrow('Not Found');

  expect(await getSummary()).toMatchObject({
    status: 'error',
    lastError: { code: 'endpoint_not_found' },
  });
});

test('keeps the status when the test is cancelled', async () => {
  const { server, runTest, getSummary } = await createUntestedProvider('custom');
  const controller = new AbortController();
  server.holdRequest('key_check');
  void server.waitForRequest('key_check').then(() => controller.abort());

  await expect(runTest(controller.signal)).rejects.toMatchObject({ code: 'cancelled' });

  expect((await getSummary())?.status).toBe('untested');
});

test('stores its result although the unchanged form was saved while it ran', async () => {
  const { server, runTest, saveAgain, getSummary } = await createUntestedProvider('custom');
  const releaseRequest = server.holdRequest('models');
  void server.waitForRequest('models').then(saveAgain).then(releaseRequest);

  await runTest();

  expect((await getSummary())?.status).toBe('ok');
});
