import { screen } from '@testing-library/react-native';

import { createFolder } from '../../src/folders';
import { countRows } from '../support/databaseFile';
import { expectTexts, renderHome } from '../support/renderHome';
import { seedKnowledgeBase } from '../support/seedKnowledgeBase';
import { fillField, pressButton, type User } from '../support/userActions';

/** "Work" holds the chat "Budget" and the folder "API", which holds "Naming". "Recipes" is empty. */
function renderFolders() {
  return renderHome(async (addChat, { database }) => {
    const workId = await createFolder(database, 'Work');
    await addChat({ title: 'Budget', folderId: workId });
    await addChat({ title: 'Naming', folderId: await createFolder(database, 'API', workId) });
    await createFolder(database, 'Recipes');
  });
}

async function chooseAction(user: User, folderName: string, action: string) {
  await pressButton(user, `Actions for ${folderName}`);
  await pressButton(user, action);
}

test('acceptance check 11: deleting a folder with "move chats" unfiles them and removes its knowledge base', async () => {
  const { user, services } = await renderHome(async (addChat, seedServices) => {
    const files = [{ name: 'Lease.txt', contents: 'The deposit is protected.' }];
    const folderId = await seedKnowledgeBase(seedServices, { files });
    for (const title of ['Chat A', 'Chat B', 'Chat C']) await addChat({ title, folderId });
  });
  const documentPath = await services.database.selectValue<string>('SELECT path FROM documents');

  await chooseAction(user, 'Flat move', 'Delete folder');
  await screen.findByText(
    'Its knowledge base and 1 document will be deleted. What about its 3 chats?'
  );
  expect(screen.getByRole('radio', { name: 'Move chats to Unfiled' })).toBeChecked();
  await pressButton(user, 'Delete folder');

  await expectTexts(/^(Unfiled|Flat move|Chat \w)$/, ['Unfiled', 'Chat C', 'Chat B', 'Chat A']);
  expect(await countRows(services, 'knowledgeBases')).toBe(0);
  expect(await countRows(services, 'documents')).toBe(0);
  expect(await countRows(services, 'chunks')).toBe(0);
  expect(await services.fileSystem.hasPath(documentPath)).toBe(false);
});

test('deleting a folder with its chats covers its whole subtree', async () => {
  const { user, services } = await renderFolders();

  await chooseAction(user, 'Work', 'Delete folder');
  await user.press(await screen.findByRole('radio', { name: 'Delete the chats too' }));
  await pressButton(user, 'Delete folder');

  await expectTexts(/^(Work|API|Recipes)$/, ['Recipes']);
  expect(await countRows(services, 'chats')).toBe(0);
});

test('creates a folder', async () => {
  const { user } = await renderHome();

  await pressButton(user, 'New folder');
  await fillField(user, 'Folder name', 'Work');
  await pressButton(user, 'Create');

  expect(await screen.findByRole('button', { name: 'Work, 0 chats' })).toBeExpanded();
});

test('creates a subfolder', async () => {
  const { user } = await renderFolders();

  await chooseAction(user, 'Work', 'New subfolder');
  await fillField(user, 'Folder name', 'Hiring');
  await pressButton(user, 'Create');

  await expectTexts(/^(Work|Hiring|Budget)$/, ['Work', 'Hiring', 'Budget']);
});

test('renames a folder', async () => {
  const { user } = await renderFolders();

  await chooseAction(user, 'Work', 'Rename');
  await fillField(user, 'Folder name', 'Office');
  await pressButton(user, 'Save');

  expect(await screen.findByRole('button', { name: 'Office, 2 chats' })).toBeOnTheScreen();
});

test('moves a folder to a destination outside its own subtree', async () => {
  const { user } = await renderFolders();

  await chooseAction(user, 'Work', 'Move to folder');
  await expectTexts(/^(Top level|Work|API|Recipes)$/, ['Top level', 'Recipes']);
  await user.press(screen.getByRole('radio', { name: 'Recipes' }));

  expect(await screen.findByRole('button', { name: 'Recipes, 2 chats' })).toBeOnTheScreen();
});

test('moves a folder above its sibling', async () => {
  const { user } = await renderFolders();

  await chooseAction(user, 'Recipes', 'Move up');

  await expectTexts(/^(Work|Recipes)$/, ['Recipes', 'Work']);
});

test('remembers a collapsed folder after a relaunch', async () => {
  const { user, relaunch } = await renderFolders();
  await pressButton(user, 'Work, 2 chats');
  await expectTexts(/^(Work|Budget)$/, ['Work']);

  await relaunch();

  expect(await screen.findByRole('button', { name: 'Work, 2 chats' })).toBeCollapsed();
});

test('"New chat here" files the chat in the folder', async () => {
  const { user } = await renderFolders();

  await chooseAction(user, 'Recipes', 'New chat here');
  await pressButton(user, 'Start chat');
  await fillField(user, 'Message', 'Soup');
  await pressButton(user, 'Back');

  expect(await screen.findByRole('button', { name: 'Recipes, 1 chat' })).toBeOnTheScreen();
});

test('opens the knowledge base of a folder without documents', async () => {
  const { user } = await renderFolders();

  await chooseAction(user, 'Recipes', 'Knowledge base');

  expect(await screen.findByRole('button', { name: 'Add documents' })).toBeOnTheScreen();
});
