import type { NotifyDataChanged } from '../core';
import type { FileStorage } from '../database';
import type { IndexingQueue } from './indexing/indexingQueue';
import type { VectorIndexCache } from './retrieval/vectorStorage';

/** What the functions that change a knowledge base need. */
export interface KnowledgeDependencies extends FileStorage {
  indexingQueue: IndexingQueue;
  vectorIndexCache: VectorIndexCache;
  notifyDataChanged: NotifyDataChanged;
}
