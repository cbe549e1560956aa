import { createTestDatabase } from '../../test/support/createTestDatabase';
import { AppError } from '../core';

test("rejects with the transaction callback's own error", async () => {
  const database = await createTestDatabase();
  const error = new AppError('not_found', 'id is "missing"');

  await expect(database.runTransaction(() => Promise.reject(error))).rejects.toBe(error);
});

test('keeps the text that follows a U+0000', async () => {
  const database = await createTestDatabase();

  expect(await database.selectValue('SELECT ?', ['before\0after'])).toBe('beforeafter');
});

test('reports a full disk as storage_full', async () => {
  const database = await createTestDatabase();
  await database.execute('PRAGMA max_page_count = 1');

  const insertion = database.execute('INSERT INTO orphanedFiles VALUES (?)', ['x'.repeat(100_000)]);

  await expect(insertion).rejects.toMatchObject({ code: 'storage_full' });
});
