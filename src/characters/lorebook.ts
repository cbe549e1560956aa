import type { LorebookEntry } from '../core';

export const DEFAULT_SCAN_DEPTH = 2;

export function getEntryTitle(entry: LorebookEntry): string {
  return entry.comment || entry.name || '';
}

export function getRequiredSecondaryKeys(entry: LorebookEntry): string[] {
  return entry.selective ? (entry.secondary_keys ?? []) : [];
}

/** As in SillyTavern, an entry without a position follows the character. */
export function precedesCharacter(entry: LorebookEntry): boolean {
  return entry.position === 'before_char';
}
