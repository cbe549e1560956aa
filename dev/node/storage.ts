import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { AppError } from '../../src/core';
import type { Keystore, SettingsStorage } from '../../src/platform';
import { runNativeCall } from './runNativeCall';

type Entries = Record<string, string>;

/** Keeps secrets unencrypted in a JSON file that only the current user can read. */
export function createNodeKeystore(filePath: string, killSignal: AbortSignal): Keystore {
  return {
    getSecret: alias => runNativeCall(killSignal, () => readEntries(filePath)[alias] ?? null),
    setSecret: (alias, secret) =>
      runNativeCall(killSignal, () => {
        if (secret === '') throw new AppError('keystore_failed', `secret of "${alias}" is empty`);
        writeEntries(filePath, { ...readEntries(filePath), [alias]: secret });
      }),
    deleteSecret: alias =>
      runNativeCall(killSignal, () => {
        const { [alias]: deletedSecret, ...otherSecrets } = readEntries(filePath);
        writeEntries(filePath, otherSecrets);
      }),
    listAliases: () => runNativeCall(killSignal, () => Object.keys(readEntries(filePath))),
  };
}

export function createNodeSettingsStorage(
  filePath: string,
  killSignal: AbortSignal
): SettingsStorage {
  return {
    getItem: key => runNativeCall(killSignal, () => readEntries(filePath)[key] ?? null),
    setItem: (key, value) =>
      runNativeCall(killSignal, () =>
        writeEntries(filePath, { ...readEntries(filePath), [key]: value })
      ),
    clear: () => runNativeCall(killSignal, () => writeEntries(filePath, {})),
  };
}

function readEntries(filePath: string): Entries {
  return existsSync(filePath) ? (JSON.parse(readFileSync(filePath, 'utf8')) as Entries) : {};
}

function writeEntries(filePath: string, entries: Entries): void {
  writeFileSync(filePath, JSON.stringify(entries), { mode: 0o600 });
}
