import { AppError, type ImageBatchRequest, type ImageShape, type Model } from '../core';
import type { SqlExecutor } from '../database';
import { findModel, type ImageRequest } from '../providers';

export const MAX_IMAGE_COUNT = 4;

export const imageSizes: Record<ImageShape, ImageRequest['size']> = {
  square: { width: 1024, height: 1024 },
  landscape: { width: 1536, height: 1024 },
  portrait: { width: 1024, height: 1536 },
};

export function countMissingImages({ count }: ImageBatchRequest, savedCount: number): number {
  return Math.max(Math.min(count, MAX_IMAGE_COUNT) - savedCount, 0);
}

/** Prefers `preferredModelId`, then the model of the newest image, then a favourite. */
export async function findImageModel(
  executor: SqlExecutor,
  preferredModelId: string | null
): Promise<Model | null> {
  const row = await executor.selectFirst<{ id: string }>(
    `SELECT models.id FROM models, json_each(caps) AS capability
     WHERE capability.value = 'image'
     ORDER BY
       models.id IS ? DESC,
       models.id IS (SELECT modelId FROM generatedImages ORDER BY createdAt DESC LIMIT 1) DESC,
       isFavorite DESC,
       displayName
     LIMIT 1`,
    [preferredModelId]
  );
  return row && findModel(executor, row.id);
}

/** Rejects with `model_missing`. */
export async function getRequestedModel(
  executor: SqlExecutor,
  { modelId }: ImageBatchRequest
): Promise<Model> {
  const model = await findModel(executor, modelId);
  if (!model) throw new AppError('model_missing', `no model has the id ${modelId}`);
  return model;
}
