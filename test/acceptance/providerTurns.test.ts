import { createChatTurns } from '../../src/chat';
import { AppError } from '../../src/core';
import type { PresetId } from '../../src/providers';
import { createFakeChatProvider } from '../fakeChatProvider';
import { relaunchPlatform } from '../support/createTestPlatform';
import { createTestServices } from '../support/createTestServices';
import { readActiveBranch, seedChat, sendText } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { seedToolServer } from '../support/seedToolServer';

/** Runs a tool round, relaunches the app, and returns the body of the next chat request. */
async function getBodyAfterRelaunch(presetId: PresetId) {
  const services = await createTestServices();
  const { server, chatModel } = await seedProvider(services, { presetId });
  await seedToolServer(services);
  const { chatId } = await seedChat(services, { modelId: chatModel.id, toolsOn: true });
  // A call to an unknown tool gets its result without an approval.
  server.queueReply({
    reasoning: 'I need a tool.',
    toolCalls: [{ name: 'unknown', arguments: {} }],
  });
  await sendText(services, chatId, 'first');
  server.queueReply({ content: 'Done.' });
  await sendText(await createTestServices(relaunchPlatform(services.platform)), chatId, 'second');
  return server.getRequests('chat')[2]?.body;
}

test('Gemini gets the thought signature of its call back after a relaunch', async () => {
  const body = await getBodyAfterRelaunch('gemini');

  expect(body).toHaveProperty(
    'contents.1.parts.0.thoughtSignature',
    btoa('signature of demo-chat')
  );
});

test('DeepSeek gets the reasoning of its call back after a relaunch', async () => {
  const body = await getBodyAfterRelaunch('deepseek');

  expect(body).toHaveProperty('messages.1.reasoning_content', 'I need a tool.');
});

test('a runner with a strict chat template answers a chat that opens with a greeting', async () => {
  const services = await createTestServices();
  const { chatModel } = await seedProvider(services, { presetId: 'llama_cpp' });
  const { chatId } = await seedChat(services, {
    modelId: chatModel.id,
    messages: [{ role: 'assistant', content: 'Welcome.' }],
  });

  await sendText(services, chatId, 'hello');

  expect(await readActiveBranch(services, chatId)).toMatchObject([
    { content: 'Welcome.' },
    { content: 'hello' },
    { state: 'done' },
  ]);
});

test('a reply keeps its text and reasoning when the provider fails while answering', async () => {
  const services = await createTestServices();
  const { chatModel } = await seedProvider(services);
  const { chatId } = await seedChat(services, { modelId: chatModel.id });
  const chatProvider = createFakeChatProvider();
  const chatTurns = createChatTurns({ ...services, openProvider: async () => chatProvider });
  chatProvider.queueReply(
    { type: 'reasoning_delta', text: 'Hm.' },
    { type: 'content_delta', text: 'Half a' },
    new AppError('reply_failed', 'finish reason is error')
  );

  await sendText({ chatTurns }, chatId, 'hello');

  expect((await readActiveBranch(services, chatId))[1]).toMatchObject({
    reasoning: 'Hm.',
    content: 'Half a',
    error: { code: 'reply_failed' },
  });
});
