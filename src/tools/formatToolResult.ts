import type { ToolResultItem, ToolRun } from '../core';
import { TIMEOUT_SECONDS } from './mcp/runWithTimeout';

export const MAX_RESULT_LENGTH = 50_000;
export const ITEM_SEPARATOR = '\n\n';

const UNKNOWN_OUTCOME = 'The tool may have run, so check its effect before calling it again.';

/** Returns the content of the tool message that the model receives for `run`. */
export function formatToolResult(run: ToolRun): string {
  switch (run.status) {
    case 'finished':
      return formatItems(run);
    case 'denied':
      return 'User denied';
    case 'failed':
      if (run.error?.code === 'connection_lost')
        return `Error: the connection was lost. ${UNKNOWN_OUTCOME}`;
      return `Error: ${run.error?.detail ?? formatItems(run)}`;
    case 'timed_out':
      return `Error: the call timed out after ${TIMEOUT_SECONDS} seconds. ${UNKNOWN_OUTCOME}`;
    case 'awaiting_approval':
    case 'cancelled':
      return 'Error: the call was cancelled. The tool did not run.';
    case 'running':
    case 'interrupted':
      return `Error: the call was interrupted. ${UNKNOWN_OUTCOME}`;
  }
}

export function formatResultItem(item: ToolResultItem): string {
  switch (item.type) {
    case 'text':
    case 'structured':
      return item.text;
    case 'image':
      return `[Image of ${item.width} × ${item.height} pixels, shown to the user]`;
    case 'resource':
      return [`[Resource ${item.uri}]`, item.name, item.text].filter(Boolean).join('\n');
    case 'unsupported':
      return `[Omitted content of type ${item.contentType}]`;
  }
}

function formatItems({ items, isTruncated }: ToolRun): string {
  const parts = items.map(formatResultItem);
  if (isTruncated) parts.push(`[Truncated to the first ${MAX_RESULT_LENGTH} characters]`);
  // Several providers reject an empty message.
  return parts.join(ITEM_SEPARATOR) || '[No content]';
}
