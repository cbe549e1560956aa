import type { MarkdownIt, StateInline } from 'markdown-it';

import { matchAtPosition } from './parserState';

const tagPattern = /<br ?\/?>\s*/iy;

function parseLineBreakTag(state: StateInline, isSilent: boolean): boolean {
  const match = state.src[state.pos] === '<' && matchAtPosition(state, tagPattern);
  if (!match) return false;
  if (!isSilent) state.push('hardbreak', 'br', 0);
  state.pos += match[0].length;
  return true;
}

/** `<br>` is the only way to break a line in a table cell. Every other HTML tag stays text. */
export function lineBreakTagsPlugin(markdownIt: MarkdownIt): void {
  markdownIt.inline.ruler.before('autolink', 'line_break_tag', parseLineBreakTag);
}
