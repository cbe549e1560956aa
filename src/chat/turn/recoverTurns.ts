import type { Message } from '../../core';
import type { Database } from '../../database';
import { findDepth, listBranchEntries } from '../branch';
import { chatTable } from '../chatTable';
import { listUnfinishedMessages, updateMessage } from '../messageTable';
import type { ChatTurns } from './chatTurns';
import { applyToolRun } from './runToolCalls';
import { resumeToolRound } from './turnActions';

/**
 * Finishes what a kill left open. A reply becomes an error that keeps its text, and a running tool
 * call becomes interrupted. A call that awaited approval asks again. Makes no request.
 */
export async function recoverTurns(database: Database, chatTurns: ChatTurns): Promise<void> {
  const messages = await listUnfinishedMessages(database);
  const awaitingMessages: Message[] = [];
  for (const message of messages) {
    if (await isAwaitingApproval(database, message)) awaitingMessages.push(message);
    else await updateMessage(database, markInterrupted(message));
  }
  for (const chatId of new Set(awaitingMessages.map(message => message.chatId))) {
    const toolMessages = awaitingMessages.filter(message => message.chatId === chatId);
    // No screen awaits this turn. If it fails, the chat offers Continue, which reports the cause.
    void Promise.allSettled([
      chatTurns.runTurn(chatId, turn => resumeToolRound(turn, toolMessages)),
    ]);
  }
}

/** An approval is obsolete unless its round ends the chat's active branch. */
async function isAwaitingApproval(database: Database, message: Message): Promise<boolean> {
  if (message.toolRun?.status !== 'awaiting_approval') return false;
  const { activeLeafId } = await chatTable.get(database, message.chatId);
  const depth = await findDepth(database, activeLeafId, message.id);
  if (depth === null) return false;
  const laterEntries = await listBranchEntries(database, activeLeafId, depth);
  return laterEntries.every(({ role }) => role === 'tool');
}

export function markInterrupted(message: Message): Message {
  if (message.toolRun) return applyToolRun(message, { ...message.toolRun, status: 'interrupted' });
  return { ...message, state: 'error', error: { code: 'reply_interrupted', detail: '' } };
}
