import type { GeneratedImage } from '../core';
import {
  createPlaceholders,
  defineTable,
  type FileTransaction,
  type SqlExecutor,
} from '../database';

export const imageTable = defineTable<GeneratedImage>({
  name: 'generatedImages',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    batchId: 'plain',
    chatId: 'plain',
    modelId: 'plain',
    modelName: 'plain',
    prompt: 'plain',
    path: 'plain',
    width: 'plain',
    height: 'plain',
    createdAt: 'plain',
  },
});

export function listBatchImages(
  executor: SqlExecutor,
  batchId: string | null
): Promise<GeneratedImage[]> {
  return imageTable.select(executor, 'WHERE batchId = ? ORDER BY rowid', [batchId]);
}

/** Returns `null` for a file that was not generated, such as an attached photo. */
export async function findImageByPath(
  executor: SqlExecutor,
  path: string
): Promise<GeneratedImage | null> {
  const [image] = await imageTable.select(executor, 'WHERE path = ?', [path]);
  return image ?? null;
}

/** Deletes the files at `paths`, and the rows of those that were generated. */
export async function deleteImageFiles(
  transaction: FileTransaction,
  paths: readonly string[]
): Promise<void> {
  await transaction.execute(
    `DELETE FROM generatedImages WHERE path IN (${createPlaceholders(paths)})`,
    paths
  );
  await transaction.deleteAfterCommit(paths);
}
