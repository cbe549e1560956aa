import { getErrorMessage } from '../src/core';
import type { DatabaseConnection, ExecuteSql } from '../src/platform';

/** An open database file that runs statements in the order of the calls. */
export type DatabaseHandle = Pick<DatabaseConnection, 'execute' | 'close'>;

/** Adds the queue and the transaction rules of react-native-nitro-sqlite to `handle`. */
export function createQueuedConnection(handle: DatabaseHandle): DatabaseConnection {
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation);
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  async function runTransaction<Result>(callback: (execute: ExecuteSql) => Promise<Result>) {
    let isFinished = false;
    const executeInTransaction: ExecuteSql = (sql, parameters) => {
      if (isFinished) throw new Error(`cannot execute on a finished transaction: ${sql}`);
      return handle.execute(sql, parameters);
    };

    try {
      await handle.execute('BEGIN', []);
      const result = await callback(executeInTransaction);
      // Like the phone's driver, this does not roll back a failed COMMIT.
      isFinished = true;
      await handle.execute('COMMIT', []);
      return result;
    } catch (error) {
      if (!isFinished) {
        isFinished = true;
        await handle.execute('ROLLBACK', []);
      }
      // The phone's driver keeps only the message.
      throw new Error(getErrorMessage(error));
    }
  }

  return {
    execute: (sql, parameters) => enqueueOperation(() => handle.execute(sql, parameters)),
    transaction: callback => enqueueOperation(() => runTransaction(callback)),
    close: () => enqueueOperation(() => handle.close()),
  };
}
