import axios, { isAxiosError, type AxiosProgressEvent } from 'axios';

import type { TransportRequest, TransportResponse } from '../../platform';
import { countUtf8Bytes } from './countUtf8Bytes';
import { readConnectionError, readResponseHead } from './xhrResponse';

export async function sendPlainRequest(
  request: TransportRequest,
  nativeTimeoutMs: number
): Promise<TransportResponse> {
  const isBinary = request.responseType === 'binary';
  try {
    const response = await axios.request<string | ArrayBuffer>({
      adapter: 'xhr',
      url: request.url,
      method: request.method,
      headers: request.headers,
      data: request.body,
      signal: request.signal,
      responseType: isBinary ? 'arraybuffer' : 'text',
      timeout: nativeTimeoutMs,
      withCredentials: false,
      transformRequest: [],
      transformResponse: [],
      validateStatus: null,
      onDownloadProgress: progress =>
        request.onProgress(isBinary ? progress.loaded : countReceivedTextBytes(progress)),
    });
    return {
      ...readResponseHead(response.request as XMLHttpRequest),
      body: typeof response.data === 'string' ? response.data : new Uint8Array(response.data),
    };
  } catch (error) {
    if (!isAxiosError(error) || !error.request) throw error;
    throw readConnectionError(error.request as XMLHttpRequest);
  }
}

function countReceivedTextBytes(progress: AxiosProgressEvent): number {
  const { target: xhr } = progress.event as { target: XMLHttpRequest };
  return countUtf8Bytes(xhr.response as string);
}
