import { openTestProvider } from '../../test/support/openTestProvider';
import { openProvider } from './openProvider';
import { getProvider } from './storage/providerRows';
import { loadProviderForm, saveProvider } from './storage/providerStorage';

test('marks the provider as error when a call rejects its key', async () => {
  const {
    services,
    server,
    provider,
    chatProvider,
    embeddingModel: model,
  } = await openTestProvider();
  server.queueError({ status: 403 });

  await expect(
    chatProvider.createEmbeddings({ model, texts: ['a'], purpose: 'query' })
  ).rejects.toThrow('Forbidden');

  expect(await getProvider(services.database, provider.id)).toMatchObject({
    status: 'error',
    lastError: { code: 'key_rejected', values: { status: 403, host: new URL(server.origin).host } },
  });
});

test('marks the provider as ok again after a success', async () => {
  const { services, server, provider, sendChat } = await openTestProvider();
  server.queueError({ status: 401 });
  await expect(sendChat()).rejects.toThrow('Unauthorized');

  await sendChat();

  expect(await getProvider(services.database, provider.id)).toMatchObject({
    status: 'ok',
    lastError: null,
  });
});

test('keeps the status after a rate limit', async () => {
  const { services, server, provider, sendChat } = await openTestProvider();
  server.queueError({ status: 429 });

  await expect(sendChat()).rejects.toMatchObject({ code: 'rate_limited' });

  expect((await getProvider(services.database, provider.id)).status).toBe('ok');
});

test('ignores the rejection of a key that has since been replaced', async () => {
  const { services, server, provider, sendChat } = await openTestProvider();
  const form = await loadProviderForm(services, provider.id);
  await saveProvider(services, { providerId: provider.id }, { ...form, apiKey: 'new-key' });
  server.queueError({ status: 401 });

  await expect(sendChat()).rejects.toThrow('Unauthorized');

  expect((await getProvider(services.database, provider.id)).status).toBe('untested');
});

test('reports and stores "Key missing" when the keystore lacks the key', async () => {
  const { services, provider } = await openTestProvider();
  await services.keystore.deleteSecret(provider.keyRef ?? '');

  await expect(openProvider(services, provider.id)).rejects.toMatchObject({ code: 'key_missing' });

  expect((await getProvider(services.database, provider.id)).lastError?.code).toBe('key_missing');
});

test('sends the extra headers and the query string of the base URL', async () => {
  const { services, server, provider } = await openTestProvider();
  await saveProvider(
    services,
    { providerId: provider.id },
    {
      name: 'Work',
      baseUrl: `${server.baseUrl}?version=2`,
      apiKey: server.apiKey,
      headers: [{ name: 'X-Team', value: 'blue' }],
    }
  );

  await (await openProvider(services, provider.id)).listModels();

  expect(server.requests[0]).toMatchObject({
    url: '/v1/models?version=2',
    headers: { 'x-team': 'blue' },
  });
});
