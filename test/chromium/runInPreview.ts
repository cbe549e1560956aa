import '../../dev/node/installXmlHttpRequest';

import { chromium, type Page } from '@playwright/test';

import { startFakeServers, type FakeServers } from '../../dev/fakeServers';
import type { Services } from '../../src/services';
import { contextOptions, launchOptions } from './browserOptions';
import { buildPreviewBundle } from './buildPreviewBundle';
import { startTestPreview } from './startTestPreview';

let productionBundle: Promise<string> | undefined;

/** For benchmarks: runs `measure` on a production build of the app, with the data of `seed`. */
export async function runInPreview<Result>(
  seed: (services: Services, fakeServers: FakeServers) => Promise<unknown>,
  measure: (page: Page, fakeServers: FakeServers) => Promise<Result>
): Promise<Result> {
  productionBundle ??= buildPreviewBundle('production');
  const bundleDirectory = await productionBundle;
  const browser = await chromium.launch(launchOptions);
  const fakeServers = await startFakeServers();
  const preview = await startTestPreview(bundleDirectory, fakeServers);
  try {
    await preview.seedData(services => seed(services, fakeServers));
    const page = await browser.newPage(contextOptions);
    // tsx wraps named functions in a call to `__name`, also those given to `page.evaluate`.
    await page.addInitScript('window.__name = value => value');
    await preview.openInPage(page, { hasSystemBars: false });
    return await measure(page, fakeServers);
  } finally {
    await browser.close();
    await preview.close();
    await fakeServers.close();
  }
}
