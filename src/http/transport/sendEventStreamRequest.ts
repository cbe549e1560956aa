import EventSource, { type EventSourceOptions } from 'react-native-sse';

import type { TransportRequest, TransportResponse } from '../../platform';
import { readXhrStream } from './readXhrStream';
import { createTextSplitter } from './textSplitter';

type DispatchedEvent = { data: string; lastEventId: string | null } | { error: Error };

/** The members of react-native-sse 1.2.1 that the subclass needs. Its typings omit most of them. */
interface EventSourceInternals {
  _xhr: XMLHttpRequest;
  body: string | undefined;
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
  private onEvent: TransportRequest['onEvent'] | undefined;

  constructor({ url, method, headers, body }: TransportRequest, timeout: number) {
    super(url, { method, headers, body, timeout, pollingInterval: 0, lineEndingCharacter: '\n' });
  }

  sendRequest(request: TransportRequest): Promise<TransportResponse> {
    this.open();
    const xhr = this._xhr;
    xhr.onreadystatechange = null;
    xhr.onerror = null;

    // Given a `timeout`, `open` starts a timer that is never cleared. It would abort `_xhr` even
    // while data arrives, and until then it retains everything that this object refers to.
    this._xhr = new XMLHttpRequest();
    this.body = undefined;
    this.onEvent = request.onEvent;
    const splitter = createTextSplitter('\n\n', eventText => this.parseEvent(eventText));
    return readXhrStream(xhr, request, splitter).finally(() => (this.onEvent = undefined));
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
    this.onEvent?.({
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
  return new SingleRequestEventSource(request, nativeTimeoutMs).sendRequest(request);
}
