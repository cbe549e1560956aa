import { TextDecoder } from '@exodus/bytes/encoding.js';
import type { z } from 'zod';

import type { JsonObject, RequestPurpose } from '../../core';
import {
  appendUrlPath,
  isSuccessStatus,
  parseJsonBody,
  type HttpClient,
  type HttpRequest,
  type StreamListeners,
  type StreamResponse,
} from '../../http';
import { classifyError, throwIfErrorBody } from '../errors/classifyError';
import { parseResponse } from '../responseSchemas';
import { removeApiPath } from './baseUrl';

/** The requests of a connection test load no model, so they get a shorter timeout. */
const TEST_PURPOSES: RequestPurpose[] = ['model_list', 'key_check'];
const TEST_TIMEOUT_MS = 30_000;

export type StreamFormat = 'event_stream' | 'ndjson';

interface ProviderRequest {
  path: string;
  purpose: RequestPurpose;
  /** A request with a body is a POST, and one without is a GET. */
  body?: JsonObject;
  /** Resolves `path` against the base URL without its `/v1`. */
  isOutsideApiPath?: boolean;
}

/** Sends the requests of one call to one provider. An error response rejects, classified. */
export interface ProviderClient {
  requestJson: <Output>(request: ProviderRequest, schema: z.ZodType<Output>) => Promise<Output>;
  requestBytes: (request: ProviderRequest) => Promise<Uint8Array>;
  requestStream: (
    request: ProviderRequest,
    format: StreamFormat,
    onEvent: StreamListeners['onEvent']
  ) => Promise<StreamResponse>;
}

export function createProviderClient(
  httpClient: HttpClient,
  baseUrl: string,
  signal: AbortSignal | undefined
): ProviderClient {
  function toHttpRequest({ path, purpose, body, isOutsideApiPath }: ProviderRequest): HttpRequest {
    return {
      url: appendUrlPath(isOutsideApiPath ? removeApiPath(baseUrl) : baseUrl, path),
      method: body ? 'POST' : 'GET',
      json: body,
      purpose,
      signal,
      firstByteTimeoutMs: TEST_PURPOSES.includes(purpose) ? TEST_TIMEOUT_MS : undefined,
    };
  }

  return {
    async requestJson(request, schema) {
      const response = await httpClient.requestText(toHttpRequest(request));
      if (!isSuccessStatus(response.status)) throw classifyError(response, request.purpose);
      const body = parseJsonBody(response);
      throwIfErrorBody(body, request.purpose);
      return parseResponse(schema, body);
    },

    async requestBytes(request) {
      const response = await httpClient.requestBinary(toHttpRequest(request));
      if (isSuccessStatus(response.status)) return response.bytes;
      const text = new TextDecoder().decode(response.bytes);
      throw classifyError({ ...response, text }, request.purpose);
    },

    async requestStream(request, format, onEvent) {
      const sendRequest = format === 'ndjson' ? httpClient.streamLines : httpClient.streamEvents;
      const response = await sendRequest({ ...toHttpRequest(request), onEvent });
      if (!isSuccessStatus(response.status)) throw classifyError(response, request.purpose);
      return response;
    },
  };
}
