export { listContactedHosts, type ConfiguredHost, type ContactedHost } from './contactedHosts';
export { exportUsage } from './exportUsage';
export { countTokens, sumUsage, type ModelUsage, type UsageTotals } from './modelUsage';
export type { Period } from './periods';
export {
  clearRequestLog,
  deleteExpiredRequests,
  listRequests,
  logRequest,
  type LoggedRequest,
  type RequestFilter,
} from './requestLog';
export {
  calculateCostUsd,
  hasPrice,
  recordUsage,
  type TokenPrices,
  type TokenUsage,
} from './usageRecords';
export { getUsageReport, type UsageReport } from './usageReport';
