import fs from 'node:fs';
import { dirname, join, sep } from 'node:path';
import { Writable } from 'node:stream';

import {
  BlobReader,
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  ZipReader,
  ZipWriter,
  type Entry,
} from '@zip.js/zip.js';

import { AppError, getErrorMessage, throwIfCancelled } from '../../src/core';
import type { ArchiveEntry, ArchiveOptions, Archiver } from '../../src/platform';
import { toStorageError } from './fileSystem';
import { resolveDataPath } from './resolveDataPath';
import { runNativeCall } from './runNativeCall';

const AES_256_STRENGTH = 3;

export function createNodeArchiver(dataDirectory: string, killSignal: AbortSignal): Archiver {
  const resolveOptions = (options: ArchiveOptions): ArchiveOptions => ({
    ...options,
    archivePath: resolveDataPath(dataDirectory, options.archivePath),
    directoryPath: resolveDataPath(dataDirectory, options.directoryPath),
    signal: options.signal ? AbortSignal.any([options.signal, killSignal]) : killSignal,
  });

  return {
    async createArchive(options) {
      try {
        await runNativeCall(killSignal, () => writeArchive(resolveOptions(options)));
      } catch (error) {
        throwIfCancelled(options.signal);
        throw toStorageError(error as NodeJS.ErrnoException);
      }
    },
    async listEntries(archivePath) {
      try {
        const filePath = resolveDataPath(dataDirectory, archivePath);
        const entries = await runNativeCall(killSignal, () => readEntries(filePath));
        return entries.map(toArchiveEntry);
      } catch (error) {
        throw toReadError(error);
      }
    },
    async extractArchive(options) {
      try {
        await runNativeCall(killSignal, () => extractEntries(resolveOptions(options)));
      } catch (error) {
        throwIfCancelled(options.signal);
        throw toReadError(error);
      }
    },
  };
}

async function writeArchive(options: ArchiveOptions): Promise<void> {
  const { archivePath, directoryPath, passphrase, signal, onProgress } = options;
  const relativePaths = fs
    .readdirSync(directoryPath, { recursive: true, encoding: 'utf8' })
    .filter(path => fs.statSync(join(directoryPath, path)).isFile());
  const writer = new ZipWriter(createFileStream(archivePath), {
    password: passphrase ?? undefined,
    encryptionStrength: AES_256_STRENGTH,
    useWebWorkers: false,
    signal,
  });
  for (const [index, path] of relativePaths.entries()) {
    await writer.add(path.replaceAll(sep, '/'), await openFileReader(join(directoryPath, path)));
    onProgress?.((index + 1) / relativePaths.length);
  }
  await writer.close();
}

async function extractEntries(options: ArchiveOptions): Promise<void> {
  const { archivePath, directoryPath, passphrase, signal, onProgress } = options;
  const fileEntries = (await readEntries(archivePath)).filter(entry => !entry.directory);
  for (const [index, entry] of fileEntries.entries()) {
    throwIfCancelled(signal);
    await entry.getData(createFileStream(resolveDataPath(directoryPath, entry.filename)), {
      password: passphrase ?? undefined,
      checkCrc32: true,
      useWebWorkers: false,
      signal,
    });
    onProgress?.((index + 1) / fileEntries.length);
  }
}

async function readEntries(archivePath: string): Promise<Entry[]> {
  return new ZipReader(await openFileReader(archivePath)).getEntries();
}

/** The blob reads from the file on demand, so an archive can exceed the available memory. */
async function openFileReader(filePath: string): Promise<BlobReader> {
  return new BlobReader(await fs.openAsBlob(filePath));
}

function createFileStream(filePath: string): WritableStream {
  fs.mkdirSync(dirname(filePath), { recursive: true });
  // An asynchronous open could create the file after the operation has failed.
  return Writable.toWeb(fs.createWriteStream(filePath, { fd: fs.openSync(filePath, 'w') }));
}

function toArchiveEntry(entry: Entry): ArchiveEntry {
  return {
    path: entry.filename,
    byteCount: entry.uncompressedSize,
    isDirectory: entry.directory,
    isEncrypted: entry.encrypted,
  };
}

function toReadError(error: unknown): AppError {
  const detail = getErrorMessage(error);
  const isPassphraseWrong = detail === ERR_ENCRYPTED || detail === ERR_INVALID_PASSWORD;
  return new AppError(isPassphraseWrong ? 'passphrase_wrong' : 'archive_invalid', detail);
}
