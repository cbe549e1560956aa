import type { MarkdownIt, StateInline } from 'markdown-it';

import { CJK_RANGES } from '../../text/cjk';
import { isUnfinishedInline, matchAtPosition } from './parserState';
import { hasTexSyntax } from './texSyntax';

interface MathNotation {
  /**
   * Captures the content, then the closing delimiter, which is empty at the end of the text.
   * The content cannot contain another opening delimiter, which keeps parsing linear.
   */
  pattern: RegExp;
  isFormula: (content: string, nextCharacter: string) => boolean;
}

/** A word that follows something other than an operator, or a CJK letter. */
const prosePattern = new RegExp(`[\\w,.;:%]\\s[a-zA-Z]{2,}(?:\\s|$)|[${CJK_RANGES}]`, 'u');

const variablePattern = /(?:^|[^a-z])[a-z](?![a-z])/i;

function isProse(content: string): boolean {
  return !content.includes('\\') && prosePattern.test(content);
}

/** Rejects prices ("$5 to $10", "$$ or $$$") and variables ("$HOME/$USER"). */
function isDollarFormula(content: string, nextCharacter: string): boolean {
  if (/[\d${]/.test(nextCharacter)) return false;
  if (/\w/.test(nextCharacter) && !/[a-z\d})]$/i.test(content)) return false;
  if (/^[/,.;)，。、；）]/.test(content) || content.includes('**')) return false;

  const hasLeadingSpace = /^\s/.test(content);
  if (hasLeadingSpace !== /\s$/.test(content)) return false;
  if (hasLeadingSpace)
    return (hasTexSyntax(content) || variablePattern.test(content)) && !isProse(content);
  return !/^\d|\d$/.test(content) || !isProse(content);
}

const notations: MathNotation[] = [
  { pattern: /\\\(((?:[^\\]|\\[^()]){0,2000})(\\\)|$)/y, isFormula: () => true },
  // Without TeX syntax, `\[1\]` is a pair of escaped brackets.
  { pattern: /\\\[((?:[^\\]|\\[^[\]]){0,2000})(\\\]|$)/y, isFormula: hasTexSyntax },
  { pattern: /\$\$((?:[^\\$`]|\\[^]){0,2000})(\$\$|(?=\$?$))/y, isFormula: isDollarFormula },
  { pattern: /\$((?:[^\\$`\n]|\\.){0,2000})(\$|$)/y, isFormula: isDollarFormula },
];

function canBecomeFormula(source: string, content: string): boolean {
  const isPrice = /^\$ ?\d/.test(source) && !hasTexSyntax(content);
  return !isPrice && !isProse(content);
}

function parseInlineMath(state: StateInline, isSilent: boolean): boolean {
  const character = state.src[state.pos];
  if (character !== '$' && character !== '\\') return false;

  for (const { pattern, isFormula } of notations) {
    const [source, content = '', closingDelimiter] = matchAtPosition(state, pattern) ?? [];
    if (!source) continue;
    const endPosition = state.pos + source.length;

    if (closingDelimiter && content.trim() && isFormula(content, state.src.charAt(endPosition))) {
      if (!isSilent) state.push('math_inline', '', 0).content = content.trim();
      state.pos = endPosition;
      return true;
    }
    if (!closingDelimiter && isUnfinishedInline(state) && canBecomeFormula(source, content)) {
      state.pos = state.posMax;
      return true;
    }
  }
  return false;
}

/** Parses formulas within a line, and omits one whose closing delimiter has not streamed yet. */
export function inlineMathPlugin(markdownIt: MarkdownIt): void {
  markdownIt.inline.ruler.before('escape', 'math_inline', parseInlineMath);
}
