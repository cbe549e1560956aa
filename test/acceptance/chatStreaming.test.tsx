import { screen, waitFor } from '@testing-library/react-native';

import { DATABASE_FILE_NAME } from '../../src/database';
import { deleteProvider, saveProvider, testProvider, listModels } from '../../src/providers';
import * as messageHooks from '../../src/screens/chat/messages/messageHooks';
import { renderApp } from '../renderApp';
import { createTestPlatform } from '../support/createTestPlatform';
import { openTestChat, renderChat, typeAndSend } from '../support/renderChat';
import { readActiveBranch, seedChat } from '../support/seedChat';
import { startTestProvider } from '../support/seedProvider';
import { fillField, pressButton } from '../support/userActions';

async function renderStreamingChat(messages: string[] = []) {
  const chat = await renderChat({ messages });
  const reply = chat.server.holdReply({ content: 'Partial reply' });
  await typeAndSend(chat.user, 'hello');
  await screen.findByText(/Partial reply/);
  return { ...chat, reply };
}

test('acceptance check 3: Stop keeps the partial reply, and Regenerate creates a new one', async () => {
  const { user, server, reply } = await renderStreamingChat();
  await waitFor(() => expect(screen.getByLabelText('Stop')).toBeEnabled());

  await pressButton(user, 'Stop');

  await reply.waitUntilClosed();
  expect(await screen.findByText('Stopped')).toBeOnTheScreen();
  expect(screen.getByText('Partial reply')).toBeOnTheScreen();

  server.queueReply({ content: 'Second reply' });
  await pressButton(user, 'Regenerate');

  expect(await screen.findByText('2/2')).toBeOnTheScreen();
  expect(screen.getByText('Second reply')).toBeOnTheScreen();
});

test('acceptance check 12: sending offline gives "Connection lost", and Retry works online', async () => {
  const server = await startTestProvider();
  const { user, platform } = await renderApp({
    async seed(services) {
      services.platform.network.mapOrigin('https://llm.example.com', server.baseUrl);
      const form = {
        name: 'Hosted',
        baseUrl: 'https://llm.example.com/v1',
        apiKey: server.apiKey,
        headers: [],
      };
      await testProvider(services, (await saveProvider(services, { presetId: 'custom' }, form)).id);
      const model = (await listModels(services.database)).find(
        ({ remoteId }) => remoteId === 'demo-chat'
      );
      await seedChat(services, { modelId: model!.id });
    },
  });
  platform.network.mapOrigin('https://llm.example.com', server.baseUrl);
  await openTestChat(user);
  platform.network.setOffline(true);

  await typeAndSend(user, 'hello');

  expect(await screen.findByText('Connection lost')).toBeOnTheScreen();

  platform.network.setOffline(false);
  server.queueReply({ content: 'Back online' });
  await pressButton(user, 'Retry');

  expect(await screen.findByText('Back online')).toBeOnTheScreen();
});

test('a dropped connection keeps the partial text above the error', async () => {
  const { reply } = await renderStreamingChat();

  await reply.cut();

  expect(await screen.findByText('Connection lost')).toBeOnTheScreen();
  expect(screen.getByText('Partial reply')).toBeOnTheScreen();
});

test('partial text survives a kill', async () => {
  const { services, chatId, relaunch } = await renderStreamingChat();
  await waitFor(async () =>
    expect((await readActiveBranch(services, chatId))[1].content).toBe('Partial reply')
  );

  await openTestChat((await relaunch()).user);

  expect(await screen.findByText('Reply interrupted')).toBeOnTheScreen();
  expect(screen.getByText('Partial reply')).toBeOnTheScreen();
});

test('a reply continues while its chat is closed', async () => {
  const { user, reply } = await renderStreamingChat();
  await pressButton(user, 'Back');

  await reply.sendContent(' and the rest');
  await reply.release();
  await openTestChat(user);

  expect(await screen.findByText('Partial reply and the rest')).toBeOnTheScreen();
});

test.each([
  [401, 'Key rejected'],
  [429, 'Rate limited, retry later'],
])('status %d shows "%s"', async (status, title) => {
  const { user, server } = await renderChat();
  server.queueError({ status });

  await typeAndSend(user, 'hello');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a chat whose provider was deleted shows "Model missing" and keeps its messages', async () => {
  const { services, provider } = await renderChat({ messages: ['question', 'Kept answer'] });

  await deleteProvider(services, provider.id);

  expect(await screen.findAllByText('Model missing')).toHaveLength(2);
  expect(screen.getByText('Kept answer')).toBeOnTheScreen();
});

test('a database that fails to open shows an error screen', async () => {
  const platform = createTestPlatform();
  await platform.fileSystem.writeText(DATABASE_FILE_NAME, 'damaged '.repeat(100));

  await renderApp({ platform });

  expect(await screen.findByText('Can’t open your data')).toBeOnTheScreen();
});

describe('rendering', () => {
  /** Every component that shows a message's text calls `useDisplayText` once per render. */
  function recordRenderedTexts() {
    const useDisplayText = jest.spyOn(messageHooks, 'useDisplayText');
    return () => new Set(useDisplayText.mock.calls.map(([message]) => message.content));
  }
  afterEach(() => jest.mocked(messageHooks.useDisplayText).mockRestore());

  test('a delta renders only the streaming message', async () => {
    const { reply } = await renderStreamingChat(['question', 'answer']);
    const getRenderedTexts = recordRenderedTexts();

    await reply.sendContent('!');
    await screen.findByText(/Partial reply!/);

    expect(getRenderedTexts()).toEqual(new Set(['Partial reply!']));
  });

  test('a keystroke renders no message', async () => {
    const { user } = await renderChat({ messages: ['question', 'answer'] });
    await screen.findByText('question');
    const getRenderedTexts = recordRenderedTexts();

    await fillField(user, 'Message', 'a');

    expect(getRenderedTexts()).toEqual(new Set());
  });
});
