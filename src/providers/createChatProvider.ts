import { AppError, toErrorInfo } from '../core';
import { getHost, type HttpClient } from '../http';
import type { ProviderAdapter } from './adapter';
import type { CallOptions, ChatProvider } from './chatProvider';
import { fetchModels } from './fetchModels';
import { buildChatBody } from './requests/chatBody';
import { createProviderClient, type ProviderClient } from './requests/providerClient';
import {
  sendWithAdjustments,
  type AdjustmentStore,
  type RequestType,
} from './requests/sendWithAdjustments';
import { streamReply } from './stream/streamReply';

const MAX_ERROR_DETAIL_LENGTH = 2000;

export interface ChatProviderOptions {
  adapter: ProviderAdapter;
  httpClient: HttpClient;
  baseUrl: string;
  getAdjustmentStore: (modelId: string, requestType: RequestType) => AdjustmentStore;
  /** Receives `null` after a successful call. */
  onCallFinished: (error: AppError | null) => Promise<void>;
}

export function createChatProvider(options: ChatProviderOptions): ChatProvider {
  const { adapter, httpClient, baseUrl, getAdjustmentStore, onCallFinished } = options;

  /** Redacts the secrets from every error of this provider, and adds the host. */
  async function runCall<Result>(
    { signal }: CallOptions,
    call: (client: ProviderClient) => Promise<Result>
  ): Promise<Result> {
    try {
      const result = await call(createProviderClient(httpClient, baseUrl, signal));
      await onCallFinished(null);
      return result;
    } catch (error) {
      const { code, detail, values } = toErrorInfo(error);
      const safeDetail = httpClient.redactSecrets(detail).slice(0, MAX_ERROR_DETAIL_LENGTH);
      const safeError = new AppError(code, safeDetail, { host: getHost(baseUrl), ...values });
      await onCallFinished(safeError);
      throw safeError;
    }
  }

  return {
    listModels: (callOptions = {}) => runCall(callOptions, client => fetchModels(client, adapter)),

    streamChat: (request, { signal, onEvent }) =>
      runCall({ signal }, async client => {
        const { model, tools } = request;
        const protocol = adapter.chat;
        const finishEvent = await sendWithAdjustments({
          optionalFields: protocol.buildOptionalFields(request),
          store: getAdjustmentStore(model.id, tools.length > 0 ? 'chat_with_tools' : 'chat'),
          sendRequest: fields => {
            const body = buildChatBody(protocol, request, fields);
            return streamReply(client, { protocol, model, body, onEvent });
          },
          onValueRejected: parameter => onEvent({ type: 'parameter_rejected', parameter }),
        });
        onEvent(finishEvent);
      }),

    createEmbeddings: (request, callOptions = {}) =>
      runCall(callOptions, async client => {
        if (!adapter.createEmbeddings) {
          throw new AppError('embeddings_unsupported', 'provider has no embeddings endpoint');
        }
        const result = await adapter.createEmbeddings(client, request);
        if (result.vectors.length === request.texts.length) return result;
        throw new AppError(
          'provider_response_invalid',
          `vectors.length is ${result.vectors.length}, expected ${request.texts.length}`
        );
      }),

    generateImages: (request, callOptions = {}) =>
      runCall(callOptions, client => {
        const protocol = adapter.images;
        if (!protocol) {
          throw new AppError('image_generation_unsupported', 'provider has no image endpoint');
        }
        return sendWithAdjustments({
          optionalFields: protocol.buildOptionalFields(request),
          store: getAdjustmentStore(request.model.id, 'image'),
          sendRequest: fields => protocol.generateImages(client, request, fields),
        });
      }),
  };
}
