import { createTestDatabase } from '../../test/support/createTestDatabase';
import { defineTable } from './table';

interface Note {
  id: string;
  text: string;
  isDone: boolean;
  tags: string[] | null;
}

const noteTable = defineTable<Note>({
  name: 'notes',
  keyColumn: 'id',
  columns: { id: 'plain', text: 'plain', isDone: 'boolean', tags: 'json' },
  derivedColumns: { textLength: ({ text }) => text?.length },
});
const note: Note = { id: 'a', text: `'); DROP TABLE notes; --`, isDone: true, tags: ['中文'] };

async function createNoteDatabase() {
  const database = await createTestDatabase();
  await database.execute('CREATE TABLE notes (id, text, isDone, tags, textLength)');
  await noteTable.insert(database, note);
  return database;
}

test('reads back the entity that was inserted', async () => {
  expect(await noteTable.get(await createNoteDatabase(), 'a')).toEqual(note);
});

test('updates only the given properties', async () => {
  const database = await createNoteDatabase();

  await noteTable.update(database, 'a', { tags: null, text: undefined });

  expect(await noteTable.get(database, 'a')).toEqual({ ...note, tags: null });
});

test('recomputes a derived column on update', async () => {
  const database = await createNoteDatabase();

  await noteTable.update(database, 'a', { text: 'four' });

  expect(await database.selectValue('SELECT textLength FROM notes')).toBe(4);
});

test('inserts more rows than one statement can bind', async () => {
  const database = await createNoteDatabase();

  await noteTable.insertAll(
    database,
    Array.from({ length: 9999 }, () => note)
  );

  expect(await database.selectValue('SELECT count(*) FROM notes')).toBe(10_000);
});

test('get rejects with not_found for an unknown key', async () => {
  await expect(noteTable.get(await createNoteDatabase(), 'b')).rejects.toMatchObject({
    code: 'not_found',
  });
});
