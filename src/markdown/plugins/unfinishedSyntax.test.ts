import { serializeMarkdown } from '../../../test/support/serializeMarkdown';
import { getNodeText } from '../nodes';
import { parseMarkdown } from '../parseMarkdown';

const streamingOptions = { isStreaming: true, citationCount: 2 };

test.each([
  ['Use **', '<p>Use </p>'],
  ['Use **back', '<p>Use <b>back</b></p>'],
  ['Use **back ', '<p>Use <b>back</b></p>'],
  ['Use **backoff*', '<p>Use <b>backoff</b></p>'],
  ['**a *b', '<p><b>a </b><b><i>b</i></b></p>'],
  ['~~old', '<p><s>old</s></p>'],
  ['请看**“第三', '<p>请看<b>“第三</b></p>'],
  ['Run `npm t', '<p>Run <code_inline>npm t</code_inline></p>'],
  ['See [the do', '<p>See the do</p>'],
  ['See [the docs](https://exa', '<p>See the docs</p>'],
  ['Yes [1, ', '<p>Yes </p>'],
  ['So $x^', '<p>So </p>'],
  ['So \\(\\frac{1', '<p>So </p>'],
  ['So:\n\\begin{ali', '<p>So:</p>'],
  ['It costs $5', '<p>It costs $5</p>'],
  ['Set $HOME to', '<p>Set $HOME to</p>'],
  ['Options:\n-', '<p>Options:</p>'],
  ['Prices:\n| a | b |\n|--', '<p>Prices:</p>'],
  ['| a | b |\n|---|---|\n| **c', '<table>a|b\n<b>c</b>|</table>'],
  ['```\na **b\n``', '<code_block>a **b\n</code_block>'],
  ['**a\n\nb', '<p>**a</p><p>b</p>'],
])('displays the streaming text %j as %j', (source, expected) => {
  expect(serializeMarkdown(source, streamingOptions)).toBe(expected);
});

test('keeps unclosed syntax as text once the stream has ended', () => {
  expect(serializeMarkdown('Use **back')).toBe('<p>Use **back</p>');
});

test('displays no markup character at any length of a reply', () => {
  const reply = [
    '## Title',
    'Use **bold**, *italic*, ***both***, ~~old~~, `code`, $x$ and \\(y\\) [1][2].',
    '- [x] See [the **docs**](https://example.com/a_(b))\n  - **Nested:** item',
    '> Quote',
    '---',
    '| Name | Cost |\n|:---|---:|\n| **a**<br>b | `c` |',
    '```js\ncode\n```',
    '$$\nx\n$$',
    '\\[\ny\n\\]',
  ].join('\n\n');

  const prefixesWithMarkup = [...reply]
    .map((_, index) => reply.slice(0, index + 1))
    .filter(prefix => {
      const { blocks } = parseMarkdown(prefix, streamingOptions);
      const visibleBlocks = blocks.filter(block => block.type !== 'math_block');
      return /[#*~`$\\[\]|<>-]|https/.test(visibleBlocks.map(getNodeText).join(''));
    });

  expect(prefixesWithMarkup).toEqual([]);
});
