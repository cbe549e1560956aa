import type { ErrorInfo } from './appError';
import type { DocumentCitation } from './chat';
import type { Provider } from './provider';

export type KnowledgeErrorCode =
  | 'document_duplicate'
  | 'document_too_large'
  | 'document_unsupported'
  | 'encoding_invalid'
  | 'no_text_found'
  | 'pdf_damaged'
  | 'pdf_text_garbled'
  | 'pdf_password_required'
  | 'pdf_password_wrong'
  | 'chunk_too_long'
  | 'dimension_mismatch';

export const searchModes = ['vector', 'hybrid', 'keyword'] as const;

export type SearchMode = (typeof searchModes)[number];

export interface KnowledgeBaseSettings {
  enabled: boolean;
  searchMode: SearchMode;
  embedModelId: string | null;
  chunkSize: number;
  overlapPct: number;
  topK: number;
  minScore: number;
  template: string;
}

export interface KnowledgeBase extends KnowledgeBaseSettings {
  folderId: string;
  /** The length of the stored vectors. `null` until the first one is stored. */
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
  isPasted: boolean;
  /** The encoding of a text file that has no byte order mark. */
  encoding: string;
  /** `null` until the text has been extracted. */
  sectionCount: number | null;
  /** The pages of a PDF that have no readable text. */
  emptyPageNumbers: number[];
  /** `null` until the text has been chunked. */
  chunkCount: number | null;
  /** True from the start of a rebuild until the document is ready again. */
  awaitsRebuild: boolean;
  state: DocumentState;
  error: ErrorInfo | null;
  addedAt: number;
  updatedAt: number;
}

/** A section of a document's extracted text: one page of a PDF, or one part of a text file. */
export interface DocumentSection {
  pageNumber: number | null;
  text: string;
}

/** The progress of a document's current indexing step. */
export interface IndexingProgress {
  step: 'extracting' | 'chunking' | 'embedding';
  completedCount: number;
  totalCount: number;
  /** The failure after which the step is waiting to try again. */
  retryCause?: ErrorInfo;
}

/** `empty` also covers an unfiled chat and a folder without a knowledge base. */
export type RetrievalAvailability = 'available' | 'off' | 'empty' | 'needs_rebuild' | 'rebuilding';

export interface RetrievalStatus {
  availability: RetrievalAvailability;
  /** The documents that are ready, or that will be again after the rebuild. */
  documentCount: number;
  isIndexing: boolean;
  /** Receives document text and queries. `null` in keyword mode, which sends neither. */
  embeddingProvider: Provider | null;
}

export interface RetrievalResult {
  /** Best first. The model cites `citations[n - 1]` as `[n]`. */
  citations: DocumentCitation[];
  template: string;
  /** How many documents were searched. */
  documentCount: number;
}
