import { z } from 'zod';

import { version } from '../../../package.json';
import { AppError, type JsonObject } from '../../core';
import { createRequest, rpcErrorCodes, type JsonRpcMessage, type JsonRpcRequest } from './jsonRpc';
import type { RequestOptions } from './types';

export const STATELESS_VERSION = '2026-07-28';
/** The revisions that begin with `initialize`, newest first. */
export const HANDSHAKE_VERSIONS = ['2025-11-25', '2025-06-18', '2025-03-26', '2024-11-05'];
export const CLIENT_INFO = { name: 'Keyfold', version };
export const INITIALIZED_NOTIFICATION = { method: 'notifications/initialized' };

const progressSchema = z.object({
  progress: z.number(),
  total: z.number().positive().optional().catch(undefined),
  message: z.string().optional().catch(undefined),
});

export function createInitializeRequest(): JsonRpcRequest {
  return createRequest('initialize', {
    protocolVersion: HANDSHAKE_VERSIONS[0],
    capabilities: {},
    clientInfo: CLIENT_INFO,
  });
}

export function readNegotiatedVersion({ protocolVersion }: JsonObject): string {
  if (typeof protocolVersion !== 'string') {
    throw new AppError('tool_server_not_mcp', 'initialize result has no protocolVersion');
  }
  if (!HANDSHAKE_VERSIONS.includes(protocolVersion)) throw createVersionError([protocolVersion]);
  return protocolVersion;
}

export function createVersionError(serverVersions: string[]): AppError {
  const values = { version: serverVersions.join(', ') };
  return new AppError(
    'tool_server_version_unsupported',
    `server supports ${values.version}`,
    values
  );
}

export function addMetadata(request: JsonRpcRequest, metadata: JsonObject): JsonRpcRequest {
  const _meta = { ...(request.params._meta as JsonObject | undefined), ...metadata };
  return { ...request, params: { ...request.params, _meta } };
}

/** Asks for progress notifications when `options` listens for them. The token is the request id. */
export function createTrackedRequest(
  method: string,
  params: JsonObject,
  options: RequestOptions
): JsonRpcRequest {
  const request = createRequest(method, params);
  return options.onProgress ? addMetadata(request, { progressToken: request.id }) : request;
}

/** Calls `options.onProgress` if `message` is a progress notification for `request`. */
export function reportProgress(
  request: JsonRpcRequest,
  { method, params }: JsonRpcMessage,
  options: RequestOptions
): void {
  if (method !== 'notifications/progress' || params?.progressToken !== request.id) return;
  const progress = progressSchema.safeParse(params).data;
  if (progress) options.onProgress?.(progress);
}

/** Returns the response to `message`, or `null` unless it is a request. Only `ping` is supported. */
export function createResponse({ id, method }: JsonRpcMessage): JsonRpcMessage | null {
  if (!method || id === undefined || id === null) return null;
  if (method === 'ping') return { id, result: {} };
  return {
    id,
    error: { code: rpcErrorCodes.methodNotFound, message: `Method not found: ${method}` },
  };
}

export function createCancelledNotification(request: JsonRpcRequest): JsonRpcMessage {
  return { method: 'notifications/cancelled', params: { requestId: request.id } };
}

/** For a message whose failure changes nothing for the client, such as a cancellation. */
export function ignoreFailure(request: Promise<unknown>): void {
  request.catch(() => {});
}
