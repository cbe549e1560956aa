import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding.js';

/** A byte order mark overrides `encoding`. Throws a `TypeError` when `bytes` are invalid in it. */
export function decodeText(bytes: Uint8Array, encoding = 'utf-8'): string {
  return new TextDecoder(getBOMEncoding(bytes) ?? encoding, { fatal: true }).decode(bytes);
}
