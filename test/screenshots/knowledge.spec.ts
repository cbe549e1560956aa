import type { Page } from '@playwright/test';

import type { FakeServers } from '../../dev/fakeServers';
import { addSampleData } from '../../dev/sampleData/knowledge';
import { addSampleProvider } from '../../dev/sampleData/providers';
import type { Services } from '../../src/services';
import { getButton, openTab } from '../chromium/pageActions';
import { openProviders } from '../chromium/providerPages';
import { createPdf } from '../fixtures/pdfFiles';
import { expect, test } from './fixtures';
import { blockDatabase } from './pageScripts';

async function seedFlatMove(services: Services, { providerServer }: FakeServers) {
  const { chatModel } = await addSampleProvider(services, providerServer);
  await addSampleData(services, { providerServer, chatModel });
}

function getLastButton(page: Page, name: string | RegExp) {
  return getButton(page, name).last();
}

test.beforeEach(({ openApp, fakeServers }) =>
  openApp(services => seedFlatMove(services, fakeServers))
);

test('documents', async ({ page, fakeServers: { providerServer }, capture, pickFiles }) => {
  await getLastButton(page, /^Knowledge base:/).click();
  await getLastButton(page, 'Add documents').click();
  await capture('add');

  const releaseFirstBatch = providerServer.holdRequest('embeddings');
  providerServer.holdRequest('embeddings');
  releaseFirstBatch();
  const scan = await createPdf(['']);
  const handbookPages = Array.from({ length: 54 }, (_, index) =>
    index < 2 ? '' : `House rule ${index}`
  );
  await pickFiles(getLastButton(page, /^Choose files/), [
    { name: 'Meter readings.pdf', contents: scan },
    { name: 'Payslip.pdf', contents: await createPdf(['Net pay'], 'sesame') },
    { name: '租房须知.txt', contents: Buffer.from('d1babdf0caaec8d5c4dacdcbbbb9', 'hex') },
    { name: 'Building handbook.pdf', contents: await createPdf(handbookPages) },
    { name: 'Packing list.md', contents: '- Boxes' },
    { name: 'Meter readings copy.pdf', contents: scan },
  ]);
  await expect(page.getByText('Embedding 32 of 52 passages')).toBeVisible();
  await capture('documents');

  const sheets = {
    password: /^Payslip/,
    encoding: /^租房须知/,
    'empty-pages': /^Building handbook/,
    preview: /^Tenancy/,
  };
  for (const [name, rowName] of Object.entries(sheets)) {
    await getLastButton(page, rowName).click();
    await capture(name);
    await getLastButton(page, 'Close').click();
  }
});

test('oversized file and chunking', async ({ page, capture, pickFiles }) => {
  await getLastButton(page, /^Knowledge base:/).click();
  await getLastButton(page, 'Add documents').click();
  await page.evaluate(blockDatabase, 'INTO chunks');
  await pickFiles(getLastButton(page, /^Choose files/), [
    { name: 'Survey.txt', contents: Buffer.alloc(21 * 1024 * 1024, 'a') },
    { name: 'Building handbook.pdf', contents: await createPdf(['Bins', 'Parking']) },
  ]);
  await expect(page.getByText('Over 20 MB')).toBeVisible();
  await expect(page.getByText('Splitting into passages')).toBeVisible();
  await capture('too-large-and-chunking');
});

test('turned off', async ({ page, capture }) => {
  await getLastButton(page, /^Knowledge base:/).click();
  await page.getByRole('switch').click();
  await expect(page.getByText('chats don’t search these documents')).toBeVisible();
  await capture('off');
});

test('no embedding model', async ({ page, capture }) => {
  await openProviders(page);
  await getLastButton(page, /Demo provider/).click();
  await getLastButton(page, 'Delete provider').click();
  await getLastButton(page, 'Delete').click();
  await expect(page.getByRole('heading', { name: 'Providers', exact: true })).toBeVisible();
  await getLastButton(page, 'Back').click();
  await openTab(page, 'Chats');
  await getLastButton(page, /^Knowledge base:/).click();
  await expect(getLastButton(page, 'Use keywords')).toBeVisible();
  await capture('no-embedding-model');
});

test('settings', async ({ page, fakeServers: { providerServer }, capture }) => {
  await getLastButton(page, /^Knowledge base:/).click();
  await page.getByRole('radio', { name: 'Settings' }).click();
  await capture('settings');

  await getLastButton(page, /^Try a search/).scrollIntoViewIfNeeded();
  await capture('settings-retrieval');
  await getLastButton(page, /^Try a search/).click();
  await page.getByPlaceholder('Ask a question').fill('Can I keep pets?');
  await getLastButton(page, 'Search').click();
  await expect(page.getByText('Would be sent')).toBeVisible();
  await capture('trial-search');
  await getLastButton(page, 'Close').click();

  await getLastButton(page, /^Embedding model/).click();
  await page.getByText('Demo Embedding Large').click();
  await page.getByText('Needs rebuild').scrollIntoViewIfNeeded();
  await capture('needs-rebuild');

  providerServer.holdRequest('embeddings');
  await getLastButton(page, 'Rebuild index').click();
  await expect(page.getByText('Rebuilding index')).toBeVisible();
  await capture('rebuilding');

  await getLastButton(page, 'Back').click();
  await getLastButton(page, /Leaving the lease early/).click();
  await page.getByRole('checkbox', { name: 'Rebuilding index' }).click();
  await capture('chip-disabled');
});

test('empty', async ({ page, capture }) => {
  await getLastButton(page, /^Knowledge base:/).click();
  await getLastButton(page, 'More').click();
  await getLastButton(page, 'Delete knowledge base').click();
  await getLastButton(page, 'Delete').click();
  await expect(page.getByText('Ask your own documents')).toBeVisible();
  await capture('empty');

  await getLastButton(page, 'Add documents').click();
  await getLastButton(page, /^Paste text/).click();
  await capture('paste');
});

test('empty chat', async ({ page, capture }) => {
  await getLastButton(page, /^Knowledge base:/).click();
  await getLastButton(page, 'Ask about these documents').click();
  await getLastButton(page, 'Start chat').click();
  await expect(page.getByText('Ask about Flat move')).toBeVisible();
  await capture('empty-chat');
});

test('citations', async ({ page, capture }) => {
  await getLastButton(page, /Leaving the lease early/).click();
  await expect(getLastButton(page, /^Source 1:/)).toBeVisible();
  await capture('cited-reply');

  await getLastButton(page, /^Source 1:/).click();
  await capture('source');

  await getLastButton(page, 'View page').click();
  await expect(page.getByRole('dialog').locator('img')).toBeAttached();
  await capture('pdf-page');
});
