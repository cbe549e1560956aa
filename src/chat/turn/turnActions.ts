import { AppError, type Message } from '../../core';
import { updateChat } from '../chatTable';
import { deriveTitle } from '../chatTitle';
import { buildChatContext } from '../context/buildChatContext';
import { loadChatSetup, type ChatSetup } from '../context/chatSetup';
import type { MessageDraft } from '../messageDraft';
import { createMessage, messageTable } from '../messageTable';
import { createPendingReply, runChatTurn } from './runChatTurn';
import { runToolCalls } from './runToolCalls';
import type { TurnContext } from './turnContext';
import { addMessage, saveMessage } from './turnMessages';

/**
 * Calls `onSaved` once the message is stored, which is when the draft can be cleared. Rejects before
 * that when the model is missing or cannot take the message.
 */
export async function sendMessage(
  turn: TurnContext,
  draft: MessageDraft,
  onSaved?: () => void
): Promise<void> {
  const setup = await loadChatSetup(turn, turn.chatId);
  const { chat } = setup;
  const message = createMessage({
    chatId: chat.id,
    parentId: chat.activeLeafId,
    role: 'user',
    content: draft.text.trimEnd(),
    images: draft.imagePaths,
  });
  assertSendable(setup, message);
  await addMessage(turn, message, transaction =>
    updateChat(transaction, chat.id, {
      draftText: '',
      title: chat.title || deriveTitle(draft.text),
    })
  );
  onSaved?.();
  await addReply(turn, setup, message.id);
}

/** Adds a sibling with `text`. A user message is then answered. */
export async function editMessage(
  turn: TurnContext,
  messageId: string,
  text: string
): Promise<void> {
  const { chatId, parentId, role, images, citations, modelId, modelName } = await messageTable.get(
    turn.database,
    messageId
  );
  const sibling = createMessage({
    chatId,
    parentId,
    role,
    images,
    citations,
    modelId,
    modelName,
    content: text,
  });
  await addMessage(turn, sibling);
  if (role === 'user') await answerLastMessage(turn);
}

/** Adds a sibling of the reply, written by the chat's model or by `modelId`. */
export async function regenerateReply(
  turn: TurnContext,
  messageId: string,
  modelId?: string
): Promise<void> {
  const { parentId } = await messageTable.get(turn.database, messageId);
  await addReply(turn, await loadChatSetup(turn, turn.chatId, modelId), parentId);
}

/** Replaces a failed reply that ends the branch and has no text. Any other gets a sibling. */
export async function retryReply(turn: TurnContext, messageId: string): Promise<void> {
  const setup = await loadChatSetup(turn, turn.chatId);
  const { id, parentId, content, reasoning } = await messageTable.get(turn.database, messageId);
  if (content || reasoning || id !== setup.chat.activeLeafId)
    return addReply(turn, setup, parentId);
  const reply = await saveMessage(turn, { ...createPendingReply(setup, parentId), id });
  await runChatTurn(turn, setup, reply);
}

/** Appends to a reply that was stopped or cut off. */
export async function continueReply(turn: TurnContext, messageId: string): Promise<void> {
  const setup = await loadChatSetup(turn, turn.chatId);
  const message = await messageTable.get(turn.database, messageId);
  const reply = await saveMessage(turn, {
    ...message,
    state: 'pending',
    error: null,
    finishReason: null,
  });
  await runChatTurn(turn, setup, reply);
}

/** Answers a branch that ends with a user message or with tool results. */
export async function answerLastMessage(turn: TurnContext): Promise<void> {
  const setup = await loadChatSetup(turn, turn.chatId);
  await addReply(turn, setup, setup.chat.activeLeafId);
}

/** Asks again for the approvals that were open when the app was killed, then finishes the turn. */
export async function resumeToolRound(
  turn: TurnContext,
  toolMessages: readonly Message[]
): Promise<void> {
  await runToolCalls(turn, toolMessages);
  if (!turn.signal.aborted) await answerLastMessage(turn);
}

async function addReply(turn: TurnContext, setup: ChatSetup, parentId: string | null) {
  await runChatTurn(turn, setup, await addMessage(turn, createPendingReply(setup, parentId)));
}

function assertSendable(setup: ChatSetup, message: Message): void {
  if (message.images.length > 0 && !setup.model.caps.includes('vision')) {
    throw new AppError(
      'vision_unsupported',
      `caps of ${setup.model.remoteId} do not include "vision"`
    );
  }
  // Throws `message_too_long` when the message does not fit even without history.
  buildChatContext(setup, [message], null);
}
