import { createFakeChatProvider } from '../../../test/fakeChatProvider';
import { createTestChat } from '../../../test/support/createTestChat';
import { relaunchPlatform } from '../../../test/support/createTestPlatform';
import { createTestServices } from '../../../test/support/createTestServices';
import { readActiveBranch, seedChat, sendText } from '../../../test/support/seedChat';
import { updateModel } from '../../providers';
import { sendMessage } from './turnActions';

test('stores the reply with its model, usage and cost', async () => {
  const chat = await createTestChat();
  chat.server.queueReply({ content: 'Hi', usage: { tokensIn: 1000, tokensOut: 200 } });

  await chat.sendText('hello');

  expect((await chat.readBranch())[1]).toMatchObject({
    content: 'Hi',
    state: 'done',
    modelName: 'Demo Chat',
    tokensIn: 1000,
    tokensOut: 200,
    costUsd: 0.0008,
  });
});

test("sends the model's system prompt, then the chat's", async () => {
  const chat = await createTestChat({ overrides: { systemPrompt: 'Use metric units.' } });
  await updateModel(chat.services.database, chat.chatModel.id, { systemPrompt: 'Be concise.' });

  await chat.sendText('hello');

  expect(chat.server.getRequests('chat')[0].body.messages[0]).toEqual({
    role: 'system',
    content: 'Be concise.\n\nUse metric units.',
  });
});

test('a reply without any text is an error', async () => {
  const chat = await createTestChat();
  chat.server.queueReply({ content: '' });

  await chat.sendText('hello');

  expect((await chat.readBranch())[1].error?.code).toBe('reply_empty');
});

test('estimates the usage of a stopped reply', async () => {
  const chat = await createTestChat();
  chat.server.holdReply({ content: 'twelve chars' });
  void chat.sendText('hello');
  await chat.waitForStreamedText('twelve chars');

  await chat.services.chatTurns.stopTurn(chat.chatId);

  expect((await chat.readBranch())[1]).toMatchObject({
    tokensIn: 6,
    tokensOut: 3,
    isUsageEstimated: true,
  });
});

test('a checkpoint before a kill keeps all the text that had arrived', async () => {
  const chat = await createTestChat();
  chat.server.holdReply({ content: 'The first two paragraphs' });
  void Promise.allSettled([chat.sendText('hello')]);
  await chat.waitForStreamedText('The first two paragraphs');

  chat.services.chatTurns.requestCheckpoint();
  await chat.readBranch();
  const services = await createTestServices(relaunchPlatform(chat.services.platform));

  expect((await readActiveBranch(services, chat.chatId))[1]).toMatchObject({
    content: 'The first two paragraphs',
    state: 'error',
    error: { code: 'reply_interrupted' },
  });
});

test('refuses a second turn in the same chat', async () => {
  const chat = await createTestChat();

  const [, secondTurn] = await Promise.allSettled([chat.sendText('one'), chat.sendText('two')]);

  expect(secondTurn).toMatchObject({ reason: { code: 'reply_in_progress' } });
});

test('another chat gets its reply while the first still streams', async () => {
  const chat = await createTestChat();
  const { chatId } = await seedChat(chat.services, { modelId: chat.chatModel.id });
  chat.server.holdReply({ content: 'slow' });
  chat.server.queueReply({ content: 'fast' });
  void Promise.allSettled([chat.sendText('one')]);
  await chat.waitForStreamedText('slow');

  await sendText(chat.services, chatId, 'two');

  expect((await readActiveBranch(chat.services, chatId))[1]).toMatchObject({
    content: 'fast',
    state: 'done',
  });
});

test('publishes deltas that arrive at the same time once', async () => {
  const chat = await createTestChat();
  const provider = createFakeChatProvider();
  provider.queueReply(
    ...Array.from({ length: 100 }, () => ({ type: 'content_delta', text: 'a' }) as const)
  );
  const emit = jest.fn();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);

  await chat.runTurn(turn =>
    sendMessage(
      { ...turn, emit, openProvider: async () => provider },
      { text: 'hello', imagePaths: [] }
    )
  );

  clock.mockRestore();
  expect(emit.mock.calls.filter(([event]) => event.type === 'text_streamed')).toHaveLength(1);
});
