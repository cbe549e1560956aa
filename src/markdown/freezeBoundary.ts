import type { TokenTree } from './tokenTree';

/** A position before which no appended text can change the result of parsing. */
export interface FreezeBoundary {
  /** The first block that does not end before `line`. */
  blockIndex: number;
  line: number;
  /** If `line` is inside that block, the block's opening lines, which its remainder needs. */
  header: string;
}

/** The blocks whose lines are independent of each other, and the number of their opening lines. */
const headerLineCounts: Record<string, number> = { fence: 1, table_open: 2 };

/** A table is recognised by its second line, so two complete lines decide where a block starts. */
const LOOKAHEAD_LINE_COUNT = 2;

const linePattern = /[^\r\n]*(?:\r\n?|\n)|[^\r\n]+/g;
const blankLinePattern = /^[ \t]*[\r\n]/;
const delimiterRowPattern = /^\s*[-:|][-:|\s]*$/;

/** Splits `source` at the line endings that markdown-it recognises, and keeps them. */
export function splitLines(source: string): string[] {
  return source.match(linePattern) ?? [];
}

function getLineRange(tree: TokenTree): [startLine: number, endLine: number] {
  return tree.token.map ?? [0, 0];
}

/** Whether parsing from the first line of `tree` gives the same blocks, whatever is appended. */
function canResumeAt(tree: TokenTree, lines: readonly string[]): boolean {
  const [startLine] = getLineRange(tree);
  const hasLookahead = startLine + LOOKAHEAD_LINE_COUNT < lines.length;
  // Without the items before it, such an item becomes a table header if a delimiter row follows.
  if (tree.token.type === 'list_item_open' && lines[startLine]?.includes('|')) {
    return hasLookahead && !delimiterRowPattern.test(lines[startLine + 1] ?? '');
  }
  return hasLookahead || blankLinePattern.test(lines[startLine - 1] ?? '');
}

/** Returns the last boundary in `lines`, whose top-level blocks are `trees`. */
export function findFreezeBoundary(
  trees: readonly TokenTree[],
  lines: readonly string[]
): FreezeBoundary | null {
  const blockIndex = trees.findLastIndex(tree => canResumeAt(tree, lines));
  const tree = trees[blockIndex];
  if (!tree) return null;

  const [startLine, endLine] = getLineRange(tree);
  const headerLineCount = headerLineCounts[tree.token.type];
  // The block's last line is excluded: it can be incomplete, or the closing fence.
  if (headerLineCount && endLine - 1 > startLine + headerLineCount) {
    const header = lines.slice(startLine, startLine + headerLineCount).join('');
    return { blockIndex, line: endLine - 1, header };
  }
  return blockIndex > 0 ? { blockIndex, line: startLine, header: '' } : null;
}
