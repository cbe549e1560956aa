import { open, type NitroSQLiteConnection, type Transaction } from 'react-native-nitro-sqlite';

import type { DatabaseConnection, DatabaseDriver, ExecuteSql } from '../platform';
import { createDirectory, DATA_DIRECTORY_NAME, getParentPath } from './dataDirectory';

export const databaseDriver: DatabaseDriver = {
  async open(fileName) {
    await createDirectory(getParentPath(fileName));
    return wrapConnection(open({ name: fileName, location: DATA_DIRECTORY_NAME }));
  },
};

function createExecuteSql(executor: NitroSQLiteConnection | Transaction): ExecuteSql {
  return async (sql, parameters) => {
    const { rows, rowsAffected } = await executor.executeAsync(sql, [...parameters]);
    return { rows: rows._array, rowsAffected };
  };
}

function wrapConnection(connection: NitroSQLiteConnection): DatabaseConnection {
  let isClosed = false;

  function getOpenConnection(): NitroSQLiteConnection {
    if (isClosed) throw new Error('the database connection is closed');
    return connection;
  }

  return {
    execute: async (sql, parameters) => createExecuteSql(getOpenConnection())(sql, parameters),
    transaction: async callback =>
      getOpenConnection().transaction(transaction => callback(createExecuteSql(transaction))),
    async close() {
      isClosed = true;
      // The library's `close` throws while its queue is busy. This statement is the last in it.
      await connection.executeAsync('SELECT 1');
      connection.close();
    },
  };
}
