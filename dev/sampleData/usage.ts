import type { Model } from '../../src/core';
import type { Services } from '../../src/services';
import { seedUsage, subtractDays } from '../../test/support/seedUsage';
import type { SampleDataContext } from '../loadSampleData';

const DAY_COUNT = 150;
const MAX_DAILY_REQUEST_COUNT = 10;

/** Adds five months of usage, so that every period of the chart has bars. */
export async function addSampleData(
  { database }: Services,
  { reasoningModel, chatModel }: Pick<SampleDataContext, 'reasoningModel' | 'chatModel'>
): Promise<void> {
  const requests = [
    { ...identifyModel(reasoningModel), tokensIn: 8200, tokensOut: 2100, costUsd: 0.0312 },
    { ...identifyModel(chatModel), tokensIn: 7400, tokensOut: 900, costUsd: 0.0045 },
    { modelName: 'Local 14B', providerName: 'Studio desktop', isLocal: true, tokensIn: 3900 },
  ];
  const dayIndexes = Array.from({ length: DAY_COUNT }, (_, dayIndex) => dayIndex);
  const records = dayIndexes.flatMap(dayIndex =>
    requests.flatMap((request, modelIndex) => {
      const requestCount = ((dayIndex + 2) * (modelIndex + 3)) % (MAX_DAILY_REQUEST_COUNT + 1);
      const record = { ...request, createdAt: subtractDays(dayIndex) };
      return Array.from({ length: requestCount }, () => record);
    })
  );
  await seedUsage(database, records);
}

function identifyModel(model: Model) {
  return { modelId: model.id, modelName: model.displayName };
}
