import type { SqlExecutor } from '../database';
import { findDepth, listBranchEntries, type BranchEntry } from './branch';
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

export async function getBranchPage(
  executor: SqlExecutor,
  { chatId, limit, anchorMessageId }: BranchPageRequest
): Promise<BranchPage> {
  const { activeLeafId } = await chatTable.get(executor, chatId);
  const anchorDepth = anchorMessageId
    ? await findDepth(executor, activeLeafId, anchorMessageId)
    : null;
  const offset = Math.max(0, (anchorDepth ?? 0) - NEWER_MESSAGE_COUNT);
  const entries = await listBranchEntries(executor, activeLeafId, limit, offset);
  return {
    groups: groupEntries(entries.toReversed()).reverse(),
    hasOlder: Boolean(entries.at(-1)?.parentId),
    hasNewer: offset > 0,
  };
}

function groupEntries(entries: readonly BranchEntry[]): MessageGroup[] {
  const groups: MessageGroup[] = [];
  for (const entry of entries) {
    const lastGroup = groups.at(-1);
    const followsToolResult = entry.role === 'assistant' && lastGroup?.at(-1)?.role === 'tool';
    if (lastGroup && (entry.role === 'tool' || followsToolResult)) lastGroup.push(entry);
    else groups.push([entry]);
  }
  return groups;
}
