import type { KnowledgeBase, Model, RetrievalAvailability, RetrievalStatus } from '../core';
import type { SqlExecutor } from '../database';
import { findModel, findProvider } from '../providers';
import { findIndexMismatch, type IndexMismatch } from './indexFingerprint';
import { getKnowledgeBase } from './knowledgeSettings';
import { IS_UNFINISHED } from './tables';

type RebuildReason = IndexMismatch | 'rebuild_interrupted';

export interface KnowledgeOverview {
  knowledgeBase: KnowledgeBase;
  /** `null` in keyword mode, and when no model is chosen. */
  embedModel: Model | null;
  status: RetrievalStatus;
  rebuildReason: RebuildReason | null;
  chunkCount: number;
}

interface DocumentCounts {
  readyCount: number;
  extractedCount: number;
  unfinishedCount: number;
  awaitingRebuildCount: number;
  chunkCount: number;
}

export async function getRetrievalStatus(
  executor: SqlExecutor,
  folderId: string | null
): Promise<RetrievalStatus> {
  if (folderId === null) {
    return { availability: 'empty', documentCount: 0, isIndexing: false, embeddingProvider: null };
  }
  return (await getKnowledgeOverview(executor, folderId)).status;
}

export async function getKnowledgeOverview(
  executor: SqlExecutor,
  folderId: string
): Promise<KnowledgeOverview> {
  const knowledgeBase = await getKnowledgeBase(executor, folderId);
  const { searchMode, embedModelId } = knowledgeBase;
  const embedModel =
    searchMode !== 'keyword' && embedModelId ? await findModel(executor, embedModelId) : null;
  const counts = await countDocuments(executor, folderId);
  const rebuildReason = findRebuildReason(knowledgeBase, counts);
  return {
    knowledgeBase,
    embedModel,
    rebuildReason,
    chunkCount: counts.chunkCount,
    status: {
      availability: getAvailability(knowledgeBase, counts, rebuildReason),
      documentCount: rebuildReason
        ? counts.extractedCount
        : counts.readyCount + counts.awaitingRebuildCount,
      isIndexing: counts.unfinishedCount > 0,
      embeddingProvider: embedModel && (await findProvider(executor, embedModel.providerId)),
    },
  };
}

async function countDocuments(executor: SqlExecutor, folderId: string): Promise<DocumentCounts> {
  const counts = await executor.selectFirst<DocumentCounts>(
    `SELECT count(*) FILTER (WHERE state = 'ready') AS readyCount,
            count(sectionCount) AS extractedCount,
            count(*) FILTER (WHERE ${IS_UNFINISHED}) AS unfinishedCount,
            count(*) FILTER (WHERE awaitsRebuild) AS awaitingRebuildCount,
            total(chunkCount) AS chunkCount
     FROM documents WHERE folderId = ?`,
    [folderId]
  );
  return counts!;
}

function findRebuildReason(
  knowledgeBase: KnowledgeBase,
  { awaitingRebuildCount, unfinishedCount }: DocumentCounts
): RebuildReason | null {
  const isInterrupted = awaitingRebuildCount > 0 && unfinishedCount === 0;
  return findIndexMismatch(knowledgeBase) ?? (isInterrupted ? 'rebuild_interrupted' : null);
}

function getAvailability(
  { enabled }: KnowledgeBase,
  { awaitingRebuildCount, readyCount }: DocumentCounts,
  rebuildReason: RebuildReason | null
): RetrievalAvailability {
  if (!enabled) return 'off';
  if (rebuildReason) return 'needs_rebuild';
  if (awaitingRebuildCount > 0) return 'rebuilding';
  return readyCount > 0 ? 'available' : 'empty';
}
