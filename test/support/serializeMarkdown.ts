import type { MarkdownNode } from '../../src/markdown';
import { parseMarkdown, type ParseOptions } from '../../src/markdown/parseMarkdown';

function wrapInTag(tag: string, content: string): string {
  return `<${tag}>${content}</${tag.split(' ')[0]}>`;
}

function serializeText({ content, emphasis }: MarkdownNode<'text'>): string {
  const tags = [emphasis.isStrikethrough && 's', emphasis.isItalic && 'i', emphasis.isBold && 'b'];
  return tags.reduce<string>((result, tag) => (tag ? wrapInTag(tag, result) : result), content);
}

function serializeNode(node: MarkdownNode): string {
  const children = serializeNodes(node.children);
  switch (node.type) {
    case 'text':
      return serializeText(node);
    case 'paragraph':
      return wrapInTag('p', children);
    case 'heading':
      return wrapInTag(`h${node.level}`, children);
    case 'list_item':
      return wrapInTag(node.ordinal ? `li ${node.ordinal.displayed}` : 'li', children);
    case 'link':
      return wrapInTag(`a ${node.url}`, children);
    case 'image':
      return wrapInTag(`image ${node.url}`, node.content);
    case 'citation':
      return `<citation ${node.citationNumber}>`;
    case 'table':
      return wrapInTag('table', node.rows.map(serializeNode).join('\n'));
    case 'table_row':
      return node.children.map(cell => serializeNodes(cell.children)).join('|');
    case 'hr':
    case 'cursor':
      return `<${node.type}>`;
    default:
      return wrapInTag(node.type, 'content' in node ? node.content : children);
  }
}

/** Writes nodes in a short HTML-like notation, for literal expectations. */
export function serializeNodes(nodes: readonly MarkdownNode[]): string {
  return nodes.map(serializeNode).join('');
}

export function serializeMarkdown(source: string, options?: ParseOptions): string {
  return serializeNodes(parseMarkdown(source, options).blocks);
}
