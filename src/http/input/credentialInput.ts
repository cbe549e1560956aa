import { AppError } from '../../core';
import {
  cleanPastedText,
  findNonAsciiPosition,
  removeInvisibleCharacters,
} from './cleanPastedText';

/** Headers that frame a request. Overriding one breaks it, or the OS ignores the value. */
const RESERVED_HEADER_NAMES = [
  'accept',
  'accept-encoding',
  'connection',
  'content-length',
  'content-type',
  'host',
  'transfer-encoding',
];

/** Whether `text` is a token as RFC 9110 defines it, which a header name must be. */
export function isHttpToken(text: string): boolean {
  return /^[\w!#$%&'*+.^`|~-]+$/.test(text);
}

/** Returns the API key without a pasted "Bearer" prefix. An empty key stays empty. */
export function parseKeyInput(text: string): string {
  const key = cleanPastedText(cleanPastedText(text).replace(/^(authorization:\s*)?bearer\s+/i, ''));
  if (/\s/.test(key)) throw new AppError('key_has_whitespace', 'key contains whitespace');

  const position = findNonAsciiPosition(key);
  if (position > 0) {
    throw new AppError('key_not_ascii', `key character ${position} is not ASCII`, { position });
  }
  return key;
}

export function parseHeaderName(text: string): string {
  const name = cleanPastedText(text.normalize('NFKC')).replace(/:$/, '');
  if (name === '') throw new AppError('header_name_required', 'header name is empty');
  if (!isHttpToken(name)) throw new AppError('header_name_invalid', 'header name is not a token');
  if (RESERVED_HEADER_NAMES.includes(name.toLowerCase())) {
    throw new AppError('header_name_reserved', `header name ${name} is reserved`, { name });
  }
  return name;
}

export function parseHeaderValue(text: string): string {
  const value = removeInvisibleCharacters(text);
  if (value === '') throw new AppError('header_value_required', 'header value is empty');

  const position = findNonAsciiPosition(value);
  if (position > 0) {
    const detail = `header value character ${position} is not printable ASCII`;
    throw new AppError('header_value_not_ascii', detail, { position });
  }
  return value;
}
