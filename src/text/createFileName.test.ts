import { createFileName } from './createFileName';

test.each([
  ['a path', '../../keyfold.db', 'keyfold db.md'],
  ['reserved characters', 'a:b*c?\u0007"d"', 'a b c d.md'],
  ['Chinese', '退还押金', '退还押金.md'],
  ['only separators', '/..', 'chat.md'],
  ['a long text', 'a'.repeat(300), `${'a'.repeat(60)}.md`],
])('makes a file name of %s', (_name, text, expected) => {
  expect(createFileName(text, 'chat', 'md')).toBe(expected);
});
