import { AppError, getErrorMessage } from '../../core';
import { createTextDecoder } from '../../text';
import { findSegmentEnd } from '../chunking/textBoundaries';
import type { ExtractionOptions } from './extractionOptions';
import { readAllSlices, readSlice, type SourceFile } from './sourceFile';

const MAX_SECTION_LENGTH = 20_000;
/** Binary data, and UTF-16 without a byte order mark, can be valid UTF-8 that is full of U+0000. */
const MAX_NULL_RATIO = 0.01;

/**
 * Decodes `file` slice by slice and splits it into sections, which depend only on the text and not
 * on its encoding or line endings. Rejects with `encoding_invalid`.
 */
export async function extractTextFile(
  file: SourceFile,
  encoding: string,
  { signal, onSection, onProgress }: ExtractionOptions
): Promise<void> {
  const decodeSlice = createSliceDecoder(await readSlice(file), encoding);
  let pendingText = '';

  await readAllSlices(file, signal, async (slice, offset) => {
    const isLastSlice = offset + slice.length >= file.byteCount;
    pendingText += decodeSlice(slice, isLastSlice);
    const retainedLength = isLastSlice ? 0 : MAX_SECTION_LENGTH;
    while (pendingText.length > retainedLength) {
      const end = findSegmentEnd(pendingText, 0, MAX_SECTION_LENGTH);
      const text = pendingText.slice(0, end).trim();
      pendingText = pendingText.slice(end);
      if (text !== '') await onSection({ pageNumber: null, text });
    }
    onProgress?.(offset + slice.length, file.byteCount);
  });
}

/** Returns a function that decodes consecutive slices into text with `\n` line endings. */
export function createSliceDecoder(leadingBytes: Uint8Array, encoding: string) {
  const decoder = createTextDecoder(leadingBytes, encoding);
  const createError = (detail: string) => new AppError('encoding_invalid', detail, { encoding });
  let isAfterCarriageReturn = false;

  return (slice: Uint8Array, isLastSlice: boolean): string => {
    let decodedText: string;
    try {
      decodedText = decoder.decode(slice, { stream: !isLastSlice });
    } catch (error) {
      throw createError(getErrorMessage(error));
    }
    const text = decodedText.replaceAll('\0', '');
    const nullCount = decodedText.length - text.length;
    if (nullCount > Math.max(1, decodedText.length * MAX_NULL_RATIO)) {
      throw createError(`${nullCount} of ${decodedText.length} characters are U+0000`);
    }

    const isInsideLineEnding = isAfterCarriageReturn && text.startsWith('\n');
    isAfterCarriageReturn = text.endsWith('\r');
    return text.slice(isInsideLineEnding ? 1 : 0).replace(/\r\n?/g, '\n');
  };
}
