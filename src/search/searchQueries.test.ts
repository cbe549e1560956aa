import fc from 'fast-check';

import { createTestDatabase } from '../../test/support/createTestDatabase';
import { seedChat, type ChatSeed } from '../../test/support/seedChat';
import { updateChat } from '../chat';
import { splitWords } from '../text';
import { searchMessages, searchTitles } from './searchQueries';

async function searchTexts(messages: ChatSeed['messages'], query: string, limit = 30) {
  const database = await createTestDatabase();
  await seedChat({ database }, { modelId: 'model', messages });
  return (await searchMessages(database, query, limit)).map(match => match.content);
}

test.each([
  ['ignores case', 'DEPOSIT', 'The deposit is due'],
  ['ignores accents in the text', 'sao', 'São Bento station'],
  ['ignores accents in the query', 'café', 'A cafe nearby'],
  ['matches a word prefix', 'depo', 'Two deposits'],
  ['matches four prefixes', 'the dep is du ba', 'The deposit is due back'],
  ['matches words in any order', 'due deposit', 'The deposit is due'],
  ['finds one Chinese character inside a run', '金', '押金条款'],
  ['finds one Chinese character at the end of a run', '款', '押金条款'],
  ['finds a two-character Chinese word', '押金', '请退还押金吧'],
  ['finds a longer Chinese phrase', '退还押金', '请退还押金吧'],
  ['finds a Latin word between Chinese characters', 'python', '用Python写'],
  ['reads an unbalanced quote as text', '"deposit', 'The deposit is due'],
  ['reads NOT as a word', 'deposit NOT due', 'The deposit is not due'],
  ['reads a column filter as text', 'note: due', 'A note is due'],
])('%s', async (_name, query, content) => {
  expect(await searchTexts([content, 'Unrelated 无关'], query)).toEqual([content]);
});

test.each([
  ['the middle of a word', 'posit'],
  ['% as a wildcard', '%'],
  ['* as a wildcard', '*'],
  ['OR as an operator', 'deposit OR zebra'],
  ['Chinese characters that are not adjacent', '退金'],
])('does not match %s', async (_name, query) => {
  expect(await searchTexts(['The deposit is due', '退还押金'], query)).toEqual([]);
});

test('returns the newest matches, up to the limit', async () => {
  expect(await searchTexts(['rent 1', 'rent 2', 'rent 3'], 'rent', 2)).toEqual([
    'rent 3',
    'rent 2',
  ]);
});

test('an older message that was stored later, as an import does, is not the newest', async () => {
  const messages = [
    { content: 'rent now', createdAt: 2 },
    { content: 'rent then', createdAt: 1 },
  ];

  expect(await searchTexts(messages, 'rent', 1)).toEqual(['rent now']);
});

test('does not search tool results', async () => {
  expect(await searchTexts([{ role: 'tool', content: 'rent' }], 'rent')).toEqual([]);
});

test('does not find the greeting of a chat that was never used', async () => {
  const database = await createTestDatabase();
  await seedChat({ database }, { modelId: 'model', lastMessageAt: null, messages: ['Welcome'] });

  expect(await searchMessages(database, 'welcome', 30)).toEqual([]);
});

test('finds a renamed chat only by its new title', async () => {
  const database = await createTestDatabase();
  const { chatId } = await seedChat({ database }, { modelId: 'model', title: 'Lisbon' });

  await updateChat(database, chatId, { title: 'Porto' });

  expect(await searchTitles(database, 'porto', 30)).toEqual([chatId]);
  expect(await searchTitles(database, 'lisbon', 30)).toEqual([]);
});

test('any title with a word is found by its own text', async () => {
  const database = await createTestDatabase();
  const { chatId } = await seedChat({ database }, { modelId: 'model' });

  await fc.assert(
    fc.asyncProperty(fc.oneof(fc.string(), fc.string({ unit: 'grapheme' })), async title => {
      await updateChat(database, chatId, { title });
      const expectedIds = splitWords(title).length > 0 ? [chatId] : [];
      expect(await searchTitles(database, title, 30)).toEqual(expectedIds);
    })
  );
});
