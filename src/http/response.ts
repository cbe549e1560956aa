import { AppError, tryParseJson } from '../core';
import type { ResponseHead } from '../platform';
import type { TextResponse } from './types';
import { getHost } from './url';

export function isSuccessStatus(status: number): boolean {
  return status >= 200 && status < 300;
}

export function isStreamedResponse(head: ResponseHead): boolean {
  const isDocument = hasMediaType(head, 'application/json') || hasMediaType(head, 'text/html');
  return isSuccessStatus(head.status) && !isDocument;
}

export function isHtmlResponse(response: TextResponse): boolean {
  return hasMediaType(response, 'text/html') || /^\s*<(!doctype html|html)/i.test(response.text);
}

/** Throws `html_response` for a web page and `invalid_json_response` for any other text. */
export function parseJsonBody(response: TextResponse): unknown {
  const json = tryParseJson(response.text);
  if (json !== undefined) return json;

  const contentType = response.headers['content-type'] ?? 'missing';
  throw new AppError(
    isHtmlResponse(response) ? 'html_response' : 'invalid_json_response',
    `expected a JSON body; status is ${response.status}, Content-Type is ${contentType}`,
    { host: getHost(response.url) }
  );
}

export function hasMediaType({ headers }: ResponseHead, mediaType: string): boolean {
  return headers['content-type']?.split(';')[0]?.trim().toLowerCase() === mediaType;
}
