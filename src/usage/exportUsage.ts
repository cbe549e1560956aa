import Papa from 'papaparse';

import { shareTemporaryFile, type FileStorage } from '../database';
import type { ShareSheet } from '../platform';
import { formatIsoDate } from '../text';
import { listModelUsage, type IntervalModelUsage } from './modelUsage';
import { splitPeriod, type Period } from './periods';

// Papa Parse's default pattern does not match a formula that contains a line break.
const FORMULA_PATTERN = /^[=+\-@\t\r]/;
const COST_DECIMAL_COUNT = 8;

/** Opens the share sheet with a CSV file of one row per day and model. */
export async function exportUsage(
  dependencies: FileStorage & { shareSheet: ShareSheet },
  period: Period,
  now = Date.now()
): Promise<'shared' | 'dismissed'> {
  const entries = await listModelUsage(dependencies.database, splitPeriod(period, 'day', now));
  return shareTemporaryFile(dependencies, {
    fileName: `keyfold-usage-${formatIsoDate(now)}.csv`,
    mimeType: 'text/csv',
    contents: createCsv(entries),
  });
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
