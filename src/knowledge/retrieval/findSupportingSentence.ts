import { splitSentences } from '../chunking/textBoundaries';
import { extractKeywords } from './keywords';

/** One shared keyword is usually a coincidence. */
const MIN_SHARED_KEYWORD_COUNT = 2;

/** Returns the sentence of `passage` with the most keywords in common with `replyText`, if any. */
export function findSupportingSentence(passage: string, replyText: string): string | null {
  const replyKeywords = new Set(extractKeywords(replyText));
  let bestSentence: string | null = null;
  let bestCount = MIN_SHARED_KEYWORD_COUNT - 1;
  for (const sentence of splitSentences(passage)) {
    const sharedCount = extractKeywords(sentence).filter(word => replyKeywords.has(word)).length;
    if (sharedCount > bestCount) {
      bestSentence = sentence.trim();
      bestCount = sharedCount;
    }
  }
  return bestSentence;
}
