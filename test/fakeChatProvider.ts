import { fakeModels } from '../dev/fakeProvider';
import { embedText } from '../dev/fakeProvider/embedTexts';
import { generateImage } from '../dev/fakeProvider/generateImage';
import { AppError, throwIfCancelled } from '../src/core';
import type { ChatProvider, ChatRequest, ChatStreamEvent } from '../src/providers';

const EMBEDDING_DIMENSION = 256;

export interface FakeChatProvider extends ChatProvider {
  /** Scripts the next reply. An `AppError` among `steps` rejects the call at that point. */
  queueReply: (...steps: (ChatStreamEvent | AppError)[]) => void;
}

/** An in-memory `ChatProvider`, for tests that need exact events and no HTTP. */
export function createFakeChatProvider(): FakeChatProvider {
  const replies: (ChatStreamEvent | AppError)[][] = [];

  return {
    queueReply: (...steps) => void replies.push(steps),
    listModels: async () => [...fakeModels],

    async streamChat(request, { signal, onEvent }) {
      for (const step of replies.shift() ?? createEchoEvents(request)) {
        throwIfCancelled(signal);
        if (step instanceof AppError) throw step;
        onEvent(step);
      }
    },

    async createEmbeddings({ texts }, options) {
      throwIfCancelled(options?.signal);
      const vectors = texts.map(text => new Float32Array(embedText(text, EMBEDDING_DIMENSION)));
      return { vectors, tokensIn: null };
    },

    async generateImages({ size }, options) {
      throwIfCancelled(options?.signal);
      return [{ type: 'bytes', bytes: generateImage(size.width, size.height) }];
    },
  };
}

function createEchoEvents({ messages }: ChatRequest): ChatStreamEvent[] {
  return [
    { type: 'content_delta', text: `You said: ${messages.at(-1)?.content}` },
    { type: 'finish', finishReason: 'stop', providerMetadata: null },
  ];
}
