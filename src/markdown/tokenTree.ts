import type { Token } from 'markdown-it';

export interface TokenTree {
  token: Token;
  children: TokenTree[];
}

/** The children of these elements take their position in the tree. */
const unwrappedTags = new Set(['ul', 'ol', 'thead', 'tbody']);

/** Nests markdown-it's flat sequence of opening, leaf and closing block tokens. */
export function nestTokens(tokens: readonly Token[]): TokenTree[] {
  const roots: TokenTree[] = [];
  const ancestors: TokenTree[] = [];
  for (const token of tokens) {
    if (unwrappedTags.has(token.tag)) continue;
    if (token.nesting === -1) {
      ancestors.pop();
      continue;
    }
    const tree = { token, children: [] };
    (ancestors.at(-1)?.children ?? roots).push(tree);
    if (token.nesting === 1) ancestors.push(tree);
  }
  return roots;
}
