import { test as baseTest, expect, type ConsoleMessage, type Locator } from '@playwright/test';

import type { DeviceState } from '../../dev/browser/deviceState';
import { endpoints } from '../../dev/endpoints';
import { startFakeServers, type FakeServers } from '../../dev/fakeServers';
import type { ScriptedFile } from '../../dev/node/scriptedDevice';
import type { Seed } from '../../dev/node/seedInstall';
import { startTestPreview, type TestPreview } from '../chromium/startTestPreview';

export { expect };

/** What libraries log only because they run in a browser. */
const libraryWarnings = ['Animated: `useNativeDriver` is not supported'];

export interface AppOptions {
  hasSystemBars: boolean;
}

interface AppFixtures extends AppOptions {
  fakeServers: FakeServers;
  preview: TestPreview;
  /** Runs `seed` on the fresh install, opens the app in `page`, and returns the result of `seed`. */
  openApp: <Seeded = undefined>(seed?: Seed<Seeded>) => Promise<Seeded>;
  updateDeviceState: (values: Partial<DeviceState>) => Promise<void>;
  /** Presses `button`, which opens a picker, and chooses `files` in it. */
  pickFiles: (button: Locator, files: ScriptedFile[]) => Promise<void>;
}

export const test = baseTest.extend<AppFixtures>({
  hasSystemBars: [false, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  fakeServers: async ({}, provide) => {
    const fakeServers = await startFakeServers();
    await provide(fakeServers);
    await fakeServers.close();
  },

  preview: async ({ fakeServers }, provide) => {
    const preview = await startTestPreview(process.env.PREVIEW_BUNDLE_DIRECTORY, fakeServers);
    await provide(preview);
    await preview.close();
  },

  openApp: async ({ page, preview, hasSystemBars }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      if (isAppError(message) || isAppWarning(message)) errors.push(message.text());
    });

    await provide(async <Seeded>(seed?: Seed<Seeded>) => {
      const seeded = seed && (await preview.seedData(seed));
      await preview.openInPage(page, { hasSystemBars });
      return seeded as Seeded;
    });

    expect(errors, 'console errors, console warnings and page errors').toEqual([]);
  },

  updateDeviceState: async ({ page }, provide) => {
    await provide(async values => {
      await page.waitForFunction(() => 'updateDeviceState' in window);
      await page.evaluate(values => window.updateDeviceState(values), values);
    });
  },

  pickFiles: async ({ page }, provide) => {
    await provide(async (button, files) => {
      const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button.click()]);
      await chooser.setFiles(
        files.map(({ name, contents }) => ({
          name,
          mimeType: 'application/octet-stream',
          buffer: Buffer.from(contents),
        }))
      );
    });
  },
});

/** Chromium also logs an error for each failed request, which the app itself handles. */
function isAppError(message: ConsoleMessage): boolean {
  return message.type() === 'error' && !message.location().url.endsWith(endpoints.httpProxy);
}

function isAppWarning(message: ConsoleMessage): boolean {
  return (
    message.type() === 'warning' && !libraryWarnings.some(text => message.text().includes(text))
  );
}
