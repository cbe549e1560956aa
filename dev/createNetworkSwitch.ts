import { createEmitter, throwIfCancelled } from '../src/core';
import type { HttpTransport, NetworkStatus, TransportRequest } from '../src/platform';

const OFFLINE_MESSAGE = 'The Internet connection appears to be offline.';

export interface NetworkSwitch {
  /** Airplane mode: open requests are cut, and new ones fail without reaching a server. */
  setOffline: (isOffline: boolean) => void;
  networkStatus: NetworkStatus;
  httpTransport: HttpTransport;
}

/** Adds an offline switch to `transport`. */
export function createNetworkSwitch(transport: HttpTransport): NetworkSwitch {
  const offlineEvents = createEmitter<void>();
  let isOffline = false;

  async function sendRequest(request: TransportRequest) {
    throwIfCancelled(request.signal);
    if (isOffline) throw new Error(OFFLINE_MESSAGE);

    const connection = new AbortController();
    const closeConnection = () => connection.abort();
    request.signal.addEventListener('abort', closeConnection);
    const unsubscribe = offlineEvents.subscribe(closeConnection);
    try {
      return await transport.sendRequest({ ...request, signal: connection.signal });
    } catch (error) {
      throw isOffline ? new Error(OFFLINE_MESSAGE) : error;
    } finally {
      request.signal.removeEventListener('abort', closeConnection);
      unsubscribe();
    }
  }

  return {
    setOffline(nextIsOffline) {
      isOffline = nextIsOffline;
      if (isOffline) offlineEvents.emit();
    },
    networkStatus: {
      isOffline: () => Promise.resolve(isOffline),
      onOffline: offlineEvents.subscribe,
    },
    httpTransport: { sendRequest },
  };
}
