import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import type { TestServices } from './createTestServices';
import { seedChat, type ChatSeed } from './seedChat';
import { seedProvider } from './seedProvider';

type AddChat = (seed?: Partial<ChatSeed>) => ReturnType<typeof seedChat>;

/** Launches the app on Home, with a provider and whatever `seedHome` adds. */
export async function renderHome<Seeded>(
  seedHome?: (addChat: AddChat, services: TestServices) => Promise<Seeded>
) {
  const app = await renderApp({
    async seed(services) {
      const provider = await seedProvider(services);
      const addChat: AddChat = seed =>
        seedChat(services, { modelId: provider.chatModel.id, ...seed });
      return { ...provider, seeded: (await seedHome?.(addChat, services)) as Seeded };
    },
  });
  return { ...app, ...app.seeded };
}

/** Waits until the texts that match `pattern` are `expectedTexts`, from top to bottom. */
export function expectTexts(pattern: RegExp, expectedTexts: string[]): Promise<void> {
  return waitFor(() => {
    const texts = screen.queryAllByText(pattern).map(element => String(element.props.children));
    expect(texts).toEqual(expectedTexts);
  });
}
