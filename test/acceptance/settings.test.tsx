import { screen, waitFor } from '@testing-library/react-native';

import { deleteProvider, testProvider } from '../../src/providers';
import { renderApp } from '../renderApp';
import type { TestServices } from '../support/createTestServices';
import { expectTexts } from '../support/renderHome';
import { seedChat, sendText } from '../support/seedChat';
import { seedProvider, type SeededProvider } from '../support/seedProvider';
import { seedRequests, seedUsage, subtractDays } from '../support/seedUsage';
import { fillField, openTab, pressButton, type User } from '../support/userActions';

type Seed = (services: TestServices, seededProvider: SeededProvider) => Promise<unknown>;

async function renderSettings(seed?: Seed) {
  const app = await renderApp({
    async seed(services) {
      const seededProvider = await seedProvider(services);
      await seed?.(services, seededProvider);
      return seededProvider;
    },
  });
  await openTab(app.user, 'Settings');
  return app;
}

async function renderSettingsRow(rowTitle: string, seed?: Seed) {
  const app = await renderSettings(seed);
  await pressButton(app.user, rowTitle);
  return app;
}

async function selectOption(user: User, name: string) {
  await user.press(await screen.findByRole('radio', { name }));
}

describe('settings', () => {
  test('a change of language applies at once', async () => {
    const { user } = await renderSettingsRow('Language');

    await selectOption(user, '简体中文');

    expect(await screen.findByRole('heading', { name: '设置' })).toBeOnTheScreen();
  });

  test('the theme holds after a relaunch', async () => {
    const { user, relaunch } = await renderSettings();
    await selectOption(user, 'Dark');
    await screen.findByRole('radio', { name: 'Dark', checked: true });

    await relaunch();

    expect(await screen.findByRole('heading', { name: 'Chats' })).toHaveStyle({ color: '#F1F5F8' });
  });

  test('a setting that cannot be stored shows an error', async () => {
    const { user, platform } = await renderSettings();
    jest.spyOn(platform.settingsStorage, 'setItem').mockRejectedValue(new Error('write failed'));

    await selectOption(user, 'Dark');

    expect(await screen.findByText('Something went wrong')).toBeOnTheScreen();
  });

  test('the default model is chosen in the model picker', async () => {
    const { user, services, seeded } = await renderSettingsRow('Default model');

    await user.press(await screen.findByText('Demo Reasoner'));

    await waitFor(() =>
      expect(services.settings.getSettings().defaultModelId).toBe(seeded.reasoningModel.id)
    );
  });

  test('About shows the licence text of a dependency', async () => {
    const { user } = await renderSettingsRow('About');
    await pressButton(user, 'Open-source licences');

    await fillField(user, 'Search packages', 'papaparse');
    await pressButton(user, 'papaparse');

    expect(await screen.findByText(/Copyright \(c\) 2015 Matthew Holt/)).toBeOnTheScreen();
  });
});

describe('network activity', () => {
  const renderNetworkActivity = (seed?: Seed) => renderSettingsRow('Network activity', seed);

  test('lists a request that ends while the screen is open', async () => {
    const { services, seeded } = await renderNetworkActivity();
    await screen.findByText('No requests');

    await testProvider(services, seeded.provider.id);

    expect(await screen.findByText('1 host, added by you')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Demo provider' })).toBeOnTheScreen();
  });

  test('does not claim the host of a deleted provider as configured', async () => {
    const { services, seeded } = await renderNetworkActivity((seedServices, { provider }) =>
      testProvider(seedServices, provider.id)
    );
    await screen.findByText('1 host, added by you');

    await deleteProvider(services, seeded.provider.id);

    expect(await screen.findByText('1 host isn’t in your settings')).toBeOnTheScreen();
  });

  test('Clear empties the log', async () => {
    const { user } = await renderNetworkActivity(({ database }) => seedRequests(database, [{}]));

    await pressButton(user, 'Clear');
    await pressButton(user, 'Clear log');

    expect(await screen.findByText('No requests')).toBeOnTheScreen();
  });

  test('Revoke withdraws the approval of one image host', async () => {
    const { user, services } = await renderNetworkActivity(({ settings }) =>
      settings.updateSettings({
        approvedImageOrigins: ['https://a.example.com', 'https://b.example.com'],
      })
    );

    await pressButton(user, 'Revoke a.example.com');

    await waitFor(() =>
      expect(services.settings.getSettings().approvedImageOrigins).toEqual([
        'https://b.example.com',
      ])
    );
  });
});

describe('usage', () => {
  const renderUsage = (seed?: Seed) => renderSettingsRow('Usage', seed);

  test('counts a chat reply under its model', async () => {
    await renderUsage(async (services, { chatModel }) => {
      const { chatId } = await seedChat(services, { modelId: chatModel.id });
      await sendText(services, chatId, 'hello');
    });

    expect(await screen.findByText('Demo Chat')).toBeOnTheScreen();
    expect(screen.getByText(/^\d+ tokens · 1 request$/)).toBeOnTheScreen();
  });

  test('says why a model has no cost', async () => {
    await renderUsage(({ database }) =>
      seedUsage(database, [
        { modelName: 'A', tokensIn: 3, isLocal: true },
        { modelName: 'B', tokensIn: 2, costUsd: 0 },
        { modelName: 'C', tokensIn: 1, costUsd: null },
      ])
    );

    await expectTexts(/^(Local|Free|No price)$/, ['Local', 'Free', 'No price']);
  });

  test('exports the selected period', async () => {
    const { user, platform } = await renderUsage(({ database }) =>
      seedUsage(database, [{ createdAt: subtractDays(20) }])
    );
    await screen.findByText('No usage in this period');

    await selectOption(user, '30 days');
    await pressButton(user, 'Export CSV');

    await waitFor(() =>
      expect(String(platform.device.sharedFiles[0]?.contents)).toContain('Demo Chat,1,100,20')
    );
  });
});
