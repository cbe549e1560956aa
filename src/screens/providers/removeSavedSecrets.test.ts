import { removeSavedSecrets } from './removeSavedSecrets';

const savedForm = {
  name: 'Gateway',
  baseUrl: 'https://old.example.com/v1',
  apiKey: 'saved-key',
  headers: [{ name: 'X-Token', value: 'saved-token' }],
};

test('removes the saved key and the saved headers', () => {
  expect(removeSavedSecrets(savedForm, savedForm)).toMatchObject({ apiKey: '', headers: [] });
});

test('keeps a key that was entered for the new address', () => {
  expect(removeSavedSecrets(savedForm, { ...savedForm, apiKey: 'new-key' }).apiKey).toBe('new-key');
});
