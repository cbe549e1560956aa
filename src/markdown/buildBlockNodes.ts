import type { Token } from 'markdown-it';

import { buildInlineNodes } from './buildInlineNodes';
import type { MarkdownNode, TableColumn } from './nodes';
import { fitColumns } from './tableColumns';
import type { TokenTree } from './tokenTree';

/** Numbers are shown as written, except that a repeated number ("1. 1. 1.") counts up. */
function getOrdinal(token: Token, previousSibling: MarkdownNode | undefined) {
  if (token.info === '') return null;
  const source = Number(token.info);
  const previous = previousSibling?.type === 'list_item' ? previousSibling.ordinal : null;
  return { source, displayed: previous?.source === source ? previous.displayed + 1 : source };
}

function createColumn({ token }: TokenTree): TableColumn {
  const [, alignment = 'left'] = String(token.attrGet('style') ?? '').split('text-align:');
  return { alignment: alignment as TableColumn['alignment'], minWidthEm: 0, preferredWidthEm: 0 };
}

function buildChildren({ children }: TokenTree): MarkdownNode[] {
  const firstToken = children[0]?.token;
  return firstToken?.type === 'inline' ? buildInlineNodes(firstToken) : buildBlockNodes(children);
}

function createBlockNode(tree: TokenTree, previousSibling: MarkdownNode | undefined): MarkdownNode {
  const { token } = tree;
  const { content, meta } = token;
  const key = previousSibling ? previousSibling.key + 1 : 0;
  const children = buildChildren(tree);

  switch (token.type) {
    case 'heading_open':
      return { type: 'heading', key, children, level: Number(token.tag.slice(1)) };
    case 'blockquote_open':
      return { type: 'blockquote', key, children };
    case 'list_item_open': {
      const ordinal = getOrdinal(token, previousSibling);
      const isChecked = meta && meta.isChecked === true;
      return { type: 'list_item', key, children, ordinal, isChecked };
    }
    case 'hr':
      return { type: 'hr', key, children };
    case 'fence':
    case 'code_block': {
      const [language = ''] = token.info.trim().split(/[\s:,{]/);
      return { type: 'code_block', key, children, content, language, isStreaming: false };
    }
    case 'math_block':
      return {
        type: 'math_block',
        key,
        children,
        content,
        isStreaming: meta?.isStreaming === true,
      };
    case 'table_open': {
      const columns = fitColumns(tree.children[0]?.children.map(createColumn) ?? [], children);
      return { type: 'table', key, children: [], columns, rows: children };
    }
    case 'tr_open':
      return { type: 'table_row', key, children };
    case 'th_open':
    case 'td_open':
      return { type: 'table_cell', key, children };
    default:
      return { type: 'paragraph', key, children };
  }
}

/** Creates one node per tree. Keys and list numbers continue from `previousSibling`. */
export function buildBlockNodes(
  trees: readonly TokenTree[],
  previousSibling?: MarkdownNode
): MarkdownNode[] {
  const nodes: MarkdownNode[] = [];
  for (const tree of trees) nodes.push(createBlockNode(tree, nodes.at(-1) ?? previousSibling));
  return nodes;
}
