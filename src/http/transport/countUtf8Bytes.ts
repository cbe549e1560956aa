import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';

/** Android reports a constant `loaded` for incremental text, so sizes are counted from the text. */
export function countUtf8Bytes(text: string): number {
  return utf8fromStringLoose(text).length;
}
