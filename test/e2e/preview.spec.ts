import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';

import { endpoints } from '../../dev/endpoints';
import { PROJECT_DIRECTORY } from '../../scripts/projectPaths';
import { seedProvider } from '../support/seedProvider';
import { test as appTest, expect } from './fixtures';

const FIRST_RUN_TITLE = 'Add a provider to start';

/** The dev server bundles the dependencies first, and serves each source file separately. */
const expectAfterLaunch = expect.configure({ timeout: 90_000 });

const test = appTest.extend<{ devServerUrl: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  devServerUrl: async ({}, provide, testInfo) => {
    const devServer = spawn(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
      cwd: PROJECT_DIRECTORY,
      env: { PORT: '0', DEV_DATA_DIRECTORY: testInfo.outputPath('data') },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    await provide(await readPreviewUrl(devServer.stdout));
    devServer.kill();
  },
});

async function readPreviewUrl(output: Readable): Promise<string> {
  for await (const line of createInterface(output)) {
    const url = /^Keyfold preview: (.+)/.exec(line)?.[1];
    if (url) return url;
  }
  throw new Error('dev/start.ts exited without printing the preview URL');
}

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1280, height: 900 }, isMobile: false });

  test('the panel of `npm run dev` loads and resets sample data', async ({
    devServerUrl,
    page,
  }) => {
    test.slow();
    const phone = page.frameLocator('iframe');
    await page.goto(devServerUrl);
    await expectAfterLaunch(phone.getByText(FIRST_RUN_TITLE)).toBeVisible();

    await page.getByRole('button', { name: 'Load sample data' }).click();
    await expectAfterLaunch(phone.getByRole('tab', { name: 'Chats' })).toBeVisible();

    await page.getByRole('button', { name: 'Reset' }).click();
    await expectAfterLaunch(phone.getByText(FIRST_RUN_TITLE)).toBeVisible();
  });
});

test('a new browser profile is a fresh install', async ({
  page,
  browser,
  openApp,
  fakeServers,
}) => {
  await openApp(services => seedProvider(services, { server: fakeServers.providerServer }));
  const otherProfile = await browser.newPage();

  await otherProfile.goto(page.url());

  await expect(otherProfile.getByText(FIRST_RUN_TITLE)).toBeVisible();
  await otherProfile.close();
});

test('a second tab stops the app in the first', async ({ page, context, openApp }) => {
  await openApp();
  await expect(page.getByText(FIRST_RUN_TITLE)).toBeVisible();
  const secondTab = await context.newPage();

  await secondTab.goto(page.url());

  await expect(page.getByRole('heading', { name: 'Keyfold has stopped' })).toBeVisible();
});

test('the endpoints refuse a request that is not from the page', async ({
  page,
  request,
  openApp,
}) => {
  await openApp();

  const response = await request.get(new URL(endpoints.credentials, page.url()).href);

  expect(response.status()).toBe(403);
});
