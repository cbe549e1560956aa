import { z } from 'zod';

import { jsonObjectSchema, lenientNumber, lenientString, makeLenient } from '../responseSchemas';

const usageSchema = z.object({
  prompt_tokens: z.number(),
  completion_tokens: z.number(),
  total_tokens: lenientNumber,
});

const contentPartSchema = z.object({
  text: lenientString,
  thinking: makeLenient(z.array(z.object({ text: lenientString }))),
});

const toolCallDeltaSchema = z.object({
  index: lenientNumber,
  id: lenientString,
  function: makeLenient(z.object({ name: lenientString, arguments: z.unknown().optional() })),
  extra_content: makeLenient(jsonObjectSchema),
});

const annotationSchema = z.object({
  url_citation: makeLenient(
    z.object({ url: z.string(), title: lenientString, end_index: lenientNumber })
  ),
});

const deltaSchema = z.object({
  content: makeLenient(z.union([z.string(), z.array(contentPartSchema)])),
  refusal: lenientString,
  reasoning_content: lenientString,
  reasoning: lenientString,
  reasoning_details: makeLenient(z.array(jsonObjectSchema)),
  tool_calls: makeLenient(z.array(toolCallDeltaSchema)),
  annotations: makeLenient(z.array(annotationSchema)),
});

const choiceSchema = z.object({
  delta: makeLenient(deltaSchema),
  /** Replaces `delta` when the server does not stream. */
  message: makeLenient(deltaSchema),
  finish_reason: lenientString,
  usage: makeLenient(usageSchema),
});

export const chunkSchema = z.object({
  choices: makeLenient(z.array(choiceSchema)),
  usage: makeLenient(usageSchema),
  x_groq: makeLenient(z.object({ usage: makeLenient(usageSchema) })),
  web_search: makeLenient(z.array(z.object({ link: z.string(), title: lenientString }))),
});

export type Usage = z.infer<typeof usageSchema>;
export type Delta = z.infer<typeof deltaSchema>;
export type ToolCallDelta = z.infer<typeof toolCallDeltaSchema>;
