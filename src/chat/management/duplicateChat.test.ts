import { z } from 'zod';

import { createTextResult } from '../../../dev/fakeToolServer';
import { createTestChat } from '../../../test/support/createTestChat';
import { countRows } from '../../../test/support/databaseFile';
import { readActiveBranch } from '../../../test/support/seedChat';
import { seedToolServer } from '../../../test/support/seedToolServer';
import { searchMessages } from '../../search';
import { listBranchEntries } from '../branch';
import { getChatDirectory } from '../chatTable';
import { listMessages, messageTable } from '../messageTable';
import { editMessage } from '../turn/turnActions';
import { deleteChats } from './deleteChats';
import { duplicateChat } from './duplicateChat';

test('copies every branch and keeps the active one', async () => {
  const { services, chatId, messageIds, runTurn } = await createTestChat({
    messages: ['question', 'original'],
  });
  await runTurn(turn => editMessage(turn, messageIds[1], 'edited'));

  const copyId = await duplicateChat(services, chatId, 'Copy');

  const branch = await readActiveBranch(services, copyId);
  expect(branch).toMatchObject([
    { chatId: copyId, content: 'question' },
    { chatId: copyId, content: 'edited' },
  ]);
  const [{ siblingIds }] = await listBranchEntries(services.database, branch[1].id, 1);
  expect(await listMessages(services.database, [siblingIds[0]])).toMatchObject([
    { chatId: copyId, content: 'original' },
  ]);
});

test('the copy is searchable', async () => {
  const { services, chatId } = await createTestChat({ messages: ['deposit'] });

  await duplicateChat(services, chatId, 'Copy');

  expect(await searchMessages(services.database, 'deposit', 30)).toMatchObject([
    { title: 'Copy' },
    { title: 'Test chat' },
  ]);
});

test.each([
  ['original', 0, 1],
  ['copy', 1, 0],
])(
  'deleting the %s leaves the images of the other chat',
  async (_name, deletedIndex, keptIndex) => {
    const { services, chatId, messageIds } = await createTestChat({ messages: ['photo'] });
    const path = `${getChatDirectory(chatId)}/photo.jpg`;
    await services.fileSystem.writeText(path, 'pixels');
    await messageTable.update(services.database, messageIds[0], { images: [path] });
    const chatIds = [chatId, await duplicateChat(services, chatId, 'Copy')];

    await deleteChats(services, [chatIds[deletedIndex]]);

    const [{ images }] = await readActiveBranch(services, chatIds[keptIndex]);
    expect(await services.fileSystem.readText(images[0])).toBe('pixels');
  }
);

test('a copy of an unfinished reply is an error that keeps its text', async () => {
  const { services, chatId } = await createTestChat({
    messages: ['question', { content: 'partial', state: 'streaming' }],
  });

  const [, reply] = await readActiveBranch(services, await duplicateChat(services, chatId, 'Copy'));

  expect(reply).toMatchObject({ content: 'partial', state: 'error' });
});

test('a copy of a tool call that awaits approval is interrupted', async () => {
  const { services, chatId, server, sendText } = await createTestChat({ toolsOn: true });
  await seedToolServer(services, {
    tools: [
      {
        name: 'ping',
        description: '',
        inputSchema: z.object({}),
        runTool: () => createTextResult('pong'),
      },
    ],
  });
  server.queueReply({ toolCalls: [{ name: 'ping', arguments: {} }] });
  const turn = sendText('Ping');
  await new Promise(resolve =>
    services.chatTurns.subscribe(event => event.type === 'approval_requested' && resolve(event))
  );

  const copyId = await duplicateChat(services, chatId, 'Copy');

  await Promise.all([services.chatTurns.stopTurn(chatId), turn]);
  expect((await readActiveBranch(services, copyId)).at(-1)).toMatchObject({
    state: 'done',
    toolRun: { status: 'interrupted' },
  });
});

test('a failed copy leaves no chat and no files', async () => {
  const { services, chatId } = await createTestChat();
  await services.fileSystem.writeText(`${getChatDirectory(chatId)}/photo.jpg`, 'pixels');
  const fileSystem = { ...services.fileSystem, copyFile: () => Promise.reject(new Error('full')) };

  await expect(duplicateChat({ ...services, fileSystem }, chatId, 'Copy')).rejects.toThrow('full');

  expect(await countRows(services, 'chats')).toBe(1);
  expect(await fileSystem.listDirectory('tmp')).toEqual([]);
});

test('duplicates a chat of 10,000 messages', async () => {
  const { services, chatId } = await createTestChat({
    messages: new Array<string>(10_000).fill('text'),
  });

  const copyId = await duplicateChat(services, chatId, 'Copy');

  expect(await readActiveBranch(services, copyId)).toHaveLength(10_000);
});
