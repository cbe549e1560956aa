import { CJK_RANGES } from './cjk';

const accentPattern = /[\u0300-\u036f]/g;
const wordPattern = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*/gu;
const cjkRunPattern = new RegExp(`[${CJK_RANGES}]+`, 'gu');
const cjkStartPattern = new RegExp(`^[${CJK_RANGES}]`, 'u');
const scriptRunPattern = new RegExp(`[${CJK_RANGES}]+|[^${CJK_RANGES}]+`, 'gu');

/** Removes differences of case, accents and character width. */
export function foldText(text: string): string {
  return text.normalize('NFKD').toLowerCase().replace(accentPattern, '').normalize('NFC');
}

/** Returns the folded words of `text`. A run of CJK characters is one word. */
export function splitWords(text: string): string[] {
  return foldText(text).replace(cjkRunPattern, ' $& ').match(wordPattern) ?? [];
}

/** As `splitWords`, but each word is as it was written, with its index in `text`. */
export function locateWords(text: string): { word: string; index: number }[] {
  return [...text.matchAll(wordPattern)].flatMap(({ 0: letters, index }) =>
    [...letters.matchAll(scriptRunPattern)].map(run => ({ word: run[0], index: index + run.index }))
  );
}

export function isCjkWord(word: string): boolean {
  return cjkStartPattern.test(word);
}

/**
 * Chinese has no spaces, so each character of a CJK word starts a token of up to two characters:
 * "押金条" gives "押金", "金条" and "条". Any other word is one token.
 */
export function tokenizeWord(word: string): string[] {
  if (!isCjkWord(word)) return [word];
  const characters = [...word];
  return characters.map((character, index) => character + (characters[index + 1] ?? ''));
}

/** Returns the value of a `searchText` column: the tokens of `text`, separated by spaces. */
export function createSearchText(text: string): string {
  return splitWords(text).flatMap(tokenizeWord).join(' ');
}
