import { RE2JS } from 're2js';

const patternKeySyntax = /^\/(.+)\/([gimsuy]*)$/;

const MAX_PATTERN_LENGTH = 500;
const MAX_INSTRUCTION_COUNT = 500;

// A step is one instruction of a pattern applied to one character, which is RE2's worst case.
const STEP_BUDGET = 3_000_000;
const COMPILE_STEPS_PER_INSTRUCTION = 200;

/** As in SillyTavern, a key is a pattern when it is written `/pattern/flags`, whatever `use_regex` says. */
export function isPatternKey(key: string): boolean {
  return key.startsWith('/') && patternKeySyntax.test(key);
}

export function isUnsupportedPatternKey(key: string): boolean {
  if (!isPatternKey(key)) return false;
  const pattern = compilePatternKey(key);
  return !pattern || pattern.programSize() > MAX_INSTRUCTION_COUNT;
}

export type PatternMatcher = (key: string, text: string) => boolean;

/**
 * A card is untrusted, and `RegExp` can backtrack for hours on a short pattern. RE2 takes linear
 * time, and all calls of one matcher share a budget, after which no pattern matches.
 */
export function createPatternMatcher(): PatternMatcher {
  let remainingSteps = STEP_BUDGET;
  return (key, text) => {
    if (remainingSteps <= 0) return false;
    const pattern = compilePatternKey(key);
    const instructionCount = pattern?.programSize() ?? 0;
    remainingSteps -= Math.max(instructionCount, key.length) * COMPILE_STEPS_PER_INSTRUCTION;
    if (!pattern || instructionCount > MAX_INSTRUCTION_COUNT) return false;

    remainingSteps -= instructionCount * text.length;
    return remainingSteps >= 0 && pattern.test(text);
  };
}

/** Returns `null` for a pattern that is too long, is invalid, or needs lookaround or a backreference. */
function compilePatternKey(key: string): RE2JS | null {
  const [, source = '', flags] = patternKeySyntax.exec(key) ?? [];
  if (source.length > MAX_PATTERN_LENGTH) return null;
  try {
    return RE2JS.compile(RE2JS.translateRegExp(new RegExp(source, flags)));
  } catch {
    return null;
  }
}
