export type HttpMethod = 'GET' | 'POST' | 'DELETE';

export type HttpHeaders = Record<string, string>;

export type HttpResponseType = 'text' | 'binary' | 'event_stream' | 'ndjson';

export interface ResponseHead {
  /** The URL that answered. It differs from the request's when the OS followed a redirect. */
  url: string;
  status: number;
  /** Names are in lower case. */
  headers: HttpHeaders;
}

/** A server-sent event, or one NDJSON line as the `data` of a `message` event. */
export interface StreamEvent {
  type: string;
  /** Empty for an event that only sets `lastEventId` or `retryMs`. */
  data: string;
  lastEventId?: string;
  retryMs?: number;
}

export interface TransportRequest {
  url: string;
  method: HttpMethod;
  headers: HttpHeaders;
  body: string | undefined;
  responseType: HttpResponseType;
  signal: AbortSignal;
  /** Receives the size of the response body so far, whenever it grows. */
  onProgress: (byteCount: number) => void;
  /** Called for `event_stream` and `ndjson` only, before the first event. */
  onHead: (head: ResponseHead) => void;
  onEvent: (event: StreamEvent) => void;
}

export interface TransportResponse extends ResponseHead {
  /** The whole body: bytes for `binary`, text otherwise. */
  body: string | Uint8Array;
}

export interface HttpTransport {
  /**
   * Sends `request` exactly once and resolves for every status. Rejects when `signal` aborts, and
   * with the OS's own error message when the connection fails.
   */
  sendRequest: (request: TransportRequest) => Promise<TransportResponse>;
}
