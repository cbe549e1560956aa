import { z } from 'zod';

import type { Lorebook, LorebookEntry } from '../core';
import { splitCommaList } from './commaList';
import { getEntryTitle, getRequiredSecondaryKeys, precedesCharacter } from './lorebook';
import { isUnsupportedPatternKey } from './prompt/patternKeys';

export const emptyLorebook: Lorebook = { entries: [], extensions: {} };

export const emptyLorebookEntry: LorebookEntry = {
  keys: [],
  content: '',
  enabled: true,
  insertion_order: 100,
  extensions: {},
};

export const entryNumberRange = { min: -1_000_000, max: 1_000_000 };

const entryNumber = z.int().min(entryNumberRange.min).max(entryNumberRange.max);

/** The editable properties of an entry, with its keys as comma-separated text. */
export const entryFormSchema = z
  .object({
    title: z.string(),
    keys: z.string(),
    secondaryKeys: z.string(),
    content: z.string(),
    isConstant: z.boolean(),
    isCaseSensitive: z.boolean(),
    precedesCharacter: z.boolean(),
    insertionOrder: entryNumber,
    priority: entryNumber.nullable(),
  })
  .refine(form => form.isConstant || splitCommaList(form.keys).length > 0, { path: ['keys'] });

export type EntryForm = z.infer<typeof entryFormSchema>;

export function toEntryForm(entry: LorebookEntry): EntryForm {
  return {
    title: getEntryTitle(entry),
    keys: formatKeys(entry.keys),
    secondaryKeys: formatKeys(getRequiredSecondaryKeys(entry)),
    content: entry.content,
    isConstant: entry.constant ?? false,
    isCaseSensitive: entry.case_sensitive ?? false,
    precedesCharacter: precedesCharacter(entry),
    insertionOrder: entry.insertion_order,
    priority: entry.priority ?? null,
  };
}

/** Keeps the properties of `entry` that the form does not show. */
export function applyEntryForm(entry: LorebookEntry, form: EntryForm): LorebookEntry {
  const secondaryKeys = parseKeys(form.secondaryKeys, getRequiredSecondaryKeys(entry));
  return {
    ...entry,
    name: form.title.trim(),
    comment: form.title.trim(),
    keys: parseKeys(form.keys, entry.keys),
    secondary_keys: secondaryKeys,
    selective: secondaryKeys.length > 0,
    content: form.content,
    constant: form.isConstant,
    case_sensitive: form.isCaseSensitive,
    position: form.precedesCharacter ? 'before_char' : 'after_char',
    insertion_order: form.insertionOrder,
    priority: form.priority ?? undefined,
  };
}

export function formatKeys(keys: readonly string[]): string {
  return keys.join(', ');
}

/** An imported key can contain a comma, so text that was not edited is not split. */
function parseKeys(text: string, previousKeys: string[]): string[] {
  return text === formatKeys(previousKeys) ? previousKeys : splitCommaList(text);
}

/** Returns the first pattern in the comma-separated `keysText` that can never match. */
export function findUnsupportedKey(keysText: string): string | undefined {
  return splitCommaList(keysText).find(isUnsupportedPatternKey);
}

export interface IndexedEntry {
  entry: LorebookEntry;
  /** The index in `Lorebook.entries`. */
  entryIndex: number;
}

/** Keeps the entries whose title, keys or content contain `query`. */
export function filterEntries({ entries }: Lorebook, query: string): IndexedEntry[] {
  const lowerCaseQuery = query.trim().toLowerCase();
  return entries
    .map((entry, entryIndex) => ({ entry, entryIndex }))
    .filter(({ entry }) =>
      [getEntryTitle(entry), ...entry.keys, entry.content].some(text =>
        text.toLowerCase().includes(lowerCaseQuery)
      )
    );
}
