import type { SqlExecutor } from '../database';
import { getOrigin } from '../http';
import type { Keystore } from '../platform';

/** A keystore alias in the row of a provider or of a tool server. */
export interface SecretReference {
  tableName: 'providers' | 'toolServers';
  rowId: string;
  rowName: string;
  /** The row's URL without its secret parts. */
  publicUrl: string;
  field: 'url' | 'key' | `header ${string}`;
  alias: string;
}

export function listSecretReferences(executor: SqlExecutor): Promise<SecretReference[]> {
  return executor.selectAll(
    `WITH secretReferences (tableName, rowId, rowName, publicUrl, field, alias) AS (
       SELECT 'providers', id, name, baseUrl, 'url', urlRef FROM providers
       UNION ALL
       SELECT 'providers', id, name, baseUrl, 'key', keyRef FROM providers
       UNION ALL
       SELECT 'providers', providers.id, name, baseUrl,
         'header ' || (header.value ->> 'name'), header.value ->> 'valueRef'
       FROM providers, json_each(headers) AS header
       UNION ALL
       SELECT 'toolServers', id, name, url, 'url', urlRef FROM toolServers
       UNION ALL
       SELECT 'toolServers', id, name, url, 'header ' || authHeaderName, authRef FROM toolServers
     )
     SELECT * FROM secretReferences WHERE alias IS NOT NULL`
  );
}

/**
 * Deletes the secrets that no row names. A kill between a keystore write and its row leaves those,
 * and so does an uninstall on iOS. Call this only at launch: it would delete the new secrets of a
 * running save or import.
 */
export async function deleteOrphanedSecrets(
  executor: SqlExecutor,
  keystore: Keystore
): Promise<void> {
  const usedAliases = new Set((await listSecretReferences(executor)).map(({ alias }) => alias));
  for (const alias of await keystore.listAliases()) {
    if (!usedAliases.has(alias)) await keystore.deleteSecret(alias);
  }
}

/**
 * Identifies a secret across installs, where its alias differs. The result includes the origin, so
 * a secret never matches a row that would send it to another one.
 */
export function getSecretScope({ tableName, rowId, field, publicUrl }: SecretReference): string {
  const destination = field === 'url' ? publicUrl : getOrigin(publicUrl);
  return JSON.stringify([tableName, rowId, field, destination]);
}
