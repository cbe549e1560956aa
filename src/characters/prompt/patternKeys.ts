import { RE2JS } from 're2js';

import type { Lorebook } from '../../core';
import { getRequiredSecondaryKeys } from '../lorebook';

const patternKeySyntax = /^\/(.+)\/([gimsuy]*)$/;
const repetitionCountPattern = /\d+(?=,?\})/g;
const escapeOrTextPattern = /(\\[pP]\{[^}]*\}|\\.)|[^\\]+/g;

const MAX_PATTERN_LENGTH = 500;
const MAX_EXPANDED_LENGTH = 20_000;
/** For all patterns of a lorebook. `/\blamps?\b/i` compiles to about 10 instructions. */
const MAX_INSTRUCTION_COUNT = 3_000;
const MAX_CACHE_SIZE = 2_000;

interface CompiledPattern {
  instructionCount: number;
  matchesText: (text: string, lowerCaseText: string) => boolean;
}

export type PatternsByKey = ReadonlyMap<string, CompiledPattern>;

const patternCache = new Map<string, CompiledPattern | null>();

/** As in SillyTavern, a key is a pattern when it is written `/pattern/flags`, whatever `use_regex` says. */
export function isPatternKey(key: string): boolean {
  return key.startsWith('/') && patternKeySyntax.test(key);
}

export function isUnsupportedPatternKey(key: string): boolean {
  return isPatternKey(key) && getCompiledPattern(key) === null;
}

/** Returns the distinct pattern keys that can decide whether an entry is active. */
export function listPatternKeys({ entries }: Lorebook): string[] {
  const keys = entries
    .filter(entry => entry.enabled && !entry.constant)
    .flatMap(entry => entry.keys.concat(getRequiredSecondaryKeys(entry)));
  return [...new Set(keys.map(key => key.trim()).filter(isPatternKey))];
}

/** Omits the unsupported keys, and every key from the one that exceeds `MAX_INSTRUCTION_COUNT`. */
export function compilePatternKeys(keys: readonly string[]): PatternsByKey {
  const patterns = new Map<string, CompiledPattern>();
  let instructionCount = 0;
  for (const key of keys) {
    const pattern = getCompiledPattern(key);
    if (!pattern) continue;
    instructionCount += pattern.instructionCount;
    if (instructionCount > MAX_INSTRUCTION_COUNT) break;
    patterns.set(key, pattern);
  }
  return patterns;
}

/** Returns the pattern keys that never match, whatever the messages are. */
export function listIgnoredPatternKeys(lorebook: Lorebook): string[] {
  const keys = listPatternKeys(lorebook);
  const patterns = compilePatternKeys(keys);
  return keys.filter(key => !patterns.has(key));
}

function getCompiledPattern(key: string): CompiledPattern | null {
  let pattern = patternCache.get(key);
  if (pattern === undefined) {
    if (patternCache.size === MAX_CACHE_SIZE) patternCache.clear();
    pattern = compilePattern(key);
    patternCache.set(key, pattern);
  }
  return pattern;
}

function compilePattern(key: string): CompiledPattern | null {
  const [, source = '', flags = ''] = patternKeySyntax.exec(key) ?? [];
  // RE2 skips a text that lacks a pattern's literals, but only if the pattern is case-sensitive.
  // Comparing in lower case instead of passing the `i` flag is far faster on Hermes.
  const ignoresCase = flags.includes('i');
  const program = compileSource(
    ignoresCase ? toLowerCaseSource(source) : source,
    flags.replace('i', '')
  );
  if (!program) return null;
  return {
    instructionCount: program.programSize(),
    // `program.test` gives wrong results on Hermes 0.12: its DFA passes a Set to `Int32Array.from`,
    // which Hermes reads as empty. `find` does not use the DFA.
    matchesText: (text, lowerCaseText) =>
      program.matcher(ignoresCase ? lowerCaseText : text).find(),
  };
}

/** Keeps escapes such as `\S`, whose meaning depends on their case. */
function toLowerCaseSource(source: string): string {
  return source.replace(
    escapeOrTextPattern,
    (text, escape?: string) => escape ?? text.toLowerCase()
  );
}

/**
 * A card is untrusted, and `RegExp` can backtrack for hours on a short pattern, whereas RE2 takes
 * linear time. Returns `null` if `source` is too large, is invalid, or needs lookaround or a backreference.
 */
function compileSource(source: string, flags: string): RE2JS | null {
  if (source.length > MAX_PATTERN_LENGTH) return null;
  if (estimateExpandedLength(source) > MAX_EXPANDED_LENGTH) return null;
  try {
    const program = RE2JS.compile(RE2JS.translateRegExp(new RegExp(source, flags)));
    return program.programSize() > MAX_INSTRUCTION_COUNT ? null : program;
  } catch {
    return null;
  }
}

/** RE2 compiles `x{n}` to `n` copies of `x`. This upper bound assumes that all repetitions nest. */
function estimateExpandedLength(source: string): number {
  const repetitionCounts: string[] = source.match(repetitionCountPattern) ?? [];
  return repetitionCounts.reduce((length, count) => length * (Number(count) || 1), source.length);
}
