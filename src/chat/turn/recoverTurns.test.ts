import { createTestChat } from '../../../test/support/createTestChat';
import { resolveToolCall } from '../../tools';
import { recoverTurns } from './recoverTurns';

const call = { id: 'call', name: 'list_events', argumentsJson: '{}' };

test('does not ask again for an approval that later messages follow', async () => {
  const toolRun = { ...resolveToolCall([], call), status: 'awaiting_approval' } as const;
  const { services, readBranch } = await createTestChat({
    messages: [
      'question',
      { toolCalls: [call] },
      { role: 'tool', state: 'pending', toolCallId: call.id, toolRun },
      { role: 'user', content: 'next question' },
    ],
  });

  await recoverTurns(services.database, services.chatTurns);

  expect((await readBranch())[2].toolRun).toMatchObject({ status: 'interrupted' });
});
