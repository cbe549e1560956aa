import { screen, waitFor } from '@testing-library/react-native';

import { chatTable } from '../../src/chat';
import { createJpeg, createJpegSegment } from '../fixtures/imageFiles';
import { openTestChat, renderChat, typeAndSend } from '../support/renderChat';
import { fillField, pressButton, type User } from '../support/userActions';

async function renderChatWithPhoto() {
  const chat = await renderChat();
  chat.platform.device.filesToPick = [
    { name: 'photo.jpg', contents: createJpeg(createJpegSegment(0xe1, 'GPS 41.14 -8.61')) },
  ];
  await pressButton(chat.user, 'Add photos');
  await pressButton(chat.user, 'Photo library');
  await screen.findByLabelText('Remove photo 1');
  return chat;
}

async function switchToReasoningModel(user: User) {
  await user.press(await screen.findByText('Demo Chat'));
  await user.press(await screen.findByText('Demo Reasoner'));
}

test('Send is disabled while the message is blank', async () => {
  const { user } = await renderChat();

  await fillField(user, 'Message', ' \n');

  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('the draft survives a relaunch', async () => {
  const { user, services, chatId, relaunch } = await renderChat();
  await fillField(user, 'Message', 'Unsent');
  await waitFor(async () =>
    expect((await chatTable.get(services.database, chatId)).draftText).toBe('Unsent')
  );

  await openTestChat((await relaunch()).user);

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Unsent');
});

test('a message that does not fit stays in the composer', async () => {
  const { user } = await renderChat({ overrides: { contextLimit: 64 } });
  const text = 'word'.repeat(100);

  await typeAndSend(user, text);

  expect(await screen.findByText('Too long for this model')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toHaveDisplayValue(text);
});

test('a photo is sent without its location metadata', async () => {
  const { user, server } = await renderChatWithPhoto();

  await pressButton(user, 'Send');

  const { body } = await server.waitForRequest('chat');
  const url = `data:image/jpeg;base64,${Buffer.from(createJpeg()).toString('base64')}`;
  expect(body.messages[0].content).toContainEqual({ type: 'image_url', image_url: { url } });
});

test('a photo cannot be sent to a model without vision', async () => {
  const { user } = await renderChatWithPhoto();

  await switchToReasoningModel(user);

  expect(await screen.findByText('Demo Reasoner can’t see images')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('denied camera access shows a notice with a link to Settings', async () => {
  const { user, platform } = await renderChat();
  platform.device.isPermissionDenied = true;

  await pressButton(user, 'Add photos');
  await pressButton(user, 'Take a photo');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('an overridden temperature is sent', async () => {
  const { user, server } = await renderChat();
  await pressButton(user, 'Parameters');
  await fillField(user, 'Temperature', '0,3');
  await pressButton(user, 'Done');

  await typeAndSend(user, 'hello');

  expect((await server.waitForRequest('chat')).body.temperature).toBe(0.3);
});

describe('"What will be sent"', () => {
  async function renderInspector() {
    const chat = await renderChat({ messages: ['question', 'answer'] });
    await fillField(chat.user, 'Message', 'draft');
    await pressButton(chat.user, 'Parameters');
    await pressButton(chat.user, 'See what will be sent');
    await screen.findByText('Your new message');
    return chat;
  }

  test('makes no request', async () => {
    const { platform } = await renderInspector();

    expect(platform.network.requests).toEqual([]);
  });

  test('copies the request with the history and the draft', async () => {
    const { user, platform } = await renderInspector();

    await pressButton(user, 'Copy request');

    expect(JSON.parse(platform.device.clipboardText).messages).toEqual([
      { role: 'user', content: 'question' },
      { role: 'assistant', content: 'answer' },
      { role: 'user', content: 'draft' },
    ]);
  });
});

describe('web search', () => {
  test("turns Gemini's sources into citation chips", async () => {
    const { user, server } = await renderChat({ presetId: 'gemini' });
    server.queueReply({
      content: 'It does.',
      sources: [
        { url: 'https://redirect.example/1', title: 'urllib3.example', citedText: 'It does.' },
      ],
    });
    await user.press(await screen.findByRole('checkbox', { name: 'Search' }));

    await typeAndSend(user, 'Does it retry?');

    expect((await server.waitForRequest('chat')).body.tools).toEqual([{ google_search: {} }]);
    expect(await screen.findByLabelText('Source 1: urllib3.example')).toBeOnTheScreen();
  });

  test('has no toggle for a model without the search flag', async () => {
    const { user } = await renderChat();
    await screen.findByRole('checkbox', { name: 'Search' });

    await switchToReasoningModel(user);

    await screen.findByText(/^Ask Demo Reasoner/);
    expect(screen.queryByRole('checkbox', { name: 'Search' })).toBeNull();
  });
});
