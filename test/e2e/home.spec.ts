import { seedChat } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { expect, test } from './fixtures';

test('a search result opens at its message, deep in another branch', async ({
  page,
  openApp,
  fakeServers,
}) => {
  await openApp(async services => {
    const { chatModel } = await seedProvider(services, { server: fakeServers.providerServer });
    const inactiveBranch = Array.from({ length: 400 }, (_, index) => `Text ${index}.`);
    await seedChat(services, {
      modelId: chatModel.id,
      messages: [...inactiveBranch, { content: 'The active branch', parentId: null }],
    });
  });

  await page.getByRole('searchbox').fill('text 137');
  await page.getByRole('button', { name: 'Text 137' }).click();

  await page.getByRole('textbox', { name: 'Message' }).waitFor();
  await expect(page.getByText('Text 137.').filter({ visible: true })).toBeInViewport();
});

test('scrolling reaches the oldest of several pages of chats', async ({
  page,
  openApp,
  fakeServers,
}) => {
  await openApp(async services => {
    const { chatModel } = await seedProvider(services, { server: fakeServers.providerServer });
    for (let index = 0; index < 110; index++) {
      await seedChat(services, {
        modelId: chatModel.id,
        title: `Chat ${index}`,
        lastMessageAt: index,
      });
    }
  });
  await page.getByText('Chat 109').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Chat 0')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
});
