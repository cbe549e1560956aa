import { deflateSync } from 'node:zlib';

import {
  createChunk,
  createPngWithChunks,
  createVersion3Card,
  encodeCard,
} from '../fixtures/cards';
import { createExifSegment, createJpeg } from '../fixtures/imageFiles';

const card = createVersion3Card({
  name: '林月 🌙',
  system_prompt: '你是{{char}}。',
  character_book: {
    entries: [
      { keys: ['/^(a+)+$/'], content: 'Backtracking' },
      { keys: ['/灯(塔|笼)/i'], content: '{{user}}见过灯塔。' },
    ],
  },
});

export function createCompressedCardPng(): Promise<Uint8Array> {
  const chunk = createChunk('zTXt', 'ccv3\0\0', deflateSync(encodeCard(card)));
  return Promise.resolve(createPngWithChunks([chunk]));
}

export function createUtf16CardJson(): Promise<Uint8Array> {
  return Promise.resolve(Uint8Array.from(Buffer.from(`\ufeff${JSON.stringify(card)}`, 'utf16le')));
}

export function createRotatedJpeg(): Promise<Uint8Array> {
  return Promise.resolve(createJpeg(createExifSegment(6)));
}
