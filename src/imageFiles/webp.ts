import { concatenateBytes, createDataView, readAscii } from './bytes';

// A chunk is its type (4 bytes), its data length (4) and the data, padded to an even length. The
// file is one RIFF chunk whose data is "WEBP" and then the other chunks.
const LENGTH_OFFSET = 4;
const DATA_OFFSET = 8;
const FILE_HEADER_LENGTH = 12;

const FEATURE_FLAGS_OFFSET = FILE_HEADER_LENGTH + DATA_OFFSET;
const EXIF_AND_XMP_FLAGS = 0b1100;

/** The chunks that affect how the image looks. Any other chunk is metadata. */
const displayChunkTypes = new Set(['VP8 ', 'VP8L', 'VP8X', 'ALPH', 'ANIM', 'ANMF', 'ICCP']);

export function removeWebpMetadata(bytes: Uint8Array): Uint8Array {
  const view = createDataView(bytes);
  const retainedParts = [bytes.subarray(0, FILE_HEADER_LENGTH)];
  let offset = FILE_HEADER_LENGTH;
  while (offset + DATA_OFFSET <= bytes.length) {
    const dataLength = view.getUint32(offset + LENGTH_OFFSET, true);
    const chunkEnd = offset + DATA_OFFSET + dataLength + (dataLength % 2);
    if (displayChunkTypes.has(readAscii(bytes, offset, 4))) {
      retainedParts.push(bytes.subarray(offset, chunkEnd));
    }
    offset = chunkEnd;
  }

  const result = concatenateBytes(retainedParts);
  const resultView = createDataView(result);
  resultView.setUint32(LENGTH_OFFSET, result.length - DATA_OFFSET, true);
  if (readAscii(bytes, FILE_HEADER_LENGTH, 4) === 'VP8X') {
    const featureFlags = resultView.getUint8(FEATURE_FLAGS_OFFSET);
    resultView.setUint8(FEATURE_FLAGS_OFFSET, featureFlags & ~EXIF_AND_XMP_FLAGS);
  }
  return result;
}
