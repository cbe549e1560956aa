import type { Page } from '@playwright/test';

import { addSampleData } from '../../dev/sampleData/images';
import { addSampleProvider } from '../../dev/sampleData/providers';
import { deleteModel } from '../../src/providers';
import { openTab, pressButton } from '../chromium/pageActions';
import { seedChat } from '../support/seedChat';
import { expect, test } from './fixtures';

async function sendPrompt(page: Page, countLabel: string) {
  await pressButton(page, /^Number of images/);
  await page.getByRole('radio', { name: countLabel }).click();
  await page.getByLabel('Describe an image').fill('Mountain ridges at dusk, layered paper-cut');
  await pressButton(page, 'Send');
}

test('no image model', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(async services => {
    const { imageModel } = await addSampleProvider(services, fakeServers.providerServer);
    await deleteModel(services.database, imageModel.id);
  });
  await openTab(page, 'Images');
  await expect(page.getByText('No image model yet')).toBeVisible();
  await capture('no-model');
});

test('generation', async ({ page, openApp, fakeServers: { providerServer }, preview, capture }) => {
  await openApp(services => addSampleProvider(services, providerServer));
  await openTab(page, 'Images');
  await expect(page.getByText('Picture anything')).toBeVisible();
  await capture('empty');

  await pressButton(page, /^Size/);
  await capture('size-sheet');
  await page.getByRole('radio', { name: 'Landscape' }).click();

  const releaseRequest = providerServer.holdRequest('image');
  await sendPrompt(page, '3 images');
  await expect(page.getByText('2 of 3 ready')).toBeVisible();
  await capture('generating');

  providerServer.queueError({ status: 429 });
  releaseRequest();
  await expect(page.getByText('Rate limited, retry later')).toBeVisible();
  await capture('partial-failure');

  providerServer.settings.imageOrigin = 'https://images.example';
  preview.mapOrigin('https://images.example', providerServer.origin);
  await pressButton(page, 'Retry');
  await expect(page.getByText('Download from images.example?')).toBeVisible();
  await capture('origin-approval');

  await pressButton(page, 'Stop');
  await expect(page.getByText('Stopped', { exact: true })).toBeVisible();
  await capture('stopped');
});

test('one image, first offline', async ({
  page,
  openApp,
  fakeServers,
  updateDeviceState,
  capture,
}) => {
  await openApp(services => addSampleProvider(services, fakeServers.providerServer));
  await openTab(page, 'Images');
  await updateDeviceState({ isOffline: true });
  await sendPrompt(page, '1 image');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await capture('offline');

  await updateDeviceState({ isOffline: false });
  await pressButton(page, 'Retry');
  await expect(page.getByRole('button', { name: 'Save to Photos' })).toBeVisible();
  await capture('one-result');
});

test('results, history and viewer', async ({
  page,
  openApp,
  fakeServers,
  capture,
  updateDeviceState,
}) => {
  await openApp(async services =>
    addSampleData(services, await addSampleProvider(services, fakeServers.providerServer))
  );
  await openTab(page, 'Images');
  await page.getByRole('checkbox', { name: 'Select image 1' }).click();
  await capture('results');

  await page.getByText('Earlier images').click();
  await expect(page.getByRole('button', { name: /^Hills/ })).toHaveCount(3);
  await capture('history');

  await pressButton(page, /^A wide valley/);
  await expect(page.getByRole('button', { name: 'Delete image' })).toBeVisible();
  await capture('viewer');

  await pressButton(page, /^A wide valley/);
  await capture('prompt-sheet');
  await pressButton(page, 'Close');

  await updateDeviceState({ isPermissionDenied: true });
  await pressButton(page, 'Save to Photos');
  await expect(page.getByText('Photo access is off')).toBeVisible();
  await capture('photos-denied');

  await updateDeviceState({ isPermissionDenied: false });
  await pressButton(page, 'Save to Photos');
  await expect(page.getByText('Saved to Photos')).toBeVisible();
  await capture('saved');
});

test('image mode of a chat', async ({
  page,
  openApp,
  fakeServers: { providerServer },
  capture,
}) => {
  await openApp(async services => {
    const { chatModel } = await addSampleProvider(services, providerServer);
    await seedChat(services, { modelId: chatModel.id, title: 'Poster ideas' });
  });
  await page.getByText('Poster ideas').click();
  await page.getByRole('checkbox', { name: 'Image' }).click();
  await expect(page.getByText('Picture anything')).toBeVisible();
  await capture('chat-empty');

  providerServer.queueError({ status: 429 });
  await sendPrompt(page, '3 images');
  await expect(page.getByText('Rate limited, retry later').last()).toBeVisible();
  await capture('chat-partial-failure');
});
