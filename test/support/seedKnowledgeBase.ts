import { createPickedFile, type ScriptedFile } from '../../dev/node/scriptedDevice';
import type { KnowledgeBaseSettings } from '../../src/core';
import { createFolder } from '../../src/folders';
import { addDocuments, updateKnowledgeSettings } from '../../src/knowledge';
import type { Services } from '../../src/services';

export interface KnowledgeBaseSeed {
  folderName?: string;
  settings?: Partial<KnowledgeBaseSettings>;
  files?: ScriptedFile[];
}

/** Creates a folder, indexes `files` in its knowledge base, and returns the folder's id. */
export async function seedKnowledgeBase(
  services: Services,
  { folderName = 'Flat move', settings = {}, files = [] }: KnowledgeBaseSeed = {}
): Promise<string> {
  const folderId = await createFolder(services.database, folderName);
  await updateKnowledgeSettings(services, folderId, settings);
  await indexFiles(services, folderId, files);
  return folderId;
}

/** Queues `files`, and returns those that were skipped. */
export function queueFiles(services: Services, folderId: string, files: ScriptedFile[]) {
  const pickedFiles = files.map(file => createPickedFile(services.fileSystem, file));
  return addDocuments(services, folderId, pickedFiles);
}

/** As `queueFiles`, but resolves only when indexing has ended. */
export async function indexFiles(services: Services, folderId: string, files: ScriptedFile[]) {
  const skippedFiles = await queueFiles(services, folderId, files);
  await services.indexingQueue.waitUntilIdle();
  return skippedFiles;
}
