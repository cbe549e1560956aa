import type { ErrorInfo } from './appError';

export type KnowledgeErrorCode = never;

export type SearchMode = 'vector' | 'hybrid' | 'keyword';

export interface KnowledgeBase {
  folderId: string;
  enabled: boolean;
  searchMode: SearchMode;
  embedModelId: string | null;
  chunkSize: number;
  overlapPct: number;
  topK: number;
  minScore: number;
  template: string;
  dim: number | null;
  /** Identifies the settings with which the stored chunks were indexed. */
  indexFingerprint: string | null;
  updatedAt: number;
}

export type DocumentState = 'queued' | 'chunking' | 'embedding' | 'ready' | 'error';

export interface KnowledgeDocument {
  id: string;
  folderId: string;
  name: string;
  mime: string;
  bytes: number;
  hash: string;
  /** The original file, relative to the data directory. */
  path: string;
  state: DocumentState;
  error: ErrorInfo | null;
  addedAt: number;
  updatedAt: number;
}
