import { getNodeText } from './nodes';
import { parseMarkdown } from './parseMarkdown';

const PREVIEW_SOURCE_LENGTH = 300;

/** Returns the first `maxSourceLength` characters of `markdown` as one line without markup. */
export function toPlainText(markdown: string, maxSourceLength = PREVIEW_SOURCE_LENGTH): string {
  // Truncation leaves the same unfinished syntax as streaming does.
  const isStreaming = markdown.length > maxSourceLength;
  const { blocks } = parseMarkdown(markdown.slice(0, maxSourceLength), { isStreaming });
  return blocks.map(getNodeText).join('').replace(/\s+/g, ' ').trim();
}
