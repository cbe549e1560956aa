import {
  createCharacter,
  deleteCharacter,
  listRecentCharacters,
  type CharacterDraft,
} from '../../src/characters';
import { chatTable, createChat, messageTable, sendMessage, updateChat } from '../../src/chat';
import type { ChatOverrides } from '../../src/core';
import { updateModel } from '../../src/providers';
import { createCharacterDraft, createLorebookEntry } from '../fixtures/cards';
import { createTestServices } from '../support/createTestServices';
import { seedProvider } from '../support/seedProvider';

interface RequestMessage {
  role: string;
  content: string;
}

async function createCharacterChat(draft: Partial<CharacterDraft>, overrides: ChatOverrides = {}) {
  const services = await createTestServices();
  const { database } = services;
  const { server, chatModel } = await seedProvider(services);
  await updateModel(database, chatModel.id, { systemPrompt: 'Model.' });
  await services.settings.updateSettings({ userName: 'Sam' });
  const characterId = await createCharacter(
    services,
    createCharacterDraft({ systemPrompt: 'Card.', ...draft })
  );
  const chatId = await createChat(database, { modelId: chatModel.id, characterId });
  await updateChat(database, chatId, { overrides });

  /** Resolves with the messages that the provider received. */
  async function sendText(text: string) {
    server.queueReply({ content: 'Reply.' });
    await services.chatTurns.runTurn(chatId, turn => sendMessage(turn, { text, imagePaths: [] }));
    return server.getRequests('chat').at(-1)?.body.messages as RequestMessage[];
  }

  function listStoredMessages() {
    return messageTable.select(database, 'WHERE chatId = ? ORDER BY rowNumber', [chatId]);
  }

  return { services, characterId, chatId, sendText, listStoredMessages };
}

describe('request body', () => {
  test('replaces macros in the card, the greeting and the new message', async () => {
    const { sendText } = await createCharacterChat({
      description: '{{char}} rescued <USER>.',
      firstMes: 'Come in, {{user}}.',
    });

    expect(await sendText('Thank you, {{char}}.')).toMatchObject([
      { role: 'system', content: 'Card.\n\nMaren rescued Sam.\n\nModel.' },
      { role: 'user' },
      { role: 'assistant', content: 'Come in, Sam.' },
      { role: 'user', content: 'Thank you, Maren.' },
    ]);
  });

  test('uses the translation of "User" when the user has no name', async () => {
    const { services, sendText } = await createCharacterChat({});
    await services.settings.updateSettings({ userName: '', language: 'zh-Hans' });

    expect((await sendText('{{user}}')).at(-1)?.content).toBe('用户');
  });

  test('orders the character, the user description, the model prompt and the chat prompt', async () => {
    const { services, sendText } = await createCharacterChat({}, { systemPrompt: 'Chat.' });
    await services.settings.updateSettings({ userDescription: 'A sailor.' });

    const [systemMessage] = await sendText('Hello');

    expect(systemMessage?.content).toBe('Card.\n\nAbout Sam: A sailor.\n\nModel.\n\nChat.');
  });

  test('places the model prompt at {{original}}', async () => {
    const { sendText } = await createCharacterChat({ systemPrompt: 'Before. {{original}} After.' });

    const [systemMessage] = await sendText('Hello');

    expect(systemMessage?.content).toBe('Before. Model. After.');
  });

  test('includes the example dialogue', async () => {
    const { sendText } = await createCharacterChat({ mesExample: '<START>\n{{user}}: Hi' });

    const [systemMessage] = await sendText('Hello');

    expect(systemMessage?.content).toBe('Card.\n\nModel.\n\nExample dialogue:\nSam: Hi');
  });

  test('drops the example dialogue before any history', async () => {
    const { sendText } = await createCharacterChat(
      { mesExample: '例'.repeat(600) },
      { contextLimit: 1024, maxTokens: 24 }
    );
    await sendText('问'.repeat(600));

    const messages = await sendText('Hello');

    expect(messages.map(message => message.content)).toEqual([
      'Card.\n\nModel.',
      '问'.repeat(600),
      'Reply.',
      'Hello',
    ]);
  });

  test('puts the post-history instructions after the newest message only', async () => {
    const { sendText } = await createCharacterChat({ postHistoryInstructions: 'Stay {{char}}.' });
    await sendText('First');

    const messages = await sendText('Second');

    expect(messages.slice(1).map(message => message.content)).toEqual([
      'First',
      'Reply.',
      'Second\n\nStay Maren.',
    ]);
  });

  describe('with a lorebook', () => {
    const characterBook = {
      entries: [
        createLorebookEntry({ keys: ['lamp'], content: 'It burns oil.' }),
        createLorebookEntry({ keys: ['boat'], content: 'It leaks.' }),
      ],
    };

    test('includes the entry whose key is in the new message', async () => {
      const { sendText } = await createCharacterChat({ characterBook });

      const [systemMessage] = await sendText('Show me the lamp.');

      expect(systemMessage?.content).toBe('Card.\n\nIt burns oil.\n\nModel.');
    });

    test('omits the entry once its key is beyond the scan depth', async () => {
      const { sendText } = await createCharacterChat({ characterBook });
      await sendText('Show me the lamp.');

      const [systemMessage] = await sendText('Thank you.');

      expect(systemMessage?.content).toBe('Card.\n\nModel.');
    });
  });
});

test('stores a greeting with its macros', async () => {
  const { listStoredMessages } = await createCharacterChat({ firstMes: 'I am {{char}}.' });

  expect(await listStoredMessages()).toMatchObject([{ content: 'I am {{char}}.' }]);
});

test('removes the indentation of a greeting', async () => {
  const { listStoredMessages } = await createCharacterChat({ firstMes: '\r\n    Come in.' });

  expect(await listStoredMessages()).toMatchObject([{ content: 'Come in.' }]);
});

test('a chat keeps its messages, with names for macros, when its character is deleted', async () => {
  const { services, characterId, sendText, listStoredMessages } = await createCharacterChat({
    firstMes: 'I am {{char}}, {{user}}.',
  });
  await sendText('Hello');

  await deleteCharacter(services, characterId, 'Sam');

  expect(await listStoredMessages()).toMatchObject([
    { content: 'I am Maren, Sam.' },
    { content: 'Hello' },
    { content: 'Reply.' },
  ]);
});

test('a character with a recent chat precedes a newer character', async () => {
  const { services, chatId } = await createCharacterChat({});
  await createCharacter(services, createCharacterDraft({ name: 'Alder' }));

  await chatTable.update(services.database, chatId, { updatedAt: Date.now() + 1 });

  expect(await listRecentCharacters(services.database, 1)).toMatchObject([{ name: 'Maren' }]);
});
