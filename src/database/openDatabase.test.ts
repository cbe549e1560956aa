import { createTestStorage } from '../../test/support/createTestStorage';
import { applyMigrations } from './applyMigrations';
import { createDatabase } from './database';
import { DATABASE_FILE_NAME, openDatabase } from './openDatabase';

test.each([
  ['foreign_keys', 1],
  ['secure_delete', 1],
  ['temp_store', 2],
  ['user_version', 1],
])('sets %s to %d', async (pragma, expected) => {
  const database = await openDatabase(createTestStorage().database);

  expect(await database.selectValue(`PRAGMA ${pragma}`)).toBe(expected);
});

test('leaves a file that is not a database unchanged', async () => {
  const { database: driver, fileSystem } = createTestStorage();
  const contents = 'not a database '.repeat(100);
  await fileSystem.writeText(DATABASE_FILE_NAME, contents);

  await expect(openDatabase(driver)).rejects.toMatchObject({ code: 'database_open_failed' });
  expect(await fileSystem.readText(DATABASE_FILE_NAME)).toBe(contents);
});

test('refuses a database of a newer version', async () => {
  const { database: driver } = createTestStorage();
  const database = await openDatabase(driver);
  await database.execute('PRAGMA user_version = 99');
  await database.close();

  await expect(openDatabase(driver)).rejects.toMatchObject({ code: 'database_too_new' });
});

describe('applyMigrations', () => {
  const firstMigration = ['CREATE TABLE notes (text TEXT)', `INSERT INTO notes VALUES ('first')`];

  async function openAtFirstVersion() {
    const database = createDatabase(await createTestStorage().database.open('notes.db'));
    await applyMigrations(database, [firstMigration]);
    return database;
  }

  test('applies only the missing migrations', async () => {
    const database = await openAtFirstVersion();

    await applyMigrations(database, [firstMigration, [`INSERT INTO notes VALUES ('second')`]]);

    expect(await database.selectAll('SELECT text FROM notes')).toEqual([
      { text: 'first' },
      { text: 'second' },
    ]);
  });

  test('rolls back a migration that fails', async () => {
    const database = await openAtFirstVersion();

    await expect(
      applyMigrations(database, [firstMigration, ['DELETE FROM notes', 'INVALID']])
    ).rejects.toThrow('syntax error');

    expect(await database.selectAll('SELECT text FROM notes')).toEqual([{ text: 'first' }]);
  });
});
