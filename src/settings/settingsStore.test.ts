import { createTestStorage } from '../../test/support/createTestStorage';
import { loadSettingsStore } from './settingsStore';

test('keeps both of two simultaneous updates after a relaunch', async () => {
  const { settingsStorage } = createTestStorage();
  const store = await loadSettingsStore(settingsStorage);

  await Promise.all([
    store.updateSettings({ theme: 'dark' }),
    store.updateSettings({ language: 'en' }),
  ]);

  expect((await loadSettingsStore(settingsStorage)).getSettings()).toMatchObject({
    theme: 'dark',
    language: 'en',
  });
});

test('an invalid stored value resets only its own setting', async () => {
  const { settingsStorage } = createTestStorage();
  await settingsStorage.setItem('settings', '{"theme":"sepia","language":"zh-Hans"}');

  const store = await loadSettingsStore(settingsStorage);

  expect(store.getSettings()).toMatchObject({ theme: 'system', language: 'zh-Hans' });
});

test('an update that cannot be stored is not applied', async () => {
  const { settingsStorage } = createTestStorage();
  const store = await loadSettingsStore(settingsStorage);
  jest.spyOn(settingsStorage, 'setItem').mockRejectedValueOnce(new Error('disk is full'));

  await expect(store.updateSettings({ theme: 'dark' })).rejects.toThrow('disk is full');

  expect(store.getSettings().theme).toBe('system');
});
