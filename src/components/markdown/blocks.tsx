import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { MarkdownNode } from '../../markdown';
import { createStyles, type TextVariant } from '../../theme';
import { appearances, useMarkdownContext } from './context';
import { TextBlock } from './TextBlock';

/** Deeper headings have the size of body text. */
const headingVariantsByLevel: Record<number, TextVariant> = {
  1: 'title',
  2: 'title',
  3: 'headline',
};

interface BlockSpacingProps {
  block: MarkdownNode;
  previousBlock: MarkdownNode | undefined;
  isInListItem?: boolean;
  children: ReactNode;
}

/** Adds the gap between `previousBlock` and `block`. */
export function BlockSpacing({ block, previousBlock, isInListItem, children }: BlockSpacingProps) {
  const styles = useStyles();

  function getGapStyle() {
    if (!previousBlock || (block.type === 'math_block' && block.isStreaming)) return null;
    if (block.type === 'list_item' && (isInListItem || previousBlock.type === 'list_item')) {
      const followsMultipleBlocks =
        previousBlock.type === 'list_item' && previousBlock.children.length > 1;
      return followsMultipleBlocks ? styles.compactGap : styles.itemGap;
    }
    if (isInListItem || previousBlock.type === 'heading') return styles.compactGap;
    return block.type === 'heading' ? styles.headingGap : styles.blockGap;
  }

  return <View style={getGapStyle()}>{children}</View>;
}

/** `children` are the rendered `parent.children`. */
export function BlockStack({ parent, children }: { parent: MarkdownNode; children: ReactNode[] }) {
  return parent.children.map((block, index) => (
    <BlockSpacing
      key={block.key}
      block={block}
      previousBlock={parent.children[index - 1]}
      isInListItem={parent.type === 'list_item'}
    >
      {children[index]}
    </BlockSpacing>
  ));
}

export function Heading({
  node,
  children,
}: {
  node: MarkdownNode<'heading'>;
  children: ReactNode;
}) {
  const { appearance } = useMarkdownContext();
  return (
    <TextBlock
      node={node}
      role="heading"
      variant={appearance === appearances.muted ? undefined : headingVariantsByLevel[node.level]}
      font={node.level === 1 ? 'bold' : 'semiBold'}
    >
      {children}
    </TextBlock>
  );
}

export function Blockquote({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.blockquote}>{children}</View>;
}

export function Rule() {
  const styles = useStyles();
  return <View role="separator" style={styles.rule} />;
}

const useStyles = createStyles(({ colors, spacing }) => ({
  itemGap: { marginTop: spacing.space4 },
  compactGap: { marginTop: spacing.space8 },
  blockGap: { marginTop: spacing.space12 },
  headingGap: { marginTop: spacing.space16 },
  blockquote: {
    paddingLeft: spacing.space12,
    borderLeftWidth: 3,
    borderLeftColor: colors.borderStrong,
  },
  rule: { height: 1, marginVertical: spacing.space4, backgroundColor: colors.border },
}));
