import {
  createId,
  TEMPORARY_DIRECTORY,
  throwIfCancelled,
  type GeneratedImage,
  type ImageBatchRequest,
  type Model,
  type NotifyDataChanged,
} from '../core';
import { runFileTransaction, type FileStorage, type SqlExecutor } from '../database';
import { saveBase64Image, saveImageBytes, type StoredImage } from '../imageFiles';
import type { FileSystem } from '../platform';
import { getProvider, type ImageResult, type OpenProvider } from '../providers';
import {
  createImageDownloader,
  type DownloadDependencies,
  type DownloadImage,
} from './imageDownloader';
import { countMissingImages, getRequestedModel, imageSizes } from './imageOptions';
import { imageTable } from './imageTable';

export interface ImageDependencies extends FileStorage, DownloadDependencies {
  openProvider: OpenProvider;
  notifyDataChanged: NotifyDataChanged;
}

interface BatchJob {
  batchId: string;
  request: ImageBatchRequest;
  /** The number of images that earlier attempts saved. Only the rest are requested. */
  savedCount: number;
  chatId: string | null;
  outputDirectory: string;
  signal: AbortSignal;
  /** Shares the transaction that inserts the row of `image`. */
  writeRelatedRows?: (transaction: SqlExecutor, image: GeneratedImage) => Promise<void>;
  onImageSaved?: () => Promise<void>;
}

/**
 * Sends one request per image, in parallel, and saves each image as it arrives. If any request
 * fails, this rejects once all have settled, and the saved images remain.
 */
export async function generateBatch(dependencies: ImageDependencies, job: BatchJob): Promise<void> {
  const { database, fileSystem, openProvider } = dependencies;
  const { batchId, request, signal } = job;
  const model = await getRequestedModel(database, request);
  const { baseUrl: providerUrl } = await getProvider(database, model.providerId);
  const provider = await openProvider(model.providerId);
  const downloadImage = createImageDownloader(dependencies, { batchId, providerUrl, signal });

  async function generateImage() {
    const imageRequest = { model, prompt: request.prompt, size: imageSizes[request.shape] };
    for (const result of await provider.generateImages(imageRequest, { signal })) {
      const temporaryFile = await writeTemporaryFile(fileSystem, result, downloadImage);
      await saveImage(dependencies, job, model, temporaryFile);
    }
  }

  const length = countMissingImages(request, job.savedCount);
  const outcomes = await Promise.allSettled(Array.from({ length }, generateImage));
  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (!failure) return;
  throwIfCancelled(signal);
  throw failure.reason;
}

async function writeTemporaryFile(
  fileSystem: FileSystem,
  result: ImageResult,
  downloadImage: DownloadImage
): Promise<StoredImage> {
  if (result.type === 'base64')
    return saveBase64Image(fileSystem, result.base64, TEMPORARY_DIRECTORY);
  const bytes = result.type === 'url' ? await downloadImage(result.url) : result.bytes;
  return saveImageBytes(fileSystem, bytes, TEMPORARY_DIRECTORY);
}

async function saveImage(
  dependencies: ImageDependencies,
  job: BatchJob,
  model: Model,
  { path: temporaryPath, width, height }: StoredImage
): Promise<void> {
  const path = temporaryPath.replace(TEMPORARY_DIRECTORY, job.outputDirectory);
  const image: GeneratedImage = {
    id: createId(),
    batchId: job.batchId,
    chatId: job.chatId,
    modelId: model.id,
    modelName: model.displayName,
    prompt: job.request.prompt,
    path,
    width,
    height,
    createdAt: Date.now(),
  };
  await runFileTransaction(dependencies, [{ temporaryPath, path }], async transaction => {
    await imageTable.insert(transaction, image);
    await job.writeRelatedRows?.(transaction, image);
  });
  dependencies.notifyDataChanged(['GeneratedImage']);
  await job.onImageSaved?.();
}
