import { createBearerHeaders, type ProviderAdapter } from '../adapter';
import { chatCompletionsProtocol } from './chatProtocol';
import { listModels } from './listModels';

/** The part of the convention that every service in this directory implements. */
export const baseAdapter: ProviderAdapter = {
  createAuthHeaders: createBearerHeaders,
  listModels,
  buildKeyCheckBody: remoteId => ({ model: remoteId }),
  chat: chatCompletionsProtocol,
};
