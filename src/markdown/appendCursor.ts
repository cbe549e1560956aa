import type { MarkdownNode } from './nodes';

function createCursor(key: number): MarkdownNode {
  return { type: 'cursor', key, children: [] };
}

/** Returns `blocks` with a cursor after the last text, or below a last block that is not text. */
export function appendCursor(blocks: readonly MarkdownNode[]): MarkdownNode[] {
  const lastBlock = blocks.at(-1);
  const precedingBlocks = blocks.slice(0, -1);
  const cursorParagraph: MarkdownNode = {
    type: 'paragraph',
    key: blocks.length,
    children: [createCursor(0)],
  };

  switch (lastBlock?.type) {
    case 'paragraph':
    case 'heading': {
      const children = [...lastBlock.children, createCursor(lastBlock.children.length)];
      return precedingBlocks.concat({ ...lastBlock, children });
    }
    case 'blockquote':
    case 'list_item':
      return precedingBlocks.concat({ ...lastBlock, children: appendCursor(lastBlock.children) });
    case 'code_block':
      return precedingBlocks.concat({ ...lastBlock, isStreaming: true }, cursorParagraph);
    default:
      return blocks.concat(cursorParagraph);
  }
}
