import { relaunchPlatform } from '../test/support/createTestPlatform';
import { createTestServices } from '../test/support/createTestServices';
import { DATABASE_FILE_NAME } from './database';
import { createServices } from './services';

const LARGE_TABLE_SCAN =
  /^SCAN (chats|messages|documents|chunks|generatedImages|usageRecords|requestLogEntries)\b/;

test('a launch scans large tables only through their partial indexes', async () => {
  const platform = relaunchPlatform((await createTestServices()).platform);
  const connection = await platform.database.open(DATABASE_FILE_NAME);
  const execute = jest.fn(connection.execute);
  jest.spyOn(platform.database, 'open').mockResolvedValue({ ...connection, execute });

  await createServices(platform);

  const plans = await Promise.all(
    execute.mock.calls.map(([sql, parameters]) =>
      connection.execute(`EXPLAIN QUERY PLAN ${sql}`, parameters)
    )
  );
  const steps = plans.flatMap(({ rows }) => rows.map(({ detail }) => detail as string));
  expect(steps.filter(step => LARGE_TABLE_SCAN.test(step))).toEqual([
    'SCAN chats USING INDEX unusedChats',
    'SCAN documents USING INDEX unfinishedDocuments',
  ]);
});
