import { AppError, createId } from '../core';
import type { Keystore } from '../platform';

/** Stores `secret` under a new alias and returns that alias. */
export type StoreSecret = (secret: string) => Promise<string>;

/**
 * Changes a row together with its keystore entries. Secrets get new aliases, and `obsoleteAliases`
 * are deleted only after `writeRow` has succeeded, so that a row never names a missing secret or one
 * that was entered for another origin.
 */
export async function replaceSecrets<Result>(
  keystore: Keystore,
  obsoleteAliases: readonly (string | null | undefined)[],
  writeRow: (storeSecret: StoreSecret) => Promise<Result>
): Promise<Result> {
  const newAliases: string[] = [];
  const storeSecret: StoreSecret = async secret => {
    const alias = createId();
    await keystore.setSecret(alias, secret);
    newAliases.push(alias);
    return alias;
  };

  let result: Result;
  try {
    result = await writeRow(storeSecret);
  } catch (error) {
    for (const alias of newAliases) await keystore.deleteSecret(alias);
    throw error;
  }
  for (const alias of obsoleteAliases) if (alias) await keystore.deleteSecret(alias);
  return result;
}

/** Rejects with `key_missing`, as happens after importing a backup that has no keys. */
export async function requireSecret(keystore: Keystore, alias: string): Promise<string> {
  const secret = await keystore.getSecret(alias);
  if (secret === null) {
    // A failed tool call passes this detail to the model, which repeats it to the user.
    throw new AppError('key_missing', 'the key is not in the keystore: enter it again in Settings');
  }
  return secret;
}
