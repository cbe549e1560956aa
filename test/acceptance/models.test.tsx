import { screen } from '@testing-library/react-native';

import { getModel } from '../../src/providers';
import { renderApp } from '../renderApp';
import { openSeededProvider } from '../support/providerScreens';
import { seedChat } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { fillField, pressButton } from '../support/userActions';

async function renderModelSettings() {
  const { user, services, seeded } = await renderApp({ seed: services => seedProvider(services) });
  await openSeededProvider(user);
  await pressButton(user, 'Demo Chat');
  return { user, loadModel: () => getModel(services.database, seeded.chatModel.id) };
}

test('saves the edited settings and returns to the provider', async () => {
  const { user, loadModel } = await renderModelSettings();
  await fillField(user, 'Temperature', '0,7');
  await fillField(user, 'Max output tokens', '８，１９２');
  await user.press(screen.getByRole('checkbox', { name: 'Vision' }));

  await pressButton(user, 'Save');

  expect(await screen.findByLabelText('Base URL')).toBeOnTheScreen();
  expect(await loadModel()).toMatchObject({
    temperature: 0.7,
    topP: null,
    maxTokens: 8192,
    caps: ['chat', 'tools', 'search'],
  });
});

test.each([
  { label: 'Top P', text: '1.5', error: /from 0 to 1\./ },
  { label: 'Max output tokens', text: '150000', error: /context limit/ },
])('refuses $text for $label', async ({ label, text, error }) => {
  const { user, loadModel } = await renderModelSettings();
  await fillField(user, label, text);

  await pressButton(user, 'Save');

  expect(await screen.findByText('Fix the marked values to save')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(error);
  expect(await loadModel()).toMatchObject({ topP: null, maxTokens: null });
});

test('refuses extra request fields that are not a JSON object', async () => {
  const { user } = await renderModelSettings();
  await pressButton(user, 'Extra request fields');
  await user.paste(screen.getByDisplayValue(''), '[1, 2]');

  await pressButton(user, 'Done');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a JSON object/);
});

test('opens the settings of a model that is added by its ID', async () => {
  const { user } = await renderApp({ seed: services => seedProvider(services) });
  await openSeededProvider(user);
  await pressButton(user, 'Add model ID');
  await fillField(user, 'Model ID', ' vendor/unlisted ');

  await pressButton(user, 'Add');

  expect(await screen.findByText('Demo provider · vendor/unlisted')).toBeOnTheScreen();
});

describe('the model picker', () => {
  async function renderModelPicker() {
    const { user } = await renderApp({
      seed: async services =>
        seedChat(services, { modelId: (await seedProvider(services)).chatModel.id }),
    });
    await pressButton(user, 'Test chat');
    await pressButton(user, 'Demo Chat');
    await screen.findByText('Demo Reasoner');
    return { user };
  }

  function listModelNames(): string[] {
    return screen.getAllByText(/^Demo [A-Z]/).map(element => element.props.children);
  }

  test('lists only the models that can chat', async () => {
    await renderModelPicker();

    expect(listModelNames()).toEqual(['Demo Chat', 'Demo Reasoner']);
  });

  test('filters by capability', async () => {
    const { user } = await renderModelPicker();

    await user.press(screen.getByRole('checkbox', { name: 'Vision' }));

    expect(listModelNames()).toEqual(['Demo Chat']);
  });

  test('moves a favourite to the top', async () => {
    const { user } = await renderModelPicker();

    await pressButton(user, 'Add Demo Reasoner to favourites');

    await screen.findByText('Favourites');
    expect(listModelNames()).toEqual(['Demo Reasoner', 'Demo Chat']);
  });
});
