import type { Env, StateBlock, StateInline, Token } from 'markdown-it';

const delimiterRunPattern = /\*+|~~/y;

/** The values that the plugins share during one parse. */
export interface ParserEnvironment extends Env {
  isStreaming: boolean;
  citationCount: number;
  /** The inline token that the next delta can extend. */
  unfinishedInline?: Token;
}

export function getEnvironment(state: { env: Env }): ParserEnvironment {
  return state.env as ParserEnvironment;
}

export function isUnfinishedInline(state: StateInline): boolean {
  return getEnvironment(state).unfinishedInline?.children === state.tokens;
}

/** Matches `stickyPattern` at `state.pos`, unless the match would end after `state.posMax`. */
export function matchAtPosition(state: StateInline, stickyPattern: RegExp): RegExpExecArray | null {
  stickyPattern.lastIndex = state.pos;
  const match = stickyPattern.exec(state.src);
  return stickyPattern.lastIndex <= state.posMax ? match : null;
}

/** Whether the delimiters at `state.pos` match the preceding opening ones, as in `**Step**1`. */
export function closesEmphasis(state: StateInline): boolean {
  const previous = state.delimiters.at(-1);
  if (!previous?.open || previous.marker !== state.src.charCodeAt(state.pos)) return false;
  const [delimiters] = matchAtPosition(state, delimiterRunPattern) ?? [];
  return delimiters === '~~' || (!previous.close && delimiters?.length === previous.length);
}

/** Returns `line` without the markers of the list items and quotes that contain it. */
export function getLineText(state: StateBlock, line: number): string {
  const startOffset = (state.bMarks[line] ?? 0) + (state.tShift[line] ?? 0);
  return state.src.slice(startOffset, state.eMarks[line]).trim();
}

export function isOutdented(state: StateBlock, line: number): boolean {
  return !state.isEmpty(line) && (state.sCount[line] ?? 0) < state.blkIndent;
}
