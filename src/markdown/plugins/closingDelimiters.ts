import type { MarkdownIt, StateInline } from 'markdown-it';

import { closesEmphasis, matchAtPosition } from './parserState';

const ASTERISK_CODE = 0x2a;

const closingPatterns = [
  // **Note:**text, **"Quoted"**text, **Note: **text
  /(?<=[.,:;!?] ?|["”)%])\*\*+/y,
  // *She nods.*Then, *She nods. *"Yes."
  /(?<=[.,:;!?])\*|(?<=[.,:;!?] )\*(?=["“\s]|$)/y,
];

function parseClosingDelimiter(state: StateInline, isSilent: boolean): boolean {
  if (state.src[state.pos] !== '*' || isSilent || !closesEmphasis(state)) return false;
  const [asterisks] = closingPatterns.flatMap(pattern => matchAtPosition(state, pattern) ?? []);
  if (!asterisks) return false;

  for (const asterisk of asterisks) {
    state.push('text', '', 0).content = asterisk;
    state.delimiters.push({
      marker: ASTERISK_CODE,
      length: asterisks.length,
      token: state.tokens.length - 1,
      end: -1,
      open: false,
      close: true,
    });
  }
  state.pos += asterisks.length;
  return true;
}

/** Closes emphasis after punctuation, where CommonMark rejects a missing or misplaced space. */
export function closingDelimitersPlugin(markdownIt: MarkdownIt): void {
  markdownIt.inline.ruler.before('emphasis', 'closing_delimiter', parseClosingDelimiter);
}
