import { CJK_RANGES } from './cjk';

const CHARACTERS_PER_TOKEN = 4;
const cjkRunPattern = new RegExp(`[${CJK_RANGES}\\u3000-\\u303f\\uff00-\\uffef]+`, 'gu');

/** Counts one token per CJK letter or punctuation mark, and one per four other characters. */
export function estimateTokens(text: string): number {
  const otherLength = text.replace(cjkRunPattern, '').length;
  return text.length - otherLength + Math.ceil(otherLength / CHARACTERS_PER_TOKEN);
}
