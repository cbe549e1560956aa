export { deleteExpiredRequests, logRequest } from './requestLog';
export { calculateCostUsd, recordUsage, type TokenUsage, type UsageRecord } from './usageRecords';
