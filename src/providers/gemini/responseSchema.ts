import { z } from 'zod';

import type { ReplyEnd } from '../adapter';
import {
  jsonObjectSchema,
  lenientBoolean,
  lenientNumber,
  lenientString,
  lenientStrings,
  makeLenient,
} from '../responseSchemas';

const partSchema = z.object({
  text: lenientString,
  thought: lenientBoolean,
  thoughtSignature: lenientString,
  functionCall: makeLenient(
    z.object({ id: lenientString, name: z.string(), args: makeLenient(jsonObjectSchema) })
  ),
  inlineData: makeLenient(z.object({ data: z.string() })),
  toolCall: makeLenient(jsonObjectSchema),
  toolResponse: makeLenient(jsonObjectSchema),
});

const groundingSchema = z.object({
  groundingChunks: makeLenient(
    z.array(z.object({ web: makeLenient(z.object({ uri: z.string(), title: lenientString })) }))
  ),
  groundingSupports: makeLenient(
    z.array(
      z.object({
        segment: makeLenient(z.object({ endIndex: lenientNumber })),
        groundingChunkIndices: makeLenient(z.array(z.number())),
      })
    )
  ),
  webSearchQueries: lenientStrings,
});

const candidateSchema = z.object({
  content: makeLenient(z.object({ parts: makeLenient(z.array(partSchema)) })),
  finishReason: lenientString,
  groundingMetadata: makeLenient(groundingSchema),
});

/** A `GenerateContentResponse`, reduced to its first candidate. */
export const responseSchema = z
  .object({
    candidates: makeLenient(z.array(candidateSchema)),
    promptFeedback: makeLenient(z.object({ blockReason: lenientString })),
    usageMetadata: makeLenient(
      z.object({
        promptTokenCount: z.number(),
        candidatesTokenCount: lenientNumber,
        thoughtsTokenCount: lenientNumber,
      })
    ),
  })
  .transform(({ candidates, promptFeedback, usageMetadata }) => ({
    parts: candidates?.[0]?.content?.parts ?? [],
    finishReason: candidates?.[0]?.finishReason ?? null,
    grounding: candidates?.[0]?.groundingMetadata,
    blockReason: promptFeedback?.blockReason,
    usage: usageMetadata,
  }));

export type Part = z.infer<typeof partSchema>;
export type Grounding = z.infer<typeof groundingSchema>;

export function convertFinishReason(rawFinishReason: string | null): ReplyEnd['finishReason'] {
  if (rawFinishReason === null || rawFinishReason === 'STOP') return 'stop';
  if (rawFinishReason === 'MAX_TOKENS' || rawFinishReason === 'CONTINUATION') return 'length';
  const isBlocked = /SAFETY|RECITATION|PROHIBITED_CONTENT|BLOCKLIST|SPII/.test(rawFinishReason);
  return isBlocked ? 'content_filter' : 'failure';
}
