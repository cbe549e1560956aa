import type { ArchiveOptions } from '../../src/platform';
import { createQueuedConnection } from '../createQueuedConnection';
import { endpoints } from '../endpoints';
import type { PlatformStorage } from '../node/createNodeStorage';
import type { StorageApi } from '../storageProtocol';
import { getInstallUrl } from './install';
import type { SendCall } from './storageSocket';

export function getFileUrl(path: string): string {
  return getInstallUrl(endpoints.file, { path });
}

/** The Node stand-ins of the preview server, as the page sees them. */
export async function createRemoteStorage(sendCall: SendCall): Promise<PlatformStorage> {
  function bindMethods<Part extends keyof StorageApi, Method extends keyof StorageApi[Part]>(
    part: Part,
    methods: (Method & string)[]
  ) {
    const entries = methods.map(method => [
      method,
      (...parameters: unknown[]) => sendCall({ part, method, parameters }),
    ]);
    return Object.fromEntries(entries) as Pick<StorageApi[Part], Method>;
  }

  function bindArchiveMethod(method: 'createArchive' | 'extractArchive') {
    return async ({ signal, onProgress, ...options }: ArchiveOptions) => {
      await sendCall({ part: 'archiver', method, parameters: [options], signal, onProgress });
    };
  }

  const database = bindMethods('database', ['open', 'execute', 'close']);
  const dataDirectory = (await sendCall({
    part: 'fileSystem',
    method: 'getAbsolutePath',
    parameters: [''],
  })) as string;

  return {
    database: {
      async open(fileName) {
        const connectionId = await database.open(fileName);
        return createQueuedConnection({
          execute: (sql, parameters) => database.execute(connectionId, sql, parameters),
          close: () => database.close(connectionId),
        });
      },
    },
    fileSystem: {
      ...bindMethods('fileSystem', [
        'readBytes',
        'readBase64',
        'readText',
        'writeBytes',
        'writeBase64',
        'writeText',
        'copyFile',
        'moveFile',
        'createDirectory',
        'listDirectory',
        'deletePath',
        'hasPath',
        'getFileSize',
        'hashFile',
        'getFreeByteCount',
        'clearSystemCaches',
      ]),
      getFileUri: getFileUrl,
      getAbsolutePath: path => `${dataDirectory}/${path}`,
    },
    archiver: {
      ...bindMethods('archiver', ['listEntries']),
      createArchive: bindArchiveMethod('createArchive'),
      extractArchive: bindArchiveMethod('extractArchive'),
    },
    keystore: bindMethods('keystore', ['getSecret', 'setSecret', 'deleteSecret', 'listAliases']),
    settingsStorage: bindMethods('settingsStorage', ['getItem', 'setItem', 'clear']),
  };
}
