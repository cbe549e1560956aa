import { createTestChat } from '../../../test/support/createTestChat';
import { chatTable } from '../chatTable';
import { messageTable } from '../messageTable';
import { continueReply, editMessage, regenerateReply, retryReply } from './turnActions';

async function listStoredTexts({ services }: Awaited<ReturnType<typeof createTestChat>>) {
  return (await messageTable.select(services.database, 'ORDER BY rowNumber')).map(
    ({ content }) => content
  );
}

test('the first message gives the chat its title', async () => {
  const chat = await createTestChat({ title: '' });

  await chat.sendText('  Plan\na trip ');

  expect((await chatTable.get(chat.services.database, chat.chatId)).title).toBe('Plan a trip');
});

test('a message that cannot fit is not stored', async () => {
  const chat = await createTestChat({ overrides: { contextLimit: 64 } });

  await expect(chat.sendText('word '.repeat(100))).rejects.toMatchObject({
    code: 'message_too_long',
  });

  expect(await listStoredTexts(chat)).toEqual([]);
});

test('an edited question is sent without the messages that followed the original', async () => {
  const chat = await createTestChat({ messages: ['original', 'answer', 'follow-up'] });

  await chat.runTurn(turn => editMessage(turn, chat.messageIds[0], 'edited'));

  expect(chat.server.getRequests('chat')[0].body.messages).toEqual([
    { role: 'user', content: 'edited' },
  ]);
});

test('an edit is stored although the model is missing', async () => {
  const chat = await createTestChat({ modelId: 'deleted-model', messages: ['original'] });

  await expect(
    chat.runTurn(turn => editMessage(turn, chat.messageIds[0], 'edited'))
  ).rejects.toMatchObject({ code: 'model_missing' });

  expect(await chat.readTexts()).toEqual(['edited']);
});

test("regenerating with another model leaves the chat's model unchanged", async () => {
  const chat = await createTestChat({ messages: ['question', 'answer'] });

  await chat.runTurn(turn => regenerateReply(turn, chat.messageIds[1], chat.reasoningModel.id));
  await chat.sendText('next');

  expect(chat.server.getRequests('chat').map(({ body }) => body.model)).toEqual([
    'demo-reasoner',
    'demo-chat',
  ]);
});

test.each([
  ['replaces a failed reply without text', '', ['question', 'retried']],
  ['keeps a failed reply with text', 'partial', ['question', 'partial', 'retried']],
])('Retry %s', async (_name, content, expectedTexts) => {
  const chat = await createTestChat({ messages: ['question', { content, state: 'error' }] });
  chat.server.queueReply({ content: 'retried' });

  await chat.runTurn(turn => retryReply(turn, chat.messageIds[1]));

  expect(await listStoredTexts(chat)).toEqual(expectedTexts);
});

test('Continue appends to the same message', async () => {
  const chat = await createTestChat({
    messages: ['question', { content: 'One, two,', state: 'cancelled' }],
  });
  chat.server.queueReply({ content: ' three.' });

  await chat.runTurn(turn => continueReply(turn, chat.messageIds[1]));

  expect(await listStoredTexts(chat)).toEqual(['question', 'One, two, three.']);
});
