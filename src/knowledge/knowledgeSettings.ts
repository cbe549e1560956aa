import { z } from 'zod';

import { searchModes, type KnowledgeBase } from '../core';
import type { SqlExecutor } from '../database';
import { CONTEXT_PLACEHOLDER, DEFAULT_TEMPLATE } from './retrieval/formatRetrievalBlock';
import { knowledgeBaseTable } from './tables';

export const settingRanges = {
  chunkSize: { min: 200, max: 4000 },
  overlapPct: { min: 0, max: 50 },
  topK: { min: 1, max: 20 },
  minScore: { min: 0, max: 1 },
};

function createRangeSchema({ min, max }: { min: number; max: number }) {
  return z.number().min(min).max(max);
}

export const knowledgeSettingsSchema = z.object({
  enabled: z.boolean(),
  searchMode: z.enum(searchModes),
  embedModelId: z.string().nullable(),
  chunkSize: createRangeSchema(settingRanges.chunkSize).int(),
  overlapPct: createRangeSchema(settingRanges.overlapPct).int(),
  topK: createRangeSchema(settingRanges.topK).int(),
  minScore: createRangeSchema(settingRanges.minScore),
  template: z.string().includes(CONTEXT_PLACEHOLDER),
});

/** A folder has no row until its first document or setting is saved; this returns the defaults. */
export async function getKnowledgeBase(
  executor: SqlExecutor,
  folderId: string
): Promise<KnowledgeBase> {
  const storedKnowledgeBase = await knowledgeBaseTable.find(executor, folderId);
  return storedKnowledgeBase ?? createDefaultKnowledgeBase(executor, folderId);
}

export async function ensureKnowledgeBase(transaction: SqlExecutor, folderId: string) {
  if (await knowledgeBaseTable.find(transaction, folderId)) return;
  const knowledgeBase = await createDefaultKnowledgeBase(transaction, folderId);
  await knowledgeBaseTable.insert(transaction, knowledgeBase);
}

async function createDefaultKnowledgeBase(
  executor: SqlExecutor,
  folderId: string
): Promise<KnowledgeBase> {
  // A local runner comes first, because it keeps the documents on the user's own network.
  const embedModel = await executor.selectFirst<{ id: string }>(
    `SELECT models.id FROM models JOIN providers ON providers.id = models.providerId
     WHERE 'embedding' IN (SELECT value FROM json_each(models.caps))
     ORDER BY providers.kind = 'local_runner' DESC, models.isFavorite DESC, models.rowid LIMIT 1`
  );
  return {
    folderId,
    enabled: true,
    searchMode: embedModel ? 'vector' : 'keyword',
    embedModelId: embedModel?.id ?? null,
    chunkSize: 1000,
    overlapPct: 15,
    topK: 5,
    minScore: 0.3,
    template: DEFAULT_TEMPLATE,
    dim: null,
    indexFingerprint: null,
    updatedAt: Date.now(),
  };
}
