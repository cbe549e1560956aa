import { inflateSync } from 'node:zlib';

import { createExifSegment, createJpeg, createPng } from '../../test/fixtures/imageFiles';
import { convertJpegToPng } from './convertJpegToPng';
import { readImageInfo } from './imageFormat';
import { createPngChunk, readPngChunks } from './png';

function readFirstPixel(png: Uint8Array): number[] {
  const imageChunk = readPngChunks(png).find(chunk => chunk.type === 'IDAT');
  return [...inflateSync(imageChunk!.data).subarray(1, 5)];
}

test('writes the CRC that ends every PNG', () => {
  const { encodedBytes } = createPngChunk('IEND', new Uint8Array());

  expect(Buffer.from(encodedBytes).toString('hex')).toBe('0000000049454e44ae426082');
});

test('reads the complete chunks of a truncated PNG', () => {
  const chunks = readPngChunks(createPng().subarray(0, -1));

  expect(chunks.map(chunk => chunk.type)).toEqual(['IHDR', 'IDAT']);
});

test('converts a JPEG to a PNG with the same pixels', () => {
  expect(convertJpegToPng(createJpeg())).toEqual(createPng());
});

test.each([
  { orientation: 3, width: 16, firstPixel: [0, 0, 0, 255] },
  { orientation: 6, width: 8, firstPixel: [255, 255, 255, 255] },
  { orientation: 8, width: 8, firstPixel: [0, 0, 0, 255] },
])('rotates a JPEG with orientation $orientation', ({ orientation, ...expected }) => {
  const png = convertJpegToPng(createJpeg(createExifSegment(orientation)));

  expect({ width: readImageInfo(png)?.width, firstPixel: readFirstPixel(png) }).toEqual(expected);
});
