import type { DocumentSection } from '../../core';

export interface ExtractionOptions {
  signal?: AbortSignal;
  /** Receives each section that has text, in order. Extraction waits for it. */
  onSection: (section: DocumentSection) => Promise<void>;
  /** Counts pages for a PDF, and bytes for a text file. */
  onProgress?: (completedCount: number, totalCount: number) => void;
}
