import { copyFile } from 'node:fs/promises';
import { join } from 'node:path';

import { createTestServices } from '../../../test/support/createTestServices';
import { openDatabase } from '../../database';
import { verifyRows } from './verifySnapshot';

const fixturePath = join(__dirname, '../../../test/fixtures/backups/schema-1/keyfold.db');

/** Opens a database with a row in every table, and sets one column of each row of one table. */
async function openSnapshotWith(qualifiedColumn: string, value: string | number) {
  const { databaseDriver, fileSystem } = await createTestServices();
  await copyFile(fixturePath, fileSystem.getAbsolutePath('snapshot.db'));
  const snapshot = await openDatabase(databaseDriver, 'snapshot.db');
  const [tableName, columnName] = qualifiedColumn.split('.');
  await snapshot.execute(`UPDATE ${tableName} SET ${columnName} = ?`, [value]);
  return snapshot;
}

test.each<[string, string | number]>([
  ['providers.rowid', -1],
  ['providers.kind', 'unknown'],
  ['providers.kind', 'local_runner'],
  ['providers.headers', '[{}]'],
  ['providers.lastError', '{"code":"timeout","detail":{}}'],
  ['models.caps', '7'],
  ['models.caps', '["unknown"]'],
  ['toolServers.status', 'unknown'],
  ['characters.tags', '["fantasy",null]'],
  ['characters.characterBook', '{"entries":[{"content":"No keys"}]}'],
  ['chats.updatedAt', 'now'],
  ['chats.lastMessageAt', 9e15],
  ['messages.role', 'unknown'],
  ['messages.citations', '["{}"]'],
  ['messages.toolRun', '{"status":"finished"}'],
  ['knowledgeBases.chunkSize', 0],
  ['documents.state', 'unknown'],
])('refuses %s with the value %s', async (column, value) => {
  const snapshot = await openSnapshotWith(column, value);

  await expect(verifyRows(snapshot)).rejects.toThrow(`${column} has an invalid value`);
});

test.each([
  ['providers.headers', '[{"name":"X-Team","valueRef":"alias"}]'],
  ['characters.characterBook', '{"entries":[{"keys":[],"content":"","unknown":1}]}'],
  ['characters.tags', '["\\ud83d","\\u0000"]'],
  ['messages.toolCalls', '[{"id":"1","name":"search","argumentsJson":"{"}]'],
  ['messages.toolRun', '{"status":"finished","items":[{"type":"text","text":""}]}'],
])('accepts %s with the value %s', async (column, value) => {
  await expect(verifyRows(await openSnapshotWith(column, value))).resolves.toBeUndefined();
});
