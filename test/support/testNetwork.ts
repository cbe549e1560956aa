import { runNativeCall } from '../../dev/node/runNativeCall';
import { createEmitter, throwIfCancelled } from '../../src/core';
import { createXhrTransport } from '../../src/http';
import type { HttpTransport, NetworkStatus, TransportRequest } from '../../src/platform';

const loopbackHostnames = ['127.0.0.1', 'localhost', '[::1]'];
const OFFLINE_MESSAGE = 'The Internet connection appears to be offline.';

export type RecordedRequest = Pick<TransportRequest, 'url' | 'method' | 'headers' | 'body'>;

export interface TestNetwork {
  /** Every request that the app attempted, with the URL that it asked for. */
  requests: RecordedRequest[];
  /** Airplane mode: open requests are cut, and new ones fail without reaching a server. */
  setOffline: (isOffline: boolean) => void;
  /** Sends requests for the origin of `hostedUrl` to the origin of `loopbackUrl`. */
  mapOrigin: (hostedUrl: string, loopbackUrl: string) => void;
  status: NetworkStatus;
  /** After `killSignal` aborts, the transport closes its connections and never calls back. */
  createTransport: (killSignal: AbortSignal) => HttpTransport;
}

/** The phone's network, on which only loopback servers are reachable. */
export function createTestNetwork(): TestNetwork {
  const requests: RecordedRequest[] = [];
  const loopbackOrigins = new Map<string, string>();
  const offlineEvents = createEmitter<void>();
  let isOffline = false;

  async function sendToLoopback(request: TransportRequest) {
    const { origin } = new URL(request.url);
    const targetOrigin = loopbackOrigins.get(origin) ?? origin;
    if (!loopbackHostnames.includes(new URL(targetOrigin).hostname)) {
      throw new Error(`origin is ${origin}, expected a loopback origin or one given to mapOrigin`);
    }
    const restoreOrigin = (url: string) => url.replace(targetOrigin, origin);
    const response = await createXhrTransport({ nativeTimeoutMs: 0 }).sendRequest({
      ...request,
      url: request.url.replace(origin, targetOrigin),
      onHead: head => request.onHead({ ...head, url: restoreOrigin(head.url) }),
    });
    return { ...response, url: restoreOrigin(response.url) };
  }

  async function sendWhileOnline(request: TransportRequest, killSignal: AbortSignal) {
    const { url, method, headers, body, signal } = request;
    requests.push({ url, method, headers, body });
    throwIfCancelled(signal);
    if (isOffline) throw new Error(OFFLINE_MESSAGE);

    const connection = new AbortController();
    const closeConnection = () => connection.abort();
    const listenerOptions = { signal: connection.signal };
    signal.addEventListener('abort', closeConnection, listenerOptions);
    killSignal.addEventListener('abort', closeConnection, listenerOptions);
    const unsubscribe = offlineEvents.subscribe(closeConnection);
    try {
      return await sendToLoopback({ ...request, signal: connection.signal });
    } catch (error) {
      throw isOffline ? new Error(OFFLINE_MESSAGE) : error;
    } finally {
      unsubscribe();
      closeConnection();
    }
  }

  return {
    requests,
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      if (isOffline) offlineEvents.emit();
    },
    mapOrigin(hostedUrl, loopbackUrl) {
      loopbackOrigins.set(new URL(hostedUrl).origin, new URL(loopbackUrl).origin);
    },
    status: { isOffline: async () => isOffline, onOffline: offlineEvents.subscribe },
    createTransport: killSignal => ({
      sendRequest: request => runNativeCall(killSignal, () => sendWhileOnline(request, killSignal)),
    }),
  };
}
