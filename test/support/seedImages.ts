import { createId, type GeneratedImage, type ImageBatchRequest, type Model } from '../../src/core';
import type { FileStorage } from '../../src/database';
import { saveImageBytes } from '../../src/imageFiles';
import { IMAGE_DIRECTORY, imageTable } from '../../src/images';
import { createPng } from '../fixtures/imageFiles';

export function createImageRequest(
  model: Model,
  fields: Partial<ImageBatchRequest> = {}
): ImageBatchRequest {
  return { prompt: 'A lighthouse', modelId: model.id, shape: 'square', count: 1, ...fields };
}

/** Stores an image of the Images tab. It sends no request. */
export async function seedImage(
  { database, fileSystem }: FileStorage,
  fields: Partial<GeneratedImage> = {},
  bytes = createPng()
): Promise<GeneratedImage> {
  const { path, width, height } = await saveImageBytes(fileSystem, bytes, IMAGE_DIRECTORY);
  const image: GeneratedImage = {
    id: createId(),
    batchId: createId(),
    chatId: null,
    modelId: createId(),
    modelName: 'Demo Image',
    prompt: 'A lighthouse',
    path,
    width,
    height,
    createdAt: Date.now(),
    ...fields,
  };
  await imageTable.insert(database, image);
  return image;
}

/** Stores one image each for "Prompt 1", the oldest, to "Prompt `imageCount`". */
export async function seedImageHistory(
  storage: FileStorage,
  imageCount: number,
  bytes?: Uint8Array
): Promise<void> {
  for (let number = 1; number <= imageCount; number++) {
    await seedImage(storage, { prompt: `Prompt ${number}`, createdAt: number }, bytes);
  }
}
