import type { Page } from '@playwright/test';

import { addSampleData as addCharacters } from '../../dev/sampleData/characters';
import { addSampleData as addChats } from '../../dev/sampleData/home';
import { addSampleProvider } from '../../dev/sampleData/providers';
import { createFolder } from '../../src/folders';
import { pressButtonContaining } from '../chromium/pageActions';
import { seedChat } from '../support/seedChat';
import { seedKnowledgeBase } from '../support/seedKnowledgeBase';
import { test as screenshotTest } from './fixtures';

const test = screenshotTest.extend<{ openHome: () => Promise<void> }>({
  async openHome({ page, openApp, fakeServers }, provide) {
    await provide(async () => {
      await openApp(async services => {
        const { chatModel } = await addSampleProvider(services, fakeServers.providerServer);
        const files = ['Lease', 'Inventory', 'Notes'].map(name => ({
          name: `${name}.txt`,
          contents: name,
        }));
        const folderId = await seedKnowledgeBase(services, { files });
        await addCharacters(services);
        await addChats(services, { chatModel });
        await seedChat(services, {
          modelId: chatModel.id,
          folderId,
          title: 'Getting the deposit back',
          messages: [
            'Can they keep part of the deposit for marks that were already on the inventory?',
          ],
        });
      });
      await page.getByText('3 docs').waitFor();
    });
  },
});

function longPressText(page: Page, text: string) {
  return page.getByRole('button', { name: text }).click({ delay: 1000 });
}

test('list and search', async ({ page, openHome, capture }) => {
  await openHome();
  await capture('list');

  await page.getByRole('searchbox').fill('deposit');
  await page.getByText('Titles 1').waitFor();
  await capture('search');

  await page.getByRole('searchbox').fill('zeppelin');
  await page.getByText('No results').waitFor();
  await capture('search-no-results');
});

test('chat actions', async ({ page, openHome, capture }) => {
  await openHome();
  await longPressText(page, 'Three days in Porto');
  await capture('chat-actions');

  await pressButtonContaining(page, 'Export');
  await capture('export');
  await pressButtonContaining(page, 'Close');

  await longPressText(page, 'Three days in Porto');
  await pressButtonContaining(page, 'Rename');
  await capture('rename');
  await pressButtonContaining(page, 'Cancel');

  await longPressText(page, 'Three days in Porto');
  await pressButtonContaining(page, 'Move to folder');
  await capture('move');
});

test('new chat', async ({ page, openHome, capture }) => {
  await openHome();
  await pressButtonContaining(page, 'New chat');
  await page.getByRole('radio', { name: 'Maren' }).dispatchEvent('click');
  await capture('new-chat');

  await pressButtonContaining(page, 'Folder');
  await capture('folder-picker');
});

test('folder actions', async ({ page, openHome, capture }) => {
  await openHome();
  await pressButtonContaining(page, 'Actions for Flat move');
  await capture('folder-actions');

  await pressButtonContaining(page, 'Delete folder');
  await page.getByText('Move chats to Unfiled').waitFor();
  await capture('delete-folder');
});

test('no chats', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(services => addSampleProvider(services, fakeServers.providerServer));
  await page.getByText('No chats yet').waitFor();
  await capture('empty');
});

test('row states', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(async services => {
    const { chatModel } = await addSampleProvider(services, fakeServers.providerServer);
    const seed = { modelId: chatModel.id, messages: ['Hello'] };
    for (let index = 0; index < 4; index++) await seedChat(services, seed);
    await seedChat(services, {
      ...seed,
      title: 'A very long title that cannot fit on one line of a phone',
      isPinned: true,
    });
    await seedChat(services, { ...seed, title: '', draftText: 'Is it too late to' });
    await seedChat(services, { ...seed, title: 'Deleted model', modelId: 'deleted' });
    await seedChat(services, {
      ...seed,
      title: 'Offline',
      messages: ['Hello', { state: 'error' }],
    });
    await seedChat(services, { ...seed, title: 'Slow reply', draftText: 'Go on' });
    let parentId: string | null = null;
    for (const name of ['Quarterly planning and budget reviews', '2027', 'Spring', 'Drafts']) {
      parentId = await createFolder(services.database, name, parentId);
    }
  });
  fakeServers.providerServer.holdReply({ content: 'Thinking it over' });
  await pressButtonContaining(page, 'Slow reply');
  await pressButtonContaining(page, 'Send');
  await pressButtonContaining(page, 'Back');
  await page.getByText('Replying…').waitFor();
  await capture('row-states');

  await page.getByText('Empty. Start a chat here').scrollIntoViewIfNeeded();
  await capture('nested-folders');
});
