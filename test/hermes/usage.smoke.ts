import { createCsv } from '../../src/usage/exportUsage';
import { splitPeriod } from '../../src/usage/periods';
import { assertEqual, test } from './harness';

const now = new Date(2027, 0, 3, 15, 30).getTime();

test('splits a week into local days across the turn of the year', () => {
  const days = splitPeriod('week', 'day', now).map(({ startTime }) =>
    new Date(startTime).getDate()
  );

  assertEqual(days, [28, 29, 30, 31, 1, 2, 3]);
});

test('writes CSV without the globals of a browser or of Node', () => {
  const csv = createCsv([
    {
      startTime: now,
      modelId: 'model',
      modelName: '通义',
      providerName: '=1',
      isLocal: false,
      requestCount: 1,
      tokensIn: 100,
      tokensOut: 20,
      isEstimated: false,
      costUsd: null,
    },
  ]);

  assertEqual(csv.split('\r\n')[1], `2027-01-03,"'=1",通义,1,100,20,false,`);
});
