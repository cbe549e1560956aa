import Papa from 'papaparse';

import { createTestServices } from '../../test/support/createTestServices';
import { seedUsage } from '../../test/support/seedUsage';
import { TEMPORARY_DIRECTORY } from '../core';
import { exportUsage } from './exportUsage';
import type { UsageRecord } from './usageRecords';

const now = Date.parse('2027-01-08T15:30');

async function exportYear(records: Partial<UsageRecord>[]) {
  const services = await createTestServices();
  await seedUsage(
    services.database,
    records.map(record => ({ createdAt: now, ...record }))
  );
  await exportUsage(services, 'year', now);
  const [file] = services.platform.device.sharedFiles;
  const text = String(file?.contents);
  const rows = Papa.parse<Record<string, string>>(text, { header: true }).data;
  return { services, file, text, rows };
}

test('writes one row per day and model', async () => {
  const { text } = await exportYear([
    { createdAt: Date.parse('2026-12-31T23:30'), isEstimated: true },
    { costUsd: 0.1 },
    { costUsd: 0.2 },
  ]);

  expect(text.slice(1).split('\r\n')).toEqual([
    'date,provider,model,requests,tokens_in,tokens_out,tokens_estimated,cost_usd',
    '2026-12-31,Demo provider,Demo Chat,1,100,20,true,',
    '2027-01-08,Demo provider,Demo Chat,2,200,40,false,0.30000000',
  ]);
});

test('starts with the UTF-8 byte order mark', async () => {
  const { file } = await exportYear([{}]);

  expect(file?.contents.toString('hex', 0, 3)).toBe('efbbbf');
});

test.each(['通义千问', 'Large, "fast"', 'Two\nlines'])('keeps the name %j', async modelName => {
  const { rows } = await exportYear([{ modelName }]);

  expect(rows).toMatchObject([{ model: modelName }]);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', '=1+1\nsecond line'])(
  'keeps a spreadsheet from evaluating the name %j',
  async name => {
    const { rows } = await exportYear([{ modelName: name, providerName: name }]);

    expect(rows).toMatchObject([{ model: `'${name}`, provider: `'${name}` }]);
  }
);

test('leaves no file behind', async () => {
  const { services } = await exportYear([{}]);

  expect(await services.fileSystem.listDirectory(TEMPORARY_DIRECTORY)).toEqual([]);
});
