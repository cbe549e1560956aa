import { AppError, getErrorMessage, throwIfCancelled } from '../core';
import type { HttpHeaders, HttpResponseType, ResponseHead, TransportResponse } from '../platform';
import { diagnoseConnectionError } from './diagnoseConnectionError';
import { countUtf8Bytes } from './transport/countUtf8Bytes';
import type { HttpClientOptions, HttpRequest, StreamListeners } from './types';
import { getHost, getOrigin } from './url';
import { startWatchdog } from './watchdog';

export interface ExchangeDependencies extends HttpClientOptions {
  redactSecrets: (text: string) => string;
}

export interface ExchangeRequest extends HttpRequest, Partial<StreamListeners> {
  headers: HttpHeaders;
  responseType: HttpResponseType;
}

/** Sends one request within the client's limits and logs it. It does not follow a redirect. */
export async function sendExchange(
  dependencies: ExchangeDependencies,
  request: ExchangeRequest
): Promise<TransportResponse> {
  const { transport, networkStatus, origin, redactSecrets, onRequestFinished } = dependencies;
  const { url, method, headers, responseType, purpose } = request;
  throwIfCancelled(request.signal);

  const body = request.json === undefined ? undefined : JSON.stringify(request.json);
  const createdAt = Date.now();
  const controller = new AbortController();
  const watchdog = startWatchdog(request, networkStatus, abortExchange);
  const state: { head?: ResponseHead; byteCount: number; error?: unknown } = { byteCount: 0 };

  /** Without `error`, the exchange ends successfully. */
  function abortExchange(error?: unknown) {
    if (controller.signal.aborted) return;
    state.error = error;
    controller.abort();
  }

  /** Silences `listener` after an abort, and aborts with any error that it throws. */
  function guardListener<Value>(listener: (value: Value) => void) {
    return (value: Value) => {
      try {
        if (!controller.signal.aborted) listener(value);
      } catch (error) {
        abortExchange(error);
      }
    };
  }

  function acceptHead(head: ResponseHead) {
    state.head = head;
    assertNotRedirected(origin, head);
  }

  async function createConnectionError(cause: unknown) {
    const message = getErrorMessage(cause);
    const hasResponseStarted = state.head !== undefined || state.byteCount > 0;
    const isOffline = await networkStatus.isOffline();
    const code = diagnoseConnectionError({ url, message, hasResponseStarted, isOffline });
    return new AppError(code, redactSecrets(message), { host: getHost(url) });
  }

  try {
    const response = await transport
      .sendRequest({
        url,
        method,
        headers,
        body,
        responseType,
        signal: controller.signal,
        onHead: guardListener(head => {
          acceptHead(head);
          request.onHead?.(head);
        }),
        onProgress: guardListener(byteCount => {
          if (byteCount <= state.byteCount) return;
          state.byteCount = byteCount;
          watchdog.recordProgress(byteCount);
        }),
        onEvent: guardListener(event => request.onEvent?.(event, () => abortExchange())),
      })
      .catch(async (cause: unknown) => {
        if (!controller.signal.aborted) throw await createConnectionError(cause);
        if (!state.head) throw state.error;
        // The listener has closed the stream, unless `state.error` is set.
        return { ...state.head, body: '' };
      });
    if (state.error !== undefined) throw state.error as Error;
    acceptHead(response);
    return response;
  } finally {
    watchdog.stopWatching();
    const entry = {
      origin,
      purpose,
      status: state.head?.status ?? null,
      byteCount: countUtf8Bytes(body ?? '') + state.byteCount,
      durationMs: Date.now() - createdAt,
      createdAt,
    };
    onRequestFinished(entry);
    // When iOS has followed a redirect, a second origin was contacted.
    const responseOrigin = getOrigin(state.head?.url ?? url);
    if (responseOrigin !== origin) onRequestFinished({ ...entry, origin: responseOrigin });
  }
}

/** iOS follows a redirect before the app can refuse it, so this can only detect one. */
function assertNotRedirected(origin: string, head: ResponseHead): void {
  const target = getOrigin(head.url);
  if (target === origin) return;
  throw new AppError('redirect_followed', `the OS followed a redirect to ${target}`, {
    host: getHost(origin),
    target,
  });
}
