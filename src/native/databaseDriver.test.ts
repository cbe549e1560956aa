import { existsSync } from 'node:fs';

import { dataDirectory, nativeModules } from '../../test/native/mocks';
import { createId } from '../core';
import { databaseDriver } from './databaseDriver';

async function openNotesDatabase(fileName = `${createId()}.db`) {
  const connection = await databaseDriver.open(fileName);
  await connection.execute('CREATE TABLE IF NOT EXISTS Note (text TEXT)', []);
  return connection;
}

test('creates the file in the data directory', async () => {
  await openNotesDatabase('tmp/notes.db');

  expect(existsSync(`${dataDirectory}/tmp/notes.db`)).toBe(true);
});

test('excludes the data directory from iCloud backups', async () => {
  await openNotesDatabase();

  expect(nativeModules.ReactNativeFs.mkdir).toHaveBeenCalledWith(dataDirectory, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('returns rows and the number of changed rows', async () => {
  const connection = await openNotesDatabase();

  const result = await connection.execute('INSERT INTO Note VALUES (?) RETURNING text', ['first']);

  expect(result).toEqual({ rows: [{ text: 'first' }], rowsAffected: 1 });
});

test('commits a transaction whose callback resolves', async () => {
  const connection = await openNotesDatabase();

  await connection.transaction(execute => execute('INSERT INTO Note VALUES (?)', ['first']));

  expect((await connection.execute('SELECT text FROM Note', [])).rows).toEqual([{ text: 'first' }]);
});

test('rolls back a transaction whose callback rejects', async () => {
  const connection = await openNotesDatabase();

  const transaction = connection.transaction(async execute => {
    await execute('INSERT INTO Note VALUES (?)', ['first']);
    throw new Error('callback failed');
  });

  await expect(transaction).rejects.toThrow('callback failed');
  expect((await connection.execute('SELECT text FROM Note', [])).rows).toEqual([]);
});

test('finishes queued statements before closing', async () => {
  const connection = await openNotesDatabase('queued.db');
  void connection.execute('INSERT INTO Note VALUES (?)', ['first']);

  await connection.close();

  const reopenedConnection = await openNotesDatabase('queued.db');
  const { rows } = await reopenedConnection.execute('SELECT text FROM Note', []);
  expect(rows).toEqual([{ text: 'first' }]);
});

test('rejects a statement that is sent while the connection closes', async () => {
  const connection = await openNotesDatabase();

  const closing = connection.close();

  await expect(connection.execute('SELECT text FROM Note', [])).rejects.toThrow('is closed');
  await closing;
});
