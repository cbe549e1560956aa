import type { Message } from '../../core';
import {
  createEmptyReply,
  reduceReply,
  type ChatReply,
  type ChatRequest,
  type ChatStreamEvent,
} from '../../providers';
import { messageTable } from '../messageTable';
import { createThrottle } from './createThrottle';
import type { TurnContext } from './turnContext';

const PUBLISH_INTERVAL_MS = 50;
const CHECKPOINT_INTERVAL_MS = 1000;

export interface StreamResult {
  /** What this request returned. */
  reply: ChatReply;
  /** The message's whole text, which includes what it had before a continued request. */
  text: Pick<Message, 'content' | 'reasoning' | 'reasoningDurationMs'>;
  /** Why the stream ended early, or `null` when it finished. */
  error: unknown;
}

/** Sends `request`, and publishes and checkpoints the text of `message` while it arrives. */
export async function streamReply(
  turn: TurnContext,
  message: Message,
  request: ChatRequest
): Promise<StreamResult> {
  const startedAt = Date.now();
  let reply = createEmptyReply(message.citations);
  let reasoningDurationMs = message.reasoningDurationMs;

  const getText = () => ({
    content: message.content + reply.content,
    reasoning: message.reasoning + reply.reasoning,
    reasoningDurationMs,
  });
  const publisher = createThrottle(PUBLISH_INTERVAL_MS, () => {
    turn.emit({
      type: 'text_streamed',
      chatId: turn.chatId,
      text: { id: message.id, ...getText() },
    });
  });
  const checkpointer = createThrottle(CHECKPOINT_INTERVAL_MS, () => {
    // A failed checkpoint does not stop the reply. The final save reports a lasting storage failure.
    void Promise.allSettled([
      messageTable.update(turn.database, message.id, { ...getText(), state: 'streaming' }),
    ]);
  });

  function handleEvent(event: ChatStreamEvent) {
    reply = reduceReply(reply, event);
    if (event.type === 'reasoning_delta' || event.type === 'content_was_reasoning') {
      reasoningDurationMs = (message.reasoningDurationMs ?? 0) + Date.now() - startedAt;
    }
    publisher.schedule();
    checkpointer.schedule();
  }

  const unsubscribe = turn.onCheckpointRequested(checkpointer.flush);
  try {
    const provider = await turn.openProvider(request.model.providerId);
    await provider.streamChat(request, { signal: turn.signal, onEvent: handleEvent });
    return { reply, text: getText(), error: null };
  } catch (error) {
    return { reply, text: getText(), error };
  } finally {
    unsubscribe();
    publisher.cancel();
    checkpointer.cancel();
  }
}
