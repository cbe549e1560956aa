import type { MarkdownIt, StateCore } from 'markdown-it';

const checkboxPattern = /^\[([ x])\](?:\s+|$)/i;

function markTaskItems({ tokens }: StateCore): void {
  tokens.forEach((token, index) => {
    if (token.type !== 'list_item_open' || tokens[index + 1]?.type !== 'paragraph_open') return;
    const inlineToken = tokens[index + 2];
    const match = inlineToken && checkboxPattern.exec(inlineToken.content);
    if (!match) return;
    token.meta = { isChecked: match[1] !== ' ' };
    inlineToken.content = inlineToken.content.slice(match[0].length);
  });
}

/** Moves the `[ ]` or `[x]` that starts a list item into the item token's `meta.isChecked`. */
export function taskListsPlugin(markdownIt: MarkdownIt): void {
  markdownIt.core.ruler.before('inline', 'task_items', markTaskItems);
}
