import type { JsonObject } from '../../core';
import type { ReplyEnd, ReplyParser } from '../adapter';
import type { ChatStreamEvent, ReportedUsage } from '../chatProvider';
import { parseResponse } from '../responseSchemas';
import { createSearchEvents, type WebSource } from '../stream/searchResults';
import { createThinkTagParser } from '../stream/thinkTags';
import { chunkSchema, type Delta, type Usage } from './chunkSchema';
import {
  appendReasoningDetail,
  getDetailText,
  type ReasoningField,
  type ReplyMetadata,
} from './replyMetadata';
import { createToolCallCollector } from './toolCallCollector';

/** Every other reason is a normal stop. */
const FINISH_REASONS: Record<string, ReplyEnd['finishReason']> = {
  length: 'length',
  max_tokens: 'length',
  model_length: 'length',
  model_context_window_exceeded: 'length',
  content_filter: 'content_filter',
  sensitive: 'content_filter',
  error: 'failure',
  network_error: 'failure',
  insufficient_system_resource: 'failure',
};

export function createReplyParser(): ReplyParser {
  const textParser = createThinkTagParser();
  const toolCallCollector = createToolCallCollector();
  const reasoningDetails: JsonObject[] = [];
  const sources: WebSource[] = [];
  let content = '';
  let reasoningField: ReasoningField | undefined;
  let rawFinishReason: string | null = null;
  let isRefusal = false;

  function parseReasoning(delta: Delta): ChatStreamEvent[] {
    if (typeof delta.reasoning_content === 'string') reasoningField ??= 'reasoning_content';
    if (delta.reasoning) reasoningField ??= 'reasoning';
    const fragments = delta.reasoning_details ?? [];
    // A server that sends several of these fields repeats the same text in each.
    const text =
      delta.reasoning_content || delta.reasoning || fragments.map(getDetailText).join('');
    for (const fragment of fragments) appendReasoningDetail(reasoningDetails, fragment);
    return textParser.parseReasoning(text);
  }

  function parseText(text: string): ChatStreamEvent[] {
    content += text;
    return textParser.parseContent(text);
  }

  function parseContent(delta: Delta): ChatStreamEvent[] {
    if (delta.refusal) isRefusal = true;
    if (!Array.isArray(delta.content)) return parseText(delta.content || delta.refusal || '');
    return delta.content.flatMap(part => {
      if (!part.thinking) return parseText(part.text ?? '');
      reasoningField = 'content';
      return part.thinking.flatMap(({ text }) => textParser.parseReasoning(text ?? ''));
    });
  }

  function parseDelta(delta: Delta): ChatStreamEvent[] {
    delta.tool_calls?.forEach(toolCallCollector.addDelta);
    for (const { url_citation: citation } of delta.annotations ?? []) {
      if (!citation) continue;
      const { url, title, end_index: endOffset } = citation;
      sources.push({ url, title, endOffsets: endOffset ? [endOffset] : [] });
    }
    return parseReasoning(delta).concat(parseContent(delta));
  }

  return {
    parseChunk(json) {
      const chunk = parseResponse(chunkSchema, json);
      const choice = chunk.choices?.[0];
      const events = parseDelta(choice?.delta ?? choice?.message ?? {});
      rawFinishReason ||= choice?.finish_reason || null;
      chunk.web_search?.forEach(({ link, title }) =>
        sources.push({ url: link, title, endOffsets: [] })
      );
      const usage = chunk.usage ?? choice?.usage ?? chunk.x_groq?.usage;
      return usage ? [...events, { type: 'usage', usage: convertUsage(usage) }] : events;
    },

    finishReply() {
      const calls = toolCallCollector.listCalls();
      const extraContents = calls.map(call => call.extraContent);
      const metadata: ReplyMetadata = { reasoningField, reasoningDetails, extraContents };
      return {
        events: [
          ...textParser.flushText(),
          ...createSearchEvents({ content, sources, offsetUnit: 'code_point', suggestions: [] }),
        ],
        toolCalls: calls.map(({ extraContent, ...toolCall }) => toolCall),
        rawFinishReason,
        finishReason: isRefusal
          ? 'content_filter'
          : (FINISH_REASONS[rawFinishReason ?? ''] ?? 'stop'),
        metadata: calls.length > 0 ? metadata : null,
      };
    },
  };
}

function convertUsage(usage: Usage): ReportedUsage {
  // Some servers count reasoning in the total but not in `completion_tokens`.
  const tokensAfterPrompt = (usage.total_tokens ?? 0) - usage.prompt_tokens;
  return {
    tokensIn: usage.prompt_tokens,
    tokensOut: Math.max(usage.completion_tokens, tokensAfterPrompt),
  };
}
