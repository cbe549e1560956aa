import { createTestChat } from '../../test/support/createTestChat';
import { DATABASE_FILE_NAME } from '../database';
import { deleteMessages } from './deleteMessages';
import { editMessage } from './turn/turnActions';

test('keeps the messages after a deleted one', async () => {
  const chat = await createTestChat({ messages: ['one', 'two', 'three'] });

  await deleteMessages(chat.services, chat.chatId, [chat.messageIds[1]]);

  expect(await chat.readTexts()).toEqual(['one', 'three']);
});

test('deletes tool results together with their call', async () => {
  const chat = await createTestChat({
    messages: [
      'question',
      'call',
      { role: 'tool' },
      { role: 'tool' },
      { role: 'assistant', content: 'answer' },
    ],
  });

  await deleteMessages(chat.services, chat.chatId, [chat.messageIds[1]]);

  expect(await chat.readTexts()).toEqual(['question', 'answer']);
});

test('shows the remaining sibling after the end of a branch is deleted', async () => {
  const chat = await createTestChat({ messages: ['question', 'original'] });
  await chat.runTurn(turn => editMessage(turn, chat.messageIds[1], 'edited'));
  const [, edited] = await chat.readBranch();

  await deleteMessages(chat.services, chat.chatId, [edited.id]);

  expect(await chat.readTexts()).toEqual(['question', 'original']);
});

test('deleting a question stops its streaming reply and keeps the history reachable', async () => {
  const chat = await createTestChat({ messages: ['one', 'two'] });
  chat.server.holdReply({ content: 'partial' });
  const turn = chat.sendText('question');
  await chat.waitForStreamedText('partial');

  await deleteMessages(chat.services, chat.chatId, [(await chat.readBranch())[2].id]);

  await turn;
  expect(await chat.readBranch()).toMatchObject([
    { content: 'one' },
    { content: 'two' },
    { content: 'partial', state: 'cancelled' },
  ]);
});

test('deletes a photo unless another message shows it', async () => {
  const { services, chatId, messageIds } = await createTestChat({
    messages: [
      { images: ['photos/own.jpg', 'photos/shared.jpg'] },
      { images: ['photos/shared.jpg'] },
    ],
  });
  await services.fileSystem.writeText('photos/own.jpg', 'own');
  await services.fileSystem.writeText('photos/shared.jpg', 'shared');

  await deleteMessages(services, chatId, [messageIds[0]]);

  expect(await services.fileSystem.listDirectory('photos')).toMatchObject([{ name: 'shared.jpg' }]);
});

test('leaves no word of a deleted message in the database file', async () => {
  const { services, chatId, messageIds } = await createTestChat({
    messages: ['hello', 'xylophone'],
  });

  await deleteMessages(services, chatId, [messageIds[1]]);

  expect(
    Buffer.from(await services.fileSystem.readBytes(DATABASE_FILE_NAME)).includes('ylophone')
  ).toBe(false);
});
