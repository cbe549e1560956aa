import { throwIfCancelled } from '../../core';
import { SCHEMA_VERSION } from '../../database';
import type { Keystore } from '../../platform';
import type { SecretReference } from '../secretReferences';
import { createSnapshot } from '../snapshot/createSnapshot';
import type { BackupDependencies, TaskOptions } from '../types';
import {
  entryNames,
  FORMAT_NAME,
  FORMAT_VERSION,
  portableSettingsSchema,
  type Manifest,
} from './format';

/** Writes every entry of a backup into `directory`. */
export async function writeContents(
  dependencies: BackupDependencies,
  directory: string,
  { includesKeys, signal, onProgress }: TaskOptions & { includesKeys: boolean }
): Promise<Manifest> {
  const { fileSystem, keystore, settings } = dependencies;
  const writeJson = (name: string, value: object) =>
    fileSystem.writeText(`${directory}/${name}`, JSON.stringify(value, null, 2));

  onProgress?.({ step: 'collecting' });
  await fileSystem.createDirectory(directory);
  const { filePaths, secretReferences } = await createSnapshot(
    dependencies,
    `${directory}/${entryNames.database}`
  );
  if (includesKeys) {
    await writeJson(entryNames.secrets, await readSecrets(keystore, secretReferences));
  }
  for (const [index, path] of filePaths.entries()) {
    throwIfCancelled(signal);
    await fileSystem.copyFile(path, `${directory}/${entryNames.files}/${path}`);
    onProgress?.({ step: 'collecting', fraction: (index + 1) / filePaths.length });
  }

  const manifest: Manifest = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    schemaVersion: SCHEMA_VERSION,
    createdAt: Date.now(),
    includesKeys,
    fileCount: filePaths.length,
    settings: portableSettingsSchema.parse(settings.getSettings()),
  };
  await writeJson(entryNames.manifest, manifest);
  return manifest;
}

async function readSecrets(keystore: Keystore, references: readonly SecretReference[]) {
  const secretsByAlias: Record<string, string> = {};
  for (const { alias } of references) {
    const secret = await keystore.getSecret(alias);
    if (secret !== null) secretsByAlias[alias] = secret;
  }
  return secretsByAlias;
}
