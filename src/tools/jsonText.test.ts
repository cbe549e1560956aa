import { indentJson } from './jsonText';

test('indents compact JSON', () => {
  expect(indentJson('{"atoms":6.02e23}')).toBe('{\n  "atoms": 6.02e+23\n}');
});

test.each(['Done', '42', '[{"id":1234567890123456789}]'])('does not rewrite %s', text => {
  expect(indentJson(text)).toBeNull();
});
