import { createTestDatabase } from '../../test/support/createTestDatabase';
import { createTestServices } from '../../test/support/createTestServices';
import { seedProvider } from '../../test/support/seedProvider';
import { seedUsage } from '../../test/support/seedUsage';
import type { Period } from './periods';
import type { UsageRecord } from './usageRecords';
import { getUsageReport, type UsageReport } from './usageReport';

const now = Date.parse('2027-01-08T15:30');

async function createReport(records: Partial<UsageRecord>[], period: Period = 'week') {
  const database = await createTestDatabase();
  await seedUsage(
    database,
    records.map(record => ({ createdAt: now, ...record }))
  );
  return getUsageReport(database, period, now);
}

function listRequestCounts({ intervals }: UsageReport): number[] {
  return intervals.map(({ models }) => models[0]?.requestCount ?? 0);
}

test('separates days at local midnight', async () => {
  const report = await createReport([
    { createdAt: Date.parse('2027-01-06T23:59:59.999') },
    { createdAt: Date.parse('2027-01-07T00:00') },
    { createdAt: Date.parse('2027-01-07T23:00') },
  ]);

  expect(listRequestCounts(report)).toEqual([0, 0, 0, 0, 1, 2, 0]);
});

test('groups a year by month', async () => {
  const dates = ['2026-02-01T00:00', '2026-02-28T23:00', '2027-01-01T00:00'];

  const report = await createReport(
    dates.map(date => ({ createdAt: Date.parse(date) })),
    'year'
  );

  expect(listRequestCounts(report)).toEqual([2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
});

test('leaves out a record from before the period', async () => {
  const report = await createReport([{ createdAt: Date.parse('2027-01-01T23:59') }]);

  expect(report.models).toEqual([]);
});

test('adds up tokens and known costs across days and models', async () => {
  const report = await createReport([
    { modelName: 'First', costUsd: 0.25, createdAt: Date.parse('2027-01-03T10:00') },
    { modelName: 'First', costUsd: 0.5 },
    { modelName: 'Second', costUsd: null },
  ]);

  expect(report.totals).toMatchObject({
    requestCount: 3,
    tokensIn: 300,
    tokensOut: 60,
    costUsd: 0.75,
  });
});

test('reports an unknown cost as null instead of 0', async () => {
  const report = await createReport([{ costUsd: null }]);

  expect(report.totals.costUsd).toBeNull();
});

test('applies the current prices only to requests that were recorded without a cost', async () => {
  const services = await createTestServices();
  const { reasoningModel } = await seedProvider(services);
  // The model's output price is $10 per million tokens.
  const record = { modelId: reasoningModel.id, tokensIn: 0, tokensOut: 1_000_000, createdAt: now };
  await seedUsage(services.database, [
    { ...record, costUsd: null },
    { ...record, costUsd: 3 },
  ]);

  const report = await getUsageReport(services.database, 'week', now);

  expect(report.totals.costUsd).toBe(13);
});

test('marks a total as estimated when one of its records is', async () => {
  const report = await createReport([{ isEstimated: true }, { isEstimated: false }]);

  expect(report.totals.isEstimated).toBe(true);
});

test('lists the model with the most tokens first', async () => {
  const report = await createReport([
    { modelName: 'A', tokensIn: 10 },
    { modelName: 'B', tokensIn: 9000 },
  ]);

  expect(report.models.map(model => model.modelName)).toEqual(['B', 'A']);
});

test('lists a renamed model once, under its newest name', async () => {
  const report = await createReport([
    { modelId: 'model', modelName: 'Newest' },
    { modelId: 'model', modelName: 'Older', createdAt: Date.parse('2027-01-08T09:00') },
    { modelId: 'model', modelName: 'Oldest', createdAt: Date.parse('2027-01-05T09:00') },
  ]);

  expect(report.models).toMatchObject([{ modelName: 'Newest', requestCount: 3 }]);
});
