import fc from 'fast-check';

import { parseNumberInput } from './parseNumberInput';

test.each([
  ['0.7', 0.7],
  ['0,7', 0.7],
  ['.5', 0.5],
  ['1.', 1],
  ['０．７５', 0.75],
  ['0。3', 0.3],
  ['０，５', 0.5],
  ['1,250', 1.25],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,000,000', 1_000_000],
  ['-0.5', -0.5],
])('reads %j as the decimal %d', (text, expected) => {
  expect(parseNumberInput(text, { isInteger: false })).toBe(expected);
});

test.each([
  [' 8192 ', 8192],
  ['8,192', 8192],
  ['8.192', 8192],
  ['８，１９２', 8192],
  ['1 048 576', 1_048_576],
  ['1’048’576', 1_048_576],
])('reads %j as the integer %d', (text, expected) => {
  expect(parseNumberInput(text, { isInteger: true })).toBe(expected);
});

test('keeps a fraction typed into an integer field, so that the field can reject it', () => {
  expect(parseNumberInput('81,5', { isInteger: true })).toBe(81.5);
});

test('reads blank text as null', () => {
  expect(parseNumberInput(' \u3000', { isInteger: false })).toBeNull();
});

test.each(['abc', '.', '-', '1e3', '0x10', 'Infinity', '1,2,3', '1..2', '12k'])(
  'reads %j as NaN',
  text => {
    expect(parseNumberInput(text, { isInteger: false })).toBeNaN();
  }
);

test.each(['en', 'de', 'fr', 'de-CH'])('reads any integer as the locale %s formats it', locale => {
  fc.assert(
    fc.property(fc.nat(), value => {
      expect(parseNumberInput(value.toLocaleString(locale), { isInteger: true })).toBe(value);
    })
  );
});
