import { tryParseJson } from '../core';

const MAX_UINT64 = 2 ** 64;

/** Whether `value` has a 64-bit integer, such as a record id, that `JSON.parse` may have rounded. */
export function hasRoundedInteger(value: unknown): boolean {
  if (typeof value === 'number') {
    return Math.abs(value) > Number.MAX_SAFE_INTEGER && Math.abs(value) <= MAX_UINT64;
  }
  return typeof value === 'object' && Object.values(value ?? {}).some(hasRoundedInteger);
}

/** Returns `null` unless `text` is a JSON object or array whose integers survive parsing. */
export function indentJson(text: string): string | null {
  const value = tryParseJson(text);
  if (typeof value !== 'object' || hasRoundedInteger(value)) return null;
  return JSON.stringify(value, null, 2);
}
