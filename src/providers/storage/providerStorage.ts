import { createId, type NotifyDataChanged, type Provider, type ProviderHeader } from '../../core';
import type { Database } from '../../database';
import { removeUrlSecrets, replaceSecrets, type StoreSecret } from '../../http';
import type { Keystore } from '../../platform';
import type { ProviderForm } from '../forms/providerForm';
import { getPreset } from '../presets';
import { providerTable } from './providerRows';

export interface ProviderStorageDependencies {
  database: Database;
  keystore: Keystore;
  notifyDataChanged: NotifyDataChanged;
}

/** A stored provider, or the preset of a new one. */
export type ProviderTarget = { providerId: string } | { presetId: string };

/** Returns the editor's values. A secret that the keystore lacks is left empty. */
export async function loadProviderForm(
  { database, keystore }: Omit<ProviderStorageDependencies, 'notifyDataChanged'>,
  providerId: string
): Promise<ProviderForm> {
  const provider = await providerTable.get(database, providerId);
  return resolveSecrets(provider, async alias => (await keystore.getSecret(alias)) ?? '');
}

export async function resolveSecrets(
  provider: Provider,
  readSecret: (alias: string) => Promise<string>
): Promise<ProviderForm> {
  const { name, baseUrl, urlRef, keyRef } = provider;
  const headers: ProviderForm['headers'] = [];
  for (const header of provider.headers) {
    headers.push({ name: header.name, value: await readSecret(header.valueRef) });
  }
  return {
    name,
    baseUrl: (urlRef && (await readSecret(urlRef))) || baseUrl,
    apiKey: keyRef ? await readSecret(keyRef) : '',
    headers,
  };
}

/** Saves a validated `form`. It sends no request. */
export async function saveProvider(
  dependencies: ProviderStorageDependencies,
  target: ProviderTarget,
  form: ProviderForm
): Promise<Provider> {
  const provider =
    'providerId' in target
      ? await updateProvider(dependencies, target.providerId, form)
      : await createProvider(dependencies, target.presetId, form);
  dependencies.notifyDataChanged(['Provider']);
  return provider;
}

/** Also deletes the provider's models and secrets. It sends no request. */
export async function deleteProvider(
  { database, keystore, notifyDataChanged }: ProviderStorageDependencies,
  providerId: string
): Promise<void> {
  const aliases = listSecretAliases(await providerTable.get(database, providerId));
  await replaceSecrets(keystore, aliases, () => providerTable.delete(database, providerId));
  notifyDataChanged(['Provider', 'Model', 'KnowledgeBase']);
}

function createProvider(
  { database, keystore }: ProviderStorageDependencies,
  presetId: string,
  form: ProviderForm
): Promise<Provider> {
  const { kind, runnerType } = getPreset(presetId);
  return replaceSecrets(keystore, [], async storeSecret => {
    const provider: Provider = {
      id: createId(),
      kind,
      runnerType,
      status: 'untested',
      lastError: null,
      createdAt: Date.now(),
      ...(await storeForm(form, storeSecret)),
    };
    await providerTable.insert(database, provider);
    return provider;
  });
}

async function updateProvider(
  dependencies: ProviderStorageDependencies,
  providerId: string,
  form: ProviderForm
): Promise<Provider> {
  const { database, keystore } = dependencies;
  const savedProvider = await providerTable.get(database, providerId);
  const savedForm = await loadProviderForm(dependencies, providerId);
  const keepsStatus =
    serializeConnection(form) === serializeConnection(savedForm) &&
    savedProvider.lastError?.code !== 'key_missing';
  // A write changes `updatedAt`, which would discard the result of a test that is still running.
  if (keepsStatus && form.name === savedForm.name) return savedProvider;

  return replaceSecrets(keystore, listSecretAliases(savedProvider), async storeSecret => {
    const provider: Provider = {
      ...savedProvider,
      ...(await storeForm(form, storeSecret)),
      ...(!keepsStatus && { status: 'untested', lastError: null }),
    };
    await providerTable.update(database, providerId, provider);
    return provider;
  });
}

/** Stores the secrets of `form` and returns the columns that refer to them. */
async function storeForm(form: ProviderForm, storeSecret: StoreSecret) {
  const baseUrl = removeUrlSecrets(form.baseUrl);
  const headers: ProviderHeader[] = [];
  for (const { name, value } of form.headers) {
    headers.push({ name, valueRef: await storeSecret(value) });
  }
  return {
    name: form.name,
    baseUrl,
    urlRef: baseUrl === form.baseUrl ? null : await storeSecret(form.baseUrl),
    keyRef: form.apiKey ? await storeSecret(form.apiKey) : null,
    headers,
    updatedAt: Date.now(),
  };
}

function serializeConnection({ baseUrl, apiKey, headers }: ProviderForm): string {
  return JSON.stringify([baseUrl, apiKey, headers]);
}

function listSecretAliases({ urlRef, keyRef, headers }: Provider): (string | null)[] {
  return [urlRef, keyRef, ...headers.map(header => header.valueRef)];
}
