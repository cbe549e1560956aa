import type { RequestLogEntry, RequestPurpose } from '../core';
import type {
  HttpHeaders,
  HttpMethod,
  HttpTransport,
  NetworkStatus,
  ResponseHead,
  StreamEvent,
} from '../platform';

export interface HttpRequest {
  /** An absolute URL on the client's origin. Its user info is sent as Basic authorization. */
  url: string;
  method: HttpMethod;
  purpose: RequestPurpose;
  headers?: HttpHeaders;
  /** The request body, which is serialized as JSON. */
  json?: unknown;
  signal?: AbortSignal;
  /** Defaults to 300 s, because a local runner may have to load a model first. */
  firstByteTimeoutMs?: number;
}

/** An error that a listener throws aborts the request and becomes its rejection. */
export interface StreamListeners {
  onHead?: (head: ResponseHead) => void;
  /** `closeStream` ends the request successfully without waiting for the server to end it. */
  onEvent: (event: StreamEvent, closeStream: () => void) => void;
}

export type StreamRequest = HttpRequest & StreamListeners;

export interface TextResponse extends ResponseHead {
  text: string;
}

interface BinaryResponse extends ResponseHead {
  bytes: Uint8Array;
}

export interface StreamResponse extends TextResponse {
  /** `false` for a non-2xx, JSON or HTML response: it gives no events, and `text` is its body. */
  isStreamed: boolean;
}

/** Requests resolve for every status, and reject with an `AppError` that contains no secret. */
export interface HttpClient {
  requestText: (request: HttpRequest) => Promise<TextResponse>;
  requestBinary: (request: HttpRequest) => Promise<BinaryResponse>;
  /** Reads server-sent events. */
  streamEvents: (request: StreamRequest) => Promise<StreamResponse>;
  /** Reads NDJSON. Each non-blank line is the `data` of one event. */
  streamLines: (request: StreamRequest) => Promise<StreamResponse>;
  /** Removes the client's secrets from text of the server, before it is stored or shown. */
  redactSecrets: (text: string) => string;
}

export interface HttpEndpoint {
  /** The only origin that the client sends to, such as `https://api.example.com`. */
  origin: string;
  /** Sent with every request. The values count as secrets. */
  headers?: HttpHeaders;
  /** Further text to redact, such as the result of `listUrlSecrets`. */
  secrets?: readonly string[];
}

export interface HttpClientOptions extends HttpEndpoint {
  transport: HttpTransport;
  networkStatus: NetworkStatus;
  onRequestFinished: (entry: RequestLogEntry) => void;
}

export type CreateHttpClient = (endpoint: HttpEndpoint) => HttpClient;
