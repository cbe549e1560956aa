import { join } from 'node:path';

import { createNodeDatabaseDriver } from '../../../dev/node/databaseDriver';
import type { DatabaseConnection, SqlValue } from '../../../src/platform';
import { registerCleanup } from '../../support/cleanup';
import { directories } from './fileSystemModule';

// better-sqlite3 loads outside Jest's sandbox, because installPhoneGlobals.ts deletes `Buffer`.
jest.mock('better-sqlite3', () =>
  process.getBuiltinModule('node:module').createRequire(__filename)('better-sqlite3')
);

const connections = new Map<string, Promise<DatabaseConnection>>();

/** The native object of react-native-nitro-sqlite. The library's own queue runs above it. */
export const sqliteModule = {
  open(name: string, location = '') {
    const killController = new AbortController();
    registerCleanup(() => killController.abort());
    const directory = join(directories.documents, location);
    connections.set(name, createNodeDatabaseDriver(directory, killController.signal).open(name));
  },
  close(name: string) {
    connections.delete(name);
  },
  async executeAsync(name: string, sql: string, parameters: SqlValue[] = []) {
    const connection = await connections.get(name);
    if (!connection) throw new Error(`database ${name} is not open`);
    const { rows, rowsAffected } = await connection.execute(sql, parameters);
    return { results: rows, rowsAffected };
  },
  /** The library sends only COMMIT and ROLLBACK here. The stand-in's queue keeps them in order. */
  execute(name: string, sql: string) {
    void this.executeAsync(name, sql);
    return { results: [], rowsAffected: 0 };
  },
};
