import { createTestStorage } from '../../test/support/createTestStorage';
import { replaceSecrets, requireSecret } from './storedSecrets';

async function createKeystoreWithOldSecret() {
  const { keystore } = createTestStorage();
  await keystore.setSecret('old-alias', 'old secret');
  return keystore;
}

test('keeps only the new secret once the row is written', async () => {
  const keystore = await createKeystoreWithOldSecret();

  const alias = await replaceSecrets(keystore, ['old-alias', null], storeSecret =>
    storeSecret('new secret')
  );

  expect(await keystore.listAliases()).toEqual([alias]);
  expect(await requireSecret(keystore, alias)).toBe('new secret');
});

test('keeps only the old secret when writing the row fails', async () => {
  const keystore = await createKeystoreWithOldSecret();

  const result = replaceSecrets(keystore, ['old-alias'], async storeSecret => {
    await storeSecret('new secret');
    throw new Error('disk is full');
  });

  await expect(result).rejects.toThrow('disk is full');
  expect(await keystore.listAliases()).toEqual(['old-alias']);
});

test('reports an alias without a secret as key_missing', async () => {
  await expect(requireSecret(createTestStorage().keystore, 'alias')).rejects.toMatchObject({
    code: 'key_missing',
  });
});
