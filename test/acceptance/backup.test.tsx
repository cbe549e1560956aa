import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../renderApp';
import { exportFile, PASSPHRASE, readArchiveText, withKeys, withoutKeys } from '../support/backups';
import { createTestServices } from '../support/createTestServices';
import { seedChat } from '../support/seedChat';
import { seedProvider } from '../support/seedProvider';
import { fillField, openTab, pressButton } from '../support/userActions';

async function renderSettings() {
  const app = await renderApp({ seed: seedProvider });
  await openTab(app.user, 'Settings');
  return app;
}

async function submitExportWithKeys(passphrase: string, repeatedPassphrase: string) {
  const app = await renderSettings();
  await pressButton(app.user, /^Export backup/);
  fireEvent(await screen.findByRole('switch', { name: 'Include keys' }), 'valueChange', true);
  await fillField(app.user, 'Passphrase', passphrase);
  await fillField(app.user, 'Repeat passphrase', repeatedPassphrase);
  await pressButton(app.user, 'Export encrypted backup');
  return app;
}

async function startRestore(request = withoutKeys) {
  const source = await createTestServices();
  const { chatModel } = await seedProvider(source);
  await seedChat(source, { modelId: chatModel.id, title: 'Restored chat', messages: ['Hi'] });
  const app = await renderApp();
  app.platform.device.filesToPick = [await exportFile(source, request)];
  await pressButton(app.user, 'Restore from a backup');
  return app;
}

test('exports the keys with a passphrase', async () => {
  const { platform, seeded } = await submitExportWithKeys(PASSPHRASE, PASSPHRASE);

  await screen.findByText('Backup exported');

  const text = await readArchiveText(platform.device.sharedFiles[0]!);
  expect(text.includes(seeded.server.apiKey)).toBe(true);
});

test('exports nothing while the passphrase is too short and mistyped', async () => {
  const { platform } = await submitExportWithKeys('short', 'shirt');

  expect(await screen.findByText('Use at least 12 characters.')).toBeOnTheScreen();
  expect(screen.getByText('The passphrases don’t match.')).toBeOnTheScreen();
  expect(platform.device.sharedFiles).toEqual([]);
});

test('restores a backup on first run, and opens the chats after the result', async () => {
  const { user } = await startRestore();

  await pressButton(user, 'Import');
  await screen.findByText('Enter the key again in Settings for: Demo provider.');
  await pressButton(user, 'Done');

  expect(await screen.findByText('Restored chat')).toBeOnTheScreen();
});

test('shows "Wrong passphrase" and then accepts the right one', async () => {
  const { user } = await startRestore(withKeys);
  await fillField(user, 'Passphrase', 'not the passphrase');
  await pressButton(user, 'Unlock');
  await screen.findByText('Wrong passphrase');

  await fillField(user, 'Passphrase', PASSPHRASE);
  await pressButton(user, 'Unlock');

  expect(await screen.findByRole('button', { name: 'Import' })).toBeOnTheScreen();
});

test('closing the summary deletes the extracted backup', async () => {
  const { user, platform } = await startRestore();
  await screen.findByRole('button', { name: 'Import' });

  await pressButton(user, 'Close');
  await screen.findByRole('button', { name: 'Restore from a backup' });

  expect(await platform.fileSystem.listDirectory('tmp')).toEqual([]);
});

test('"Erase all data" returns to first run without keys', async () => {
  const { user, platform } = await renderSettings();

  await pressButton(user, 'Erase all data');
  await pressButton(user, 'Erase');

  expect(await screen.findByText('Add a provider to start')).toBeOnTheScreen();
  expect(await platform.keystore.listAliases()).toEqual([]);
});
