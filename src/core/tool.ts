import type { ErrorInfo } from './appError';
import type { ConnectionStatus } from './http';
import type { JsonObject } from './json';

export type ToolErrorCode = never;

export interface ToolServer {
  id: string;
  name: string;
  /** The URL without its secret parts. */
  url: string;
  /** The keystore alias of the complete URL, when it has a secret part. */
  urlRef: string | null;
  authHeaderName: string | null;
  /** The keystore alias of the auth header's value. */
  authRef: string | null;
  enabled: boolean;
  status: ConnectionStatus;
  lastError: ErrorInfo | null;
  protocolVersion: string | null;
  sessionId: string | null;
  updatedAt: number;
}

export interface Tool {
  id: string;
  serverId: string;
  name: string;
  description: string;
  inputSchema: JsonObject;
  enabled: boolean;
  autoApprove: boolean;
  updatedAt: number;
}
