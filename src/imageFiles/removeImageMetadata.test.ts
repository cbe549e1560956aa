import fc from 'fast-check';

import { createChunk, createPngWithChunks } from '../../test/fixtures/cards';
import { generateCorruptBytes } from '../../test/fixtures/corruptBytes';
import {
  createExifSegment,
  createJpeg,
  createJpegSegment,
  createPng,
} from '../../test/fixtures/imageFiles';
import { readJpegOrientation } from './jpeg';
import { removeImageMetadata } from './removeImageMetadata';

function createRiffChunk(type: string, data: Buffer): Buffer {
  const chunk = Buffer.concat([
    Buffer.from(`${type}\0\0\0\0`),
    data,
    Buffer.alloc(data.length % 2),
  ]);
  chunk.writeUInt32LE(data.length, 4);
  return chunk;
}

function createWebp(featureFlags: number, ...metadataChunks: Buffer[]): Uint8Array {
  const chunks = [
    createRiffChunk('VP8X', Buffer.of(featureFlags, 0, 0, 0, 0, 0, 0, 0, 0, 0)),
    createRiffChunk('VP8L', Buffer.from('2f00000010071011118888fe07', 'hex')),
    ...metadataChunks,
  ];
  return Uint8Array.from(createRiffChunk('RIFF', Buffer.concat([Buffer.from('WEBP'), ...chunks])));
}

describe('JPEG', () => {
  test.each([
    ['XMP', createJpegSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0<GPS/>')],
    ['IPTC', createJpegSegment(0xed, 'Photoshop 3.0\0Oslo')],
    ['a multi-picture index', createJpegSegment(0xe2, 'MPF\0')],
    ['a comment', createJpegSegment(0xfe, 'At home')],
  ])('removes %s', (_name, segment) => {
    expect(removeImageMetadata(createJpeg(segment))).toEqual(createJpeg());
  });

  test('removes EXIF fields', () => {
    const bytes = removeImageMetadata(createJpeg(createExifSegment(6)));

    expect(Buffer.from(bytes).includes('Cam')).toBe(false);
  });

  test('keeps the orientation', () => {
    expect(readJpegOrientation(removeImageMetadata(createJpeg(createExifSegment(6))))).toBe(6);
  });

  test('keeps the colour profile', () => {
    const jpeg = createJpeg(createJpegSegment(0xe2, 'ICC_PROFILE\0profile'));

    expect(removeImageMetadata(jpeg)).toEqual(jpeg);
  });

  test('removes a second image after the end of the first', () => {
    const bytes = Buffer.concat([createJpeg(), createJpeg(createExifSegment(1))]);

    expect(removeImageMetadata(bytes)).toEqual(createJpeg());
  });
});

test.each(['tEXt', 'zTXt', 'iTXt', 'eXIf', 'tIME'])('removes a %s chunk from a PNG', type => {
  expect(removeImageMetadata(createPngWithChunks([createChunk(type, 'GPS')]))).toEqual(createPng());
});

test('removes the EXIF and XMP chunks of a WebP together with their flags', () => {
  const webp = createWebp(
    0b11100,
    createRiffChunk('EXIF', Buffer.from('GPS')),
    createRiffChunk('XMP ', Buffer.from('<GPS/>'))
  );

  expect(removeImageMetadata(webp)).toEqual(createWebp(0b10000));
});

test.each([
  ['JPEG', createJpeg(createExifSegment(6))],
  ['PNG', createPng()],
  ['WebP', createWebp(0)],
])('adds at most an end marker to a corrupt %s', (_format, bytes) => {
  fc.assert(
    fc.property(generateCorruptBytes(bytes), corruptBytes => {
      expect(removeImageMetadata(corruptBytes).length).toBeLessThanOrEqual(corruptBytes.length + 2);
    }),
    { numRuns: 1000 }
  );
});
