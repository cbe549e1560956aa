import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listServerTools } from '../../src/tools';
import { renderApp } from '../renderApp';
import type { TestServices } from '../support/createTestServices';
import { seedProvider } from '../support/seedProvider';
import { seedToolServer, startTestToolServer } from '../support/seedToolServer';
import { startLoopbackServer } from '../support/startLoopbackServer';
import { fillField, openTab } from '../support/userActions';

async function openToolServers<Seeded>(seed: (services: TestServices) => Promise<Seeded>) {
  const app = await renderApp({
    seed: services => seedProvider(services).then(() => seed(services)),
  });
  await openTab(app.user, 'Settings');
  await app.user.press(await screen.findByText('Tool servers'));
  return app;
}

async function openCalendarEditor() {
  const app = await openToolServers(seedToolServer);
  await app.user.press(await screen.findByText('Calendar'));
  await screen.findByText('create_event');
  return app;
}

test('lists the tools of a new server once its refused auth header is corrected', async () => {
  const { user, seeded: server } = await openToolServers(() => startTestToolServer());
  await user.press(await screen.findByText('Add a tool server'));
  await fillField(user, 'Name', 'Calendar');
  await fillField(user, 'URL', server.url);
  await user.press(screen.getByText('Connect'));
  await screen.findByText('Access refused');

  await fillField(user, 'Auth header (optional)', server.authValue);
  await user.press(await screen.findByText('Connect'));

  expect(await screen.findByText('Found 6 tools')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Auto-approve create_event')).not.toBeChecked();
});

test('stores the switches of a tool at once', async () => {
  const { user, services, seeded } = await openCalendarEditor();

  fireEvent(screen.getByLabelText('Auto-approve create_event'), 'valueChange', true);
  await user.press(screen.getByLabelText('Enable delete_event'));

  await waitFor(async () =>
    expect((await listServerTools(services.database, seeded.serverId)).slice(0, 2)).toMatchObject([
      { name: 'create_event', enabled: true, autoApprove: true },
      { name: 'delete_event', enabled: false, autoApprove: false },
    ])
  );
});

test('does not send the saved auth header to a new origin unless the user keeps it', async () => {
  const otherServer = await startLoopbackServer(response => response.writeHead(401).end());
  const { user } = await openCalendarEditor();
  await fillField(user, 'URL', `${otherServer.origin}/mcp`);

  await user.press(await screen.findByText('Connect'));
  await user.press(await screen.findByText('Continue'));

  await screen.findByText('Access refused');
  expect(otherServer.requests.map(request => request.headers.authorization)).toEqual([undefined]);
});

test('returns to the empty list after a server is deleted', async () => {
  const { user } = await openCalendarEditor();

  await user.press(screen.getByText('Delete server'));
  await user.press(await screen.findByText('Delete'));

  expect(await screen.findByText('No tool servers yet')).toBeOnTheScreen();
});
