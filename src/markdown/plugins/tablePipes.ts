import type { MarkdownIt, StateBlock, StateCore, Token } from 'markdown-it';

import { getLineText } from './parserState';

/** A cell and the pipe before it. A pipe that is escaped, in code or in a formula does not end it. */
const cellPattern =
  /\|(?:\\\((?:[^\\]|\\[^()])*\\\)|\\.|`[^`]*`|\$(?!\s)[^$]*[^\s$]\$(?!\d)|[^|])+/g;

function splitCells(rowLine: string): string[] {
  const cells = rowLine.trimEnd().match(cellPattern) ?? [];
  return cells.map(cell => cell.slice(1).trim().replaceAll('\\|', '|'));
}

function restoreCells(cellTokens: readonly Token[], rowLine: string): void {
  // A row with a pipe at each end and between its cells splits into two more parts than cells.
  if (rowLine.split('|').length <= cellTokens.length + 2) return;
  const cells = splitCells(rowLine);
  if (cells.length !== cellTokens.length) return;
  cellTokens.forEach((token, index) => {
    token.content = cells[index] ?? '';
  });
}

function restoreRows({ src, tokens }: StateCore): void {
  let lines: string[] | undefined;
  let rowStartIndex = 0;
  tokens.forEach(({ type }, index) => {
    if (type === 'tr_open') rowStartIndex = index;
    if (type !== 'tr_close') return;
    lines ??= src.split('\n');
    const [line = 0] = tokens[rowStartIndex]?.map ?? [];
    const cellTokens = tokens.slice(rowStartIndex, index).filter(token => token.type === 'inline');
    restoreCells(cellTokens, lines[line] ?? '');
  });
}

/** markdown-it would read the text directly below a table as one more row. */
function isTableEnd(state: StateBlock, line: number): boolean {
  return state.parentType === 'table' && !getLineText(state, line).includes('|');
}

/**
 * Models rarely escape the pipe in `string | null` or `$P(A|B)$`. markdown-it ends the cell there and
 * drops the row's last cells, so such a row is split again.
 */
export function tablePipesPlugin(markdownIt: MarkdownIt): void {
  markdownIt.core.ruler.after('block', 'table_pipes', restoreRows);
  // A table ends at any rule of the `blockquote` chain.
  markdownIt.block.ruler.after('table', 'table_end', isTableEnd, { alt: ['blockquote'] });
}
