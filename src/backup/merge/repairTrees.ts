import { findNewestLeafId } from '../../chat';
import { AppError } from '../../core';
import type { SqlExecutor } from '../../database';

/** Moves the most recently changed imported folder of each cycle to the root. */
export async function breakFolderCycles(transaction: SqlExecutor): Promise<void> {
  let movedCount: number;
  do {
    movedCount = await transaction.execute(
      `UPDATE main.folders SET parentId = NULL WHERE id = (
         WITH RECURSIVE ancestors (id, ancestorId) AS (
           SELECT id, parentId FROM main.folders JOIN backup.folders AS imported USING (id, parentId)
           UNION
           SELECT ancestors.id, parentId FROM ancestors JOIN main.folders ON folders.id = ancestorId
         )
         SELECT id FROM ancestors JOIN main.folders USING (id)
         WHERE id = ancestorId ORDER BY updatedAt DESC LIMIT 1
       )`
    );
  } while (movedCount > 0);
}

/** A message only ever moves to one of its ancestors, so a cycle means an altered archive. */
export async function assertMessagesAcyclic(transaction: SqlExecutor): Promise<void> {
  // Every cycle has a message that does not follow its parent, so only those start a walk.
  const message = await transaction.selectFirst<{ id: string }>(
    `WITH RECURSIVE ancestors (id, ancestorId) AS (
       SELECT child.id, parent.id
       FROM main.messages AS child JOIN main.messages AS parent ON parent.id = child.parentId
       WHERE child.rowNumber <= parent.rowNumber
       UNION
       SELECT ancestors.id, parentId FROM ancestors JOIN main.messages ON messages.id = ancestorId
     )
     SELECT id FROM ancestors WHERE id = ancestorId LIMIT 1`
  );
  if (message) throw new AppError('archive_invalid', `message ${message.id} is its own ancestor`);
}

/**
 * A chat shows nothing below its `activeLeafId`. Where one side continued the branch that the other
 * side's chat row ends at, this extends the branch to its newest message.
 */
export async function revealMergedMessages(transaction: SqlExecutor): Promise<void> {
  await transaction.execute(
    `UPDATE main.chats SET lastMessageAt = imported.lastMessageAt FROM backup.chats AS imported
     WHERE imported.id = chats.id AND imported.lastMessageAt > coalesce(chats.lastMessageAt, 0)`
  );
  const chats = await transaction.selectAll<{ id: string; activeLeafId: string | null }>(
    `SELECT id, activeLeafId FROM main.chats WHERE EXISTS (
       SELECT 1 FROM main.messages WHERE chatId = chats.id AND parentId IS chats.activeLeafId
     )`
  );
  for (const { id, activeLeafId } of chats) {
    const leafId = await findNewestLeafId(transaction, id, activeLeafId);
    await transaction.execute('UPDATE main.chats SET activeLeafId = ? WHERE id = ?', [leafId, id]);
  }
}
