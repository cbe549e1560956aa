import fc from 'fast-check';

import { splitIntoChunks } from './splitIntoChunks';

const fragments = [
  'word ',
  'end. ',
  '\n',
  '\n\n',
  '  ',
  '押金',
  '。',
  '，',
  'x'.repeat(90),
  '𠮷',
  '👨‍👩‍👧',
  'e\u0301',
];
const textArbitrary = fc
  .array(fc.constantFrom(...fragments), { maxLength: 400, size: 'max' })
  .map(parts => parts.join(''));
const settingsArbitrary = fc.record({
  chunkSize: fc.integer({ min: 200, max: 600 }),
  overlapPct: fc.integer({ min: 0, max: 50 }),
});

function removeWhitespace(text: string): string {
  return text.replace(/\s/g, '');
}

test('returns a short text as one chunk', () => {
  expect(splitIntoChunks('  One line.\n', { chunkSize: 200, overlapPct: 15 })).toEqual([
    'One line.',
  ]);
});

test('returns no chunk for blank text', () => {
  expect(splitIntoChunks(' \n\n ', { chunkSize: 200, overlapPct: 15 })).toEqual([]);
});

test('prefers a paragraph end to a later sentence end', () => {
  const text = 'First paragraph is here.\n\nSecond. Third sentence follows.';

  expect(splitIntoChunks(text, { chunkSize: 40, overlapPct: 0 })).toEqual([
    'First paragraph is here.',
    'Second. Third sentence follows.',
  ]);
});

test('does not end a sentence at a decimal point', () => {
  const text = 'The fee is due today. It is 3.50 pounds.';

  expect(splitIntoChunks(text, { chunkSize: 34, overlapPct: 0 })).toEqual([
    'The fee is due today.',
    'It is 3.50 pounds.',
  ]);
});

test('ends a Chinese chunk after the closing quotation mark of a sentence', () => {
  const text = '房东说：“押金十日内退还。”租客表示同意，并签了字。';

  expect(splitIntoChunks(text, { chunkSize: 22, overlapPct: 0 })).toEqual([
    '房东说：“押金十日内退还。”',
    '租客表示同意，并签了字。',
  ]);
});

test('starts the overlap at a sentence', () => {
  const text = 'The first sentence is long. Short one. The last one ends it.';

  expect(splitIntoChunks(text, { chunkSize: 42, overlapPct: 40 })).toEqual([
    'The first sentence is long. Short one.',
    'Short one. The last one ends it.',
  ]);
});

test('never exceeds chunkSize', () => {
  fc.assert(
    fc.property(textArbitrary, settingsArbitrary, (text, settings) => {
      const lengths = splitIntoChunks(text, settings).map(chunk => chunk.length);
      expect(Math.max(0, ...lengths)).toBeLessThanOrEqual(settings.chunkSize);
    })
  );
});

test('loses and repeats no text without overlap', () => {
  fc.assert(
    fc.property(textArbitrary, settingsArbitrary, (text, { chunkSize }) => {
      const chunks = splitIntoChunks(text, { chunkSize, overlapPct: 0 });
      expect(removeWhitespace(chunks.join(''))).toBe(removeWhitespace(text));
    })
  );
});

test('loses no text with overlap', () => {
  fc.assert(
    fc.property(textArbitrary, settingsArbitrary, (template, settings) => {
      // Every letter becomes a distinct ideograph, so that repeated text can be told from new text.
      const text = template.replace(/\p{L}/gu, (_letter, index) =>
        String.fromCharCode(0x4e00 + index)
      );
      const chunkedLetters = splitIntoChunks(text, settings).join('').match(/\p{L}/gu);
      expect([...new Set(chunkedLetters)]).toEqual(text.match(/\p{L}/gu) ?? []);
    })
  );
});

test('never splits a character', () => {
  const characters = ['x', '字', '𠮷', '👨‍👩‍👧', '👍🏽', 'e\u0301', '❤️'];
  const wholeCharactersPattern = new RegExp(`^(?:${characters.join('|')})+$`, 'u');
  const charactersArbitrary = fc.array(fc.constantFrom(...characters), { minLength: 300 });
  fc.assert(
    fc.property(charactersArbitrary, settingsArbitrary, (parts, settings) => {
      for (const chunk of splitIntoChunks(parts.join(''), settings)) {
        expect(chunk).toMatch(wholeCharactersPattern);
      }
    })
  );
});
