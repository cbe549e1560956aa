import type { WebCitation } from '../../core';
import { countUtf8Bytes } from '../../http';
import type { ChatStreamEvent, CitationMarker, SearchSuggestion } from '../chatProvider';

const WEB_URL = /^https?:\/\/([^/?#\s]+)/i;

export interface WebSource {
  url: string;
  title?: string | null;
  /** The offsets in the content at which the passages that cite this source end. */
  endOffsets: number[];
}

type OffsetUnit = 'utf8_byte' | 'code_point';

interface SearchReport {
  content: string;
  sources: WebSource[];
  offsetUnit: OffsetUnit;
  suggestions: SearchSuggestion[];
}

/** Returns a `search_results` event with one citation per web URL, or none for an empty report. */
export function createSearchEvents(report: SearchReport): ChatStreamEvent[] {
  const { content, offsetUnit, suggestions } = report;
  const sources = report.sources.filter(source => WEB_URL.test(source.url));
  if (sources.length === 0 && suggestions.length === 0) return [];

  const contentIndexes = mapOffsetsToIndexes(content, offsetUnit);
  const citations: WebCitation[] = [];
  const markers = new Map<string, CitationMarker>();
  for (const { url, title, endOffsets } of sources) {
    if (!citations.some(citation => citation.url === url)) {
      citations.push({ kind: 'web', url, title: title || (WEB_URL.exec(url)?.[1] ?? url) });
    }
    const citationIndex = citations.findIndex(citation => citation.url === url);
    for (const endOffset of endOffsets) {
      const contentIndex = contentIndexes[endOffset] ?? content.length;
      markers.set(`${contentIndex}:${citationIndex}`, { contentIndex, citationIndex });
    }
  }
  return [{ type: 'search_results', citations, markers: [...markers.values()], suggestions }];
}

/** Returns the string index for each offset. An offset inside a character maps to its end. */
function mapOffsetsToIndexes(text: string, unit: OffsetUnit): number[] {
  const indexes = [0];
  let index = 0;
  for (const character of text) {
    index += character.length;
    const unitCount = unit === 'utf8_byte' ? countUtf8Bytes(character) : 1;
    for (let count = 0; count < unitCount; count++) indexes.push(index);
  }
  return indexes;
}
