import { startFakeProvider, type FakeProvider } from '../../dev/fakeProvider';
import { deriveId } from '../../src/core';
import { getModel, getProvider, saveProvider, type PresetId } from '../../src/providers';
import { saveProviderStatus } from '../../src/providers/storage/providerRows';
import type { ProviderStorageDependencies } from '../../src/providers/storage/providerStorage';
import { saveListedModels } from '../../src/providers/storage/saveListedModels';
import { registerCleanup } from './cleanup';

interface SeedOptions {
  server?: FakeProvider;
  presetId?: PresetId;
  name?: string;
}

export type SeededProvider = Awaited<ReturnType<typeof seedProvider>>;

/** Starts a fake provider that is closed after the test. */
export async function startTestProvider(): Promise<FakeProvider> {
  const server = await startFakeProvider();
  registerCleanup(server.close);
  return server;
}

/** Stores a tested provider with all the models of a fake provider. It sends no request. */
export async function seedProvider(
  services: ProviderStorageDependencies,
  options: SeedOptions = {}
) {
  const { presetId = 'custom', name = 'Demo provider' } = options;
  const server = options.server ?? (await startTestProvider());
  const { database } = services;
  const form = { name, baseUrl: server.baseUrls[presetId], apiKey: server.apiKey, headers: [] };
  const provider = await saveProvider(services, { presetId }, form);
  await saveListedModels(database, provider.id, server.settings.models);
  await saveProviderStatus(database, provider, null);
  services.notifyDataChanged(['Provider', 'Model']);

  const getSeededModel = (remoteId: string) => getModel(database, deriveId(provider.id, remoteId));
  return {
    server,
    provider: await getProvider(database, provider.id),
    chatModel: await getSeededModel('demo-chat'),
    reasoningModel: await getSeededModel('demo-reasoner'),
    imageModel: await getSeededModel('demo-image'),
    embeddingModel: await getSeededModel('demo-embedding'),
    largeEmbeddingModel: await getSeededModel('demo-embedding-large'),
  };
}
