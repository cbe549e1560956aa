import { basename, join } from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../scripts/projectPaths';
import { test as appTest, expect } from '../e2e/fixtures';
import { listSmallTargets, scaleText, waitForStableRendering } from './pageScripts';
import { defaultVariant, selectedVariants, type Variant } from './variants';

export { expect };

const MIN_TARGET_SIZE = 44;

interface ScreenshotFixtures {
  /**
   * Checks the current screen's accessibility and touch targets, and saves each selected variant as
   * `screenshots/<spec>/<variant>/<name>.png`, and all side by side as `screenshots/<spec>/<name>.png`.
   */
  capture: (name: string) => Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  async capture({ page, browser, updateDeviceState }, provide, { file }) {
    const outputDirectory = join(PROJECT_DIRECTORY, 'screenshots', basename(file, '.spec.ts'));
    const overviewPage = await browser.newPage({ isMobile: false, deviceScaleFactor: 1 });

    /** Changes the phone's settings under the running app, which keeps its state. */
    async function applyVariant({ colorScheme, viewport, languageTag, fontScale }: Variant) {
      await page.emulateMedia({ colorScheme });
      await page.setViewportSize(viewport);
      await updateDeviceState({ languageTags: [languageTag], fontScale });
      const textObserver = await page.evaluateHandle(scaleText, fontScale);
      await page.evaluate(waitForStableRendering);
      await textObserver.evaluate(observer => observer.disconnect());
    }

    await provide(async name => {
      // The pointer would leave a hover state, which a phone does not have.
      await page.mouse.move(0, 0);
      await page.evaluate(waitForStableRendering);
      const images: Buffer[] = [];
      for (const variant of selectedVariants) {
        await applyVariant(variant);
        const path = join(outputDirectory, variant.name, `${name}.png`);
        images.push(await page.screenshot({ path, animations: 'disabled' }));
        const smallTargets = await page.evaluate(listSmallTargets, MIN_TARGET_SIZE);
        expect.soft(smallTargets, `touch targets of ${name} (${variant.name})`).toEqual([]);
      }
      await applyVariant(defaultVariant);
      await saveOverview(overviewPage, images, join(outputDirectory, `${name}.png`));
      expect.soft(await listSeriousViolations(page), `accessibility of ${name}`).toEqual([]);
    });

    await overviewPage.close();
  },
});

async function saveOverview(page: Page, images: Buffer[], path: string): Promise<void> {
  const imageTags = images.map(
    (image, index) =>
      `<img width="${selectedVariants[index]?.viewport.width}" src="data:image/png;base64,${image.toString('base64')}">`
  );
  const style = 'display: flex; align-items: start; gap: 8px; margin: 0; background: gray';
  await page.setContent(`<body style="${style}">${imageTags.join('')}</body>`);
  await page.screenshot({ path, fullPage: true });
}

async function listSeriousViolations(page: Page): Promise<string[]> {
  // The legacy mode skips a second page that only cross-origin frames need.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    // This rule is about a keyboard in a browser. A phone's screen reader scrolls any scroll view.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html}\n${failureSummary}`)
    );
}
