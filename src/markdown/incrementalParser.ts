import { findFreezeBoundary, splitLines } from './freezeBoundary';
import type { MarkdownNode } from './nodes';
import { parseMarkdown, type ParseResult } from './parseMarkdown';
import { fitColumns } from './tableColumns';

/** The start of the text, which is not parsed again. */
interface FrozenPrefix {
  length: number;
  blocks: MarkdownNode[];
  /** If the prefix ends inside a code fence or a table, the part of it that is in the prefix. */
  partialBlock?: MarkdownNode;
  /** The opening lines of `partialBlock`. */
  header: string;
}

type IncrementalParser = (text: string, isStreaming: boolean) => MarkdownNode[];

const emptyPrefix: FrozenPrefix = { length: 0, blocks: [], header: '' };

function joinBlockParts(start: MarkdownNode, remainder: MarkdownNode): MarkdownNode {
  if (start.type === 'code_block' && remainder.type === 'code_block') {
    return { ...start, content: start.content + remainder.content };
  }
  if (start.type === 'table' && remainder.type === 'table') {
    const bodyRows = remainder.rows.slice(1);
    const rows = bodyRows.map((row, index) => ({ ...row, key: start.rows.length + index }));
    return { ...start, columns: fitColumns(start.columns, rows), rows: start.rows.concat(rows) };
  }
  throw new Error(`remainder.type is ${remainder.type}, expected ${start.type}`);
}

/**
 * Creates a parser for successive versions of one text. While each version extends the previous one,
 * only the unfinished end is parsed, and finished blocks and table rows keep their identity.
 */
export function createIncrementalParser(citationCount = 0): IncrementalParser {
  let prefix = emptyPrefix;
  let previousText = '';
  let hasLinkDefinitions = false;

  function parseAfterPrefix(source: string, isStreaming: boolean): ParseResult {
    const result = parseMarkdown(source, { isStreaming, citationCount }, prefix.blocks.at(-1));
    const [firstBlock] = result.blocks;
    if (prefix.partialBlock && firstBlock) {
      result.blocks[0] = joinBlockParts(prefix.partialBlock, firstBlock);
    }
    return result;
  }

  function extendPrefix(source: string, { blocks, trees }: ParseResult): FrozenPrefix {
    const lines = splitLines(source);
    const boundary = findFreezeBoundary(trees, lines);
    if (!boundary) return prefix;
    const { blockIndex, line, header } = boundary;
    const frozenSource = lines.slice(0, line).join('');
    return {
      length: prefix.length + frozenSource.length - prefix.header.length,
      blocks: prefix.blocks.concat(blocks.slice(0, blockIndex)),
      partialBlock: header ? parseAfterPrefix(frozenSource, false).blocks[blockIndex] : undefined,
      header,
    };
  }

  return (text, isStreaming) => {
    if (!text.startsWith(previousText)) prefix = emptyPrefix;
    previousText = text;

    const source = prefix.header + text.slice(prefix.length);
    const result = parseAfterPrefix(source, isStreaming);
    const blocks = prefix.blocks.concat(result.blocks);
    hasLinkDefinitions ||= result.hasLinkDefinitions;

    if (isStreaming) {
      prefix = extendPrefix(source, result);
    } else if (hasLinkDefinitions && prefix.length > 0) {
      // A definition (`[label]: url`) applies to every block, including the frozen ones.
      return parseMarkdown(text, { citationCount }).blocks;
    }
    return blocks;
  };
}
