import type { MarkdownIt, StateInline } from 'markdown-it';

import { matchAtPosition } from './parserState';

const literalPatterns = [
  // Products and powers: 2*3, (a+b)*c, x**2
  /(?<=[a-z\d)\]])(?:\*(?=[a-z\d(])|\*\*(?=\d))/iy,
  // Globs: src/*.ts, src/**/*.ts
  /(?<=\/)\*\*?(?=\/|\.\w)/y,
  // Python's special names. Any other word between double underscores is bold.
  /__(?:init|main|name|file|all|doc|dict|class|str|repr|len|call|new|enter|exit|pycache)__/y,
];

const asterisksPattern = /\*+/y;

/** Whether the asterisks at `state.pos` match the preceding delimiter, as in `**Step**1`. */
function closesEmphasis(state: StateInline): boolean {
  const previous = state.delimiters.at(-1);
  if (!previous?.open || previous.close) return false;
  return matchAtPosition(state, asterisksPattern)?.[0].length === previous.length;
}

function parseLiteralDelimiter(state: StateInline, isSilent: boolean): boolean {
  const character = state.src[state.pos];
  if ((character !== '*' && character !== '_') || closesEmphasis(state)) return false;
  for (const pattern of literalPatterns) {
    const match = matchAtPosition(state, pattern);
    if (!match) continue;
    if (!isSilent) state.pending += match[0];
    state.pos += match[0].length;
    return true;
  }
  return false;
}

/** Keeps asterisks and underscores that CommonMark reads as emphasis but that belong to the text. */
export function literalDelimitersPlugin(markdownIt: MarkdownIt): void {
  markdownIt.inline.ruler.before('emphasis', 'literal_delimiter', parseLiteralDelimiter);
}
