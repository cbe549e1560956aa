import '../../test/native/mocks';

import { settingsStorage } from './settingsStorage';

test('reads back a stored item', async () => {
  await settingsStorage.setItem('theme', 'dark');

  expect(await settingsStorage.getItem('theme')).toBe('dark');
});

test('returns null for an item after clear', async () => {
  await settingsStorage.setItem('theme', 'dark');

  await settingsStorage.clear();

  expect(await settingsStorage.getItem('theme')).toBeNull();
});
