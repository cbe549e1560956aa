import type { Character, CharacterSummary, JsonObject } from '../core';
import { defineTable, type SqlExecutor } from '../database';
import type { SqlValue } from '../platform';

const EXCERPT_LENGTH = 160;

export const characterTable = defineTable<Character>({
  name: 'characters',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    name: 'plain',
    nickname: 'plain',
    avatarPath: 'plain',
    tags: 'json',
    sourceSpec: 'plain',
    updatedAt: 'plain',
    creatorNotes: 'plain',
    description: 'plain',
    personality: 'plain',
    scenario: 'plain',
    firstMes: 'plain',
    altGreetings: 'json',
    mesExample: 'plain',
    systemPrompt: 'plain',
    postHistoryInstructions: 'plain',
    characterBook: 'json',
  },
});

/** The imported JSON of the same rows. It is separate because a chat turn must not load it. */
export const originalCardTable = defineTable<{ id: string; originalCard: JsonObject | null }>({
  name: 'characters',
  keyColumn: 'id',
  columns: { id: 'plain', originalCard: 'json' },
});

/** Rejects with `not_found`. */
export const getCharacter = characterTable.get;

export const findCharacter = characterTable.find;

/** Returns every character, the most recently imported or edited first. */
export function listCharacters(executor: SqlExecutor): Promise<CharacterSummary[]> {
  return selectSummaries(executor, 'ORDER BY updatedAt DESC, rowid DESC');
}

/** Returns the `count` characters that were most recently chatted with, imported or edited. */
export function listRecentCharacters(
  executor: SqlExecutor,
  count: number
): Promise<CharacterSummary[]> {
  const lastChatTime = 'SELECT max(chats.updatedAt) FROM chats WHERE characterId = characters.id';
  return selectSummaries(
    executor,
    `ORDER BY max(updatedAt, coalesce((${lastChatTime}), 0)) DESC, rowid DESC LIMIT ?`,
    [count]
  );
}

export async function findCharacterSummary(
  executor: SqlExecutor,
  characterId: string
): Promise<CharacterSummary | null> {
  const [summary] = await selectSummaries(executor, 'WHERE id = ?', [characterId]);
  return summary ?? null;
}

async function selectSummaries(executor: SqlExecutor, clauses: string, parameters?: SqlValue[]) {
  const rows = await executor.selectAll<Omit<CharacterSummary, 'tags'> & { tags: string }>(
    `SELECT id, name, nickname, avatarPath, tags,
       substr(iif(creatorNotes = '', description, creatorNotes), 1, ${EXCERPT_LENGTH}) AS excerpt
     FROM characters ${clauses}`,
    parameters
  );
  return rows.map(row => ({ ...row, tags: JSON.parse(row.tags) as string[] }));
}
