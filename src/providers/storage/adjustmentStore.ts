import { defineTable, type SqlExecutor } from '../../database';
import type { FieldAdjustment } from '../requests/fieldAdjustments';
import type { AdjustmentStore, RequestType } from '../requests/sendWithAdjustments';

interface ModelAdjustments {
  id: string;
  fieldAdjustments: Partial<Record<RequestType, FieldAdjustment[]>> | null;
}

const adjustmentTable = defineTable<ModelAdjustments>({
  name: 'models',
  keyColumn: 'id',
  columns: { id: 'plain', fieldAdjustments: 'json' },
});

export function createAdjustmentStore(
  executor: SqlExecutor,
  modelId: string,
  requestType: RequestType
): AdjustmentStore {
  async function loadAllAdjustments() {
    return (await adjustmentTable.find(executor, modelId))?.fieldAdjustments ?? {};
  }

  return {
    loadAdjustments: async () => (await loadAllAdjustments())[requestType] ?? [],
    async saveAdjustments(adjustments) {
      const fieldAdjustments = { ...(await loadAllAdjustments()), [requestType]: adjustments };
      await adjustmentTable.update(executor, modelId, { fieldAdjustments });
    },
  };
}
