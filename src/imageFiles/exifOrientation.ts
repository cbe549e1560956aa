import { concatenateBytes, createDataView, encodeAscii, readAscii } from './bytes';

const EXIF_IDENTIFIER = 'Exif\0\0';
const TIFF_HEADER_LENGTH = 8;
const FIELD_LENGTH = 12;
const FIELD_VALUE_OFFSET = 8;
const ORIENTATION_TAG = 0x0112;

/** Returns the orientation (1 to 8) in the payload of a JPEG APP1 segment, if it has one. */
export function readExifOrientation(payload: Uint8Array): number | null {
  if (readAscii(payload, 0, EXIF_IDENTIFIER.length) !== EXIF_IDENTIFIER) return null;
  const tiff = payload.subarray(EXIF_IDENTIFIER.length);
  if (tiff.length < TIFF_HEADER_LENGTH) return null;

  const view = createDataView(tiff);
  const isLittleEndian = readAscii(tiff, 0, 2) === 'II';
  const directoryOffset = view.getUint32(4, isLittleEndian);
  const fieldsStart = directoryOffset + 2;
  if (fieldsStart > tiff.length) return null;

  const fieldCount = view.getUint16(directoryOffset, isLittleEndian);
  const fieldsEnd = Math.min(fieldsStart + fieldCount * FIELD_LENGTH, tiff.length);
  for (let offset = fieldsStart; offset + FIELD_LENGTH <= fieldsEnd; offset += FIELD_LENGTH) {
    if (view.getUint16(offset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(offset + FIELD_VALUE_OFFSET, isLittleEndian);
    }
  }
  return null;
}

/** Returns an APP1 payload whose only field is `orientation`. */
export function createExifPayload(orientation: number): Uint8Array {
  return concatenateBytes([
    encodeAscii(EXIF_IDENTIFIER),
    Uint8Array.of(0x4d, 0x4d, 0, 42, 0, 0, 0, TIFF_HEADER_LENGTH), // Big-endian TIFF header
    Uint8Array.of(0, 1), // Field count
    Uint8Array.of(0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0), // Tag, SHORT, count, value
    Uint8Array.of(0, 0, 0, 0), // No next directory
  ]);
}
