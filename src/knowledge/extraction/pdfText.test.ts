import { joinPdfLines } from './pdfText';

function joinEvenlySpacedLines(...texts: string[]): string {
  return joinPdfLines(texts.map((text, index) => ({ text, baselineY: 700 - index * 14 })));
}

test('joins a line that wraps between two Chinese characters', () => {
  expect(joinEvenlySpacedLines('退还押', '金。')).toBe('退还押金。');
});

test('joins a line that wraps inside a sentence', () => {
  expect(joinEvenlySpacedLines('The rent is', 'due monthly.')).toBe('The rent is due monthly.');
});

test('joins a hyphenated word', () => {
  expect(joinEvenlySpacedLines('the agree-', 'ment')).toBe('the agreement');
});

test('keeps the line break before a list item', () => {
  expect(joinEvenlySpacedLines('1. Keys', '2. Meters')).toBe('1. Keys\n2. Meters');
});

test('starts a paragraph after a wider gap', () => {
  expect(joinEvenlySpacedLines('Title', '', 'First', 'Second')).toBe('Title\n\nFirst\nSecond');
});

test('replaces radicals with the ideographs that they resemble', () => {
  expect(joinEvenlySpacedLines('\u2f42\u2ec5\u2ed3')).toBe('文见长');
});
