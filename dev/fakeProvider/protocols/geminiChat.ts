import { z } from 'zod';

import {
  ApiError,
  type Conversation,
  type ConversationMessage,
  type FakeReply,
  type ReplyEncoder,
} from '../types';

const FINISH_REASONS = { stop: 'STOP', length: 'MAX_TOKENS', content_filter: 'SAFETY' };

const partSchema = z.strictObject({
  text: z.string().min(1).optional(),
  inlineData: z.object({ mimeType: z.string(), data: z.string() }).optional(),
  functionCall: z.object({ name: z.string(), args: z.looseObject({}) }).optional(),
  functionResponse: z
    .object({ name: z.string(), response: z.object({ output: z.string() }) })
    .optional(),
  thoughtSignature: z.string().optional(),
});

const contentSchema = z.strictObject({
  role: z.enum(['user', 'model']),
  parts: z.array(partSchema).min(1),
});

const declarationSchema = z.strictObject({
  name: z.string().regex(/^[A-Za-z_][\w-]{0,63}$/),
  description: z.string(),
  parametersJsonSchema: z.looseObject({}),
});

const toolSchema = z.strictObject({
  functionDeclarations: z.array(declarationSchema).min(1).optional(),
  google_search: z.object({}).optional(),
});

const requestSchema = z.strictObject({
  contents: z.array(contentSchema).min(1),
  systemInstruction: z.object({ parts: z.array(partSchema).min(1) }).optional(),
  generationConfig: z.object({ maxOutputTokens: z.number().optional() }).optional(),
  safetySettings: z.unknown().optional(),
  tools: z.array(toolSchema).default([]),
  toolConfig: z
    .object({
      functionCallingConfig: z.object({ mode: z.string() }).optional(),
      includeServerSideToolInvocations: z.boolean().optional(),
    })
    .default({}),
});

type Content = z.infer<typeof contentSchema>;

export function parseConversation(modelId: string, body: unknown): Conversation {
  const { contents, systemInstruction, generationConfig, tools, toolConfig } =
    requestSchema.parse(body);
  const declarations = tools.flatMap(tool => tool.functionDeclarations ?? []);
  const searchOn = tools.some(tool => tool.google_search);
  if (searchOn && declarations.length > 0 && !toolConfig.includeServerSideToolInvocations) {
    throw new ApiError(400, 'Built-in tools and function calling cannot be combined.');
  }
  checkFunctionCalls(modelId, contents);

  const systemText = systemInstruction?.parts.map(part => part.text).join('') ?? '';
  const callableTools = toolConfig.functionCallingConfig?.mode === 'NONE' ? [] : declarations;
  return {
    modelId,
    messages: [
      { role: 'system', text: systemText, imageCount: 0 },
      ...contents.flatMap(toMessages),
    ],
    tools: callableTools.map(tool => ({ ...tool, inputSchema: tool.parametersJsonSchema })),
    searchOn,
    maxTokens: generationConfig?.maxOutputTokens,
  };
}

function checkFunctionCalls(modelId: string, contents: Content[]): void {
  const validSignatures = [createSignature(modelId), 'skip_thought_signature_validator'];
  let callCount = 0;
  for (const { parts } of contents) {
    if (parts.filter(part => part.functionResponse).length !== callCount) {
      throw new ApiError(400, 'The function response parts must match the function call parts.');
    }
    const calls = parts.filter(part => part.functionCall);
    if (calls[0] && !validSignatures.includes(calls[0].thoughtSignature ?? '')) {
      throw new ApiError(400, 'Function call is missing a valid thought_signature.');
    }
    callCount = calls.length;
  }
}

function toMessages({ role, parts }: Content): ConversationMessage[] {
  const results = parts.flatMap(part => part.functionResponse?.response.output ?? []);
  if (results.length > 0) return results.map(text => ({ role: 'tool', text, imageCount: 0 }));
  const text = parts.map(part => part.text).join('');
  const imageCount = parts.filter(part => part.inlineData).length;
  return [{ role: role === 'model' ? 'assistant' : 'user', text, imageCount }];
}

export function createEncoder(modelId: string): ReplyEncoder {
  return {
    contentType: 'text/event-stream',
    encodeReasoning: text => encodeEvent([{ text, thought: true }]),
    encodeContent: text => encodeEvent([{ text }]),
    encodeEnd(reply) {
      const { toolCalls, finishReason, usage } = reply;
      const callParts = toolCalls.map(call => ({
        functionCall: { name: call.name, args: call.arguments },
      }));
      // Only the first part has a signature. Without a call, that is a part with empty text.
      const [firstPart = { text: '' }, ...otherParts] = callParts;
      return encodeEvent(
        [{ ...firstPart, thoughtSignature: createSignature(modelId) }, ...otherParts],
        { finishReason: FINISH_REASONS[finishReason], groundingMetadata: createGrounding(reply) },
        { promptTokenCount: usage.tokensIn, candidatesTokenCount: usage.tokensOut }
      );
    },
  };
}

function createGrounding({ content, sources, searchQueries }: FakeReply): object {
  return {
    groundingChunks: sources.map(({ url, title }) => ({ web: { uri: url, title } })),
    groundingSupports: sources.map(({ citedText }, index) => ({
      segment: { endIndex: Buffer.from(content).indexOf(citedText) + Buffer.byteLength(citedText) },
      groundingChunkIndices: [index],
    })),
    webSearchQueries: searchQueries,
  };
}

function createSignature(modelId: string): string {
  return Buffer.from(`signature of ${modelId}`).toString('base64');
}

function encodeEvent(parts: object[], candidateFields = {}, usageMetadata?: object): string {
  const candidates = [{ content: { role: 'model', parts }, ...candidateFields }];
  return `data: ${JSON.stringify({ candidates, usageMetadata })}\r\n\r\n`;
}
