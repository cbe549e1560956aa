/** The soft hyphen, zero-width characters, direction marks and the byte order mark. */
const INVISIBLE_CHARACTERS = /[\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const QUOTED_TEXT = /^["'`“”‘’<「]([^]*)["'`“”‘’>」]$/;

export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

/** Removes what copying from a web page or a configuration file adds around a value. */
export function cleanPastedText(text: string): string {
  return removeInvisibleCharacters(text).replace(QUOTED_TEXT, '$1').trim();
}

/** Returns the 1-based position of the first character that is not printable ASCII, or 0. */
export function findNonAsciiPosition(text: string): number {
  return text.search(/[^ -~]/) + 1;
}
