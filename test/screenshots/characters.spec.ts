import type { FakeServers } from '../../dev/fakeServers';
import { addSampleData } from '../../dev/sampleData/characters';
import { addSampleProvider } from '../../dev/sampleData/providers';
import type { Services } from '../../src/services';
import { getButton, openTab } from '../chromium/pageActions';
import { createVersion3Card } from '../fixtures/cards';
import { createPng } from '../fixtures/imageFiles';
import { expect, test } from './fixtures';
import { blockDatabase } from './pageScripts';

async function seedCharacters(services: Services, { providerServer }: FakeServers) {
  await addSampleProvider(services, providerServer);
  await addSampleData(services);
}

test('import', async ({ page, openApp, fakeServers, capture, pickFiles }) => {
  await openApp(services => addSampleProvider(services, fakeServers.providerServer));
  await openTab(page, 'Characters');
  const plainImage = { name: 'harbour.png', contents: createPng() };
  await pickFiles(getButton(page, 'Import card'), [plainImage]);
  await expect(page.getByText('Not a recognised card')).toBeVisible();
  await capture('empty-not-recognised');

  const longCard = createVersion3Card({
    name: 'Archivist Wilhelmina Featherstonehaugh of the Drowned Library',
    description: '{{char}} catalogues every book that the sea has taken.',
    tags: ['Slow-burning historical mystery', 'Worldbuilding', 'Story', 'Books'],
    character_book: { entries: [{ keys: ['library'], content: 'It floods at high tide.' }] },
  });
  await pickFiles(getButton(page, 'Import card'), [
    { name: 'archivist.json', contents: JSON.stringify(longCard) },
    { name: 'tom.json', contents: JSON.stringify({ name: 'Old Tom', first_mes: 'Evening.' }) },
    plainImage,
  ]);
  await expect(page.getByText('Imported 2 of 3 cards')).toBeVisible();
  await capture('import-report');

  await getButton(page, 'Done').click();
  await capture('list-long-names');

  await page.evaluate(blockDatabase, 'INTO characters');
  await pickFiles(getButton(page, 'Import card'), [
    plainImage,
    { name: 'ada.json', contents: JSON.stringify(createVersion3Card({ name: 'Ada' })) },
  ]);
  await expect(page.getByText('Importing card 2 of 2')).toBeVisible();
  await capture('importing');
});

test('list', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(services => seedCharacters(services, fakeServers));
  await openTab(page, 'Characters');
  await expect(getButton(page, 'Maren Holt')).toBeVisible();
  await capture('list');

  await getButton(page, 'Maren Holt').click({ delay: 700 });
  await expect(getButton(page, 'Duplicate')).toBeVisible();
  await capture('actions');

  await getButton(page, 'Delete character').click();
  await capture('delete');
});

test('chat', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(services => seedCharacters(services, fakeServers));
  await openTab(page, 'Characters');
  await getButton(page, /with Maren Holt$/).click();
  await expect(getButton(page, 'More actions')).toBeVisible();
  await capture('chat');
});

test('editor', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(services => seedCharacters(services, fakeServers));
  await openTab(page, 'Characters');
  await getButton(page, 'Maren Holt').click();
  await expect(getButton(page, 'Start chat')).toBeVisible();
  await capture('editor');

  await getButton(page, 'Delete character').scrollIntoViewIfNeeded();
  await capture('editor-end');

  await getButton(page, /^Alternate greetings/).click();
  await capture('greetings');

  await getButton(page, 'Close').click();
  await getButton(page, /^Example dialogue/).click();
  await capture('example-dialogue');

  await getButton(page, 'Close').click();
  await getButton(page, /^You appear as/).click();
  await capture('persona');

  await getButton(page, 'Close').click();
  await getButton(page, /^Lorebook/).click();
  await capture('lorebook');

  await getButton(page, /^The Petrel/).click();
  await capture('lorebook-entry');
});

test('new character', async ({ page, openApp, fakeServers, capture }) => {
  await openApp(services => addSampleProvider(services, fakeServers.providerServer));
  await openTab(page, 'Characters');
  await getButton(page, 'Create a character').click();
  await getButton(page, 'Save').click();
  await expect(page.getByText('Give this character a name.')).toBeVisible();
  await capture('new-without-name');
});
