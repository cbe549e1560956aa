import { hasErrorCode, type Message, type ToolRun, type ToolRunStatus } from '../../core';
import {
  formatToolResult,
  isAutoApproved,
  rememberApproval,
  resolveToolCall,
  type OfferedTool,
} from '../../tools';
import { createMessage } from '../messageTable';
import type { TurnContext } from './turnContext';
import { addMessages, saveMessage } from './turnMessages';

/** A tool message is `pending` while it awaits approval, and `streaming` while its tool runs. */
export function applyToolRun(message: Message, toolRun: ToolRun): Message {
  // An unfinished run has content too: the model receives it if the result cannot be written.
  const toolMessage = { ...message, toolRun, content: formatToolResult(toolRun) };
  if (toolRun.status === 'awaiting_approval') return { ...toolMessage, state: 'pending' };
  return { ...toolMessage, state: toolRun.status === 'running' ? 'streaming' : 'done' };
}

/** Adds one tool message per call of `reply`, each the child of the one before. */
export async function addToolMessages(
  turn: TurnContext,
  offeredTools: OfferedTool[],
  reply: Message
): Promise<Message[]> {
  const toolMessages: Message[] = [];
  for (const call of reply.toolCalls) {
    const parentId = toolMessages.at(-1)?.id ?? reply.id;
    const message = createMessage({
      chatId: turn.chatId,
      parentId,
      role: 'tool',
      toolCallId: call.id,
    });
    const toolRun = resolveToolCall(offeredTools, call);
    const isApproved =
      toolRun.status === 'awaiting_approval' && (await isAutoApproved(turn.database, toolRun));
    const status = isApproved ? 'running' : toolRun.status;
    toolMessages.push(applyToolRun(message, { ...toolRun, status }));
  }
  if (toolMessages.length > 0) await addMessages(turn, toolMessages);
  return toolMessages;
}

/** Runs the calls in parallel, each once it is approved, and resolves when all have a result. */
export async function runToolCalls(
  turn: TurnContext,
  toolMessages: readonly Message[]
): Promise<void> {
  await Promise.all(toolMessages.map(message => runToolCall(turn, message)));
}

async function runToolCall(turn: TurnContext, message: Message): Promise<void> {
  let { toolRun } = message;
  if (toolRun?.status === 'awaiting_approval') {
    toolRun = { ...toolRun, status: await requestApproval(turn, message.id, toolRun) };
    // Saved before the call is sent, so that a relaunch cannot offer to run it again.
    await saveMessage(turn, applyToolRun(message, toolRun));
  }
  if (toolRun?.status !== 'running') return;
  const { run, imagePaths } = await turn.toolConnections.callTool(toolRun, { signal: turn.signal });
  await saveMessage(turn, { ...applyToolRun(message, run), images: imagePaths });
}

async function requestApproval(
  turn: TurnContext,
  messageId: string,
  toolRun: ToolRun
): Promise<ToolRunStatus> {
  try {
    const decision = await turn.waitForDecision(messageId);
    if (decision === 'always_allow') {
      await rememberApproval(turn.database, toolRun);
      turn.notifyDataChanged(['ToolServer']);
    }
    return decision === 'deny' ? 'denied' : 'running';
  } catch (error) {
    if (hasErrorCode(error, 'cancelled')) return 'cancelled';
    throw error;
  }
}
