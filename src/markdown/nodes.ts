export interface Emphasis {
  isBold: boolean;
  isItalic: boolean;
  isStrikethrough: boolean;
}

export interface TableColumn {
  alignment: 'left' | 'center' | 'right';
  /** The estimated width at which its text is still readable, in multiples of the font size. */
  minWidthEm: number;
  /** The estimated width at which only long text wraps. */
  preferredWidthEm: number;
}

/** For each node type, the fields that it has besides `type`, `key` and `children`. */
interface NodeFields {
  paragraph: object;
  heading: { level: number };
  blockquote: object;
  /** Items have no enclosing list node, so that each finished item can be frozen as a block. */
  list_item: {
    /** `null` for a bullet. */
    ordinal: { source: number; displayed: number } | null;
    /** `null` unless the item is a task. */
    isChecked: boolean | null;
  };
  hr: object;
  code_block: { content: string; language: string; isStreaming: boolean };
  math_block: { content: string; isStreaming: boolean };
  /** The first row is the header. Rows are not `children`, so that each can be memoized. */
  table: { columns: TableColumn[]; rows: MarkdownNode[] };
  table_row: object;
  table_cell: object;
  text: { content: string; emphasis: Emphasis };
  code_inline: { content: string };
  math_inline: { content: string };
  link: { url: string };
  image: { url: string; content: string };
  citation: { citationNumber: number };
  /** The position at which a streaming text continues. */
  cursor: object;
}

export type NodeType = keyof NodeFields;

/** `key` is the index among siblings, so a node keeps its React key when it is parsed again. */
export type MarkdownNode<Type extends NodeType = NodeType> = {
  [T in Type]: { type: T; key: number; children: MarkdownNode[] } & NodeFields[T];
}[Type];

/** Returns the text of `node` without markup. Each block ends with a space. */
export function getNodeText(node: MarkdownNode): string {
  switch (node.type) {
    case 'text':
    case 'code_inline':
    case 'math_inline':
    case 'image':
      return node.content;
    case 'link':
      return node.children.map(getNodeText).join('');
    case 'citation':
      return ` ${node.citationNumber} `;
    case 'code_block':
    case 'math_block':
      return `${node.content} `;
    case 'table':
      return node.rows.map(getNodeText).join('');
    default:
      return `${node.children.map(getNodeText).join('')} `;
  }
}
