import { useCallback, useMemo, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { sumBy } from '../../core';
import type { MarkdownNode, TableColumn } from '../../markdown';
import { createStyles, useFontScale, useTheme } from '../../theme';
import { NodeList } from './NodeList';
import { OverflowScrollView } from './OverflowScrollView';
import { TextBlock } from './TextBlock';

const CELL_PADDING = 12;
/** Spare width goes mostly to the columns that wrap, but every column gets a share. */
const WRAPPING_FLEX_GROW_PER_EM = 4;

interface MarkdownTableProps {
  node: MarkdownNode<'table'>;
  /** Renders the content of a cell. */
  renderNode: (node: MarkdownNode) => ReactNode;
}

/** Columns start at their minimum width if that fits the screen, else at their preferred width. */
function useColumnStyles(columns: readonly TableColumn[]) {
  const { spacing, typography } = useTheme();
  const em = typography.bodySmall.fontSize * useFontScale();
  const availableWidth = useWindowDimensions().width - 2 * spacing.screenMargin;

  return useMemo(() => {
    const getCellWidth = (widthEm: number) => widthEm * em + 2 * CELL_PADDING;
    const minWidth = sumBy(columns, column => getCellWidth(column.minWidthEm));
    return columns.map(({ minWidthEm, preferredWidthEm }) => ({
      width: getCellWidth(minWidth <= availableWidth ? minWidthEm : preferredWidthEm),
      flexGrow: 1 + (preferredWidthEm - minWidthEm) * WRAPPING_FLEX_GROW_PER_EM,
    }));
  }, [columns, em, availableWidth]);
}

/** Fills the available width, and scrolls horizontally if its columns need more. */
export function MarkdownTable({ node: { columns, rows }, renderNode }: MarkdownTableProps) {
  const styles = useStyles();
  const columnStyles = useColumnStyles(columns);
  const width = sumBy(columnStyles, columnStyle => columnStyle.width);

  const renderRow = useCallback(
    (row: MarkdownNode) => {
      const isHeader = row.key === 0;
      return (
        <View role="row" style={[styles.row, isHeader ? styles.headerRow : styles.bodyRow]}>
          {row.children.map((cell, index) => (
            <View
              key={cell.key}
              role={isHeader ? 'columnheader' : 'cell'}
              style={[styles.cell, columnStyles[index]]}
            >
              <TextBlock
                node={cell}
                variant="bodySmall"
                font={isHeader ? 'semiBold' : 'regular'}
                align={columns[index]?.alignment}
                tabular={columns[index]?.alignment === 'right'}
              >
                {cell.children.map(renderNode)}
              </TextBlock>
            </View>
          ))}
        </View>
      );
    },
    [columns, columnStyles, renderNode, styles]
  );

  return (
    <View style={styles.frame}>
      <OverflowScrollView indicatorPosition="top">
        <View role="table" style={[styles.fill, { width }]}>
          <NodeList nodes={rows} renderNode={renderRow} />
        </View>
      </OverflowScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row' },
  headerRow: { backgroundColor: colors.surfaceVariant },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { paddingVertical: spacing.space8, paddingHorizontal: CELL_PADDING },
}));
