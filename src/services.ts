import { deleteOrphanedSecrets, finishPendingErase } from './backup';
import { createChatTurns, deleteUnusedChats, recoverTurns } from './chat';
import { createEmitter, TEMPORARY_DIRECTORY, type DataChange, type RequestLogEntry } from './core';
import { deleteOrphanedFiles, openDatabase, resumePurges, type Database } from './database';
import { createHttpClient, type HttpEndpoint } from './http';
import { resources } from './i18n/resources';
import { createImageGenerator, createOriginApprovals } from './images';
import { createIndexingQueue, createVectorIndexCache } from './knowledge';
import type { Platform } from './platform';
import { openProvider } from './providers';
import { loadSettingsStore, resolveLanguage, type SettingsStore } from './settings';
import { createToolConnections } from './tools';
import { deleteExpiredRequests, logRequest } from './usage';

/**
 * The platform, the open database and the long-running tasks. A feature function declares the
 * members that it needs as its first parameter, so callers can pass the whole object.
 */
export type Services = ReturnType<typeof assembleServices>;

/** Opens the stored data and cleans up after the previous run. */
export async function createServices(platform: Platform): Promise<Services> {
  await finishPendingErase(platform);
  const settings = await loadSettingsStore(platform.settingsStorage);
  const database = await openDatabase(platform.database);
  const services = assembleServices(platform, database, settings);

  // These writes fail on a full disk. The app must open then too, so that chats can be deleted.
  await Promise.allSettled([
    platform.fileSystem.deletePath(TEMPORARY_DIRECTORY),
    platform.fileSystem.clearSystemCaches(),
    deleteOrphanedFiles(services),
    deleteOrphanedSecrets(database, platform.keystore),
    deleteUnusedChats(database),
    deleteExpiredRequests(database),
    recoverTurns(database, services.chatTurns),
  ]);
  await Promise.allSettled([services.indexingQueue.resume()]);
  resumePurges(database);
  return services;
}

function assembleServices(platform: Platform, database: Database, settings: SettingsStore) {
  const { database: databaseDriver, httpTransport: transport, ...device } = platform;
  const dataChanges = createEmitter<DataChange[]>();

  function onRequestFinished(entry: RequestLogEntry) {
    void Promise.allSettled([logRequest(database, entry)]).then(() =>
      dataChanges.emit(['RequestLog'])
    );
  }

  function getPersona() {
    const { language, userName, userDescription } = settings.getSettings();
    const texts = resources[resolveLanguage(language, platform.locale.getLocales())];
    return { userName: userName || texts.characters.defaultUserName, userDescription };
  }

  const foundation = {
    ...device,
    databaseDriver,
    database,
    settings,
    getPersona,
    notifyDataChanged: dataChanges.emit,
    subscribeToDataChanges: dataChanges.subscribe,
    createHttpClient: (endpoint: HttpEndpoint) =>
      createHttpClient({
        ...endpoint,
        transport,
        networkStatus: device.networkStatus,
        onRequestFinished,
      }),
  };
  const dependencies = {
    ...foundation,
    openProvider: (providerId: string) => openProvider(foundation, providerId),
    imageOriginApprovals: createOriginApprovals(foundation),
    toolConnections: createToolConnections(foundation),
    vectorIndexCache: createVectorIndexCache(database),
  };
  const tasks = {
    chatTurns: createChatTurns(dependencies),
    imageGenerator: createImageGenerator(dependencies),
    indexingQueue: createIndexingQueue(dependencies),
  };

  /** Resolves once no task will write again. */
  async function stopAllTasks() {
    await Promise.all(Object.values(tasks).map(task => task.stopAll()));
    await dependencies.toolConnections.stopAll();
  }

  return { ...dependencies, ...tasks, stopAllTasks };
}
