import { splitWords, tokenizeWord } from '../text';

const MAX_QUERY_WORD_COUNT = 16;

/** Returns the distinct folded words of `query`. Quotes, `*` and other punctuation separate words. */
export function listQueryWords(query: string): string[] {
  return [...new Set(splitWords(query))].slice(0, MAX_QUERY_WORD_COUNT);
}

/** Returns an FTS5 expression that requires every word of `query`. Without words it matches nothing. */
export function buildMatchExpression(query: string): string {
  return listQueryWords(query).map(formatPhrase).join(' ') || '""';
}

function formatPhrase(word: string): string {
  const tokens = tokenizeWord(word);
  if (tokens.length === 1) return `"${word}"*`;
  // The last token of a CJK word is a single character, which is stored only at the end of a run.
  return `"${tokens.slice(0, -1).join(' ')}"`;
}
