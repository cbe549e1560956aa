import type { MarkdownIt, StateBlock } from 'markdown-it';

import { getEnvironment, getLineText, isOutdented } from './parserState';
import { hasTexSyntax } from './texSyntax';

const MAX_LINE_COUNT = 60;
const DELIMITER_LENGTH = 2;
const closingDelimiters = new Map([
  ['$$', '$$'],
  ['\\[', '\\]'],
]);
const environmentStartPattern =
  /^\\begin\{((?:equation|align(?:at|ed)?|gather(?:ed)?|multline|eqnarray|cases|array|[pbBvV]?matrix)\*?)\}/;
const trailingPunctuationPattern = /^[.,;。，；]?$/;

interface FormulaDelimiters {
  opening: string;
  closing: string;
  /** The delimiters are `\begin` and `\end` commands, which belong to the formula. */
  isEnvironment: boolean;
}

interface FormulaLines {
  lines: string[];
  isStreaming: boolean;
}

/** Returns `text` without `closingDelimiter`, or `null` if more than punctuation follows it. */
function removeClosingDelimiter(text: string, closingDelimiter: string): string | null {
  const index = text.indexOf(closingDelimiter);
  const suffix = text.slice(index + closingDelimiter.length);
  return trailingPunctuationPattern.test(suffix) ? text.slice(0, index) + suffix : null;
}

/** `text` is what follows the opening delimiter on its line. */
function isFormulaStart(text: string, closingDelimiter: string): boolean {
  if (text.includes(closingDelimiter)) {
    return Boolean(removeClosingDelimiter(text, closingDelimiter));
  }
  return text === '' || hasTexSyntax(text);
}

function readDelimiters(firstLine: string): FormulaDelimiters | null {
  const [command, name] = environmentStartPattern.exec(firstLine) ?? [];
  if (command) return { opening: command, closing: `\\end{${name}}`, isEnvironment: true };

  const opening = firstLine.slice(0, DELIMITER_LENGTH);
  const closing = closingDelimiters.get(opening);
  if (!closing || !isFormulaStart(firstLine.slice(DELIMITER_LENGTH), closing)) return null;
  return { opening, closing, isEnvironment: false };
}

/** Whether the paragraph before `line` has an unclosed formula, as in "So: $$", "x = 1", "$$". */
function isInInlineFormula(state: StateBlock, line: number): boolean {
  if (state.parentType !== 'paragraph') return false;
  const paragraph = state.src.slice(state.bMarks[state.line], state.bMarks[line]);
  const delimiterCount = paragraph.split('$$').length - 1;
  return delimiterCount % 2 === 1 || paragraph.lastIndexOf('\\[') > paragraph.lastIndexOf('\\]');
}

function readFormulaLines(
  state: StateBlock,
  startLine: number,
  endLine: number,
  { opening, closing }: FormulaDelimiters
): FormulaLines | null {
  const lines: string[] = [];
  for (let line = startLine; line < endLine; line++) {
    if (lines.length === MAX_LINE_COUNT || isOutdented(state, line)) return null;
    const text = getLineText(state, line).slice(line === startLine ? opening.length : 0);
    if (text.includes(closing)) {
      const lastLine = removeClosingDelimiter(text, closing);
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
  const delimiters = readDelimiters(firstLine);
  if (!delimiters) return false;
  const { opening, closing, isEnvironment } = delimiters;
  const canContinueFormula = isEnvironment || firstLine === '$$';
  // The first line alone ends the preceding block, so later lines cannot change a frozen block.
  if (isSilent) return !(canContinueFormula && isInInlineFormula(state, startLine));

  const formula = readFormulaLines(state, startLine, endLine, delimiters);
  if (!formula) return false;

  state.line = startLine + formula.lines.length;
  const token = state.push('math_block', '', 0);
  const tex = formula.lines.join('\n');
  token.content = isEnvironment ? opening + tex + closing : tex.trim();
  token.meta = { isStreaming: formula.isStreaming };
  token.map = [startLine, state.line];
  return true;
}

/** Parses `$$…$$`, `\[…\]` and math environments on lines of their own. */
export function blockMathPlugin(markdownIt: MarkdownIt): void {
  markdownIt.block.ruler.after('fence', 'math_block', parseBlockMath, {
    alt: ['paragraph', 'reference', 'blockquote', 'list'],
  });
}
