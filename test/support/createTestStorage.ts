import { createNodeStorage, type PlatformStorage } from '../../dev/node/createNodeStorage';
import { registerCleanup } from './cleanup';
import { createTemporaryDirectory } from './createTemporaryDirectory';

export interface TestStorage extends PlatformStorage {
  /** Rolls back open transactions. No later call runs or settles, as in a killed process. */
  killProcess: () => void;
  killSignal: AbortSignal;
}

export function createTestStorage(installDirectory = createTemporaryDirectory()): TestStorage {
  const killController = new AbortController();
  const killSignal = killController.signal;
  const killProcess = () => killController.abort();
  registerCleanup(killProcess);
  const storage = createNodeStorage(installDirectory, killSignal);

  async function openWithoutFsync(fileName: string) {
    const connection = await storage.database.open(fileName);
    await connection.execute('PRAGMA synchronous = OFF', []);
    return connection;
  }

  return { ...storage, database: { open: openWithoutFsync }, killProcess, killSignal };
}
