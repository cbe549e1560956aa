import { z } from 'zod';

import type { ToolCall } from '../../core';
import type { ReplyParser } from '../adapter';
import {
  jsonObjectSchema,
  lenientBoolean,
  lenientNumber,
  lenientString,
  makeLenient,
  parseResponse,
} from '../responseSchemas';
import { createThinkTagParser } from '../stream/thinkTags';

const toolCallSchema = z
  .object({
    id: lenientString,
    function: z.object({ name: z.string(), arguments: makeLenient(jsonObjectSchema) }),
  })
  .transform((call): ToolCall => ({
    id: call.id ?? '',
    name: call.function.name,
    argumentsJson: JSON.stringify(call.function.arguments ?? {}),
  }));

const lineSchema = z.object({
  message: makeLenient(
    z.object({
      content: lenientString,
      thinking: lenientString,
      tool_calls: makeLenient(z.array(toolCallSchema)),
    })
  ),
  done: lenientBoolean,
  done_reason: lenientString,
  prompt_eval_count: lenientNumber,
  eval_count: lenientNumber,
});

export function createReplyParser(): ReplyParser {
  const textParser = createThinkTagParser();
  const toolCalls: ToolCall[] = [];
  let rawFinishReason: string | null = null;

  return {
    parseChunk(json) {
      const line = parseResponse(lineSchema, json);
      const events = textParser
        .parseReasoning(line.message?.thinking ?? '')
        .concat(textParser.parseContent(line.message?.content ?? ''));
      toolCalls.push(...(line.message?.tool_calls ?? []));
      if (line.done) rawFinishReason = line.done_reason || 'stop';
      if (typeof line.eval_count !== 'number') return events;
      const usage = { tokensIn: line.prompt_eval_count ?? 0, tokensOut: line.eval_count };
      return [...events, { type: 'usage', usage }];
    },

    finishReply: () => ({
      events: textParser.flushText(),
      toolCalls,
      rawFinishReason,
      finishReason: rawFinishReason === 'length' ? 'length' : 'stop',
      metadata: null,
    }),
  };
}
