import { EventEmitter, once } from 'node:events';

import type { OpenStream } from './replyStream';
import type { FakeReply, RecordedRequest, RequestType } from './types';

export interface ScriptedError {
  status: number;
  /** Defaults to the status text. */
  message?: string;
  retryAfterSeconds?: number;
  /** Without it, the next request of any type fails. */
  type?: RequestType;
  /** How many requests fail. Defaults to 1. */
  count?: number;
}

/** Each action first waits until the request has arrived and the reply's text has been sent. */
interface HeldReply {
  sendContent: (text: string) => Promise<void>;
  release: () => Promise<void>;
  cut: () => Promise<void>;
  /** Resolves when the connection has closed, as it does after Stop. */
  waitUntilClosed: () => Promise<void>;
}

/** How tests inspect requests and decide the next responses. Each queue is first in, first out. */
export interface ScriptControls {
  requests: RecordedRequest[];
  getRequests: (type: RequestType) => RecordedRequest[];
  /** Resolves with the request at `index` among those of `type`, once it has arrived. */
  waitForRequest: (type: RequestType, index?: number) => Promise<RecordedRequest>;
  queueReply: (reply: Partial<FakeReply>) => void;
  /** Queues a reply whose stream stays open after its text. */
  holdReply: (reply?: Partial<FakeReply>) => HeldReply;
  queueError: (error: ScriptedError) => void;
  /** Delays the response to the next request of `type` until the returned function is called. */
  holdRequest: (type: RequestType) => () => void;
}

interface ScriptedReply {
  reply: Partial<FakeReply>;
  /** Takes over the stream. Without it, the reply finishes at once. */
  onOpen?: (stream: OpenStream) => void;
}

export type Script = ReturnType<typeof createScript>;

export function createScript() {
  const requests: RecordedRequest[] = [];
  const replies: ScriptedReply[] = [];
  const errors: ScriptedError[] = [];
  const holds: { type: RequestType; released: Promise<void> }[] = [];
  const requestEvents = new EventEmitter();

  const getRequests = (type: RequestType) => requests.filter(request => request.type === type);

  const controls: ScriptControls = {
    requests,
    getRequests,
    async waitForRequest(type, index = 0) {
      for (;;) {
        const request = getRequests(type)[index];
        if (request) return request;
        await once(requestEvents, 'request');
      }
    },
    queueReply: reply => void replies.push({ reply }),
    holdReply(reply = {}) {
      const opened = new Promise<OpenStream>(onOpen => {
        replies.push({ reply, onOpen });
      });
      return {
        sendContent: async text => (await opened).sendContent(text),
        release: async () => (await opened).finishReply(),
        cut: async () => (await opened).cutConnection(),
        waitUntilClosed: async () => (await opened).closed,
      };
    },
    queueError(error) {
      errors.push(...new Array<ScriptedError>(error.count ?? 1).fill(error));
    },
    holdRequest(type) {
      let releaseRequest = () => {};
      holds.push({ type, released: new Promise(resolve => (releaseRequest = resolve)) });
      return releaseRequest;
    },
  };

  return {
    controls,
    /** Resolves when the request may be answered. */
    async recordRequest(request: RecordedRequest) {
      requests.push(request);
      requestEvents.emit('request');
      await takeFirstMatch(holds, request.type)?.released;
    },
    takeError: (type: RequestType) => takeFirstMatch(errors, type),
    takeReply: () => replies.shift(),
  };
}

function takeFirstMatch<Entry extends { type?: RequestType }>(queue: Entry[], type: RequestType) {
  const index = queue.findIndex(entry => (entry.type ?? type) === type);
  return index < 0 ? undefined : queue.splice(index, 1)[0];
}
