import Papa from 'papaparse';

import { createTemporaryPath } from '../core';
import type { FileStorage } from '../database';
import type { ShareSheet } from '../platform';
import { listModelUsage, type IntervalModelUsage } from './modelUsage';
import { splitPeriod, type Period } from './periods';

// Papa Parse's default pattern does not match a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const COST_DECIMAL_COUNT = 8;

/** Opens the share sheet with a CSV file of one row per day and model, and leaves no copy behind. */
export async function exportUsage(
  { database, fileSystem, shareSheet }: FileStorage & { shareSheet: ShareSheet },
  period: Period,
  now = Date.now()
): Promise<'shared' | 'dismissed'> {
  const entries = await listModelUsage(database, splitPeriod(period, 'day', now));
  const fileName = `keyfold-usage-${formatIsoDate(now)}.csv`;
  const path = createTemporaryPath('.csv');
  try {
    await fileSystem.writeText(path, createCsv(entries));
    return await shareSheet.shareFiles([{ path, fileName, mimeType: 'text/csv' }]);
  } finally {
    await fileSystem.deletePath(path);
  }
}

export function createCsv(entries: readonly IntervalModelUsage[]): string {
  const rows = entries.map(entry => ({
    date: formatIsoDate(entry.startTime),
    provider: entry.providerName,
    model: entry.modelName,
    requests: entry.requestCount,
    tokens_in: entry.tokensIn,
    tokens_out: entry.tokensOut,
    tokens_estimated: entry.isEstimated,
    cost_usd: entry.costUsd?.toFixed(COST_DECIMAL_COUNT),
  }));
  // Without the byte order mark, Excel does not decode the file as UTF-8.
  return Papa.BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}

/** Returns the local date as YYYY-MM-DD. */
function formatIsoDate(timestamp: number): string {
  const date = new Date(timestamp);
  return [date.getFullYear(), date.getMonth() + 1, date.getDate()]
    .map(part => String(part).padStart(2, '0'))
    .join('-');
}
