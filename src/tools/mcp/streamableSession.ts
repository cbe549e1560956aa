import type { HttpHeaders } from '../../platform';
import { postMessage, postRequest } from './httpMessages';
import {
  createCancelledNotification,
  createInitializeRequest,
  createResponse,
  createTrackedRequest,
  ignoreFailure,
  INITIALIZED_NOTIFICATION,
  readNegotiatedVersion,
  reportProgress,
} from './protocol';
import { isUnknownSessionRejection, SessionExpiredError } from './rejection';
import type { McpEndpoint, McpSession } from './types';

/** Streamable HTTP with the handshake of the 2025 revisions. */
export async function openStreamableSession(
  endpoint: McpEndpoint,
  signal: AbortSignal
): Promise<McpSession> {
  let sessionId: string | null = null;
  const result = await postRequest(endpoint, createInitializeRequest(), {
    headers: {},
    signal,
    onSessionId: assignedId => (sessionId = assignedId),
  });
  const protocolVersion = readNegotiatedVersion(result);
  await postMessage(endpoint, INITIALIZED_NOTIFICATION, buildHeaders(protocolVersion, sessionId));
  return createStreamableSession(endpoint, protocolVersion, sessionId);
}

export function createStreamableSession(
  endpoint: McpEndpoint,
  protocolVersion: string,
  sessionId: string | null
): McpSession {
  const { httpClient, url, closeSignal } = endpoint;
  const headers = buildHeaders(protocolVersion, sessionId);

  return {
    protocolVersion,
    sessionId,
    async sendRequest(method, params, options) {
      const request = createTrackedRequest(method, params, options);
      try {
        return await postRequest(endpoint, request, {
          headers,
          signal: options.signal,
          onMessage: message => {
            reportProgress(request, message, options);
            const response = createResponse(message);
            if (response) ignoreFailure(postMessage(endpoint, response, headers));
          },
        });
      } catch (error) {
        if (options.signal.aborted) {
          ignoreFailure(postMessage(endpoint, createCancelledNotification(request), headers));
        }
        throw sessionId && isUnknownSessionRejection(error) ? new SessionExpiredError() : error;
      }
    },
    endSession() {
      if (!sessionId) return;
      ignoreFailure(
        httpClient.requestText({
          url,
          method: 'DELETE',
          purpose: 'tool_connection',
          headers,
          signal: closeSignal,
        })
      );
    },
  };
}

function buildHeaders(protocolVersion: string, sessionId: string | null): HttpHeaders {
  const headers = { 'mcp-protocol-version': protocolVersion };
  return sessionId ? { ...headers, 'mcp-session-id': sessionId } : headers;
}
