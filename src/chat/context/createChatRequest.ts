import { MAX_TOOL_ROUNDS } from '../../core';
import { getImageMimeType } from '../../imageFiles';
import type { FileSystem } from '../../platform';
import type { ChatRequest, RequestMessage } from '../../providers';
import type { Context } from './buildContext';
import type { ChatSetup } from './chatSetup';
import { joinSections, type ContextMessage } from './contextMessage';
import { normalizeMessages } from './normalizeMessages';

type ImageReader = Pick<FileSystem, 'readBase64'>;

export async function createChatRequest(
  imageReader: ImageReader,
  setup: ChatSetup,
  context: Context
): Promise<ChatRequest> {
  const messages = normalizeMessages([...context.history, ...context.currentTurn]);
  const toolRoundCount = context.currentTurn.filter(({ toolCalls }) => toolCalls.length > 0).length;
  return {
    model: setup.model,
    systemPrompt: joinSections([context.systemPrompt, context.retrievalBlock]),
    messages: await Promise.all(messages.map(message => toRequestMessage(imageReader, message))),
    tools: context.tools,
    toolChoice: toolRoundCount < MAX_TOOL_ROUNDS ? 'auto' : 'none',
    searchOn: setup.searchOn,
  };
}

async function toRequestMessage(
  imageReader: ImageReader,
  message: ContextMessage
): Promise<RequestMessage> {
  const { role, content, reasoning, toolCalls, toolCallId, providerMetadata } = message;
  if (role === 'assistant') return { role, content, reasoning, toolCalls, providerMetadata };
  if (toolCallId !== null) return { role: 'tool', toolCallId, content };
  const images = await Promise.all(
    message.images.map(async path => ({
      mimeType: getImageMimeType(path),
      base64: await imageReader.readBase64(path),
    }))
  );
  return { role: 'user', content, images };
}
