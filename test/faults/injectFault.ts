import { createDeviceAdapters } from '../../dev/node/scriptedDevice';
import { AppError } from '../../src/core';
import type { DatabaseConnection, ExecuteSql } from '../../src/platform';
import type { TestPlatform } from '../support/createTestPlatform';

/** After `full disk`, every later write fails too. */
export const faultTypes = ['kill', 'full disk'] as const;

export type FaultType = (typeof faultTypes)[number];

/** Call before each write. Throws `diskFullError` if the disk is full. A deletion passes none. */
type BeginWrite = (diskFullError?: Error) => void;

const WRITE_STATEMENT_PATTERN = /\b(INSERT|UPDATE|DELETE)\b/;
const sqliteError = new Error('database or disk is full');
const fileError = new AppError('storage_full', 'ENOSPC: no space left on device');
const keystoreError = new AppError('keystore_failed', 'errSecDiskFull');

/** Wraps `platform`, so that `faultType` occurs at the write that `scheduleFault` selects. */
export function injectFault(platform: TestPlatform, faultType: FaultType) {
  let faultIndex = Infinity;
  let writeCount = 0;
  const hasFaultOccurred = () => writeCount > faultIndex;

  const beginWrite: BeginWrite = diskFullError => {
    writeCount++;
    if (!hasFaultOccurred()) return;
    if (faultType === 'kill') platform.killProcess();
    else if (diskFullError) throw diskFullError;
  };

  return {
    platform: interceptWrites(platform, beginWrite),
    /** A `writeIndex` of 0 is the next write. */
    scheduleFault(writeIndex: number) {
      faultIndex = writeCount + writeIndex;
    },
    hasFaultOccurred,
  };
}

function interceptWrites(platform: TestPlatform, beginWrite: BeginWrite): TestPlatform {
  function interceptCall<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
    diskFullError?: Error
  ) {
    return async (...parameters: Parameters) => {
      beginWrite(diskFullError);
      await write(...parameters);
    };
  }

  const { archiver, database, keystore, settingsStorage } = platform;
  const fileSystem = {
    ...platform.fileSystem,
    writeBytes: interceptCall(platform.fileSystem.writeBytes, fileError),
    writeBase64: interceptCall(platform.fileSystem.writeBase64, fileError),
    writeText: interceptCall(platform.fileSystem.writeText, fileError),
    copyFile: interceptCall(platform.fileSystem.copyFile, fileError),
    moveFile: interceptCall(platform.fileSystem.moveFile, fileError),
    createDirectory: interceptCall(platform.fileSystem.createDirectory, fileError),
    deletePath: interceptCall(platform.fileSystem.deletePath),
  };
  return {
    ...platform,
    ...createDeviceAdapters(platform.device, fileSystem),
    fileSystem,
    archiver: { ...archiver, extractArchive: interceptCall(archiver.extractArchive, fileError) },
    keystore: {
      ...keystore,
      setSecret: interceptCall(keystore.setSecret, keystoreError),
      deleteSecret: interceptCall(keystore.deleteSecret),
    },
    settingsStorage: {
      ...settingsStorage,
      setItem: interceptCall(settingsStorage.setItem, fileError),
    },
    database: {
      open: async fileName => interceptConnection(await database.open(fileName), beginWrite),
    },
  };
}

function interceptConnection(
  connection: DatabaseConnection,
  beginWrite: BeginWrite
): DatabaseConnection {
  function interceptStatements(execute: ExecuteSql): ExecuteSql {
    return async (sql, parameters) => {
      if (WRITE_STATEMENT_PATTERN.test(sql)) beginWrite(sqliteError);
      return execute(sql, parameters);
    };
  }

  return {
    ...connection,
    execute: interceptStatements(connection.execute),
    transaction: callback =>
      connection.transaction(async execute => {
        const result = await callback(interceptStatements(execute));
        // The COMMIT.
        beginWrite(sqliteError);
        return result;
      }),
  };
}
