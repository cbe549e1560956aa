import { parseHeaderName, parseHeaderValue, parseKeyInput } from './credentialInput';

test.each([
  ' sk-abc\n',
  'Bearer sk-abc',
  '"Authorization: Bearer sk-abc"',
  "'sk-abc'",
  '\uFEFFsk-\u200Babc',
])('reads the key from %j', input => {
  expect(parseKeyInput(input)).toBe('sk-abc');
});

test.each([
  ['sk-secret part', 'key_has_whitespace'],
  ['sk-secret\npart', 'key_has_whitespace'],
  ['sk-secret…part', 'key_not_ascii'],
])('rejects the key %j with %s and does not print it', (input, code) => {
  expect(() => parseKeyInput(input)).toThrow(
    expect.objectContaining({ code, message: expect.not.stringContaining('secret') })
  );
});

test('removes the colon after a pasted header name', () => {
  expect(parseHeaderName(' X-API-Key：')).toBe('X-API-Key');
});

test.each([
  ['', 'header_name_required'],
  ['API Key', 'header_name_invalid'],
  ['Content-Length', 'header_name_reserved'],
])('rejects the header name %j with %s', (input, code) => {
  expect(() => parseHeaderName(input)).toThrow(expect.objectContaining({ code }));
});

test('keeps the scheme of a header value', () => {
  expect(parseHeaderValue(' Bearer abc\n')).toBe('Bearer abc');
});

test.each([
  [' ', 'header_value_required'],
  ['abc\r\nX-Other: 1', 'header_value_not_ascii'],
  ['密钥', 'header_value_not_ascii'],
])('rejects the header value %j with %s', (input, code) => {
  expect(() => parseHeaderValue(input)).toThrow(expect.objectContaining({ code }));
});
