import { z } from 'zod';

import { hasErrorCode, toErrorInfo, type ErrorCode } from '../core';
import { restrictCapabilities, type ProviderAdapter } from './adapter';
import type { RemoteModel } from './chatProvider';
import type { ProviderClient } from './requests/providerClient';

/** How servers refuse a chat request without messages once they have accepted its key. */
const EXPECTED_KEY_CHECK_ERRORS: ErrorCode[] = [
  'request_rejected',
  'model_unknown',
  'provider_overloaded',
  'reply_failed',
];

/** Lists the models and proves the key, which a public model list does not. */
export async function fetchModels(
  client: ProviderClient,
  adapter: ProviderAdapter
): Promise<RemoteModel[]> {
  const models = await adapter.listModels(client).catch((error: unknown) => {
    if (hasErrorCode(error, 'endpoint_not_found') && adapter.buildKeyCheckBody) return null;
    throw error;
  });
  try {
    await checkKey(client, adapter, models?.find(model => model.caps.includes('chat'))?.remoteId);
  } catch (error) {
    // A server needs only one of the two endpoints: it can lack a list, or serve no chat.
    const hasOnlyModelList = models !== null && hasErrorCode(error, 'endpoint_not_found');
    const isExpected = EXPECTED_KEY_CHECK_ERRORS.includes(toErrorInfo(error).code);
    if (!hasOnlyModelList && !isExpected) throw error;
  }
  return (models ?? []).map(model => restrictCapabilities(model, adapter));
}

async function checkKey(client: ProviderClient, adapter: ProviderAdapter, remoteId?: string) {
  const body = adapter.buildKeyCheckBody?.(remoteId);
  if (!body) return;
  const path = adapter.chat.getPath(remoteId ?? '');
  await client.requestJson({ path, purpose: 'key_check', body }, z.unknown());
}
