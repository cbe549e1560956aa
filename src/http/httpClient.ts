import { Base64 } from 'js-base64';

import { AppError } from '../core';
import type { HttpHeaders, HttpResponseType, ResponseHead, TransportResponse } from '../platform';
import { createRedactor } from './redaction';
import { isStreamedResponse } from './response';
import { sendExchange, type ExchangeDependencies, type ExchangeRequest } from './sendExchange';
import type { HttpClient, HttpClientOptions, HttpRequest } from './types';
import { getHost, getOrigin, getUserInfo, removeUserInfo } from './url';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 5;

export function createHttpClient(options: HttpClientOptions): HttpClient {
  const { origin, headers: endpointHeaders = {}, secrets = [] } = options;
  const redactSecrets = createRedactor([...secrets, ...Object.values(endpointHeaders)]);
  const dependencies = { ...options, redactSecrets };

  async function sendRequest(request: HttpRequest, responseType: HttpResponseType) {
    const target = getOrigin(request.url);
    if (target !== origin) {
      const detail = `request origin is ${target}, expected ${origin}`;
      throw new AppError('origin_not_allowed', detail, { host: getHost(origin), target });
    }
    return followRedirects(dependencies, {
      ...request,
      url: removeUserInfo(request.url),
      headers: buildHeaders(request, endpointHeaders),
      responseType,
    });
  }

  async function sendTextRequest(request: HttpRequest, responseType: HttpResponseType) {
    const { body, ...head } = await sendRequest(request, responseType);
    return { ...head, text: body as string };
  }

  async function sendStreamRequest(request: HttpRequest, responseType: HttpResponseType) {
    const response = await sendTextRequest(request, responseType);
    return { ...response, isStreamed: isStreamedResponse(response) };
  }

  return {
    requestText: request => sendTextRequest(request, 'text'),
    requestBinary: async request => {
      const { body, ...head } = await sendRequest(request, 'binary');
      return { ...head, bytes: body as Uint8Array };
    },
    streamEvents: request => sendStreamRequest(request, 'event_stream'),
    streamLines: request => sendStreamRequest(request, 'ndjson'),
    redactSecrets,
  };
}

/** Names are converted to lower case, so that a later header replaces an earlier one. */
function buildHeaders(request: HttpRequest, endpointHeaders: HttpHeaders): HttpHeaders {
  const headers: HttpHeaders = { 'cache-control': 'no-store' };
  if (request.json !== undefined) headers['content-type'] = 'application/json';

  // OkHttp ignores the user info of a URL.
  const { username, password } = getUserInfo(request.url);
  if (username || password) {
    headers.authorization = `Basic ${Base64.encode(`${username}:${password}`)}`;
  }
  for (const [name, value] of Object.entries({ ...endpointHeaders, ...request.headers })) {
    headers[name.toLowerCase()] = value;
  }
  return headers;
}

async function followRedirects(
  dependencies: ExchangeDependencies,
  firstRequest: ExchangeRequest
): Promise<TransportResponse> {
  const host = getHost(dependencies.origin);
  let request = firstRequest;
  for (let redirectCount = 0; redirectCount <= MAX_REDIRECT_COUNT; redirectCount++) {
    const response = await sendExchange(dependencies, request);
    const url = getRedirectUrl(response);
    if (url === null) return response;

    const target = getOrigin(url);
    if (target !== dependencies.origin) {
      const detail = `status ${response.status} redirects to ${target}`;
      throw new AppError('redirect_refused', detail, { host, target });
    }
    // 303 means that the server has processed the body, so it must not be sent again.
    request =
      response.status === 303
        ? { ...request, url, method: 'GET', json: undefined }
        : { ...request, url };
  }
  throw new AppError('too_many_redirects', `more than ${MAX_REDIRECT_COUNT} redirects`, { host });
}

/** Returns `null` unless the response is a redirect with a valid `Location`. */
function getRedirectUrl({ url, status, headers }: ResponseHead): string | null {
  if (!REDIRECT_STATUSES.includes(status) || !headers.location) return null;
  try {
    return new URL(headers.location, url).href;
  } catch {
    return null;
  }
}
