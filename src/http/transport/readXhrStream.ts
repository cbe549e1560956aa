import { createCancellationError } from '../../core';
import type { ResponseHead, TransportRequest, TransportResponse } from '../../platform';
import { isStreamedResponse } from '../response';
import { countUtf8Bytes } from './countUtf8Bytes';
import type { TextSplitter } from './textSplitter';
import { readConnectionError, readResponseHead } from './xhrResponse';

/** Passes the text of `xhr` to `splitter` as it arrives. */
export function readXhrStream(
  xhr: XMLHttpRequest,
  request: TransportRequest,
  splitter: TextSplitter
): Promise<TransportResponse> {
  let head: ResponseHead | undefined;
  let readLength = 0;
  let byteCount = 0;

  function reportHead(): ResponseHead {
    if (!head) {
      head = readResponseHead(xhr);
      request.onHead(head);
    }
    return head;
  }

  function readNewText() {
    const isStreamed = isStreamedResponse(reportHead());
    const text = xhr.responseText.slice(readLength);
    readLength += text.length;
    byteCount += countUtf8Bytes(text);
    request.onProgress(byteCount);
    if (isStreamed) splitter.writeText(text);
  }

  return new Promise((resolve, reject) => {
    xhr.addEventListener('readystatechange', () => {
      if (xhr.readyState !== xhr.HEADERS_RECEIVED) return;
      // React Native sets `responseURL` only after this event has been dispatched.
      void Promise.resolve().then(() => request.signal.aborted || reportHead());
    });
    xhr.addEventListener('progress', readNewText);
    xhr.addEventListener('load', () => {
      readNewText();
      splitter.flushText();
      resolve({ ...reportHead(), body: xhr.responseText });
    });
    xhr.addEventListener('error', () => reject(readConnectionError(xhr)));
    xhr.addEventListener('timeout', () => reject(readConnectionError(xhr)));
    request.signal.addEventListener('abort', () => {
      reject(createCancellationError());
      xhr.abort();
    });
  });
}
