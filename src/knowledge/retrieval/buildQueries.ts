import { estimateTokens } from '../../text';
import { findSegmentEnd } from '../chunking/textBoundaries';

const MAX_FOLLOW_UP_TOKEN_COUNT = 15;

/**
 * Returns the texts to search for. A short question can be a follow-up or a new subject, so it is
 * searched both with `previousQuestion` and alone. No query is longer than `maxLength`.
 */
export function buildQueries(question: string, previousQuestion: string, maxLength: number) {
  const isShort = estimateTokens(question) <= MAX_FOLLOW_UP_TOKEN_COUNT;
  const texts = isShort ? [`${question}\n${previousQuestion}`, question] : [question];
  const queries = texts.map(text => text.slice(0, findSegmentEnd(text, 0, maxLength)).trim());
  return [...new Set(queries)].filter(query => query !== '');
}
