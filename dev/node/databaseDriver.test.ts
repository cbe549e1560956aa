import { AppError } from '../../src/core';
import { createTemporaryDirectory } from '../../test/support/createTemporaryDirectory';
import { createTestStorage } from '../../test/support/createTestStorage';

async function openConnection(storage = createTestStorage()) {
  const connection = await storage.database.open('test.db');
  await connection.execute('CREATE TABLE IF NOT EXISTS item (value)', []);
  return connection;
}

test.each([
  ['SELECT 1; SELECT 2', 'more than one statement'],
  ['SELECT sqrt(4)', 'no math functions'],
  ['DELETE FROM item LIMIT 1', 'no LIMIT'],
  ['UPDATE item SET value = (1) LIMIT 1', 'no LIMIT'],
  ['CREATE VIRTUAL TABLE search USING fts4(text)', 'virtual table module'],
])('rejects %s', async (sql, expectedMessage) => {
  const connection = await openConnection();

  await expect(connection.execute(sql, [])).rejects.toThrow(expectedMessage);
});

test.each([
  'DELETE FROM item WHERE rowid IN (SELECT max(rowid) FROM item LIMIT 1)',
  "UPDATE item SET value = 'sqrt(4) LIMIT 1'",
])('accepts %s', async sql => {
  const connection = await openConnection();

  expect(await connection.execute(sql, [])).toEqual({ rows: [], rowsAffected: 0 });
});

test.each([undefined, new Float32Array(2)])('rejects the parameter %p', async value => {
  const connection = await openConnection();

  await expect(connection.execute('SELECT ?', [value as never])).rejects.toThrow('parameters[0]');
});

test('binds booleans and whole numbers as integers', async () => {
  const connection = await openConnection();

  const { rows } = await connection.execute('SELECT ? AS flag, typeof(?) AS type', [true, 2]);

  expect(rows).toEqual([{ flag: 1, type: 'integer' }]);
});

test('binds numbered parameters', async () => {
  const connection = await openConnection();

  const { rows } = await connection.execute('SELECT ?2 || ?1 || ?2 AS text', ['a', 'b']);

  expect(rows).toEqual([{ text: 'bab' }]);
});

test('returns a blob as an ArrayBuffer', async () => {
  const connection = await openConnection();

  const { rows } = await connection.execute('SELECT ? AS value', [Uint8Array.of(1, 2).buffer]);

  expect(rows).toStrictEqual([{ value: Uint8Array.of(1, 2).buffer }]);
});

test('runs a statement only after the open transaction has finished', async () => {
  const connection = await openConnection();

  const [, { rows }] = await Promise.all([
    connection.transaction(async execute => {
      await execute('INSERT INTO item VALUES (1)', []);
      await execute('INSERT INTO item VALUES (2)', []);
    }),
    connection.execute('SELECT count(*) AS rowCount FROM item', []),
  ]);

  expect(rows).toEqual([{ rowCount: 2 }]);
});

test("replaces the error of a transaction's callback", async () => {
  const connection = await openConnection();

  const transaction = connection.transaction(() => Promise.reject(new AppError('not_found', 'id')));

  await expect(transaction).rejects.not.toBeInstanceOf(AppError);
});

test('rolls back the open transaction when the process is killed', async () => {
  const installDirectory = createTemporaryDirectory();
  const storage = createTestStorage(installDirectory);
  const connection = await openConnection(storage);
  await new Promise<void>(resolve => {
    connection.transaction(async execute => {
      await execute('INSERT INTO item VALUES (1)', []);
      storage.killProcess();
      resolve();
    });
  });

  const nextConnection = await openConnection(createTestStorage(installDirectory));

  expect(await nextConnection.execute('SELECT * FROM item', [])).toMatchObject({ rows: [] });
});
