import { nativeModules } from '../../test/native/mocks';
import { clipboard } from './clipboard';

test('reads the system clipboard', async () => {
  nativeModules.RNCClipboard.getString.mockResolvedValueOnce('pasted');

  expect(await clipboard.getText()).toBe('pasted');
});

test('reads an Android clip without text as an empty string', async () => {
  nativeModules.RNCClipboard.getString.mockResolvedValueOnce('null');

  expect(await clipboard.getText()).toBe('');
});

test('writes the system clipboard', () => {
  clipboard.setText('copied');

  expect(nativeModules.RNCClipboard.setString).toHaveBeenCalledWith('copied');
});
