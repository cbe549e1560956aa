import { createTestChat } from '../../../test/support/createTestChat';
import { countRows, isInDatabaseFile } from '../../../test/support/databaseFile';
import { seedChat } from '../../../test/support/seedChat';
import { getChatDirectory } from '../chatTable';
import { deleteChats } from './deleteChats';

test.each([
  ['title', { title: 'Xylophone' }],
  ['draft', { draftText: 'Xylophone' }],
  ['messages', { messages: ['Xylophone'] }],
])('leaves no word of the %s in the database file', async (_name, seed) => {
  const { services, chatId, chatModel } = await createTestChat(seed);
  await seedChat(services, { modelId: chatModel.id, messages: ['Another chat'] });

  await deleteChats(services, [chatId]);

  expect(await isInDatabaseFile(services, 'ylophone')).toBe(false);
});

test('deletes the files of the chat', async () => {
  const { services, chatId } = await createTestChat();
  await services.fileSystem.writeText(`${getChatDirectory(chatId)}/photo.jpg`, 'pixels');

  await deleteChats(services, [chatId]);

  expect(await services.fileSystem.listDirectory('chats')).toEqual([]);
});

test('stops a streaming reply, which writes no row afterwards', async () => {
  const chat = await createTestChat();
  const heldReply = chat.server.holdReply({ content: 'partial' });
  const turn = chat.sendText('question');
  await chat.waitForStreamedText('partial');

  await deleteChats(chat.services, [chat.chatId]);

  await Promise.all([turn, heldReply.waitUntilClosed()]);
  expect(await countRows(chat.services, 'messages')).toBe(0);
});

test('deletes a chat of 10,000 messages', async () => {
  const { services, chatId } = await createTestChat({
    messages: new Array<string>(10_000).fill('xylophone'),
  });

  await deleteChats(services, [chatId]);

  expect(await countRows(services, 'messages')).toBe(0);
  expect(await isInDatabaseFile(services, 'ylophone')).toBe(false);
});
