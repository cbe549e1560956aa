import { screen } from '@testing-library/react-native';

import { openTestChat, renderChat, typeAndSend } from '../support/renderChat';
import { pressButton } from '../support/userActions';

const messages = ['First question', 'First **answer**'];

test('Copy puts the Markdown of every round of a reply on the clipboard', async () => {
  const { user, platform } = await renderChat({
    messages: ['question', 'Let me **look**.', { role: 'tool', content: 'result' }, 'Found it.'],
  });

  await pressButton(user, 'Copy');

  expect(platform.device.clipboardText).toBe('Let me **look**.\n\nFound it.');
});

test('editing a question answers it on a new branch', async () => {
  const { user, server } = await renderChat({ messages });
  server.queueReply({ content: 'New answer' });

  await user.longPress(await screen.findByText('First question'));
  await pressButton(user, 'Edit');
  await user.paste(await screen.findByDisplayValue('First question'), 'Edited question');
  await pressButton(user, 'Done');

  expect(await screen.findByText('New answer')).toBeOnTheScreen();
  expect(screen.getByText('2/2')).toBeOnTheScreen();
});

test('an edit that cannot be stored returns to the editor', async () => {
  const { user, services } = await renderChat({ messages });
  await pressButton(user, 'Edit');
  await user.paste(await screen.findByDisplayValue('First **answer**'), 'Edited answer');
  await services.database.execute('PRAGMA query_only = ON');

  await pressButton(user, 'Done');

  await screen.findByText('Storage problem');
  expect(await screen.findByDisplayValue('Edited answer')).toBeOnTheScreen();
});

test('a reply that failed halfway can be continued', async () => {
  const { user, server } = await renderChat({
    messages: [
      'question',
      { content: 'One, two,', state: 'error', error: { code: 'reply_interrupted', detail: '' } },
    ],
  });
  server.queueReply({ content: ' three.' });

  await pressButton(user, 'Continue');

  expect(await screen.findByText('One, two, three.')).toBeOnTheScreen();
});

test('the active branch survives a relaunch', async () => {
  const { user, relaunch } = await renderChat({ messages });
  await pressButton(user, 'Regenerate');
  await pressButton(user, 'Previous branch');
  await screen.findByText('1/2');

  await openTestChat((await relaunch()).user);

  expect(await screen.findByText('1/2')).toBeOnTheScreen();
});

test('a question whose reply was deleted can be answered again', async () => {
  const { user, server } = await renderChat({ messages });
  server.queueReply({ content: 'New answer' });
  await pressButton(user, 'More actions');
  await pressButton(user, 'Delete message');
  await pressButton(user, 'Delete');

  await pressButton(user, 'Get a reply');

  expect(await screen.findByText('New answer')).toBeOnTheScreen();
});

test('reasoning is collapsed until its row is pressed', async () => {
  const { user } = await renderChat({
    messages: ['question', { content: 'answer', reasoning: 'Step one', reasoningDurationMs: 6000 }],
  });
  await screen.findByText('Thought for 6 s');
  expect(screen.queryByText('Step one')).toBeNull();

  await pressButton(user, 'Thought for 6 s');

  expect(screen.getByText('Step one')).toBeOnTheScreen();
});

test('a reply shows its tokens, cost and time', async () => {
  await renderChat({
    messages: [
      'question',
      { content: 'answer', tokensIn: 2184, tokensOut: 236, costUsd: 0.0051, durationMs: 3400 },
    ],
  });

  expect(await screen.findByText('2,184 in · 236 out · $0.0051 · 3.4 s')).toBeOnTheScreen();
});

test.each([
  ['length', 'Reply cut off'],
  ['content_filter', 'Reply blocked'],
] as const)('the finish reason %s shows "%s"', async (finishReason, title) => {
  const { user, server } = await renderChat();
  server.queueReply({ content: 'Start', finishReason });

  await typeAndSend(user, 'hello');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('the chat marks where history was trimmed', async () => {
  const { user } = await renderChat({
    messages: ['word '.repeat(60), 'answer'],
    overrides: { contextLimit: 64 },
  });

  await typeAndSend(user, 'hello');

  expect(await screen.findByText('The model can’t see earlier messages')).toBeOnTheScreen();
});

test('a message that fails to render does not take down its chat', async () => {
  // React logs the error that the boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const damagedMessage = { content: 'Damaged', images: 'not an array' as unknown as string[] };
  await renderChat({ messages: [damagedMessage, 'Intact answer'] });

  expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  expect(await screen.findByText('Intact answer')).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
});
