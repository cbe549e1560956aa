// Each pattern matches a separator. The boundary is the index after the match.
const paragraphEndPattern = /\n[^\S\n]*\n/g;
const sentenceEndPattern = /[.!?]["'”’)\]]?\s|[。！？][”’」』）]?/g;
const lineEndPattern = /\n/g;
const clauseEndPattern = /[;:,]\s|[；：，、]/g;
const wordEndPattern = /\s/g;

const endPatternsByPreference = [
  paragraphEndPattern,
  sentenceEndPattern,
  lineEndPattern,
  clauseEndPattern,
  wordEndPattern,
];
const startPatternsByPreference = endPatternsByPreference.slice(1);

const ZERO_WIDTH_JOINER = '\u200d';
/** Code points that extend the character before them, such as accents and skin tones. */
const continuationPattern = /^(?:\p{M}|\p{Emoji_Modifier}|\p{Regional_Indicator}|\u200d)/u;

/** Returns the end of the segment that begins at `start`: the best boundary in its second half. */
export function findSegmentEnd(text: string, start: number, maxLength: number): number {
  const maxEnd = start + maxLength;
  if (maxEnd >= text.length) return text.length;
  const minEnd = start + Math.ceil(maxLength / 2);
  for (const pattern of endPatternsByPreference) {
    const boundary = listBoundaries(text, pattern, minEnd, maxEnd).pop();
    if (boundary !== undefined) return boundary;
  }
  return findCharacterStart(text, maxEnd, minEnd);
}

/** Returns the earliest boundary of the best kind from `minStart` up to, but excluding, `end`. */
export function findOverlapStart(text: string, minStart: number, end: number): number {
  const contentEnd = minStart + text.slice(minStart, end).trimEnd().length;
  for (const pattern of startPatternsByPreference) {
    const [boundary] = listBoundaries(text, pattern, minStart, contentEnd);
    if (boundary !== undefined && boundary < contentEnd) return boundary;
  }
  let start = minStart;
  while (start < end && isInsideCharacter(text, start)) start++;
  return start;
}

/** Splits `text` after each sentence and line. The segments concatenate to `text`. */
export function splitSentences(text: string): string[] {
  const pattern = new RegExp(`${sentenceEndPattern.source}|${lineEndPattern.source}`, 'g');
  const starts = [0, ...listBoundaries(text, pattern, 0, text.length)];
  return starts.map((start, index) => text.slice(start, starts[index + 1]));
}

function listBoundaries(text: string, pattern: RegExp, start: number, end: number): number[] {
  const matches = text.slice(start, end).matchAll(pattern);
  return Array.from(matches, match => start + match.index + match[0].length);
}

/** A character that reaches back beyond `minIndex` is split between two code points. */
function findCharacterStart(text: string, index: number, minIndex: number): number {
  for (let start = index; start >= minIndex; start--) {
    if (!isInsideCharacter(text, start)) return start;
  }
  return isLowSurrogate(text, index) ? index - 1 : index;
}

function isInsideCharacter(text: string, index: number): boolean {
  return (
    isLowSurrogate(text, index) ||
    text[index - 1] === ZERO_WIDTH_JOINER ||
    continuationPattern.test(text.slice(index, index + 2))
  );
}

function isLowSurrogate(text: string, index: number): boolean {
  const codeUnit = text.charCodeAt(index);
  return codeUnit >= 0xdc00 && codeUnit <= 0xdfff;
}
