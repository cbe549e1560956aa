import { concatenateBytes, createDataView, readAscii } from './bytes';
import { createExifPayload, readExifOrientation } from './exifOrientation';

const MARKER_PREFIX = 0xff;
const markers = {
  firstRestart: 0xd0,
  lastRestart: 0xd7,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  app0: 0xe0,
  app1: 0xe1,
  app15: 0xef,
  comment: 0xfe,
};

// A segment is its marker (2 bytes), a length that counts itself (2) and the payload.
const MARKER_LENGTH = 2;
const PAYLOAD_OFFSET = 4;

/** The application segments that affect how colours are decoded. */
const displaySegmentIdentifiers = ['JFIF\0', 'ICC_PROFILE\0', 'Adobe'];

interface JpegSegment {
  marker: number;
  payload: Uint8Array;
  /** The whole segment, with the scan data that follows a scan header. */
  encodedBytes: Uint8Array;
}

/**
 * Keeps only the image and its orientation. Data after the end of the image is removed too, because
 * phones append videos and further images there, each with its own location.
 */
export function removeJpegMetadata(bytes: Uint8Array): Uint8Array {
  const retainedSegments = readSegments(bytes).flatMap(segment => {
    if (!isMetadata(segment)) return [segment.encodedBytes];
    const orientation = readExifOrientation(segment.payload);
    return orientation === null ? [] : [createOrientationSegment(orientation)];
  });
  return concatenateBytes([
    Uint8Array.of(MARKER_PREFIX, markers.startOfImage),
    ...retainedSegments,
    Uint8Array.of(MARKER_PREFIX, markers.endOfImage),
  ]);
}

export function readJpegOrientation(bytes: Uint8Array): number | null {
  const orientations = readSegments(bytes).map(segment => readExifOrientation(segment.payload));
  return orientations.find(orientation => orientation !== null) ?? null;
}

function readSegments(bytes: Uint8Array): JpegSegment[] {
  const view = createDataView(bytes);
  const segments: JpegSegment[] = [];
  let offset = findNextMarker(bytes, MARKER_LENGTH);
  while (offset + PAYLOAD_OFFSET <= bytes.length) {
    const marker = view.getUint8(offset + 1);
    if (marker === markers.endOfImage) break;
    const payloadEnd = offset + MARKER_LENGTH + view.getUint16(offset + MARKER_LENGTH);
    const segmentEnd = findNextMarker(bytes, payloadEnd);
    segments.push({
      marker,
      payload: bytes.subarray(offset + PAYLOAD_OFFSET, payloadEnd),
      encodedBytes: bytes.subarray(offset, segmentEnd),
    });
    offset = segmentEnd;
  }
  return segments;
}

/** Returns `bytes.length` when no segment starts at or after `startOffset`. */
function findNextMarker(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(MARKER_PREFIX, startOffset);
  while (offset !== -1 && !isSegmentMarker(bytes[offset + 1] ?? 0)) {
    offset = bytes.indexOf(MARKER_PREFIX, offset + 1);
  }
  return offset === -1 ? bytes.length : offset;
}

/** After the prefix, 0 is an escaped data byte, 0xFF is padding, and a restart belongs to its scan. */
function isSegmentMarker(byte: number): boolean {
  const isRestart = byte >= markers.firstRestart && byte <= markers.lastRestart;
  return byte !== 0 && byte !== MARKER_PREFIX && !isRestart;
}

function isMetadata({ marker, payload }: JpegSegment): boolean {
  if (marker < markers.app0 || marker > markers.app15) return marker === markers.comment;
  return !displaySegmentIdentifiers.some(
    identifier => readAscii(payload, 0, identifier.length) === identifier
  );
}

function createOrientationSegment(orientation: number): Uint8Array {
  const payload = createExifPayload(orientation);
  const header = Uint8Array.of(MARKER_PREFIX, markers.app1, 0, payload.length + 2);
  return concatenateBytes([header, payload]);
}
