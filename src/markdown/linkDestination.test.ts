import { getLinkDestination } from './linkDestination';

test.each([
  ['https://docs.example.com/a?b=c', 'docs.example.com'],
  ['https://bank.example@other.example/', 'other.example'],
  ['https://\u0430pple.com', 'xn--pple-43d.com'],
  ['mailto:ada@example.com?subject=Hello', 'ada@example.com'],
])('names the destination of %s', (url, expected) => {
  expect(getLinkDestination(url)?.name).toBe(expected);
});

test.each(['javascript:alert(1)', 'tel:123', 'https://', ''])('rejects %j', url => {
  expect(getLinkDestination(url)).toBeNull();
});
