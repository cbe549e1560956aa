import { AppError, hasErrorCode, sleep, type JsonObject } from '../../core';
import { hasMediaType, isSuccessStatus, type StreamRequest, type StreamResponse } from '../../http';
import type { HttpHeaders } from '../../platform';
import {
  createPostFields,
  isResponseTo,
  parseMessages,
  type JsonRpcMessage,
  type JsonRpcRequest,
} from './jsonRpc';
import { createHttpRejection, readResult } from './rejection';
import type { McpEndpoint } from './types';

const ACCEPT_HEADER = { accept: 'application/json, text/event-stream' };
const DEFAULT_RETRY_MS = 1000;

export interface PostOptions {
  headers: HttpHeaders;
  signal: AbortSignal;
  /** Receives the requests and notifications that precede the response. */
  onMessage?: (message: JsonRpcMessage) => void;
  onSessionId?: (sessionId: string) => void;
}

export function isEventStream(response: StreamResponse): boolean {
  return response.isStreamed && hasMediaType(response, 'text/event-stream');
}

/** Sends a message that gets no JSON-RPC response in the HTTP response. */
export async function postMessage(
  endpoint: McpEndpoint,
  message: JsonRpcMessage,
  headers: HttpHeaders = {}
): Promise<void> {
  const response = await endpoint.httpClient.requestText({
    ...createPostFields(message),
    url: endpoint.url,
    headers: { ...ACCEPT_HEADER, ...headers },
    signal: endpoint.closeSignal,
  });
  if (!isSuccessStatus(response.status)) throw createHttpRejection(endpoint, response);
}

/**
 * Sends `request` over Streamable HTTP, exactly once. A stream that ends before the response is
 * resumed with GET if the server has numbered its events.
 */
export async function postRequest(
  endpoint: McpEndpoint,
  request: JsonRpcRequest,
  { headers, signal, onMessage, onSessionId }: PostOptions
): Promise<JsonObject> {
  const received: { response?: JsonRpcMessage; lastEventId?: string; retryMs?: number } = {};

  function receiveMessages(text: string) {
    for (const message of parseMessages(text)) {
      if (isResponseTo(request, message)) received.response = message;
      else onMessage?.(message);
    }
  }

  const post: StreamRequest = {
    ...createPostFields(request),
    url: endpoint.url,
    headers: { ...ACCEPT_HEADER, ...headers },
    signal,
    onHead: head => {
      const sessionId = head.headers['mcp-session-id'];
      if (sessionId) onSessionId?.(sessionId);
    },
    onEvent: (event, closeStream) => {
      received.lastEventId = event.lastEventId ?? received.lastEventId;
      received.retryMs = event.retryMs ?? received.retryMs;
      receiveMessages(event.data);
      if (received.response) closeStream();
    },
  };

  /** Resolves with `null` when the connection is lost but the stream can be resumed. */
  async function readStream(streamRequest: StreamRequest) {
    try {
      return await endpoint.httpClient.streamEvents(streamRequest);
    } catch (error) {
      if (hasErrorCode(error, 'connection_lost') && received.lastEventId) return null;
      throw error;
    }
  }

  const postResponse = await readStream(post);
  if (postResponse && !isEventStream(postResponse)) {
    if (isSuccessStatus(postResponse.status)) receiveMessages(postResponse.text);
    if (!received.response) throw createHttpRejection(endpoint, postResponse);
  }

  while (!received.response && received.lastEventId) {
    await sleep(received.retryMs ?? DEFAULT_RETRY_MS, signal);
    const getResponse = await readStream({
      ...post,
      method: 'GET',
      json: undefined,
      headers: { ...headers, 'last-event-id': received.lastEventId },
    });
    // This is not reported as a rejection, because the server has accepted the request itself.
    if (getResponse && !isEventStream(getResponse)) break;
  }

  if (!received.response) {
    throw new AppError('connection_lost', `the stream ended before the ${request.method} response`);
  }
  return readResult(endpoint, received.response);
}
