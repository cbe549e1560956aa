import { readFile } from 'node:fs/promises';

import { readCardFile } from '../../src/characters/card/readCardFile';
import { openTab } from '../chromium/pageActions';
import { createCardPng, createVersion2Card } from '../fixtures/cards';
import { seedProvider } from '../support/seedProvider';
import { expect, test } from './fixtures';

test('an imported card is edited through its macro preview and exported as a PNG', async ({
  page,
  openApp,
  fakeServers,
  pickFiles,
}) => {
  await openApp(services => seedProvider(services, { server: fakeServers.providerServer }));
  await openTab(page, 'Characters');
  const contents = createCardPng(createVersion2Card({ scenario: 'A storm strands {{user}}.' }));
  await pickFiles(page.getByRole('button', { name: 'Import card' }), [
    { name: 'maren.png', contents },
  ]);
  await page.getByRole('button', { name: 'Open', exact: true }).click();

  await page.getByText('{{user}}', { exact: true }).click();
  await page.keyboard.press('ControlOrMeta+A');
  await page.keyboard.type('Fog hides {{user}}.');
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export as PNG' }).click();

  const exportedPng = await readFile(await (await downloadEvent).path());
  expect(readCardFile(exportedPng).fields.scenario).toBe('Fog hides {{user}}.');
});
