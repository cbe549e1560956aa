import { createTestChat } from '../../../test/support/createTestChat';
import { countRows } from '../../../test/support/databaseFile';
import { suggestTitle } from './suggestTitle';

test.each([
  ['quotation marks', '“Days in Porto”'],
  ['Markdown', '# **Days in Porto**'],
  ['an explanation', '\nDays in Porto\n\nThis title names the trip.'],
])('removes %s from the suggestion', async (_name, content) => {
  const { services, chatId, server } = await createTestChat({ messages: ['Plan Porto'] });
  server.queueReply({ content });

  expect(await suggestTitle(services, chatId)).toBe('Days in Porto');
});

test('rejects a suggestion without text', async () => {
  const { services, chatId, server } = await createTestChat({ messages: ['Plan Porto'] });
  server.queueReply({ content: ' ' });

  await expect(suggestTitle(services, chatId)).rejects.toMatchObject({ code: 'reply_empty' });
});

test('records the usage of the request', async () => {
  const { services, chatId } = await createTestChat({ messages: ['Plan Porto'] });

  await suggestTitle(services, chatId);

  expect(await countRows(services, 'usageRecords')).toBe(1);
});
