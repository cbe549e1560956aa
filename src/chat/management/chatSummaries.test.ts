import { createTestDatabase } from '../../../test/support/createTestDatabase';
import { listFolderChats } from './chatSummaries';

test('reads a page of chats in the order of an index, without sorting the folder', async () => {
  const database = await createTestDatabase();
  const selectAll = jest.spyOn(database, 'selectAll');
  await listFolderChats(database, null, 50);
  const [sql, parameters] = selectAll.mock.calls[0];

  const plan = JSON.stringify(await database.selectAll(`EXPLAIN QUERY PLAN ${sql}`, parameters));

  expect(plan).toContain('USING INDEX listedChats');
  expect(plan).not.toContain('TEMP B-TREE');
});
