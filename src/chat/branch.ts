import type { Message, MessageRole } from '../core';
import type { Database, SqlExecutor } from '../database';
import { chatTable, updateChat } from './chatTable';
import { messageTable } from './messageTable';

/** A message's position in the tree, without its body. */
export interface BranchEntry {
  id: string;
  parentId: string | null;
  role: MessageRole;
  /** All children of the message's parent, including the message, oldest first. */
  siblingIds: string[];
  /** Whether the message is a tool result, or the model's answer to one. */
  continuesReply: boolean;
}

type BranchRow = Pick<BranchEntry, 'id' | 'parentId' | 'role'> & {
  siblingIds: string;
  continuesReply: number;
};

/** Walks from message `?1` towards the root, for at most `?2` rows. A negative limit is no limit. */
const BRANCH_CTE = `
  WITH RECURSIVE branch (id, parentId, chatId, role, depth) AS (
    SELECT id, parentId, chatId, role, 0 FROM messages WHERE id = ?1
    UNION ALL
    SELECT parent.id, parent.parentId, parent.chatId, parent.role, depth + 1
    FROM branch JOIN messages AS parent ON parent.id = branch.parentId
    LIMIT ?2
  )`;
const NO_LIMIT = -1;

const CONTINUES_REPLY = `EXISTS (
  SELECT 1 FROM messages AS parent
  WHERE parent.id = branch.parentId AND branch.role != 'user' AND 'tool' IN (branch.role, parent.role)
)`;

/** Returns up to `limit` entries, newest first, after skipping the `offset` nearest to `leafId`. */
export async function listBranchEntries(
  executor: SqlExecutor,
  leafId: string | null,
  limit: number,
  offset = 0
): Promise<BranchEntry[]> {
  const rows = await executor.selectAll<BranchRow>(
    `${BRANCH_CTE}
     SELECT id, parentId, role, ${CONTINUES_REPLY} AS continuesReply, (
       SELECT json_group_array(sibling.id ORDER BY sibling.createdAt, sibling.rowNumber)
       FROM messages AS sibling
       WHERE sibling.chatId = branch.chatId AND sibling.parentId IS branch.parentId
     ) AS siblingIds
     FROM branch WHERE depth >= ?3 ORDER BY depth`,
    [leafId, offset + limit, offset]
  );
  return rows.map(row => ({
    ...row,
    siblingIds: JSON.parse(row.siblingIds) as string[],
    continuesReply: row.continuesReply === 1,
  }));
}

/** Returns the depth of the last message of the reply at `depth`, or `depth` for a user message. */
export function findReplyEndDepth(
  executor: SqlExecutor,
  leafId: string | null,
  depth: number
): Promise<number> {
  return executor.selectValue(
    `${BRANCH_CTE} SELECT coalesce(max(depth) + 1, 0) FROM branch WHERE NOT ${CONTINUES_REPLY}`,
    [leafId, depth]
  );
}

/** Returns the last `limit` messages of the branch that ends at `leafId`, oldest first. */
export function listBranchMessages(
  executor: SqlExecutor,
  leafId: string | null,
  limit = NO_LIMIT
): Promise<Message[]> {
  return messageTable.select(
    executor,
    `JOIN (${BRANCH_CTE} SELECT id, depth FROM branch) USING (id) ORDER BY depth DESC`,
    [leafId, limit]
  );
}

export function countBranchMessages(executor: SqlExecutor, leafId: string | null): Promise<number> {
  return executor.selectValue(`${BRANCH_CTE} SELECT count(*) FROM branch`, [leafId, NO_LIMIT]);
}

/** Returns how many messages follow `messageId` up to `leafId`, or `null` if it is not on that branch. */
export async function findDepth(
  executor: SqlExecutor,
  leafId: string | null,
  messageId: string
): Promise<number | null> {
  const row = await executor.selectFirst<{ depth: number }>(
    `${BRANCH_CTE} SELECT depth FROM branch WHERE id = ?3 LIMIT 1`,
    [leafId, NO_LIMIT, messageId]
  );
  return row?.depth ?? null;
}

/** Follows the newest child at each level, starting at `messageId`, or at the root for `null`. */
export function findNewestLeafId(
  executor: SqlExecutor,
  chatId: string,
  messageId: string | null
): Promise<string | null> {
  return executor.selectValue(
    `WITH RECURSIVE descent (id, depth) AS (
       SELECT ?2, 0
       UNION ALL
       SELECT child.id, depth + 1 FROM descent JOIN messages AS child ON child.id = (
         SELECT id FROM messages WHERE chatId = ?1 AND parentId IS descent.id
         ORDER BY createdAt DESC, rowNumber DESC LIMIT 1
       )
     )
     SELECT id FROM descent ORDER BY depth DESC LIMIT 1`,
    [chatId, messageId]
  );
}

/** Makes the chat show a branch that contains `messageId`. Keeps the active one if it does. */
export function activateBranch(
  database: Database,
  chatId: string,
  messageId: string
): Promise<void> {
  return database.runTransaction(async transaction => {
    const chat = await chatTable.get(transaction, chatId);
    const message = await messageTable.get(transaction, messageId);
    if ((await findDepth(transaction, chat.activeLeafId, message.id)) !== null) return;
    const activeLeafId = await findNewestLeafId(transaction, chatId, message.id);
    await updateChat(transaction, chatId, { activeLeafId, oldestSentMessageId: null });
  });
}
