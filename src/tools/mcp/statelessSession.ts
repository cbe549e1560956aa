import { z } from 'zod';

import { AppError, isJsonObject, sleep, type JsonObject } from '../../core';
import { postRequest } from './httpMessages';
import { rpcErrorCodes } from './jsonRpc';
import {
  addMetadata,
  CLIENT_INFO,
  createTrackedRequest,
  reportProgress,
  STATELESS_VERSION,
} from './protocol';
import { hasHttpStatus, hasRpcErrorCode, RejectionError } from './rejection';
import { buildStatelessHeaders } from './statelessHeaders';
import type { McpEndpoint, McpSession, RequestOptions } from './types';

const MAX_ROUND_TRIP_COUNT = 10;
const ROUND_TRIP_DELAY_MS = 250;

const REQUEST_METADATA = {
  'io.modelcontextprotocol/protocolVersion': STATELESS_VERSION,
  'io.modelcontextprotocol/clientCapabilities': {},
  'io.modelcontextprotocol/clientInfo': CLIENT_INFO,
};

const versionsSchema = z.array(z.string()).catch([]);

/** Returns the revisions that the server names. A server from before 2026 rejects the request. */
export async function discoverVersions(
  endpoint: McpEndpoint,
  signal: AbortSignal
): Promise<string[]> {
  try {
    const result = await postStatelessRequest(endpoint, 'server/discover', {}, { signal });
    return versionsSchema.parse(result.supportedVersions);
  } catch (error) {
    const rpcError = error instanceof RejectionError ? error.rpcError : undefined;
    if (rpcError?.code !== rpcErrorCodes.unsupportedVersion || !isJsonObject(rpcError.data))
      throw error;
    return versionsSchema.parse(rpcError.data.supported);
  }
}

/** Streamable HTTP in the 2026-07-28 revision, which has no handshake and no session id. */
export function createStatelessSession(endpoint: McpEndpoint): McpSession {
  return {
    protocolVersion: STATELESS_VERSION,
    sessionId: null,
    async sendRequest(method, params, options) {
      let requestState: unknown;
      for (let count = 0; count < MAX_ROUND_TRIP_COUNT; count++) {
        const result = await postStatelessRequest(
          endpoint,
          method,
          { ...params, requestState },
          options
        );
        if (result.resultType !== 'input_required') return result;
        if (!canContinueWithoutInput(result)) break;
        requestState = result.requestState;
        await sleep(ROUND_TRIP_DELAY_MS, options.signal);
      }
      throw new AppError('tool_input_unsupported', `${method} requires input from the client`);
    },
  };
}

/** Whether the headers did not match the server's current schema. The tool has not run. */
export function isHeaderMismatch(error: unknown): boolean {
  return hasHttpStatus(error, [400]) && hasRpcErrorCode(error, rpcErrorCodes.headerMismatch);
}

function canContinueWithoutInput({ requestState, inputRequests }: JsonObject): boolean {
  return typeof requestState === 'string' && Object.keys(inputRequests ?? {}).length === 0;
}

function postStatelessRequest(
  endpoint: McpEndpoint,
  method: string,
  params: JsonObject,
  options: RequestOptions
): Promise<JsonObject> {
  const request = addMetadata(createTrackedRequest(method, params, options), REQUEST_METADATA);
  return postRequest(endpoint, request, {
    headers: buildStatelessHeaders(request, options.inputSchema),
    signal: options.signal,
    onMessage: message => reportProgress(request, message, options),
  });
}
