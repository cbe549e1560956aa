import { AppError } from '../../core';
import { isPng, readImageInfo, readPngChunks, removePngMetadata } from '../../imageFiles';
import { decodeText } from '../../text';
import { findCardChunks, readCardChunk } from './cardChunks';
import { createTextTooLargeError, MAX_JSON_BYTE_COUNT } from './limits';
import { parseCard, type ParsedCard } from './parseCard';

export interface CardFile extends ParsedCard {
  /** The image without its card data. `null` for a JSON file or an incomplete image. */
  avatarPng: Uint8Array | null;
}

/** Throws `card_format_invalid`, `card_not_recognized` or `card_text_too_large`. */
export function readCardFile(bytes: Uint8Array): CardFile {
  const cardFile = isPng(bytes) ? readPngCard(bytes) : readJsonCard(bytes);
  if (!cardFile) {
    throw new AppError('card_not_recognized', `no version 1, 2 or 3 card in ${bytes.length} bytes`);
  }
  return cardFile;
}

function readJsonCard(bytes: Uint8Array): CardFile | null {
  const value = tryDecodeJson(() => bytes);
  if (value === undefined) {
    throw new AppError('card_format_invalid', `${bytes.length} bytes are neither PNG nor JSON`);
  }
  const card = parseCard(value);
  return card && { ...card, avatarPng: null };
}

function readPngCard(bytes: Uint8Array): CardFile | null {
  const chunks = readPngChunks(bytes);
  const hasCompleteImage = readImageInfo(bytes) !== null && chunks.at(-1)?.type === 'IEND';
  for (const chunk of findCardChunks(chunks)) {
    const card = parseCard(tryDecodeJson(() => readCardChunk(chunk)));
    if (card) return { ...card, avatarPng: hasCompleteImage ? removePngMetadata(bytes) : null };
  }
  return null;
}

/** Returns `undefined` for invalid base64, text or JSON. An exceeded limit is still thrown. */
function tryDecodeJson(readJsonBytes: () => Uint8Array): unknown {
  try {
    const bytes = readJsonBytes();
    if (bytes.length > MAX_JSON_BYTE_COUNT) throw createTextTooLargeError(bytes.length);
    return JSON.parse(decodeText(bytes));
  } catch (error) {
    if (error instanceof AppError) throw error;
    return undefined;
  }
}
