import { formatPageRanges } from './formatPageRanges';

test('joins consecutive pages into ranges', () => {
  expect(formatPageRanges([2, 5, 6, 7, 9])).toBe('2, 5–7, 9');
});
