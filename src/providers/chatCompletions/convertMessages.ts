import type { JsonObject } from '../../core';
import type { AssistantMessage, RequestMessage, UserMessage } from '../chatProvider';
import { parseToolArguments } from '../requests/toolFormats';
import { replyMetadataSchema, type ReplyMetadata } from './replyMetadata';

export function convertMessage(message: RequestMessage): JsonObject {
  switch (message.role) {
    case 'user':
      return { role: 'user', content: convertUserContent(message) };
    case 'assistant':
      return convertAssistantMessage(message);
    case 'tool':
      return { role: 'tool', tool_call_id: message.toolCallId, content: message.content };
  }
}

function convertUserContent({ content, images }: UserMessage): string | JsonObject[] {
  if (images.length === 0) return content;
  const imageParts = images.map(({ mimeType, base64 }) => ({
    type: 'image_url',
    image_url: { url: `data:${mimeType};base64,${base64}` },
  }));
  return [...toTextParts(content), ...imageParts];
}

function convertAssistantMessage(message: AssistantMessage): JsonObject {
  const { content, toolCalls } = message;
  if (toolCalls.length === 0) return { role: 'assistant', content };
  const metadata = replyMetadataSchema.parse(message.providerMetadata ?? {});
  return {
    role: 'assistant',
    content,
    ...convertReasoning(message, metadata),
    tool_calls: toolCalls.map((toolCall, index) => ({
      id: toolCall.id,
      type: 'function',
      function: { name: toolCall.name, arguments: JSON.stringify(parseToolArguments(toolCall)) },
      extra_content: metadata.extraContents?.[index] ?? undefined,
    })),
  };
}

function convertReasoning(
  { content, reasoning }: AssistantMessage,
  { reasoningField, reasoningDetails }: ReplyMetadata
): JsonObject {
  if (reasoningDetails?.length) return { reasoning_details: reasoningDetails };
  if (reasoningField === 'content') {
    const thinkingPart = { type: 'thinking', thinking: toTextParts(reasoning) };
    return { content: [thinkingPart, ...toTextParts(content)] };
  }
  return reasoningField ? { [reasoningField]: reasoning } : {};
}

function toTextParts(text: string): JsonObject[] {
  return text ? [{ type: 'text', text }] : [];
}
