import type { Character } from '../core';
import { runFileTransaction, type FileStorage, type SqlExecutor } from '../database';
import { createSearchText } from '../text';
import { characterTable, getCharacter } from './characterTable';
import { replaceMacros } from './prompt/macros';

/** The character's chats keep their messages, with `userName` and its name in place of macros. */
export async function deleteCharacter(
  storage: FileStorage,
  characterId: string,
  userName: string
): Promise<void> {
  await runFileTransaction(storage, [], async transaction => {
    const character = await getCharacter(transaction, characterId);
    await replaceStoredMacros(transaction, character, userName);
    await characterTable.delete(transaction, characterId);
    if (character.avatarPath) await transaction.deleteAfterCommit([character.avatarPath]);
  });
}

/** Messages store their macros raw, and a chat without a character could not display them. */
async function replaceStoredMacros(executor: SqlExecutor, character: Character, userName: string) {
  const messages = await executor.selectAll<{ id: string; content: string }>(
    `SELECT messages.id, content FROM chats JOIN messages ON messages.chatId = chats.id
     WHERE characterId = ? AND role != 'tool' AND (instr(content, '{{') OR instr(content, '<'))`,
    [character.id]
  );
  for (const message of messages) {
    const content = replaceMacros(message.content, { character, userName, seed: message.id });
    if (content === message.content) continue;
    await executor.execute(
      'UPDATE messages SET content = ?, searchText = ?, updatedAt = ? WHERE id = ?',
      [content, createSearchText(content), Date.now(), message.id]
    );
  }
}
