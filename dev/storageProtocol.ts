import { fromUint8Array, toUint8Array } from 'js-base64';

import type { ErrorInfo } from '../src/core';
import type { Platform, SqlResult, SqlValue } from '../src/platform';

/** What a page calls over its storage socket. */
export interface StorageApi extends Pick<
  Platform,
  'fileSystem' | 'keystore' | 'settingsStorage' | 'archiver'
> {
  database: {
    /** Returns a connection id. */
    open: (fileName: string) => Promise<number>;
    execute: (id: number, sql: string, parameters: readonly SqlValue[]) => Promise<SqlResult>;
    close: (id: number) => Promise<void>;
  };
}

export interface StorageCall {
  type: 'call';
  callId: number;
  part: keyof StorageApi;
  method: string;
  parameters: unknown[];
}

export type PageMessage = StorageCall | { type: 'abort'; callId: number };

export type ServerMessage =
  | { type: 'result'; callId: number; value: unknown }
  | { type: 'error'; callId: number; error: ErrorInfo }
  | { type: 'progress'; callId: number; fraction: number };

type TaggedValue = { $type: 'undefined' } | { $type: 'ArrayBuffer' | 'Uint8Array'; base64: string };

/** JSON that also keeps `undefined`, `ArrayBuffer` and `Uint8Array` values. */
export function encodeMessage(message: PageMessage | ServerMessage): string {
  return JSON.stringify(message, (_key, value: unknown) => toTaggedValue(value) ?? value);
}

export function decodeMessage<Message extends PageMessage | ServerMessage>(text: string): Message {
  return JSON.parse(text, (_key, value: unknown) =>
    isTaggedValue(value) ? fromTaggedValue(value) : value
  ) as Message;
}

function toTaggedValue(value: unknown): TaggedValue | null {
  if (value === undefined) return { $type: 'undefined' };
  if (value instanceof Uint8Array) return { $type: 'Uint8Array', base64: fromUint8Array(value) };
  if (value instanceof ArrayBuffer) {
    return { $type: 'ArrayBuffer', base64: fromUint8Array(new Uint8Array(value)) };
  }
  return null;
}

function isTaggedValue(value: unknown): value is TaggedValue {
  return typeof value === 'object' && value !== null && '$type' in value;
}

function fromTaggedValue(value: TaggedValue) {
  if (value.$type === 'undefined') return undefined;
  const bytes = toUint8Array(value.base64);
  return value.$type === 'Uint8Array' ? bytes : bytes.buffer;
}
