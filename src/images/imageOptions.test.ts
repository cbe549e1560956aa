import { createTestServices } from '../../test/support/createTestServices';
import { seedImage } from '../../test/support/seedImages';
import { seedProvider } from '../../test/support/seedProvider';
import { updateModel } from '../providers';
import { findImageModel } from './imageOptions';

/** Two models generate images, and "Demo Reasoner" made the newest image. */
async function setUpModels() {
  const services = await createTestServices();
  const models = await seedProvider(services);
  await updateModel(services.database, models.reasoningModel.id, { caps: ['image'] });
  await seedImage(services, { modelId: models.reasoningModel.id });
  return { ...models, database: services.database };
}

test('returns the preferred model', async () => {
  const { database, imageModel } = await setUpModels();

  expect(await findImageModel(database, imageModel.id)).toMatchObject({
    displayName: 'Demo Image',
  });
});

test('returns the model of the newest image when the preferred model generates no images', async () => {
  const { database, chatModel } = await setUpModels();

  expect(await findImageModel(database, chatModel.id)).toMatchObject({
    displayName: 'Demo Reasoner',
  });
});
