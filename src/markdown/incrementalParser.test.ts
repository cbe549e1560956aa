import fc from 'fast-check';

import { serializeNodes } from '../../test/support/serializeMarkdown';
import { createIncrementalParser } from './incrementalParser';
import { markdownIt } from './markdownIt';
import { parseMarkdown } from './parseMarkdown';

const CITATION_COUNT = 2;

const lineArbitrary = fc
  .tuple(
    fc.constantFrom('', '', '', '', '', '- ', '1. ', '2. ', '> ', '  ', '   ', '    ', '\t'),
    fc.constantFrom(
      ...['', '', '', 'text', '中文**“粗体”**', '# Title', '#tag', '---', '===', '-', '[x] task'],
      ...['**bold', 'end** *a*', '`code', '[1]', '[a](https://example.com)', '$x^2$', '$5'],
      ...['```', '```js', '````', '~~~', '$$', '$$x$$', '$$ a=b', '\\[', '\\]', '$$x$$ text'],
      ...['\\begin{align}', '\\end{align}', '*a. *', '```md'],
      ...['| a | b |', '|---|--:|', 'a | b', '| a | b |\n|---|---|\n| 1 | a longer cell |']
    ),
    fc.constantFrom('\n', '\n', '\n', '\r\n')
  )
  .map(parts => parts.join(''));

/** The successive versions of a text that arrives in deltas of varying length. */
const versionsArbitrary = fc
  .tuple(
    fc.array(lineArbitrary, { minLength: 1, maxLength: 20, size: 'max' }),
    fc.array(fc.integer({ min: 1, max: 24 }), { minLength: 1 })
  )
  .map(([lines, deltaLengths]) => createVersions(lines.join(''), deltaLengths));

function createVersions(text: string, deltaLengths: number[]): string[] {
  const versions: string[] = [];
  let length = 0;
  while (length < text.length) {
    length += deltaLengths[versions.length % deltaLengths.length]!;
    versions.push(text.slice(0, length));
  }
  return versions;
}

afterEach(() => jest.restoreAllMocks());

test('agrees with parsing the whole text after every delta and at the end', () => {
  fc.assert(
    fc.property(versionsArbitrary, versions => {
      const parse = createIncrementalParser(CITATION_COUNT);
      const expectAgreement = (text: string, isStreaming: boolean) => {
        const expected = parseMarkdown(text, { isStreaming, citationCount: CITATION_COUNT });
        expect(JSON.stringify(parse(text, isStreaming))).toBe(JSON.stringify(expected.blocks));
      };

      for (const text of versions) expectAgreement(text, true);
      expectAgreement(versions.at(-1)!, false);
    }),
    { numRuns: 500 }
  );
});

test.each([
  ['paragraphs', 'A short paragraph.\n\n'.repeat(300)],
  ['a list', '1. An item\n   - A nested item\n'.repeat(300)],
  ['a code fence', '```js\n' + 'const total = 1;\n\n'.repeat(300)],
  ['a table', '| a | b |\n|---|---|\n' + '| one | two |\n'.repeat(300)],
])('parses fewer than 120 characters per delta of %s', (_name, text) => {
  const parseSpy = jest.spyOn(markdownIt, 'parse');
  const parse = createIncrementalParser();

  for (const version of createVersions(text, [16])) parse(version, true);

  expect(Math.max(...parseSpy.mock.calls.map(([source]) => source.length))).toBeLessThan(120);
});

test('keeps the identity of a finished block when the stream ends', () => {
  const parse = createIncrementalParser();
  const [firstBlock] = parse('First\n\nSec', true);

  expect(parse('First\n\nSecond', false)[0]).toBe(firstBlock);
});

test('discards frozen blocks when the text is replaced', () => {
  const parse = createIncrementalParser();
  parse('First\n\nSecond', true);

  expect(serializeNodes(parse('Other\n\nSecond one', true))).toBe('<p>Other</p><p>Second one</p>');
});

test('applies a link definition to frozen blocks when the stream ends', () => {
  const text = '[docs]\n\nText\n\n[docs]: https://example.com';
  const parse = createIncrementalParser();
  parse('[docs]\n\nText', true);

  expect(serializeNodes(parse(text, false))).toBe(
    '<p><a https://example.com>docs</a></p><p>Text</p>'
  );
});

test("does not read a frozen list's next item as a table header", () => {
  const text = '- a\n- b | c\n|-|-|\nd';
  const parse = createIncrementalParser();
  parse(text, true);

  expect(parse(text, false).map(block => block.type)).toEqual(['list_item', 'list_item']);
});
