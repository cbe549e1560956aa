import {
  cloneInstall,
  dumpInstall,
  editSnapshot,
  exportFile,
  importFile,
  withKeys,
} from '../../../test/support/backups';
import { relaunchPlatform } from '../../../test/support/createTestPlatform';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { readActiveBranch, seedChat, sendText } from '../../../test/support/seedChat';
import { seedEveryTable } from '../../../test/support/seedEveryTable';
import { seedKnowledgeBase } from '../../../test/support/seedKnowledgeBase';
import { seedProvider } from '../../../test/support/seedProvider';
import { seedToolServer } from '../../../test/support/seedToolServer';
import { deleteCharacter } from '../../characters';
import { chatTable, getBranchPage, updateChat } from '../../chat';
import type { ToolRun } from '../../core';
import { deleteProvider, listProviders } from '../../providers';

/** Returns two installs with the same chat. `mergeSource` imports `source` into `target`. */
async function createInstalls() {
  const source = await createTestServices();
  const { chatModel, server } = await seedProvider(source);
  const { chatId } = await seedChat(source, { modelId: chatModel.id, messages: ['Hi', 'Hello'] });
  const target = await cloneInstall(source);
  return {
    source,
    target,
    server,
    chatId,
    mergeSource: async () => importFile(target, await exportFile(source)),
    getTargetChat: () => chatTable.get(target.database, chatId),
  };
}

const FUTURE_TIME = Date.UTC(2100, 0);

test('takes a row that is newer in the backup', async () => {
  const { source, chatId, mergeSource, getTargetChat } = await createInstalls();
  await updateChat(source.database, chatId, { title: 'Imported title' });

  await mergeSource();

  expect((await getTargetChat()).title).toBe('Imported title');
});

test('keeps a row that is newer on this install', async () => {
  const { target, chatId, mergeSource, getTargetChat } = await createInstalls();
  await updateChat(target.database, chatId, { title: 'Local title' });

  await mergeSource();

  expect((await getTargetChat()).title).toBe('Local title');
});

test('keeps the local draft of a replaced chat', async () => {
  const { source, target, chatId, mergeSource, getTargetChat } = await createInstalls();
  await updateChat(target.database, chatId, { draftText: 'Unsent' });
  await chatTable.update(source.database, chatId, { title: 'Newer', updatedAt: FUTURE_TIME });

  await mergeSource();

  expect(await getTargetChat()).toMatchObject({ title: 'Newer', draftText: 'Unsent' });
});

test('keeps the chats that each side added under the same rowNumber', async () => {
  const { source, target, mergeSource } = await createInstalls();
  await seedChat(source, { modelId: 'model', title: 'Imported', messages: ['A'] });
  await seedChat(target, { modelId: 'model', title: 'Local', messages: ['B'] });

  await mergeSource();

  const chats = await chatTable.select(target.database, 'ORDER BY title');
  expect(chats.map(chat => chat.title)).toEqual(['Imported', 'Local', 'Test chat']);
});

test('imports a message whose parent is stored a thousand rows after it', async () => {
  const source = await createTestServices();
  const messages = Array.from({ length: 1000 }, (_, index) => `Message ${index}`);
  const { chatId } = await seedChat(source, { modelId: 'model', messages });
  const file = await editSnapshot(
    await exportFile(source),
    'UPDATE messages SET rowNumber = 1001 WHERE rowNumber = 1'
  );
  const target = await createTestServices();

  await importFile(target, file);

  expect(await readActiveBranch(target, chatId)).toHaveLength(1000);
});

test('shows imported messages that continue a chat whose local row is newer', async () => {
  const { source, target, server, chatId, mergeSource } = await createInstalls();
  server.queueReply({ content: 'Sure' });
  await sendText(source, chatId, 'More');
  await chatTable.update(target.database, chatId, { updatedAt: FUTURE_TIME });

  await mergeSource();

  const branch = await readActiveBranch(target, chatId);
  expect(branch.map(message => message.content)).toEqual(['Hi', 'Hello', 'More', 'Sure']);
});

test('offers both continuations of a chat as branches', async () => {
  const { source, target, chatId, mergeSource } = await createInstalls();
  await sendText(source, chatId, 'Imported question');
  await sendText(target, chatId, 'Local question');

  await mergeSource();

  const page = await getBranchPage(target.database, { chatId, limit: 10, anchorMessageId: null });
  expect(page.groups.map(([entry]) => entry.siblingIds.length)).toEqual([1, 2, 1, 1]);
});

test('keeps a used chat when the newer imported row has only a draft', async () => {
  const { source, target, chatId, mergeSource } = await createInstalls();
  await chatTable.update(source.database, chatId, {
    lastMessageAt: null,
    draftText: 'Draft',
    updatedAt: FUTURE_TIME,
  });

  await mergeSource();
  await updateChat(target.database, chatId, { draftText: '' });
  const relaunchedTarget = await createTestServices(relaunchPlatform(target.platform));

  expect(await readActiveBranch(relaunchedTarget, chatId)).toHaveLength(2);
});

