import { deriveId } from '../../src/core';
import { createSearchText, decodeText, estimateTokens } from '../../src/text';
import { assertEqual, captureError, test } from './harness';

const gbkBytes = new Uint8Array([0xd1, 0xba, 0xbd, 0xf0]);

test('decodes UTF-8 without a global TextDecoder', () => {
  assertEqual(decodeText(new Uint8Array([0xe6, 0x8a, 0xbc, 0xf0, 0x9f, 0x94, 0x91])), '押🔑');
});

test('decodes GB18030', () => {
  assertEqual(decodeText(gbkBytes, 'gb18030'), '押金');
});

test('rejects GBK bytes that are read as UTF-8', async () => {
  const error = await captureError(() => decodeText(gbkBytes));

  assertEqual(String(error), 'TypeError: Input is not well-formed utf8');
});

test('folds accents and character width, and splits Chinese into bigrams', () => {
  assertEqual(createSearchText('Café ＡＢ押金条'), 'cafe ab 押金 金条 条');
});

test('estimates one token per Chinese character', () => {
  assertEqual(estimateTokens('押金条 abc'), 4);
});

test('derives the UUIDv5 example of RFC 9562', () => {
  const dnsNamespace = '6ba7b810-9dad-11d1-80b4-00c04fd430c8';

  assertEqual(deriveId(dnsNamespace, 'www.example.com'), '2ed6657d-e927-568b-95e1-2665a8aea6a2');
});
