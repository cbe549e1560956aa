import { serializeNodes } from '../../test/support/serializeMarkdown';
import { appendCursor } from './appendCursor';
import { parseMarkdown } from './parseMarkdown';

test.each([
  ['', '<p><cursor></p>'],
  ['a\n\nb', '<p>a</p><p>b<cursor></p>'],
  ['> - a', '<blockquote><li><p>a<cursor></p></li></blockquote>'],
  ['```\na', '<code_block>a</code_block><p><cursor></p>'],
])('positions the cursor in %j', (source, expected) => {
  expect(serializeNodes(appendCursor(parseMarkdown(source).blocks))).toBe(expected);
});
