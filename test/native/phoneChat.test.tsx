import { launchPhoneApp } from './launchPhoneApp';

import { screen, userEvent } from '@testing-library/react-native';

import type { FakeProvider } from '../../dev/fakeProvider';
import { fillField, pressButton } from '../support/userActions';
import { startTestProvider } from '../support/seedProvider';

const user = userEvent.setup();

async function addProvider({ baseUrl, apiKey }: FakeProvider) {
  await pressButton(user, 'Add a provider');
  await pressButton(user, 'Custom endpoint');
  await fillField(user, 'Display name', 'Work gateway');
  await fillField(user, 'Base URL', baseUrl);
  await fillField(user, 'API key', apiKey);
  await pressButton(user, 'Test and fetch models');
  await screen.findByText('Connected');
  await pressButton(user, 'Save');
}

async function sendFirstMessage(text: string) {
  await pressButton(user, 'New chat');
  await pressButton(user, 'Start chat');
  await fillField(user, 'Message', text);
  await pressButton(user, 'Send');
}

test('the phone entry adds a provider and streams a reply', async () => {
  launchPhoneApp();
  const server = await startTestProvider();
  const reply = server.holdReply({ content: '你好，' });
  await addProvider(server);

  await sendFirstMessage('hello');

  expect(await screen.findByText(/你好，/)).toBeOnTheScreen();
  await reply.sendContent('world');
  await reply.release();
  await screen.findByRole('button', { name: 'Regenerate' });
  expect(screen.getByText('你好，world')).toBeOnTheScreen();
});
