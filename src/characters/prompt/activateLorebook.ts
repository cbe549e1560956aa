import type { Lorebook, LorebookEntry } from '../../core';
import { estimateTokens } from '../../text';
import { DEFAULT_SCAN_DEPTH, getRequiredSecondaryKeys } from '../lorebook';
import { replaceNameMacros, type MacroContext } from './macros';
import {
  compilePatternKeys,
  isPatternKey,
  listPatternKeys,
  type PatternsByKey,
} from './patternKeys';

// These bound the work per request, whatever the length of the messages and of the entries.
const MAX_SCANNED_LENGTH = 16_000;
const MAX_PATTERN_SCANNED_LENGTH = 4_000;
const MAX_RECURSION_DEPTH = 4;

export interface LorebookScan {
  /** The texts of the latest messages, oldest first. */
  recentMessages: readonly string[];
  macroContext: MacroContext;
  /** Applies when the lorebook's own `token_budget` is absent or higher. */
  maxTokenCount: number;
}

/** Returns the entries that belong in the prompt, in insertion order. */
export function activateLorebook(lorebook: Lorebook, scan: LorebookScan): LorebookEntry[] {
  const tokenBudget = Math.min(lorebook.token_budget || Infinity, scan.maxTokenCount);
  return applyTokenBudget(findTriggeredEntries(lorebook, scan), tokenBudget).sort(
    (first, second) => first.insertion_order - second.insertion_order
  );
}

function findTriggeredEntries(lorebook: Lorebook, scan: LorebookScan): LorebookEntry[] {
  const { recentMessages, macroContext } = scan;
  const scanDepth = lorebook.scan_depth ?? DEFAULT_SCAN_DEPTH;
  const scannedMessages = scanDepth > 0 ? recentMessages.slice(-scanDepth) : [];
  const messageText = scannedMessages.join('\n');
  const candidates = lorebook.entries.filter(entry => entry.enabled);
  const maxDepth = lorebook.recursive_scanning ? MAX_RECURSION_DEPTH : 0;
  const patterns = compilePatternKeys(
    listPatternKeys(lorebook).map(key => replaceNameMacros(key, macroContext))
  );

  const triggeredEntries = new Set<LorebookEntry>();
  for (let depth = 0; depth <= maxDepth; depth++) {
    const entryText = [...triggeredEntries].map(entry => `\n${entry.content}`).join('');
    const isTriggered = createEntryPredicate(messageText, entryText, macroContext, patterns);
    const newEntries = candidates.filter(
      entry => !triggeredEntries.has(entry) && isTriggered(entry)
    );
    if (newEntries.length === 0) break;
    newEntries.forEach(entry => triggeredEntries.add(entry));
  }
  return candidates.filter(entry => triggeredEntries.has(entry));
}

function createEntryPredicate(
  messageText: string,
  entryText: string,
  macroContext: MacroContext,
  patterns: PatternsByKey
): (entry: LorebookEntry) => boolean {
  // Only names are replaced, so the text of a `{{hidden_key:…}}` macro can trigger another entry.
  function getScannedText(maxLength: number): string {
    const rawText = messageText.slice(-maxLength) + entryText.slice(0, maxLength);
    return replaceNameMacros(rawText, macroContext);
  }

  const text = getScannedText(MAX_SCANNED_LENGTH);
  const lowerCaseText = text.toLowerCase();
  const patternText = getScannedText(MAX_PATTERN_SCANNED_LENGTH);
  const lowerCasePatternText = patternText.toLowerCase();

  function containsKey(rawKey: string, { case_sensitive }: LorebookEntry): boolean {
    const key = replaceNameMacros(rawKey, macroContext).trim();
    if (key === '') return false;
    if (isPatternKey(key))
      return patterns.get(key)?.matchesText(patternText, lowerCasePatternText) ?? false;
    return case_sensitive ? text.includes(key) : lowerCaseText.includes(key.toLowerCase());
  }

  return entry => {
    if (entry.constant) return true;
    if (!entry.keys.some(key => containsKey(key, entry))) return false;
    const secondaryKeys = getRequiredSecondaryKeys(entry);
    return secondaryKeys.length === 0 || secondaryKeys.some(key => containsKey(key, entry));
  };
}

/** Fills `tokenBudget` from the highest priority down, and keeps the order of `entries`. */
function applyTokenBudget(entries: LorebookEntry[], tokenBudget: number): LorebookEntry[] {
  const retainedEntries = new Set<LorebookEntry>();
  let remainingTokens = tokenBudget;
  for (const entry of [...entries].sort(compareByDescendingPriority)) {
    const tokenCount = estimateTokens(entry.content);
    if (tokenCount > remainingTokens) continue;
    remainingTokens -= tokenCount;
    retainedEntries.add(entry);
  }
  return entries.filter(entry => retainedEntries.has(entry));
}

/** SillyTavern exports no `priority`: it prefers constant entries, then a higher insertion order. */
function compareByDescendingPriority(first: LorebookEntry, second: LorebookEntry): number {
  return (
    (second.priority ?? 0) - (first.priority ?? 0) ||
    Number(second.constant ?? false) - Number(first.constant ?? false) ||
    second.insertion_order - first.insertion_order
  );
}
