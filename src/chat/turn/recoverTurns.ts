import type { Message } from '../../core';
import type { Database } from '../../database';
import { messageTable, updateMessage } from '../messageTable';
import type { ChatTurns } from './chatTurns';
import { applyToolRun } from './runToolCalls';
import { resumeToolRound } from './turnActions';

/**
 * Finishes what a kill left open. A reply becomes an error that keeps its text, and a running tool
 * call becomes interrupted. A call that awaited approval asks again. Makes no request.
 */
export async function recoverTurns(database: Database, chatTurns: ChatTurns): Promise<void> {
  const messages = await messageTable.select(database, `WHERE state IN ('pending', 'streaming')`);
  const awaitingMessages = messages.filter(isAwaitingApproval);
  for (const message of messages) {
    if (!isAwaitingApproval(message)) await updateMessage(database, markInterrupted(message));
  }
  for (const chatId of new Set(awaitingMessages.map(message => message.chatId))) {
    const toolMessages = awaitingMessages.filter(message => message.chatId === chatId);
    // No screen awaits this turn. If it fails, the chat offers Continue, which reports the cause.
    void Promise.allSettled([
      chatTurns.runTurn(chatId, turn => resumeToolRound(turn, toolMessages)),
    ]);
  }
}

function isAwaitingApproval(message: Message): boolean {
  return message.toolRun?.status === 'awaiting_approval';
}

export function markInterrupted(message: Message): Message {
  if (message.toolRun) return applyToolRun(message, { ...message.toolRun, status: 'interrupted' });
  return { ...message, state: 'error', error: { code: 'reply_interrupted', detail: '' } };
}
