import { createId, type NotifyDataChanged, type ToolServer } from '../core';
import type { Database } from '../database';
import { replaceSecrets, type StoreSecret } from '../http';
import type { Keystore } from '../platform';
import { getPublicUrl } from './serverSecrets';
import { clearAutoApprove } from './storedTools';
import { toolServersTable } from './tables';
import type { ToolConnections } from './toolConnections';
import { emptyToolServerForm, type ToolServerForm } from './toolServerForm';

interface EditDependencies {
  database: Database;
  keystore: Keystore;
  notifyDataChanged: NotifyDataChanged;
  toolConnections: ToolConnections;
}

/** A secret that the keystore lacks gives an empty auth value, or the public part of the URL. */
export async function loadToolServerForm(
  { database, keystore }: EditDependencies,
  serverId: string
): Promise<ToolServerForm> {
  const server = await toolServersTable.get(database, serverId);
  const findSecret = async (alias: string | null) => (alias ? keystore.getSecret(alias) : null);
  return {
    name: server.name,
    url: (await findSecret(server.urlRef)) ?? server.url,
    authHeaderName: server.authHeaderName ?? emptyToolServerForm.authHeaderName,
    authValue: (await findSecret(server.authRef)) ?? '',
    enabled: server.enabled,
  };
}

export async function createToolServer(
  { database, keystore, notifyDataChanged }: EditDependencies,
  form: ToolServerForm
): Promise<string> {
  const id = createId();
  await replaceSecrets(keystore, [], async storeSecret =>
    toolServersTable.insert(database, await buildUntestedServer(id, form, storeSecret))
  );
  notifyDataChanged(['ToolServer']);
  return id;
}

/** A new URL or auth header makes the server untested. A new URL also clears every auto-approve. */
export async function updateToolServer(
  dependencies: EditDependencies,
  serverId: string,
  form: ToolServerForm
): Promise<void> {
  const { database, keystore, notifyDataChanged, toolConnections } = dependencies;
  const server = await toolServersTable.get(database, serverId);
  const savedForm = await loadToolServerForm(dependencies, serverId);
  const keepsEndpoint =
    hasSameEndpoint(savedForm, form) && server.lastError?.code !== 'key_missing';
  if (!keepsEndpoint || !form.enabled) await toolConnections.disconnectServer(serverId);

  if (keepsEndpoint) {
    const { name, enabled } = form;
    await toolServersTable.update(database, serverId, { name, enabled, updatedAt: Date.now() });
  } else {
    await replaceSecrets(keystore, [server.urlRef, server.authRef], async storeSecret => {
      const changes = await buildUntestedServer(serverId, form, storeSecret);
      await database.runTransaction(async transaction => {
        await toolServersTable.update(transaction, serverId, changes);
        if (form.url !== savedForm.url) await clearAutoApprove(transaction, serverId);
      });
    });
  }
  notifyDataChanged(['ToolServer']);
}

/** Deletes the server with its tools and secrets, without a request. */
export async function deleteToolServer(
  { database, keystore, notifyDataChanged, toolConnections }: EditDependencies,
  serverId: string
): Promise<void> {
  const { urlRef, authRef } = await toolServersTable.get(database, serverId);
  await toolConnections.disconnectServer(serverId);
  await replaceSecrets(keystore, [urlRef, authRef], () =>
    toolServersTable.delete(database, serverId)
  );
  notifyDataChanged(['ToolServer']);
}

function hasSameEndpoint(first: ToolServerForm, second: ToolServerForm): boolean {
  const fields = ['url', 'authHeaderName', 'authValue'] as const;
  return fields.every(field => first[field] === second[field]);
}

async function buildUntestedServer(
  id: string,
  { name, url, authHeaderName, authValue, enabled }: ToolServerForm,
  storeSecret: StoreSecret
): Promise<ToolServer> {
  const publicUrl = getPublicUrl(url);
  return {
    id,
    name,
    url: publicUrl,
    urlRef: url === publicUrl ? null : await storeSecret(url),
    authHeaderName: authValue ? authHeaderName : null,
    authRef: authValue ? await storeSecret(authValue) : null,
    enabled,
    status: 'untested',
    lastError: null,
    protocolVersion: null,
    sessionId: null,
    updatedAt: Date.now(),
  };
}
