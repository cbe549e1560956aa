import type { ServerResponse } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Conversation, FakeReply, ReplyEncoder } from './types';

/** Each token is one stream event: a word of at most eight characters, or a single space. */
const TOKEN = /\s*\S{1,8}|\s/gu;

/** A reply whose text has been sent, but not its end. */
export interface OpenStream {
  sendContent: (text: string) => Promise<void>;
  finishReply: () => void;
  cutConnection: () => void;
  closed: Promise<void>;
}

interface StreamOptions {
  response: ServerResponse;
  conversation: Conversation;
  encoder: ReplyEncoder;
  chunkDelayMs: number;
}

export async function startReplyStream(
  { response, conversation, encoder, chunkDelayMs }: StreamOptions,
  reply: Partial<FakeReply>
): Promise<OpenStream> {
  const { maxTokens = Infinity } = conversation;
  const closed = new Promise<void>(resolve => response.once('close', resolve));
  let content = '';
  let tokensOut = 0;

  async function sendTokens(text: string, encodeToken: (token: string) => string) {
    for (const token of splitTokens(text)) {
      if (response.destroyed || tokensOut >= maxTokens) return;
      response.write(encodeToken(token));
      tokensOut++;
      if (chunkDelayMs > 0) await sleep(chunkDelayMs);
    }
  }

  function sendContent(text: string) {
    content += text;
    return sendTokens(text, encoder.encodeContent);
  }

  response.writeHead(200, { 'content-type': encoder.contentType }).flushHeaders();
  await sendTokens(reply.reasoning ?? '', encoder.encodeReasoning);
  await sendContent(reply.content ?? '');

  return {
    closed,
    sendContent,
    finishReply() {
      const tokensIn = conversation.messages.flatMap(({ text }) => splitTokens(text)).length;
      const completeReply: FakeReply = {
        reasoning: '',
        toolCalls: [],
        sources: [],
        searchQueries: [],
        finishReason: tokensOut >= maxTokens ? 'length' : 'stop',
        usage: { tokensIn, tokensOut },
        ...reply,
        content,
      };
      response.end(encoder.encodeEnd(completeReply));
    },
    // Ending the socket delivers the text already written, which destroying it would not.
    cutConnection: () => void response.socket?.end(),
  };
}

function splitTokens(text: string): string[] {
  return text.match(TOKEN) ?? [];
}
