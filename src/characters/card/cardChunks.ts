import { encode as encodeBase64, toUint8Array } from 'js-base64';
import { Inflate } from 'pako';

import type { JsonObject } from '../../core';
import { concatenateBytes, createPngChunk, type PngChunk } from '../../imageFiles';
import { decodeText } from '../../text';
import { createTextTooLargeError, MAX_JSON_BYTE_COUNT } from './limits';

/** In order of preference. The keyword does not reliably identify the version of its card. */
const cardKeywords = ['ccv3', 'chara'] as const;
const textChunkTypes = ['tEXt', 'zTXt', 'iTXt'];

const MAX_BASE64_LENGTH = Math.ceil(MAX_JSON_BYTE_COUNT / 3) * 4;

type CardKeyword = (typeof cardKeywords)[number];

/** Returns the first text chunk of each card keyword, the preferred one first. */
export function findCardChunks(chunks: readonly PngChunk[]): PngChunk[] {
  const textChunks = chunks.filter(chunk => textChunkTypes.includes(chunk.type));
  return cardKeywords.flatMap(
    keyword => textChunks.find(chunk => hasKeyword(chunk, keyword)) ?? []
  );
}

/** Returns the encoded JSON in a card chunk. Throws when its text or its base64 is invalid. */
export function readCardChunk(chunk: PngChunk): Uint8Array {
  const textBytes = readChunkText(chunk);
  const text = decodeText(textBytes);
  // The specification requires base64, in which a brace cannot occur.
  return text.trimStart().startsWith('{') ? textBytes : toUint8Array(text);
}

export function createCardChunk(keyword: CardKeyword, card: JsonObject): PngChunk {
  const text = `${keyword}\0${encodeBase64(JSON.stringify(card))}`;
  return createPngChunk('tEXt', new TextEncoder().encode(text));
}

function hasKeyword({ data }: PngChunk, keyword: CardKeyword): boolean {
  const prefix = String.fromCharCode(...data.subarray(0, keyword.length + 1));
  return prefix.toLowerCase() === `${keyword}\0`;
}

function readChunkText({ type, data }: PngChunk): Uint8Array {
  const afterKeyword = skipNullTerminatedField(data);
  if (type === 'tEXt') return afterKeyword;
  // zTXt: compression method (1 byte), compressed text.
  if (type === 'zTXt') return inflateWithLimit(afterKeyword.subarray(1));

  // iTXt: compression flag and method (1 byte each), language, translated keyword, text.
  const isCompressed = afterKeyword[0] === 1;
  const afterLanguage = skipNullTerminatedField(afterKeyword.subarray(2));
  const text = skipNullTerminatedField(afterLanguage);
  return isCompressed ? inflateWithLimit(text) : text;
}

function skipNullTerminatedField(bytes: Uint8Array): Uint8Array {
  return bytes.subarray(bytes.indexOf(0) + 1);
}

/** Stops at the limit, because a chunk can inflate to a thousand times its size. */
function inflateWithLimit(compressedBytes: Uint8Array): Uint8Array {
  const parts: Uint8Array[] = [];
  let byteCount = 0;
  const inflater = new Inflate();
  inflater.onData = part => {
    byteCount += part.length;
    if (byteCount > MAX_BASE64_LENGTH) throw createTextTooLargeError(byteCount);
    parts.push(part);
  };
  inflater.push(compressedBytes, true);
  return concatenateBytes(parts);
}