test('keeps both providers when each side added the same endpoint', async () => {
  const source = await createTestServices();
  const target = await createTestServices();
  const { server } = await seedProvider(source);
  await seedProvider(target, { server });

  await importFile(target, await exportFile(source));

  const modelCount = server.settings.models.length;
  expect(await listProviders(target.database)).toMatchObject([{ modelCount }, { modelCount }]);
});

test('moves an imported folder that would close a cycle to the root', async () => {
  const moveFolder = ({ database }: TestServices, id: string, parentId: string) =>
    database.execute('UPDATE folders SET parentId = ?, updatedAt = ? WHERE id = ?', [
      parentId,
      FUTURE_TIME,
      id,
    ]);
  const source = await createTestServices();
  const firstId = await seedKnowledgeBase(source, { folderName: 'First' });
  const secondId = await seedKnowledgeBase(source, { folderName: 'Second' });
  const target = await cloneInstall(source);
  await moveFolder(source, firstId, secondId);
  await moveFolder(target, secondId, firstId);

  await importFile(target, await exportFile(source));

  expect(
    await target.database.selectAll('SELECT name, parentId FROM folders ORDER BY name')
  ).toEqual([
    { name: 'First', parentId: null },
    { name: 'Second', parentId: firstId },
  ]);
});

test('undoes the deletion of a character and of a provider', async () => {
  const services = await createTestServices();
  const { characterId, provider } = await seedEveryTable(services);
  const file = await exportFile(services, withKeys);
  const expectedDump = await dumpInstall(services);
  await deleteCharacter(services, characterId, 'User');
  await deleteProvider(services, provider.id);

  await importFile(services, file);

  expect(await dumpInstall(services)).toEqual(expectedDump);
});

test.each(['source', 'target'] as const)(
  'keeps only the newer avatar file when the %s replaced it',
  async side => {
    const source = await createTestServices();
    await seedEveryTable(source);
    const target = await cloneInstall(source);
    const { database, fileSystem } = { source, target }[side];
    await fileSystem.moveFile(
      await database.selectValue('SELECT avatarPath FROM characters'),
      'avatars/new.png'
    );
    await database.execute(`UPDATE characters SET avatarPath = 'avatars/new.png', updatedAt = ?`, [
      FUTURE_TIME,
    ]);

    await importFile(target, await exportFile(source));

    expect(await target.fileSystem.listDirectory('avatars')).toMatchObject([{ name: 'new.png' }]);
  }
);

test('imports a streaming reply as interrupted, with its text', async () => {
  const source = await createTestServices();
  const { chatId } = await seedChat(source, {
    modelId: 'model',
    messages: ['Hi', { state: 'streaming', content: 'Hel' }],
  });

  const branch = await readActiveBranch(await cloneInstall(source), chatId);

  expect(branch[1]).toMatchObject({
    state: 'error',
    content: 'Hel',
    error: { code: 'reply_interrupted' },
  });
});

test('does not resume an imported tool approval at the next launch', async () => {
  const toolRun: ToolRun = {
    id: 'run',
    status: 'awaiting_approval',
    toolName: 'create_event',
    target: null,
    argumentsJson: '{}',
    items: [],
    isTruncated: false,
    error: null,
    durationMs: null,
  };
  const source = await createTestServices();
  const { chatId } = await seedChat(source, {
    modelId: 'model',
    messages: ['Hi', '', { role: 'tool', state: 'pending', toolRun }],
  });

  const { platform } = await cloneInstall(source);
  const branch = await readActiveBranch(
    await createTestServices(relaunchPlatform(platform)),
    chatId
  );

  expect(branch[2]).toMatchObject({ state: 'done', toolRun: { status: 'interrupted' } });
});

describe('auto-approve', () => {
  const enableAutoApprove = ({ database }: TestServices) =>
    database.execute('UPDATE tools SET autoApprove = 1');
  const readAutoApprove = ({ database }: TestServices) =>
    database.selectValue('SELECT max(autoApprove) FROM tools');

  test('is not imported', async () => {
    const source = await createTestServices();
    await seedToolServer(source);
    await enableAutoApprove(source);

    expect(await readAutoApprove(await cloneInstall(source))).toBe(0);
  });

  test('is cleared when the backup replaces the server', async () => {
    const source = await createTestServices();
    await seedToolServer(source);
    const target = await cloneInstall(source);
    await enableAutoApprove(target);
    await source.database.execute('UPDATE toolServers SET updatedAt = ?', [FUTURE_TIME]);

    await importFile(target, await exportFile(source));

    expect(await readAutoApprove(target)).toBe(0);
  });
});
