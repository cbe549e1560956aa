import { CJK_RANGES } from '../../text';
import { replaceRadicals } from './replaceRadicals';

export interface PdfLine {
  text: string;
  /** In points from the bottom of the page. */
  baselineY: number;
}

/** A gap of more than this multiple of the page's usual line spacing starts a paragraph. */
const PARAGRAPH_GAP_RATIO = 1.3;
const MAX_UNMAPPED_RATIO = 0.3;

const cjkClass = `[${CJK_RANGES}\\u3000-\\u303f\\uff00-\\uffef]`;
const cjkWrapPattern = new RegExp(`(${cjkClass})\\n(?=${cjkClass})`, 'gu');
const hyphenatedWrapPattern = /(\p{Ll})-\n(?=\p{Ll})/gu;
const midSentenceWrapPattern = /([^\n])\n(?=\p{Ll})/gu;
/** What PDF.js returns for a glyph that its font does not map to a character. */
const unmappedPattern = /(?!\s)[\p{Cc}\p{Co}\ufffd]/gu;

/** Returns a page's text with its paragraphs marked and its wrapped lines joined. */
export function joinPdfLines(pageLines: readonly PdfLine[]): string {
  const lines = pageLines.filter(line => line.text.trim() !== '');
  const gaps = lines.slice(1).map((line, index) => lines[index]!.baselineY - line.baselineY);
  const paragraphGap = getLowerMedian(gaps.filter(gap => gap > 0)) * PARAGRAPH_GAP_RATIO;
  const text = lines
    .map((line, index) => line.text.trim() + ((gaps[index] ?? 0) > paragraphGap ? '\n\n' : '\n'))
    .join('');
  return replaceRadicals(text)
    .replace(cjkWrapPattern, '$1')
    .replace(hyphenatedWrapPattern, '$1')
    .replace(midSentenceWrapPattern, '$1 ')
    .trim();
}

export function isGarbled(text: string): boolean {
  const unmappedCount = text.match(unmappedPattern)?.length ?? 0;
  return unmappedCount > text.length * MAX_UNMAPPED_RATIO;
}

function getLowerMedian(values: readonly number[]): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.floor((values.length - 1) / 2)] ?? 0;
}
