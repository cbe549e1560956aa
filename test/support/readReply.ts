import type { ReplyParser } from '../../src/providers/adapter';
import { createEmptyReply, reduceReply, type ChatReply } from '../../src/providers/chatReply';
import { createReplyReader } from '../../src/providers/stream/replyReader';

/**
 * Reads `chunks` as the events of one stream, without HTTP. A string is an event's raw data. The
 * `finishReason` of an incomplete reply is `null`.
 */
export function readReply(parser: ReplyParser, chunks: readonly (object | string)[]): ChatReply {
  let reply = createEmptyReply();
  const reader = createReplyReader(
    parser,
    'model-id',
    event => (reply = reduceReply(reply, event))
  );
  for (const chunk of chunks)
    reader.readData(typeof chunk === 'string' ? chunk : JSON.stringify(chunk));
  const finishEvent = reader.finishReading();
  return finishEvent ? reduceReply(reply, finishEvent) : reply;
}
