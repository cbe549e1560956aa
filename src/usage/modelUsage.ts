import type { SqlExecutor } from '../database';
import type { TimeInterval } from './periods';
import type { TokenUsage, UsageRecord } from './usageRecords';

/** `isEstimated` is true when any of the counted requests was estimated. */
export interface UsageTotals extends TokenUsage {
  requestCount: number;
  /** `null` when none of the counted requests had a price. */
  costUsd: number | null;
}

export type ModelUsage = UsageTotals &
  Pick<UsageRecord, 'modelId' | 'modelName' | 'providerName' | 'isLocal'>;

export type IntervalModelUsage = ModelUsage & Pick<TimeInterval, 'startTime'>;

interface ModelUsageRow extends Omit<IntervalModelUsage, 'isLocal' | 'isEstimated'> {
  isLocal: number;
  isEstimated: number;
}

/** Returns one entry per interval and model that was used in it, oldest first. */
export async function listModelUsage(
  executor: SqlExecutor,
  intervals: readonly TimeInterval[]
): Promise<IntervalModelUsage[]> {
  // With max() in the query, SQLite takes the names from the newest record of each group.
  const rows = await executor.selectAll<ModelUsageRow>(
    `WITH intervals (startTime, endTime) AS (VALUES ${intervals.map(() => '(?, ?)').join(', ')})
     SELECT startTime, modelId, modelName, providerName, isLocal, count(*) AS requestCount,
       sum(tokensIn) AS tokensIn, sum(tokensOut) AS tokensOut,
       sum(isEstimated) > 0 AS isEstimated, sum(costUsd) AS costUsd
     FROM intervals JOIN usageRecords ON createdAt >= startTime AND createdAt < endTime
     GROUP BY startTime, modelId ORDER BY max(createdAt)`,
    intervals.flatMap(({ startTime, endTime }) => [startTime, endTime])
  );
  return rows.map(row => ({
    ...row,
    isLocal: row.isLocal === 1,
    isEstimated: row.isEstimated === 1,
  }));
}

export function sumUsage(entries: readonly UsageTotals[]): UsageTotals {
  const sumValues = (key: Exclude<keyof UsageTotals, 'isEstimated'>) =>
    entries.reduce((sum, entry) => sum + (entry[key] ?? 0), 0);
  return {
    requestCount: sumValues('requestCount'),
    tokensIn: sumValues('tokensIn'),
    tokensOut: sumValues('tokensOut'),
    isEstimated: entries.some(entry => entry.isEstimated),
    costUsd: entries.some(entry => entry.costUsd !== null) ? sumValues('costUsd') : null,
  };
}

export function countTokens({ tokensIn, tokensOut }: TokenUsage): number {
  return tokensIn + tokensOut;
}
