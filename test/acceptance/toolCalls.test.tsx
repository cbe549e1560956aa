import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { z } from 'zod';

import { createTextResult, type FakeTool } from '../../dev/fakeToolServer';
import { renderApp } from '../renderApp';
import { seedChat } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { seedToolServer } from '../support/seedToolServer';
import { pressButton } from '../support/userActions';

const toolCall = { name: 'send_mail', arguments: { to: 'maren@example.com' } };

/** Opens a chat in which the model has asked for `toolCalls` and no decision has been made. */
async function renderPendingApproval({
  toolCalls = [toolCall],
  runTool = (() => createTextResult('Mail sent')) as FakeTool['runTool'],
} = {}) {
  const tool = {
    name: 'send_mail',
    description: '',
    inputSchema: z.object({ to: z.string() }),
    runTool,
  };
  const app = await renderApp({
    async seed(services) {
      const { server: providerServer, chatModel } = await seedProvider(services);
      const { server: toolServer } = await seedToolServer(services, {
        name: 'Mail',
        tools: [tool],
      });
      await seedChat(services, {
        modelId: chatModel.id,
        toolsOn: true,
        draftText: 'Write to Maren',
      });
      return { providerServer, toolServer };
    },
  });
  app.seeded.providerServer.queueReply({ toolCalls });
  await pressButton(app.user, /Test chat/);
  await pressButton(app.user, 'Send');
  await waitFor(() =>
    expect(screen.getAllByText('Needs your approval')).toHaveLength(toolCalls.length)
  );
  return { app, ...app.seeded };
}

test('acceptance check 6: after Deny the model receives "User denied" and the turn completes', async () => {
  const { app, providerServer, toolServer } = await renderPendingApproval();
  expect(screen.getByText('send_mail')).toBeOnTheScreen();
  expect(screen.getByText(/"to": "maren@example.com"/)).toBeOnTheScreen();
  providerServer.queueReply({ content: 'I did not send it.' });

  await pressButton(app.user, 'Deny');

  expect(await screen.findByText('I did not send it.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Regenerate' })).toBeOnTheScreen();
  expect(providerServer.getRequests('chat')[1]?.body.messages).toContainEqual(
    expect.objectContaining({ role: 'tool', content: 'User denied' })
  );
  expect(toolServer.calls).toEqual([]);
});

test('shows the result of an allowed call in its expanded row', async () => {
  const { app, providerServer } = await renderPendingApproval();
  providerServer.queueReply({ content: 'All done.' });
  await pressButton(app.user, 'Allow');
  await screen.findByText('All done.');

  await pressButton(app.user, /send_mail/);

  expect(await screen.findByText('Mail sent')).toBeOnTheScreen();
});

test('runs a call once after a double tap on Allow', async () => {
  const { providerServer, toolServer } = await renderPendingApproval();
  providerServer.queueReply({ content: 'All done.' });
  const allowButton = screen.getByRole('button', { name: 'Allow' });

  fireEvent.press(allowButton);
  fireEvent.press(allowButton);

  await screen.findByText('All done.');
  expect(toolServer.calls).toHaveLength(1);
});

test('does not approve a second call with the second half of a double tap', async () => {
  const otherCall = { ...toolCall, arguments: { to: 'everyone@example.com' } };
  const { app, providerServer, toolServer } = await renderPendingApproval({
    toolCalls: [toolCall, otherCall],
  });
  providerServer.queueReply({ content: 'All done.' });

  for (const button of screen.getAllByRole('button', { name: 'Allow' })) fireEvent.press(button);
  await app.user.press(await screen.findByRole('button', { name: 'Deny', disabled: false }));

  await screen.findByText('All done.');
  expect(toolServer.calls).toEqual([{ name: 'send_mail', input: { to: 'maren@example.com' } }]);
});

test('runs the next call without asking after Always allow', async () => {
  const { app, providerServer, toolServer } = await renderPendingApproval();
  providerServer.queueReply({ toolCalls: [toolCall] });
  providerServer.queueReply({ content: 'All done.' });

  await pressButton(app.user, 'Always allow');

  await screen.findByText('All done.');
  expect(toolServer.calls).toHaveLength(2);
});

test('does not run a call again when the reply after it is retried', async () => {
  const { app, providerServer, toolServer } = await renderPendingApproval();
  providerServer.queueError({ status: 429 });
  providerServer.queueReply({ content: 'All done.' });
  await pressButton(app.user, 'Allow');

  await pressButton(app.user, 'Retry');

  await screen.findByText('All done.');
  expect(toolServer.calls).toHaveLength(1);
});

test('continues a turn that was killed while it awaited approval', async () => {
  const { app, providerServer, toolServer } = await renderPendingApproval();
  providerServer.queueReply({ content: 'All done.' });
  const { user } = await app.relaunch();
  await pressButton(user, /Test chat/);

  await pressButton(user, 'Allow');

  await screen.findByText('All done.');
  expect(toolServer.calls).toHaveLength(1);
});

test('does not offer a call again that was running when the app was killed', async () => {
  const { app, toolServer } = await renderPendingApproval({ runTool: () => new Promise(() => {}) });
  await pressButton(app.user, 'Allow');
  await waitFor(() => expect(toolServer.calls).toHaveLength(1));

  const { user } = await app.relaunch();
  await pressButton(user, /Test chat/);

  expect(await screen.findByText('Interrupted')).toBeOnTheScreen();
  expect(screen.queryByText('Needs your approval')).toBeNull();
  expect(toolServer.calls).toHaveLength(1);
});
