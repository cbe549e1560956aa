import { Buffer } from 'node:buffer';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { AppError } from '../../src/core';
import type { ByteRange, FileEntry, FileSystem } from '../../src/platform';
import { resolveDataPath } from './resolveDataPath';
import { runNativeCall } from './runNativeCall';

/** Each operation is synchronous inside its native call, so none is half done at a kill. */
export function createNodeFileSystem(dataDirectory: string, killSignal: AbortSignal): FileSystem {
  const resolvePath = (path: string) => resolveDataPath(dataDirectory, path);

  async function runOperation<Result>(operation: () => Result): Promise<Result> {
    try {
      return await runNativeCall(killSignal, operation);
    } catch (error) {
      throw toStorageError(error as NodeJS.ErrnoException);
    }
  }

  function prepareDestination(path: string): string {
    const filePath = resolvePath(path);
    fs.mkdirSync(dirname(filePath), { recursive: true });
    return filePath;
  }

  const readFile = (path: string) => fs.readFileSync(resolvePath(path));
  const writeFile = (path: string, contents: string | Uint8Array) =>
    runOperation(() => fs.writeFileSync(prepareDestination(path), contents));

  return {
    readBytes: (path, range) =>
      runOperation(
        () => new Uint8Array(range ? readRange(resolvePath(path), range) : readFile(path))
      ),
    readBase64: path => runOperation(() => readFile(path).toString('base64')),
    readText: path => runOperation(() => readFile(path).toString('utf8')),
    writeBytes: writeFile,
    writeBase64: (path, base64) => writeFile(path, Buffer.from(base64, 'base64')),
    writeText: writeFile,
    copyFile: (sourcePath, destinationPath) =>
      runOperation(() =>
        fs.copyFileSync(resolvePath(sourcePath), prepareDestination(destinationPath))
      ),
    moveFile: (sourcePath, destinationPath) =>
      runOperation(() =>
        fs.renameSync(resolvePath(sourcePath), prepareDestination(destinationPath))
      ),
    createDirectory: path =>
      runOperation(() => {
        fs.mkdirSync(resolvePath(path), { recursive: true });
      }),
    listDirectory: path => runOperation(() => listEntries(resolvePath(path))),
    deletePath: path =>
      runOperation(() => fs.rmSync(resolvePath(path), { recursive: true, force: true })),
    hasPath: path => runOperation(() => fs.existsSync(resolvePath(path))),
    getFileSize: path => runOperation(() => fs.statSync(resolvePath(path)).size),
    hashFile: path => runOperation(() => createHash('sha256').update(readFile(path)).digest('hex')),
    getFreeByteCount: () =>
      runOperation(() => {
        const { bavail, bsize } = fs.statfsSync(dataDirectory);
        return bavail * bsize;
      }),
    getFileUri: path => pathToFileURL(resolvePath(path)).href,
    getAbsolutePath: resolvePath,
    // The stand-in pickers and share sheet leave no copies.
    clearSystemCaches: () => Promise.resolve(),
  };
}

export function toStorageError({ code, message }: NodeJS.ErrnoException): AppError {
  return new AppError(code === 'ENOSPC' ? 'storage_full' : 'storage_failed', message);
}

function readRange(filePath: string, { offset, length }: ByteRange): Uint8Array {
  const descriptor = fs.openSync(filePath, 'r');
  try {
    const bytes = new Uint8Array(length);
    return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, offset));
  } finally {
    fs.closeSync(descriptor);
  }
}

function listEntries(directory: string): FileEntry[] {
  if (!fs.existsSync(directory)) return [];
  return fs.readdirSync(directory).map(name => {
    const stats = fs.statSync(join(directory, name));
    return { name, isDirectory: stats.isDirectory(), byteCount: stats.size };
  });
}
