import type { CharacterFields } from '../core';

export const emptyCharacterFields: CharacterFields = {
  name: '',
  nickname: '',
  description: '',
  personality: '',
  scenario: '',
  firstMes: '',
  mesExample: '',
  systemPrompt: '',
  postHistoryInstructions: '',
  creatorNotes: '',
  altGreetings: [],
  tags: [],
  characterBook: null,
};

/** Returns the first message and then its alternatives, without blank ones, with macros unreplaced. */
export function listGreetings({ firstMes, altGreetings }: CharacterFields): string[] {
  // Markdown would display an indented greeting as code.
  return [firstMes, ...altGreetings].map(text => text.trim()).filter(text => text !== '');
}
