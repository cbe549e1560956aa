import { z } from 'zod';

import { hasErrorCode, toErrorInfo, type ErrorCode } from '../core';
import { restrictCapabilities, type ProviderAdapter } from './adapter';
import type { RemoteModel } from './chatProvider';
import type { ProviderClient } from './requests/providerClient';

/** Servers refuse a chat request without messages in many ways. Only these fail the key check. */
const KEY_CHECK_FAILURES: ErrorCode[] = [
  'key_rejected',
  'cancelled',
  'redirect_refused',
  'redirect_followed',
];

/** Lists the models and proves the key, which a public model list does not. */
export async function fetchModels(
  client: ProviderClient,
  adapter: ProviderAdapter
): Promise<RemoteModel[]> {
  let models: RemoteModel[];
  try {
    models = await adapter.listModels(client);
  } catch (error) {
    if (!hasErrorCode(error, 'endpoint_not_found')) throw error;
    // A server that has a chat endpoint but no list works with models that are added by id.
    const hasChatEndpoint = (await checkKey(client, adapter)) === 'request_rejected';
    if (hasChatEndpoint) return [];
    throw error;
  }
  await checkKey(client, adapter, models.find(model => model.caps.includes('chat'))?.remoteId);
  return models.map(model => restrictCapabilities(model, adapter));
}

/** Returns the error code with which the server refused the request, if it did. */
async function checkKey(
  client: ProviderClient,
  adapter: ProviderAdapter,
  remoteId?: string
): Promise<ErrorCode | null> {
  const body = adapter.buildKeyCheckBody?.(remoteId);
  if (!body) return null;
  try {
    const path = adapter.chat.getPath(remoteId ?? '');
    await client.requestJson({ path, purpose: 'key_check', body }, z.unknown());
    return null;
  } catch (error) {
    const { code } = toErrorInfo(error);
    if (KEY_CHECK_FAILURES.includes(code)) throw error;
    return code;
  }
}
