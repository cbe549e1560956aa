import { createTestDatabase } from '../../../../test/support/createTestDatabase';
import { seedUsage } from '../../../../test/support/seedUsage';
import { getUsageReport } from '../../../usage';
import type { UsageRecord } from '../../../usage/usageRecords';
import { createAxisTicks, createBars, type ChartMetric } from './chartData';

async function createSegments(records: Partial<UsageRecord>[], metric: ChartMetric) {
  const database = await createTestDatabase();
  await seedUsage(database, records);
  return createBars(await getUsageReport(database, 'week'), metric).flatMap(bar => bar.segments);
}

test('merges the models after the third into one series', async () => {
  const records = [50, 40, 30, 20, 5].map(tokensIn => ({
    modelName: `Model ${tokensIn}`,
    tokensIn,
    tokensOut: 0,
  }));

  const segments = await createSegments(records, 'tokens');

  expect(segments.map(segment => segment.value)).toEqual([50, 40, 30, 25]);
});

test('draws no cost segment for a model without a price', async () => {
  const records = [
    { modelName: 'Unpriced', costUsd: null },
    { modelName: 'Priced', costUsd: 0.5 },
  ];

  expect(await createSegments(records, 'cost')).toMatchObject([{ value: 0.5 }]);
});

test.each([
  [243_000, 'tokens', [0, 100_000, 200_000, 300_000]],
  [400, 'tokens', [0, 100, 200, 300, 400]],
  [0, 'tokens', [0, 1]],
  [1.2, 'cost', [0, 0.5, 1, 1.5]],
  [0.0004, 'cost', [0, 0.01]],
] as const)('the axis for %d (%s) is %j', (maxValue, metric, expected) => {
  expect(createAxisTicks(maxValue, metric)).toEqual(expected);
});
