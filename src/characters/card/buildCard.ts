import type { CharacterFields, JsonObject } from '../../core';
import { readPngChunks, writePngChunks } from '../../imageFiles';
import { createCardChunk } from './cardChunks';
import { getCardData } from './parseCard';

const version2Header = { spec: 'chara_card_v2', spec_version: '2.0' };
const version3Header = { spec: 'chara_card_v3', spec_version: '3.0' };

/**
 * Writes `fields` over `originalCard`, so that everything Keyfold does not use is preserved. The
 * result is a version 2 card, unless the original or a nickname needs version 3.
 */
export function buildCard(fields: CharacterFields, originalCard: JsonObject): JsonObject {
  const isVersion3 = originalCard.spec === version3Header.spec || fields.nickname !== '';
  const header = isVersion3 ? version3Header : version2Header;
  const originalData = getCardData(originalCard);
  const requiredData = { creator: '', character_version: '', extensions: {} };
  const editedData = {
    name: fields.name,
    description: fields.description,
    personality: fields.personality,
    scenario: fields.scenario,
    first_mes: fields.firstMes,
    mes_example: fields.mesExample,
    system_prompt: fields.systemPrompt,
    post_history_instructions: fields.postHistoryInstructions,
    creator_notes: fields.creatorNotes,
    alternate_greetings: fields.altGreetings,
    tags: fields.tags,
    // JSON omits `undefined`, which the specification requires of these two when they are empty.
    nickname: fields.nickname || undefined,
    character_book: fields.characterBook ?? undefined,
  };
  // Older readers use the copies of the fields beside `data`, so those must show the edits too.
  const topLevelCopies = Object.entries(editedData).filter(([key]) => key in originalCard);

  return {
    ...header,
    ...originalCard,
    ...(originalCard.spec !== header.spec && header),
    ...Object.fromEntries(topLevelCopies),
    data: {
      ...requiredData,
      ...(isVersion3 && { group_only_greetings: [] }),
      ...originalData,
      ...editedData,
    },
  };
}

/** Adds `card` to `png`, which must hold no card. A version 3 card gets a copy for older readers. */
export function embedCard(png: Uint8Array, card: JsonObject): Uint8Array {
  const cardChunks =
    card.spec === version3Header.spec
      ? [createCardChunk('chara', { ...card, ...version2Header }), createCardChunk('ccv3', card)]
      : [createCardChunk('chara', card)];
  const chunks = readPngChunks(png);
  return writePngChunks([...chunks.slice(0, -1), ...cardChunks, ...chunks.slice(-1)]);
}
