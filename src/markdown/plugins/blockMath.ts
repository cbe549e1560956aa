import type { MarkdownIt, StateBlock } from 'markdown-it';

import { getEnvironment } from './parserState';
import { hasTexSyntax } from './texSyntax';

const MAX_LINE_COUNT = 60;
const DELIMITER_LENGTH = 2;
const closingDelimiters = new Map([
  ['$$', '$$'],
  ['\\[', '\\]'],
]);
const trailingPunctuationPattern = /^[.,;。，；]?$/;

interface FormulaLines {
  lines: string[];
  isStreaming: boolean;
}

function getLineText(state: StateBlock, line: number): string {
  return state.src.slice(state.bMarks[line], state.eMarks[line]).trim();
}

function isOutdented(state: StateBlock, line: number): boolean {
  return !state.isEmpty(line) && (state.sCount[line] ?? 0) < state.blkIndent;
}

/** Returns `text` without `closingDelimiter`, or `null` if more than punctuation follows it. */
function removeClosingDelimiter(text: string, closingDelimiter: string): string | null {
  const index = text.indexOf(closingDelimiter);
  const suffix = text.slice(index + DELIMITER_LENGTH);
  return trailingPunctuationPattern.test(suffix) ? text.slice(0, index) + suffix : null;
}

/** `text` is what follows the opening delimiter on its line. */
function isFormulaStart(text: string, closingDelimiter: string): boolean {
  if (text.includes(closingDelimiter)) {
    return Boolean(removeClosingDelimiter(text, closingDelimiter));
  }
  return text === '' || hasTexSyntax(text);
}

/** Whether the paragraph before `line` has an unmatched `$$`, as in "So: $$", "x = 1", "$$". */
function closesInlineFormula(state: StateBlock, line: number): boolean {
  if (state.parentType !== 'paragraph' || getLineText(state, line) !== '$$') return false;
  const paragraph = state.src.slice(state.bMarks[state.line], state.bMarks[line]);
  const delimiterCount = paragraph.split('$$').length - 1;
  return delimiterCount % 2 === 1;
}

function readFormulaLines(
  state: StateBlock,
  startLine: number,
  endLine: number,
  closingDelimiter: string
): FormulaLines | null {
  const lines: string[] = [];
  for (let line = startLine; line < endLine; line++) {
    if (lines.length === MAX_LINE_COUNT || isOutdented(state, line)) return null;
    const text = getLineText(state, line).slice(line === startLine ? DELIMITER_LENGTH : 0);
    if (text.includes(closingDelimiter)) {
      const lastLine = removeClosingDelimiter(text, closingDelimiter);
      return lastLine === null ? null : { lines: [...lines, lastLine], isStreaming: false };
    }
    // Formulas do not nest, so a second opening bracket means that this one is never closed.
    if (text.startsWith('\\[')) return null;
    lines.push(text);
  }
  const isAtEndOfText = state.bMarks[endLine] === state.src.length;
  return isAtEndOfText && getEnvironment(state).isStreaming ? { lines, isStreaming: true } : null;
}

function parseBlockMath(
  state: StateBlock,
  startLine: number,
  endLine: number,
  isSilent: boolean
): boolean {
  const firstLine = getLineText(state, startLine);
  const closingDelimiter = closingDelimiters.get(firstLine.slice(0, DELIMITER_LENGTH));
  if (!closingDelimiter || !isFormulaStart(firstLine.slice(DELIMITER_LENGTH), closingDelimiter)) {
    return false;
  }
  // The first line alone ends the preceding block, so later lines cannot change a frozen block.
  if (isSilent) return !closesInlineFormula(state, startLine);

  const formula = readFormulaLines(state, startLine, endLine, closingDelimiter);
  if (!formula) return false;

  state.line = startLine + formula.lines.length;
  const token = state.push('math_block', '', 0);
  token.content = formula.lines.join('\n').trim();
  token.meta = { isStreaming: formula.isStreaming };
  token.map = [startLine, state.line];
  return true;
}

/** Parses `$$…$$` and `\[…\]` on lines of their own. */
export function blockMathPlugin(markdownIt: MarkdownIt): void {
  markdownIt.block.ruler.after('fence', 'math_block', parseBlockMath, {
    alt: ['paragraph', 'reference', 'blockquote', 'list'],
  });
}
