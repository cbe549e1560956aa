import type { Citation, FinishReason, JsonObject, ToolCall } from '../core';
import type {
  ChatStreamEvent,
  CitationMarker,
  ReportedUsage,
  SearchSuggestion,
} from './chatProvider';

export interface ChatReply {
  content: string;
  reasoning: string;
  toolCalls: ToolCall[];
  /** The marker `[n]` in `content` refers to `citations[n - 1]`. */
  citations: Citation[];
  searchSuggestions: SearchSuggestion[];
  /** The request fields, such as `temperature`, whose values the provider refused. */
  rejectedParameters: string[];
  providerMetadata: JsonObject | null;
  usage: ReportedUsage | null;
  /** `null` until the reply is complete. */
  finishReason: FinishReason | null;
}

/** Web citations are numbered after `citations`, which can hold the passages sent to the model. */
export function createEmptyReply(citations: Citation[] = []): ChatReply {
  return {
    content: '',
    reasoning: '',
    toolCalls: [],
    citations,
    searchSuggestions: [],
    rejectedParameters: [],
    providerMetadata: null,
    usage: null,
    finishReason: null,
  };
}

export function reduceReply(reply: ChatReply, event: ChatStreamEvent): ChatReply {
  switch (event.type) {
    case 'content_delta':
      return { ...reply, content: reply.content + event.text };
    case 'reasoning_delta':
      return { ...reply, reasoning: reply.reasoning + event.text };
    case 'content_was_reasoning':
      return { ...reply, content: '', reasoning: reply.reasoning + reply.content };
    case 'tool_call':
      return { ...reply, toolCalls: [...reply.toolCalls, event.toolCall] };
    case 'search_results':
      return {
        ...reply,
        content: insertMarkers(reply.content, event.markers, reply.citations.length + 1),
        citations: [...reply.citations, ...event.citations],
        searchSuggestions: event.suggestions,
      };
    case 'usage':
      return { ...reply, usage: event.usage };
    case 'parameter_rejected':
      return { ...reply, rejectedParameters: [...reply.rejectedParameters, event.parameter] };
    case 'finish':
      return {
        ...reply,
        finishReason: event.finishReason,
        providerMetadata: event.providerMetadata,
      };
  }
}

/** Skips a marker in a code block, where it would change the code or break the closing fence. */
function insertMarkers(content: string, markers: CitationMarker[], firstNumber: number): string {
  const codeBlocks = [...content.matchAll(/```[^]*?(```|$)/g)];
  const orderedMarkers = markers
    .filter(marker => !codeBlocks.some(codeBlock => endsInMatch(marker, codeBlock)))
    .sort((a, b) => a.contentIndex - b.contentIndex || a.citationIndex - b.citationIndex);
  let markedContent = '';
  let startIndex = 0;
  for (const { contentIndex, citationIndex } of orderedMarkers) {
    markedContent += `${content.slice(startIndex, contentIndex)}[${firstNumber + citationIndex}]`;
    startIndex = contentIndex;
  }
  return markedContent + content.slice(startIndex);
}

function endsInMatch({ contentIndex }: CitationMarker, match: RegExpExecArray): boolean {
  return contentIndex > match.index && contentIndex <= match.index + match[0].length;
}
