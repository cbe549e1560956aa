import type { KnowledgeBaseSettings } from '../../core';
import { findOverlapStart, findSegmentEnd } from './textBoundaries';

export type ChunkingSettings = Pick<KnowledgeBaseSettings, 'chunkSize' | 'overlapPct'>;

/**
 * Splits `sectionText` into chunks of at most `chunkSize` characters. Each chunk repeats up to
 * `overlapPct` percent of the one before it.
 */
export function splitIntoChunks(
  sectionText: string,
  { chunkSize, overlapPct }: ChunkingSettings
): string[] {
  const text = sectionText.trim();
  const chunks: string[] = [];
  let start = 0;
  let previousEnd = 0;
  while (previousEnd < text.length) {
    const end = findSegmentEnd(text, start, chunkSize);
    const hasNewText = text.slice(previousEnd, end).trim() !== '';
    if (hasNewText) chunks.push(text.slice(start, end).trim());
    const overlapLength = Math.floor(((end - start) * overlapPct) / 100);
    start = findOverlapStart(text, end - overlapLength, end);
    previousEnd = end;
  }
  return chunks;
}
