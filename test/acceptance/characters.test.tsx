import { screen, waitFor } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import type { ScriptedFile } from '../../dev/node/scriptedDevice';
import {
  createCharacter,
  getCharacter,
  listCharacters,
  type CharacterDraft,
} from '../../src/characters';
import { GreetingsRow } from '../../src/screens/characters/editor/GreetingsRow';
import { TagChips } from '../../src/screens/characters/editor/TagChips';
import type { CharacterFormValues } from '../../src/screens/characters/editor/useCharacterForm';
import { LorebookRow } from '../../src/screens/characters/lorebook/LorebookRow';
import {
  createCardPng,
  createCharacterDraft,
  createLorebookEntry,
  createVersion2Card,
} from '../fixtures/cards';
import { createJpeg, createPng } from '../fixtures/imageFiles';
import { renderApp, type RenderedApp } from '../renderApp';
import { renderComponent } from '../support/renderComponent';
import { seedProvider } from '../support/seedProvider';
import { fillField, pressButton } from '../support/userActions';

const version2File = {
  name: 'maren.png',
  contents: createCardPng(
    createVersion2Card({
      description: '{{char}} keeps the light.',
      personality: 'Dry',
      scenario: 'A storm',
      first_mes: 'Come in, {{user}}. I am {{char}}.',
    })
  ),
};
const version1File = { name: 'tom.json', contents: '{ "name": "Tom", "first_mes": "Evening." }' };
const plainImageFile = { name: 'harbour.png', contents: createPng() };

async function renderCharactersTab(...drafts: Partial<CharacterDraft>[]) {
  const app = await renderApp({
    async seed(services) {
      const { chatModel } = await seedProvider(services);
      await services.settings.updateSettings({ defaultModelId: chatModel.id });
      for (const draft of drafts) await createCharacter(services, createCharacterDraft(draft));
    },
  });
  await app.user.press(await screen.findByRole('tab', { name: 'Characters' }));
  return app;
}

async function renderEditor(draft: Partial<CharacterDraft> = {}) {
  const app = await renderCharactersTab(draft);
  await pressButton(app.user, 'Maren');
  return app;
}

async function importFiles({ user, platform }: RenderedApp, ...files: ScriptedFile[]) {
  platform.device.filesToPick = files;
  await pressButton(user, 'Import card');
}

async function saveAndLoadCharacter({ user, services }: RenderedApp) {
  await pressButton(user, 'Save');
  await screen.findByRole('tab', { name: 'Characters' });
  const [summary] = await listCharacters(services.database);
  return getCharacter(services.database, summary!.id);
}

describe('import', () => {
  test('acceptance check 7: a version 2 PNG fills the fields, and its chat opens with the first message', async () => {
    const app = await renderCharactersTab();

    await importFiles(app, version2File);
    await pressButton(app.user, 'Maren');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Maren');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('{{char}} keeps the light.');
    expect(screen.getByLabelText('Personality')).toHaveDisplayValue('Dry');
    expect(screen.getByLabelText('Scenario')).toHaveDisplayValue('A storm');

    await pressButton(app.user, 'Start chat');

    expect(await screen.findByText('Come in, User. I am Maren.')).toBeOnTheScreen();
  });

  test('acceptance check 8: a plain PNG gives "Not a recognised card" and no record', async () => {
    const app = await renderCharactersTab();

    await importFiles(app, plainImageFile);

    expect(await screen.findByText('Not a recognised card')).toBeOnTheScreen();
    expect(await listCharacters(app.services.database)).toEqual([]);
  });

  test('reports on each of several files, the most severe result first', async () => {
    const app = await renderCharactersTab();

    await importFiles(app, version2File, version1File, plainImageFile);

    expect(await screen.findByText('Imported 2 of 3 cards')).toBeOnTheScreen();
    const [first, second, third] = screen.getAllByText(/has no card data|^Version \d card/);
    expect(first).toHaveTextContent('harbour.png has no card data.');
    expect(second).toHaveTextContent(/^Version 1 card · An older format/);
    expect(third).toHaveTextContent('Version 2 card');
  });

  test('returns to the report from a card that was opened in it', async () => {
    const app = await renderCharactersTab();
    await importFiles(app, version1File, plainImageFile);
    await app.user.press(await screen.findByText(/^Version 1 card/));
    await waitFor(() => expect(screen.queryByText('Imported 1 of 2 cards')).not.toBeOnTheScreen());
    await screen.findByRole('button', { name: 'Save' });

    await pressButton(app.user, 'Back');

    expect(await screen.findByText('Imported 1 of 2 cards')).toBeOnTheScreen();
  });
});

