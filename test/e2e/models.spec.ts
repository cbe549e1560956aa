import { openProviders } from '../chromium/providerPages';
import { seedProvider } from '../support/seedProvider';
import { expect, test } from './fixtures';

test('a system prompt edited in the middle of its text survives a relaunch', async ({
  page,
  openApp,
  fakeServers,
}) => {
  async function openPromptEditor() {
    await openProviders(page);
    await page.getByRole('button', { name: 'Demo provider' }).click();
    await page.getByRole('button', { name: 'Demo Chat' }).click();
    await page.getByRole('button', { name: 'System prompt' }).click();
  }
  await openApp(services => seedProvider(services, { server: fakeServers.providerServer }));
  await openPromptEditor();
  const input = page.getByRole('textbox', { name: 'System prompt' });

  await input.fill('Be .');
  await input.press('ArrowLeft');
  await page.keyboard.type('brief');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('textbox', { name: 'Base URL' }).waitFor();
  await page.reload();

  await openPromptEditor();
  await expect(input).toHaveValue('Be brief.');
});
