import { truncateResult } from './truncateResult';

function createTextItems(...texts: string[]) {
  return texts.map(text => ({ type: 'text' as const, text }));
}

test('keeps a result of exactly 50,000 characters whole', () => {
  const items = createTextItems('a'.repeat(50_000));

  expect(truncateResult(items)).toEqual({ items, isTruncated: false });
});

test('shortens the item that crosses the limit and drops the rest', () => {
  const result = truncateResult(createTextItems('a'.repeat(49_995), 'bcdefg', 'h'));

  expect(result).toEqual({ items: createTextItems('a'.repeat(49_995), 'bcd'), isTruncated: true });
});

test('does not cut through a surrogate pair', () => {
  const { items } = truncateResult(createTextItems(`${'a'.repeat(49_999)}🙂`));

  expect(items).toEqual(createTextItems('a'.repeat(49_999)));
});
