import type { CharacterSummary } from '../core';
import { foldText } from '../text';

/** Keeps the characters whose name, nickname and tags together contain every word of `query`. */
export function filterCharacters(
  characters: readonly CharacterSummary[],
  query: string
): readonly CharacterSummary[] {
  const words = foldText(query).match(/\S+/g);
  if (!words) return characters;
  return characters.filter(({ name, nickname, tags }) => {
    const searchedText = foldText([name, nickname, ...tags].join('\n'));
    return words.every(word => searchedText.includes(word));
  });
}
