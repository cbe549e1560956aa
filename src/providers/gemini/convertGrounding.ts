import type { ChatStreamEvent, SearchSuggestion } from '../chatProvider';
import { createSearchEvents } from '../stream/searchResults';
import type { Grounding } from './responseSchema';

/** In a stream, `groundingChunkIndices` refers to the chunks of all events together. */
export function convertGrounding(groundings: Grounding[], content: string): ChatStreamEvent[] {
  const chunks = groundings.flatMap(grounding => grounding.groundingChunks ?? []);
  const supports = groundings.flatMap(grounding => grounding.groundingSupports ?? []);
  const queries = groundings.flatMap(grounding => grounding.webSearchQueries ?? []);
  const sources = chunks.flatMap(({ web }, chunkIndex) => {
    if (!web) return [];
    const endOffsets = supports
      .filter(support => support.groundingChunkIndices?.includes(chunkIndex))
      .flatMap(support => support.segment?.endIndex ?? []);
    return { url: web.uri, title: web.title, endOffsets };
  });
  const suggestions = [...new Set(queries)].filter(Boolean).map(toSuggestion);
  return createSearchEvents({ content, sources, offsetUnit: 'utf8_byte', suggestions });
}

function toSuggestion(query: string): SearchSuggestion {
  return { query, url: `https://www.google.com/search?q=${encodeURIComponent(query)}` };
}
