import type { JsonObject } from './json';

export type CharacterErrorCode = never;

export interface Character {
  id: string;
  name: string;
  avatarPath: string | null;
  description: string;
  personality: string;
  scenario: string;
  firstMes: string;
  mesExample: string;
  systemPrompt: string;
  postHistoryInstructions: string;
  creatorNotes: string;
  altGreetings: string[];
  tags: string[];
  characterBook: JsonObject | null;
  sourceSpec: string;
  /** The imported card, so that an export preserves the fields that Keyfold does not use. */
  originalCard: JsonObject | null;
  updatedAt: number;
}
