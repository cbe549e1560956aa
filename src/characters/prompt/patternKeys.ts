import { RE2JS } from 're2js';

const patternKeySyntax = /^\/(.+)\/([gimsuy]*)$/;
const repetitionCountPattern = /\d+(?=,?\})/g;

const MAX_PATTERN_LENGTH = 500;
const MAX_EXPANDED_LENGTH = 20_000;
/** A step is one instruction of a pattern applied to one character. */
const MAX_STEPS_PER_PATTERN = 200_000;
const TIME_BUDGET_MS = 250;

/** As in SillyTavern, a key is a pattern when it is written `/pattern/flags`, whatever `use_regex` says. */
export function isPatternKey(key: string): boolean {
  return key.startsWith('/') && patternKeySyntax.test(key);
}

export function isUnsupportedPatternKey(key: string): boolean {
  return isPatternKey(key) && compilePatternKey(key) === null;
}

export type PatternMatcher = (key: string, text: string) => boolean;

/**
 * A card is untrusted, and `RegExp` can backtrack for hours on a short pattern. RE2 takes linear
 * time, a complex pattern scans only the end of `text`, and no pattern matches once the calls of
 * one matcher have used `TIME_BUDGET_MS`.
 */
export function createPatternMatcher(): PatternMatcher {
  let elapsedMs = 0;
  return (key, text) => {
    if (elapsedMs >= TIME_BUDGET_MS) return false;
    const startTime = Date.now();
    const isMatch = matchPatternKey(key, text);
    elapsedMs += Date.now() - startTime;
    return isMatch;
  };
}

function matchPatternKey(key: string, text: string): boolean {
  const pattern = compilePatternKey(key);
  if (!pattern) return false;
  const scannedText = text.slice(-Math.ceil(MAX_STEPS_PER_PATTERN / pattern.programSize()));
  // `pattern.test` gives wrong results on Hermes 0.12: its DFA passes a Set to `Int32Array.from`,
  // which Hermes reads as empty. `find` does not use the DFA.
  return pattern.matcher(scannedText).find();
}

/** Returns `null` for a pattern that is too large, is invalid, or needs lookaround or a backreference. */
function compilePatternKey(key: string): RE2JS | null {
  const [, source = '', flags] = patternKeySyntax.exec(key) ?? [];
  if (source.length > MAX_PATTERN_LENGTH) return null;
  if (estimateExpandedLength(source) > MAX_EXPANDED_LENGTH) return null;
  try {
    return RE2JS.compile(RE2JS.translateRegExp(new RegExp(source, flags)));
  } catch {
    return null;
  }
}

/** RE2 compiles `x{n}` to `n` copies of `x`. This upper bound assumes that all repetitions nest. */
function estimateExpandedLength(source: string): number {
  const repetitionCounts: string[] = source.match(repetitionCountPattern) ?? [];
  return repetitionCounts.reduce((length, count) => length * (Number(count) || 1), source.length);
}
