import type { TransportRequest, TransportResponse } from '../../platform';
import { readXhrStream } from './readXhrStream';
import { createTextSplitter } from './textSplitter';

export function sendNdjsonRequest(
  request: TransportRequest,
  nativeTimeoutMs: number
): Promise<TransportResponse> {
  const xhr = new XMLHttpRequest();
  xhr.open(request.method, request.url);
  xhr.timeout = nativeTimeoutMs;
  xhr.withCredentials = false;
  for (const [name, value] of Object.entries(request.headers)) xhr.setRequestHeader(name, value);

  const splitter = createTextSplitter('\n', data => request.onEvent({ type: 'message', data }));
  // React Native delivers text incrementally only to listeners that were added before `send`.
  const response = readXhrStream(xhr, request, splitter);
  xhr.send(request.body);
  return response;
}
