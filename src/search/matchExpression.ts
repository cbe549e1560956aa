import { isCjkWord, splitWords, tokenizeWord } from '../text';

/** A query with few matches reads every index entry of each of its words. */
const MAX_QUERY_WORD_COUNT = 8;
/** A long prefix reads all of its matches, so the earlier words of a long query match whole words. */
const MAX_PREFIX_COUNT = 4;

/** Returns the distinct folded words of `query`. Quotes, `*` and other punctuation separate words. */
export function listQueryWords(query: string): string[] {
  return [...new Set(splitWords(query))].slice(0, MAX_QUERY_WORD_COUNT);
}

/** Returns an FTS5 expression that requires every word of `query`. Without words it matches nothing. */
export function buildMatchExpression(query: string): string {
  const words = listQueryWords(query);
  const firstPrefixIndex = words.length - MAX_PREFIX_COUNT;
  const phrases = words.map((word, index) => {
    if (isCjkWord(word)) return formatCjkPhrase(word);
    return index >= firstPrefixIndex ? `"${word}"*` : `"${word}"`;
  });
  return phrases.join(' ') || '""';
}

function formatCjkPhrase(word: string): string {
  const tokens = tokenizeWord(word);
  if (tokens.length === 1) return `"${word}"*`;
  // The last token of a CJK word is a single character, which is stored only at the end of a run.
  return `"${tokens.slice(0, -1).join(' ')}"`;
}
