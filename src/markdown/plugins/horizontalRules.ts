import type { MarkdownIt, StateBlock } from 'markdown-it';

import { getLineText } from './parserState';

function parseEqualsRule(state: StateBlock, line: number, _endLine: number, isSilent: boolean) {
  if (!/^={3,}$/.test(getLineText(state, line))) return false;
  if (isSilent) return true;
  state.line = line + 1;
  state.push('hr', 'hr', 0).map = [line, state.line];
  return true;
}

/**
 * A line of `---` or `===` is always a rule. CommonMark turns the paragraph directly above it into a
 * heading, but in a story it separates two scenes.
 */
export function horizontalRulesPlugin(markdownIt: MarkdownIt): void {
  markdownIt.disable('lheading');
  markdownIt.block.ruler.after('hr', 'equals_rule', parseEqualsRule, { alt: ['paragraph'] });
}
