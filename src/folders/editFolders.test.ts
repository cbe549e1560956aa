import { createTestDatabase } from '../../test/support/createTestDatabase';
import type { Database } from '../database';
import { createFolder, moveFolder, reorderFolder } from './editFolders';
import { listFolderNodes } from './folderTree';

async function listPaths(database: Database) {
  return (await listFolderNodes(database)).map(folder => folder.path);
}

test.each([
  ['blank', ' \n '],
  ['of 81 characters', 'a'.repeat(81)],
])('refuses a name that is %s', async (_name, name) => {
  await expect(createFolder(await createTestDatabase(), name)).rejects.toMatchObject({
    code: 'folder_name_invalid',
  });
});

test('counts a surrogate pair as one character of a name', async () => {
  const database = await createTestDatabase();

  await createFolder(database, '𠮷'.repeat(80));

  expect(await listPaths(database)).toEqual(['𠮷'.repeat(80)]);
});

test('moves a folder with its subfolders', async () => {
  const database = await createTestDatabase();
  const apiId = await createFolder(database, 'API');
  await createFolder(database, 'Drafts', apiId);

  await moveFolder(database, apiId, await createFolder(database, 'Work'));

  expect(await listPaths(database)).toEqual(['Work', 'Work / API', 'Work / API / Drafts']);
});

test('refuses to move a folder into its own subtree', async () => {
  const database = await createTestDatabase();
  const workId = await createFolder(database, 'Work');
  const draftsId = await createFolder(
    database,
    'Drafts',
    await createFolder(database, 'API', workId)
  );

  await expect(moveFolder(database, workId, draftsId)).rejects.toMatchObject({
    code: 'folder_cycle',
  });
});

test('reorders a folder among its siblings', async () => {
  const database = await createTestDatabase();
  const firstId = await createFolder(database, 'A');
  await createFolder(database, 'B');
  await createFolder(database, 'C');

  await reorderFolder(database, firstId, 1);

  expect(await listPaths(database)).toEqual(['B', 'A', 'C']);
});
