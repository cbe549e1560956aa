type RequestErrorCode =
  | 'connection_lost'
  | 'host_unreachable'
  | 'private_host_unreachable'
  | 'localhost_refused'
  | 'https_required'
  | 'certificate_invalid'
  | 'request_timeout'
  | 'origin_not_allowed'
  | 'redirect_refused'
  | 'redirect_followed'
  | 'too_many_redirects'
  | 'html_response'
  | 'invalid_json_response'
  | 'response_too_large';

type InputErrorCode =
  | 'url_required'
  | 'url_invalid'
  | 'url_scheme_unsupported'
  | 'url_host_not_ascii'
  | 'key_has_whitespace'
  | 'key_not_ascii'
  | 'header_name_required'
  | 'header_name_invalid'
  | 'header_name_reserved'
  | 'header_value_required'
  | 'header_value_not_ascii';

export type HttpErrorCode = RequestErrorCode | InputErrorCode | 'key_missing';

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
