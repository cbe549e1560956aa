import { sumBy } from '../core';
import type { SqlExecutor } from '../database';
import type { TimeInterval } from './periods';
import {
  calculateCostUsd,
  type TokenPrices,
  type TokenUsage,
  type UsageRecord,
} from './usageRecords';

/** `isEstimated` is true when any of the counted requests was estimated. */
export interface UsageTotals extends TokenUsage {
  requestCount: number;
  /** `null` when none of the counted requests has a price. */
  costUsd: number | null;
}

export type ModelUsage = UsageTotals &
  Pick<UsageRecord, 'modelId' | 'modelName' | 'providerName' | 'isLocal'>;

export type IntervalModelUsage = ModelUsage & Pick<TimeInterval, 'startTime'>;

interface ModelUsageRow extends Omit<IntervalModelUsage, 'isLocal' | 'isEstimated'>, TokenPrices {
  isLocal: number;
  isEstimated: number;
  unpricedTokensIn: number;
  unpricedTokensOut: number;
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
       sum(isEstimated) > 0 AS isEstimated, sum(costUsd) AS costUsd,
       total(tokensIn) FILTER (WHERE costUsd IS NULL) AS unpricedTokensIn,
       total(tokensOut) FILTER (WHERE costUsd IS NULL) AS unpricedTokensOut,
       ${selectModelColumn('inputPricePerMillionTokens')},
       ${selectModelColumn('outputPricePerMillionTokens')}
     FROM intervals JOIN usageRecords ON createdAt >= startTime AND createdAt < endTime
     GROUP BY startTime, modelId ORDER BY max(createdAt)`,
    intervals.flatMap(({ startTime, endTime }) => [startTime, endTime])
  );
  return rows.map(decodeRow);
}

/** Unlike a join, a subquery reads the model once per group instead of once per record. */
function selectModelColumn(column: keyof TokenPrices): string {
  return `(SELECT ${column} FROM models WHERE models.id = modelId) AS ${column}`;
}

/** Requests that were recorded before the model had a price are charged at its current prices. */
function decodeRow({
  unpricedTokensIn,
  unpricedTokensOut,
  inputPricePerMillionTokens,
  outputPricePerMillionTokens,
  ...row
}: ModelUsageRow): IntervalModelUsage {
  const addedCostUsd = calculateCostUsd(
    { inputPricePerMillionTokens, outputPricePerMillionTokens },
    { tokensIn: unpricedTokensIn, tokensOut: unpricedTokensOut }
  );
  return {
    ...row,
    isLocal: row.isLocal === 1,
    isEstimated: row.isEstimated === 1,
    costUsd: addedCostUsd === null ? row.costUsd : (row.costUsd ?? 0) + addedCostUsd,
  };
}

export function sumUsage(entries: readonly UsageTotals[]): UsageTotals {
  const sumValues = (key: Exclude<keyof UsageTotals, 'isEstimated'>) =>
    sumBy(entries, entry => entry[key] ?? 0);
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
