import type { ToolResultItem, ToolRun } from '../core';
import { truncateText } from '../text';
import { formatResultItem, ITEM_SEPARATOR, MAX_RESULT_LENGTH } from './formatToolResult';

/** Keeps as much of `items` as the model may receive. */
export function truncateResult(
  items: readonly ToolResultItem[]
): Pick<ToolRun, 'items' | 'isTruncated'> {
  const keptItems: ToolResultItem[] = [];
  let length = 0;
  for (const item of items) {
    length += formatResultItem(item).length;
    if (length > MAX_RESULT_LENGTH) {
      return {
        items: [...keptItems, ...shortenItem(item, length - MAX_RESULT_LENGTH)],
        isTruncated: true,
      };
    }
    keptItems.push(item);
    length += ITEM_SEPARATOR.length;
  }
  return { items: keptItems, isTruncated: false };
}

function shortenItem(item: ToolResultItem, excessLength: number): ToolResultItem[] {
  if (!('text' in item) || item.text.length <= excessLength) return [];
  return [{ ...item, text: truncateText(item.text, item.text.length - excessLength) }];
}
