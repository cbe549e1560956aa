import type { MarkdownIt, StateBlock } from 'markdown-it';

import { getLineText, isOutdented } from './parserState';

const markdownFencePattern = /^```(?:markdown|md)$/i;
const openingFencePattern = /^```\w[^`]*$/;

function parseMarkdownFence(state: StateBlock, startLine: number, endLine: number): boolean {
  if (!markdownFencePattern.test(getLineText(state, startLine))) return false;

  let depth = 1;
  let line = startLine + 1;
  for (; line < endLine && !isOutdented(state, line); line++) {
    const text = getLineText(state, line);
    if (openingFencePattern.test(text)) depth += 1;
    if (text === '```') depth -= 1;
    if (depth === 0) break;
  }

  state.line = depth === 0 ? line + 1 : line;
  // Unlike a `fence` token, a `code_block` is not frozen line by line, which would lose `depth`.
  const token = state.push('code_block', 'code', 0);
  token.info = 'markdown';
  token.content = state.getLines(startLine + 1, line, state.sCount[startLine] ?? 0, true);
  token.map = [startLine, state.line];
  return true;
}

/** Models put a README with its own code fences in a `markdown` fence of the same length. */
export function nestedFencesPlugin(markdownIt: MarkdownIt): void {
  markdownIt.block.ruler.before('fence', 'markdown_fence', parseMarkdownFence);
}
