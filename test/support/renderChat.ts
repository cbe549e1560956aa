import { screen } from '@testing-library/react-native';

import type { PresetId } from '../../src/providers';
import { renderApp } from '../renderApp';
import { seedChat, type ChatSeed } from './seedChat';
import { seedProvider } from './seedProvider';
import { fillField, pressButton, type User } from './userActions';

/** Launches the app with a provider and one chat, and opens that chat. */
export async function renderChat({
  presetId,
  ...chatSeed
}: Partial<ChatSeed> & { presetId?: PresetId } = {}) {
  const app = await renderApp({
    async seed(services) {
      const seededProvider = await seedProvider(services, { presetId });
      const seededChat = await seedChat(services, {
        modelId: seededProvider.chatModel.id,
        ...chatSeed,
      });
      return { ...seededProvider, ...seededChat };
    },
  });
  await openTestChat(app.user);
  return { ...app, ...app.seeded };
}

export async function openTestChat(user: User): Promise<void> {
  await user.press(await screen.findByText('Test chat'));
  await screen.findByLabelText('Message');
}

export async function typeAndSend(user: User, text: string): Promise<void> {
  await fillField(user, 'Message', text);
  await pressButton(user, 'Send');
}
