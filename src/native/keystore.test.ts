import { nativeModules } from '../../test/native/mocks';
import { keystore } from './keystore';

const { RNKeychainManager } = nativeModules;

test('keeps a separate secret for each alias', async () => {
  await keystore.setSecret('first', 'sk-1');
  await keystore.setSecret('second', 'sk-2');

  expect(await keystore.getSecret('first')).toBe('sk-1');
});

test('returns null for an alias without a secret', async () => {
  expect(await keystore.getSecret('missing')).toBeNull();
});

test('lists the aliases that remain after a deletion', async () => {
  await keystore.setSecret('first', 'sk-1');
  await keystore.setSecret('second', 'sk-2');

  await keystore.deleteSecret('first');

  expect(await keystore.listAliases()).toEqual(['second']);
});

test('stores a secret for this device only and without a biometric prompt', async () => {
  await keystore.setSecret('first', 'sk-1');

  expect(RNKeychainManager.setGenericPasswordForOptions.mock.lastCall?.[0]).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('rejects an empty secret on iOS, as Android does', async () => {
  await expect(keystore.setSecret('first', '')).rejects.toMatchObject({ code: 'keystore_failed' });
});

test('reports a failed read instead of a missing secret', async () => {
  RNKeychainManager.getGenericPasswordForOptions.mockRejectedValueOnce(
    new Error('Decryption failed')
  );

  await expect(keystore.getSecret('first')).rejects.toMatchObject({ code: 'keystore_failed' });
});
