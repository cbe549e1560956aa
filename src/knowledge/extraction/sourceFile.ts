import { yieldToEventLoop, type KnowledgeDocument } from '../../core';
import type { ByteRange, FileSystem } from '../../platform';

/** Small, because a phone decodes each slice from base64 on the JavaScript thread. */
const SLICE_BYTE_COUNT = 128 * 1024;

export interface SourceFile {
  byteCount: number;
  readRange: (range: ByteRange) => Promise<Uint8Array>;
}

export function openSourceFile(
  fileSystem: FileSystem,
  { path, bytes }: Pick<KnowledgeDocument, 'path' | 'bytes'>
): SourceFile {
  return { byteCount: bytes, readRange: range => fileSystem.readBytes(path, range) };
}

export async function readSlice(file: SourceFile, offset = 0): Promise<Uint8Array> {
  const length = Math.min(SLICE_BYTE_COUNT, file.byteCount - offset);
  return length > 0 ? file.readRange({ offset, length }) : new Uint8Array();
}

/** Passes the slices of `file` to `onSlice` in order, and yields to the event loop between them. */
export async function readAllSlices(
  file: SourceFile,
  signal: AbortSignal | undefined,
  onSlice: (slice: Uint8Array, offset: number) => Promise<void> | void
): Promise<void> {
  for (let offset = 0; offset < file.byteCount; offset += SLICE_BYTE_COUNT) {
    await onSlice(await readSlice(file, offset), offset);
    await yieldToEventLoop(signal);
  }
}
