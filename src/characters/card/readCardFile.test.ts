import { deflateSync } from 'node:zlib';

import fc from 'fast-check';

import {
  createCardPng,
  createChunk,
  createPngWithChunks,
  createVersion2Card,
  createVersion3Card,
  encodeCard,
} from '../../../test/fixtures/cards';
import { generateCorruptBytes } from '../../../test/fixtures/corruptBytes';
import { createJpeg, createPng } from '../../../test/fixtures/imageFiles';
import { toErrorInfo } from '../../core';
import { readCardFile } from './readCardFile';

const card = createVersion2Card({ name: '林月 🌙' });
const json = JSON.stringify(card, null, 2);
const base64 = encodeCard(card);

function getErrorCode(bytes: Uint8Array): string | null {
  try {
    readCardFile(bytes);
    return null;
  } catch (error) {
    return toErrorInfo(error).code;
  }
}

test.each([
  ['tEXt', createChunk('tEXt', 'chara\0', base64)],
  ['zTXt', createChunk('zTXt', 'chara\0\0', deflateSync(base64))],
  ['iTXt', createChunk('iTXt', 'chara\0\0\0zh\0角色\0', base64)],
  ['compressed iTXt', createChunk('iTXt', 'chara\0\x01\0\0\0', deflateSync(base64))],
  ['a capitalised keyword', createChunk('tEXt', 'Chara\0', base64)],
  ['unpadded base64', createChunk('tEXt', 'chara\0', base64.replaceAll('=', ''))],
  ['wrapped base64', createChunk('tEXt', 'chara\0', base64.replace(/.{76}/g, '$&\n'))],
  ['plain JSON', createChunk('tEXt', 'chara\0', json)],
  ['a BOM', createChunk('tEXt', 'chara\0', Buffer.from(`\ufeff${json}`).toString('base64'))],
])('reads a PNG chunk with %s', (_name, chunk) => {
  expect(readCardFile(createPngWithChunks([chunk])).fields.name).toBe('林月 🌙');
});

test.each([
  ['a BOM', Buffer.from(`\ufeff${json}`)],
  ['CRLF', Buffer.from(json.replaceAll('\n', '\r\n'))],
  ['UTF-16LE', Buffer.from(`\ufeff${json}`, 'utf16le')],
  ['UTF-16BE', Buffer.from(`\ufeff${json}`, 'utf16le').swap16()],
])('reads the same card from a JSON file with %s', (_name, bytes) => {
  expect(readCardFile(bytes).originalCard).toEqual(card);
});

test('prefers the ccv3 chunk to an earlier chara chunk', () => {
  const png = createPngWithChunks([
    createChunk('tEXt', 'chara\0', base64),
    createChunk('tEXt', 'ccv3\0', encodeCard(createVersion3Card({ name: 'Newer' }))),
  ]);

  expect(readCardFile(png).fields.name).toBe('Newer');
});

test('uses the chara chunk when the ccv3 chunk is invalid', () => {
  const png = createPngWithChunks([
    createChunk('tEXt', 'ccv3\0!'),
    createChunk('tEXt', 'chara\0', base64),
  ]);

  expect(readCardFile(png).fields.name).toBe('林月 🌙');
});

test('takes the version from spec instead of the chunk keyword', () => {
  const png = createPngWithChunks([createChunk('tEXt', 'ccv3\0', base64)]);

  expect(readCardFile(png).spec).toBe('chara_card_v2');
});

test('accepts a chunk with a wrong CRC', () => {
  const chunk = createChunk('tEXt', 'chara\0', base64);
  chunk.encodedBytes.fill(0, -4);

  expect(readCardFile(createPngWithChunks([chunk])).fields.name).toBe('林月 🌙');
});

test('returns the image without its card as the avatar', () => {
  expect(readCardFile(createCardPng(card)).avatarPng).toEqual(createPng());
});

test('returns no avatar for a truncated image whose card is complete', () => {
  expect(readCardFile(createCardPng(card).subarray(0, -1)).avatarPng).toBeNull();
});

test.each([
  ['a PNG without text', createPng()],
  ['a PNG with other text', createPngWithChunks([createChunk('tEXt', 'parameters\0', base64)])],
  [
    'a PNG with only an asset',
    createPngWithChunks([createChunk('tEXt', 'chara-ext-asset_:0\0', base64)]),
  ],
  ['other JSON', Buffer.from('{}')],
])('does not recognise %s', (_name, bytes) => {
  expect(getErrorCode(bytes)).toBe('card_not_recognized');
});

test.each([
  ['an empty file', new Uint8Array()],
  ['a JPEG', createJpeg()],
  ['JSON with a trailing comma', Buffer.from('{ "name": "Maren", "first_mes": "", }')],
])('reports %s as neither PNG nor valid JSON', (_name, bytes) => {
  expect(getErrorCode(bytes)).toBe('card_format_invalid');
});

test('stops inflating a chunk at the limit', () => {
  const chunk = createChunk('zTXt', 'chara\0\0', deflateSync(Buffer.alloc(16 * 1024 * 1024)));

  expect(getErrorCode(createPngWithChunks([chunk]))).toBe('card_text_too_large');
});

test('refuses JSON above 10 MB', () => {
  const largeCard = createVersion2Card({ description: 'a'.repeat(10 * 1024 * 1024) });

  expect(getErrorCode(Buffer.from(JSON.stringify(largeCard)))).toBe('card_text_too_large');
});

test.each([
  ['JSON', Buffer.from(json)],
  ['tEXt', createCardPng(card)],
  ['zTXt', createPngWithChunks([createChunk('zTXt', 'chara\0\0', deflateSync(base64))])],
  ['iTXt', createPngWithChunks([createChunk('iTXt', 'chara\0\x01\0\0\0', deflateSync(base64))])],
])('either reads or does not recognise a corrupt %s card', (_name, bytes) => {
  fc.assert(
    fc.property(generateCorruptBytes(bytes), corruptBytes => {
      expect([null, 'card_not_recognized', 'card_format_invalid']).toContain(
        getErrorCode(corruptBytes)
      );
    }),
    { numRuns: 500 }
  );
});
