import { createSnippet } from './snippet';

const keepExcerpt = (excerpt: string) => excerpt;

test('keeps the start of a message whose match is near it', () => {
  expect(createSnippet('Your deposit is due.', 'deposit', keepExcerpt)).toBe(
    'Your deposit is due.'
  );
});

test('starts at a whole word shortly before a later match', () => {
  const content = 'Whichever of these three options you pick in the end, your deposit is due.';

  expect(createSnippet(content, 'deposit', keepExcerpt)).toBe(
    '…you pick in the end, your deposit is due.'
  );
});

test('keeps twelve characters before a Chinese match', () => {
  expect(createSnippet(`${'天'.repeat(40)}押金`, '押金', keepExcerpt)).toBe(
    `…${'天'.repeat(12)}押金`
  );
});

test('formats only the text from the matching line of a long message', () => {
  const formatExcerpt = jest.fn(keepExcerpt);

  createSnippet(`${'A redeposit.\n'.repeat(1000)}The **deposit**.`, 'deposit', formatExcerpt);

  expect(formatExcerpt.mock.calls).toEqual([['The **deposit**.']]);
});
