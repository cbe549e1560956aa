import { foldText, isCjkWord } from '../text';
import { findMatchRanges } from './highlights';
import { listQueryWords } from './matchExpression';

/** A line, or about 300 characters of a longer one up to the end of a word. */
const segmentPattern = /.{1,300}[\p{L}\p{N}\p{M}]{0,100}/gu;
const EXCERPT_LENGTH = 600;
const CONTEXT_CHARACTER_COUNT = 32;
const CJK_CONTEXT_CHARACTER_COUNT = 12;

/**
 * Returns the text of `content` from just before its first match. `formatExcerpt` turns a short
 * excerpt into one line of plain text, so a long message is never parsed as a whole.
 */
export function createSnippet(
  content: string,
  query: string,
  formatExcerpt: (excerpt: string) => string
): string {
  const queryWords = listQueryWords(query);
  const excerptIndex = findMatchingSegmentIndex(content, queryWords);
  const text = formatExcerpt(content.slice(excerptIndex, excerptIndex + EXCERPT_LENGTH));
  const [firstRange] = findMatchRanges(text, queryWords);
  const startIndex = findContextStart(text, firstRange?.start ?? 0);
  return (excerptIndex + startIndex > 0 ? '…' : '') + text.slice(startIndex);
}

function findMatchingSegmentIndex(content: string, queryWords: readonly string[]): number {
  for (const { 0: segment, index } of content.matchAll(segmentPattern)) {
    // Folding a whole segment is much faster than folding each of its words.
    const foldedSegment = foldText(segment);
    const containedWords = queryWords.filter(word => foldedSegment.includes(word));
    if (containedWords.length > 0 && findMatchRanges(segment, containedWords).length > 0)
      return index;
  }
  return 0;
}

/** Returns the index at which the context before a match starts, without a partial word. */
function findContextStart(text: string, matchIndex: number): number {
  const characterCount = isCjkWord(text.slice(matchIndex))
    ? CJK_CONTEXT_CHARACTER_COUNT
    : CONTEXT_CHARACTER_COUNT;
  const context = [...text.slice(0, matchIndex)].slice(-characterCount).join('');
  if (context.length === matchIndex) return 0;
  return matchIndex - context.length + context.indexOf(' ') + 1;
}
