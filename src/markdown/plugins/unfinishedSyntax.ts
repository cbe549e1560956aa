import type { Delimiter, MarkdownIt, StateCore, StateInline, Token } from 'markdown-it';

import { getEnvironment, isUnfinishedInline, matchAtPosition } from './parserState';

/** A line such as `-`, which can still become a bullet, a rule, a heading underline or text. */
const markerLinePattern = /^[ \t>\-+*_=#`~]*(?:\d{1,3}(?:[.)][ *_]*)?)?$/;
const trailingBlankLinePattern = /\n[ \t\r]*\n$/;
/** A header row that is a paragraph until its delimiter row is complete. */
const tableHeaderPattern = /(?:^|\n) *\|.*(?:\n[-|: ]*)?$/;
/** The start of an emphasis delimiter, an escape, a `<br>` tag or an entity. */
const trailingMarkupPattern = /(?:[*_~]{1,3}|\\{1,2}|<(?:br? ?\/?)?|&#?[a-z\d]{0,6})$/;
/** `\begin{align` before its closing brace. */
const environmentPrefixPattern = /(?:^|\n) *\\(?:b|be|beg|begi|begin(?:\{[a-zA-Z*]*)?)$/;
const backticksPattern = /`+/y;
/** `[label`, `[label]` or `[label](destination`; a destination can contain one pair of parentheses. */
const linkStartPattern =
  /(!?\[)([^[\]\n]{0,200})(?:\](?:\([^()\n]*(?:\([^()\n]*(?:\)[^()\n]*)?)?)?)?$/y;
/** A label that is more likely to become a citation, a checkbox or an array index than a link. */
const ambiguousLabelPattern = /^(?:.?|[\d,，、 ^]+)$/;

function omitMarkerLine(state: StateCore): void {
  if (!getEnvironment(state).isStreaming) return;
  const lastLineOffset = state.src.lastIndexOf('\n') + 1;
  if (markerLinePattern.test(state.src.slice(lastLineOffset))) {
    state.src = state.src.slice(0, lastLineOffset);
  }
}

/** markdown-it pads an unfinished table row with empty cells. */
function isCellPadding({ type, content }: Token): boolean {
  return type === 'td_open' || (type === 'inline' && content === '');
}

function prepareUnfinishedInline(state: StateCore): void {
  const environment = getEnvironment(state);
  if (!environment.isStreaming || trailingBlankLinePattern.test(state.src)) return;
  const lastToken = state.tokens.findLast(token => token.nesting >= 0 && !isCellPadding(token));
  if (lastToken?.type !== 'inline') return;
  lastToken.content = lastToken.content
    .replace(tableHeaderPattern, '')
    .replace(environmentPrefixPattern, '')
    .replace(trailingMarkupPattern, '');
  environment.unfinishedInline = lastToken;
}

function parseUnclosedCode(state: StateInline, isSilent: boolean): boolean {
  if (state.src[state.pos] !== '`' || isSilent || !isUnfinishedInline(state)) return false;
  const [backticks = ''] = matchAtPosition(state, backticksPattern) ?? [];
  const remainder = state.src.slice(state.pos + backticks.length, state.posMax);
  if (remainder.includes(backticks)) return false;
  if (remainder) state.push('code_inline', 'code', 0).content = remainder;
  state.pos = state.posMax;
  return true;
}

/** Emits only the label of a link whose destination is incomplete. */
function parseUnclosedLink(state: StateInline, isSilent: boolean): boolean {
  if (isSilent || !isUnfinishedInline(state)) return false;
  const [, openingBracket, label = ''] = matchAtPosition(state, linkStartPattern) ?? [];
  if (!openingBracket) return false;

  const endPosition = state.posMax;
  if (!ambiguousLabelPattern.test(label)) {
    state.pos += openingBracket.length;
    state.posMax = state.pos + label.length;
    state.md.inline.tokenize(state);
    state.posMax = endPosition;
  }
  state.pos = endPosition;
  return true;
}

/** Returns the unmatched opening delimiters that are outside every matched pair. */
function findUnclosedDelimiters(delimiters: readonly Delimiter[]): Delimiter[] {
  let pairEndIndex = -1;
  return delimiters.filter((delimiter, index) => {
    pairEndIndex = Math.max(pairEndIndex, delimiter.end);
    return delimiter.open && index > pairEndIndex;
  });
}

function closeEmphasis(state: StateInline): void {
  if (!isUnfinishedInline(state)) return;
  const { delimiters, tokens } = state;
  for (const opener of findUnclosedDelimiters(delimiters).reverse()) {
    state.push('text', '', 0);
    delimiters.push({ ...opener, token: tokens.length - 1, open: false, close: true });
    opener.end = delimiters.length - 1;
  }
}

/** Completes or omits the syntax at the end of a streaming text, so that no raw markup appears. */
export function unfinishedSyntaxPlugin({ core, inline }: MarkdownIt): void {
  core.ruler.before('block', 'marker_line', omitMarkerLine);
  core.ruler.before('inline', 'unfinished_inline', prepareUnfinishedInline);
  inline.ruler.before('backticks', 'unclosed_code', parseUnclosedCode);
  inline.ruler.after('image', 'unclosed_link', parseUnclosedLink);
  inline.ruler2.after('balance_pairs', 'unclosed_emphasis', closeEmphasis);
}
