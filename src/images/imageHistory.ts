import type { GeneratedImage } from '../core';
import type { SqlExecutor } from '../database';
import { imageTable, listBatchImages } from './imageTable';

const PAGE_SIZE = 60;

/** Counting stops here, so that its cost does not grow with the history. */
export const MAX_COUNTED_IMAGES = 1000;

export type HistoryCursor = Pick<GeneratedImage, 'createdAt' | 'id'>;

export interface HistoryPage {
  images: GeneratedImage[];
  nextCursor: HistoryCursor | null;
}

export interface HistorySummary {
  imageCount: number;
  promptCount: number;
  newestPath: string;
}

interface ImageOverview {
  batchImages: GeneratedImage[];
  /** Describes all other images, including those of chats. `null` when there are none. */
  earlierImages: HistorySummary | null;
}

export const FIRST_HISTORY_CURSOR: HistoryCursor = { createdAt: Number.MAX_SAFE_INTEGER, id: '' };

/** Returns the images that are older than `cursor`, newest first. */
export async function getHistoryPage(
  executor: SqlExecutor,
  cursor: HistoryCursor
): Promise<HistoryPage> {
  const images = await imageTable.select(
    executor,
    `WHERE (createdAt, id) < (?, ?) ORDER BY createdAt DESC, id DESC LIMIT ${PAGE_SIZE}`,
    [cursor.createdAt, cursor.id]
  );
  const lastImage = images[PAGE_SIZE - 1];
  return {
    images,
    nextCursor: lastImage ? { createdAt: lastImage.createdAt, id: lastImage.id } : null,
  };
}

/** Without `activeBatchId`, the batch is the newest one of the Images tab. */
export async function getImageOverview(
  executor: SqlExecutor,
  activeBatchId: string | null
): Promise<ImageOverview> {
  const batchId = activeBatchId ?? (await findNewestBatchId(executor));
  return {
    batchImages: await listBatchImages(executor, batchId),
    earlierImages: await summarizeHistory(executor, batchId),
  };
}

function findNewestBatchId(executor: SqlExecutor): Promise<string | null> {
  return executor.selectValue(
    'SELECT (SELECT batchId FROM generatedImages WHERE chatId IS NULL ORDER BY createdAt DESC LIMIT 1)'
  );
}

function summarizeHistory(executor: SqlExecutor, excludedBatchId: string | null) {
  return executor.selectFirst<HistorySummary>(
    `WITH counted AS (
       SELECT batchId, path, createdAt FROM generatedImages WHERE batchId IS NOT ?
       ORDER BY createdAt DESC LIMIT ${MAX_COUNTED_IMAGES}
     )
     SELECT
       (SELECT count(*) FROM counted) AS imageCount,
       (SELECT count(DISTINCT batchId) FROM counted) AS promptCount,
       path AS newestPath
     FROM counted ORDER BY createdAt DESC LIMIT 1`,
    [excludedBatchId]
  );
}
