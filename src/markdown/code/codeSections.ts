/** Highlighting a longer text in one call would block input for several frames. */
export const MAX_HIGHLIGHT_LENGTH = 12_000;
const SECTION_LENGTH = 1_200;

/**
 * Splits streaming or very long `code` at line ends into sections that are highlighted separately.
 * Appending to `code` changes only the last section.
 */
export function splitCodeSections(code: string, isStreaming: boolean): string[] {
  if (!isStreaming && code.length <= MAX_HIGHLIGHT_LENGTH) return [code];

  // A section does not end with an empty line, which a text view would not display.
  const lineEndPattern = /[^\n]\n/g;
  const sections: string[] = [];
  let startOffset = 0;
  while (startOffset < code.length) {
    lineEndPattern.lastIndex = startOffset + SECTION_LENGTH;
    const endOffset = lineEndPattern.test(code) ? lineEndPattern.lastIndex - 1 : code.length;
    sections.push(code.slice(startOffset, endOffset));
    startOffset = endOffset + 1;
  }
  return sections;
}
