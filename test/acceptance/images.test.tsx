import { screen, waitFor } from '@testing-library/react-native';

import { sendImagePrompt } from '../../src/chat';
import { imageTable } from '../../src/images';
import { deleteModel } from '../../src/providers';
import type { Services } from '../../src/services';
import { renderApp } from '../renderApp';
import { renderChat } from '../support/renderChat';
import { createImageRequest, seedImage, seedImageHistory } from '../support/seedImages';
import { seedProvider, type SeededProvider } from '../support/seedProvider';
import { fillField, openTab, pressButton } from '../support/userActions';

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

test('acceptance check 9: two generated images appear in the grid and are saved as rows', async () => {
  const { user, services } = await renderImagesTab();
  await user.press(await screen.findByLabelText('Number of images: 1 image'));
  await user.press(await screen.findByText('2 images'));
  await fillField(user, 'Describe an image', 'A lighthouse');

  await pressButton(user, 'Send');

  await screen.findByText(/Demo Image · 1024 × 1024/);
  await waitFor(() => expect(screen.getAllByLabelText(/^Image \d$/)).toHaveLength(2));
  expect(await imageTable.select(services.database)).toHaveLength(2);
});

test('without an image model, the tab explains how to add one', async () => {
  await renderImagesTab(({ database }, { imageModel }) => deleteModel(database, imageModel.id));

  expect(await screen.findByText('No image model yet')).toBeOnTheScreen();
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
  const { user, services, chatId, imageModel } = await renderChat();
  void services.chatTurns.runTurn(chatId, turn =>
    sendImagePrompt(turn, createImageRequest(imageModel))
  );
  await user.press(await screen.findByLabelText('Image 1'));

  await user.press(await screen.findByLabelText('Delete image'));
  await user.press(await screen.findByText('Delete'));

  expect(await screen.findByText('These images were deleted.')).toBeOnTheScreen();
});

test('an attached photo opens in the viewer', async () => {
  const { user } = await renderChat({ messages: [{ images: ['first.png', 'second.png'] }] });

  await pressButton(user, 'Photo 2');

  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});
