import type { Page } from '@playwright/test';

import { openTab } from '../chromium/pageActions';
import { seedImageHistory } from '../support/seedImages';
import { seedProvider } from '../support/seedProvider';
import { expect, test } from './fixtures';

const GESTURE_Y = 380;
const GESTURE_STEP_COUNT = 8;

/** Moves one finger per track horizontally, from its first x to its second. */
async function dragTouchPoints(page: Page, tracks: [number, number][]) {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= GESTURE_STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: tracks.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / GESTURE_STEP_COUNT,
        y: GESTURE_Y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

function measureImageWidth(page: Page) {
  return page
    .getByLabel('Prompt 2')
    .filter({ visible: true })
    .first()
    .evaluate(image => image.getBoundingClientRect().width);
}

test.beforeEach(async ({ page, openApp, fakeServers }) => {
  await openApp(async services => {
    await seedProvider(services, { server: fakeServers.providerServer });
    await seedImageHistory(services, 2);
  });
  await openTab(page, 'Images');
  await page.getByText('Earlier images').click();
  await page.getByRole('button', { name: 'Prompt 2' }).click();
  await page.getByRole('button', { name: 'Delete image' }).waitFor();
});

test('a swipe shows the next image', async ({ page }) => {
  await dragTouchPoints(page, [[350, 40]]);

  await expect(page.getByRole('button', { name: /^Prompt 1/ })).toBeVisible();
});

test('a pinch enlarges the image', async ({ page }) => {
  const fittedWidth = await measureImageWidth(page);

  await dragTouchPoints(page, [
    [170, 30],
    [220, 360],
  ]);

  await expect.poll(() => measureImageWidth(page)).toBeGreaterThan(fittedWidth * 2);
});

test('a double tap enlarges the image 2.5 times', async ({ page }) => {
  const fittedWidth = await measureImageWidth(page);

  await page.mouse.dblclick(200, GESTURE_Y);

  await expect.poll(() => measureImageWidth(page)).toBeCloseTo(fittedWidth * 2.5);
});
