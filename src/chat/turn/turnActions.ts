import { AppError, type Chat, type ImageBatchRequest, type Message } from '../../core';
import { chatTable, updateChat } from '../chatTable';
import { deriveTitle } from '../chatTitle';
import { buildChatContext } from '../context/buildChatContext';
import { loadChatSetup, type ChatSetup } from '../context/chatSetup';
import type { MessageDraft } from '../messageDraft';
import { createMessage, createPendingReply, messageTable } from '../messageTable';
import { runChatTurn } from './runChatTurn';
import { addImageReply, resumeImageReply } from './runImageTurn';
import { runToolCalls } from './runToolCalls';
import type { TurnContext } from './turnContext';
import { addMessage, saveMessage } from './turnMessages';

/**
 * Calls `onSaved` once the message is stored. Rejects before that when the model is missing or
 * cannot take the message.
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
  await addUserMessage(turn, chat, message);
  onSaved?.();
  await addReply(turn, setup, message.id);
}

/** Like `sendMessage`, for image mode. It does not need the chat's own model. */
export async function sendImagePrompt(
  turn: TurnContext,
  imageRequest: ImageBatchRequest,
  onSaved?: () => void
): Promise<void> {
  const chat = await chatTable.get(turn.database, turn.chatId);
  const message = createMessage({
    chatId: chat.id,
    parentId: chat.activeLeafId,
    role: 'user',
    content: imageRequest.prompt,
    imageRequest,
  });
  await addUserMessage(turn, chat, message);
  onSaved?.();
  await addImageReply(turn, imageRequest, message.id);
}

/** Adds a sibling with `text` and calls `onSaved`. A user message is then answered. */
export async function editMessage(
  turn: TurnContext,
  messageId: string,
  text: string,
  onSaved?: () => void
): Promise<void> {
  const { chatId, parentId, role, images, imageRequest, citations, modelId, modelName } =
    await messageTable.get(turn.database, messageId);
  const sibling = createMessage({
    chatId,
    parentId,
    role,
    images,
    citations,
    modelId,
    modelName,
    content: text,
    imageRequest: imageRequest && { ...imageRequest, prompt: text },
  });
  await addMessage(turn, sibling);
  onSaved?.();
  if (role === 'user') await answerLastMessage(turn);
}

/** Adds a sibling of the reply, by `modelId` if it is given. */
export async function regenerateReply(
  turn: TurnContext,
  messageId: string,
  modelId?: string
): Promise<void> {
  const { parentId, imageRequest } = await messageTable.get(turn.database, messageId);
  if (imageRequest) {
    return addImageReply(
      turn,
      { ...imageRequest, modelId: modelId ?? imageRequest.modelId },
      parentId
    );
  }
  await addReply(turn, await loadChatSetup(turn, turn.chatId, modelId), parentId);
}

/**
 * Replaces a failed reply that ends the branch and has no text. Any other text reply gets a sibling,
 * and an image reply gets its missing images.
 */
export async function retryReply(turn: TurnContext, messageId: string): Promise<void> {
  const message = await messageTable.get(turn.database, messageId);
  const { id, parentId, content, reasoning, imageRequest } = message;
  if (imageRequest) return resumeImageReply(turn, message, imageRequest);
  const setup = await loadChatSetup(turn, turn.chatId);
  if (content || reasoning || id !== setup.chat.activeLeafId)
    return addReply(turn, setup, parentId);
  const reply = await saveMessage(turn, {
    ...createPendingReply(turn.chatId, setup.model, parentId),
    id,
  });
  await runChatTurn(turn, setup, reply);
}

/** Appends to a reply that was stopped or cut off. */
export async function continueReply(turn: TurnContext, messageId: string): Promise<void> {
  const message = await messageTable.get(turn.database, messageId);
  if (message.imageRequest) return resumeImageReply(turn, message, message.imageRequest);
  const setup = await loadChatSetup(turn, turn.chatId);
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
  const { activeLeafId } = await chatTable.get(turn.database, turn.chatId);
  const lastMessage = activeLeafId ? await messageTable.get(turn.database, activeLeafId) : null;
  if (lastMessage?.imageRequest) return addImageReply(turn, lastMessage.imageRequest, activeLeafId);
  await addReply(turn, await loadChatSetup(turn, turn.chatId), activeLeafId);
}

/** Asks again for the approvals that were open when the app was killed, then finishes the turn. */
export async function resumeToolRound(
  turn: TurnContext,
  toolMessages: readonly Message[]
): Promise<void> {
  await runToolCalls(turn, toolMessages);
  if (!turn.signal.aborted) await answerLastMessage(turn);
}

function addUserMessage(turn: TurnContext, chat: Chat, message: Message) {
  return addMessage(turn, message, transaction =>
    updateChat(transaction, chat.id, {
      draftText: '',
      title: chat.title || deriveTitle(message.content),
    })
  );
}

async function addReply(turn: TurnContext, setup: ChatSetup, parentId: string | null) {
  const reply = await addMessage(turn, createPendingReply(turn.chatId, setup.model, parentId));
  await runChatTurn(turn, setup, reply);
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
