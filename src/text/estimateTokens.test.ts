import { estimateTokens } from './estimateTokens';

test.each([
  ['', 0],
  ['twelve chars', 3],
  ['你好，世界', 5],
  ['你好 you', 3],
])('estimates %j as %d tokens', (text, expected) => {
  expect(estimateTokens(text)).toBe(expected);
});
