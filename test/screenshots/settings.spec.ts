import { addSampleProvider } from '../../dev/sampleData/providers';
import { addSampleData } from '../../dev/sampleData/usage';
import type { RequestLogEntry } from '../../src/core';
import { saveProvider } from '../../src/providers';
import { saveProviderStatus } from '../../src/providers/storage/providerRows';
import type { Services } from '../../src/services';
import { createToolServer, emptyToolServerForm } from '../../src/tools';
import { openTab, pressButtonContaining } from '../chromium/pageActions';
import { seedRequests, seedUsage, subtractDays } from '../support/seedUsage';
import { expect, test } from './fixtures';

const origins = {
  gateway: 'https://llm.example.com',
  runner: 'http://studio.local:11434',
  calendar: 'https://calendar.example.com',
  images: 'https://generated-images.cdn.example.net',
};

function repeatRequest(requestCount: number, entry: Partial<RequestLogEntry>) {
  return Array.from({ length: requestCount }, () => entry);
}

/** Stores hosts and log entries. It sends no request. */
async function seedHosts(services: Services) {
  const addProvider = (name: string, baseUrl: string) =>
    saveProvider(services, { presetId: 'custom' }, { name, baseUrl, apiKey: '', headers: [] });
  await addProvider('Studio desktop', origins.runner);
  const gateway = await addProvider('Work gateway', origins.gateway);
  await saveProviderStatus(services.database, gateway, { code: 'key_rejected', detail: '' });
  await createToolServer(services, {
    ...emptyToolServerForm,
    name: 'Calendar',
    url: `${origins.calendar}/mcp`,
  });
  await services.settings.updateSettings({ approvedImageOrigins: [origins.images] });
  await seedRequests(services.database, [
    ...repeatRequest(9, { createdAt: subtractDays(20) }),
    ...repeatRequest(47, { origin: origins.runner, byteCount: 26_000 }),
    ...repeatRequest(11, { origin: origins.calendar, purpose: 'tool_call' }),
    { origin: origins.runner, status: null },
    { origin: origins.images, purpose: 'image_download', byteCount: 1_400_000 },
    ...repeatRequest(2, { origin: origins.gateway, purpose: 'model_list', status: 401 }),
  ]);
}

test('settings', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(async services => {
    await addSampleData(services, await addSampleProvider(services, fakeServers.providerServer));
    await seedHosts(services);
  });
  await openTab(page, 'Settings');
  await expect(page.getByText('4 hosts')).toBeVisible();
  await capture('home');

  await pressButtonContaining(page, 'Language');
  await capture('language');
  await pressButtonContaining(page, 'Close');

  await page.getByText('No account, no analytics').scrollIntoViewIfNeeded();
  await capture('home-end');
  await pressButtonContaining(page, 'About');
  await capture('about');
  await pressButtonContaining(page, 'Open-source licences');
  await expect(page.getByText('JetBrains Mono')).toBeVisible();
  await capture('licences');
  await page.getByPlaceholder('Search packages').fill('axios');
  await pressButtonContaining(page, 'axios');
  await capture('licence-text');
});

test('network activity', async ({ page, openApp, capture }) => {
  await openApp(seedHosts);
  await openTab(page, 'Settings');
  await pressButtonContaining(page, 'Network activity');
  await expect(page.getByText('4 hosts, all added by you')).toBeVisible();
  await capture('network');

  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByText('1 host isn’t in your settings')).toBeVisible();
  await capture('network-removed-host');
  await page.getByText('Generated images are downloaded').scrollIntoViewIfNeeded();
  await capture('network-end');

  await pressButtonContaining(page, 'See all');
  await expect(page.getByText('All hosts')).toBeVisible();
  await capture('requests');
  await pressButtonContaining(page, 'Back');

  await pressButtonContaining(page, 'Clear');
  await pressButtonContaining(page, 'Clear log');
  await expect(page.getByText('No requests', { exact: true })).toBeVisible();
  await capture('network-empty');
});

test('usage', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(async services => {
    await addSampleData(services, await addSampleProvider(services, fakeServers.providerServer));
    await seedUsage(services.database, [
      { modelName: 'Demo Embedding', tokensIn: 48_000, isEstimated: true },
    ]);
  });
  await openTab(page, 'Settings');
  await pressButtonContaining(page, 'Usage');
  await expect(page.getByText('By day')).toBeVisible();
  await capture('usage-week');

  await page.getByRole('radio', { name: '30 days' }).click();
  await page.getByRole('radio', { name: 'Cost' }).click();
  await capture('usage-month-cost');

  await page.getByRole('radio', { name: '12 months' }).click();
  await expect(page.getByText('By month')).toBeVisible();
  await capture('usage-year');
});

test('no usage and a deleted default model', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(async services => {
    await addSampleProvider(services, fakeServers.providerServer);
    await services.settings.updateSettings({ defaultModelId: 'deleted' });
  });
  await openTab(page, 'Settings');
  await expect(page.getByText('Model missing')).toBeVisible();
  await capture('home-model-missing');

  await pressButtonContaining(page, 'Usage');
  await expect(page.getByText('No usage in this period')).toBeVisible();
  await capture('usage-empty');
});
