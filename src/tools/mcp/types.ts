import type { JsonObject } from '../../core';
import type { HttpClient } from '../../http';

export interface McpEndpoint {
  httpClient: HttpClient;
  url: string;
  /** Aborts when the client is closed. */
  closeSignal: AbortSignal;
}

export interface RemoteTool {
  name: string;
  description: string;
  inputSchema: JsonObject;
}

export interface ToolProgress {
  progress: number;
  total?: number;
  message?: string;
}

export interface RequestOptions {
  signal: AbortSignal;
  onProgress?: (progress: ToolProgress) => void;
  /** The schema of the called tool, from which the stateless revision derives headers. */
  inputSchema?: JsonObject;
}

/** A negotiated protocol revision on one of the three transports. */
export interface McpSession {
  protocolVersion: string;
  sessionId: string | null;
  /** Resolves with the JSON-RPC result. */
  sendRequest: (method: string, params: JsonObject, options: RequestOptions) => Promise<JsonObject>;
  /** Releases what the server holds for the session. */
  endSession?: () => void;
}
