import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

/**
 * A byte order mark in `leadingBytes` overrides `encoding`. The decoder throws a `TypeError` for
 * bytes that are invalid in it.
 */
export function createTextDecoder(leadingBytes: Uint8Array, encoding = 'utf-8') {
  return new TextDecoder(getBOMEncoding(leadingBytes) ?? encoding, { fatal: true });
}

export function decodeText(bytes: Uint8Array, encoding?: string): string {
  return createTextDecoder(bytes, encoding).decode(bytes);
}
