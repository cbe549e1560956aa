import { throwIfCancelled } from '../../core';
import type { HttpTransport } from '../../platform';
import { sendEventStreamRequest } from './sendEventStreamRequest';
import { sendNdjsonRequest } from './sendNdjsonRequest';
import { sendPlainRequest } from './sendPlainRequest';

export interface XhrTransportOptions {
  /**
   * The value of `XMLHttpRequest.timeout`, which must not fire before the client's own timeouts.
   * Android limits the whole request with it, so pass 0. iOS limits idle time, so pass a large value.
   */
  nativeTimeoutMs: number;
}

const sendersByResponseType = {
  text: sendPlainRequest,
  binary: sendPlainRequest,
  event_stream: sendEventStreamRequest,
  ndjson: sendNdjsonRequest,
};

export function createXhrTransport({ nativeTimeoutMs }: XhrTransportOptions): HttpTransport {
  return {
    sendRequest: async request => {
      throwIfCancelled(request.signal);
      return sendersByResponseType[request.responseType](request, nativeTimeoutMs);
    },
  };
}
