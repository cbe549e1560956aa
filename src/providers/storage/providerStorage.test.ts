import { createTestServices } from '../../../test/support/createTestServices';
import { seedProvider } from '../../../test/support/seedProvider';
import type { ProviderForm } from '../forms/providerForm';
import { listModels } from './modelRows';
import { deleteProvider, loadProviderForm, saveProvider } from './providerStorage';

const form: ProviderForm = {
  name: 'Work',
  baseUrl: 'https://example.com/v1?token=url-secret',
  apiKey: 'key-secret',
  headers: [{ name: 'X-Team', value: 'header-secret' }],
};

async function createSavedProvider() {
  const services = await createTestServices();
  const { id: providerId } = await saveProvider(services, { presetId: 'custom' }, form);
  return { services, providerId };
}

test('loads the form that was saved', async () => {
  const { services, providerId } = await createSavedProvider();

  expect(await loadProviderForm(services, providerId)).toEqual(form);
});

test('leaves the secrets that the keystore lacks empty', async () => {
  const { services, providerId } = await createSavedProvider();
  for (const alias of await services.keystore.listAliases())
    await services.keystore.deleteSecret(alias);

  expect(await loadProviderForm(services, providerId)).toEqual({
    name: 'Work',
    baseUrl: 'https://example.com/v1',
    apiKey: '',
    headers: [{ name: 'X-Team', value: '' }],
  });
});

test('deletes the secrets that an edit removes', async () => {
  const { services, providerId } = await createSavedProvider();

  await saveProvider(
    services,
    { providerId },
    { ...form, baseUrl: 'https://example.com', apiKey: '', headers: [] }
  );

  expect(await services.keystore.listAliases()).toEqual([]);
});

test.each([
  [{ name: 'Renamed' }, 'ok'],
  [{ apiKey: 'another-key' }, 'untested'],
])('the edit %j gives a tested provider the status %s', async (changes, status) => {
  const services = await createTestServices();
  const providerId = (await seedProvider(services)).provider.id;
  const savedForm = await loadProviderForm(services, providerId);

  const provider = await saveProvider(services, { providerId }, { ...savedForm, ...changes });

  expect(provider.status).toBe(status);
});

test('deleting a provider removes all its secrets', async () => {
  const { services, providerId } = await createSavedProvider();

  await deleteProvider(services, providerId);

  expect(await services.keystore.listAliases()).toEqual([]);
});

test('deleting a provider removes its models without a request', async () => {
  const services = await createTestServices();
  const { provider } = await seedProvider(services);

  await deleteProvider(services, provider.id);

  expect(await listModels(services.database)).toEqual([]);
  expect(services.platform.network.requests).toEqual([]);
});
