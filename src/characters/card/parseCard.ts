import { isJsonObject, type CardSpec, type CharacterFields, type JsonObject } from '../../core';
import { listIgnoredPatternKeys } from '../prompt/patternKeys';
import { cardDataSchema } from './cardSchema';

/** The URI of an asset that is the card's own image, and so is not discarded. */
const DEFAULT_ASSET_URI = 'ccdefault:';

export type CardWarning = 'version_1' | 'assets_ignored' | 'patterns_ignored';

export interface ParsedCard {
  spec: CardSpec;
  fields: CharacterFields;
  warnings: CardWarning[];
  originalCard: JsonObject;
}

/** Maps the JSON value of a version 1, 2 or 3 card. Returns `null` for any other value. */
export function parseCard(card: unknown): ParsedCard | null {
  if (!isJsonObject(card)) return null;
  const spec = detectSpec(card);
  if (!spec) return null;

  const data = cardDataSchema.parse({ ...readVersion1Data(card), ...getCardData(card) });
  const warnings: CardWarning[] = [];
  if (spec === 'v1') warnings.push('version_1');
  if (data.assets.some(asset => asset.uri !== DEFAULT_ASSET_URI)) warnings.push('assets_ignored');
  if (data.character_book && listIgnoredPatternKeys(data.character_book).length > 0) {
    warnings.push('patterns_ignored');
  }

  const fields: CharacterFields = {
    name: data.name,
    nickname: data.nickname,
    description: data.description,
    personality: data.personality,
    scenario: data.scenario,
    firstMes: data.first_mes,
    mesExample: data.mes_example,
    systemPrompt: data.system_prompt,
    postHistoryInstructions: data.post_history_instructions,
    creatorNotes: data.creator_notes,
    altGreetings: data.alternate_greetings,
    tags: [...new Set(data.tags)],
    characterBook: data.character_book,
  };
  return { spec, fields, warnings, originalCard: card };
}

export function getCardData(card: JsonObject): JsonObject {
  return isJsonObject(card.data) ? card.data : {};
}

function detectSpec(card: JsonObject): CardSpec | null {
  if (card.spec === 'chara_card_v2' || card.spec === 'chara_card_v3') {
    return isJsonObject(card.data) ? card.spec : null;
  }
  return !card.spec && isVersion1Card(card) ? 'v1' : null;
}

/** `name` and `description` are not enough, because many JSON files, such as package.json, have both. */
function isVersion1Card(card: JsonObject): boolean {
  const { name, personality, scenario, first_mes, mes_example } = readVersion1Data(card);
  const cardSpecificValues = [personality, scenario, first_mes, mes_example, card.char_persona];
  return name !== undefined && cardSpecificValues.some(value => value !== undefined);
}

/** Reads the top-level fields, under their version 1 names or else their Pygmalion names. */
function readVersion1Data(card: JsonObject): JsonObject {
  return {
    ...card,
    name: card.name ?? card.char_name,
    description: card.description ?? card.char_persona,
    scenario: card.scenario ?? card.world_scenario,
    first_mes: card.first_mes ?? card.char_greeting,
    mes_example: card.mes_example ?? card.example_dialogue,
  };
}
