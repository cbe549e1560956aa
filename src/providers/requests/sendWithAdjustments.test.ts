import { relaunchPlatform } from '../../../test/support/createTestPlatform';
import { createTestServices } from '../../../test/support/createTestServices';
import {
  collectReply,
  createChatRequest,
  openTestProvider,
  weatherTool,
} from '../../../test/support/openTestProvider';
import { openProvider } from '../openProvider';

test('answers without the sampling values that a model rejects, and reports them', async () => {
  const { sendChat, reasoningModel } = await openTestProvider();

  const reply = await sendChat({ model: { ...reasoningModel, temperature: 0.3, topP: 0.9 } });

  expect(reply).toMatchObject({
    rejectedParameters: ['temperature', 'top_p'],
    finishReason: 'stop',
  });
});

test('renames max_tokens without reporting it', async () => {
  const { sendChat, reasoningModel, getChatBodies } = await openTestProvider();

  const reply = await sendChat({ model: { ...reasoningModel, maxTokens: 500 } });

  expect(getChatBodies()[1]?.max_completion_tokens).toBe(500);
  expect(reply.rejectedParameters).toEqual([]);
});

test('omits a field that the app added without reporting it', async () => {
  const { server, sendChat, getChatBodies } = await openTestProvider();
  server.queueError({ status: 422, message: '{"type":"extra_forbidden","loc":["body","store"]}' });

  const reply = await sendChat();

  expect(getChatBodies().map(body => body.store)).toEqual([false, undefined]);
  expect(reply.rejectedParameters).toEqual([]);
});

test('remembers a rejected value after a relaunch', async () => {
  const { services, provider, sendChat, reasoningModel, getChatBodies } = await openTestProvider();
  const model = { ...reasoningModel, temperature: 0.3 };
  await sendChat({ model });

  const relaunchedServices = await createTestServices(relaunchPlatform(services.platform));
  await collectReply(await openProvider(relaunchedServices, provider.id), createChatRequest(model));

  expect(getChatBodies().map(body => body.temperature)).toEqual([0.3, undefined, undefined]);
});

test('sends another value of a field after one value was rejected', async () => {
  const { server, sendChat, chatModel, getChatBodies } = await openTestProvider();
  server.queueError({ status: 400, message: "'reasoning_effort' does not support 'xhigh'" });
  await sendChat({ model: { ...chatModel, reasoningEffort: 'xhigh' } });

  await sendChat({ model: { ...chatModel, reasoningEffort: 'low' } });

  expect(getChatBodies().map(body => body.reasoning_effort)).toEqual(['xhigh', undefined, 'low']);
});

test('turns reasoning off only for the requests with tools of a model that asks for that', async () => {
  const { server, sendChat, getChatBodies } = await openTestProvider();
  server.queueError({
    status: 400,
    message: "To use function tools, set reasoning_effort to 'none'.",
  });
  await sendChat({ tools: [weatherTool] });

  await sendChat({ tools: [weatherTool] });
  await sendChat();

  expect(getChatBodies().map(body => body.reasoning_effort)).toEqual([
    undefined,
    'none',
    'none',
    undefined,
  ]);
});

test.each(['"tiny" does not support thinking', "invalid reasoning value: 'xhigh'"])(
  'recognizes %j as a rejection of reasoning_effort',
  async message => {
    const { server, sendChat, chatModel } = await openTestProvider();
    server.queueError({ status: 400, message });

    const reply = await sendChat({ model: { ...chatModel, reasoningEffort: 'xhigh' } });

    expect(reply.rejectedParameters).toEqual(['reasoning_effort']);
  }
);

test('retries a field only once', async () => {
  const { server, sendChat } = await openTestProvider();
  server.queueError({ status: 400, message: "Set reasoning_effort to 'none'.", count: 5 });

  await expect(sendChat()).rejects.toMatchObject({ code: 'request_rejected' });

  expect(server.requests).toHaveLength(2);
});

test('remembers nothing when the retry also fails', async () => {
  const { server, sendChat, getChatBodies } = await openTestProvider();
  server.queueError({ status: 400, message: 'The vector store is empty.', count: 2 });
  await expect(sendChat()).rejects.toThrow('The vector store is empty.');

  await sendChat();

  expect(getChatBodies()[2]?.store).toBe(false);
});

test.each([
  [400, 'Unsupported parameter: seed'],
  [500, 'Failed to apply temperature'],
])('does not retry status %i with the message %j', async (status, message) => {
  const { server, sendChat, chatModel } = await openTestProvider();
  server.queueError({ status, message });

  await expect(sendChat({ model: { ...chatModel, temperature: 1 } })).rejects.toThrow(message);

  expect(server.requests).toHaveLength(1);
});
