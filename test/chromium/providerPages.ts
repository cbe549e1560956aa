import type { Page } from '@playwright/test';

import { openTab } from './pageActions';

export async function openProviders(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Providers' }).click();
}
