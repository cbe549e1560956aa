import EventSource, { type EventSourceOptions } from 'react-native-sse';

import type { TransportRequest, TransportResponse } from '../../platform';
import { readXhrStream } from './readXhrStream';
import { createTextSplitter } from './textSplitter';

type DispatchedEvent = { data: string; lastEventId: string | null } | { error: Error };

/** The members of react-native-sse 1.2.1 that the subclass needs. Its typings omit most of them. */
interface EventSourceInternals {
  _xhr: XMLHttpRequest;
  /** The server's last `retry` value in milliseconds, initially `pollingInterval`. */
  interval: number;
  _lastIndexProcessed: number;
  _handleEvent(text: string): void;
  _pollAgain(): void;
  open(): void;
  dispatch(type: string, event: DispatchedEvent): void;
}

type EventSourceConstructor = new (
  url: string,
  options: EventSourceOptions
) => EventSourceInternals;

/**
 * An event source that sends its request once. The library repeats a request after it has ended,
 * which would bill a reply or run a tool twice, and it exposes neither headers nor the end of a body.
 */
class SingleRequestEventSource extends (EventSource as unknown as EventSourceConstructor) {
  private readonly request: TransportRequest;

  constructor(request: TransportRequest, timeout: number) {
    const { url, method, headers, body } = request;
    super(url, { method, headers, body, timeout, pollingInterval: 0, lineEndingCharacter: '\n' });
    this.request = request;
  }

  sendRequest(): Promise<TransportResponse> {
    this.open();
    this._xhr.onreadystatechange = null;
    this._xhr.onerror = null;
    const splitter = createTextSplitter('\n\n', eventText => this.parseEvent(eventText));
    return readXhrStream(this._xhr, this.request, splitter);
  }

  /** The parser gets one event at a time, because its result otherwise depends on chunk sizes. */
  private parseEvent(eventText: string): void {
    this._lastIndexProcessed = 0;
    this._handleEvent(`${eventText}\n\n`);
  }

  /** The library schedules its first connection and every reconnection here. */
  override _pollAgain(): void {}

  override dispatch(type: string, event: DispatchedEvent): void {
    if ('error' in event) throw event.error;
    this.request.onEvent({
      type,
      data: event.data,
      lastEventId: event.lastEventId ?? undefined,
      retryMs: this.interval || undefined,
    });
  }
}

export function sendEventStreamRequest(
  request: TransportRequest,
  nativeTimeoutMs: number
): Promise<TransportResponse> {
  return new SingleRequestEventSource(request, nativeTimeoutMs).sendRequest();
}
