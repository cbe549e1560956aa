import {
  CachesDirectoryPath,
  copyFile,
  exists,
  getFSInfo,
  hash,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  TemporaryDirectoryPath,
  unlink,
  writeFile,
  type EncodingT,
} from '@dr.pogodin/react-native-fs';
import { fromUint8Array } from 'js-base64';
import { validate as isUuid } from 'uuid';

import type { ByteRange, FileEntry, FileSystem } from '../platform';
import { createDirectory, getAbsolutePath, getParentPath } from './dataDirectory';
import { toFileUri } from './fileUri';
import { runFileOperation, runWriteOperation } from './storageErrors';

// Hermes has this function, but React Native's types omit it.
declare function atob(base64: string): string;

export const fileSystem: FileSystem = {
  readBytes: (path, range) => runFileOperation(() => readBytes(getAbsolutePath(path), range)),
  readBase64: path => runFileOperation(() => readFile(getAbsolutePath(path), 'base64')),
  readText: path => runFileOperation(() => readFile(getAbsolutePath(path), 'utf8')),
  writeBytes: (path, bytes) => writeContents(path, fromUint8Array(bytes), 'base64'),
  writeBase64: (path, base64) => writeContents(path, base64, 'base64'),
  writeText: (path, text) => writeContents(path, text, 'utf8'),
  copyFile: (sourcePath, destinationPath) => transferFile(copyFile, sourcePath, destinationPath),
  moveFile: (sourcePath, destinationPath) => transferFile(moveFile, sourcePath, destinationPath),
  createDirectory: path => runWriteOperation(() => createDirectory(path)),
  listDirectory: path => runFileOperation(() => listEntries(getAbsolutePath(path))),
  deletePath: path => runFileOperation(() => deleteIfPresent(getAbsolutePath(path))),
  hasPath: path => runFileOperation(() => exists(getAbsolutePath(path))),
  getFileSize: path => runFileOperation(async () => (await stat(getAbsolutePath(path))).size),
  hashFile: path => runFileOperation(() => hash(getAbsolutePath(path), 'sha256')),
  getFreeByteCount: () => runFileOperation(async () => (await getFSInfo()).freeSpace),
  getFileUri: path => toFileUri(getAbsolutePath(path)),
  getAbsolutePath,
  clearSystemCaches: () => runFileOperation(deleteCachedCopies),
};

/**
 * Returns the absolute path for a new file. An existing file is deleted, because iOS refuses to
 * copy or move onto one and Android appends to an existing archive.
 */
export async function prepareDestination(path: string): Promise<string> {
  const absolutePath = getAbsolutePath(path);
  await createDirectory(getParentPath(path));
  await deleteIfPresent(absolutePath);
  return absolutePath;
}

export async function deleteIfPresent(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) await unlink(absolutePath);
}

function writeContents(path: string, contents: string, encoding: EncodingT): Promise<void> {
  return runWriteOperation(async () => {
    await createDirectory(getParentPath(path));
    await writeFile(getAbsolutePath(path), contents, encoding);
  });
}

function transferFile(transfer: typeof copyFile, sourcePath: string, destinationPath: string) {
  return runWriteOperation(async () => {
    const absoluteSourcePath = getAbsolutePath(sourcePath);
    // Rejects for a missing source before the destination is deleted.
    await stat(absoluteSourcePath);
    await transfer(absoluteSourcePath, await prepareDestination(destinationPath));
  });
}

async function readBytes(absolutePath: string, range?: ByteRange): Promise<Uint8Array> {
  if (!range) return decodeBase64(await readFile(absolutePath, 'base64'));
  // Android rejects a read at the end of the file, and iOS takes length 0 as "to the end".
  const length = Math.min(range.length, (await stat(absolutePath)).size - range.offset);
  if (length <= 0) return new Uint8Array();
  return decodeBase64(await read(absolutePath, length, range.offset, 'base64'));
}

/** On Hermes, this is twice as fast as `toUint8Array` of js-base64. */
function decodeBase64(base64: string): Uint8Array {
  const binaryString = atob(base64);
  const bytes = new Uint8Array(binaryString.length);
  for (let index = 0; index < bytes.length; index++) bytes[index] = binaryString.charCodeAt(index);
  return bytes;
}

async function listEntries(absolutePath: string): Promise<FileEntry[]> {
  if (!(await exists(absolutePath))) return [];
  return (await readDir(absolutePath)).map(entry => ({
    name: entry.name,
    isDirectory: entry.isDirectory(),
    byteCount: entry.size,
  }));
}

/** The OS uses these directories too, so an entry that cannot be deleted is not an error. */
async function deleteCachedCopies(): Promise<void> {
  // The document picker passes each file through a cache directory that is named with a UUID.
  const pickerEntries = (await readDir(CachesDirectoryPath)).filter(({ name }) => isUuid(name));
  const entries = [...pickerEntries, ...(await readDir(TemporaryDirectoryPath))];
  await Promise.allSettled(entries.map(entry => unlink(entry.path)));
}
