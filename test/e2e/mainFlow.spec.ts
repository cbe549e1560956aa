import { pressButtonContaining } from '../chromium/pageActions';
import { expect, test } from './fixtures';

test('a fresh install adds a provider, streams a reply and keeps it after a relaunch', async ({
  page,
  openApp,
  fakeServers: { providerServer },
}) => {
  await openApp();

  await pressButtonContaining(page, 'Add a provider');
  await pressButtonContaining(page, 'Custom endpoint');
  await page.getByRole('textbox', { name: 'Display name' }).fill('Work gateway');
  await page.getByRole('textbox', { name: 'Base URL' }).fill(providerServer.baseUrl);
  await page.getByLabel('API key', { exact: true }).fill(providerServer.apiKey);
  await pressButtonContaining(page, 'Test and fetch models');
  await expect(page.getByText('Connected', { exact: true })).toBeVisible();
  await pressButtonContaining(page, 'Save');

  await pressButtonContaining(page, 'New chat');
  await pressButtonContaining(page, 'Start chat');
  const heldReply = providerServer.holdReply({ content: 'First half.' });
  await page.getByRole('textbox', { name: 'Message' }).fill('Hello there');
  await pressButtonContaining(page, 'Send');
  await expect(page.getByText('First half.')).toBeVisible();
  await heldReply.sendContent(' Second half.');
  await heldReply.release();
  await page.getByRole('button', { name: 'Regenerate' }).waitFor();

  await page.reload();
  await pressButtonContaining(page, 'Hello there');

  await page.getByRole('button', { name: 'Regenerate' }).waitFor();
  await expect(page.getByText('First half. Second half.').filter({ visible: true })).toHaveCount(1);
});
