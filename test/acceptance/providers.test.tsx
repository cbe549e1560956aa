import { screen } from '@testing-library/react-native';

import { listModels, listProviders } from '../../src/providers';
import { renderApp } from '../renderApp';
import { openProviders, openSeededProvider } from '../support/providerScreens';
import { seedProvider, startTestProvider } from '../support/seedProvider';
import { startLoopbackServer } from '../support/startLoopbackServer';
import { fillField, pressButton } from '../support/userActions';

/** On a fresh install, fills in a custom endpoint. The defaults are those of a fake provider. */
async function renderNewProvider(values: { baseUrl?: string; apiKey?: string } = {}) {
  const server = await startTestProvider();
  const { user, services, platform } = await renderApp();
  await pressButton(user, 'Add a provider');
  await pressButton(user, 'Custom endpoint');
  await fillField(user, 'Display name', 'Work gateway');
  await fillField(user, 'Base URL', values.baseUrl ?? server.baseUrl);
  await fillField(user, 'API key', values.apiKey ?? server.apiKey);
  return { user, services, platform, server };
}

async function renderSavedProvider() {
  const app = await renderApp({ seed: services => seedProvider(services) });
  await openSeededProvider(app.user);
  return app;
}

test('acceptance check 1: a fresh install asks for a provider and sends nothing', async () => {
  const { platform } = await renderApp();

  expect(await screen.findByText('Add a provider to start')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Add a provider' })).toBeEnabled();
  expect(platform.network.requests).toEqual([]);
});

test('acceptance check 2: testing a valid key gives status ok and lists the models', async () => {
  const { user, services } = await renderNewProvider();

  await pressButton(user, 'Test and fetch models');

  expect(await screen.findByText('Connected')).toBeOnTheScreen();
  expect(await screen.findByText('Demo Chat')).toBeOnTheScreen();
  expect(await listProviders(services.database)).toMatchObject([{ status: 'ok', modelCount: 5 }]);
});

test('acceptance check 2: testing a wrong key gives status error and "Key rejected"', async () => {
  const { user, services } = await renderNewProvider({ apiKey: 'sk-wrong-key' });

  await pressButton(user, 'Test and fetch models');

  expect(await screen.findByText('Key rejected')).toBeOnTheScreen();
  expect(await listProviders(services.database)).toMatchObject([{ status: 'error' }]);
});

describe('a new provider', () => {
  test('connects once a rejected key is replaced from the clipboard', async () => {
    const { user, platform, server } = await renderNewProvider({ apiKey: 'sk-wrong-key' });
    await pressButton(user, 'Test and fetch models');
    platform.device.clipboardText = `Bearer ${server.apiKey}\n`;

    await pressButton(user, 'Paste new key');
    await pressButton(user, 'Test and fetch models');

    expect(await screen.findByText('Connected')).toBeOnTheScreen();
  });

  test('opens the tabs on a second Save, after the first showed a failed test', async () => {
    const { user } = await renderNewProvider({ apiKey: 'sk-wrong-key' });
    await pressButton(user, 'Save');
    await screen.findByText('Key rejected');

    await pressButton(user, 'Save');

    expect(await screen.findByRole('tab', { name: 'Chats' })).toBeSelected();
  });

  test('gets its models when it is saved without a test', async () => {
    const { user, services } = await renderNewProvider();

    await pressButton(user, 'Save');

    await screen.findByRole('tab', { name: 'Chats' });
    expect(await listProviders(services.database)).toMatchObject([{ status: 'ok', modelCount: 5 }]);
  });

  test('is not saved with an invalid address and key, and each field names its cause', async () => {
    const { user, services } = await renderNewProvider({
      baseUrl: 'ftp://127.0.0.1',
      apiKey: 'sk-one two',
    });

    await pressButton(user, 'Save');

    expect(await screen.findByText(/must start with https/)).toBeOnTheScreen();
    expect(screen.getByText(/key contains a space/)).toBeOnTheScreen();
    expect(await listProviders(services.database)).toEqual([]);
  });

  test('shows the address that a pasted endpoint URL resolves to, without its secrets', async () => {
    await renderNewProvider({ baseUrl: ' 127.0.0.1:8080/v1/chat/completions/?key=secret ' });

    expect(screen.getByText(/^Chats are sent/)).toHaveTextContent(
      'Chats are sent to http://127.0.0.1:8080/v1/chat/completions'
    );
  });

  test('explains a web page in place of JSON', async () => {
    const { origin } = await startLoopbackServer(response => {
      response.writeHead(200, { 'Content-Type': 'text/html' }).end('<html>Sign in</html>');
    });
    const { user } = await renderNewProvider({ baseUrl: origin });

    await pressButton(user, 'Test and fetch models');

    expect(await screen.findByText('Not an API address')).toBeOnTheScreen();
  });

  test('explains a localhost that refuses the connection', async () => {
    const { user, server } = await renderNewProvider();
    await server.close();

    await pressButton(user, 'Test and fetch models');

    expect(await screen.findByText(/is this phone itself/)).toBeOnTheScreen();
  });

  test('is not saved with a public http:// address until the user confirms', async () => {
    const { user, services } = await renderNewProvider({ baseUrl: 'http://llm.example.com/v1' });

    await pressButton(user, 'Save');

    expect(await screen.findByText('Use an unencrypted address?')).toBeOnTheScreen();
    expect(await listProviders(services.database)).toEqual([]);
  });

  test('shows the error of an invalid header name in the header sheet', async () => {
    const { user } = await renderNewProvider();
    await pressButton(user, 'Extra headers');
    await fillField(user, 'Header name', 'Project ID');

    await pressButton(user, 'Done');

    expect(await screen.findByText(/^Use letters, digits and hyphens/)).toBeOnTheScreen();
  });

  test('drops a header that was left blank', async () => {
    const { user } = await renderNewProvider();
    await pressButton(user, 'Extra headers');

    await pressButton(user, 'Done');

    expect(await screen.findByRole('button', { name: 'Extra headers' })).toHaveTextContent(/None/);
  });

  test('sends its extra headers', async () => {
    const { user, server } = await renderNewProvider();
    await pressButton(user, 'Extra headers');
    await fillField(user, 'Header name', 'X-Project-ID');
    await fillField(user, 'Header value', 'flat-move');
    await pressButton(user, 'Done');

    await pressButton(user, 'Test and fetch models');

    expect((await server.waitForRequest('models')).headers['x-project-id']).toBe('flat-move');
  });
});

describe('a saved provider', () => {
  test.each([
    { choice: 'Remove them', authorization: undefined },
    { choice: 'Keep them', authorization: 'Bearer sk-keyfold-dev-9fA2' },
  ])(
    'sends a new origin the authorization $authorization after "$choice"',
    async ({ choice, authorization }) => {
      const otherServer = await startTestProvider();
      const { user } = await renderSavedProvider();
      await fillField(user, 'Base URL', otherServer.baseUrl);
      await pressButton(user, 'Test and fetch models');

      await user.press(await screen.findByRole('radio', { name: choice }));
      await pressButton(user, 'Continue');

      expect((await otherServer.waitForRequest('models')).headers.authorization).toBe(
        authorization
      );
    }
  );

  test('keeps its name when an edit is discarded', async () => {
    const { user } = await renderSavedProvider();
    await fillField(user, 'Display name', 'Renamed');

    await pressButton(user, 'Back');
    await pressButton(user, 'Discard');

    expect(await screen.findByRole('button', { name: 'Demo provider' })).toBeOnTheScreen();
  });

  test('is deleted with its models and its key', async () => {
    const { user, services } = await renderSavedProvider();

    await pressButton(user, 'Delete provider');
    await pressButton(user, 'Delete');

    expect(await screen.findByText('Add a provider to start')).toBeOnTheScreen();
    expect(await listModels(services.database)).toEqual([]);
    expect(await services.keystore.listAliases()).toEqual([]);
  });

  test('shows its failure in the list after "Test all providers"', async () => {
    const { user, seeded } = await renderApp({ seed: services => seedProvider(services) });
    seeded.server.queueError({ status: 429 });
    await openProviders(user);

    await pressButton(user, 'Test all providers');

    expect(await screen.findByText('Rate limited, retry later')).toBeOnTheScreen();
  });
});
