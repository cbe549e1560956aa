import { toPlainText } from './toPlainText';

test('joins blocks into one line without markup', () => {
  const markdown =
    '## Plan\n\n- Use **backoff**\n- Read [docs](https://example.com)\n\n```sh\nls\n```';

  expect(toPlainText(markdown)).toBe('Plan Use backoff Read docs ls');
});

test('keeps characters that only resemble markup', () => {
  expect(toPlainText('2*3*4 costs $5 in snake_case')).toBe('2*3*4 costs $5 in snake_case');
});

test('removes markup that the length limit cuts', () => {
  expect(toPlainText('Use **exponential backoff**', 17)).toBe('Use exponential');
});
