import { z } from 'zod';

import { AppError, getErrorMessage, hasErrorCode, tryParseJson } from '../../core';
import { SCHEMA_VERSION, type NewFile } from '../../database';
import { getOrigin } from '../../http';
import type { FileSystem } from '../../platform';
import { decodeText } from '../../text';
import type { ContentCounts } from '../contentCounts';
import { getSecretScope, type SecretReference } from '../secretReferences';
import { prepareSnapshot } from '../snapshot/prepareSnapshot';
import { isStoredFilePath } from '../storedFiles';
import type { BackupDependencies } from '../types';
import {
  entryNames,
  FORMAT_VERSION,
  manifestHeaderSchema,
  manifestSchema,
  secretsSchema,
  type Manifest,
} from './format';

const MAX_JSON_BYTE_COUNT = 10 * 1024 ** 2;

export interface VerifiedBackup {
  manifest: Manifest;
  counts: ContentCounts;
  /** The hosts of the backup's providers and tool servers. */
  hosts: string[];
  snapshotPath: string;
  files: NewFile[];
  secretsByScope: Map<string, string>;
}

/** Verifies the extracted backup in `directory`. It writes nothing outside that directory. */
export async function readContents(
  { databaseDriver, fileSystem }: BackupDependencies,
  directory: string
): Promise<VerifiedBackup> {
  try {
    const manifest = parseManifest(await readJson(fileSystem, directory, entryNames.manifest));
    const snapshotPath = `${directory}/${entryNames.database}`;
    const snapshot = await prepareSnapshot(databaseDriver, directory, manifest.schemaVersion);
    const files = await locateFiles(fileSystem, directory, snapshot.filePaths);
    if (files.length < manifest.fileCount) {
      throw new Error(`archive has ${files.length} files, expected ${manifest.fileCount}`);
    }
    const secretsJson = manifest.includesKeys
      ? await readJson(fileSystem, directory, entryNames.secrets)
      : {};
    await fileSystem.deletePath(`${directory}/${entryNames.secrets}`);
    const secretsByScope = parseSecrets(secretsJson, snapshot.secretReferences);
    const { counts, hosts } = snapshot;
    return { manifest, counts, hosts, snapshotPath, files, secretsByScope };
  } catch (error) {
    if (hasErrorCode(error, 'archive_too_new') || hasErrorCode(error, 'storage_full')) throw error;
    const detail = error instanceof z.ZodError ? z.prettifyError(error) : getErrorMessage(error);
    throw new AppError('archive_invalid', detail);
  }
}

async function readJson(fileSystem: FileSystem, directory: string, name: string): Promise<unknown> {
  const range = { offset: 0, length: MAX_JSON_BYTE_COUNT };
  // The message of a `JSON.parse` error can quote the text, which can be a secret.
  const json = tryParseJson(decodeText(await fileSystem.readBytes(`${directory}/${name}`, range)));
  if (json === undefined) {
    throw new Error(`${name} is not valid JSON of at most ${MAX_JSON_BYTE_COUNT} bytes`);
  }
  return json;
}

function parseManifest(json: unknown): Manifest {
  const { formatVersion, schemaVersion } = manifestHeaderSchema.parse(json);
  if (formatVersion > FORMAT_VERSION || schemaVersion > SCHEMA_VERSION) {
    throw new AppError(
      'archive_too_new',
      `formatVersion is ${formatVersion} and schemaVersion is ${schemaVersion}, ` +
        `expected at most ${FORMAT_VERSION} and ${SCHEMA_VERSION}`
    );
  }
  return manifestSchema.parse(json);
}

async function locateFiles(fileSystem: FileSystem, directory: string, paths: readonly string[]) {
  const files: NewFile[] = [];
  for (const path of paths) {
    if (!isStoredFilePath(path)) throw new Error(`path "${path}" is outside the file directories`);
    const temporaryPath = `${directory}/${entryNames.files}/${path}`;
    if (await fileSystem.hasPath(temporaryPath)) files.push({ temporaryPath, path });
  }
  return files;
}

function parseSecrets(json: unknown, references: readonly SecretReference[]) {
  const secretsByAlias = new Map(Object.entries(secretsSchema.parse(json)));
  const secretsByScope = new Map<string, string>();
  for (const reference of references) {
    const secret = secretsByAlias.get(reference.alias);
    if (secret === undefined) continue;
    if (reference.field === 'url' && !hasSameOrigin(secret, reference.publicUrl)) {
      throw new Error(`the secret URL of row ${reference.rowId} has another origin than the row`);
    }
    secretsByScope.set(getSecretScope(reference), secret);
  }
  return secretsByScope;
}

/** Validates `secretUrl` first, because the error of `getOrigin` would quote it. */
function hasSameOrigin(secretUrl: string, publicUrl: string): boolean {
  return z.url().safeParse(secretUrl).success && getOrigin(secretUrl) === getOrigin(publicUrl);
}
