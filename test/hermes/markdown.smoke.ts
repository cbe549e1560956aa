import { createIncrementalParser, lazyHighlighter, lazyTypesetter } from '../../src/markdown';
import { serializeMarkdown, serializeNodes } from '../support/serializeMarkdown';
import { assertEqual, test } from './harness';

test('parses emphasis and math next to Chinese text', () => {
  assertEqual(
    serializeMarkdown('请看**“第三章”**的面积$r^2$'),
    '<p>请看<b>“第三章”</b>的面积<math_inline>r^2</math_inline></p>'
  );
});

test('keeps prices and products as text', () => {
  assertEqual(serializeMarkdown('2*3*4 costs $5 or $6'), '<p>2*3*4 costs $5 or $6</p>');
});

test('links a bare URL and decodes an entity', () => {
  assertEqual(
    serializeMarkdown('&copy; https://example.com'),
    '<p>© <a https://example.com>https://example.com</a></p>'
  );
});

test('parses a table and a code fence one character at a time', () => {
  const text = '| a |\n|---|\n| b |\n| c |\n\n```js\n1\n2\n```';
  const parse = createIncrementalParser();
  for (let length = 1; length <= text.length; length++) parse(text.slice(0, length), true);

  assertEqual(
    serializeNodes(parse(text, false)),
    '<table>a\nb\nc</table><code_block>1\n2\n</code_block>'
  );
});

test('loads the highlighter on demand and highlights code', async () => {
  const { highlightCode } = await lazyHighlighter.load();

  assertEqual(highlightCode('const', 'tsx'), [{ kind: 'keyword', text: 'const' }]);
});

test('loads MathJax on demand and typesets a formula', async () => {
  const { typesetFormula } = await lazyTypesetter.load();

  assertEqual(typesetFormula('\\frac{1}{2}', true)?.widthEm, 0.94);
});

test('rejects an invalid formula', async () => {
  const { typesetFormula } = await lazyTypesetter.load();

  assertEqual(typesetFormula('\\frac{1}{', true), null);
});
