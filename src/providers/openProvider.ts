import { hasErrorCode, toErrorInfo, type Provider } from '../core';
import { getOrigin, listUrlSecrets, requireSecret, type CreateHttpClient } from '../http';
import type { ChatProvider } from './chatProvider';
import { createChatProvider } from './createChatProvider';
import { getAdapter } from './getAdapter';
import { createAdjustmentStore } from './storage/adjustmentStore';
import { getProvider, saveProviderStatus } from './storage/providerRows';
import { resolveSecrets, type ProviderStorageDependencies } from './storage/providerStorage';

export interface ProviderDependencies extends ProviderStorageDependencies {
  createHttpClient: CreateHttpClient;
}

/** A missing or rejected key gives the provider the status `error`, and a successful call `ok`. */
export async function openProvider(
  dependencies: ProviderDependencies,
  providerId: string
): Promise<ChatProvider> {
  const { database, createHttpClient } = dependencies;
  const provider = await getProvider(database, providerId);
  const adapter = getAdapter(provider);
  const { baseUrl, apiKey, headers } = await requireSecrets(dependencies, provider);

  return createChatProvider({
    adapter,
    baseUrl,
    httpClient: createHttpClient({
      origin: getOrigin(provider.baseUrl),
      headers: {
        ...(apiKey ? adapter.createAuthHeaders(apiKey) : {}),
        ...Object.fromEntries(headers.map(({ name, value }) => [name, value])),
      },
      secrets: listUrlSecrets(baseUrl),
    }),
    getAdjustmentStore: (modelId, requestType) =>
      createAdjustmentStore(database, modelId, requestType),
    async onCallFinished(error) {
      if (!error || error.code === 'key_rejected')
        await reportStatus(dependencies, provider, error);
    },
  });
}

/** `error` is `null` after a success. */
export async function reportStatus(
  { database, notifyDataChanged }: ProviderDependencies,
  provider: Provider,
  error: unknown
): Promise<void> {
  const hasChanged = await saveProviderStatus(
    database,
    provider,
    error ? toErrorInfo(error) : null
  );
  if (hasChanged) notifyDataChanged(['Provider']);
}

async function requireSecrets(dependencies: ProviderDependencies, provider: Provider) {
  try {
    return await resolveSecrets(provider, alias => requireSecret(dependencies.keystore, alias));
  } catch (error) {
    if (hasErrorCode(error, 'key_missing')) await reportStatus(dependencies, provider, error);
    throw error;
  }
}
