import { createTestServices } from '../../test/support/createTestServices';
import { seedImage } from '../../test/support/seedImages';
import { FIRST_HISTORY_CURSOR, getHistoryPage, getImageOverview } from './imageHistory';

test('pages neither repeat nor skip images with the same createdAt', async () => {
  const services = await createTestServices();
  for (let index = 0; index < 70; index++) await seedImage(services, { createdAt: 1 });

  const firstPage = await getHistoryPage(services.database, FIRST_HISTORY_CURSOR);
  const secondPage = await getHistoryPage(services.database, firstPage.nextCursor);

  expect(secondPage.images).toHaveLength(10);
  expect(new Set([...firstPage.images, ...secondPage.images].map(({ id }) => id)).size).toBe(70);
});

test('the overview separates the newest batch from earlier images', async () => {
  const services = await createTestServices();
  await seedImage(services, { batchId: 'first', createdAt: 1 });
  const { path } = await seedImage(services, { batchId: 'first', createdAt: 2 });
  await seedImage(services, { batchId: 'second', createdAt: 3 });

  expect(await getImageOverview(services.database, null)).toMatchObject({
    batchImages: [{ batchId: 'second' }],
    earlierImages: { imageCount: 2, promptCount: 1, newestPath: path },
  });
});

test('the overview of an empty history has no images', async () => {
  const { database } = await createTestServices();

  expect(await getImageOverview(database, null)).toEqual({ batchImages: [], earlierImages: null });
});
