import { createXhrTransport } from '../../src/http';
import type { HttpHeaders, Platform, ResponseHead, TransportRequest } from '../../src/platform';
import { createNetworkSwitch } from '../createNetworkSwitch';
import { endpoints, proxyHeaders } from '../endpoints';
import { getDeviceState, subscribeToDeviceState } from './deviceState';

const xhrTransport = createXhrTransport({ nativeTimeoutMs: 0 });

export function createBrowserNetwork(): Pick<Platform, 'httpTransport' | 'networkStatus'> {
  const { httpTransport, networkStatus, setOffline } = createNetworkSwitch({
    sendRequest: sendThroughProxy,
  });
  setOffline(getDeviceState().isOffline);
  subscribeToDeviceState(({ isOffline }) => setOffline(isOffline));

  // The offline mode of the browser's developer tools fails requests to the proxy too.
  const isOffline = async () => !navigator.onLine || (await networkStatus.isOffline());
  return { httpTransport, networkStatus: { ...networkStatus, isOffline } };
}

async function sendThroughProxy(request: TransportRequest) {
  const response = await xhrTransport.sendRequest({
    ...request,
    url: `${location.origin}${endpoints.httpProxy}`,
    headers: { ...request.headers, [proxyHeaders.upstreamUrl]: encodeURIComponent(request.url) },
    onHead(head) {
      if (!head.headers[proxyHeaders.upstreamError]) request.onHead(toUpstreamHead(head, request));
    },
  });
  const upstreamError = response.headers[proxyHeaders.upstreamError];
  if (upstreamError) throw new Error(decodeURIComponent(upstreamError));
  return { ...response, ...toUpstreamHead(response, request) };
}

/** Like Android, the proxy follows no redirect, so the requested URL is the one that answers. */
function toUpstreamHead(
  { status, headers }: ResponseHead,
  { url }: TransportRequest
): ResponseHead {
  const headersJson = decodeURIComponent(headers[proxyHeaders.upstreamHeaders] ?? '{}');
  return { url, status, headers: JSON.parse(headersJson) as HttpHeaders };
}
