import type { JsonObject, Model, ModelCapability } from '../core';
import { listCapabilities } from './adapter';
import type { ChatRequest } from './chatProvider';
import { getAdapter } from './getAdapter';
import type { ProviderType } from './presets';
import { buildChatBody } from './requests/chatBody';

/** Returns the capability flags that a model of `provider` can have. */
export function getSupportedCapabilities(provider: ProviderType): ModelCapability[] {
  return listCapabilities(getAdapter(provider));
}

export function canCombineSearchWithTools(
  provider: ProviderType,
  model: Pick<Model, 'remoteId'>
): boolean {
  return getAdapter(provider).search?.canCombineWithTools(model.remoteId) ?? false;
}

/** Returns the body for `request`, before any field that the provider rejected is adjusted. */
export function buildChatRequestBody(provider: ProviderType, request: ChatRequest): JsonObject {
  return buildChatBody(getAdapter(provider).chat, request);
}
