import type { MarkdownIt, StateInline } from 'markdown-it';

import { closesEmphasis, matchAtPosition } from './parserState';

const literalPatterns = [
  // Products and powers: 2*3, (a+b)*c, x**2
  /(?<=[a-z\d)\]])(?:\*(?=[a-z\d(])|\*\*(?=\d))/iy,
  // Globs: src/*.ts, src/**/*.ts
  /(?<=\/)\*\*?(?=\/|\.\w)/y,
  // A drawn-out Chinese particle: 好呀~~
  /(?<=[呀啊啦哦呢吧嘛哟喵])~+/y,
  // Python's special names. Any other word between double underscores is bold.
  /__(?:init|main|name|file|all|doc|dict|class|str|repr|len|call|new|enter|exit|pycache)__/y,
];

function parseLiteralDelimiter(state: StateInline, isSilent: boolean): boolean {
  if (!'*_~'.includes(state.src.charAt(state.pos)) || closesEmphasis(state)) return false;
  for (const pattern of literalPatterns) {
    const match = matchAtPosition(state, pattern);
    if (!match) continue;
    if (!isSilent) state.pending += match[0];
    state.pos += match[0].length;
    return true;
  }
  return false;
}

/** Keeps the delimiters that markdown-it reads as emphasis but that belong to the text. */
export function literalDelimitersPlugin(markdownIt: MarkdownIt): void {
  markdownIt.inline.ruler.before('strikethrough', 'literal_delimiter', parseLiteralDelimiter);
}
