import type { ErrorInfo } from '../../core';
import type { SqlExecutor } from '../../database';
import type { Keystore } from '../../platform';
import { getSecretScope, listSecretReferences, type SecretReference } from '../secretReferences';

const keyMissingError: ErrorInfo = { code: 'key_missing', detail: '' };

export type SecretMerge = Awaited<ReturnType<typeof startSecretMerge>>;

/** Changes the keystore along with a merge transaction. It never overwrites an existing secret. */
export async function startSecretMerge(
  { database, keystore }: { database: SqlExecutor; keystore: Keystore },
  importedSecretsByScope: ReadonlyMap<string, string>
) {
  const localReferences = await listSecretReferences(database);
  const addedAliases: string[] = [];
  const obsoleteAliases = new Set(localReferences.map(reference => reference.alias));

  /** Returns whether the alias has a secret now: its own, the backup's, or the replaced row's. */
  async function ensureSecret(reference: SecretReference): Promise<boolean> {
    if ((await keystore.getSecret(reference.alias)) !== null) return true;
    const scope = getSecretScope(reference);
    const replacedReference = localReferences.find(local => getSecretScope(local) === scope);
    const secret =
      importedSecretsByScope.get(scope) ??
      (replacedReference && (await keystore.getSecret(replacedReference.alias)));
    if (!secret) return false;
    await keystore.setSecret(reference.alias, secret);
    addedAliases.push(reference.alias);
    return true;
  }

  /** No row refers to these secrets, so a failed deletion is not a failed import. */
  async function deleteSecrets(aliases: Iterable<string>) {
    await Promise.allSettled([...aliases].map(alias => keystore.deleteSecret(alias)));
  }

  return {
    /** Stores the secrets of the merged rows, and marks the rows that lack one as "Key missing". */
    async storeSecrets(transaction: SqlExecutor) {
      const missingReferences: SecretReference[] = [];
      for (const reference of await listSecretReferences(transaction)) {
        obsoleteAliases.delete(reference.alias);
        if (await ensureSecret(reference)) await clearKeyMissing(transaction, reference);
        else missingReferences.push(reference);
      }
      for (const reference of missingReferences) await markKeyMissing(transaction, reference);
      return {
        addedSecretCount: addedAliases.length,
        namesWithoutKey: [...new Set(missingReferences.map(reference => reference.rowName))],
      };
    },
    deleteAddedSecrets: () => deleteSecrets(addedAliases),
    deleteObsoleteSecrets: () => deleteSecrets(obsoleteAliases),
  };
}

async function markKeyMissing(transaction: SqlExecutor, { tableName, rowId }: SecretReference) {
  await transaction.execute(
    `UPDATE ${tableName} SET status = 'error', lastError = ? WHERE id = ?`,
    [JSON.stringify(keyMissingError), rowId]
  );
}

async function clearKeyMissing(transaction: SqlExecutor, { tableName, rowId }: SecretReference) {
  await transaction.execute(
    `UPDATE ${tableName} SET status = 'untested', lastError = NULL
     WHERE id = ? AND lastError ->> 'code' = ?`,
    [rowId, keyMissingError.code]
  );
}
