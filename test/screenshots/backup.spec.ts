import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { loadSampleData } from '../../dev/loadSampleData';
import { getButton, openTab } from '../chromium/pageActions';
import { PASSPHRASE } from '../support/backups';
import { seedChat } from '../support/seedChat';
import { expect, test } from './fixtures';

async function openExportSheet(page: Page) {
  await openTab(page, 'Settings');
  await getButton(page, /^Export backup/).click();
  await expect(page.getByText('Include keys')).toBeVisible();
}

test('export', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(services => loadSampleData(services, fakeServers));
  await openExportSheet(page);
  await capture('export');

  await page.getByRole('switch', { name: 'Include keys' }).click();
  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await getButton(page, 'Export encrypted backup').click();
  await capture('export-mismatch');

  await page.getByLabel('Repeat passphrase', { exact: true }).fill(PASSPHRASE);
  await capture('export-with-keys');
});

test('progress', async ({ page, openApp, capture }) => {
  await openApp(services => seedChat(services, { modelId: 'model', messages: ['Hello'] }));
  await openExportSheet(page);
  // The preview's share sheet fetches the archive, so the export waits for this request.
  await page.route(/backup\.zip/, () => {});
  await getButton(page, 'Export backup').click();
  await expect(page.getByText('Creating the file')).toBeVisible();
  await capture('exporting');
});

test('erase and restore', async ({ page, openApp, fakeServers, capture, pickFiles }) => {
  await openApp(services => loadSampleData(services, fakeServers));
  await openExportSheet(page);
  await page.getByLabel('Passphrase (optional)', { exact: true }).fill(PASSPHRASE);
  await page.getByLabel('Repeat passphrase', { exact: true }).fill(PASSPHRASE);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Export encrypted backup').click(),
  ]);
  const backup = {
    name: download.suggestedFilename(),
    contents: await readFile(await download.path()),
  };

  await getButton(page, 'Erase all data').click();
  await capture('erase');
  await getButton(page, 'Erase').click();

  await pickFiles(getButton(page, 'Restore from a backup'), [
    { name: 'notes.zip', contents: 'Notes' },
  ]);
  await expect(page.getByText('Not a Keyfold backup')).toBeVisible();
  await capture('import-invalid');

  await pickFiles(getButton(page, 'Choose a file'), [backup]);
  await page.getByLabel('Passphrase', { exact: true }).fill('not the passphrase');
  await getButton(page, 'Unlock').click();
  await expect(page.getByText('Wrong passphrase')).toBeVisible();
  await capture('import-wrong-passphrase');

  await page.getByLabel('Passphrase', { exact: true }).fill(PASSPHRASE);
  await getButton(page, 'Unlock').click();
  await expect(getButton(page, 'Import')).toBeVisible();
  await capture('import-summary');

  await getButton(page, 'Import').click();
  await expect(page.getByText('Backup imported')).toBeVisible();
  await capture('import-result');
});
