import type { KnowledgeBase } from '../core';

export type IndexMismatch =
  'model_missing' | 'model_changed' | 'vectors_missing' | 'chunking_changed';

const NO_MODEL = 'none';

/** Returns, for example, `1000/15 <model id>`, or `1000/15 none` in keyword mode. */
export function createIndexFingerprint(knowledgeBase: KnowledgeBase): string {
  const modelId = knowledgeBase.searchMode === 'keyword' ? NO_MODEL : knowledgeBase.embedModelId;
  return `${formatChunking(knowledgeBase)} ${modelId}`;
}

export function isEmbedModelMissing({ searchMode, embedModelId }: KnowledgeBase): boolean {
  return searchMode !== 'keyword' && embedModelId === null;
}

/** Returns why the stored chunks do not fit the settings. Keyword mode can use any model's chunks. */
export function findIndexMismatch(knowledgeBase: KnowledgeBase): IndexMismatch | null {
  const { indexFingerprint, searchMode, embedModelId } = knowledgeBase;
  if (indexFingerprint === null) return null;
  const [indexedChunking, indexedModelId] = indexFingerprint.split(' ');
  if (isEmbedModelMissing(knowledgeBase)) return 'model_missing';
  if (searchMode !== 'keyword' && indexedModelId !== embedModelId) {
    return indexedModelId === NO_MODEL ? 'vectors_missing' : 'model_changed';
  }
  return indexedChunking === formatChunking(knowledgeBase) ? null : 'chunking_changed';
}

function formatChunking({ chunkSize, overlapPct }: KnowledgeBase): string {
  return `${chunkSize}/${overlapPct}`;
}
