import { createNetworkSwitch, type NetworkSwitch } from '../../dev/createNetworkSwitch';
import { runNativeCall } from '../../dev/node/runNativeCall';
import { createXhrTransport } from '../../src/http';
import type { HttpTransport, TransportRequest } from '../../src/platform';
import { createLoopbackOrigins, type LoopbackOrigins } from './loopbackOrigins';

type RecordedRequest = Pick<TransportRequest, 'url' | 'method' | 'headers' | 'body'>;

export interface TestNetwork
  extends Pick<NetworkSwitch, 'setOffline' | 'networkStatus'>, Pick<LoopbackOrigins, 'mapOrigin'> {
  /** Every request that the app attempted, with the URL that it asked for. */
  requests: RecordedRequest[];
  /** After `killSignal` aborts, the transport closes its connections and never calls back. */
  createTransport: (killSignal: AbortSignal) => HttpTransport;
}

/** The phone's network, on which only loopback servers are reachable. */
export function createTestNetwork(): TestNetwork {
  const requests: RecordedRequest[] = [];
  const { mapOrigin, resolveUrl } = createLoopbackOrigins();
  const xhrTransport = createXhrTransport({ nativeTimeoutMs: 0 });

  async function sendToLoopback(request: TransportRequest) {
    // The Node XMLHttpRequest follows no redirect, so the requested URL is the one that answers.
    const { url } = request;
    const response = await xhrTransport.sendRequest({
      ...request,
      url: resolveUrl(url),
      onHead: head => request.onHead({ ...head, url }),
    });
    return { ...response, url };
  }

  const { setOffline, networkStatus, httpTransport } = createNetworkSwitch({
    sendRequest: sendToLoopback,
  });

  function createTransport(killSignal: AbortSignal): HttpTransport {
    return {
      sendRequest: request =>
        runNativeCall(killSignal, () => {
          const { url, method, headers, body } = request;
          requests.push({ url, method, headers, body });
          const signal = AbortSignal.any([request.signal, killSignal]);
          return httpTransport.sendRequest({ ...request, signal });
        }),
    };
  }

  return { requests, setOffline, mapOrigin, networkStatus, createTransport };
}
