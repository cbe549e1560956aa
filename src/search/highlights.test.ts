import fc from 'fast-check';

import { splitAtMatches } from './highlights';

test.each([
  ['a whole word for its prefix', 'Two Deposits, due', 'depo', ['Two ', 'Deposits', ', due']],
  ['a word with a combining accent', 'A cafe\u0301 here', 'cafe', ['A ', 'cafe\u0301', ' here']],
  ['a Chinese word inside a run', '请退还押金吧', '押金', ['请退还', '押金', '吧']],
  ['a Latin word between Chinese characters', '用Python写', 'py', ['用', 'Python', '写']],
  ['nothing in the middle of a word', 'deposit', 'posit', ['deposit']],
])('highlights %s', (_name, text, query, expected) => {
  expect(splitAtMatches(text, query)).toEqual(expected);
});

test('the parts always join to the text', () => {
  const texts = fc.string({
    unit: fc.constantFrom('押', '金', 'a', 'É', 'ﬁ', '\u0301', ' ', '𠮷'),
  });
  fc.assert(
    fc.property(texts, texts, (text, query) => {
      expect(splitAtMatches(text, query).join('')).toBe(text);
    })
  );
});
