import { deriveId } from '../../src/core';
import { providerPresets, type PresetId } from '../../src/providers';
import { listServerTools, setToolAutoApprove, updateToolServer } from '../../src/tools';
import { createTestServices } from '../support/createTestServices';
import { readActiveBranch, seedChat, sendText } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { seedToolServer } from '../support/seedToolServer';

const toolCall = { name: 'list_events', arguments: { date: '2027-04-30' } };

async function createChatWithTools({
  autoApprove,
  presetId,
}: {
  autoApprove: boolean;
  presetId?: PresetId;
}) {
  const services = await createTestServices();
  const { server: providerServer, chatModel } = await seedProvider(services, { presetId });
  const { server: toolServer, serverId, form } = await seedToolServer(services);
  await setToolAutoApprove(services.database, deriveId(serverId, toolCall.name), autoApprove);
  const { chatId } = await seedChat(services, { modelId: chatModel.id, toolsOn: true });
  return { services, providerServer, toolServer, chatId, serverId, form };
}

describe.each(providerPresets.map(({ id }) => id))('with the %s preset', presetId => {
  test('returns the results of parallel calls to the model in order', async () => {
    const { services, providerServer, chatId } = await createChatWithTools({
      autoApprove: true,
      presetId,
    });
    providerServer.queueReply({
      toolCalls: ['2027-05-01', '2027-05-02'].map(date => ({ ...toolCall, arguments: { date } })),
    });

    await sendText(services, chatId, 'What is on?');

    // The fake provider quotes each result that it received.
    expect((await readActiveBranch(services, chatId)).at(-1)?.content).toMatch(
      /No events on 2027-05-01[^]+No events on 2027-05-02/
    );
  });

  test('runs no call after the eighth round', async () => {
    const { services, providerServer, toolServer, chatId } = await createChatWithTools({
      autoApprove: true,
      presetId,
    });
    for (let index = 0; index < 10; index++) providerServer.queueReply({ toolCalls: [toolCall] });

    await sendText(services, chatId, 'What is on?');

    expect(toolServer.calls).toHaveLength(8);
  });
});

test('sends one last request that allows no call after the eighth round', async () => {
  const { services, providerServer, chatId } = await createChatWithTools({ autoApprove: true });
  for (let index = 0; index < 8; index++) providerServer.queueReply({ toolCalls: [toolCall] });

  await sendText(services, chatId, 'What is on?');

  expect(providerServer.getRequests('chat').slice(8)).toMatchObject([
    { body: { tool_choice: 'none' } },
  ]);
});

test.each([
  ['an unknown tool', { ...toolCall, name: 'list_secrets' }],
  ['invalid arguments', { ...toolCall, arguments: { date: 30 } }],
])('answers a call with %s with an error result, without running it', async (_, invalidCall) => {
  const { services, providerServer, chatId } = await createChatWithTools({ autoApprove: true });
  providerServer.queueReply({ toolCalls: [invalidCall] });

  await sendText(services, chatId, 'What is on?');

  expect(providerServer.getRequests('chat')[1]?.body.messages).toContainEqual(
    expect.objectContaining({ role: 'tool', content: expect.stringMatching(/^Error: /) })
  );
  expect(
    services.platform.network.requests.filter(({ body }) => body?.includes('tools/call'))
  ).toEqual([]);
});

test('cancels a call that awaits approval when the turn is stopped', async () => {
  const { services, providerServer, toolServer, chatId } = await createChatWithTools({
    autoApprove: false,
  });
  providerServer.queueReply({ toolCalls: [toolCall] });
  services.chatTurns.subscribe(event => {
    if (event.type === 'approval_requested') void services.chatTurns.stopTurn(chatId);
  });

  await sendText(services, chatId, 'What is on?');

  expect((await readActiveBranch(services, chatId)).at(-1)?.toolRun?.status).toBe('cancelled');
  expect(toolServer.calls).toEqual([]);
});

test('does not apply Always allow to a server that has moved to another host', async () => {
  const { services, providerServer, chatId, serverId, form } = await createChatWithTools({
    autoApprove: false,
  });
  providerServer.queueReply({ toolCalls: [toolCall] });
  const movedForm = { ...form, url: form.url.replace('127.0.0.1', 'localhost') };
  services.chatTurns.subscribe(event => {
    if (event.type !== 'approval_requested') return;
    void updateToolServer(services, serverId, movedForm).then(() =>
      services.chatTurns.decideToolCall(event.messageId, 'always_allow')
    );
  });

  await sendText(services, chatId, 'What is on?');

  expect(await listServerTools(services.database, serverId)).toContainEqual(
    expect.objectContaining({ name: 'list_events', autoApprove: false })
  );
});

test('stores no call of a round whose second call cannot be written', async () => {
  const { services, providerServer, chatId } = await createChatWithTools({ autoApprove: false });
  providerServer.queueReply({ toolCalls: [toolCall, toolCall] });
  await services.database.execute(
    `CREATE UNIQUE INDEX oneToolMessage ON messages (chatId) WHERE role = 'tool'`
  );

  await expect(sendText(services, chatId, 'What is on?')).rejects.toThrow('UNIQUE');

  expect((await readActiveBranch(services, chatId)).map(({ role }) => role)).toEqual([
    'user',
    'assistant',
  ]);
});
