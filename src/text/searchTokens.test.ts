import fc from 'fast-check';

import { createSearchText } from './searchTokens';

test.each([
  ['case and accents', 'Café in SÃO Bento', 'cafe in sao bento'],
  ['full-width characters', 'ＡＰＩ４２', 'api42'],
  ['Chinese', '押金条', '押金 金条 条'],
  ['Chinese next to Latin', '用Python写', '用 python 写'],
  ['punctuation', '"a*b" 50%', 'a b 50'],
])('tokenizes %s', (_name, text, expected) => {
  expect(createSearchText(text)).toBe(expected);
});

test('the only ASCII characters in search text are lower-case letters, digits and spaces', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), text => {
      expect(createSearchText(text)).toMatch(/^[a-z0-9 \u0080-\uffff]*$/);
    })
  );
});
