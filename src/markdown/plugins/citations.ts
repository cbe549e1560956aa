import type { MarkdownIt, StateInline } from 'markdown-it';

import { getEnvironment, matchAtPosition } from './parserState';

/** `[1]`, `[^1]` or `[1, 2]`, unless it is the label of a link. */
const markerPattern = /\[\^?(\d+(?:[,，、] ?\d+)*)\](?!\()/y;

function parseCitation(state: StateInline, isSilent: boolean): boolean {
  // markdown-it scans link labels in silent mode, and rejects a label with a bracketed token in it.
  if (state.src[state.pos] !== '[' || isSilent || state.linkLevel > 0) return false;
  const [marker, numberList] = matchAtPosition(state, markerPattern) ?? [];
  if (!marker || !numberList) return false;

  const { citationCount } = getEnvironment(state);
  const citationNumbers = numberList.split(/\D+/).map(Number);
  if (citationNumbers.some(number => number < 1 || number > citationCount)) return false;

  for (const citationNumber of citationNumbers) {
    state.push('citation', '', 0).content = String(citationNumber);
  }
  state.pos += marker.length;
  return true;
}

export function citationsPlugin(markdownIt: MarkdownIt): void {
  markdownIt.inline.ruler.before('link', 'citation', parseCitation);
}
