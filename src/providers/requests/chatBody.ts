import type { JsonObject } from '../../core';
import type { ChatProtocol } from '../adapter';
import type { ChatRequest, RequestMessage } from '../chatProvider';
import { mergeExtraBody } from './extraBody';

export function buildChatBody(
  protocol: ChatProtocol,
  request: ChatRequest,
  optionalFields = protocol.buildOptionalFields(request)
): JsonObject {
  const { model } = request;
  const messages = request.messages.map(message => removeForeignMetadata(message, model.id));
  const body = protocol.buildBody({ ...request, messages }, optionalFields);
  return mergeExtraBody(body, model.extraBody);
}

/** A model rejects the signatures of any other model. */
function removeForeignMetadata(message: RequestMessage, modelId: string): RequestMessage {
  const isForeign = message.role === 'assistant' && message.providerMetadata?.modelId !== modelId;
  return isForeign ? { ...message, providerMetadata: null } : message;
}
