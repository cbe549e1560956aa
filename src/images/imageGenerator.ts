import {
  createEmitter,
  createId,
  toErrorInfo,
  type ErrorInfo,
  type ImageBatchRequest,
} from '../core';
import { generateBatch, type ImageDependencies } from './generateBatch';
import { listBatchImages } from './imageTable';

/** Holds the images of the Images tab. Those of a chat are in the chat's directory. */
export const IMAGE_DIRECTORY = 'images';

/** A batch of the Images tab that is running, has failed or was stopped. */
export interface ActiveBatch {
  id: string;
  request: ImageBatchRequest;
  /** `null` while the batch runs. Stop gives `cancelled`. */
  error: ErrorInfo | null;
}

/** Runs one batch of the Images tab at a time. Subscribers get `null` when it has succeeded. */
export function createImageGenerator(dependencies: ImageDependencies) {
  const { emit, subscribe } = createEmitter<ActiveBatch | null>();
  let runningTask: { abortController: AbortController; completion: Promise<void> } | null = null;

  async function runBatch(batchId: string, request: ImageBatchRequest, signal: AbortSignal) {
    emit({ id: batchId, request, error: null });
    try {
      const savedImages = await listBatchImages(dependencies.database, batchId);
      await generateBatch(dependencies, {
        batchId,
        request,
        savedCount: savedImages.length,
        chatId: null,
        outputDirectory: IMAGE_DIRECTORY,
        signal,
      });
      emit(null);
    } catch (error) {
      emit({ id: batchId, request, error: toErrorInfo(error) });
    } finally {
      runningTask = null;
    }
  }

  /**
   * Pass the `batchId` of a failed batch to request only its missing images. Never rejects, and
   * starts nothing while a batch is running.
   */
  function startBatch(request: ImageBatchRequest, batchId = createId()): Promise<void> {
    const abortController = new AbortController();
    runningTask ??= {
      abortController,
      completion: runBatch(batchId, request, abortController.signal),
    };
    return runningTask.completion;
  }

  /** Resolves once the running batch, if there is one, has made its last write. */
  async function stopAll(): Promise<void> {
    runningTask?.abortController.abort();
    await runningTask?.completion;
  }

  return { startBatch, stopAll, subscribe };
}
