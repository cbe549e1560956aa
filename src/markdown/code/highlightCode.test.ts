import fc from 'fast-check';

import { highlightCode } from './highlightCode';

test('classifies the tokens of a known language', () => {
  expect(highlightCode('return 5 # five', 'Python')).toEqual([
    { kind: 'keyword', text: 'return' },
    { kind: 'plain', text: ' ' },
    { kind: 'number', text: '5' },
    { kind: 'plain', text: ' ' },
    { kind: 'comment', text: '# five' },
  ]);
});

test('classifies a Python call as a function', () => {
  expect(highlightCode('client.get(url)', 'py')).toContainEqual({ kind: 'function', text: 'get' });
});

test('gives JSON keys and values different kinds', () => {
  expect(highlightCode('"a":"b"', 'json')).toEqual([
    { kind: 'function', text: '"a"' },
    { kind: 'plain', text: ':' },
    { kind: 'string', text: '"b"' },
  ]);
});

test.each(['', 'unknown', 'constructor', 'extend'])('returns plain text for language %j', name => {
  expect(highlightCode('return 5', name)).toEqual([{ kind: 'plain', text: 'return 5' }]);
});

test('returns plain text for a minified line', () => {
  const code = 'var a=1;'.repeat(200);

  expect(highlightCode(code, 'js')).toEqual([{ kind: 'plain', text: code }]);
});

test('preserves every character of the code', () => {
  const languageArbitrary = fc.constantFrom('tsx', 'python', 'html', 'markdown', 'php', 'bash');
  fc.assert(
    fc.property(fc.string(), languageArbitrary, (code, language) => {
      const spans = highlightCode(code, language);

      expect(spans.map(span => span.text).join('')).toBe(code);
    })
  );
});
