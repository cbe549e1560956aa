import { AppError, createId, tryParseJson, type FinishReason } from '../../core';
import type { ReplyParser } from '../adapter';
import type { ChatStreamEvent } from '../chatProvider';
import { throwIfErrorBody } from '../errors/classifyError';

export const END_MARKER = '[DONE]';

export type FinishEvent = Extract<ChatStreamEvent, { type: 'finish' }>;

/** The rules that all protocols share: errors inside a stream, and when a reply is complete. */
export interface ReplyReader {
  /** Reads the data of one stream event. */
  readData: (data: string) => void;
  /** Reads the JSON body of a response that was not streamed. */
  readBody: (body: unknown) => void;
  /** Emits the remaining events. Returns `null` when the stream ended before the reply did. */
  finishReading: () => FinishEvent | null;
}

export function createReplyReader(
  parser: ReplyParser,
  modelId: string,
  onEvent: (event: ChatStreamEvent) => void
): ReplyReader {
  let isResponseComplete = false;
  let eventCount = 0;

  function emitEvents(events: ChatStreamEvent[]) {
    eventCount += events.length;
    for (const event of events) onEvent(event);
  }

  function readChunk(chunk: unknown) {
    throwIfErrorBody(chunk, 'chat');
    emitEvents(parser.parseChunk(chunk));
  }

  return {
    readData(data) {
      if (data === END_MARKER) isResponseComplete = true;
      // Any other data that is not an object is a keep-alive.
      if (!data.startsWith('{')) return;
      const chunk = tryParseJson(data);
      if (!chunk) throw new AppError('connection_lost', 'stream event is not complete JSON');
      readChunk(chunk);
    },

    readBody(body) {
      [body].flat().forEach(readChunk);
      isResponseComplete = true;
    },

    finishReading() {
      const { events, toolCalls, rawFinishReason, finishReason, metadata } = parser.finishReply();
      emitEvents(events);
      if (!rawFinishReason && !isResponseComplete) return null;
      if (finishReason === 'failure') {
        throw new AppError('reply_failed', `finish reason is ${rawFinishReason}`);
      }
      for (const toolCall of toolCalls) {
        emitEvents([
          { type: 'tool_call', toolCall: { ...toolCall, id: toolCall.id || createId() } },
        ]);
      }
      if (!rawFinishReason && eventCount === 0) {
        throw new AppError('provider_response_invalid', 'response contains no reply');
      }
      return {
        type: 'finish',
        finishReason: resolveFinishReason(finishReason, toolCalls.length),
        providerMetadata: metadata && { ...metadata, modelId },
      };
    },
  };
}

/** Some providers report `stop` after tool calls. */
function resolveFinishReason(finishReason: FinishReason, toolCallCount: number): FinishReason {
  return finishReason === 'stop' && toolCallCount > 0 ? 'tool_calls' : finishReason;
}
