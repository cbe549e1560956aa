import { startFakeProvider } from '../../dev/fakeProvider';
import { saveProvider } from '../../src/providers';
import { openProviders } from '../chromium/providerPages';
import { generateModels } from '../fixtures/models';
import { seedChat } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { test } from './fixtures';

test('first run', async ({ page, openApp, fakeServers: { providerServer }, capture }) => {
  await openApp();
  await page.getByText('Add a provider to start').waitFor();
  await capture('first-run');
  await page.getByRole('button', { name: 'Add a provider' }).click();
  await capture('picker');
  await page.getByRole('button', { name: 'Custom endpoint' }).click();
  await page.getByRole('textbox', { name: 'Base URL' }).fill('ftp://127.0.0.1');
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('editor-invalid');

  await page.getByRole('textbox', { name: 'Display name' }).fill('Work gateway');
  await page.getByRole('textbox', { name: 'Base URL' }).fill(providerServer.baseUrl);
  await page.getByRole('textbox', { name: 'API key' }).fill('sk-expired-key-x7Qk');
  await page.getByRole('button', { name: 'Extra headers' }).click();
  await page.getByRole('textbox', { name: 'Header name' }).fill('X-Team');
  await page.getByRole('textbox', { name: 'Header value' }).fill('research-c41d');
  await capture('headers');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Test and fetch models' }).click();
  await page.getByText('Key rejected').waitFor();
  await capture('editor-key-rejected');

  await page.getByRole('textbox', { name: 'API key' }).fill(providerServer.apiKey);
  const releaseRequest = providerServer.holdRequest('models');
  await page.getByRole('button', { name: 'Test and fetch models' }).click();
  await capture('editor-testing');
  releaseRequest();
  await page.getByText('Demo Chat').waitFor();
  await capture('editor-connected');
});

test('test results', async ({ page, openApp, fakeServers: { providerServer }, capture }) => {
  const testButton = page.getByRole('button', { name: 'Test and fetch models' });
  await openApp();
  await page.getByRole('button', { name: 'Add a provider' }).click();
  await page.getByRole('button', { name: 'Ollama' }).click();
  await capture('editor-untested');

  const stoppedServer = await startFakeProvider();
  await stoppedServer.close();
  await page.getByRole('textbox', { name: 'Base URL' }).fill(stoppedServer.origin);
  await testButton.click();
  await page.getByText('Unreachable').waitFor();
  await capture('editor-unreachable');

  providerServer.queueError({ status: 429, retryAfterSeconds: 20 });
  await page.getByRole('textbox', { name: 'Base URL' }).fill(providerServer.baseUrls.ollama);
  await testButton.click();
  await page.getByText('Rate limited, retry later').waitFor();
  await capture('editor-rate-limited');

  providerServer.settings.models = [];
  await testButton.click();
  await page.getByText('The server lists none').waitFor();
  await capture('editor-no-models');
});

test('provider list', async ({
  page,
  openApp,
  fakeServers: { providerServer: server },
  capture,
}) => {
  await openApp(async services => {
    await seedProvider(services, { server, presetId: 'gemini', name: 'Gemini' });
    await seedProvider(services, { server, presetId: 'ollama', name: 'Studio desktop' });
    const form = {
      name: 'Work gateway',
      baseUrl: server.baseUrl,
      apiKey: 'sk-expired',
      headers: [],
    };
    await saveProvider(services, { presetId: 'custom' }, form);
  });
  await openProviders(page);
  await page.getByRole('button', { name: 'Test all providers' }).click();
  await page.getByText('Key rejected').waitFor();
  await capture('list');

  await page.getByRole('button', { name: 'Work gateway' }).click();
  await page.getByRole('button', { name: 'Delete provider' }).click();
  await capture('delete');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('textbox', { name: 'Base URL' }).fill('http://llm.example.com/v1');
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('cleartext');
  await page.getByRole('button', { name: 'Use anyway' }).click();
  await capture('keep-key');
});

test('500 models', async ({ page, openApp, fakeServers: { providerServer: server }, capture }) => {
  server.settings.models = [...server.settings.models, ...generateModels(495)];
  await openApp(services => seedProvider(services, { server }));
  await openProviders(page);
  await page.getByRole('button', { name: 'Demo provider' }).click();
  await page.getByRole('searchbox', { name: 'Search models' }).fill('model 49');
  await capture('editor-search');
});

test('model settings', async ({
  page,
  openApp,
  fakeServers: { providerServer: server },
  capture,
}) => {
  await openApp(services => seedProvider(services, { server }));
  await openProviders(page);
  await page.getByRole('button', { name: 'Demo provider' }).click();
  await page.getByRole('button', { name: 'Demo Chat' }).click();
  await page.getByRole('textbox', { name: 'Top P' }).fill('0,95');
  await capture('model-settings');

  await page.getByRole('textbox', { name: 'Temperature' }).fill('3');
  await page.getByRole('button', { name: 'Save' }).click();
  await capture('model-out-of-range');
  await page.getByRole('button', { name: 'System prompt' }).click();
  await page.getByRole('textbox', { name: 'System prompt' }).fill('Be concise. Use metric units.');
  await capture('model-system-prompt');
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Delete model' }).scrollIntoViewIfNeeded();
  await capture('model-prices');
});

test('model without a price', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(services => seedProvider(services, { server: fakeServers.providerServer }));
  await openProviders(page);
  await page.getByRole('button', { name: 'Demo provider' }).click();
  await page.getByRole('button', { name: 'Demo Embedding Large' }).click();
  await page.getByRole('button', { name: 'Delete model' }).scrollIntoViewIfNeeded();
  await capture('model-no-price');
});

test('model picker', async ({
  page,
  openApp,
  fakeServers: { providerServer: server },
  capture,
}) => {
  await openApp(async services => {
    const { chatModel } = await seedProvider(services, {
      server,
      presetId: 'gemini',
      name: 'Gemini',
    });
    await seedProvider(services, { server, presetId: 'ollama', name: 'Studio desktop' });
    await seedChat(services, { modelId: chatModel.id });
  });
  await page.getByRole('button', { name: 'Test chat' }).click();
  await page.getByRole('button', { name: 'Demo Chat' }).click();
  await capture('model-picker-no-favourites');
  await page.getByRole('button', { name: 'Add Demo Chat to favourites' }).first().click();
  await capture('model-picker');
  await page.getByRole('searchbox').fill('mistral');
  await capture('model-picker-no-match');
});
