import { isJsonObject, type JsonObject } from '../../core';

/**
 * Merges the user's `extraBody` into `body`. Objects merge by key, `null` removes a field, and
 * `tools` are appended, so that a provider's built-in tool does not replace the chat's tools.
 */
export function mergeExtraBody(body: JsonObject, extraBody: JsonObject | null): JsonObject {
  const entries = Object.entries(extraBody ?? {}).map(([key, extraValue]): [string, unknown] => {
    const value = body[key];
    if (isJsonObject(value) && isJsonObject(extraValue)) {
      return [key, mergeExtraBody(value, extraValue)];
    }
    if (key === 'tools' && Array.isArray(value) && Array.isArray(extraValue)) {
      return [key, value.concat(extraValue)];
    }
    return [key, extraValue ?? undefined];
  });
  return { ...body, ...Object.fromEntries(entries) };
}
