import { createSnippet, splitAtMatches } from '../../src/search';
import { createFileName } from '../../src/text';
import { assertEqual, test } from './harness';

test('highlights an accented word and a Chinese word', () => {
  assertEqual(splitAtMatches('Café的押金', 'cafe 押金'), ['', 'Café', '的', '押金', '']);
});

test('starts a snippet at the matching line', () => {
  assertEqual(
    createSnippet('Rent\nDeposit due', 'depo', excerpt => excerpt),
    '…Deposit due'
  );
});

test('removes control characters from a file name', () => {
  assertEqual(createFileName('a\u0007b', 'chat', 'md'), 'a b.md');
});
