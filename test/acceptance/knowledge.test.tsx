import { screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { seedChat } from '../support/seedChat';
import { seedKnowledgeBase } from '../support/seedKnowledgeBase';
import { seedProvider } from '../support/seedProvider';
import { fillField, pressButton, type User } from '../support/userActions';

const PASSAGE = 'The spare key is under the vermilion flowerpot.';

function renderFolderWithDocument() {
  return renderApp({
    async seed(services) {
      const seeded = await seedProvider(services);
      const folderId = await seedKnowledgeBase(services, {
        files: [{ name: 'House notes.md', contents: PASSAGE }],
      });
      await seedChat(services, { modelId: seeded.chatModel.id, folderId });
      return seeded;
    },
  });
}

async function askInFolderChat(user: User, question: string) {
  await pressButton(user, /Test chat/);
  await screen.findByRole('checkbox', { name: 'Documents', checked: true });
  await fillField(user, 'Message', question);
  await pressButton(user, 'Send');
}

test('acceptance check 4: an answer about a unique phrase has a citation chip that opens it', async () => {
  const { user } = await renderFolderWithDocument();

  await askInFolderChat(user, 'What is under the vermilion flowerpot?');
  await pressButton(user, 'Source 1: House notes.md');

  expect(await screen.findByText('Flat move · passage 1 of 1')).toBeOnTheScreen();
});

test('acceptance check 5: a new embedding model disables retrieval until the rebuild ends', async () => {
  const { user, seeded } = await renderFolderWithDocument();
  await pressButton(user, 'Knowledge base: 1 doc');
  await user.press(await screen.findByRole('radio', { name: 'Settings' }));
  await pressButton(user, /^Embedding model/);
  await user.press(await screen.findByText('Demo Embedding Large'));
  expect(await screen.findByText('Needs rebuild')).toBeOnTheScreen();

  await pressButton(user, 'Back');
  await pressButton(user, /Test chat/);
  await user.press(await screen.findByRole('checkbox', { name: 'Documents · Needs rebuild' }));
  expect(screen.getByRole('checkbox', { name: 'Documents · Needs rebuild' })).not.toBeChecked();

  const finishRebuild = seeded.server.holdRequest('embeddings');
  await pressButton(user, 'Open');
  await pressButton(user, 'Rebuild index');
  await pressButton(user, 'Back');
  expect(
    await screen.findByRole('checkbox', { name: 'Documents · Rebuilding index' })
  ).not.toBeChecked();

  finishRebuild();
  expect(
    await screen.findByRole('checkbox', { name: 'Documents', checked: true })
  ).toBeOnTheScreen();
});

test('sends no retrieval block and says so when no passage matches', async () => {
  const { user, seeded } = await renderFolderWithDocument();
  seeded.server.queueReply({ content: 'Hi.' });

  await askInFolderChat(user, 'Hello');

  expect(await screen.findByText('No passage matched')).toBeOnTheScreen();
  const { body } = await seeded.server.waitForRequest('chat');
  expect(body.messages).toEqual([{ role: 'user', content: 'Hello' }]);
});

test('reports a picked duplicate beside the file that was added', async () => {
  const { user, platform } = await renderFolderWithDocument();
  platform.device.filesToPick = [
    { name: 'Copy.md', contents: PASSAGE },
    { name: 'Bins.txt', contents: 'Bins go out on Thursday.' },
  ];

  await pressButton(user, 'Knowledge base: 1 doc');
  await pressButton(user, 'Add documents');
  await pressButton(user, /^Choose files/);

  expect(await screen.findByText('2 documents ready · 2 passages')).toBeOnTheScreen();
  expect(screen.getByText('Duplicate · already here, skipped')).toBeOnTheScreen();
});

test('keeps pasted text that cannot be added', async () => {
  const { user } = await renderFolderWithDocument();
  await pressButton(user, 'Knowledge base: 1 doc');
  await pressButton(user, 'Add documents');
  await pressButton(user, /^Paste text/);

  await fillField(user, 'Text', PASSAGE);
  await pressButton(user, 'Add text');

  expect(await screen.findByText(/same document as “House notes.md”/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Text')).toHaveDisplayValue(PASSAGE);
});
