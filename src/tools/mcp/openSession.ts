import type { ToolServer } from '../../core';
import { createVersionError, HANDSHAKE_VERSIONS, STATELESS_VERSION } from './protocol';
import { hasHttpStatus, RejectionError, WRONG_TRANSPORT_STATUSES } from './rejection';
import { openSseSession } from './sseSession';
import { createStatelessSession, discoverVersions } from './statelessSession';
import { createStreamableSession, openStreamableSession } from './streamableSession';
import type { McpEndpoint, McpSession } from './types';

export type StoredSession = Pick<ToolServer, 'protocolVersion' | 'sessionId'>;

/** Detects the transport as the specification prescribes, from the newest to the oldest. */
export async function openSession(endpoint: McpEndpoint, signal: AbortSignal): Promise<McpSession> {
  const versions = await discoverVersions(endpoint, signal).catch((error: unknown): string[] => {
    if (error instanceof RejectionError && !hasHttpStatus(error, [401, 403])) return [];
    throw error;
  });
  if (versions.includes(STATELESS_VERSION)) return createStatelessSession(endpoint);
  if (versions.length > 0 && !versions.some(version => HANDSHAKE_VERSIONS.includes(version))) {
    throw createVersionError(versions);
  }

  try {
    return await openStreamableSession(endpoint, signal);
  } catch (error) {
    if (!hasHttpStatus(error, WRONG_TRANSPORT_STATUSES)) throw error;
    return openSseSession(endpoint, signal);
  }
}

/** Continues the session of an earlier launch without a request, where the transport allows it. */
export function restoreSession(
  endpoint: McpEndpoint,
  { protocolVersion, sessionId }: StoredSession
): McpSession | null {
  if (protocolVersion === STATELESS_VERSION) return createStatelessSession(endpoint);
  if (protocolVersion === null || sessionId === null) return null;
  return createStreamableSession(endpoint, protocolVersion, sessionId);
}
