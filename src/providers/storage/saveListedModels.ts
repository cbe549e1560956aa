import type { Model } from '../../core';
import { defineTable, type Database, type SqlExecutor } from '../../database';
import type { RemoteModel } from '../chatProvider';
import { createModel, modelColumns } from './modelRows';

interface ListedModel extends Model {
  /** What the provider's list last said, which shows what the user has edited since. */
  listedValues: RemoteModel | null;
}

const listedModelTable = defineTable<ListedModel>({
  name: 'models',
  keyColumn: 'id',
  columns: { ...modelColumns, listedValues: 'json' },
});

/**
 * Merges a fetched list into the stored models. Ids and the user's edits stay. A model that has
 * left the list is deleted, unless the user added, edited or uses it.
 */
export function saveListedModels(
  database: Database,
  providerId: string,
  remoteModels: readonly RemoteModel[]
): Promise<void> {
  return database.runTransaction(async transaction => {
    const unsavedModels = new Map(remoteModels.map(model => [model.remoteId, model]));
    const storedModels = await listedModelTable.select(transaction, 'WHERE providerId = ?', [
      providerId,
    ]);
    const usedModelIds = await listUsedModelIds(transaction);

    for (const model of storedModels) {
      const remoteModel = unsavedModels.get(model.remoteId);
      unsavedModels.delete(model.remoteId);
      if (remoteModel) {
        await listedModelTable.update(transaction, model.id, getListChanges(model, remoteModel));
      } else if (isAsListed(model) && !usedModelIds.has(model.id)) {
        await listedModelTable.delete(transaction, model.id);
      }
    }
    const newModels = [...unsavedModels.values()].map(remoteModel => ({
      ...createModel(providerId, remoteModel),
      listedValues: remoteModel,
    }));
    await listedModelTable.insertAll(transaction, newModels);
  });
}

function getListChanges(model: ListedModel, remoteModel: RemoteModel): Partial<ListedModel> {
  const { listedValues } = model;
  if (!listedValues || isEqualJson(listedValues, remoteModel)) return {};
  const fields = Object.keys(remoteModel) as (keyof RemoteModel)[];
  const uneditedFields = fields.filter(field => isEqualJson(model[field], listedValues[field]));
  return {
    ...Object.fromEntries(uneditedFields.map(field => [field, remoteModel[field]])),
    listedValues: remoteModel,
  };
}

function isAsListed({ listedValues, updatedAt, ...model }: ListedModel): boolean {
  if (!listedValues) return false;
  const uneditedModel = createModel(model.providerId, listedValues);
  const fields = Object.keys(model) as (keyof typeof model)[];
  return fields.every(field => isEqualJson(model[field], uneditedModel[field]));
}

async function listUsedModelIds(executor: SqlExecutor): Promise<Set<string | null>> {
  const rows = await executor.selectAll<{ modelId: string | null }>(
    'SELECT modelId FROM chats UNION SELECT embedModelId FROM knowledgeBases'
  );
  return new Set(rows.map(row => row.modelId));
}

function isEqualJson(first: unknown, second: unknown): boolean {
  return JSON.stringify(first) === JSON.stringify(second);
}
