import { AppError, type ToolCall } from '../../core';
import type { ReplyParser } from '../adapter';
import type { ChatStreamEvent } from '../chatProvider';
import { parseResponse } from '../responseSchemas';
import { convertGrounding } from './convertGrounding';
import type { ReplyMetadata } from './replyMetadata';
import { convertFinishReason, responseSchema, type Grounding, type Part } from './responseSchema';

export function createReplyParser(): ReplyParser {
  const toolCalls: ToolCall[] = [];
  const metadata: ReplyMetadata = { callSignatures: [], serverToolParts: [] };
  const groundings: Grounding[] = [];
  let content = '';
  let rawFinishReason: string | null = null;

  function parsePart(part: Part): ChatStreamEvent[] {
    const { text, functionCall, thoughtSignature } = part;
    if (functionCall) {
      const { id, name, args } = functionCall;
      toolCalls.push({ id: id ?? '', name, argumentsJson: JSON.stringify(args ?? {}) });
      metadata.callSignatures.push(thoughtSignature ?? null);
    } else if (part.toolCall || part.toolResponse) {
      metadata.serverToolParts.push(part);
    } else if (thoughtSignature) {
      metadata.textSignature = thoughtSignature;
    }
    if (!text) return [];
    if (part.thought) return [{ type: 'reasoning_delta', text }];
    content += text;
    return [{ type: 'content_delta', text }];
  }

  return {
    parseChunk(json) {
      const { parts, finishReason, grounding, blockReason, usage } = parseResponse(
        responseSchema,
        json
      );
      if (blockReason) throw new AppError('content_blocked', `blockReason is ${blockReason}`);
      rawFinishReason = finishReason ?? rawFinishReason;
      if (grounding) groundings.push(grounding);
      const events = parts.flatMap(parsePart);
      if (!usage) return events;
      const tokensOut = (usage.candidatesTokenCount ?? 0) + (usage.thoughtsTokenCount ?? 0);
      return [...events, { type: 'usage', usage: { tokensIn: usage.promptTokenCount, tokensOut } }];
    },

    finishReply: () => ({
      events: convertGrounding(groundings, content),
      toolCalls,
      rawFinishReason,
      finishReason: convertFinishReason(rawFinishReason),
      metadata: toolCalls.length > 0 || metadata.textSignature ? metadata : null,
    }),
  };
}
