import type { WebSocket } from 'ws';

import { toErrorInfo } from '../../src/core';
import type { ArchiveOptions, DatabaseConnection, DatabaseDriver } from '../../src/platform';
import type { PlatformStorage } from '../node/createNodeStorage';
import {
  decodeMessage,
  encodeMessage,
  type PageMessage,
  type ServerMessage,
  type StorageApi,
  type StorageCall,
} from '../storageProtocol';

type CallControls = Pick<ArchiveOptions, 'signal' | 'onProgress'>;

/** Answers the storage calls that one page sends over `socket`. */
export function serveStorage(socket: WebSocket, storage: PlatformStorage): void {
  const database = createDatabaseApi(storage.database);
  const runningCalls = new Map<number, AbortController>();
  const sendMessage = (message: ServerMessage) => socket.send(encodeMessage(message));

  function createApi(controls: CallControls): StorageApi {
    const { listEntries, createArchive, extractArchive } = storage.archiver;
    return {
      ...storage,
      database,
      archiver: {
        listEntries,
        createArchive: options => createArchive({ ...options, ...controls }),
        extractArchive: options => extractArchive({ ...options, ...controls }),
      },
    };
  }

  async function answerCall({ callId, part, method, parameters }: StorageCall) {
    const controller = new AbortController();
    runningCalls.set(callId, controller);
    const api = createApi({
      signal: controller.signal,
      onProgress: fraction => sendMessage({ type: 'progress', callId, fraction }),
    });
    try {
      const runMethod = Reflect.get(api[part], method) as (...parameters: unknown[]) => unknown;
      sendMessage({ type: 'result', callId, value: await runMethod(...parameters) });
    } catch (error) {
      sendMessage({ type: 'error', callId, error: toErrorInfo(error) });
    } finally {
      runningCalls.delete(callId);
    }
  }

  socket.on('message', (data: Buffer) => {
    const message = decodeMessage<PageMessage>(data.toString());
    if (message.type === 'abort') runningCalls.get(message.callId)?.abort();
    else void answerCall(message);
  });
}

function createDatabaseApi(driver: DatabaseDriver): StorageApi['database'] {
  const connections: DatabaseConnection[] = [];

  function getConnection(id: number): DatabaseConnection {
    const connection = connections[id];
    if (!connection) throw new Error(`no database connection has the id ${id}`);
    return connection;
  }

  return {
    async open(fileName) {
      connections.push(await driver.open(fileName));
      return connections.length - 1;
    },
    execute: (id, sql, parameters) => getConnection(id).execute(sql, parameters),
    close: id => getConnection(id).close(),
  };
}
