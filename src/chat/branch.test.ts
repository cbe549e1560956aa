import { createTestChat } from '../../test/support/createTestChat';
import { activateBranch } from './branch';
import { getBranchPage } from './branchPage';
import { loadHistory } from './context/loadHistory';
import { editMessage } from './turn/turnActions';

const createTexts = (length: number) => Array.from({ length }, (_, index) => `text ${index}`);
const toolTurn = ['question', '', { role: 'tool' }, { role: 'assistant' }] as const;

test('switching to a message shows its branch to the end', async () => {
  const chat = await createTestChat({ messages: createTexts(4) });
  await chat.runTurn(turn => editMessage(turn, chat.messageIds[1], 'edited'));

  await activateBranch(chat.services.database, chat.chatId, chat.messageIds[1]);

  expect(await chat.readTexts()).toEqual(['text 0', 'text 1', 'text 2', 'text 3']);
});

test('switching to a message of the active branch keeps that branch', async () => {
  const chat = await createTestChat({ messages: createTexts(2) });
  await chat.runTurn(turn => editMessage(turn, chat.messageIds[1], 'edited'));
  await activateBranch(chat.services.database, chat.chatId, chat.messageIds[1]);

  await activateBranch(chat.services.database, chat.chatId, chat.messageIds[0]);

  expect(await chat.readTexts()).toEqual(['text 0', 'text 1']);
});

test('a page holds the newest messages', async () => {
  const { services, chatId, messageIds } = await createTestChat({ messages: createTexts(5) });

  const page = await getBranchPage(services.database, { chatId, limit: 2, anchorMessageId: null });

  expect(page).toMatchObject({
    groups: [[{ id: messageIds[4] }], [{ id: messageIds[3] }]],
    hasOlder: true,
    hasNewer: false,
  });
});

test('an anchored page starts 8 messages after its anchor', async () => {
  const { services, chatId, messageIds } = await createTestChat({ messages: createTexts(100) });

  const page = await getBranchPage(services.database, {
    chatId,
    limit: 1,
    anchorMessageId: messageIds[10],
  });

  expect(page).toMatchObject({ groups: [[{ id: messageIds[18] }]], hasNewer: true });
});

test('a reply and its tool rounds form one group', async () => {
  const { services, chatId } = await createTestChat({ messages: [...toolTurn] });

  const { groups } = await getBranchPage(services.database, {
    chatId,
    limit: 9,
    anchorMessageId: null,
  });

  expect(groups.map(group => group.map(({ role }) => role))).toEqual([
    ['assistant', 'tool', 'assistant'],
    ['user'],
  ]);
});

test('a page reaches back to the start of a reply with tool rounds', async () => {
  const { services, chatId, messageIds } = await createTestChat({ messages: [...toolTurn] });

  const page = await getBranchPage(services.database, { chatId, limit: 1, anchorMessageId: null });

  expect(page.groups[0].map(({ id }) => id)).toEqual(messageIds.slice(1));
});

test('an anchored page reaches forward to the end of a reply with tool rounds', async () => {
  const { services, chatId, messageIds } = await createTestChat({
    messages: [...createTexts(8), ...toolTurn, 'next question'],
  });

  const page = await getBranchPage(services.database, {
    chatId,
    limit: 9,
    anchorMessageId: messageIds[1],
  });

  expect(page.groups[0].map(({ id }) => id)).toEqual(messageIds.slice(9, 12));
});

test('history is read only up to the first user message beyond the budget', async () => {
  const { services, messageIds } = await createTestChat({ messages: createTexts(1000) });

  const history = await loadHistory(services.database, messageIds[999], 300);

  expect(history[0].content).toBe('text 848');
});
