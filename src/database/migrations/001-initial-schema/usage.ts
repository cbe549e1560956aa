export const usageSchema = [
  // No foreign keys: a usage record outlives its chat and its model.
  `CREATE TABLE usageRecords (
    id TEXT PRIMARY KEY NOT NULL,
    modelId TEXT NOT NULL,
    modelName TEXT NOT NULL,
    providerName TEXT NOT NULL,
    isLocal INTEGER NOT NULL,
    tokensIn INTEGER NOT NULL,
    tokensOut INTEGER NOT NULL,
    isEstimated INTEGER NOT NULL,
    costUsd REAL,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX usageRecordsByTime ON usageRecords (createdAt)',
  `CREATE TABLE requestLogEntries (
    rowNumber INTEGER PRIMARY KEY,
    origin TEXT NOT NULL,
    purpose TEXT NOT NULL,
    status INTEGER,
    byteCount INTEGER NOT NULL,
    durationMs INTEGER NOT NULL,
    createdAt INTEGER NOT NULL
  )`,
  'CREATE INDEX requestLogEntriesByTime ON requestLogEntries (createdAt)',
  // Covers the totals per origin, which therefore need no sort and no table lookup.
  `CREATE INDEX requestLogEntriesByOrigin
    ON requestLogEntries (origin, createdAt, purpose, status, byteCount)`,
];
