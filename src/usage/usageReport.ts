import type { SqlExecutor } from '../database';
import {
  countTokens,
  listModelUsage,
  sumUsage,
  type ModelUsage,
  type UsageTotals,
} from './modelUsage';
import { splitPeriod, type Period } from './periods';

export interface UsageReport {
  period: Period;
  totals: UsageTotals;
  /** The model with the most tokens is first. */
  models: ModelUsage[];
  /** Every day of the period, or every month of a `year`, oldest first. */
  intervals: { startTime: number; models: ModelUsage[] }[];
}

export async function getUsageReport(
  executor: SqlExecutor,
  period: Period,
  now = Date.now()
): Promise<UsageReport> {
  const intervals = splitPeriod(period, period === 'year' ? 'month' : 'day', now);
  const entries = await listModelUsage(executor, intervals);
  return {
    period,
    totals: sumUsage(entries),
    models: sumByModel(entries),
    intervals: intervals.map(({ startTime }) => ({
      startTime,
      models: entries.filter(entry => entry.startTime === startTime),
    })),
  };
}

/** A model that was renamed takes the names of its last entry. */
function sumByModel(entries: readonly ModelUsage[]): ModelUsage[] {
  const lastEntries = new Map(entries.map(entry => [entry.modelId, entry]));
  return [...lastEntries.values()]
    .map(({ modelId, modelName, providerName, isLocal }) => ({
      modelId,
      modelName,
      providerName,
      isLocal,
      ...sumUsage(entries.filter(entry => entry.modelId === modelId)),
    }))
    .sort((first, second) => countTokens(second) - countTokens(first));
}
