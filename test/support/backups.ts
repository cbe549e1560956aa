import fs from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import { createNodeArchiver } from '../../dev/node/archiver';
import { createPickedFile, type ScriptedFile } from '../../dev/node/scriptedDevice';
import { exportBackup, importBackup } from '../../src/backup';
import type { ExportRequest } from '../../src/backup/exportForm';
import type { ImportOptions } from '../../src/backup/importBackup';
import { listSecretReferences } from '../../src/backup/secretReferences';
import { listColumns, tableRules } from '../../src/backup/tableRules';
import { DATABASE_FILE_NAME } from '../../src/database';
import type { ShareSheet, SqlRow } from '../../src/platform';
import type { Services } from '../../src/services';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { createTestServices, type TestServices } from './createTestServices';

export const PASSPHRASE = 'correct horse 电池 staple';
export const withKeys: ExportRequest = { includesKeys: true, passphrase: PASSPHRASE };
export const withoutKeys: ExportRequest = { includesKeys: false, passphrase: '' };

export async function exportFile(services: TestServices, request = withoutKeys) {
  await exportBackup(services, request);
  return services.platform.device.sharedFiles.at(-1)!;
}

/** Writes the archive to the absolute `archivePath`, without reading it into memory. */
export async function exportToPath(
  services: Services,
  request: ExportRequest,
  archivePath: string
) {
  const shareSheet: ShareSheet = {
    ...services.shareSheet,
    async saveFile(file) {
      await fs.promises.copyFile(services.fileSystem.getAbsolutePath(file.path), archivePath);
      return 'shared';
    },
  };
  await exportBackup({ ...services, shareSheet }, request);
}

/** By default, enters `PASSPHRASE` and confirms the summary. */
export function importFile(
  services: Services,
  file: ScriptedFile,
  options?: Partial<ImportOptions>
) {
  return importBackup(services, createPickedFile(services.fileSystem, file), {
    requestPassphrase: () => Promise.resolve(PASSPHRASE),
    confirmImport: () => Promise.resolve(),
    ...options,
  });
}

/** Returns a fresh install that has imported a backup of `source`. */
export async function cloneInstall(source: TestServices, request = withKeys) {
  const target = await createTestServices();
  await importFile(target, await exportFile(source, request));
  return target;
}

/** Extracts `file`, calls `edit` with the directory, and compresses that without encryption. */
export async function editArchive(
  file: ScriptedFile,
  edit: (directory: string) => void
): Promise<ScriptedFile> {
  const rootDirectory = createTemporaryDirectory();
  const archiver = createNodeArchiver(rootDirectory, new AbortController().signal);
  const paths = { archivePath: 'backup.zip', directoryPath: 'contents' };
  fs.writeFileSync(join(rootDirectory, paths.archivePath), file.contents);
  await archiver.extractArchive({ ...paths, passphrase: PASSPHRASE });
  edit(join(rootDirectory, paths.directoryPath));
  await archiver.createArchive({ ...paths, passphrase: null });
  return { name: file.name, contents: fs.readFileSync(join(rootDirectory, paths.archivePath)) };
}

export function editEntry(
  file: ScriptedFile,
  name: string,
  edit: (text: string) => string | Buffer
) {
  return editArchive(file, directory => {
    const path = join(directory, name);
    fs.writeFileSync(path, edit(fs.readFileSync(path, 'utf8')));
  });
}

export function editSnapshot(file: ScriptedFile, sql: string) {
  return editArchive(file, directory => {
    new Sqlite(join(directory, 'keyfold.db')).exec(`PRAGMA foreign_keys = OFF; ${sql}`).close();
  });
}

/** Returns the uncompressed bytes of all entries as one Latin-1 string. */
export async function readArchiveText(file: ScriptedFile): Promise<string> {
  let text = '';
  await editArchive(file, directory => {
    for (const path of listFilePaths(directory))
      text += fs.readFileSync(join(directory, path), 'latin1');
  });
  return text;
}

export function listFilePaths(directory: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter(path => fs.statSync(join(directory, path)).isFile());
}

/** Returns the rows, the file hashes and the secrets of an install, with its aliases resolved. */
export async function dumpInstall({ database, fileSystem, keystore }: Services) {
  const tables: Record<string, SqlRow[]> = {};
  for (const { name } of tableRules) {
    const columns = (await listColumns(database, name))
      .filter(column => column.name !== 'sessionId')
      .map(column => (column.type === 'BLOB' ? `hex(${column.name})` : column.name));
    tables[name] = await database.selectAll(`SELECT ${columns.join()} FROM ${name} ORDER BY rowid`);
  }
  let tablesJson = JSON.stringify(tables);
  for (const { alias } of await listSecretReferences(database)) {
    tablesJson = tablesJson.replace(alias, String(await keystore.getSecret(alias)));
  }

  const fileHashes: Record<string, string> = {};
  for (const path of listFilePaths(fileSystem.getAbsolutePath(''))) {
    if (path !== DATABASE_FILE_NAME) fileHashes[path] = await fileSystem.hashFile(path);
  }
  const secrets = await Promise.all((await keystore.listAliases()).map(keystore.getSecret));
  return { tables: JSON.parse(tablesJson) as typeof tables, fileHashes, secrets: secrets.sort() };
}
