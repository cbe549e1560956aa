import { z } from 'zod';

import { isJsonObject, tryParseJson } from '../../../src/core';
import { ApiError, type Conversation } from '../types';

const partSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('text'), text: z.string().min(1) }),
  z.object({
    type: z.literal('image_url'),
    image_url: z.object({ url: z.string().regex(/^data:image\/(jpeg|png|gif|webp);base64,/) }),
  }),
]);

const toolCallSchema = z.object({
  id: z.string().min(1),
  function: z.object({
    name: z.string(),
    arguments: z.string().refine(text => isJsonObject(tryParseJson(text)), 'Invalid JSON'),
  }),
});

const messageSchema = z.object({
  role: z.enum(['system', 'user', 'assistant', 'tool']),
  content: z.union([
    z.string().transform(text => [{ type: 'text' as const, text }]),
    z.array(partSchema),
  ]),
  reasoning_content: z.string().optional(),
  tool_calls: z.array(toolCallSchema).min(1).optional(),
  tool_call_id: z.string().optional(),
});

export const functionToolSchema = z
  .object({
    type: z.literal('function'),
    function: z.object({
      name: z.string().regex(/^[\w-]{1,64}$/),
      description: z.string(),
      parameters: z.looseObject({ type: z.literal('object') }),
    }),
  })
  .transform(({ function: { parameters, ...tool } }) => ({ ...tool, inputSchema: parameters }));

const requestSchema = z.looseObject({
  messages: z.array(messageSchema).min(1),
  model: z.string(),
  tools: z.array(functionToolSchema).min(1).optional(),
  max_tokens: z.number().optional(),
  max_completion_tokens: z.number().optional(),
});

export type ChatCompletionsRequest = z.infer<typeof requestSchema>;

/** `checkRequest` applies the rules of one service, and throws an `ApiError`. */
export function parseConversation(
  body: unknown,
  checkRequest?: (request: ChatCompletionsRequest) => void
): Conversation {
  const request = requestSchema.parse(body);
  checkToolResults(request);
  checkRequest?.(request);
  return {
    modelId: request.model,
    messages: request.messages.map(({ role, content }) => ({
      role,
      text: content.map(part => (part.type === 'text' ? part.text : '')).join(''),
      imageCount: content.filter(part => part.type === 'image_url').length,
    })),
    tools: request.tool_choice === 'none' ? [] : (request.tools ?? []),
    searchOn: 'web_search_options' in request,
    maxTokens: request.max_completion_tokens ?? request.max_tokens,
  };
}

function checkToolResults({ messages }: ChatCompletionsRequest): void {
  const error = new ApiError(400, 'Each tool call must be followed by exactly one tool message.');
  const unansweredIds = new Set<string | undefined>();
  for (const message of messages) {
    const isExpected =
      message.role === 'tool'
        ? unansweredIds.delete(message.tool_call_id)
        : unansweredIds.size === 0;
    if (!isExpected) throw error;
    message.tool_calls?.forEach(toolCall => unansweredIds.add(toolCall.id));
  }
  if (unansweredIds.size > 0) throw error;
}
