import { relaunchPlatform } from '../../test/support/createTestPlatform';
import { createTestServices } from '../../test/support/createTestServices';
import { queueFiles } from '../../test/support/seedKnowledgeBase';
import { setUpKnowledgeBase } from '../../test/support/setUpKnowledgeBase';
import { DATABASE_FILE_NAME } from '../database';
import { deleteDocument, deleteKnowledgeBases } from './deletion';
import { updateKnowledgeSettings } from './indexingCommands';

const files = [{ name: 'Safe.txt', contents: 'The safe word is quokka.' }];

test('deleting a document leaves none of its text in the database file', async () => {
  const { services, getDocuments } = await setUpKnowledgeBase({ files });
  const [document] = await getDocuments();

  await deleteDocument(services, document!.id);

  const databaseBytes = await services.fileSystem.readBytes(DATABASE_FILE_NAME);
  expect(Buffer.from(databaseBytes).includes('quokka')).toBe(false);
});

test('deleting the last document ends the need for a rebuild', async () => {
  const { services, folderId, getDocuments, getAvailability } = await setUpKnowledgeBase({ files });
  await updateKnowledgeSettings(services, folderId, { chunkSize: 500 });
  const [document] = await getDocuments();

  await deleteDocument(services, document!.id);

  expect(await getAvailability()).toBe('empty');
});

test('deleting a knowledge base during indexing removes its chunks and files', async () => {
  const { services, server, folderId } = await setUpKnowledgeBase();
  server.holdRequest('embeddings');
  await queueFiles(services, folderId, files);
  await server.waitForRequest('embeddings');

  await deleteKnowledgeBases(services, [folderId]);
  await services.indexingQueue.waitUntilIdle();

  expect(await services.database.selectValue('SELECT count(*) FROM chunks')).toBe(0);
  expect(await services.fileSystem.listDirectory('documents')).toEqual([]);
});

test('a kill between deleting the rows and the files leaves no file after the next launch', async () => {
  const { services, folderId } = await setUpKnowledgeBase({ files });
  await new Promise<void>(resolve => {
    jest
      .spyOn(services.fileSystem, 'deletePath')
      .mockImplementation(() => new Promise(() => resolve()));
    void deleteKnowledgeBases(services, [folderId]);
  });

  const relaunched = await createTestServices(relaunchPlatform(services.platform));

  expect(await relaunched.fileSystem.listDirectory('documents')).toEqual([]);
});
