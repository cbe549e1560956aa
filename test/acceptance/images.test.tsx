import { screen, waitFor } from '@testing-library/react-native';

import { imageTable } from '../../src/images';
import { deleteModel } from '../../src/providers';
import type { Services } from '../../src/services';
import { renderApp } from '../renderApp';
import { openTestChat, renderChat } from '../support/renderChat';
import { seedImage, seedImageHistory } from '../support/seedImages';
import { seedProvider, type SeededProvider } from '../support/seedProvider';
import { fillField, openTab, pressButton, type User } from '../support/userActions';

async function renderImagesTab(
  seedData?: (services: Services, seeded: SeededProvider) => Promise<void>
) {
  const app = await renderApp({
    async seed(services) {
      const seeded = await seedProvider(services);
      await seedData?.(services, seeded);
      return seeded;
    },
  });
  await openTab(app.user, 'Images');
  return { ...app, ...app.seeded };
}

async function seedBatchOfTwo(services: Services) {
  await seedImage(services, { batchId: 'batch' });
  await seedImage(services, { batchId: 'batch' });
}

async function sendPromptForTwoImages(user: User) {
  await pressButton(user, 'Number of images: 1 image');
  await user.press(await screen.findByRole('radio', { name: '2 images' }));
  await fillField(user, 'Describe an image', 'A lighthouse');
  await pressButton(user, 'Send');
}

async function turnOnImageMode(user: User) {
  await user.press(await screen.findByRole('checkbox', { name: 'Image' }));
}

test('acceptance check 9: two generated images appear in the grid and are saved as rows', async () => {
  const { user, services } = await renderImagesTab();

  await sendPromptForTwoImages(user);

  await screen.findByText(/Demo Image · 1024 × 1024/);
  await waitFor(() => expect(screen.getAllByLabelText(/^Image \d$/)).toHaveLength(2));
  expect(await imageTable.select(services.database)).toHaveLength(2);
});

test('without an image model, the tab explains how to add one', async () => {
  await renderImagesTab(({ database }, { imageModel }) => deleteModel(database, imageModel.id));

  expect(await screen.findByText('No image model yet')).toBeOnTheScreen();
});

test('Retry completes a batch that partly failed', async () => {
  const { user, server } = await renderImagesTab();
  server.queueError({ status: 429 });
  await sendPromptForTwoImages(user);
  await screen.findByText(/1 of 2 images arrived/);

  await pressButton(user, 'Retry');

  expect(await screen.findByLabelText('Image 2')).toBeOnTheScreen();
});

test('Save to Photos saves only the selected image', async () => {
  const { user, platform } = await renderImagesTab(seedBatchOfTwo);
  await user.press(await screen.findByLabelText('Select image 2'));

  await pressButton(user, 'Save to Photos');

  await screen.findByText('Saved to Photos');
  expect(platform.device.savedImages).toHaveLength(1);
});

test('a denied Photos permission shows a notice with a link to Settings', async () => {
  const { user, platform } = await renderImagesTab(seedBatchOfTwo);
  platform.device.isPermissionDenied = true;

  await pressButton(user, 'Save to Photos');

  expect(await screen.findByText('Allow it in Settings to save images.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('Share offers every image while none is selected', async () => {
  const { user, platform } = await renderImagesTab(seedBatchOfTwo);

  await pressButton(user, 'Share');

  await waitFor(() =>
    expect(platform.device.sharedFiles).toMatchObject([
      { mimeType: 'image/png' },
      { mimeType: 'image/png' },
    ])
  );
});

test('Reuse prompt puts the prompt of an earlier image in the composer', async () => {
  const { user } = await renderImagesTab(services => seedImageHistory(services, 2));
  await user.press(await screen.findByText('Earlier images'));
  await pressButton(user, 'Prompt 1');

  await pressButton(user, 'Reuse prompt');

  expect(await screen.findByLabelText('Describe an image')).toHaveDisplayValue('Prompt 1');
});

test('an image that is deleted in the viewer leaves its reply', async () => {
  const { user } = await renderChat();
  await turnOnImageMode(user);
  await sendPromptForTwoImages(user);
  await user.press(await screen.findByLabelText('Image 2'));

  await pressButton(user, 'Delete image');
  await pressButton(user, 'Delete');
  await waitFor(() => expect(screen.queryByText('2 of 2')).toBeNull());
  await pressButton(user, 'Back');

  expect(await screen.findAllByLabelText(/^Image \d$/)).toHaveLength(1);
});

test('Retry completes an image reply that a kill interrupted', async () => {
  const { user, server, relaunch } = await renderChat();
  server.holdRequest('image');
  await turnOnImageMode(user);
  await sendPromptForTwoImages(user);
  await screen.findByLabelText('Image 1');
  const relaunched = await relaunch();
  await openTestChat(relaunched.user);

  await pressButton(relaunched.user, 'Retry');

  expect(await screen.findByLabelText('Image 2')).toBeOnTheScreen();
});

test('an attached photo opens in the viewer', async () => {
  const { user } = await renderChat({ messages: [{ images: ['first.png', 'second.png'] }] });

  await pressButton(user, 'Photo 2');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});
