import type { ReactNode } from 'react';
import { AstRenderer, type RenderRules } from 'react-native-markdown-display';

import type { MarkdownNode, NodeType } from '../../markdown';
import { Blockquote, BlockSpacing, BlockStack, Heading, Rule } from './blocks';
import { InlineCitation } from './CitationMarker';
import { DisplayMath, InlineMath } from './formulas';
import { ImageLink, InlineCode, InlineText, Link } from './inlines';
import { MarkdownCodeBlock } from './MarkdownCodeBlock';
import { MarkdownListItem } from './MarkdownListItem';
import { MarkdownTable } from './MarkdownTable';
import { StreamingDot } from './StreamingDot';
import { TextBlock } from './TextBlock';

/** `MarkdownTable` renders rows and cells itself. `ancestors` starts with the parent. */
type MarkdownRules = {
  [Type in Exclude<NodeType, 'table_row' | 'table_cell'>]: (
    node: MarkdownNode<Type>,
    children: ReactNode[],
    ancestors: MarkdownNode[]
  ) => ReactNode;
};

function followsCitation(node: MarkdownNode, siblings: readonly MarkdownNode[]): boolean {
  const previous = siblings[node.key - 1];
  const isSpace = previous?.type === 'text' && previous.content === ' ';
  return (isSpace ? siblings[node.key - 2] : previous)?.type === 'citation';
}

const rules: MarkdownRules = {
  paragraph: (node, children) => (
    <TextBlock key={node.key} node={node}>
      {children}
    </TextBlock>
  ),
  heading: (node, children) => (
    <Heading key={node.key} node={node}>
      {children}
    </Heading>
  ),
  blockquote: (node, children) => (
    <Blockquote key={node.key}>
      <BlockStack parent={node}>{children}</BlockStack>
    </Blockquote>
  ),
  list_item: (node, children, ancestors) => (
    <MarkdownListItem
      key={node.key}
      node={node}
      bulletDepth={ancestors.filter(item => item.type === 'list_item' && !item.ordinal).length}
    >
      <BlockStack parent={node}>{children}</BlockStack>
    </MarkdownListItem>
  ),
  hr: node => <Rule key={node.key} />,
  code_block: node => <MarkdownCodeBlock key={node.key} node={node} />,
  math_block: node => !node.isStreaming && <DisplayMath key={node.key} tex={node.content} />,
  table: node => <MarkdownTable key={node.key} node={node} renderNode={renderNode} />,
  text: (node, _children, ancestors) => (
    <InlineText
      key={node.key}
      node={node}
      isInHeading={ancestors.some(ancestor => ancestor.type === 'heading')}
    />
  ),
  code_inline: node => <InlineCode key={node.key} code={node.content} />,
  math_inline: node => <InlineMath key={node.key} tex={node.content} />,
  link: (node, children) => (
    <Link key={node.key} url={node.url}>
      {children}
    </Link>
  ),
  image: node => <ImageLink key={node.key} url={node.url} description={node.content} />,
  citation: (node, _children, [parent]) => (
    <InlineCitation
      key={node.key}
      citationNumber={node.citationNumber}
      followsCitation={followsCitation(node, parent?.children ?? [])}
    />
  ),
  cursor: () => <StreamingDot key="cursor" />,
};

// The library's default rules are omitted: they load remote images and open links of any scheme.
// The cast is needed because `rules` take `MarkdownNode`s instead of the library's `ASTNode`s.
export const astRenderer = new AstRenderer(rules as unknown as RenderRules, {});

function renderNode(node: MarkdownNode): ReactNode {
  return astRenderer.renderNode(node, []);
}

export function renderBlock(block: MarkdownNode, previousBlock?: MarkdownNode): ReactNode {
  return (
    <BlockSpacing block={block} previousBlock={previousBlock}>
      {renderNode(block)}
    </BlockSpacing>
  );
}
