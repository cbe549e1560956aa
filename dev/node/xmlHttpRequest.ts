import http, { type ClientRequest, type IncomingMessage } from 'node:http';
import https from 'node:https';
import { StringDecoder } from 'node:string_decoder';

interface XhrEvent {
  type: string;
  target: NodeXmlHttpRequest;
  loaded?: number;
}

type XhrListener = (event: XhrEvent) => void;

type XhrEventType = 'readystatechange' | 'progress' | FinalEventType | 'loadend';
type FinalEventType = 'load' | 'error' | 'timeout' | 'abort';

const [UNSENT, OPENED, HEADERS_RECEIVED, LOADING, DONE] = [0, 1, 2, 3, 4];

/**
 * React Native's XMLHttpRequest over `node:http`, with the behaviour that differs from a browser's:
 *
 * - Text arrives incrementally only if a listener was added before `send`.
 * - `responseURL` is set after the HEADERS_RECEIVED event.
 * - A failure replaces `responseText` with the error message and keeps `status`.
 * - Setting a header twice replaces it.
 * - As on Android, redirects are not followed, a body needs a `Content-Type`, `timeout` limits the
 *   whole request, and the progress events of text do not count bytes.
 */
export class NodeXmlHttpRequest {
  static readonly LOADING = LOADING;
  static readonly DONE = DONE;
  readonly HEADERS_RECEIVED = HEADERS_RECEIVED;

  readyState = UNSENT;
  status = 0;
  timeout = 0;
  withCredentials = true;
  responseType: '' | 'text' | 'arraybuffer' = '';
  responseURL: string | undefined;

  onreadystatechange: XhrListener | null = null;
  onprogress: XhrListener | null = null;
  onload: XhrListener | null = null;
  onerror: XhrListener | null = null;
  ontimeout: XhrListener | null = null;
  onabort: XhrListener | null = null;
  onloadend: XhrListener | null = null;

  private readonly listeners = new Map<XhrEventType, Set<XhrListener>>();
  private readonly requestHeaders: Record<string, string> = {};
  private method = '';
  private url = '';
  private request: ClientRequest | undefined;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private responseHeaders: IncomingMessage['headers'] | undefined;
  private text = '';
  private chunks: Buffer[] = [];
  private hasError = false;

  get responseText(): string {
    if (this.responseType === 'arraybuffer') {
      throw new Error('responseText is unavailable when responseType is arraybuffer');
    }
    return this.readyState < LOADING ? '' : this.text;
  }

  get response(): string | ArrayBuffer | null {
    if (this.responseType !== 'arraybuffer') return this.hasError ? '' : this.responseText;
    return this.readyState === DONE ? new Uint8Array(Buffer.concat(this.chunks)).buffer : null;
  }

  addEventListener(type: XhrEventType, listener: XhrListener): void {
    this.listeners.set(type, (this.listeners.get(type) ?? new Set<XhrListener>()).add(listener));
  }

  removeEventListener(type: XhrEventType, listener: XhrListener): void {
    this.listeners.get(type)?.delete(listener);
  }

  open(method: string, url: string): void {
    if (this.readyState !== UNSENT) throw new Error('Cannot open, already sending');
    this.method = method;
    this.url = url;
    this.setReadyState(OPENED);
  }

  setRequestHeader(name: string, value: string): void {
    this.requestHeaders[name.toLowerCase()] = value;
  }

  getAllResponseHeaders(): string | null {
    if (!this.responseHeaders) return null;
    return Object.entries(this.responseHeaders)
      .map(([name, value]) => `${name}: ${[value].flat().join(', ')}\r\n`)
      .join('');
  }

  send(body?: string | null): void {
    if (body && !this.requestHeaders['content-type']) {
      throw new Error('Payload is set but no content-type header specified');
    }
    const isIncremental =
      this.listeners.has('readystatechange') ||
      this.listeners.has('progress') ||
      Boolean(this.onreadystatechange ?? this.onprogress);

    const { request } = this.url.startsWith('https:') ? https : http;
    const options = { method: this.method, headers: this.requestHeaders, agent: false };
    this.request = request(this.url, options)
      .on('response', response => this.readResponse(response, isIncremental))
      .on('error', error => this.failRequest('error', error.message || String(error)))
      .end(body ?? undefined);
    if (this.timeout > 0) {
      this.timer = setTimeout(() => this.failRequest('timeout', 'timeout'), this.timeout);
    }
  }

  abort(): void {
    this.status = 0;
    this.text = '';
    this.responseType = '';
    this.responseHeaders = undefined;
    this.responseURL = undefined;
    this.finishRequest('abort');
    this.readyState = UNSENT;
  }

  private readResponse(response: IncomingMessage, isIncremental: boolean): void {
    const decoder = new StringDecoder('utf8');
    let byteCount = 0;
    response.on('error', error => this.failRequest('error', error.message));
    response.on('end', () => this.finishRequest('load'));
    response.on('data', (chunk: Buffer) => {
      if (!this.request) return;
      const isBinary = this.responseType === 'arraybuffer';
      byteCount += chunk.length;
      if (isBinary) this.chunks.push(chunk);
      else this.text += decoder.write(chunk);

      if (!isIncremental) return;
      if (!isBinary) this.setReadyState(LOADING);
      if (this.request) this.dispatchEvent('progress', isBinary ? byteCount : -1);
    });

    this.status = response.statusCode ?? 0;
    this.responseHeaders = response.headers;
    this.setReadyState(HEADERS_RECEIVED);
    this.responseURL = this.url;
  }

  private failRequest(type: 'error' | 'timeout', message: string): void {
    if (!this.request) return;
    this.text = message;
    this.hasError = true;
    this.finishRequest(type);
  }

  private finishRequest(type: FinalEventType): void {
    if (!this.request) return;
    clearTimeout(this.timer);
    this.request.destroy();
    this.request = undefined;
    this.setReadyState(DONE);
    this.dispatchEvent(type);
    this.dispatchEvent('loadend');
  }

  private setReadyState(readyState: number): void {
    this.readyState = readyState;
    this.dispatchEvent('readystatechange');
  }

  private dispatchEvent(type: XhrEventType, loaded?: number): void {
    const event = { type, target: this, loaded };
    this[`on${type}`]?.(event);
    this.listeners.get(type)?.forEach(listener => listener(event));
  }
}
