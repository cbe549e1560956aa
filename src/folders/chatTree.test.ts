import { createTestDatabase } from '../../test/support/createTestDatabase';
import { seedChat, type ChatSeed } from '../../test/support/seedChat';
import type { Database } from '../database';
import { loadChatTree } from './chatTree';
import { createFolder, setFolderExpanded } from './editFolders';

async function seedChats(database: Database, seeds: Partial<ChatSeed>[]) {
  for (const seed of seeds) await seedChat({ database }, { modelId: 'model', ...seed });
}

function createSeeds(length: number) {
  return Array.from({ length }, () => ({}));
}

test('lists pinned chats first, then the most recently active', async () => {
  const database = await createTestDatabase();
  await seedChats(database, [
    { title: 'New', lastMessageAt: 3 },
    { title: 'Pinned', lastMessageAt: 1, isPinned: true },
    { title: 'Old', lastMessageAt: 2 },
  ]);

  expect((await loadChatTree(database, {})).unfiledRows).toMatchObject([
    { chat: { title: 'Pinned' } },
    { chat: { title: 'New' } },
    { chat: { title: 'Old' } },
  ]);
});

test('lists a chat without messages only when it has a draft', async () => {
  const database = await createTestDatabase();
  await seedChats(database, [{ lastMessageAt: null }, { lastMessageAt: null, draftText: 'Hi' }]);

  expect((await loadChatTree(database, {})).unfiledRows).toMatchObject([
    { chat: { draftText: 'Hi' } },
  ]);
});

test('collapses a long list above folders to six chats', async () => {
  const database = await createTestDatabase();
  await createFolder(database, 'Work');
  await seedChats(database, createSeeds(9));

  const { unfiledRows } = await loadChatTree(database, {});

  expect(unfiledRows.slice(6)).toMatchObject([{ type: 'show_all', chatCount: 9 }]);
});

test('reads a list by pages of 50 when there are no folders', async () => {
  const database = await createTestDatabase();
  await seedChats(database, createSeeds(51));

  const { unfiledRows } = await loadChatTree(database, {});

  expect(unfiledRows.slice(50)).toMatchObject([{ type: 'next_page', pageCount: 2 }]);
});

test('a collapsed folder is one row that counts the chats of its subtree', async () => {
  const database = await createTestDatabase();
  const workId = await createFolder(database, 'Work');
  const apiId = await createFolder(database, 'API', workId);
  await seedChats(database, [{ folderId: workId }, { folderId: apiId }]);

  await setFolderExpanded(database, workId, false);

  expect((await loadChatTree(database, {})).folderRows).toMatchObject([
    { folder: { name: 'Work' }, chatCount: 2 },
  ]);
});
