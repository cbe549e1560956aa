import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { seedChat } from '../../../test/support/seedChat';
import { findLastUsedModelId, getChatSummary, listFolderChats } from './chatSummaries';

test('reads a page of chats in the order of an index, without sorting the folder', async () => {
  const database = await createTestDatabase();
  const selectAll = jest.spyOn(database, 'selectAll');
  await listFolderChats(database, null, 50);
  const [sql, parameters] = selectAll.mock.calls[0];

  const plan = JSON.stringify(await database.selectAll(`EXPLAIN QUERY PLAN ${sql}`, parameters));

  expect(plan).toContain('USING INDEX listedChats');
  expect(plan).not.toContain('TEMP B-TREE');
});

test('an older chat that was stored later does not change the last used model', async () => {
  const database = await createTestDatabase();
  await seedChat({ database }, { modelId: 'current', lastMessageAt: 2, messages: ['Hello'] });
  await seedChat({ database }, { modelId: 'imported', lastMessageAt: 1, messages: ['Hello'] });

  expect(await findLastUsedModelId(database)).toBe('current');
});

test('the cost of a chat covers all its branches', async () => {
  const database = await createTestDatabase();
  const messages = ['First', { costUsd: 0.25 }, { parentId: null }, { costUsd: 0.5 }];
  const { chatId } = await seedChat({ database }, { modelId: 'model', messages });

  expect((await getChatSummary(database, chatId)).costUsd).toBe(0.75);
});