describe('starting a chat', () => {
  test('offers an alternate greeting as a branch', async () => {
    const { user } = await renderCharactersTab({
      firstMes: 'Come in.',
      altGreetings: ['You again.'],
    });
    await pressButton(user, 'Start chat with Maren');

    await pressButton(user, 'Next branch');

    expect(await screen.findByText('You again.')).toBeOnTheScreen();
  });

  test('asks for a model when the default model no longer exists', async () => {
    const { user, services } = await renderCharactersTab({ firstMes: 'Come in.' });
    await services.settings.updateSettings({ defaultModelId: 'deleted' });
    await pressButton(user, 'Start chat with Maren');

    await user.press(await screen.findByText('Demo Reasoner'));

    expect(await screen.findByText('Come in.')).toBeOnTheScreen();
  });

  test('greets the user by the name that they entered', async () => {
    const { user } = await renderEditor({ firstMes: 'Come in, {{user}}.' });
    await pressButton(user, 'You appear as');
    await fillField(user, 'Your name', 'Sam');
    await pressButton(user, 'Save');

    await pressButton(user, 'Start chat');

    expect(await screen.findByText('Come in, Sam.')).toBeOnTheScreen();
  });

  test('saves a new character first', async () => {
    const { user } = await renderCharactersTab();
    await pressButton(user, 'Create a character');
    await fillField(user, 'Name', 'Odile');
    await fillField(user, 'First message', 'I am {{char}}.');

    await pressButton(user, 'Start chat');

    expect(await screen.findByText('I am Odile.')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test('requires a name', async () => {
    const { user } = await renderCharactersTab();
    await pressButton(user, 'Create a character');

    await pressButton(user, 'Save');

    expect(await screen.findByText('Give this character a name.')).toBeOnTheScreen();
  });

  test('saves a picked photo as the avatar', async () => {
    const app = await renderEditor();
    app.platform.device.filesToPick = [{ name: 'photo.jpg', contents: createJpeg() }];
    const getFileUri = jest.spyOn(app.services.fileSystem, 'getFileUri');
    await pressButton(app.user, 'Change avatar');
    await waitFor(() => expect(getFileUri).toHaveBeenCalled());

    expect((await saveAndLoadCharacter(app)).avatarPath).toMatch(/^avatars\/.+\.jpg$/);
  });

  test('asks before discarding a change to the lorebook', async () => {
    const { user } = await renderEditor({ characterBook: { entries: [createLorebookEntry()] } });
    await pressButton(user, 'Lorebook');
    await fillField(user, 'Messages to scan', '5');
    await pressButton(user, 'Close');

    await pressButton(user, 'Back');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('an export includes the unsaved changes', async () => {
    const { user, platform } = await renderEditor();
    await fillField(user, 'Name', 'Holt');

    await pressButton(user, 'Export as JSON');

    await waitFor(() => expect(platform.device.sharedFiles).toMatchObject([{ name: 'Holt.json' }]));
  });

  test('deleting the only character returns to the empty list', async () => {
    const { user } = await renderEditor();
    await pressButton(user, 'Delete character');

    await pressButton(user, 'Delete');

    expect(await screen.findByText('No characters yet')).toBeOnTheScreen();
  });
});

describe('editor rows without the app', () => {
  function GreetingsForm({ altGreetings }: { altGreetings: string[] }) {
    const { control } = useForm<CharacterFormValues>({ defaultValues: { altGreetings } });
    return <GreetingsRow control={control} />;
  }

  test('adds tags without repeating one', async () => {
    const onChange = jest.fn();
    const { user } = renderComponent(<TagChips tags={['Story']} onChange={onChange} />);
    await pressButton(user, 'Add tag');
    await fillField(user, 'Tag', 'Mystery, Story');

    await pressButton(user, 'Add');

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(['Story', 'Mystery']));
  });

  test('removes a tag that was collapsed', async () => {
    const onChange = jest.fn();
    const tags = ['A', 'B', 'C', 'D', 'E'];
    const { user } = renderComponent(<TagChips tags={tags} onChange={onChange} />);
    await pressButton(user, 'Show all tags');

    await pressButton(user, 'Remove tag E');

    expect(onChange).toHaveBeenCalledWith(['A', 'B', 'C', 'D']);
  });

  test('adds a greeting after the existing one', async () => {
    const { user } = renderComponent(<GreetingsForm altGreetings={['You again.']} />);
    await pressButton(user, 'Alternate greetings');
    await pressButton(user, 'Add greeting');
    await user.paste(await screen.findByDisplayValue(''), 'Evening.');

    await pressButton(user, 'Done');

    expect(await screen.findByRole('button', { name: 'Greeting 2' })).toHaveTextContent(
      /Evening\./
    );
  });

  test('adds an entry to a character without a lorebook', async () => {
    const onChange = jest.fn();
    const { user } = renderComponent(<LorebookRow lorebook={null} onChange={onChange} />);
    await pressButton(user, 'Lorebook');
    await pressButton(user, 'Add entry');
    await fillField(user, 'Keywords', 'lamp，灯');
    await fillField(user, 'Text', 'It burns oil.');

    await pressButton(user, 'Done');

    const entries = [{ keys: ['lamp', '灯'], content: 'It burns oil.', enabled: true }];
    await waitFor(() => expect(onChange.mock.calls).toMatchObject([[{ entries }]]));
  });

  test('warns of a lorebook pattern that never matches', async () => {
    const lorebook = { entries: [createLorebookEntry({ keys: ['/lamp(?!post)/'] })] };
    const { user } = renderComponent(<LorebookRow lorebook={lorebook} onChange={jest.fn()} />);

    await pressButton(user, 'Lorebook');

    expect(await screen.findByText('1 pattern never matches')).toBeOnTheScreen();
  });
});
