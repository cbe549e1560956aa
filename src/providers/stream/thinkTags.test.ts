import fc from 'fast-check';

import { createEmptyReply, reduceReply } from '../chatReply';
import { createThinkTagParser } from './thinkTags';

function parseTexts(texts: string[]) {
  const parser = createThinkTagParser();
  const events = [...texts.flatMap(parser.parseContent), ...parser.flushText()];
  const { reasoning, content } = events.reduce(reduceReply, createEmptyReply());
  return { reasoning, content };
}

test.each([
  ['a leading block', '<think>Hm.</think>\n\nYes', 'Hm.', 'Yes'],
  ['a block after whitespace', '\n<think>Hm.</think>Yes', 'Hm.', 'Yes'],
  ['a block that never closes', '<think>Hm. </thi', 'Hm. </thi', ''],
  ['a closing tag alone', 'Hm.\n</think>\n\nYes', 'Hm.\n', 'Yes'],
  ['an empty block', '<think>\n\n</think>\n\nYes', '', 'Yes'],
])('separates the reasoning of %s', (_description, text, reasoning, content) => {
  expect(parseTexts([text])).toEqual({ reasoning, content });
});

test.each(['Close it with `</think>`.', 'Example:\n<think>\nHm.\n</think>', '<thing> if a <', ' '])(
  'keeps %j as content',
  text => {
    expect(parseTexts([text])).toEqual({ reasoning: '', content: text });
  }
);

test('treats tags as text after reasoning arrived in its own field', () => {
  const parser = createThinkTagParser();
  parser.parseReasoning('Hm.');

  expect(parser.parseContent('<think>')).toEqual([{ type: 'content_delta', text: '<think>' }]);
});

test('gives the same result for a text in one chunk and in one chunk per character', () => {
  const tokens = fc.array(fc.constantFrom('<think>', '</think>', '<', '</th', '\n', ' ', 'a'));

  fc.assert(
    fc.property(tokens, parts => {
      const text = parts.join('');
      expect(parseTexts([...text])).toEqual(parseTexts([text]));
    }),
    { numRuns: 1000 }
  );
});
