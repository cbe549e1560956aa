import type { Token } from 'markdown-it';

import { getNodeText, type Emphasis, type MarkdownNode } from './nodes';

function createLeafNode(token: Token, key: number, emphasis: Emphasis): MarkdownNode {
  const { type, content } = token;
  switch (type) {
    case 'code_inline':
    case 'math_inline':
      return { type, key, children: [], content };
    case 'citation':
      return { type, key, children: [], citationNumber: Number(content) };
    case 'image': {
      const description = buildInlineNodes(token).map(getNodeText).join('');
      return { type, key, children: [], content: description, url: String(token.attrGet('src')) };
    }
    case 'softbreak':
    case 'hardbreak':
      return { type: 'text', key, children: [], content: '\n', emphasis };
    default:
      return { type: 'text', key, children: [], content, emphasis };
  }
}

/**
 * Converts the children of `inlineToken`. Emphasis becomes a field of each text node instead of a
 * parent node: bold italic is one font file, and markdown-it does not limit emphasis depth.
 */
export function buildInlineNodes(inlineToken: Token): MarkdownNode[] {
  const nodes: MarkdownNode[] = [];
  const depths = { strong: 0, em: 0, s: 0 };
  let siblings = nodes;

  for (const token of inlineToken.children ?? []) {
    if (token.tag === 'strong' || token.tag === 'em' || token.tag === 's') {
      depths[token.tag] += token.nesting;
    } else if (token.type === 'link_open') {
      siblings = [];
      const url = String(token.attrGet('href'));
      nodes.push({ type: 'link', key: nodes.length, children: siblings, url });
    } else if (token.type === 'link_close') {
      siblings = nodes;
    } else if (token.type !== 'text' || token.content !== '') {
      const emphasis = {
        isBold: depths.strong > 0,
        isItalic: depths.em > 0,
        isStrikethrough: depths.s > 0,
      };
      siblings.push(createLeafNode(token, siblings.length, emphasis));
    }
  }
  return nodes;
}
