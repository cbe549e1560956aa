import { foldText, isCjkWord, locateWords } from '../text';
import { listQueryWords } from './matchExpression';

interface TextRange {
  start: number;
  end: number;
}

/** Splits `text` for highlighting: the parts at odd indices match a word of `query`. */
export function splitAtMatches(text: string, query: string): string[] {
  const parts: string[] = [];
  let index = 0;
  for (const { start, end } of findMatchRanges(text, listQueryWords(query))) {
    if (end <= index) continue;
    parts.push(text.slice(index, start), text.slice(Math.max(start, index), end));
    index = end;
  }
  return [...parts, text.slice(index)];
}

/** The ranges are ordered by their start, and can overlap. */
export function findMatchRanges(text: string, queryWords: readonly string[]): TextRange[] {
  return locateWords(text)
    .flatMap(({ word, index }) => findRangesInWord(word, index, queryWords))
    .sort((a, b) => a.start - b.start);
}

/** A CJK word matches anywhere in a run. Any other word matches as a whole, by its prefix. */
function findRangesInWord(
  word: string,
  wordIndex: number,
  queryWords: readonly string[]
): TextRange[] {
  const foldedWord = foldText(word);
  if (!isCjkWord(word)) {
    const isMatch = queryWords.some(queryWord => foldedWord.startsWith(queryWord));
    return isMatch ? [{ start: wordIndex, end: wordIndex + word.length }] : [];
  }
  return queryWords.flatMap(queryWord =>
    listOccurrences(foldedWord, queryWord).map(index => ({
      start: wordIndex + index,
      end: wordIndex + index + queryWord.length,
    }))
  );
}

function listOccurrences(text: string, word: string): number[] {
  const indices: number[] = [];
  for (let index = text.indexOf(word); index >= 0; index = text.indexOf(word, index + 1)) {
    indices.push(index);
  }
  return indices;
}
