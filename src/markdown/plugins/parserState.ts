import type { Env, StateInline, Token } from 'markdown-it';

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
