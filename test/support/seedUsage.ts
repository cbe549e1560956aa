import { createId, type RequestLogEntry } from '../../src/core';
import type { Database } from '../../src/database';
import { logRequest } from '../../src/usage';
import { usageRecordTable, type UsageRecord } from '../../src/usage/usageRecords';

/** Returns the current local time of day, `dayCount` days earlier. */
export function subtractDays(dayCount: number): number {
  const date = new Date();
  return date.setDate(date.getDate() - dayCount);
}

/** By default a record is 100 tokens in and 20 out of "Demo Chat", now and without a price. */
export function seedUsage(database: Database, records: Partial<UsageRecord>[]): Promise<void> {
  const completeRecords = records.map(({ modelName = 'Demo Chat', ...fields }) => ({
    id: createId(),
    modelId: modelName,
    modelName,
    providerName: 'Demo provider',
    isLocal: false,
    tokensIn: 100,
    tokensOut: 20,
    isEstimated: false,
    costUsd: null,
    createdAt: Date.now(),
    ...fields,
  }));
  return database.runTransaction(transaction =>
    usageRecordTable.insertAll(transaction, completeRecords)
  );
}

/** By default an entry is a successful chat request to api.example.com, now. It sends nothing. */
export function seedRequests(
  database: Database,
  entries: Partial<RequestLogEntry>[]
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const fields of entries) {
      await logRequest(transaction, {
        origin: 'https://api.example.com',
        purpose: 'chat',
        status: 200,
        byteCount: 2048,
        durationMs: 800,
        createdAt: Date.now(),
        ...fields,
      });
    }
  });
}
