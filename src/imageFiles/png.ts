import { buf as computeCrc32 } from 'crc-32';
import { deflate } from 'pako';

import { concatenateBytes, createDataView, encodeAscii, readAscii } from './bytes';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

// A chunk is its data length (4 bytes), its type (4), the data, and a CRC of type and data (4).
const TYPE_OFFSET = 4;
const DATA_OFFSET = 8;
const CRC_LENGTH = 4;

/** The chunks that affect how the image looks. Any other chunk is metadata. */
const displayChunkTypes = new Set([
  ...['IHDR', 'PLTE', 'IDAT', 'IEND', 'tRNS'],
  ...['cHRM', 'cICP', 'gAMA', 'iCCP', 'sBIT', 'sRGB'],
  ...['acTL', 'fcTL', 'fdAT'],
]);

export interface PngChunk {
  type: string;
  data: Uint8Array;
  /** The whole chunk, so that copying it to another file computes no CRC. */
  encodedBytes: Uint8Array;
}

export interface RgbaImage {
  width: number;
  height: number;
  /** Four bytes per pixel, row by row from the top left. */
  data: Uint8Array;
}

export function isPng(bytes: Uint8Array): boolean {
  return SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/**
 * Returns the complete chunks up to `IEND`, as views of `bytes`. CRCs are not checked, because some
 * card editors write wrong ones.
 */
export function readPngChunks(bytes: Uint8Array): PngChunk[] {
  const view = createDataView(bytes);
  const chunks: PngChunk[] = [];
  let offset = SIGNATURE.length;
  while (offset + DATA_OFFSET <= bytes.length) {
    const dataEnd = offset + DATA_OFFSET + view.getUint32(offset);
    const chunkEnd = dataEnd + CRC_LENGTH;
    if (chunkEnd > bytes.length) break;
    const type = readAscii(bytes, offset + TYPE_OFFSET, 4);
    chunks.push({
      type,
      data: bytes.subarray(offset + DATA_OFFSET, dataEnd),
      encodedBytes: bytes.subarray(offset, chunkEnd),
    });
    if (type === 'IEND') break;
    offset = chunkEnd;
  }
  return chunks;
}

export function createPngChunk(type: string, data: Uint8Array): PngChunk {
  const dataEnd = DATA_OFFSET + data.length;
  const encodedBytes = new Uint8Array(dataEnd + CRC_LENGTH);
  const view = createDataView(encodedBytes);
  view.setUint32(0, data.length);
  encodedBytes.set(encodeAscii(type), TYPE_OFFSET);
  encodedBytes.set(data, DATA_OFFSET);
  view.setInt32(dataEnd, computeCrc32(encodedBytes.subarray(TYPE_OFFSET, dataEnd)));
  return { type, data, encodedBytes };
}

export function writePngChunks(chunks: readonly PngChunk[]): Uint8Array {
  return concatenateBytes([SIGNATURE, ...chunks.map(chunk => chunk.encodedBytes)]);
}

export function removePngMetadata(bytes: Uint8Array): Uint8Array {
  return writePngChunks(readPngChunks(bytes).filter(chunk => displayChunkTypes.has(chunk.type)));
}

export function encodePng({ width, height, data }: RgbaImage): Uint8Array {
  const header = new Uint8Array(13);
  const headerView = createDataView(header);
  headerView.setUint32(0, width);
  headerView.setUint32(4, height);
  headerView.setUint8(8, 8); // Bit depth
  headerView.setUint8(9, 6); // Colour type: RGBA

  // Each scanline starts with its filter type, which stays 0 (none).
  const rowLength = width * 4;
  const scanlines = new Uint8Array((rowLength + 1) * height);
  for (let row = 0; row < height; row++) {
    scanlines.set(data.subarray(row * rowLength, (row + 1) * rowLength), row * (rowLength + 1) + 1);
  }

  return writePngChunks([
    createPngChunk('IHDR', header),
    createPngChunk('IDAT', deflate(scanlines)),
    createPngChunk('IEND', new Uint8Array()),
  ]);
}
