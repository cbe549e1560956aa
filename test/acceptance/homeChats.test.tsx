import { screen, waitFor } from '@testing-library/react-native';

import { createFolder } from '../../src/folders';
import { expectTexts, renderHome } from '../support/renderHome';
import { seedChat, sendText } from '../support/seedChat';
import { fillField, pressButton, type User } from '../support/userActions';

const SEARCH_LABEL = 'Search chats and messages';

function renderTwoChats() {
  return renderHome(async addChat => {
    await addChat({ title: 'Lease', lastMessageAt: 2, messages: ['请退还押金'] });
    return addChat({
      title: 'Porto',
      lastMessageAt: 1,
      messages: ['Plan a trip', '**Porto** it is'],
    });
  });
}

async function chooseAction(user: User, action: string) {
  await user.longPress(await screen.findByText('Porto'));
  await pressButton(user, action);
}

describe('the list', () => {
  test('shows that a chat is replying until its reply has finished', async () => {
    const { services, server, seeded } = await renderTwoChats();
    const heldReply = server.holdReply({ content: '**Day one**' });

    const turn = sendText(services, seeded.chatId, 'Go on');
    await expectTexts(/^Replying…$/, ['Replying…']);
    await Promise.all([heldReply.release(), turn]);

    expect(await screen.findByText('Day one')).toBeOnTheScreen();
  });

  test('"Show all" reveals the older chats', async () => {
    const { user } = await renderHome(async (addChat, { database }) => {
      await createFolder(database, 'Work');
      for (let index = 1; index <= 8; index++)
        await addChat({ title: `Chat ${index}`, lastMessageAt: index });
    });

    await pressButton(user, 'Show all 8');

    expect(await screen.findByText('Chat 1')).toBeOnTheScreen();
  });
});

describe('a new chat', () => {
  test('preselects the last used model when there is no default', async () => {
    const { user, services, reasoningModel } = await renderHome();
    await seedChat(services, { modelId: reasoningModel.id, messages: ['Hello'] });

    await pressButton(user, 'New chat');

    expect(await screen.findByRole('button', { name: 'Last used' })).toHaveTextContent(
      /Demo Reasoner/
    );
  });

  test('shows the prices of its model', async () => {
    const { user } = await renderHome();

    await pressButton(user, 'New chat');

    expect(await screen.findByText('$0.30 in · $2.50 out per 1M')).toBeOnTheScreen();
  });

  test('is not listed when it was never used', async () => {
    const { user } = await renderHome();

    await pressButton(user, 'New chat');
    await pressButton(user, 'Start chat');
    await screen.findByLabelText('Message');
    await pressButton(user, 'Back');

    expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
  });
});

describe('a long press', () => {
  test('renames a chat', async () => {
    const { user } = await renderTwoChats();

    await chooseAction(user, 'Rename');
    await fillField(user, 'Title', 'Lisbon');
    await pressButton(user, 'Save');

    await expectTexts(/^(Lease|Porto|Lisbon)$/, ['Lease', 'Lisbon']);
  });

  test('suggests a title', async () => {
    const { user, server } = await renderTwoChats();
    server.queueReply({ content: 'Three days in Porto' });

    await chooseAction(user, 'Rename');
    await pressButton(user, 'Suggest a title');

    expect(await screen.findByDisplayValue('Three days in Porto')).toBeOnTheScreen();
  });

  test('pins a chat to the top', async () => {
    const { user } = await renderTwoChats();

    await chooseAction(user, 'Pin');

    await expectTexts(/^(Lease|Porto)$/, ['Porto', 'Lease']);
  });

  test('moves a chat to a new folder', async () => {
    const { user } = await renderTwoChats();

    await chooseAction(user, 'Move to folder');
    await screen.findByRole('radio', { name: 'Unfiled' });
    await pressButton(user, 'New folder');
    await fillField(user, 'Folder name', 'Travel');
    await pressButton(user, 'Create');

    expect(await screen.findByRole('button', { name: 'Travel, 1 chat' })).toBeOnTheScreen();
  });

  test('duplicates a chat', async () => {
    const { user } = await renderTwoChats();

    await chooseAction(user, 'Duplicate');

    await expectTexts(/^Porto( \(copy\))?$/, ['Porto (copy)', 'Porto']);
  });

  test('exports a chat through the share sheet', async () => {
    const { user, platform } = await renderTwoChats();

    await chooseAction(user, 'Export');
    await pressButton(user, 'Markdown');

    await waitFor(() => expect(platform.device.sharedFiles).toMatchObject([{ name: 'Porto.md' }]));
  });

  test('deletes a chat after a confirmation', async () => {
    const { user } = await renderTwoChats();

    await chooseAction(user, 'Delete chat');
    await pressButton(user, 'Delete');

    await expectTexts(/^(Lease|Porto)$/, ['Lease']);
  });
});

test('deleting a chat from its header returns to the list', async () => {
  const { user } = await renderTwoChats();
  await pressButton(user, 'Porto');

  await pressButton(user, 'Chat actions');
  await pressButton(user, 'Delete chat');
  await pressButton(user, 'Delete');

  await expectTexts(/^(Lease|Porto)$/, ['Lease']);
});

describe('search', () => {
  test('counts the matching titles and messages', async () => {
    const { user } = await renderTwoChats();

    await fillField(user, SEARCH_LABEL, 'port');

    await expectTexts(/^(All|Titles|Messages) \d$/, ['All 2', 'Titles 1', 'Messages 1']);
  });

  test('highlights a Chinese word inside its message', async () => {
    const { user } = await renderTwoChats();

    await fillField(user, SEARCH_LABEL, '押金');

    expect(await screen.findByText('押金')).toBeOnTheScreen();
  });

  test('returns to the list after Cancel', async () => {
    const { user } = await renderTwoChats();
    await fillField(user, SEARCH_LABEL, '"%*');
    await screen.findByText('No results');

    await pressButton(user, 'Cancel');

    expect(await screen.findByText('Lease')).toBeOnTheScreen();
  });
});
