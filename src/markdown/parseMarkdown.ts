import { buildBlockNodes } from './buildBlockNodes';
import { markdownIt } from './markdownIt';
import type { MarkdownNode } from './nodes';
import type { ParserEnvironment } from './plugins/parserState';
import { nestTokens, type TokenTree } from './tokenTree';

export interface ParseOptions {
  /** More text can follow, so unfinished syntax at the end is completed or omitted. */
  isStreaming?: boolean;
  /** `[1]` to `[citationCount]` are citation markers. */
  citationCount?: number;
}

export interface ParseResult {
  blocks: MarkdownNode[];
  /** The tokens of each of `blocks`, with their line numbers. */
  trees: TokenTree[];
  hasLinkDefinitions: boolean;
}

/** Parses all of `source`. Keys and list numbers continue from `previousBlock`. */
export function parseMarkdown(
  source: string,
  { isStreaming = false, citationCount = 0 }: ParseOptions = {},
  previousBlock?: MarkdownNode
): ParseResult {
  const environment: ParserEnvironment = { isStreaming, citationCount };
  const trees = nestTokens(markdownIt.parse(source, environment));
  return {
    blocks: buildBlockNodes(trees, previousBlock),
    trees,
    hasLinkDefinitions: environment.references !== undefined,
  };
}
