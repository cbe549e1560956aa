import { z } from 'zod';

import { isJsonObject } from '../../core';
import { truncateText } from '../../text';
import { splitCommaList } from '../commaList';

/** Every `{{char}}` repeats the name, so an unbounded one would multiply the size of each text. */
const MAX_NAME_LENGTH = 200;

// Card editors write missing, null and oddly typed fields, so no schema here rejects a value: each
// converts what it can and otherwise gives its default.

const scalarText = z.union([z.string(), z.number().transform(String)]);

const textArray = z
  .array(scalarText.catch(''))
  .transform(items => items.filter(item => item.trim() !== ''));

const text = z.union([scalarText, textArray.transform(lines => lines.join('\n'))]).catch('');

const name = text.transform(value => truncateText(value.trim(), MAX_NAME_LENGTH));

const commaList = z.union([textArray, scalarText.transform(splitCommaList)]);

const greetingList = z.preprocess(value => [value].flat(), textArray).catch([]);

const flag = z.union([z.boolean(), z.number().transform(Boolean), z.stringbool()]);

const number = z.union([z.number(), z.string().min(1).transform(Number).pipe(z.number())]);

/** SillyTavern's own files number the positions, and only 0 precedes the character. */
const position = z.union([
  z.string(),
  z.number().transform(index => (index === 0 ? 'before_char' : 'after_char')),
]);

const extensions = z.looseObject({}).catch({});

function omitInvalid<Schema extends z.ZodType>(schema: Schema) {
  return schema.optional().catch(undefined);
}

const lorebookEntrySchema = z.looseObject({
  keys: commaList.catch([]),
  content: text,
  enabled: flag.catch(true),
  insertion_order: number.catch(0),
  extensions,
  name: omitInvalid(scalarText),
  comment: omitInvalid(scalarText),
  constant: omitInvalid(flag),
  selective: omitInvalid(flag),
  secondary_keys: omitInvalid(commaList),
  case_sensitive: omitInvalid(flag),
  priority: omitInvalid(number),
  position: omitInvalid(position),
});

/** `entries` is an array, or an object keyed by entry id. */
function listEntryObjects(entries: unknown): unknown[] {
  return typeof entries === 'object' && entries !== null
    ? Object.values(entries).filter(isJsonObject)
    : [];
}

const lorebookSchema = z.looseObject({
  entries: z.preprocess(listEntryObjects, z.array(lorebookEntrySchema)).catch([]),
  extensions,
  scan_depth: omitInvalid(number),
  token_budget: omitInvalid(number),
  recursive_scanning: omitInvalid(flag),
});

/** The properties of a card's `data` that Keyfold uses. */
export const cardDataSchema = z.object({
  name,
  nickname: name,
  description: text,
  personality: text,
  scenario: text,
  first_mes: text,
  mes_example: text,
  system_prompt: text,
  post_history_instructions: text,
  creator_notes: text,
  alternate_greetings: greetingList,
  tags: commaList.catch([]),
  character_book: lorebookSchema.nullable().catch(null),
  assets: z.array(z.object({ uri: text })).catch([]),
});
