import { truncateText } from '../text';

const MAX_TITLE_LENGTH = 60;

/** Returns the start of `text` on one line. */
export function deriveTitle(text: string): string {
  const line = text.trim().replace(/\s+/g, ' ');
  if (line.length <= MAX_TITLE_LENGTH) return line;
  return `${truncateText(line, MAX_TITLE_LENGTH - 1).trimEnd()}…`;
}
