import { TextDecoder } from '@exodus/bytes/encoding.js';

/** Installs the globals that PDF.js needs and Hermes lacks. Call it before PDF.js is evaluated. */
export async function installPdfGlobals(): Promise<void> {
  const globals = globalThis as Record<string, unknown>;
  globals.TextDecoder ??= TextDecoder;
  globals.ReadableStream ??= (await import('web-streams-polyfill')).ReadableStream;
  globals.structuredClone ??= cloneValue;
  globals.Iterator ??= { prototype: getIteratorPrototype() };
}

function getIteratorPrototype(): unknown {
  return Object.getPrototypeOf(Object.getPrototypeOf([].values()));
}

/**
 * Copies the messages between PDF.js and its in-thread worker. A general `structuredClone` polyfill
 * copies binary data element by element, which blocks for seconds on a large file.
 */
function cloneValue(value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (value instanceof ArrayBuffer) return value.slice(0);
  if (ArrayBuffer.isView(value)) return (value as Uint8Array).slice();
  if (Array.isArray(value)) return value.map(cloneValue);
  if (value instanceof Set) return new Set(Array.from(value, cloneValue));
  if (value instanceof Map) return new Map(Array.from(value, cloneEntry));
  return Object.fromEntries(Object.entries(value).map(cloneEntry));
}

function cloneEntry<Key>([key, value]: [Key, unknown]): [Key, unknown] {
  return [key, cloneValue(value)];
}
