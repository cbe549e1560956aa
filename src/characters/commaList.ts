/** An item is a `/pattern/flags` key, which can contain commas, or the text up to the next comma. */
const itemPattern = /\/(?:\\.|[^\\/]){1,500}\/[a-z]*(?= *(?:[,，、]|$))|[^\s,，、][^,，、]*/g;

/** Splits tags or lorebook keys at Latin and Chinese commas, and removes empty and repeated items. */
export function splitCommaList(text: string): string[] {
  const items = text.match(itemPattern) ?? [];
  return [...new Set(items.map(item => item.trim()))];
}
