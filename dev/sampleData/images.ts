import { createId } from '../../src/core';
import { imageSizes } from '../../src/images';
import type { Services } from '../../src/services';
import { seedImage } from '../../test/support/seedImages';
import { drawLandscape } from '../fakeProvider/drawLandscape';
import type { SampleDataContext } from '../loadSampleData';

const HOUR_MS = 3_600_000;

const sampleBatches = [
  { prompt: 'Mountain ridges at dusk, layered paper-cut', shape: 'square', count: 4, ageHours: 1 },
  {
    prompt:
      'A wide valley at sunrise, for the cover of a walking guide, in flat colours with room for a title',
    shape: 'landscape',
    count: 2,
    ageHours: 26,
  },
  { prompt: '云雾缭绕的群山，手机壁纸', shape: 'portrait', count: 2, ageHours: 75 },
  {
    prompt: 'Hills under a low sun, retro travel poster',
    shape: 'square',
    count: 3,
    ageHours: 300,
  },
] as const;

export async function addSampleData(
  services: Services,
  { imageModel }: Pick<SampleDataContext, 'imageModel'>
) {
  let seed = 0;
  for (const { prompt, shape, count, ageHours } of sampleBatches) {
    const { width, height } = imageSizes[shape];
    const createdAt = Date.now() - ageHours * HOUR_MS;
    const fields = { batchId: createId(), modelId: imageModel.id, prompt, createdAt };
    for (let index = 0; index < count; index++) {
      await seedImage(services, fields, drawLandscape(width, height, seed++));
    }
  }
}
