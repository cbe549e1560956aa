import type { Locator, Page } from '@playwright/test';

/** A string must equal the button's whole accessible name. */
export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** Presses the first button that `getButton` matches. */
export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return getButton(page, name).first().click();
}

/** Presses the first button whose accessible name contains `text`, such as a row with a caption. */
export function pressButtonContaining(page: Page, text: string): Promise<void> {
  return page.getByRole('button', { name: text }).first().click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}
