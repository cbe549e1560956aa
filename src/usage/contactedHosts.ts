import type { SqlExecutor } from '../database';
import { getHost } from '../http';
import { getPeriodStart, type Period } from './periods';
import { IS_FAILED_SQL } from './requestLog';

/** A host that is in the user's settings now. */
export type ConfiguredHost =
  | { kind: 'provider' | 'tool_server'; host: string; name: string }
  | { kind: 'image_host'; host: string };

interface OriginTotals {
  origin: string;
  requestCount: number;
  failureCount: number;
  byteCount: number;
}

export interface ContactedHost extends OriginTotals {
  host: string;
  /** Empty when nothing in the user's settings has this host any more. */
  configurations: ConfiguredHost[];
}

/** Returns the host with the most requests first. */
export async function listContactedHosts(
  executor: SqlExecutor,
  period: Period,
  configuredHosts: readonly ConfiguredHost[]
): Promise<ContactedHost[]> {
  const rows = await executor.selectAll<OriginTotals>(
    `SELECT origin, count(*) AS requestCount, sum(byteCount) AS byteCount,
       sum(${IS_FAILED_SQL}) AS failureCount
     FROM requestLogEntries WHERE createdAt >= ?
     GROUP BY origin ORDER BY requestCount DESC, origin`,
    [getPeriodStart(period, Date.now())]
  );
  return rows.map(row => {
    const host = getHost(row.origin);
    const configurations = configuredHosts.filter(configuration => configuration.host === host);
    return { ...row, host, configurations };
  });
}
