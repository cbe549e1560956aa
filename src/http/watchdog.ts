import { AppError, BYTES_PER_MEGABYTE, createCancellationError } from '../core';
import type { NetworkStatus } from '../platform';
import type { HttpRequest } from './types';
import { classifyHost, getHost } from './url';

const FIRST_BYTE_TIMEOUT_MS = 300_000;
/** Any data restarts it, including a keep-alive comment. */
const IDLE_TIMEOUT_MS = 120_000;
const MAX_RESPONSE_MEGABYTES = 64;

export interface Watchdog {
  /** Takes the size of the response body so far. */
  recordProgress: (byteCount: number) => void;
  stopWatching: () => void;
}

/** Calls `onFailure` when the request is cancelled, times out, grows too large or goes offline. */
export function startWatchdog(
  request: HttpRequest,
  networkStatus: NetworkStatus,
  onFailure: (error: AppError) => void
): Watchdog {
  const { firstByteTimeoutMs = FIRST_BYTE_TIMEOUT_MS } = request;
  const host = getHost(request.url);

  function startTimer(timeoutMs: number) {
    return setTimeout(() => {
      const values = { host, seconds: Math.round(timeoutMs / 1000) };
      onFailure(new AppError('request_timeout', `received no data for ${timeoutMs} ms`, values));
    }, timeoutMs);
  }

  let timer = startTimer(firstByteTimeoutMs);
  const handleAbort = () => onFailure(createCancellationError());
  request.signal?.addEventListener('abort', handleAbort);
  // A socket can stay open for minutes after the network has gone.
  const unsubscribeFromOffline = networkStatus.onOffline(() => {
    if (classifyHost(request.url) === 'loopback') return;
    onFailure(new AppError('connection_lost', 'the device went offline'));
  });

  return {
    recordProgress: byteCount => {
      clearTimeout(timer);
      timer = startTimer(IDLE_TIMEOUT_MS);
      if (byteCount > MAX_RESPONSE_MEGABYTES * BYTES_PER_MEGABYTE) {
        const values = { host, megabytes: MAX_RESPONSE_MEGABYTES };
        onFailure(new AppError('response_too_large', `byteCount is ${byteCount}`, values));
      }
    },
    stopWatching: () => {
      clearTimeout(timer);
      request.signal?.removeEventListener('abort', handleAbort);
      unsubscribeFromOffline();
    },
  };
}
