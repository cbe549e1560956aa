import { screen, waitFor } from '@testing-library/react-native';

import type { ModelCapability } from '../../src/core';
import { addModel, saveProvider, updateModel } from '../../src/providers';
import * as storeModule from '../../src/state/store';
import { renderApp } from '../renderApp';
import { findFilesContaining } from '../support/findFilesContaining';
import { openSeededProvider } from '../support/providerScreens';
import { seedChat } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { seedToolServer } from '../support/seedToolServer';
import { startLoopbackServer } from '../support/startLoopbackServer';
import { fillField, pressButton, type User } from '../support/userActions';

async function sendMessage(user: User, text: string) {
  await fillField(user, 'Message', text);
  await pressButton(user, 'Send');
}

describe('web search on Gemini', () => {
  async function renderGeminiChat(
    remoteId: string,
    caps: ModelCapability[],
    { toolsOn = false } = {}
  ) {
    const { user } = await renderApp({
      async seed(services) {
        const { provider } = await seedProvider(services, { presetId: 'gemini' });
        const { id: modelId } = await addModel(services.database, provider.id, remoteId);
        await updateModel(services.database, modelId, { caps });
        if (toolsOn) await seedToolServer(services);
        await seedChat(services, { modelId, toolsOn });
      },
    });
    await pressButton(user, /^Test chat/);
    await screen.findByRole('checkbox', { name: 'Tools' });
    return user;
  }

  test('shows the sources and the search suggestion of a reply', async () => {
    const user = await renderGeminiChat('demo-chat', ['chat', 'tools', 'search']);

    await user.press(screen.getByRole('checkbox', { name: 'Search' }));
    await sendMessage(user, 'tides in Porto');

    expect(await screen.findByRole('button', { name: 'Source 1: example.org' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Search for tides in Porto' })).toBeOnTheScreen();
  });

  test('is not offered for a model without the search flag', async () => {
    await renderGeminiChat('demo-chat', ['chat', 'tools']);

    expect(screen.queryByRole('checkbox', { name: 'Search' })).toBeNull();
  });

  test('explains that an older model cannot combine it with tools', async () => {
    const user = await renderGeminiChat('gemini-2.5-pro', ['chat', 'tools', 'search'], {
      toolsOn: true,
    });
    await screen.findByRole('checkbox', { name: 'Tools', checked: true });

    await user.press(screen.getByRole('checkbox', { name: 'Search' }));

    expect(await screen.findByText('Search and tools can’t be combined')).toBeOnTheScreen();
  });
});

test('no secret reaches a file, the store or an error, although the server quotes them all', async () => {
  const server = await startLoopbackServer((response, { url, headers }) =>
    response.writeHead(401).end(`Refused ${url} with ${JSON.stringify(headers)}`)
  );
  const storeStates = recordStoreStates();
  const { user, platform } = await renderApp({
    async seed(services) {
      const provider = await saveProvider(
        services,
        { presetId: 'custom' },
        {
          name: 'Demo provider',
          baseUrl: `${server.origin.replace('//', '//ada:CANARY-password@')}/v1?token=CANARY-query`,
          apiKey: 'CANARY-first-key',
          headers: [{ name: 'X-Team', value: 'CANARY-header' }],
        }
      );
      const model = await addModel(services.database, provider.id, 'demo-chat');
      await seedChat(services, { modelId: model.id });
    },
  });

  await pressButton(user, /^Test chat/);
  await sendMessage(user, 'hello');
  await screen.findByText('Key rejected');
  await pressButton(user, 'Back');
  await openSeededProvider(user);
  await fillField(user, 'API key', 'CANARY-second-key');
  await pressButton(user, 'Test and fetch models');
  await waitFor(() =>
    expect(server.requests[1]?.headers.authorization).toBe('Bearer CANARY-second-key')
  );
  await pressButton(user, 'Details');

  expect(await screen.findByText(/^Refused .*\[redacted\]/)).not.toHaveTextContent(/CANARY/);
  expect(storeStates.join()).toContain('[redacted]');
  expect(storeStates.join()).not.toContain('CANARY');
  expect(findFilesContaining(platform.installDirectory, 'CANARY')).toEqual(['keystore.json']);
});

/** Returns a list that gains the JSON of every state of the next store. */
function recordStoreStates(): string[] {
  const states: string[] = [];
  const { createStore } = storeModule;
  jest.spyOn(storeModule, 'createStore').mockImplementationOnce(services => {
    const store = createStore(services);
    store.subscribe(() => states.push(JSON.stringify(store.getState())));
    return store;
  });
  return states;
}
