export type HttpErrorCode = 'connection_lost';

export type ConnectionStatus = 'untested' | 'ok' | 'error';

export type RequestPurpose =
  | 'model_list'
  | 'key_check'
  | 'chat'
  | 'embedding'
  | 'image_generation'
  | 'image_download'
  | 'tool_connection'
  | 'tool_call';

/** One finished request. It holds no path, header or body. */
export interface RequestLogEntry {
  origin: string;
  purpose: RequestPurpose;
  /** The HTTP status, or `null` when no response arrived. */
  status: number | null;
  /** The size of the request body plus the response body. */
  byteCount: number;
  durationMs: number;
  createdAt: number;
}
