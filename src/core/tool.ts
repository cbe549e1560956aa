import type { ErrorInfo } from './appError';
import type { ConnectionStatus } from './http';
import type { JsonObject } from './json';

export type ToolErrorCode =
  | 'tool_server_auth_refused'
  | 'tool_server_sign_in_required'
  | 'tool_server_not_mcp'
  | 'tool_server_version_unsupported'
  | 'tool_server_invalid_response'
  | 'tool_server_http_error'
  | 'tool_server_timeout'
  | 'tool_session_expired'
  | 'tool_request_rejected'
  | 'tool_input_unsupported'
  | 'tool_definitions_too_long'
  | 'tool_unavailable'
  | 'tool_arguments_invalid';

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

export const MAX_TOOL_ROUNDS = 8;

export type ToolRunStatus =
  | 'awaiting_approval'
  | 'running'
  | 'finished'
  | 'denied'
  | 'failed'
  | 'timed_out'
  /** Stopped before it was sent. */
  | 'cancelled'
  /** Stopped or killed while running, so the tool may have run. */
  | 'interrupted';

export type ToolResultItem =
  | { type: 'text'; text: string }
  | { type: 'structured'; text: string }
  /** `imageIndex` is an index into the `images` of the tool message. */
  | { type: 'image'; imageIndex: number; width: number; height: number }
  /** `text` is empty for a link and for a binary resource. */
  | { type: 'resource'; uri: string; name: string; text: string }
  /** Content that the app cannot show, such as audio. */
  | { type: 'unsupported'; contentType: string };

/** One tool call of a model, from its approval to its result. It outlives the tool and the server. */
export interface ToolRun {
  id: string;
  status: ToolRunStatus;
  toolName: string;
  /** `null` when the model called a tool that was not offered. */
  target: { toolId: string; serverName: string; host: string } | null;
  /** Indented JSON of what the server receives, or the model's own text if that is invalid. */
  argumentsJson: string;
  items: ToolResultItem[];
  /** Whether `items` holds only the start of the result. */
  isTruncated: boolean;
  /** `null` for a failure that the tool itself reported in `items`. */
  error: ErrorInfo | null;
  durationMs: number | null;
}
