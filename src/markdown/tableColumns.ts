import { getNodeText, type MarkdownNode, type TableColumn } from './nodes';

const MAX_UNWRAPPED_WIDTH_EM = 9;
const MAX_WIDTH_EM = 17;
const AVERAGE_CHARACTER_WIDTH_EM = 0.56;
const BROAD_CHARACTER_WIDTH_EM = 0.7;
const FULL_WIDTH_START_CODE = 0x2190;
const broadCharacters = new Set('ABCDEFGHKLNOPQRSTUVXYZ023456789$£€¥&#+=<>');
const fullWidthCharacters = new Set('MWmw@%—…');

function estimateCharacterWidthEm(character: string): number {
  if (character.charCodeAt(0) >= FULL_WIDTH_START_CODE || fullWidthCharacters.has(character)) {
    return 1;
  }
  return broadCharacters.has(character) ? BROAD_CHARACTER_WIDTH_EM : AVERAGE_CHARACTER_WIDTH_EM;
}

/** Short text stays on one line. Longer text wraps, but not inside a word. */
function estimateCellWidthEm(cell: MarkdownNode): number {
  let lineWidth = 0;
  let wordWidth = 0;
  let maxWordWidth = 0;
  for (const character of getNodeText(cell).trim()) {
    const characterWidth = estimateCharacterWidthEm(character);
    const canBreak = character === ' ' || character.charCodeAt(0) >= FULL_WIDTH_START_CODE;
    lineWidth += characterWidth;
    wordWidth = canBreak ? 0 : wordWidth + characterWidth;
    maxWordWidth = Math.max(maxWordWidth, wordWidth);
  }
  // With the square root, a long cell grows in width and in height at the same rate.
  const wrappedWidth = Math.min(lineWidth, Math.sqrt(lineWidth * MAX_UNWRAPPED_WIDTH_EM));
  const codePadding = cell.children.some(child => child.type === 'code_inline') ? 1 : 0;
  return Math.min(Math.ceil(Math.max(wrappedWidth, maxWordWidth)) + codePadding, MAX_WIDTH_EM);
}

/**
 * Widens `columns` for the cells of `rows`. React Native has no table layout, and measuring cells
 * would move the table after its first frame. Returns the same array if no column changes.
 */
export function fitColumns(columns: TableColumn[], rows: readonly MarkdownNode[]): TableColumn[] {
  const widthsByRow = rows.map(row => row.children.map(estimateCellWidthEm));
  const fittedColumns = columns.map((column, index) => {
    const widthEm = widthsByRow.reduce((max, widths) => Math.max(max, widths[index] ?? 0), 0);
    return widthEm > column.widthEm ? { ...column, widthEm } : column;
  });
  return fittedColumns.every((column, index) => column === columns[index])
    ? columns
    : fittedColumns;
}
