import type { TurnContext } from '../../src/chat';
import { createTestServices } from './createTestServices';
import { readActiveBranch, seedChat, sendText, type ChatSeed } from './seedChat';
import { seedProvider } from './seedProvider';

/** A chat with a model of the fake provider, for tests that need no screen. */
export async function createTestChat(seed: Partial<ChatSeed> = {}) {
  const services = await createTestServices();
  const seededProvider = await seedProvider(services);
  const { chatId, messages } = await seedChat(services, {
    modelId: seededProvider.chatModel.id,
    ...seed,
  });
  const readBranch = () => readActiveBranch(services, chatId);
  return {
    ...seededProvider,
    services,
    chatId,
    messageIds: messages.map(({ id }) => id),
    readBranch,
    readTexts: async () => (await readBranch()).map(({ content }) => content),
    sendText: (text: string) => sendText(services, chatId, text),
    runTurn: (action: (turn: TurnContext) => Promise<void>) =>
      services.chatTurns.runTurn(chatId, action),
    waitForStreamedText: (content: string) =>
      new Promise<void>(resolve => {
        services.chatTurns.subscribe(event => {
          if (event.type === 'text_streamed' && event.text.content === content) resolve();
        });
      }),
  };
}
