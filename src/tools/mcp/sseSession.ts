import { AppError, createCancellablePromise, createEmitter, throwIfCancelled } from '../../core';
import { isEventStream, postMessage } from './httpMessages';
import {
  createRequest,
  isResponseTo,
  parseMessages,
  type JsonRpcMessage,
  type JsonRpcRequest,
} from './jsonRpc';
import {
  createCancelledNotification,
  createInitializeRequest,
  createResponse,
  createTrackedRequest,
  ignoreFailure,
  INITIALIZED_NOTIFICATION,
  readNegotiatedVersion,
  reportProgress,
} from './protocol';
import {
  createHttpRejection,
  isUnknownSessionRejection,
  readResult,
  SessionExpiredError,
} from './rejection';
import type { McpEndpoint, McpSession, RequestOptions } from './types';
import { withAbortListener } from './withAbortListener';

type MessageStream = ReturnType<typeof openMessageStream>;

/** The HTTP+SSE transport of 2024: messages are posted, and all answers arrive on one GET stream. */
export async function openSseSession(
  endpoint: McpEndpoint,
  signal: AbortSignal
): Promise<McpSession> {
  throwIfCancelled(signal);
  const stream = openMessageStream(endpoint);
  try {
    return await withAbortListener(signal, stream.close, () =>
      initializeSession(endpoint, stream, signal)
    );
  } catch (error) {
    stream.close();
    throw error;
  }
}

function openMessageStream(endpoint: McpEndpoint) {
  const controller = new AbortController();
  const close = () => controller.abort();
  const messages = createEmitter<JsonRpcMessage>();
  const postPaths = createEmitter<string>();

  async function readUntilEnd(): Promise<never> {
    const response = await endpoint.httpClient.streamEvents({
      url: endpoint.url,
      method: 'GET',
      purpose: 'tool_connection',
      signal: controller.signal,
      onEvent: ({ type, data }) => {
        if (type === 'endpoint') postPaths.emit(data);
        else parseMessages(data).forEach(messages.emit);
      },
    });
    if (!isEventStream(response)) throw createHttpRejection(endpoint, response);
    throw new AppError('connection_lost', 'the event stream has ended');
  }

  /** Rejects when the stream ends, which it never does successfully. */
  const failure = withAbortListener(endpoint.closeSignal, close, readUntilEnd).finally(close);
  const postPath = Promise.race([new Promise<string>(postPaths.subscribe), failure]);
  return { messages, postPath, failure, close, isClosed: () => controller.signal.aborted };
}

async function initializeSession(
  streamEndpoint: McpEndpoint,
  stream: MessageStream,
  signal: AbortSignal
): Promise<McpSession> {
  // The HTTP client refuses this URL if the server has named another origin.
  const url = new URL(await stream.postPath, streamEndpoint.url).href;
  const endpoint = { ...streamEndpoint, url };
  stream.messages.subscribe(message => {
    const response = createResponse(message);
    if (response) ignoreFailure(postMessage(endpoint, response));
  });

  const result = await exchangeMessages(endpoint, stream, createInitializeRequest(), { signal });
  const protocolVersion = readNegotiatedVersion(result);
  await postMessage(endpoint, INITIALIZED_NOTIFICATION);

  return {
    protocolVersion,
    sessionId: null,
    endSession: stream.close,
    async sendRequest(method, params, options) {
      if (stream.isClosed()) throw new SessionExpiredError();
      // Its response restarts the idle timeout of the stream, which could otherwise end mid-call.
      ignoreFailure(postMessage(endpoint, createRequest('ping', {})));
      const request = createTrackedRequest(method, params, options);
      try {
        return await exchangeMessages(endpoint, stream, request, options);
      } catch (error) {
        if (options.signal.aborted) {
          ignoreFailure(postMessage(endpoint, createCancelledNotification(request)));
        }
        throw isUnknownSessionRejection(error) ? new SessionExpiredError() : error;
      }
    },
  };
}

async function exchangeMessages(
  endpoint: McpEndpoint,
  stream: MessageStream,
  request: JsonRpcRequest,
  options: RequestOptions
) {
  let unsubscribe = () => {};
  const response = createCancellablePromise<JsonRpcMessage>(options.signal, (resolve, reject) => {
    unsubscribe = stream.messages.subscribe(message => {
      if (isResponseTo(request, message)) resolve(message);
      else reportProgress(request, message, options);
    });
    stream.failure.catch(reject);
    postMessage(endpoint, request).catch(reject);
  });
  return readResult(endpoint, await response.finally(unsubscribe));
}
