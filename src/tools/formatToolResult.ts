import type { ErrorCode, ToolResultItem, ToolRun } from '../core';

export const MAX_RESULT_LENGTH = 50_000;
export const ITEM_SEPARATOR = '\n\n';

const LOST_RESULT_CODES: ErrorCode[] = [
  'connection_lost',
  'response_too_large',
  'tool_server_http_error',
  'tool_server_invalid_response',
  'tool_server_timeout',
];

/** Returns the content of the tool message that the model receives for `run`. */
export function formatToolResult(run: ToolRun): string {
  if (run.status === 'finished') return formatItems(run);
  if (run.status === 'denied') return 'User denied';

  const message = `Error: ${describeFailure(run)}`;
  return isOutcomeUnknown(run)
    ? `${message}\nThe tool may have run, so check its effect before calling it again.`
    : message;
}

/** Whether the call may have reached the tool, although no result arrived. */
export function isOutcomeUnknown({ status, error }: ToolRun): boolean {
  if (status === 'running' || status === 'interrupted') return true;
  return error !== null && LOST_RESULT_CODES.includes(error.code);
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

function describeFailure(run: ToolRun): string {
  switch (run.status) {
    case 'awaiting_approval':
    case 'cancelled':
      return 'the call was cancelled and the tool did not run';
    case 'running':
    case 'interrupted':
      return 'the call was interrupted';
    default:
      return run.error?.detail ?? formatItems(run);
  }
}
