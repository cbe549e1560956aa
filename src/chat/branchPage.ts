import type { SqlExecutor } from '../database';
import { findDepth, findReplyEndDepth, listBranchEntries, type BranchEntry } from './branch';
import { chatTable } from './chatTable';

/** How many newer messages a page shows below the message that it is opened at. */
const NEWER_MESSAGE_COUNT = 8;

export interface BranchPageRequest {
  chatId: string;
  limit: number;
  /** The page starts shortly after this message, and not at the end of the branch. */
  anchorMessageId: string | null;
}

/** A user message, or a reply with the tool rounds that led to it, oldest first. */
export type MessageGroup = [BranchEntry, ...BranchEntry[]];

export interface BranchPage {
  /** Newest first. */
  groups: MessageGroup[];
  hasOlder: boolean;
  hasNewer: boolean;
}

/** Exceeds `limit` rather than split a reply, because Regenerate and Delete act on a whole group. */
export async function getBranchPage(
  executor: SqlExecutor,
  { chatId, limit, anchorMessageId }: BranchPageRequest
): Promise<BranchPage> {
  const { activeLeafId } = await chatTable.get(executor, chatId);
  const anchorDepth = anchorMessageId
    ? await findDepth(executor, activeLeafId, anchorMessageId)
    : null;
  const startDepth = Math.max(0, (anchorDepth ?? 0) - NEWER_MESSAGE_COUNT);
  const endDepth = startDepth + limit;
  const offset = await findReplyEndDepth(executor, activeLeafId, startDepth);
  const entries = await listBranchEntries(executor, activeLeafId, endDepth - offset, offset);
  let oldestEntry = entries.at(-1);
  while (oldestEntry?.continuesReply) {
    entries.push(...(await listBranchEntries(executor, oldestEntry.parentId, 1)));
    oldestEntry = entries.at(-1);
  }
  return {
    groups: groupEntries(entries.toReversed()).reverse(),
    hasOlder: Boolean(oldestEntry?.parentId),
    hasNewer: offset > 0,
  };
}

function groupEntries(entries: readonly BranchEntry[]): MessageGroup[] {
  const groups: MessageGroup[] = [];
  for (const entry of entries) {
    const lastGroup = groups.at(-1);
    if (lastGroup && entry.continuesReply) lastGroup.push(entry);
    else groups.push([entry]);
  }
  return groups;
}
