import { addSampleProvider } from '../../dev/sampleData/providers';
import { getButton, openTab, pressButton } from '../chromium/pageActions';
import { seedChat } from '../support/seedChat';
import { expect, test } from './fixtures';
import { blockDatabase } from './pageScripts';

test('loading', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(async services => {
    const { chatModel } = await addSampleProvider(services, fakeServers.providerServer);
    await seedChat(services, { modelId: chatModel.id, messages: ['Hello'] });
  });
  await expect(getButton(page, /Test chat/)).toBeVisible();
  await page.evaluate(blockDatabase, 'SELECT');
  const skeleton = page.getByRole('progressbar', { name: 'Loading' });

  await openTab(page, 'Characters');
  await expect(skeleton).toBeVisible();
  await capture('loading-list');

  await openTab(page, 'Chats');
  await pressButton(page, /Test chat/);
  await expect(skeleton).toBeVisible();
  await capture('loading-chat');
});

test('failed read', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(async services => {
    await addSampleProvider(services, fakeServers.providerServer);
    await services.database.execute('DROP TABLE usageRecords');
  });
  await openTab(page, 'Settings');
  await pressButton(page, /^Usage/);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await capture('failed-read');

  await pressButton(page, 'Details');
  await capture('error-details');
});

test('failed launch', async ({ page, openApp, capture }) => {
  await openApp(({ database }) => database.execute('PRAGMA user_version = 999'));
  await expect(page.getByText('This data was saved by a newer version')).toBeVisible();
  await capture('launch-error');
});

test('pressed button', async ({ page, openApp, capture }) => {
  await openApp();
  await getButton(page, 'Add a provider').hover();
  await page.mouse.down();
  await capture('pressed');
});

test('unsaved changes', async ({ page, openApp, capture }) => {
  await openApp();
  await pressButton(page, 'Add a provider');
  await pressButton(page, /Custom endpoint/);
  await page.getByRole('textbox', { name: 'Display name' }).fill('Work gateway');
  await pressButton(page, 'Back');
  await expect(page.getByText('Discard changes?')).toBeVisible();
  await capture('discard-changes');
});
