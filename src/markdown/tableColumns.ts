import { getNodeText, type MarkdownNode, type TableColumn } from './nodes';

const MAX_WIDTH_EM = 17;
/** Text up to these widths stays on one line in a column of minimum and of preferred width. */
const MIN_UNWRAPPED_WIDTH_EM = 3.5;
const PREFERRED_UNWRAPPED_WIDTH_EM = 8;
/** From this code on, nearly every character is a symbol, an emoji or CJK. */
const FULL_WIDTH_START_CODE = 0x2190;
const DEFAULT_CHARACTER_WIDTH_EM = 0.6;

/** Inter's advance widths, rounded up. */
const characterWidthsEm = new Map([
  ...Array.from(" fijlrtI.,:;'!()/", character => [character, 0.375] as const),
  ...Array.from(
    'ABCDEFGHKLNOPQRSTUVXYZ0123456789$£€¥&#+=<>',
    character => [character, 0.6875] as const
  ),
  ...Array.from('MWmw@%—…', character => [character, 1] as const),
]);

/** Returns text that is about as wide as `node` and can wrap at the same positions. */
function getSizingText(node: MarkdownNode): string {
  if (node.type === 'code_inline') return `x${node.content.replace(/[!-~]/g, 'x')}`;
  if (node.type === 'math_inline') {
    return node.content.replace(/\\[a-z]+|[-+=]/gi, 'xx').replace(/[{}^_\s]/g, '');
  }
  return getNodeText(node);
}

function estimateTextWidths(cell: MarkdownNode) {
  let lineWidthEm = 0;
  let wordWidthEm = 0;
  let maxWordWidthEm = 0;
  for (const character of cell.children.map(getSizingText).join('')) {
    const isFullWidth = character.charCodeAt(0) >= FULL_WIDTH_START_CODE;
    const widthEm = isFullWidth
      ? 1
      : (characterWidthsEm.get(character) ?? DEFAULT_CHARACTER_WIDTH_EM);
    lineWidthEm += widthEm;
    wordWidthEm =
      isFullWidth || character === ' ' || character === '\n' ? 0 : wordWidthEm + widthEm;
    maxWordWidthEm = Math.max(maxWordWidthEm, wordWidthEm);
  }
  return { lineWidthEm, maxWordWidthEm };
}

function fitColumn(column: TableColumn, cell: MarkdownNode): TableColumn {
  const { lineWidthEm, maxWordWidthEm } = estimateTextWidths(cell);

  // With the square root, a long cell grows in width and in height at the same rate.
  function getWidthEm(unwrappedWidthEm: number): number {
    const wrappedWidthEm = Math.min(lineWidthEm, Math.sqrt(lineWidthEm * unwrappedWidthEm));
    return Math.min(Math.ceil(Math.max(wrappedWidthEm, maxWordWidthEm)), MAX_WIDTH_EM);
  }

  const minWidthEm = Math.max(column.minWidthEm, getWidthEm(MIN_UNWRAPPED_WIDTH_EM));
  const preferredWidthEm = Math.max(
    column.preferredWidthEm,
    getWidthEm(PREFERRED_UNWRAPPED_WIDTH_EM)
  );
  const isUnchanged =
    minWidthEm === column.minWidthEm && preferredWidthEm === column.preferredWidthEm;
  return isUnchanged ? column : { ...column, minWidthEm, preferredWidthEm };
}

/**
 * Widens `columns` for the cells of `rows`. React Native has no table layout, and measuring cells
 * would move the table after its first frame. Returns the same array if no column changes.
 */
export function fitColumns(columns: TableColumn[], rows: readonly MarkdownNode[]): TableColumn[] {
  const fittedColumns = columns.map((column, index) =>
    rows.flatMap(row => row.children[index] ?? []).reduce(fitColumn, column)
  );
  return fittedColumns.every((column, index) => column === columns[index])
    ? columns
    : fittedColumns;
}
