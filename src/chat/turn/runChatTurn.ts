import type { Message } from '../../core';
import { retrieveChunks } from '../../knowledge';
import { chatTable } from '../chatTable';
import { buildChatContext } from '../context/buildChatContext';
import type { Context } from '../context/buildContext';
import type { ChatSetup } from '../context/chatSetup';
import { createContextMessage, type ContextMessage } from '../context/contextMessage';
import { loadHistory } from '../context/loadHistory';
import { getTokenBudget } from '../context/tokenCounts';
import { createPendingReply } from '../messageTable';
import { generateReply, getFailureState } from './generateReply';
import { addToolMessages, runToolCalls } from './runToolCalls';
import type { TurnContext } from './turnContext';
import { addMessage, saveFinishedReply, saveMessage } from './turnMessages';

const CONTINUE_INSTRUCTION =
  'Continue your last message from exactly where it stopped, without repeating any of it.';

/**
 * Fills in `firstReply`, which is already stored, and then adds a reply after each round of tool
 * calls. A failure or Stop is stored on the reply that it interrupted.
 */
export async function runChatTurn(
  turn: TurnContext,
  setup: ChatSetup,
  firstReply: Message
): Promise<void> {
  let reply = firstReply;
  let retrieval: Retrieval = null;
  for (;;) {
    try {
      const history = await loadHistory(turn.database, reply.parentId, getTokenBudget(setup.model));
      if (reply === firstReply) retrieval = await retrieveForQuestion(turn, setup, history);
      const context = buildChatContext(
        setup,
        [...history, ...listContinuationMessages(reply)],
        retrieval
      );
      await markTrimmedHistory(turn, context);
      if (retrieval && reply.content === '') {
        reply = await saveMessage(turn, {
          ...reply,
          citations: context.citations,
          searchedDocumentCount: retrieval.documentCount,
        });
      }
      reply = await generateReply(turn, setup, context, reply);
    } catch (error) {
      reply = { ...reply, ...getFailureState(error) };
    }
    await saveFinishedReply(turn, reply);

    const toolMessages = await addToolMessages(turn, setup.offeredTools, reply);
    await runToolCalls(turn, toolMessages);
    const lastToolMessage = toolMessages.at(-1);
    if (!lastToolMessage || turn.signal.aborted) return;
    reply = await addMessage(
      turn,
      createPendingReply(turn.chatId, setup.model, lastToolMessage.id)
    );
  }
}

type Retrieval = Awaited<ReturnType<typeof retrieveChunks>>;

async function retrieveForQuestion(
  turn: TurnContext,
  { chat }: ChatSetup,
  history: readonly Message[]
): Promise<Retrieval> {
  const questions = history.filter(({ role }) => role === 'user').map(({ content }) => content);
  const question = questions.at(-1);
  if (!chat.ragOn || !question) return null;
  return retrieveChunks(turn, {
    folderId: chat.folderId,
    question,
    previousQuestion: questions.at(-2),
    signal: turn.signal,
  });
}

/** A reply that already has text is being continued. Few providers accept it as the last message. */
function listContinuationMessages(reply: Message): ContextMessage[] {
  return reply.content === '' ? [] : [reply, createContextMessage('user', CONTINUE_INSTRUCTION)];
}

async function markTrimmedHistory(turn: TurnContext, context: Context): Promise<void> {
  const oldestMessage = context.history[0] ?? context.currentTurn[0];
  const oldestSentMessageId = context.isHistoryTrimmed ? oldestMessage?.id : null;
  await chatTable.update(turn.database, turn.chatId, { oldestSentMessageId });
  turn.notifyDataChanged([{ type: 'Chat', id: turn.chatId }]);
}
