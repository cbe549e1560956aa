import { deriveId, type Model } from '../../core';
import { defineTable, type SqlExecutor } from '../../database';
import { restrictCapabilities } from '../adapter';
import type { RemoteModel } from '../chatProvider';
import { getAdapter } from '../getAdapter';
import { createRemoteModel } from '../remoteModel';
import { getProvider } from './providerRows';

export type ModelChanges = Partial<Omit<Model, 'id' | 'providerId' | 'remoteId' | 'updatedAt'>>;

export const modelColumns = {
  id: 'plain',
  providerId: 'plain',
  remoteId: 'plain',
  displayName: 'plain',
  caps: 'json',
  temperature: 'plain',
  topP: 'plain',
  maxTokens: 'plain',
  contextLimit: 'plain',
  reasoningEffort: 'plain',
  systemPrompt: 'plain',
  extraBody: 'json',
  inputPricePerMillionTokens: 'plain',
  outputPricePerMillionTokens: 'plain',
  isFavorite: 'boolean',
  updatedAt: 'plain',
} as const;

const modelTable = defineTable<Model>({ name: 'models', keyColumn: 'id', columns: modelColumns });

export const findModel = modelTable.find;
export const getModel = modelTable.get;
export const deleteModel = modelTable.delete;

/** Lists the models of one provider, or of all, by name. */
export function listModels(executor: SqlExecutor, providerId?: string): Promise<Model[]> {
  const order = 'ORDER BY displayName COLLATE NOCASE, remoteId';
  if (!providerId) return modelTable.select(executor, order);
  return modelTable.select(executor, `WHERE providerId = ? ${order}`, [providerId]);
}

/** Adds a model by its id, with guessed capabilities. Returns the stored one if it exists. */
export async function addModel(
  executor: SqlExecutor,
  providerId: string,
  remoteId: string
): Promise<Model> {
  const adapter = getAdapter(await getProvider(executor, providerId));
  const remoteModel = createRemoteModel(remoteId.trim(), {
    contextLimit: adapter.defaultContextLimit,
  });
  const model = createModel(providerId, restrictCapabilities(remoteModel, adapter));
  const storedModel = await modelTable.find(executor, model.id);
  if (storedModel) return storedModel;
  await modelTable.insert(executor, model);
  return model;
}

export function updateModel(
  executor: SqlExecutor,
  modelId: string,
  changes: ModelChanges
): Promise<void> {
  return modelTable.update(executor, modelId, { ...changes, updatedAt: Date.now() });
}

export function createModel(providerId: string, remoteModel: RemoteModel): Model {
  return {
    ...remoteModel,
    id: deriveId(providerId, remoteModel.remoteId),
    providerId,
    temperature: null,
    topP: null,
    maxTokens: null,
    reasoningEffort: null,
    systemPrompt: null,
    extraBody: null,
    isFavorite: false,
    updatedAt: Date.now(),
  };
}
